import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { CheckMark } from '@/components/check-mark';
import { Touchable } from '@/components/touchable';
import { ROW_MIN_HEIGHT, TOUCH_TARGET } from '@/constants/theme';

import { TICK_DURATION_MS, type TaskCompletion } from './use-task-completion';

const tickAnimation = ZoomIn.duration(TICK_DURATION_MS / 2);

export function TaskTick({ title, isTicked, tick }: TaskCompletion & { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={t('tasks.actions.complete', { title })}
      style={styles.tick}
      onPress={tick}
    >
      <CheckMark isChecked={false} />
      {isTicked && (
        <Animated.View entering={tickAnimation} style={styles.checked}>
          <CheckMark isChecked />
        </Animated.View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_TARGET,
    height: ROW_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { position: 'absolute' },
});
