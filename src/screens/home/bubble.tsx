import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { bubbleGradients, MAX_FONT_SCALE, radius, typography } from '@/constants/theme';
import type { Circle } from '@/domain/layout/bubble-layout';
import { useFontScale } from '@/hooks/use-font-scale';

import type { BubbleModel } from './use-bubbles';

const ENTRY_SCALE = 0.6;
const ENTRY_DELAY_MS = 35;
const PRESSED_SCALE = 0.94;
/** Overshoots by about 2%, which the gap between bubbles absorbs. */
const SPRING = { mass: 1, stiffness: 220, damping: 21 };

interface BubbleProps extends BubbleModel, Circle {
  index: number;
  fontSize: number;
}

export function Bubble(props: BubbleProps): ReactNode {
  const { name, label, caption, centerX, centerY, diameter, fontSize, index, onPress } = props;
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const color = name === 'today' ? 'onPhoto' : 'onCategory';
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : ENTRY_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(
    () => scale.set(withDelay(index * ENTRY_DELAY_MS, withSpring(1, SPRING))),
    [scale, index],
  );

  // The layout's sizes are final, and `Text` applies the text size factor once more.
  const getTextSize = (size: number): TextStyle => ({
    fontSize: size / fontScale,
    lineHeight: (size * 1.25) / fontScale,
  });
  const captionSize = Math.min(
    Math.max(typography.caption.fontSize * fontScale, fontSize / 2),
    fontSize * 0.8,
  );
  const frame = {
    left: centerX - diameter / 2,
    top: centerY - diameter / 2,
    width: diameter,
    height: diameter,
  };

  return (
    <Pressable
      role="button"
      aria-label={caption ? `${label}, ${caption}` : label}
      style={[styles.target, frame]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={onPress}
    >
      <Animated.View style={[styles.shadow, animatedStyle]}>
        <LinearGradient
          colors={bubbleGradients[name]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={styles.face}
        >
          <Icon name={name} size={Math.round(fontSize * 1.45)} color={color} />
          <Text variant="heading" color={color} numberOfLines={1} style={getTextSize(fontSize)}>
            {label}
          </Text>
          {caption ? (
            <Text color={color} numberOfLines={1} style={getTextSize(captionSize)}>
              {caption}
            </Text>
          ) : null}
        </LinearGradient>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', borderRadius: radius.pill },
  shadow: { flex: 1, borderRadius: radius.pill, boxShadow: '0 6px 14px rgba(38, 41, 31, 0.16)' },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.pill,
  },
});
