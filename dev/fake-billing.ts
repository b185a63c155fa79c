import { observable } from '@legendapp/state';
import { addYears } from 'date-fns/addYears';

import type { ApiClient } from '@/api/api-client';
import { getEntitlement } from '@/api/generated/sdk.gen';
import type { Entitlement } from '@/api/generated/types.gen';
import { PREMIUM_PRODUCT_ID } from '@/domain/subscription/entitlement';
import { BillingError, type Billing } from '@/services/billing';
import { persistState } from '@/state/persistence';

const grants$ = observable<Record<string, Entitlement | undefined>>({});
persistState(grants$, 'fake-billing');

/**
 * A store on this device: a purchase or the code `VALID` grants a year, and other codes are refused.
 * Each call first asks the server, so it fails offline and keeps what the server has granted.
 */
export function createFakeBilling(client: ApiClient, accountId: string): Billing {
  async function loadEntitlement(): Promise<Entitlement> {
    const { data } = await getEntitlement({ client });
    return grants$.peek()[accountId] ?? data;
  }

  function grantYear(productId: string, source: Entitlement['source']): Entitlement {
    const expiresAt = addYears(new Date(), 1).toISOString();
    const entitlement = { productId, active: true, expiresAt, source };
    grants$.assign({ [accountId]: entitlement });
    return entitlement;
  }

  return {
    isPurchaseAvailable: true,
    getEntitlement: loadEntitlement,
    restore: loadEntitlement,
    async purchase(productId) {
      await loadEntitlement();
      return grantYear(productId, 'purchase');
    },
    async redeemOfferCode(code) {
      await loadEntitlement();
      if (code !== 'VALID') throw new BillingError('refused');
      return grantYear(PREMIUM_PRODUCT_ID, 'offer_code');
    },
  };
}
