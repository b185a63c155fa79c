import { unstable_useIsNavigating as useIsNavigating } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers its parent while the next screen renders, so that a double tap opens it only once. */
export function TouchBlocker(): ReactNode {
  return useIsNavigating() ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
