import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { createSyncApi } from '@/api/sync-api';
import { openRecordStore, type RecordStore } from '@/database/record-store';
import type { Account } from '@/hooks/use-account';
import type { Services } from '@/services/services';
import { MediaLibrary } from '@/sync/media-library';
import { SyncEngine } from '@/sync/sync-engine';

import { resolveStorageId, type AccountIdentity } from './account-storage';
import { createRecordQueries } from './record-queries';
import { syncStatus$ } from './sync-status';

/** Opens an account's own database and files and starts its sync, without awaiting a request. */
export async function openAccount(services: Services, identity: AccountIdentity): Promise<Account> {
  const storageId = await resolveStorageId(services, identity);
  const store = await openRecordStore(await services.openSqlConnection(storageId));
  try {
    const media = await MediaLibrary.open(
      store.database,
      await services.openMediaDirectory(storageId),
    );
    return await startAccount(services, identity.accountId, store, media);
  } catch (error) {
    await store.close();
    throw error;
  }
}

async function startAccount(
  { session }: Services,
  accountId: string,
  store: RecordStore,
  media: MediaLibrary,
): Promise<Account> {
  const client = session.createClient(accountId);
  const sync = new SyncEngine({
    store,
    media,
    api: createSyncApi(client),
    getNow: () => new Date(),
    createChangeFeed: (listener) => session.createChangeFeed(accountId, listener),
    onStatusChange: (status) => syncStatus$.assign(status),
  });
  const queries = createRecordQueries(store);
  await sync.start();
  void session.refreshIfDue();
  let cleanup: Promise<void> | undefined;

  const subscriptions = [
    AppState.addEventListener('change', (appState) => {
      // The cleanup reads every photo's row, so it runs while no screen waits for the database.
      // A failure only leaves files for the next launch.
      if (appState === 'background') cleanup ??= media.deleteOrphans(new Date()).catch(() => {});
      if (appState !== 'active') return;
      void session.refreshIfDue();
      sync.resume();
    }),
    watchNetwork(() => sync.restart()),
  ];

  async function closeAccount(): Promise<void> {
    subscriptions.forEach((subscription) => subscription.remove());
    await Promise.all([sync.stop(), cleanup]);
    await store.close();
  }
  let closing: Promise<void> | undefined;

  return {
    accountId,
    client,
    store,
    queries,
    media,
    sync,
    close: () => (closing ??= closeAccount()),
  };
}

/** Android repeats its event for one network, such as when the signal strength changes. */
function watchNetwork(onChange: () => void): { remove(): void } {
  let previousState = '';
  return addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const state = [type, isConnected, isInternetReachable].join();
    if (state !== previousState) onChange();
    previousState = state;
  });
}
