import { sql, type RawBuilder } from 'kysely';

import type { RecordWriter } from '@/database/record-writer';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';

import { isOpenTask } from '../tasks/open-task';

type DependentType = 'animal' | 'clutch' | 'envReading' | 'note' | 'task';

const isEnclosureNote = sql<boolean>`note.animalId is null`;
const isEnclosureTask = sql<boolean>`(task.animalId is null and task.clutchId is null)`;

async function loadDependentIds(
  database: Database,
  type: DependentType,
  enclosureIds: readonly string[],
  condition: RawBuilder<boolean> = sql`true`,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`select id from ${sql.table(type)}
    where enclosureId in ${toSqlList(enclosureIds)} and ${condition}`.execute(database);
  return rows.map(({ id }) => id);
}

/** What the question before a deletion names. */
export interface EnclosureDependents {
  readingCount: number;
  noteCount: number;
  openTaskCount: number;
  /** Animals and clutches stay, without an enclosure. */
  animalCount: number;
  clutchCount: number;
}

export async function countEnclosureDependents(
  database: Database,
  enclosureIds: readonly string[],
): Promise<EnclosureDependents> {
  async function countRows(type: DependentType, condition?: RawBuilder<boolean>): Promise<number> {
    return (await loadDependentIds(database, type, enclosureIds, condition)).length;
  }
  return {
    readingCount: await countRows('envReading'),
    noteCount: await countRows('note', isEnclosureNote),
    openTaskCount: await countRows('task', sql`${isEnclosureTask} and ${isOpenTask}`),
    animalCount: await countRows('animal', sql`animal.status = 'active'`),
    clutchCount: await countRows('clutch'),
  };
}

/** Deletes what belongs to the enclosures alone, and unassigns everything else. */
export async function deleteEnclosures(
  writer: RecordWriter,
  enclosureIds: readonly string[],
): Promise<void> {
  const loadIds = (type: DependentType, condition?: RawBuilder<boolean>): Promise<string[]> =>
    loadDependentIds(writer.database, type, enclosureIds, condition);

  await writer.remove('envReading', await loadIds('envReading'));
  await writer.remove('note', await loadIds('note', isEnclosureNote));
  await writer.remove('task', await loadIds('task', isEnclosureTask));
  for (const type of ['animal', 'clutch', 'note', 'task'] as const) {
    await writer.update(type, await loadIds(type), { enclosureId: null });
  }
  await writer.remove('enclosure', enclosureIds);
}
