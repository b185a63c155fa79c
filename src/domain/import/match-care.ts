import type { RecordFields } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import { toCalendarDate } from '@/utils/calendar-date';

import { visitBatches, type ProgressOptions } from '../progress';
import { getMatchKey } from './animal-index';

export type CareKind = 'weight' | 'feeding';
export type CareFields = RecordFields<'weight'> | RecordFields<'feeding'>;
export type CareRecord = CareFields & { id: string };

/** An animal can have years of records, so few are loaded at a time. */
const BATCH_ANIMAL_COUNT = 5;

/** Equal for two records of one animal, on one local day, with the same values. */
export function getContentKey(fields: CareFields): string {
  const values =
    'grams' in fields
      ? [fields.grams.toFixed(2)]
      : [getMatchKey(fields.foodLabel), fields.quantity, fields.accepted];
  return [fields.animalId, toCalendarDate(fields.date), ...values].join('\n');
}

function loadRecords(
  database: Database,
  kind: CareKind,
  animalIds: string[],
): Promise<CareRecord[]> {
  const idList = toSqlList(animalIds);
  return kind === 'weight'
    ? database.selectFrom('weight').selectAll().where('animalId', 'in', idList).execute()
    : database.selectFrom('feeding').selectAll().where('animalId', 'in', idList).execute();
}

/** The check matches by id, or else by content. Each stored record matches one row at most. */
export async function createStoredCheck(
  database: Database,
  kind: CareKind,
  records: readonly CareRecord[],
  options: ProgressOptions,
): Promise<(record: CareRecord) => boolean> {
  // Of any animal, because the keeper may have moved a record to another one.
  const storedIdRows = await database
    .selectFrom(kind)
    .select('id')
    .where('id', 'in', toSqlList(records.map(({ id }) => id)))
    .execute();
  const storedIds = new Set(storedIdRows.map(({ id }) => id));

  const animalIds = [...new Set(records.map(({ animalId }) => animalId))];
  const unclaimedCounts = new Map<string, number>();
  await visitBatches(animalIds, BATCH_ANIMAL_COUNT, options, async (batch) => {
    for (const record of await loadRecords(database, kind, batch)) {
      if (storedIds.has(record.id)) continue;
      const key = getContentKey(record);
      unclaimedCounts.set(key, (unclaimedCounts.get(key) ?? 0) + 1);
    }
  });

  return (record) => {
    if (storedIds.has(record.id)) return true;
    if (unclaimedCounts.size === 0) return false;
    const key = getContentKey(record);
    const count = unclaimedCounts.get(key) ?? 0;
    if (count > 0) unclaimedCounts.set(key, count - 1);
    return count > 0;
  };
}
