import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { SheetFrameProps } from '@/services/controls';

export function PreviewSheetFrame({
  isFullHeight,
  onDismiss,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const isTablet = useWindowDimensions().width >= 700;

  return (
    <View style={[styles.backdrop, isTablet && styles.tabletBackdrop]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onDismiss()}
      />
      <View
        testID="sheet"
        style={[styles.sheet, isFullHeight && styles.fullHeight, isTablet && styles.tabletSheet]}
      >
        <View style={styles.grabber} />
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  tabletBackdrop: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '95%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    // In the dark theme the scrim alone does not mark the sheet's edge.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  fullHeight: { height: '95%' },
  tabletSheet: { width: 600, borderRadius: radius.sheet },
  grabber: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
