import { t } from 'i18next';

import type { TaskSummary } from '@/domain/tasks/task-queries';
import { isFeedingTask } from '@/domain/today/today-query';

import { describeTask } from './describe-task';

const MAX_LISTED_COUNT = 3;

/** "14 tasks due today" and "12 to feed, Mist Mango, Check eggs". */
export function describeReminder(tasks: readonly TaskSummary[]): { title: string; body: string } {
  const feedingCount = tasks.filter(isFeedingTask).length;
  const hasManyFeedings = feedingCount >= MAX_LISTED_COUNT;
  const singleTasks = hasManyFeedings ? tasks.filter((task) => !isFeedingTask(task)) : tasks;
  const summaries = hasManyFeedings ? [t('tasks.today.round.title', { count: feedingCount })] : [];
  const listedTasks = singleTasks.slice(0, MAX_LISTED_COUNT - summaries.length);
  const list = [...summaries, ...listedTasks.map((task) => describeTask(task).title)].join(', ');
  const count = singleTasks.length - listedTasks.length;

  return {
    title: t('tasks.reminders.notificationTitle', { count: tasks.length }),
    body: count > 0 ? t('tasks.reminders.more', { list, count }) : list,
  };
}
