import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { ListRow } from '@/components/list-row';
import { TaskCaption } from '@/components/task/task-caption';
import { TaskIcon } from '@/components/task/task-icon';
import { isFeedingTask, type TodayTask } from '@/domain/today/today-query';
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
import { TaskTick } from './task-tick';
import { useTaskCompletion } from './use-task-completion';

function TaskRowContent({ task }: { task: TodayTask }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const offsetX = useSharedValue(0);
  const { title, detail } = describeTask(task);
  const lateness = describeLateness(task.dueOn, formatters.today);
  const meal = task.meal && describeMeal(task.meal, formatters);
  const incubation = describeIncubation(task, formatters.today);
  const caption = joinCaption(detail, meal || incubation || describeRecurrence(task, formatters));
  const { isTicked, tick } = useTaskCompletion(
    [task],
    meal
      ? t('tasks.toasts.fed', { name: task.animalName, meal })
      : t('tasks.toasts.completed', { title }),
  );
  const { snooze, skip } = useTaskActions([task], title);
  const needsMeal = isFeedingTask(task) && !task.meal;
  const openRecord = (): void => router.push(getTaskHref(task));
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
          <TaskTick
            title={joinCaption(title, detail)}
            isTicked={isTicked}
            tick={needsMeal ? openRecord : tick}
          />
        }
        accessibilityActions={[
          { name: 'snooze', label: t('tasks.actions.snoozeDay') },
          { name: 'skip', label: t('tasks.actions.skip') },
          { name: 'options', label: t('tasks.actions.options') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => runAccessibilityAction(nativeEvent.actionName)}
        onLongPress={openOptions}
        onPress={() => {
          if (offsetX.get() === 0) openRecord();
        }}
      />
    </SnoozeSwipe>
  );
}

/** A tick changes the list's data, and must not render the other rows. */
export const TaskRow = memo(TaskRowContent);
