import type { ApiClient } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-error';
import { getEntitlement, redeemOfferCode } from '@/api/generated/sdk.gen';
import type { Entitlement } from '@/api/generated/types.gen';

import { BillingError, type Billing } from '../billing';

/** Offer codes from the app's own server. No store is connected, so nothing can be bought. */
export function createServerBilling(client: ApiClient): Billing {
  const loadEntitlement = async (): Promise<Entitlement> => (await getEntitlement({ client })).data;

  return {
    isPurchaseAvailable: false,
    getEntitlement: loadEntitlement,
    restore: loadEntitlement,
    purchase: () => Promise.reject(new BillingError('purchaseUnavailable')),
    async redeemOfferCode(code) {
      try {
        return (await redeemOfferCode({ client, body: { code } })).data;
      } catch (error) {
        if (hasErrorCode(error, 'rate_limited')) throw new BillingError('rateLimited');
        if (hasErrorCode(error, 'invalid_offer_code', 'invalid_request')) {
          throw new BillingError('refused');
        }
        throw error;
      }
    },
  };
}
