import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { AccountContext, type Account } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import type { Services } from '@/services/services';
import type { AccountIdentity } from '@/state/account-storage';
import { openAccount } from '@/state/open-account';

/** An account opens only after the previous one has closed, so two never sync at once. */
let lastClosing: Promise<unknown> = Promise.resolve();

function acquireAccount(
  services: Services,
  identity: AccountIdentity,
): { opening: Promise<Account>; release(): void } {
  const opening = lastClosing.then(() => openAccount(services, identity));
  return {
    opening,
    release() {
      lastClosing = opening.then((account) => account.close()).catch(() => {});
    },
  };
}

interface AccountProviderProps extends AccountIdentity {
  children: ReactNode;
}

export function AccountProvider({ accountId, email, children }: AccountProviderProps): ReactNode {
  const services = useServices();
  const [account, setAccount] = useState<Account | null>(null);
  const [openError, setOpenError] = useState<Error | null>(null);

  useEffect(() => {
    const { opening, release } = acquireAccount(services, { accountId, email });
    opening.then(setAccount, setOpenError);
    return release;
  }, [services, accountId, email]);

  if (openError) throw openError;
  if (!account) return null;

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries.client}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
