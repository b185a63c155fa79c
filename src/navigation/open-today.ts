import { router } from 'expo-router';

import { isBubbleHomeOpen$ } from '@/state/bubble-home';

export function openToday(): void {
  if (router.canDismiss()) router.dismissAll();
  isBubbleHomeOpen$.set(false);
  router.navigate('/');
}
