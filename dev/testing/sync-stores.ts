import { syncRecords } from '@/sync/sync-records';

import { TestServer } from './test-server';
import type { TestStore } from './test-store';

const serversByStore = new WeakMap<TestStore, TestServer>();

/** One sync of one device, through the real push and pull. */
export function syncStore(store: TestStore, server: TestServer): Promise<void> {
  return syncRecords({ store, api: server, getNow: store.getNow });
}

/**
 * Syncs devices of one account, in the given order, until all hold the same records. The server
 * is kept between calls, and agrees with the clock of whichever device is syncing.
 */
export async function syncStores(...stores: TestStore[]): Promise<void> {
  const knownServer = stores.map((store) => serversByStore.get(store)).find(Boolean);
  const server = knownServer ?? new TestServer(() => new Date());

  for (const store of [...stores, ...stores]) {
    serversByStore.set(store, server);
    server.getNow = store.getNow;
    await syncStore(store, server);
  }
}
