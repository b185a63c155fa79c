import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '@/database/tables';
import { addCalendarDays, type CalendarDate } from '@/utils/calendar-date';
import { compareNaturally } from '@/utils/text';

import { coverAssetId } from '../animals/animal-queries';
import { clutchSireId } from '../breeding/clutch-queries';
import { hasViableEgg } from '../breeding/egg-states';
import { compareEnclosures } from '../enclosures/enclosure-label';
import { isOpenTask, loadCurrentTask, taskDueOn, type Task } from './open-task';

const SUMMARY_FIELDS = [
  'id',
  'type',
  'title',
  'state',
  'repeatDays',
  'repeatWeekdays',
  'pausedAt',
  'animalId',
  'enclosureId',
  'clutchId',
  'healthEventId',
] as const;

/** What a row, a widget or the watch shows of a task. */
export interface TaskSummary extends Pick<Task, (typeof SUMMARY_FIELDS)[number]> {
  dueOn: CalendarDate;
  animalName: string | null;
  coverAssetId: string | null;
  /** The task's enclosure, or else that of its animal. */
  enclosureName: string | null;
  rackName: string | null;
  /** These four describe the task's clutch. */
  damName: string | null;
  sireName: string | null;
  layDate: CalendarDate | null;
  incubationDays: number | null;
}

type TaskQuery<Result> = SelectQueryBuilder<Tables, 'task' | 'animal' | 'enclosure', Result>;

/** A condition on the `task` table: whatever the task is for still exists and is in the collection. */
export const hasActiveSubject = sql<boolean>`(
  (task.animalId is null or exists (select 1 from animal as subject
    where subject.id = task.animalId and subject.status = 'active'))
  and (task.enclosureId is null
    or exists (select 1 from enclosure as subject where subject.id = task.enclosureId))
  and (task.clutchId is null or exists (select 1 from clutch where clutch.id = task.clutchId)))`;

/** An egg check ends with the last viable egg, and resumes if an egg becomes viable again. */
const isEndedEggCheck = sql<boolean>`(task.type = 'egg_check' and task.clutchId is not null
  and not ${hasViableEgg('task.clutchId')})`;

const taskClutch = sql`from clutch where clutch.id = task.clutchId`;

/** Open, not paused and not hidden. Today, Schedule, reminders and widgets share this condition. */
export const isActiveTask = sql<boolean>`(${isOpenTask} and task.pausedAt is null
  and ${hasActiveSubject} and not ${isEndedEggCheck})`;

/** A condition on the `task` table that can use the index on `dueAt`. */
export function isDueBy(day: CalendarDate): RawBuilder<boolean> {
  return sql<boolean>`task.dueAt < ${addCalendarDays(day, 1)}`;
}

export function selectTaskSummaries(database: Database): TaskQuery<TaskSummary> {
  return database
    .selectFrom('task')
    .leftJoin('animal', 'animal.id', 'task.animalId')
    .leftJoin('enclosure', (join) =>
      join.on('enclosure.id', '=', sql`coalesce(task.enclosureId, animal.enclosureId)`),
    )
    .select(SUMMARY_FIELDS.map((field) => `task.${field}` as const))
    .select([
      taskDueOn.as('dueOn'),
      'animal.name as animalName',
      coverAssetId.as('coverAssetId'),
      'enclosure.name as enclosureName',
      'enclosure.rackName',
      sql<string | null>`(select dam.name from clutch join animal as dam on dam.id = clutch.damId
        where clutch.id = task.clutchId)`.as('damName'),
      sql<string | null>`(select (select name from animal as sire where sire.id = ${clutchSireId})
        ${taskClutch})`.as('sireName'),
      sql<CalendarDate | null>`(select layDate ${taskClutch})`.as('layDate'),
      sql<number | null>`(select incubationDays ${taskClutch})`.as('incubationDays'),
    ]);
}

/** Rack order, so that the keeper walks the room once. */
export function compareTasks(left: TaskSummary, right: TaskSummary): number {
  return (
    compareEnclosures(
      { name: left.enclosureName, rackName: left.rackName },
      { name: right.enclosureName, rackName: right.rackName },
    ) ||
    compareNaturally(left.animalName ?? '', right.animalName ?? '') ||
    compareNaturally(left.title, right.title)
  );
}

function compareByDueDay(left: TaskSummary, right: TaskSummary): number {
  if (left.dueOn === right.dueOn) return compareTasks(left, right);
  return left.dueOn < right.dueOn ? -1 : 1;
}

/** The tasks due on or before `day`, the earliest first. */
export async function loadDueTasks(database: Database, day: CalendarDate): Promise<TaskSummary[]> {
  const tasks = await selectTaskSummaries(database)
    .where(isDueBy(day))
    .where(isActiveTask)
    .execute();
  return tasks.sort(compareByDueDay);
}

/** The number of tasks that Today shows as overdue or due. */
export async function countDueTasks(database: Database, today: CalendarDate): Promise<number> {
  const { count } = await database
    .selectFrom('task')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(isDueBy(today))
    .where(isActiveTask)
    .executeTakeFirstOrThrow();
  return count;
}

export interface FirstDueDay {
  day: CalendarDate;
  taskCount: number;
}

/** The earliest day on which a task is due, or `null` without a task. */
export async function loadFirstDueDay(database: Database): Promise<FirstDueDay | null> {
  const firstDue = await database
    .selectFrom('task')
    .select(({ fn }) => [taskDueOn.as('day'), fn.countAll<number>().as('taskCount')])
    .where(isActiveTask)
    .groupBy('day')
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  return firstDue ?? null;
}

export interface DueDay {
  day: CalendarDate;
  tasks: TaskSummary[];
}

/**
 * What Today shows on each of `dayCount` days from `today`, if no record changes until then.
 * Widgets, the watch and reminders need this, because a change refreshes them.
 */
export async function loadDueDays(
  database: Database,
  today: CalendarDate,
  dayCount: number,
): Promise<DueDay[]> {
  const tasks = await loadDueTasks(database, addCalendarDays(today, dayCount - 1));
  return Array.from({ length: dayCount }, (_, offset) => {
    const day = addCalendarDays(today, offset);
    return { day, tasks: tasks.filter((task) => task.dueOn <= day) };
  });
}

export type TaskOwner = { animalId: string } | { enclosureId: string } | { clutchId: string };

/** The open task of every series, paused ones included: all of them, or those of one owner. */
export async function loadTaskSeries(
  database: Database,
  owner: TaskOwner | null,
): Promise<TaskSummary[]> {
  let query = selectTaskSummaries(database)
    .where(isOpenTask)
    .where(hasActiveSubject)
    .where((where) => where.not(isEndedEggCheck));
  if (owner && 'animalId' in owner) query = query.where('task.animalId', '=', owner.animalId);
  if (owner && 'clutchId' in owner) query = query.where('task.clutchId', '=', owner.clutchId);
  if (owner && 'enclosureId' in owner) {
    query = query.where('task.enclosureId', '=', owner.enclosureId);
  }
  return (await query.execute()).sort(compareByDueDay);
}

/** The open task of the series that `taskId` belongs to, or `null` if that series is over. */
export async function loadCurrentTaskSummary(
  database: Database,
  taskId: string,
): Promise<TaskSummary | null> {
  const task = await loadCurrentTask(database, taskId);
  if (!task) return null;
  return selectTaskSummaries(database).where('task.id', '=', task.id).executeTakeFirstOrThrow();
}
