import type { TableName } from '@/database/tables';

import { applyRecords, saveLatestStamp } from './apply-records';
import { synchronizeClock } from './clock';
import { loadSyncState, type SyncContext } from './sync-context';

/** Each notification refetches the visible queries, so a long pull reports at this interval. */
const NOTIFY_INTERVAL_MS = 3000;

/** Pulls until no page is left. `onPage` receives each stored page's record count. */
export async function pullChanges(
  { store, api, getNow, signal }: SyncContext,
  onPage?: (recordCount: number) => void,
): Promise<void> {
  let { cursor } = await loadSyncState(store.database);
  let changedTables = new Set<TableName>();
  let notifiedAtMs = getNow().getTime();

  try {
    for (let hasMore = true; hasMore;) {
      const sentAtMs = getNow().getTime();
      const page = await api.pullRecords(cursor, signal);
      const receivedAtMs = getNow().getTime();
      const serverTimeMs = Date.parse(page.serverTime);

      const changedTypes = await store.database.transaction().execute(async (transaction) => {
        await synchronizeClock(transaction, { sentAtMs, serverTimeMs, receivedAtMs });
        await saveLatestStamp(transaction, page.records);
        const lastSyncedAt = page.hasMore ? undefined : new Date(receivedAtMs).toISOString();
        await transaction
          .updateTable('syncState')
          .set({ cursor: page.cursor, lastSyncedAt })
          .execute();
        return applyRecords(transaction, page.records);
      });

      ({ cursor, hasMore } = page);
      changedTypes.forEach((type) => changedTables.add(type));
      onPage?.(page.records.length);
      if (receivedAtMs - notifiedAtMs >= NOTIFY_INTERVAL_MS) {
        store.notifyChange(changedTables);
        changedTables = new Set();
        notifiedAtMs = receivedAtMs;
      }
    }
  } finally {
    store.notifyChange(changedTables);
  }
}
