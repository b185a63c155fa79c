import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** Outlines the row that contains it. */
export function ScanHighlight(): ReactNode {
  return <View testID="scan-highlight" style={useStyles().outline} />;
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.card,
  },
}));
