import type { SyncApi } from '@/api/sync-api';
import { RECORD_TYPES, type RecordType } from '@/database/record-types';
import type { SqlConnection } from '@/database/sql-connection';
import type { Database } from '@/database/tables';

export interface RecordVersion {
  id: string;
  type: RecordType;
  updatedAt: string;
  /** `null` for a deleted record. */
  data: object | null;
}

/** Records by id, deleted ones included. */
export type Snapshot = Map<string, RecordVersion>;

const STAMP_QUERY = [...RECORD_TYPES, 'tombstone']
  .map((table) => `select id, updatedAt from ${table}`)
  .join(' union all ');

export async function loadStamps(connection: SqlConnection): Promise<Map<string, string>> {
  const rows = await connection.query<{ id: string; updatedAt: string }>(STAMP_QUERY, []);
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

export async function loadDeviceSnapshot(
  database: Database,
  types: readonly RecordType[] = RECORD_TYPES,
): Promise<Snapshot> {
  const snapshot: Snapshot = new Map();
  for (const tombstone of await database.selectFrom('tombstone').selectAll().execute()) {
    snapshot.set(tombstone.id, { ...tombstone, data: null });
  }
  for (const type of types) {
    const rows = await database.selectFrom(type).selectAll().execute();
    for (const { id, updatedAt, ...data } of rows) snapshot.set(id, { id, type, updatedAt, data });
  }
  return snapshot;
}

export async function loadServerSnapshot(api: SyncApi): Promise<Snapshot> {
  const snapshot: Snapshot = new Map();
  for (let cursor = 0, hasMore = true; hasMore;) {
    const page = await api.pullRecords({ cursor, epoch: null });
    for (const record of page.records) snapshot.set(record.id, record);
    ({ cursor, hasMore } = page);
  }
  return snapshot;
}
