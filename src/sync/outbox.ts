import type { SyncRecord } from '@/api/generated/types.gen';
import { getIds, loadRows } from '@/database/bulk-rows';
import type { RecordStore } from '@/database/record-store';
import type { Database, OutboxEntry } from '@/database/tables';

import { groupByType } from './apply-records';

const MAX_BATCH_RECORD_COUNT = 1000;
export const MAX_BATCH_BYTE_COUNT = 512 * 1024;

/** Loses to every stored version. */
export const DISCARD_STAMP = new Date(0).toISOString();

/** The next records to push, in id order after `afterId`. Rejected entries are left out. */
export function loadBatch(database: Database, afterId: string): Promise<SyncRecord[]> {
  return database.transaction().execute(async (transaction) => {
    const entries = await transaction
      .selectFrom('outbox')
      .selectAll()
      .where('id', '>', afterId)
      .where('rejectionReason', 'is', null)
      .orderBy('id')
      .limit(MAX_BATCH_RECORD_COUNT)
      .execute();

    const dataById = new Map<string, object>();
    for (const [type, group] of groupByType(entries)) {
      const rows = await loadRows(transaction, type, getIds(group));
      for (const { id, updatedAt, ...data } of rows) dataById.set(id, data);
    }
    return limitByteCount(entries.map((entry) => toSyncRecord(entry, dataById.get(entry.id))));
  });
}

function toSyncRecord(entry: OutboxEntry, rowData: object | undefined): SyncRecord {
  const { id, type, updatedAt, isCreateOnly, replacesSince } = entry;
  const data = updatedAt === DISCARD_STAMP ? null : (rowData ?? null);
  // `data` came from the table named `type`, which the compiler cannot correlate.
  return {
    id,
    type,
    updatedAt,
    data,
    ...(isCreateOnly ? { isCreateOnly: true } : {}),
    ...(replacesSince ? { replacesSince } : {}),
  } as SyncRecord;
}

/** Always keeps the first record, so that the queue advances. */
function limitByteCount(records: SyncRecord[]): SyncRecord[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return records.filter((record, index) => {
    byteCount += encoder.encode(JSON.stringify(record)).length;
    return index === 0 || byteCount <= MAX_BATCH_BYTE_COUNT;
  });
}

/**
 * Replaces a rejected record with the server's version at the next sync. The pull may have
 * skipped that version for good, so the entry becomes a tombstone that loses every conflict: the
 * push then returns the stored version as superseded, or deletes a record that was never stored.
 */
export async function discardRejectedRecord(store: RecordStore, id: string): Promise<void> {
  await store.database
    .updateTable('outbox')
    .set({ updatedAt: DISCARD_STAMP, isCreateOnly: 0, replacesSince: null, rejectionReason: null })
    .where('id', '=', id)
    .where('rejectionReason', 'is not', null)
    .execute();
  store.notifyChange(new Set(['outbox']));
}

/** Queues rejected records and files again, in case the server's answer has changed. */
export async function requeueRejections(store: RecordStore): Promise<void> {
  const tables = ['outbox', 'mediaFile'] as const;
  for (const table of tables) {
    await store.database
      .updateTable(table)
      .set({ rejectionReason: null })
      .where('rejectionReason', 'is not', null)
      .execute();
  }
  store.notifyChange(new Set(tables));
}
