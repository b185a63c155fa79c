import { loadRows } from '@/database/bulk-rows';
import type { RecordType, Row } from '@/database/record-types';
import type { Database } from '@/database/tables';

import type { Settings } from '../settings/settings';

/** Consent is given in Settings and nowhere else, so a restore never changes these. */
const PRIVACY_KEYS: (keyof Settings)[] = ['shareQuality', 'shareTrends'];

/**
 * `missing`: the account has never held the record. `newer`: the backup's version is later.
 * `current`: the account's version is the same or later. `deleted`: the account deleted it.
 */
export type MergeOutcome = 'missing' | 'newer' | 'current' | 'deleted';

function isPrivacySetting(row: object): boolean {
  return 'key' in row && PRIVACY_KEYS.some((key) => key === row.key);
}

async function loadStamps(
  database: Database,
  table: RecordType | 'tombstone',
  ids: string[],
): Promise<Map<string, string>> {
  const rows = await loadRows(database, table, ids);
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Groups a backup's rows by how they compare with the account's. */
export async function compareRows<Type extends RecordType>(
  database: Database,
  type: Type,
  rows: Row<Type>[],
): Promise<Record<MergeOutcome, Row<Type>[]>> {
  const ids = rows.map(({ id }) => id);
  const liveStamps = await loadStamps(database, type, ids);
  const deletionStamps = await loadStamps(database, 'tombstone', ids);

  function getOutcome(row: Row<Type>): MergeOutcome {
    if (deletionStamps.has(row.id)) return 'deleted';
    const liveStamp = liveStamps.get(row.id);
    if (liveStamp === undefined) return 'missing';
    return row.updatedAt > liveStamp ? 'newer' : 'current';
  }

  const groups: Record<MergeOutcome, Row<Type>[]> = {
    missing: [],
    newer: [],
    current: [],
    deleted: [],
  };
  for (const row of rows) {
    if (!isPrivacySetting(row)) groups[getOutcome(row)].push(row);
  }
  return groups;
}
