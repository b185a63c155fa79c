import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import { TaskCaption } from '@/components/task/task-caption';
import { TaskIcon } from '@/components/task/task-icon';
import type { TaskSummary } from '@/domain/tasks/task-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { describeLateness, describeRecurrence, describeTask } from '@/i18n/describe-task';
import type { CalendarDate } from '@/utils/calendar-date';
import { joinCaption } from '@/utils/text';

export function PlannedTaskRow({ task, day }: { task: TaskSummary; day: CalendarDate }): ReactNode {
  const formatters = useFormatters();
  const { title, detail } = describeTask(task);
  const lateness = day === formatters.today ? describeLateness(task.dueOn, day) : '';
  const caption = joinCaption(detail, describeRecurrence(task, formatters));

  return (
    <ListRow
      leading={<TaskIcon task={task} />}
      title={title}
      subtitle={(lateness || caption) && <TaskCaption lateness={lateness} caption={caption} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}

/** The screen of what the task was for, which has its record. */
function getSubjectHref({ animalId, enclosureId, clutchId }: TaskSummary): Href | null {
  if (animalId) return `/animals/${animalId}`;
  if (clutchId) return `/clutches/${clutchId}`;
  return enclosureId ? `/enclosures/${enclosureId}` : null;
}

export function ClosedTaskRow({ task }: { task: TaskSummary }): ReactNode {
  const { t } = useTranslation();
  const { title, detail } = describeTask(task);
  const href = getSubjectHref(task);

  return (
    <ListRow
      leading={<TaskIcon task={task} />}
      title={title}
      subtitle={detail}
      detail={
        task.state === 'done' ? (
          <Badge tone="accent" icon="check" label={t('tasks.status.done')} />
        ) : (
          <Badge icon="skip" label={t('tasks.status.skipped')} />
        )
      }
      indicator={null}
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}
