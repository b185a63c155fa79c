import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';

/** Several badges as the `detail` of a `ListRow` that is stacked in a narrow window. */
export function BadgeColumn({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const alignItems = isLargeText || isNarrowWindow ? 'flex-start' : 'flex-end';
  return <View style={{ alignItems, gap: spacing.xs }}>{children}</View>;
}
