import { loadRow } from '@/database/bulk-rows';
import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';
import { logFeedings } from '@/domain/care/feeding-actions';
import { loadLastMeal, UNSPECIFIED_MEAL } from '@/domain/care/meals';
import { logWeight } from '@/domain/care/weight-actions';
import { RuleError } from '@/domain/rule-error';
import { completeTask } from '@/domain/tasks/complete-task';
import { getDayBounds, toCalendarDate } from '@/utils/calendar-date';
import { deriveId } from '@/utils/id';
import { convertToGrams } from '@/utils/weight-unit';

import type { Command } from './contract';

type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

/** Runs the domain action of `command`, dated when the keeper gave it. */
export async function applyCommand(writer: RecordWriter, command: Command): Promise<void> {
  // A clock that runs ahead must not date a record in the future.
  const date = new Date(
    Math.min(Date.parse(command.createdAt), writer.now.getTime()),
  ).toISOString();
  if (command.type === 'completeTask') return applyCompletion(writer, command, date);

  const recordId = deriveId('command', command.id);
  if (await wasRecordCreated(writer.database, recordId)) return;
  await assertAnimalExists(writer.database, command.animalId);
  if (command.type === 'logFeeding') return applyFeeding(writer, command, recordId, date);

  const grams = convertToGrams(command.value, command.unit);
  await logWeight(writer, { id: recordId, animalId: command.animalId, date, grams });
}

async function applyCompletion(
  writer: RecordWriter,
  { taskId }: CommandOf<'completeTask'>,
  date: string,
): Promise<void> {
  const task = await loadRow(writer.database, 'task', taskId);
  if (!task) throw new RuleError('extensions.errors.taskDeleted');
  if (task.animalId) await assertAnimalExists(writer.database, task.animalId);
  const result = await completeTask(writer, taskId, date);
  if (result === 'needsMeal') throw new RuleError('extensions.errors.needsMeal');
}

async function applyFeeding(
  writer: RecordWriter,
  { animalId, accepted, taskId }: CommandOf<'logFeeding'>,
  id: string,
  date: string,
): Promise<void> {
  // "Ate" on a task is a tick, and one task ticked on two devices logs one meal.
  if (taskId && accepted === 'eaten') {
    const result = await completeTask(writer, taskId, date);
    if (result === 'completed') return;
    if (await hasEatenOnDay(writer.database, animalId, date)) return;
  }
  const meal = (await loadLastMeal(writer.database, animalId)) ?? UNSPECIFIED_MEAL;
  await logFeedings(writer, [{ ...meal, id, animalId, date, accepted }]);
}

/** Receipts do not sync, so after a reinstall only the record or its tombstone shows a repeat. */
async function wasRecordCreated(database: Database, recordId: string): Promise<boolean> {
  for (const table of ['feeding', 'weight', 'tombstone'] as const) {
    const row = await database
      .selectFrom(table)
      .select('id')
      .where('id', '=', recordId)
      .executeTakeFirst();
    if (row) return true;
  }
  return false;
}

async function assertAnimalExists(database: Database, animalId: string): Promise<void> {
  const animal = await loadRow(database, 'animal', animalId);
  if (!animal) throw new RuleError('extensions.errors.animalDeleted');
}

async function hasEatenOnDay(database: Database, animalId: string, date: string): Promise<boolean> {
  const { start, end } = getDayBounds(toCalendarDate(date));
  const feeding = await database
    .selectFrom('feeding')
    .select('id')
    .where('animalId', '=', animalId)
    .where('date', '>=', start)
    .where('date', '<', end)
    .where('accepted', '=', 'eaten')
    .executeTakeFirst();
  return feeding !== undefined;
}
