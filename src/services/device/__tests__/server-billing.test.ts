import { AxiosError } from 'axios';

import { createApiClient } from '@/api/api-client';

import { createServerBilling } from '../server-billing';

function createBillingWithReply(status, data) {
  const client = createApiClient('');
  client.instance.defaults.adapter = async (config) => {
    const response = { status, statusText: '', data, headers: {}, config };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  };
  return createServerBilling(client);
}

test('an accepted code returns the entitlement that the server granted', async () => {
  const entitlement = { productId: 'premium', active: true, expiresAt: null, source: 'offer_code' };

  expect(await createBillingWithReply(200, entitlement).redeemOfferCode('A')).toEqual(entitlement);
});

test.each([
  [400, 'invalid_offer_code', 'refused'],
  [400, 'invalid_request', 'refused'],
  [429, 'rate_limited', 'rateLimited'],
])('a %i reply with %s is the failure %s', async (statusCode, code, reason) => {
  const billing = createBillingWithReply(statusCode, { statusCode, code, message: code });

  await expect(billing.redeemOfferCode('A')).rejects.toMatchObject({ reason });
});

test('a purchase is refused as unavailable', async () => {
  await expect(createBillingWithReply(200, {}).purchase('premium')).rejects.toMatchObject({
    reason: 'purchaseUnavailable',
  });
});
