import { sql } from 'kysely';

import type { SyncRecord } from '@/api/generated/types.gen';
import { deleteRows, getIds, loadRows, replaceRows } from '@/database/bulk-rows';
import { isRecordType, type RecordType } from '@/database/record-types';
import type { Database } from '@/database/tables';

export function groupByType<Item extends { type: RecordType }>(
  items: readonly Item[],
): Map<RecordType, Item[]> {
  const groups = new Map<RecordType, Item[]>();
  for (const item of items) {
    const group = groups.get(item.type);
    if (group) group.push(item);
    else groups.set(item.type, [item]);
  }
  return groups;
}

/**
 * Stores the server's versions and returns the changed types. A record with an outbox entry is
 * skipped: its push either replaces the server's version or returns it as superseded.
 */
export async function applyRecords(
  transaction: Database,
  records: readonly SyncRecord[],
): Promise<RecordType[]> {
  const pendingIds = new Set(getIds(await loadRows(transaction, 'outbox', getIds(records))));
  const groups = groupByType(
    records.filter((record) => isRecordType(record.type) && !pendingIds.has(record.id)),
  );

  for (const [type, group] of groups) {
    const liveRecords = group.filter((record) => record.data !== null);
    const tombstones = group.filter((record) => record.data === null);
    const rows = liveRecords.map(({ id, updatedAt, data }) => ({ ...data, id, updatedAt }));
    await replaceRows(transaction, type, rows);
    await deleteRows(transaction, 'tombstone', getIds(liveRecords));
    await replaceRows(transaction, 'tombstone', tombstones);
    await deleteRows(transaction, type, getIds(tombstones));
  }
  return [...groups.keys()];
}

/** Raises `syncState.latestStampMs` to cover `records`, which the server has stored. */
export async function saveLatestStamp(
  transaction: Database,
  records: readonly SyncRecord[],
): Promise<void> {
  const stampMs = records.reduce((max, record) => Math.max(max, Date.parse(record.updatedAt)), 0);
  await transaction
    .updateTable('syncState')
    .set({ latestStampMs: sql`max(latestStampMs, ${stampMs})` })
    .execute();
}
