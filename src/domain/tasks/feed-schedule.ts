import { sql } from 'kysely';

import type { RecordFields } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';
import { deriveId } from '@/utils/id';

import { DEFAULT_TASK_TITLES, isOpenTask, toDueAt, type Task } from './open-task';
import { isRecurring } from './recurrence';
import { endSeries } from './task-series';

// An animal's feeding schedule is its one recurring feed series.

export type FeedSchedule = RecordFields<'task'> & { animalId: string };

/** The date of an `animal` row's latest feeding, whatever its result. */
export const lastFedAt = sql<string | null>`(select max(feeding.date) from feeding
  where feeding.animalId = animal.id)`;

/** Paused ones included, the earliest first. */
export async function loadOpenFeedTasks(
  database: Database,
  animalIds: readonly string[],
): Promise<Task[]> {
  const { rows } = await sql<Task>`select * from task indexed by openTaskByAnimal
    where animalId in ${toSqlList(animalIds)} and type = 'feed' and ${isOpenTask}
    order by dueAt`.execute(database);
  return rows;
}

export async function loadFeedSchedule(database: Database, animalId: string): Promise<Task | null> {
  return (await loadOpenFeedTasks(database, [animalId])).find(isRecurring) ?? null;
}

/** Replaces each animal's running schedule, or starts one. */
export async function saveFeedSchedules(
  writer: RecordWriter,
  schedules: readonly FeedSchedule[],
): Promise<void> {
  const animalIds = schedules.map((schedule) => schedule.animalId);
  const openTasks = (await loadOpenFeedTasks(writer.database, animalIds)).filter(isRecurring);
  const tasksByAnimalId = new Map(openTasks.map((task) => [task.animalId, task]));

  await writer.save(
    'task',
    schedules.flatMap((schedule) => {
      const task = tasksByAnimalId.get(schedule.animalId);
      return task ? { ...task, ...schedule } : [];
    }),
  );
  await startSchedules(
    writer,
    schedules.filter((schedule) => !tasksByAnimalId.has(schedule.animalId)),
    0,
  );
}

/**
 * The id derives from the animal and the number of its earlier schedules, so two offline devices
 * start the same series.
 */
async function startSchedules(
  writer: RecordWriter,
  schedules: readonly FeedSchedule[],
  generation: number,
): Promise<void> {
  if (schedules.length === 0) return;
  const tasks = schedules.map((schedule) => ({
    ...schedule,
    id: deriveId('feedSchedule', `${schedule.animalId}:${generation}`),
  }));
  const storedTasks = await writer.database
    .selectFrom('task')
    .select('id')
    .where('id', 'in', toSqlList(tasks.map((task) => task.id)))
    .execute();
  const usedIds = new Set(storedTasks.map((task) => task.id));

  await writer.save(
    'task',
    tasks.filter((task) => !usedIds.has(task.id)),
  );
  await startSchedules(
    writer,
    tasks.filter((task) => usedIds.has(task.id)),
    generation + 1,
  );
}

/**
 * "Feed every N days", counted from each animal's latest feeding, or else from the day it was
 * added. `null` ends the schedule.
 */
export async function setFeedingInterval(
  writer: RecordWriter,
  animalIds: readonly string[],
  repeatDays: number | null,
): Promise<void> {
  const openTasks = (await loadOpenFeedTasks(writer.database, animalIds)).filter(isRecurring);
  if (repeatDays === null) return endSeries(writer, openTasks);

  const titlesByAnimalId = new Map(openTasks.map((task) => [task.animalId, task.title]));
  const animals = await writer.database
    .selectFrom('animal')
    .select(['id', 'createdAt', lastFedAt.as('lastFedAt')])
    .where('id', 'in', toSqlList(animalIds))
    .execute();
  await saveFeedSchedules(
    writer,
    animals.map((animal) => ({
      animalId: animal.id,
      type: 'feed',
      title: titlesByAnimalId.get(animal.id) ?? DEFAULT_TASK_TITLES.feed,
      dueAt: toDueAt(
        addCalendarDays(toCalendarDate(animal.lastFedAt ?? animal.createdAt), repeatDays),
      ),
      repeatDays,
      repeatWeekdays: null,
      state: 'pending',
    })),
  );
}
