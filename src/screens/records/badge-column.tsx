import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

/** Several badges as the `detail` of a `ListRow`. */
export function BadgeColumn({ children }: { children: ReactNode }): ReactNode {
  const alignItems = useIsLargeText() ? 'flex-start' : 'flex-end';
  return <View style={{ alignItems, gap: spacing.xs }}>{children}</View>;
}
