import { getSubscriptionStatus, PREMIUM_PRODUCT_ID } from '../entitlement';

const entitlement = {
  productId: PREMIUM_PRODUCT_ID,
  active: true,
  expiresAt: '2027-06-01T00:00:00.000Z',
  source: 'offer_code',
} as const;
const beforeExpiry = new Date('2027-05-31T23:59:59.000Z');
const atExpiry = new Date(entitlement.expiresAt);

test('an account without a known entitlement is free', () => {
  expect(getSubscriptionStatus(undefined, beforeExpiry)).toBe('free');
});

test('an account that never subscribed is free', () => {
  const neverActive = { ...entitlement, active: false, expiresAt: null };

  expect(getSubscriptionStatus(neverActive, beforeExpiry)).toBe('free');
});

test('a cached entitlement stays active until it expires', () => {
  expect(getSubscriptionStatus(entitlement, beforeExpiry)).toBe('active');
});

test('a cached entitlement expires without a new reply', () => {
  expect(getSubscriptionStatus(entitlement, atExpiry)).toBe('expired');
});

test('an active entitlement without an expiry stays active', () => {
  expect(getSubscriptionStatus({ ...entitlement, expiresAt: null }, atExpiry)).toBe('active');
});
