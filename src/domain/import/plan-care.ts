import { recordSchemas, type RecordFields } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import { toCalendarDate } from '@/utils/calendar-date';

import { AnimalIndex, getMatchKey, type IndexedAnimal } from './animal-index';
import type { ImportPlan, PlannedRow } from './import-plan';
import type { ImportSetup } from './import-setup';
import { parseFeedingResult } from './parse-choice';
import { createIdAllocator } from './record-ids';
import { createRowReaders, type RowReader } from './row-reader';
import { MAX_LENGTHS } from './text-limits';

type CareKind = 'weight' | 'feeding';
type CareFields = RecordFields<'weight'> | RecordFields<'feeding'>;

export async function planCare(
  database: Database,
  setup: ImportSetup,
  kind: CareKind,
  now: Date,
): Promise<ImportPlan> {
  const readers = createRowReaders(setup, now);
  const animals = await database
    .selectFrom('animal')
    .select(['id', 'name', 'sex', 'referenceCode'])
    .execute();
  const index = new AnimalIndex(animals);
  const recordIds = readers.map((reader) => reader.readUuid('recordId'));
  const allocateId = await createIdAllocator(database, kind, recordIds);
  const rowNumbersById = new Map<string, number>();

  const drafts = readers.map((reader) => {
    const animal = findAnimal(index, reader);
    const label = animal?.name ?? reader.readText('animal') ?? reader.readText('animalId') ?? '';
    const fields = readCareFields(reader, kind, animal?.id ?? '');
    if (!fields || reader.issues.length > 0) return { reader, label, record: null };

    const contentKey = getContentKey(fields);
    const id = allocateId(reader.readUuid('recordId'), contentKey);
    const firstRowNumber = rowNumbersById.get(id);
    if (firstRowNumber !== undefined) {
      return {
        reader,
        label,
        record: reader.report('repeatedId', 'recordId', String(firstRowNumber)),
      };
    }
    rowNumbersById.set(id, reader.rowNumber);
    return { reader, label, record: { ...fields, id } };
  });

  const isStored = await createStoredCheck(
    database,
    kind,
    drafts.flatMap(({ record }) => record ?? []),
  );
  const rows = drafts.map(({ reader, label, record }): PlannedRow => {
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
  if (!recordSchemas.feeding.shape.quantity.safeParse(quantity).success)
    reader.report('outOfRange', 'quantity');
  // Without a result column, keepers write "Refused" in place of the food.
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

/** Equal for two records of one animal, on one local day, with the same values. */
function getContentKey(fields: CareFields): string {
  const values =
    'grams' in fields
      ? [fields.grams.toFixed(2)]
      : [getMatchKey(fields.foodLabel), fields.quantity, fields.accepted];
  return [fields.animalId, toCalendarDate(fields.date), ...values].join('\n');
}

/** The check matches by id, or else by content. Each stored record matches one row at most. */
async function createStoredCheck(
  database: Database,
  kind: CareKind,
  records: readonly (CareFields & { id: string })[],
): Promise<(record: CareFields & { id: string }) => boolean> {
  const ids = new Set(records.map(({ id }) => id));
  const animalIds = toSqlList([...new Set(records.map(({ animalId }) => animalId))]);
  const stored =
    kind === 'weight'
      ? await database.selectFrom('weight').selectAll().where('animalId', 'in', animalIds).execute()
      : await database
          .selectFrom('feeding')
          .selectAll()
          .where('animalId', 'in', animalIds)
          .execute();
  // By id too, because the keeper may have moved a record to another animal.
  const storedIdRows = await database
    .selectFrom(kind)
    .select('id')
    .where('id', 'in', toSqlList([...ids]))
    .execute();
  const storedIds = new Set(storedIdRows.map(({ id }) => id));

  const unclaimedCounts = new Map<string, number>();
  for (const record of stored) {
    if (ids.has(record.id)) continue;
    const key = getContentKey(record);
    unclaimedCounts.set(key, (unclaimedCounts.get(key) ?? 0) + 1);
  }
  return (record) => {
    if (storedIds.has(record.id)) return true;
    if (unclaimedCounts.size === 0) return false;
    const key = getContentKey(record);
    const count = unclaimedCounts.get(key) ?? 0;
    if (count > 0) unclaimedCounts.set(key, count - 1);
    return count > 0;
  };
}
