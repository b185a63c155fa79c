import type { SyncRecord } from '@/api/generated/types.gen';
import type { PullPosition } from '@/api/sync-api';
import type { Database, TableName } from '@/database/tables';

import { applyRecords, saveLatestStamp } from './apply-records';
import { synchronizeClock, type ClockSample } from './clock';
import { cancelResends, hasResends, queueResends } from './resend';
import { loadSyncState, type SyncContext } from './sync-context';

/** A commit rewrites most index pages whatever its size, so a long pull commits several pages. */
const PAGES_PER_COMMIT = 8;

/** Each notification refetches the visible queries, so a long pull reports at this interval. */
const NOTIFY_INTERVAL_MS = 3000;

interface Page {
  records: SyncRecord[];
  cursor: number;
  epoch: string;
  hasMore: boolean;
  clockSample: ClockSample;
}

/** Pulls until no page is left. `onPage` receives each page's record count. */
export async function pullChanges(
  context: SyncContext,
  onPage?: (recordCount: number) => void,
): Promise<void> {
  const { store, getNow } = context;
  let { cursor, epoch } = await loadSyncState(store.database);
  const unsavedPages: Page[] = [];
  let changedTables = new Set<TableName>();
  let notifiedAtMs = getNow().getTime();

  async function commitPages(): Promise<void> {
    const types = await savePages(store.database, unsavedPages.splice(0));
    types.forEach((type) => changedTables.add(type));
  }

  function notifyChanges(): void {
    store.notifyChange(changedTables);
    changedTables = new Set();
    notifiedAtMs = getNow().getTime();
  }

  try {
    for (let hasMore = true; hasMore;) {
      const page = await fetchPage(context, { cursor, epoch });
      if (epoch !== null && page.epoch !== epoch) {
        await commitPages();
        await queueResends(store, page.epoch);
        [cursor, epoch] = [0, page.epoch];
        continue;
      }
      ({ cursor, epoch, hasMore } = page);
      unsavedPages.push(page);
      onPage?.(page.records.length);
      if (unsavedPages.length === PAGES_PER_COMMIT) await commitPages();
      if (getNow().getTime() - notifiedAtMs >= NOTIFY_INTERVAL_MS) notifyChanges();
    }
  } finally {
    // Also after a failed request, so that an unreliable connection still makes progress.
    await commitPages().finally(notifyChanges);
  }
}

async function fetchPage(
  { api, getNow, signal }: SyncContext,
  position: PullPosition,
): Promise<Page> {
  const sentAtMs = getNow().getTime();
  const { serverTime, ...reply } = await api.pullRecords(position, signal);
  const receivedAtMs = getNow().getTime();
  return {
    ...reply,
    clockSample: { sentAtMs, serverTimeMs: Date.parse(serverTime), receivedAtMs },
  };
}

/** Commits the pages together with the last one's cursor, and returns the changed tables. */
async function savePages(database: Database, pages: Page[]): Promise<TableName[]> {
  const lastPage = pages.at(-1);
  if (!lastPage) return [];
  const { cursor, epoch, hasMore, clockSample } = lastPage;
  const lastSyncedAt = hasMore ? undefined : new Date(clockSample.receivedAtMs).toISOString();

  return database.transaction().execute(async (transaction) => {
    await synchronizeClock(transaction, clockSample);
    await transaction.updateTable('syncState').set({ cursor, epoch, lastSyncedAt }).execute();
    const isResending = await hasResends(transaction);
    // One page at a time, so that the JavaScript thread is free between statements.
    const changedTables: TableName[] = [];
    for (const { records } of pages) {
      await saveLatestStamp(transaction, records);
      if (isResending) await cancelResends(transaction, records);
      changedTables.push(...(await applyRecords(transaction, records)));
    }
    return changedTables;
  });
}
