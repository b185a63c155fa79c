import { deletePayment } from '../payment-actions';
import { listRefundSuggestions } from '../refund-actions';
import { cancelSale, updateSale } from '../sale-actions';
import { buildLine, expectRefusal, openSalesStore } from './sale-fixture';

let store;
let saleId;

beforeEach(async () => {
  store = await openSalesStore();
  saleId = await store.addSale([buildLine('300')]);
});

const loadPaymentId = async () => (await store.loadSale(saleId)).payments[0].id;
const editSale = (id, changes) => store.run((writer) => updateSale(writer, id, changes));

describe('payments', () => {
  test('0.10 and 0.20 pay a sale of 0.30', async () => {
    const smallSaleId = await store.addSale([buildLine('0.30')]);
    await store.pay(smallSaleId, '0.10');
    await store.pay(smallSaleId, '0.20');
    expect(await store.loadSaleStatus(smallSaleId)).toBe('paid');
  });

  test('a deposit leaves the sale confirmed', async () => {
    await store.pay(saleId, '100');
    expect(await store.loadSaleStatus(saleId)).toBe('confirmed');
  });

  test('a confirmed sale with a total of 0 is paid', async () => {
    expect(await store.loadSaleStatus(await store.addSale([buildLine('0')]))).toBe('paid');
  });

  test('a payment above the balance is refused with the balance', async () => {
    await store.pay(saleId, '100');
    await expectRefusal(store.pay(saleId, '200.01'), 'aboveBalance', { amount: '200.00' });
  });

  test('a payment of 0 is refused', () => expectRefusal(store.pay(saleId, '0'), 'above'));

  test('a cancelled sale takes no payment', async () => {
    await store.run((writer) => cancelSale(writer, saleId));
    await expectRefusal(store.pay(saleId, '10'), 'cancelled');
  });

  test('a cancelled sale has no balance', async () => {
    await store.run((writer) => cancelSale(writer, saleId));
    expect((await store.loadSale(saleId)).balance.toFixed()).toBe('0');
  });

  test('an edited payment may rise to the total', async () => {
    await store.pay(saleId, '100');
    await store.pay(saleId, '300', await loadPaymentId());
    expect(await store.loadSaleStatus(saleId)).toBe('paid');
  });
});

describe('refunds', () => {
  beforeEach(async () => {
    await store.pay(saleId, '300');
    await store.refund(saleId, '100');
  });

  test('100 of 300 is partly refunded', async () => {
    expect(await store.loadSaleStatus(saleId)).toBe('partly_refunded');
  });

  test('a further 250 is refused with the 200 that remain', () =>
    expectRefusal(store.refund(saleId, '250'), 'aboveRefundable', { amount: '200.00' }));

  test('refunds that reach the total make the sale refunded', async () => {
    await store.refund(saleId, '200');
    expect(await store.loadSaleStatus(saleId)).toBe('refunded');
  });

  test('the price of a returned animal is suggested before the maximum', async () => {
    const animalId = await store.addAnimal();
    const id = await store.addSale([buildLine('250', animalId), buildLine('50')]);
    await store.pay(id, '300');
    const sale = await store.loadSale(id);
    const suggestions = listRefundSuggestions(sale, sale.refundable, animalId);
    expect(suggestions.map(Number)).toEqual([250, 300]);
  });

  test('a refund of 0 needs a returned animal', () =>
    expectRefusal(store.refund(saleId, '0'), 'emptyRefund'));

  test('a payment cannot be lowered to below the refunds', async () => {
    const lowering = store.pay(saleId, '99.99', await loadPaymentId());
    await expectRefusal(lowering, 'belowRefunds', { amount: '100.00' });
  });

  test('a payment that covers a refund cannot be deleted', async () => {
    const paymentId = await loadPaymentId();
    const deletion = store.run((writer) => deletePayment(writer, saleId, paymentId));
    await expectRefusal(deletion, 'paymentRefunded', { amount: '100.00' });
  });

  test('cancelling is refused until all money is refunded', async () => {
    const cancellation = store.run((writer) => cancelSale(writer, saleId));
    await expectRefusal(cancellation, 'refundFirst', { amount: '200.00' });
  });
});

describe('lines and currencies', () => {
  test('lines cannot be edited to below the amount paid', async () => {
    await store.pay(saleId, '250');
    const [line] = (await store.loadSale(saleId)).lines;
    const edit = editSale(saleId, { lines: [{ ...buildLine('249.99'), lineId: line.id }] });
    await expectRefusal(edit, 'totalBelowPaid', { amount: '250.00' });
  });

  test('a sale needs a line', () => expectRefusal(store.addDraft([]), 'noLines'));

  test.each([
    ['-5', 'USD', 'atLeast', '0.00'],
    ['12.345', 'USD', 'tooManyDecimals', '12.34'],
    ['1500.5', 'JPY', 'noDecimals', '1500'],
    ['1000000000000', 'USD', 'atMost', '999999999999.00'],
  ])('a price of %s %s is refused with an allowed amount', (price, currency, key, amount) =>
    expectRefusal(store.addDraft([buildLine(price)], { currency }), key, { amount }),
  );

  test('KWD keeps three decimals', async () => {
    const id = await store.addDraft([buildLine('1.25')], { currency: 'KWD' });
    expect((await store.loadSale(id)).lines[0].price).toBe('1.250');
  });

  test('a changed currency keeps the amounts', async () => {
    await editSale(saleId, { currency: 'JPY' });
    expect((await store.loadSale(saleId)).total.toFixed()).toBe('300');
  });

  test('a currency that cannot hold a price is refused instead of rounding it', async () => {
    const id = await store.addDraft([buildLine('12.50')]);
    await expectRefusal(editSale(id, { currency: 'JPY' }), 'noDecimals');
  });

  test('the currency of a sale with payments cannot change', async () => {
    await store.pay(saleId, '100');
    await expectRefusal(editSale(saleId, { currency: 'EUR' }), 'currencyLocked');
  });
});
