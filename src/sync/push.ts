import type { PushReply, SyncRecord } from '@/api/generated/types.gen';
import { deleteRows, getIds, loadRows, replaceRows } from '@/database/bulk-rows';
import type { Database, TableName } from '@/database/tables';

import { applyRecords, saveLatestStamp } from './apply-records';
import { DISCARD_STAMP, loadBatch } from './outbox';
import type { SyncContext } from './sync-context';

const CLOCK_SKEW_REASON = 'clock_skew';

export interface PushResult {
  /** Some entries stay pending until a pull has corrected their stamps. */
  hasClockSkew: boolean;
}

/** Pushes every pending entry once. `onBatch` runs after each reply is stored. */
export async function pushChanges(
  { store, api, signal }: SyncContext,
  onBatch?: () => void,
): Promise<PushResult> {
  let hasClockSkew = false;
  for (let afterId = ''; ;) {
    const records = await loadBatch(store.database, afterId);
    const lastRecord = records.at(-1);
    if (!lastRecord) return { hasClockSkew };

    const reply = await api.pushRecords(records, signal);
    const changedTables = await store.database
      .transaction()
      .execute((transaction) => applyReply(transaction, records, reply));
    store.notifyChange(new Set(changedTables));
    onBatch?.();

    hasClockSkew ||= reply.rejected.some(({ reason }) => reason === CLOCK_SKEW_REASON);
    afterId = lastRecord.id;
  }
}

async function applyReply(
  transaction: Database,
  records: SyncRecord[],
  reply: PushReply,
): Promise<TableName[]> {
  const reasonsById = new Map(
    reply.rejected.map(({ index, reason }) => [records[index]?.id, reason]),
  );
  const stampsById = new Map(records.map(({ id, updatedAt }) => [id, updatedAt]));

  // An entry that changed while the push was in flight stays pending, whatever the reply says.
  const entries = await loadRows(transaction, 'outbox', getIds(records));
  const sentEntries = entries.filter(({ id, updatedAt }) => updatedAt === stampsById.get(id));
  const rejectedEntries = sentEntries.flatMap((entry) => {
    const rejectionReason = reasonsById.get(entry.id);
    if (rejectionReason === undefined || rejectionReason === CLOCK_SKEW_REASON) return [];
    return [{ ...entry, rejectionReason }];
  });
  await replaceRows(transaction, 'outbox', rejectedEntries);
  await deleteRows(
    transaction,
    'outbox',
    getIds(sentEntries).filter((id) => !reasonsById.has(id)),
  );

  const supersededIds = new Set(getIds(reply.superseded));
  const storedRecords = records.filter(({ id }) => !reasonsById.has(id) && !supersededIds.has(id));
  await saveLatestStamp(transaction, [...storedRecords, ...reply.superseded]);

  const discardedRecords = storedRecords.filter(({ updatedAt }) => updatedAt === DISCARD_STAMP);
  const changedTypes = await applyRecords(transaction, [...discardedRecords, ...reply.superseded]);
  return rejectedEntries.length > 0 ? [...changedTypes, 'outbox'] : changedTypes;
}
