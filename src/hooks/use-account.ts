import { createContext } from 'react';

import type { ApiClient } from '@/api/api-client';
import type { RecordStore } from '@/database/record-store';
import type { RecordQueries } from '@/state/record-queries';
import type { MediaLibrary } from '@/sync/media-library';
import type { SyncEngine } from '@/sync/sync-engine';

import { useRequiredContext } from './use-required-context';

/** The signed-in account, open on this device. */
export interface Account {
  accountId: string;
  client: ApiClient;
  store: RecordStore;
  queries: RecordQueries;
  media: MediaLibrary;
  sync: Pick<SyncEngine, 'restart' | 'retryAll'>;
  /** Stops sync and closes the database. A repeated call awaits the first. */
  close(): Promise<void>;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
