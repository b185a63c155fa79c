import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Leaves the current screen or sheet. One that a link opened has no history, so Today follows. */
export function goBack(): void {
  // iOS 27 crashes when a sheet closes over an open keyboard.
  Keyboard.dismiss();
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
