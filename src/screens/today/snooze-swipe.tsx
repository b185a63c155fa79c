import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { CONTENT_MAX_WIDTH, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { showErrorToast } from '@/state/toast';

// A drag that moves vertically before it moves this far to the left stays a scroll.
const ACTIVATION_OFFSET_X = -24;
const FAILURE_OFFSET_Y = 12;
const SNOOZE_OFFSET_X = -72;

interface SnoozeSwipeProps {
  /** 0 at rest. The row ignores a press that ends a swipe, when it is not. */
  offsetX: SharedValue<number>;
  /** The row slides back if this rejects. */
  onSnooze(): Promise<void>;
  children: ReactNode;
}

export function SnoozeSwipe({ offsetX, onSnooze, children }: SnoozeSwipeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function snooze(): void {
    onSnooze().catch((error: unknown) => {
      offsetX.set(withTiming(0));
      showErrorToast(error);
    });
  }

  const gesture = usePanGesture({
    activeOffsetX: ACTIVATION_OFFSET_X,
    failOffsetY: [-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(Math.min(translationX, 0));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const isSnoozed = !canceled && offsetX.get() <= SNOOZE_OFFSET_X;
      offsetX.set(withTiming(isSnoozed ? -CONTENT_MAX_WIDTH : 0));
      if (isSnoozed) scheduleOnRN(snooze);
    },
  });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: offsetX.get() === 0 ? 0 : 1 }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}
        >
          <Icon name="snooze" color="warning" />
          <Text variant="captionStrong" color="warning">
            {t('common.days.tomorrow')}
          </Text>
        </Animated.View>
        <Animated.View style={[styles.row, rowStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.warningSurface,
  },
  row: { backgroundColor: colors.surface },
}));
