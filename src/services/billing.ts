import type { Entitlement } from '@/api/generated/types.gen';

export type BillingFailure = 'refused' | 'rateLimited' | 'purchaseUnavailable';

/** A definite refusal. Any other rejection means that no usable answer arrived. */
export class BillingError extends Error {
  constructor(readonly reason: BillingFailure) {
    super(`Billing request failed with reason ${reason}`);
  }
}

/** One account's subscription. */
export interface Billing {
  isPurchaseAvailable: boolean;
  getEntitlement(): Promise<Entitlement>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  redeemOfferCode(code: string): Promise<Entitlement>;
}
