import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, ZoomIn } from 'react-native-reanimated';

import { CheckMark } from '@/components/check-mark';
import { ListRow } from '@/components/list-row';
import { TaskCaption } from '@/components/task/task-caption';
import { TaskIcon } from '@/components/task/task-icon';
import { Touchable } from '@/components/touchable';
import { ROW_MIN_HEIGHT, TOUCH_TARGET } from '@/constants/theme';
import type { TodayTask } from '@/domain/today/today-query';
import { useFormatters } from '@/hooks/use-formatters';
import { useTaskActions } from '@/hooks/use-task-actions';
import { describeMeal } from '@/i18n/describe-meal';
import {
  describeIncubation,
  describeLateness,
  describeRecurrence,
  describeTask,
} from '@/i18n/describe-task';
import { showErrorToast } from '@/state/toast';
import { joinCaption } from '@/utils/text';

import { SnoozeSwipe } from './snooze-swipe';
import { getTaskHref } from './task-href';
import { TICK_DURATION_MS, useTaskCompletion } from './use-task-completion';

const tickAnimation = ZoomIn.duration(TICK_DURATION_MS / 2);

function TaskRowContent({ task }: { task: TodayTask }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { isTicked, tick } = useTaskCompletion(task);
  const { snooze, skip } = useTaskActions(task);
  const offsetX = useSharedValue(0);
  const { title, detail } = describeTask(task);
  const lateness = describeLateness(task.dueOn, formatters.today);
  const meal = task.meal && describeMeal(task.meal, formatters);
  const incubation = describeIncubation(task, formatters.today);
  const caption = joinCaption(detail, meal || incubation || describeRecurrence(task, formatters));
  const openOptions = (): void => router.push(`/tasks/${task.id}/snooze`);

  function runAccessibilityAction(name: string): void {
    if (name === 'snooze') snooze().catch(showErrorToast);
    else if (name === 'skip') skip().catch(showErrorToast);
    else openOptions();
  }

  return (
    <SnoozeSwipe offsetX={offsetX} onSnooze={snooze}>
      <ListRow
        leading={<TaskIcon task={task} />}
        title={title}
        titleColor={isTicked ? 'textSecondary' : 'text'}
        subtitle={(lateness || caption) && <TaskCaption lateness={lateness} caption={caption} />}
        control={
          <Touchable
            role="checkbox"
            aria-checked={isTicked}
            aria-label={t('tasks.actions.complete', { title: joinCaption(title, detail) })}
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
        }
        accessibilityActions={[
          { name: 'snooze', label: t('tasks.actions.snoozeDay') },
          { name: 'skip', label: t('tasks.actions.skip') },
          { name: 'options', label: t('tasks.actions.options') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => runAccessibilityAction(nativeEvent.actionName)}
        onLongPress={openOptions}
        onPress={() => {
          if (offsetX.get() === 0) router.push(getTaskHref(task));
        }}
      />
    </SnoozeSwipe>
  );
}

/** A tick changes the list's data, and must not render the other rows. */
export const TaskRow = memo(TaskRowContent);

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_TARGET,
    height: ROW_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { position: 'absolute' },
});
