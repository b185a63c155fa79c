import type { ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

/** Aligns a field's controls with the row's end, or with its start when the row is stacked. */
export function useFieldAlignment(): { textAlign: 'left' | 'right'; rowStyle: ViewStyle } {
  const isLargeText = useIsLargeText();
  return {
    textAlign: isLargeText ? 'left' : 'right',
    rowStyle: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: isLargeText ? 'flex-start' : 'flex-end',
      columnGap: spacing.sm,
    },
  };
}
