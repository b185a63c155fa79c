import { sql } from 'kysely';

import { loadRow } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import type { CalendarDate } from '@/utils/calendar-date';

export type Task = Row<'task'>;
export type TaskType = Task['type'];

/** Screens translate a stored title that equals its type's default. */
export const DEFAULT_TASK_TITLES: Record<TaskType, string> = {
  feed: 'Feed',
  clean: 'Clean',
  mist: 'Mist',
  egg_check: 'Check eggs',
  custom: '',
};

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
  from task indexed by openTaskByAnimal
  where task.animalId = animal.id and task.type = 'feed' and task.pausedAt is null
    and ${isOpenTask})`;

export function toDueAt(day: CalendarDate): string {
  return `${day}T12:00:00.000Z`;
}

export function getDueOn(task: { dueAt: string }): CalendarDate {
  return task.dueAt.slice(0, 10);
}

export function getSeriesId(task: Pick<Task, 'id' | 'seriesId'>): string {
  return task.seriesId ?? task.id;
}

/** The tasks among `taskIds` that are still open. */
export function loadOpenTasks(database: Database, taskIds: readonly string[]): Promise<Task[]> {
  // As a comparison, the condition cannot make SQLite prefer the index on `state` to the ids.
  return database
    .selectFrom('task')
    .selectAll()
    .where('id', 'in', toSqlList(taskIds))
    .where(sql<boolean>`${isOpenTask} = 1`)
    .execute();
}

/** The open task of the series that `taskId` belongs to, or `null` if that series is over. */
export async function loadCurrentTask(database: Database, taskId: string): Promise<Task | null> {
  const task = await loadRow(database, 'task', taskId);
  if (!task) return null;
  const latest = await database
    .selectFrom('task')
    .select('id')
    .where('seriesId', '=', getSeriesId(task))
    .orderBy('seriesIndex', 'desc')
    .limit(1)
    .executeTakeFirst();
  const [openTask] = await loadOpenTasks(database, [latest?.id ?? taskId]);
  return openTask ?? null;
}
