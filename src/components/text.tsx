import { useEffect, useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  Platform,
  type TextProps as NativeTextProps,
} from 'react-native';

import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** A screen reader speaks each change. With `role="alert"`, it also speaks the first text. */
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const Component = props['aria-live'] ? LiveText : NativeText;
  return (
    <Component
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** React Native's `Text` ignores `aria-live`, and iOS has no live regions at all. */
function LiveText(props: NativeTextProps): ReactNode {
  const { children, role } = props;
  const spokenText = useRef(role === 'alert' ? null : children);

  useEffect(() => {
    if (Platform.OS !== 'ios' || children === spokenText.current) return;
    spokenText.current = children;
    if (typeof children === 'string') {
      AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
    }
  }, [children]);

  return <NativeText accessibilityLiveRegion="polite" {...props} />;
}
