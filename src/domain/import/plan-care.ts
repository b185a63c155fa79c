import { recordSchemas } from '@/database/record-types';
import type { Database } from '@/database/tables';

import { mapInBatches, scaleProgress, type ProgressOptions } from '../progress';
import { AnimalIndex, type IndexedAnimal } from './animal-index';
import type { ImportPlan, PlannedRow } from './import-plan';
import type { ImportSetup } from './import-setup';
import {
  createStoredCheck,
  getContentKey,
  type CareFields,
  type CareKind,
  type CareRecord,
} from './match-care';
import { parseFeedingResult } from './parse-choice';
import { createIdAllocator } from './record-ids';
import { createRowReaders, type RowReader } from './row-reader';
import { MAX_LENGTHS } from './text-limits';

export async function planCare(
  database: Database,
  setup: ImportSetup,
  kind: CareKind,
  now: Date,
  options: ProgressOptions,
): Promise<ImportPlan> {
  const readers = await createRowReaders(setup, now, scaleProgress(options, 0, 0.05));
  const animals = await database
    .selectFrom('animal')
    .select(['id', 'name', 'sex', 'referenceCode'])
    .execute();
  const index = new AnimalIndex(animals);
  const recordIds = readers.map((reader) => reader.recordId);
  const allocateId = await createIdAllocator(database, kind, recordIds);
  const rowNumbersById = new Map<string, number>();

  function readRecord(reader: RowReader, animalId: string): CareRecord | null {
    const fields = readCareFields(reader, kind, animalId);
    if (!fields || reader.issues.length > 0) return null;
    const id = allocateId(reader.recordId, getContentKey(fields));
    const firstRowNumber = rowNumbersById.get(id);
    if (firstRowNumber !== undefined) {
      return reader.report('repeatedId', 'recordId', String(firstRowNumber));
    }
    rowNumbersById.set(id, reader.rowNumber);
    return { ...fields, id };
  }

  const drafts = await mapInBatches(readers, scaleProgress(options, 0.05, 0.8), (reader) => {
    const animal = findAnimal(index, reader);
    const label = animal?.name ?? reader.readText('animal') ?? reader.readText('animalId') ?? '';
    return { reader, label, record: readRecord(reader, animal?.id ?? '') };
  });
  const records = drafts.flatMap(({ record }) => record ?? []);
  const isStored = await createStoredCheck(
    database,
    kind,
    records,
    scaleProgress(options, 0.8, 0.9),
  );

  const rows = await mapInBatches(drafts, scaleProgress(options, 0.9, 1), (draft): PlannedRow => {
    const { reader, label, record } = draft;
    const row = { rowNumber: reader.rowNumber, label, issues: reader.issues };
    if (!record) return { ...row, status: 'problem' };
    const status = isStored(record) ? 'existing' : 'new';
    return 'grams' in record
      ? { ...row, status, weight: record }
      : { ...row, status, feeding: record };
  });
  return { rows, enclosures: [] };
}

function findAnimal(index: AnimalIndex<IndexedAnimal>, reader: RowReader): IndexedAnimal | null {
  const id = reader.readLabel('animalId');
  const name = reader.readText('animal');
  if (!id && !name) return reader.report('missing', 'animal');
  const [animal, otherAnimal] = index.find(id, name);
  if (animal && !otherAnimal) return animal;
  return reader.report(animal ? 'ambiguousAnimal' : 'unknownAnimal', name ? 'animal' : 'animalId');
}

function readCareFields(reader: RowReader, kind: CareKind, animalId: string): CareFields | null {
  const date = readRequired(reader, 'date', () => reader.readInstant('date'));
  const note = reader.readNotes();
  if (note && note.length > MAX_LENGTHS.notes) reader.report('tooLong', 'notes');
  if (kind === 'weight') {
    const grams = readRequired(reader, 'weight', () => reader.readGrams());
    return date && grams ? { animalId, date, grams, note } : null;
  }

  const foodLabel = reader.readText('food', MAX_LENGTHS.food) ?? '';
  const quantity = reader.readNumber('quantity') ?? 1;
  if (!recordSchemas.feeding.shape.quantity.safeParse(quantity).success) {
    reader.report('outOfRange', 'quantity');
  }
  // Without a result column, keepers write "Refused" instead of the food.
  const accepted =
    reader.readChoice('result', parseFeedingResult) ?? parseFeedingResult(foodLabel) ?? 'eaten';
  // No stock item: the food left the freezer before the stock was counted here.
  return date
    ? { animalId, date, foodLabel, quantity, accepted, note, inventoryItemId: null }
    : null;
}

function readRequired<Value>(
  reader: RowReader,
  field: 'date' | 'weight',
  read: () => Value | null,
): Value | null {
  const issueCount = reader.issues.length;
  const value = read();
  return value === null && reader.issues.length === issueCount
    ? reader.report('missing', field)
    : value;
}
