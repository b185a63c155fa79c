import { loadRow } from '@/database/bulk-rows';
import type { RecordData, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import type { Database } from '@/database/tables';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { loadEnclosure } from './enclosure-queries';

export type ReadingInput = Omit<RecordData<'envReading'>, 'source'>;

async function assertValidReading(database: Database, reading: ReadingInput): Promise<void> {
  if (reading.tempC === null && reading.humidity === null) {
    throw new RuleError('enclosures.errors.emptyReading', {}, 'tempC');
  }
  await requireRow(database, 'enclosure', reading.enclosureId);
}

/** Adds a reading and returns its id. */
export async function saveReading(writer: RecordWriter, input: ReadingInput): Promise<string> {
  await assertValidReading(writer.database, input);
  const id = createId();
  await writer.save('envReading', [{ ...input, id, source: 'manual' }]);
  return id;
}

/** Sets only `changes`, so an edit keeps what sync changed meanwhile. */
export async function updateReading(
  writer: RecordWriter,
  readingId: string,
  changes: Partial<ReadingInput>,
): Promise<void> {
  const reading = await requireRow(writer.database, 'envReading', readingId);
  await assertValidReading(writer.database, { ...reading, ...changes });
  await writer.update('envReading', [readingId], changes);
}

export async function deleteReading(writer: RecordWriter, readingId: string): Promise<void> {
  await writer.remove('envReading', [readingId]);
}

/** What the reading form starts from. */
export interface ReadingSubject {
  /** `null` for a new reading. */
  reading: Row<'envReading'> | null;
  /** `null` when the keeper has yet to choose one. */
  enclosure: Row<'enclosure'> | null;
}

/** `null` when a given id refers to nothing. */
export async function loadReadingSubject(
  database: Database,
  params: { id?: string; enclosureId?: string },
): Promise<ReadingSubject | null> {
  const reading = params.id ? await loadRow(database, 'envReading', params.id) : null;
  if (params.id && !reading) return null;
  const enclosureId = reading?.enclosureId ?? params.enclosureId;
  if (!enclosureId) return { reading, enclosure: null };
  const enclosure = await loadEnclosure(database, enclosureId);
  return enclosure && { reading, enclosure };
}
