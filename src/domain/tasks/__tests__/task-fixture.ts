import type { TestStore } from '@dev/testing/test-store';

import type { Row } from '@/database/record-types';
import { toCalendarDate } from '@/utils/calendar-date';

import { logFeedings, type FeedingInput } from '../../care/feeding-actions';
import { completeTask } from '../complete-task';
import { createTasks, type TaskInput, type TaskSubject } from '../task-actions';
import { loadTaskSeries, type TaskSummary } from '../task-queries';

/** Creates a task that is due today, and returns the id of the earliest open task. */
export async function addTask(
  store: TestStore,
  input: Partial<TaskInput> = {},
  subject: TaskSubject = {},
): Promise<string> {
  const dueOn = toCalendarDate(store.getNow());
  await store.run((writer) =>
    createTasks(writer, { type: 'custom', title: 'Change water', dueOn, ...input }, [subject]),
  );
  return (await getOpenTask(store)).id;
}

export async function addFeeding(
  store: TestStore,
  animalId: string,
  localTime: string,
  fields: Partial<FeedingInput> = {},
): Promise<string> {
  const date = new Date(localTime).toISOString();
  const feeding = { animalId, date, foodLabel: 'Small rat', quantity: 1, ...fields };
  const [id = ''] = await store.run((writer) =>
    logFeedings(writer, [{ accepted: 'eaten', ...feeding }]),
  );
  return id;
}

export async function getOpenTask(store: TestStore): Promise<TaskSummary> {
  const [task] = await loadTaskSeries(store.database, null);
  if (!task) throw new Error('No task is open');
  return task;
}

export async function getOpenDueDays(store: TestStore): Promise<string[]> {
  return (await loadTaskSeries(store.database, null)).map((task) => task.dueOn);
}

export async function completeOpenTask(store: TestStore): Promise<{ undo(): Promise<void> }> {
  const { id } = await getOpenTask(store);
  return store.write((writer) => completeTask(writer, id));
}

export function loadFeedings(store: TestStore): Promise<Row<'feeding'>[]> {
  return store.database.selectFrom('feeding').selectAll().orderBy('date').execute();
}
