import { useValue } from '@legendapp/state/react';

import type { Entitlement } from '@/api/generated/types.gen';
import { getSubscriptionStatus, type SubscriptionStatus } from '@/domain/subscription/entitlement';
import type { Billing } from '@/services/billing';
import { entitlements$ } from '@/state/entitlements';

import { useAccount } from './use-account';
import { useServices } from './use-services';

export interface Subscription {
  billing: Billing;
  entitlement: Entitlement | undefined;
  status: SubscriptionStatus;
  /** The status at the time of the call, which can be long after the last render. */
  getCurrentStatus(): SubscriptionStatus;
  saveEntitlement(entitlement: Entitlement): void;
  /** Asks billing in the background. A failure keeps the cached entitlement. */
  refresh(): void;
}

export function useSubscription(): Subscription {
  const { accountId, client } = useAccount();
  const billing = useServices().createBilling(client, accountId);
  const getEntitlement = (): Entitlement | undefined => entitlements$.get()[accountId];
  const getCurrentStatus = (): SubscriptionStatus =>
    getSubscriptionStatus(getEntitlement(), new Date());

  function saveEntitlement(entitlement: Entitlement): void {
    entitlements$.assign({ [accountId]: entitlement });
  }

  async function refreshEntitlement(): Promise<void> {
    const previousEntitlement = getEntitlement();
    const entitlement = await billing.getEntitlement();
    // A slow reply must not replace an upgrade that completed in the meantime.
    if (getEntitlement() === previousEntitlement) saveEntitlement(entitlement);
  }

  return {
    billing,
    entitlement: useValue(getEntitlement),
    status: useValue(getCurrentStatus),
    getCurrentStatus,
    saveEntitlement,
    refresh: () => void refreshEntitlement().catch(() => {}),
  };
}
