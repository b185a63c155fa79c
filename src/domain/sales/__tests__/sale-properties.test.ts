import * as fc from 'fast-check';

import { RuleError } from '../../rule-error';
import { deletePayment } from '../payment-actions';
import { deleteRefund } from '../refund-actions';
import { cancelSale, confirmSale, updateSale } from '../sale-actions';
import { findSaleConflicts } from '../sale-conflicts';
import { buildLine, openSalesStore } from './sale-fixture';

const OPERATIONS = {
  pay: ({ store, sale, amount }) => store.pay(sale.id, amount),
  editPayment: ({ store, sale, amount }) => store.pay(sale.id, amount, sale.payments[0]?.id),
  deletePayment: ({ store, sale }) =>
    store.run((writer) => deletePayment(writer, sale.id, sale.payments[0]?.id ?? '')),
  refund: ({ store, sale, amount }) => store.refund(sale.id, amount),
  returnAnimal: ({ store, sale, amount }) => store.refund(sale.id, amount, sale.lines[0].animalId),
  editRefund: ({ store, sale, amount }) => store.refund(sale.id, amount, null, sale.refunds[0]?.id),
  deleteRefund: ({ store, sale }) =>
    store.run((writer) => deleteRefund(writer, sale.id, sale.refunds[0]?.id ?? '')),
  editPrice: ({ store, sale, amount }) => {
    const [{ id, animalId }] = sale.lines;
    const lines = [{ ...buildLine(amount, animalId), lineId: id }];
    return store.run((writer) => updateSale(writer, sale.id, { lines }));
  },
  confirm: ({ store, sale }) => store.run((writer) => confirmSale(writer, sale.id)),
  cancel: ({ store, sale }) => store.run((writer) => cancelSale(writer, sale.id)),
};

// Few, small amounts, so that sequences often land exactly on a limit.
const operationArbitrary = fc.record({
  name: fc.constantFrom('pay', 'pay', ...Object.keys(OPERATIONS)),
  saleIndex: fc.constantFrom(0, 0, 0, 1),
  amount: fc.constantFrom('0.10', '0.20', '0.30', '0.40', '0', '0.105', '-0.10'),
});

/** Integer cents, independently of bignumber.js. */
const sumCents = (amounts) => amounts.reduce((sum, text) => sum + Number(text.replace('.', '')), 0);

function getExpectedStatus(state, total, paid, refunded) {
  if (state !== 'confirmed') return state;
  if (refunded > 0) return refunded === total ? 'refunded' : 'partly_refunded';
  return paid === total ? 'paid' : 'confirmed';
}

function expectConsistent(sale) {
  const total = sumCents(sale.lines.map(({ price }) => price));
  const paid = sumCents(sale.payments.map(({ amount }) => amount));
  const refunded = sumCents(sale.refunds.map(({ amount }) => amount));
  expect(refunded).toBeLessThanOrEqual(paid);
  expect(paid).toBeLessThanOrEqual(total);
  expect(sale.status).toBe(getExpectedStatus(sale.state, total, paid, refunded));
  expect(findSaleConflicts(sale).filter(({ type }) => type !== 'reservedButSold')).toEqual([]);
}

test('accepted operations keep refunds ≤ payments ≤ total, the status and the animal right', () => {
  const sequences = fc.array(operationArbitrary, { minLength: 10, maxLength: 30 });
  const property = fc.asyncProperty(sequences, async (operations) => {
    const store = await openSalesStore();
    const animalId = await store.addAnimal();
    const lines = [buildLine('0.30', animalId)];
    const saleIds = [await store.addDraft(lines), await store.addDraft(lines)];

    for (const { name, saleIndex, amount } of operations) {
      const sale = await store.loadSale(saleIds[saleIndex]);
      await OPERATIONS[name]({ store, sale, amount }).catch((error) => {
        if (!(error instanceof RuleError)) throw error;
      });

      const sales = [await store.loadSale(saleIds[0]), await store.loadSale(saleIds[1])];
      sales.forEach(expectConsistent);
      const isSold = sales.some(
        ({ state, refunds }) =>
          state === 'confirmed' && !refunds.some((refund) => refund.returnedAnimalId),
      );
      expect(await store.loadAnimalStatus(animalId)).toBe(isSold ? 'sold' : 'active');
    }
    await store.close();
  });
  return fc.assert(property, { seed: 7, numRuns: 40 });
});
