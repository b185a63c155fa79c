import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { countActiveAnimals } from '@/domain/subscription/animal-limit';
import { NewAnimalScreen } from '@/screens/animal-form/animal-form-screen';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

const FREE_ENTITLEMENT = {
  productId: 'scutebook.premium',
  active: false,
  expiresAt: null,
  source: 'offer_code',
};
const ACTIVE_ENTITLEMENT = { ...FREE_ENTITLEMENT, active: true, expiresAt: '2028-01-01T00:00:00Z' };

/** Without `billingOverrides` it uses the release's billing, on an account that is offline. */
async function openPaywall(billingOverrides?) {
  const store = await openTestStore();
  for (let index = 0; index < 10; index++) await store.addAnimal();
  const billing = { getEntitlement: async () => FREE_ENTITLEMENT, ...billingOverrides };
  const services = billingOverrides && { createBilling: () => billing };
  await renderScreen(NewAnimalScreen, { store, services });
  await userEvent.type(await screen.findByLabelText('Name'), 'Mango');
  await userEvent.press(screen.getByRole('button', { name: 'Save animal' }));
  await screen.findByText('Room for more');
  return store;
}

async function redeemCode() {
  await userEvent.type(screen.getByLabelText('Offer code'), 'ABCD');
  await userEvent.press(screen.getByRole('button', { name: 'Redeem' }));
}

async function expectEleventhAnimal(store) {
  await screen.findByText('Premium is active. Saving now…');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await waitFor(async () => expect(await countActiveAnimals(store.database)).toBe(11));
}

test('the release says that buying is not available, and offers no purchase button', async () => {
  await openPaywall();

  expect(screen.getByText(/Buying Premium isn’t available yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a code that gets no answer leaves the keeper on the free plan', async () => {
  const store = await openPaywall();

  await redeemCode();

  expect(await screen.findByText(/No answer came in time/)).toBeOnTheScreen();
  expect(await countActiveAnimals(store.database)).toBe(10);
});

test('a pending code shows as busy', async () => {
  await openPaywall({ redeemOfferCode: () => new Promise(() => {}) });

  await redeemCode();

  expect(screen.getByRole('button', { name: 'Redeem' })).toBeBusy();
});

test('the save continues after a code is accepted', async () => {
  const store = await openPaywall({ redeemOfferCode: async () => ACTIVE_ENTITLEMENT });

  await redeemCode();

  await expectEleventhAnimal(store);
});

test('the save continues when another device has already upgraded', async () => {
  const store = await openPaywall({ getEntitlement: async () => ACTIVE_ENTITLEMENT });

  await expectEleventhAnimal(store);
});

test('a late reply from before the upgrade does not undo it', async () => {
  const lateReply = Promise.withResolvers();
  const store = await openPaywall({
    getEntitlement: () => lateReply.promise,
    redeemOfferCode: async () => ACTIVE_ENTITLEMENT,
  });
  await redeemCode();

  await act(async () => lateReply.resolve(FREE_ENTITLEMENT));

  await expectEleventhAnimal(store);
});
