import type { Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import { toCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import { lastFedAt, loadFeedSchedule, loadOpenFeedTasks } from './feed-schedule';
import { getDueOn, getSeriesId, toDueAt, type Task } from './open-task';
import { getLaterDay, getNextDueOn, isRecurring } from './recurrence';
import { closeTasks } from './task-series';

// The feeding actions call these after their own write.

type Feeding = Pick<Row<'feeding'>, 'id' | 'animalId' | 'date'>;

/** Completes the feed tasks of each animal whose latest feeding is among `feedings`. */
export async function completeFeedTasks(
  writer: RecordWriter,
  feedings: readonly Feeding[],
): Promise<void> {
  const animalIds = feedings.map((feeding) => feeding.animalId);
  const openTasks = await loadOpenFeedTasks(writer.database, animalIds);
  if (openTasks.length === 0) return;

  const newFeedingKeys = new Set(feedings.map(({ animalId, date }) => `${animalId} ${date}`));
  const animals = await writer.database
    .selectFrom('animal')
    .select(['id', lastFedAt.as('date')])
    .where('id', 'in', toSqlList(animalIds))
    .execute();
  const tasksByAnimalId = new Map<string | null, Task[]>();
  for (const task of openTasks) {
    tasksByAnimalId.set(task.animalId, [...(tasksByAnimalId.get(task.animalId) ?? []), task]);
  }

  const doneTasks = animals.flatMap(({ id, date }) => {
    if (date === null || !newFeedingKeys.has(`${id} ${date}`)) return [];
    return selectFulfilledTasks(tasksByAnimalId.get(id) ?? [], date).map((task): Task => ({
      ...task,
      state: 'done',
      completedAt: date,
    }));
  });
  await closeTasks(writer, doneTasks);
}

/** Beside the animal's next feed task, a one-off meal planned for a later day stays open. */
function selectFulfilledTasks(tasks: Task[], fedAt: string): Task[] {
  return tasks.filter(
    (task, index) => index === 0 || isRecurring(task) || getDueOn(task) <= toCalendarDate(fedAt),
  );
}

/** Corrects the feed tasks after `previous` became `current`, or was deleted (`null`). */
export async function correctFeedTasks(
  writer: RecordWriter,
  previous: Feeding,
  current: Feeding | null,
): Promise<void> {
  if (current && current.animalId !== previous.animalId) {
    await correctFeedTasks(writer, previous, null);
    return completeFeedTasks(writer, [current]);
  }
  if (current?.date === previous.date) return;

  const doneTasks = await writer.database
    .selectFrom('task')
    .selectAll()
    .where('completedAt', '=', previous.date)
    .where('type', '=', 'feed')
    .where('state', '=', 'done')
    .where('animalId', '=', previous.animalId)
    .execute();
  await writer.save(
    'task',
    doneTasks.map((task): Task => {
      if (current) return { ...task, completedAt: current.date };
      return { ...task, state: isRecurring(task) ? 'skipped' : 'pending', completedAt: null };
    }),
  );

  const otherDate = await loadLatestOtherDate(writer.database, previous);
  const lastFedOn = getLatestDay([otherDate, current?.date]);
  if (lastFedOn !== getLatestDay([otherDate, previous.date])) {
    await moveSchedule(writer, previous.animalId, lastFedOn);
  }
}

async function moveSchedule(
  writer: RecordWriter,
  animalId: string,
  lastFedOn: CalendarDate | null,
): Promise<void> {
  const task = await loadFeedSchedule(writer.database, animalId);
  if (!task) return;
  const closedTasks = await writer.database
    .selectFrom('task')
    .select(['state', 'dueAt', 'completedAt'])
    .where((where) =>
      where.or([where('id', '=', getSeriesId(task)), where('seriesId', '=', getSeriesId(task))]),
    )
    .orderBy('seriesIndex')
    .execute();
  const skipDays = closedTasks
    .filter(({ state, completedAt }) => state === 'skipped' && completedAt !== null)
    .map(({ dueAt, completedAt }) =>
      getLaterDay(getDueOn({ dueAt }), toCalendarDate(completedAt ?? dueAt)),
    );

  const startDay = [...skipDays, lastFedOn ?? ''].reduce(getLaterDay);
  // Without a feeding or a skip to count from, the series is back at its first due day.
  const dueOn = (startDay && getNextDueOn(task, startDay)) || getDueOn(closedTasks[0] ?? task);
  const isSnoozedBeyond = task.state === 'snoozed' && getDueOn(task) > dueOn;
  if (!isSnoozedBeyond) await writer.save('task', [{ ...task, dueAt: toDueAt(dueOn) }]);
}

async function loadLatestOtherDate(
  database: Database,
  feeding: Feeding,
): Promise<string | undefined> {
  const other = await database
    .selectFrom('feeding')
    .select('date')
    .where('animalId', '=', feeding.animalId)
    .where('id', '!=', feeding.id)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return other?.date;
}

function getLatestDay(instants: (string | undefined)[]): CalendarDate | null {
  const days = instants.flatMap((instant) => (instant ? toCalendarDate(instant) : []));
  return days.length > 0 ? days.reduce(getLaterDay) : null;
}
