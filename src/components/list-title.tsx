import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { SectionHeader } from './section';

/** A section header that ends a `ListScreen` header and sits directly on the list's first row. */
export function ListTitle(props: ComponentProps<typeof SectionHeader>): ReactNode {
  return (
    <View style={styles.title}>
      <SectionHeader {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: -spacing.sm } });
