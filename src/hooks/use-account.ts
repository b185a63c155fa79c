import { createContext } from 'react';

import type { ApiClient } from '@/api/api-client';
import type { RecordStore } from '@/database/record-store';
import type { RecordQueries } from '@/state/record-queries';

import { useRequiredContext } from './use-required-context';

/** The signed-in account, open on this device. */
export interface Account {
  accountId: string;
  client: ApiClient;
  store: RecordStore;
  queries: RecordQueries;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
