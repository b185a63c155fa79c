import { sql } from 'kysely';

import type { CalendarDate } from '@/utils/calendar-date';

/** A condition on the `task` table. */
export const hasSuccessor = sql<boolean>`exists (select 1 from task as successor
  where successor.seriesId = coalesce(task.seriesId, task.id)
    and successor.seriesIndex > coalesce(task.seriesIndex, 0))`;

/** A task with a live successor counts as done, so a series never has two open tasks. */
export const isOpenTask = sql<boolean>`(task.state in ('pending', 'snoozed')
  and not ${hasSuccessor})`;

/** The due day of a `task` row. `dueAt` holds it as noon UTC, so no time zone moves it. */
export const taskDueOn = sql<CalendarDate>`substr(task.dueAt, 1, 10)`;

/** The day of an `animal` row's next scheduled meal, or `null` without a running schedule. */
export const nextFeedingOn = sql<CalendarDate | null>`(select min(${taskDueOn})
  from task indexed by taskByAnimal
  where task.animalId = animal.id and task.type = 'feed' and task.pausedAt is null
    and ${isOpenTask})`;

export function toDueAt(day: CalendarDate): string {
  return `${day}T12:00:00.000Z`;
}
