import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from './use-stack-options';

/** The stack of one tab, which gives its screen a native header. */
export function AreaLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
