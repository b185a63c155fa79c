import { MissingRecordError } from '@/database/record-writer';

import { deletePayment, updatePayment } from '../payment-actions';
import { updateRefund } from '../refund-actions';
import { getTransactionChanges } from '../sale-changes';
import { buildLine, openSalesStore } from './sale-fixture';

let store;
let saleId;
/** As it was when its form opened. */
let payment;

beforeEach(async () => {
  store = await openSalesStore();
  saleId = await store.addSale([buildLine('300')]);
  await store.pay(saleId, '100');
  [payment] = (await store.loadSale(saleId)).payments;
});

async function savePaymentForm(values) {
  const fields = { amount: '100', method: payment.method, at: payment.at, ...values };
  const changes = getTransactionChanges(payment, fields);
  await store.run((writer) => updatePayment(writer, payment.id, changes));
  return (await store.loadSale(saleId)).payments[0];
}

test('a payment edit keeps the amount that sync changed while the form was open', async () => {
  await store.pay(saleId, '150', payment.id);

  expect(await savePaymentForm({ method: 'Card' })).toMatchObject({
    amount: '150.00',
    method: 'Card',
  });
});

test('saving an untouched payment writes nothing', async () => {
  expect(await savePaymentForm({})).toEqual(payment);
});

test('a payment edit does not restore a payment that sync deleted', async () => {
  await store.run((writer) => deletePayment(writer, saleId, payment.id));

  await expect(savePaymentForm({ method: 'Card' })).rejects.toThrow(MissingRecordError);
});

test('a refund edit keeps the amount that sync changed while the form was open', async () => {
  await store.refund(saleId, '20');
  const [refund] = (await store.loadSale(saleId)).refunds;
  await store.refund(saleId, '30', null, refund.id);

  const changes = getTransactionChanges(refund, { amount: '20', reason: 'Late delivery' });
  await store.run((writer) => updateRefund(writer, refund.id, changes));

  const { refunds } = await store.loadSale(saleId);
  expect(refunds).toMatchObject([{ amount: '30.00', reason: 'Late delivery' }]);
});
