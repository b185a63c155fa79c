import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import type { SheetFrameProps } from '../controls';

export function NativeSheetFrame({ children }: SheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { background } = useColors();

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: background,
        // An iOS sheet starts below the status bar. Android's covers it.
        paddingTop: Platform.OS === 'ios' ? spacing.sm : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </View>
  );
}
