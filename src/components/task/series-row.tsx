import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskSummary } from '@/domain/tasks/task-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { describeLateness, describeRecurrence, describeTask } from '@/i18n/describe-task';
import { joinCaption } from '@/utils/text';

import { Badge } from '../badge';
import { ListRow } from '../list-row';
import { TaskCaption } from './task-caption';
import { TaskIcon, TaskTypeIcon } from './task-icon';

interface SeriesRowProps {
  task: TaskSummary;
  /** On the screen of the task's own animal, its photo would say nothing. */
  hasTypeIcon?: boolean;
}

/** A series with its next due day. It opens the task form. */
export function SeriesRow({ task, hasTypeIcon }: SeriesRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { title, detail } = describeTask(task);
  const isPaused = task.pausedAt !== null;
  const lateness = isPaused ? '' : describeLateness(task.dueOn, formatters.today);
  const dueDay = !isPaused && lateness === '' && formatters.formatDay(task.dueOn);
  const caption = joinCaption(dueDay, detail, describeRecurrence(task, formatters));

  return (
    <ListRow
      leading={hasTypeIcon ? <TaskTypeIcon type={task.type} /> : <TaskIcon task={task} />}
      title={title}
      subtitle={<TaskCaption lateness={lateness} caption={caption} />}
      detail={isPaused && <Badge icon="pause" label={t('tasks.status.paused')} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}
