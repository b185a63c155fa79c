import { useTranslation } from 'react-i18next';

import { skipTasks, snoozeTasks } from '@/domain/tasks/task-actions';
import type { TaskSummary } from '@/domain/tasks/task-queries';
import { addCalendarDays, type CalendarDate } from '@/utils/calendar-date';

import { useFormatters } from './use-formatters';
import { useWrite } from './use-write';

export interface TaskActions {
  /** Until tomorrow by default. */
  snooze(dueOn?: CalendarDate): Promise<void>;
  skip(): Promise<void>;
}

/** Each action confirms with a toast that offers Undo, and rejects on failure. */
export function useTaskActions(tasks: readonly TaskSummary[], title: string): TaskActions {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const write = useWrite();
  const taskIds = tasks.map((task) => task.id);
  const tomorrow = addCalendarDays(today, 1);

  return {
    snooze: (chosenDay) => {
      const dueOn = chosenDay ?? tomorrow;
      return write((writer) => snoozeTasks(writer, taskIds, dueOn), {
        undoMessage:
          dueOn === tomorrow
            ? t('tasks.toasts.snoozedDay')
            : t('tasks.toasts.snoozed', { date: formatDate(dueOn) }),
      });
    },
    skip: () =>
      write((writer) => skipTasks(writer, taskIds), {
        undoMessage: t('tasks.toasts.skipped', { title }),
      }),
  };
}
