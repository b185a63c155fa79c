import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, spacing } from '@/constants/theme';

import { usePaneWidth } from './pane-context';

interface ContentPadding {
  padding: ViewStyle;
  /** The width between the paddings. */
  contentWidth: number;
  /** Pass it to the view that fills the screen or pane. */
  onLayout(event: LayoutChangeEvent): void;
}

/** The padding that centres scrolling content and keeps it clear of the system's bars. */
export function useContentPadding(maxWidth = CONTENT_MAX_WIDTH): ContentPadding {
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(usePaneWidth());
  const gutter = spacing.lg + Math.max(insets.left, insets.right);
  const paddingHorizontal = Math.max(gutter, (width - maxWidth) / 2 + spacing.lg);

  return {
    padding: {
      paddingHorizontal,
      paddingTop: spacing.xs,
      paddingBottom: insets.bottom + spacing.xl,
    },
    contentWidth: width - 2 * paddingHorizontal,
    // A hidden screen reports a width of 0.
    onLayout: ({ nativeEvent }) => setWidth((previous) => nativeEvent.layout.width || previous),
  };
}
