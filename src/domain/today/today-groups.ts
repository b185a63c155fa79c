import type { CalendarDate } from '@/utils/calendar-date';

import { isFeedingTask, type TodayTask } from './today-query';

/** From this many tasks, one step for all is faster than a tick for each. */
export const BATCH_THRESHOLD = 4;

export interface TodayGroups {
  /** One feed task for each animal of the feeding round. Empty below the threshold. */
  batch: TodayTask[];
  overdue: TodayTask[];
  due: TodayTask[];
  followUps: TodayTask[];
}

/** Feedings of a round have no rows unless `isExpanded`, except for a few late ones. */
export function groupTodayTasks(
  tasks: readonly TodayTask[],
  today: CalendarDate,
  isExpanded: boolean,
): TodayGroups {
  const isLate = (task: TodayTask): boolean => task.dueOn < today;
  const feedings = tasks.filter(isFeedingTask);
  // Reversed, so that the earliest task of an animal is the one that stays.
  const tasksByAnimalId = new Map([...feedings].reverse().map((task) => [task.animalId, task]));
  const hasBatch = tasksByAnimalId.size >= BATCH_THRESHOLD;
  const hasFewLateFeedings = feedings.filter(isLate).length < BATCH_THRESHOLD;
  const isCollapsed = (task: TodayTask): boolean =>
    hasBatch && !isExpanded && isFeedingTask(task) && !(isLate(task) && hasFewLateFeedings);
  const listed = tasks.filter((task) => task.healthEventId === null && !isCollapsed(task));

  return {
    batch: hasBatch ? [...tasksByAnimalId.values()].reverse() : [],
    overdue: listed.filter(isLate),
    due: listed.filter((task) => !isLate(task)),
    followUps: tasks.filter((task) => task.healthEventId !== null),
  };
}
