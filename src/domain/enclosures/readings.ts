import { sql } from 'kysely';

import { loadRow } from '@/database/bulk-rows';
import type { Page } from '@/database/page';
import type { RecordData, Row } from '@/database/record-types';
import { MissingRecordError, type RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { loadEnclosure } from './enclosure-queries';

const PAGE_SIZE = 50;

export type ReadingInput = Omit<RecordData<'envReading'>, 'source'>;

/** Adds a reading, or replaces the one with `readingId`. Returns its id. */
export async function saveReading(
  writer: RecordWriter,
  input: ReadingInput,
  readingId = createId(),
): Promise<string> {
  if (input.tempC === null && input.humidity === null) {
    throw new RuleError('enclosures.errors.emptyReading', {}, 'tempC');
  }
  if (!(await loadEnclosure(writer.database, input.enclosureId))) {
    throw new MissingRecordError('enclosure', input.enclosureId);
  }
  await writer.save('envReading', [{ ...input, id: readingId, source: 'manual' }]);
  return readingId;
}

export async function deleteReading(writer: RecordWriter, readingId: string): Promise<void> {
  await writer.remove('envReading', [readingId]);
}

export function loadReading(
  database: Database,
  readingId: string,
): Promise<Row<'envReading'> | null> {
  return loadRow(database, 'envReading', readingId);
}

type ReadingCursor = Pick<Row<'envReading'>, 'at' | 'id'>;

/** An enclosure's readings, newest first. */
export async function loadReadingPage(
  database: Database,
  cursor: ReadingCursor | null,
  enclosureId: string,
): Promise<Page<Row<'envReading'>, ReadingCursor>> {
  let query = database.selectFrom('envReading').selectAll().where('enclosureId', '=', enclosureId);
  if (cursor) query = query.where(sql<boolean>`(at, id) < (${cursor.at}, ${cursor.id})`);
  const items = await query.orderBy('at', 'desc').orderBy('id', 'desc').limit(PAGE_SIZE).execute();
  const last = items[PAGE_SIZE - 1];
  return { items, nextCursor: last ? { at: last.at, id: last.id } : null };
}
