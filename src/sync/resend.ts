import { sql } from 'kysely';

import type { SyncRecord } from '@/api/generated/types.gen';
import { deleteRows, getIds, loadRows } from '@/database/bulk-rows';
import type { RecordStore } from '@/database/record-store';
import { RECORD_TYPES } from '@/database/record-types';
import type { Database } from '@/database/tables';

// A server that was restored from a backup has a new epoch, and may lack anything that it once
// acknowledged. The device queues all that it holds, pulls from 0, and sends what was not pulled.

/** Each record keeps its stamp, so a copy that is out of date loses on the server. */
export async function queueResends(store: RecordStore, epoch: string): Promise<void> {
  const selections = [
    ...RECORD_TYPES.map((type) => sql`select id, ${type}, updatedAt, 0, 1 from ${sql.table(type)}`),
    sql`select id, type, updatedAt, 0, 1 from tombstone`,
  ];
  await store.database.transaction().execute(async (transaction) => {
    for (const selection of selections) {
      await sql`insert or ignore into outbox (id, type, updatedAt, isCreateOnly, isResend)
        ${selection}`.execute(transaction);
    }
    await transaction
      .updateTable('mediaFile')
      .set({ isUploaded: 0, isResend: 1 })
      .where('isUploaded', '=', 1)
      .execute();
    await transaction.updateTable('syncState').set({ cursor: 0, epoch }).execute();
  });
  store.notifyChange(new Set(['outbox', 'mediaFile', 'photo', 'document']));
}

export async function hasResends(database: Database): Promise<boolean> {
  const entries = database.selectFrom('outbox').select('id').where('isResend', '=', 1);
  return (await entries.limit(1).executeTakeFirst()) !== undefined;
}

/** Clears the resends of the versions that the server still has. */
export async function cancelResends(
  transaction: Database,
  pulledRecords: readonly SyncRecord[],
): Promise<void> {
  const stampsById = new Map(pulledRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  const entries = await loadRows(transaction, 'outbox', getIds(pulledRecords));
  const storedEntries = entries.filter(
    ({ id, updatedAt, isResend }) => isResend && updatedAt === stampsById.get(id),
  );
  await deleteRows(transaction, 'outbox', getIds(storedEntries));
}
