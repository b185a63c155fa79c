import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, spacing, TOUCH_TARGET, typography } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';
import { useColors } from '@/hooks/use-theme';

import { Text } from './text';

export interface HeaderProps {
  title: string;
  /** `large` and `centered` are for an area's first screen, and `overlay` floats over a photo. */
  variant?: 'large' | 'centered' | 'inline' | 'opaque' | 'overlay';
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Icon and menu buttons. */
  actions?: ReactNode;
}

export const DRAWN_HEADER_HEIGHT = spacing.lg + TOUCH_TARGET + spacing.sm;

/** A header made of views, for a pane, which has no native one. */
export function DrawnHeader({ title, variant, leading, actions }: HeaderProps): ReactNode {
  const { background } = useColors();
  const largeTitleSize = useIsNarrowWindow() ? 26 : 30;
  const [actionsWidth, setActionsWidth] = useState(0);
  const isLarge = variant === 'large';
  const textVariant = isLarge ? 'display' : 'heading';
  // A native header's title does not grow with the text size.
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const titleSize = {
    fontSize: (isLarge ? largeTitleSize : typography.heading.fontSize) / fontScale,
    lineHeight: typography[textVariant].lineHeight / fontScale,
  };
  // Equal sides centre the title. The leading side gives way first to a long one.
  const side = { flexGrow: 1, flexBasis: Math.max(actionsWidth, TOUCH_TARGET) };

  return (
    <View style={[styles.header, variant !== 'overlay' && { backgroundColor: background }]}>
      {isLarge ? leading : <View style={[styles.buttons, styles.leading, side]}>{leading}</View>}
      <Text
        role={title ? 'heading' : undefined}
        variant={textVariant}
        numberOfLines={1}
        style={[titleSize, isLarge ? styles.largeTitle : styles.inlineTitle]}
      >
        {title}
      </Text>
      <View style={[styles.buttons, styles.trailing, !isLarge && side]}>
        <View
          style={styles.buttons}
          onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: DRAWN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  leading: { flexShrink: 1000, minWidth: TOUCH_TARGET },
  trailing: { justifyContent: 'flex-end' },
  largeTitle: { flex: 1 },
  inlineTitle: { flexShrink: 1 },
});
