import { screen, userEvent } from '@testing-library/react-native';

import { buildLine, openSalesStore } from '@/domain/sales/__tests__/sale-fixture';
import { renderScreen } from '@dev/testing/render-screen';

import { SaleScreen } from '../detail/sale-screen';
import { PaymentScreen } from '../form/payment-screen';

async function openStoreWithDraft() {
  const store = await openSalesStore();
  const id = await store.addDraft([buildLine('300', await store.addAnimal())]);
  return { store, params: { id } };
}

test('confirming a draft shows its balance', async () => {
  await renderScreen(SaleScreen, await openStoreWithDraft());
  await userEvent.press(await screen.findByRole('button', { name: 'Confirm sale' }));
  expect(await screen.findByText('$300.00 to go')).toBeOnTheScreen();
});

test('a payment on a draft says that it confirms the sale', async () => {
  const { store, params } = await openStoreWithDraft();
  await renderScreen(PaymentScreen, { store, params });
  await userEvent.press(await screen.findByRole('button', { name: /and confirm sale$/ }));
  await screen.findByText('Payment saved');
  expect(await store.loadSaleStatus(params.id)).toBe('paid');
});

test('a PDF that cannot be made is reported', async () => {
  const { store, params } = await openStoreWithDraft();
  await store.pay(params.id, '300');
  const printing = { loadFontCss: async () => '', sharePdf: () => Promise.reject(new Error()) };
  await renderScreen(SaleScreen, { store, params, services: { printing } });
  await userEvent.press(await screen.findByRole('button', { name: 'Share summary' }));
  expect(await screen.findByText('The PDF couldn’t be made. Try again.')).toBeOnTheScreen();
});
