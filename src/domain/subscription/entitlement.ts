import type { Entitlement } from '@/api/generated/types.gen';

export const PREMIUM_PRODUCT_ID = 'scutebook.premium';

export type SubscriptionStatus = 'free' | 'active' | 'expired';

/** Reads the last known entitlement, so a subscriber who is offline stays one until `expiresAt`. */
export function getSubscriptionStatus(
  entitlement: Entitlement | undefined,
  now: Date,
): SubscriptionStatus {
  if (!entitlement) return 'free';
  if (entitlement.expiresAt && new Date(entitlement.expiresAt) <= now) return 'expired';
  return entitlement.active ? 'active' : 'free';
}
