import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createApiClient } from '@/api/api-client';
import { openRecordStore } from '@/database/record-store';
import { AccountContext, type Account } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import type { Services } from '@/services/services';
import { createRecordQueries } from '@/state/record-queries';

async function openAccount(services: Services, accountId: string): Promise<Account> {
  const store = await openRecordStore(await services.openSqlConnection(accountId));
  return {
    accountId,
    client: createApiClient('http://localhost:3000'),
    store,
    queries: createRecordQueries(store),
  };
}

interface AccountProviderProps {
  accountId: string;
  children: ReactNode;
}

export function AccountProvider({ accountId, children }: AccountProviderProps): ReactNode {
  const services = useServices();
  const [account, setAccount] = useState<Account | null>(null);
  const [openError, setOpenError] = useState<Error | null>(null);

  useEffect(() => {
    const opening = openAccount(services, accountId);
    opening.then(setAccount, setOpenError);
    return () => void opening.then(({ store }) => store.close(), setOpenError);
  }, [services, accountId]);

  if (openError) throw openError;
  if (!account) return null;

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries.client}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
