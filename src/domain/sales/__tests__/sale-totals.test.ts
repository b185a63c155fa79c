import * as fc from 'fast-check';

import { openTestStore } from '@dev/testing/test-store';

import { sumAmounts } from '../money';
import { getSaleFigures } from '../sale-figures';
import { ALL_TIME } from '../sale-period';
import { loadSaleTotals } from '../sale-totals';

const at = '2027-05-01T12:00:00.000Z';

/** Stores confirmed sales without any domain rule, as sync can. */
async function loadTotalsOf(sales) {
  const store = await openTestStore();
  for (const { prices, payments } of sales) {
    const saleId = await store.addRecord('sale', {
      soldOn: '2027-05-01',
      buyerLabel: 'Expo',
      state: 'confirmed',
      currency: 'USD',
    });
    for (const price of prices) {
      await store.addRecord('saleLine', { saleId, description: 'Tub', price });
    }
    for (const amount of payments) {
      await store.addRecord('payment', { saleId, at, amount, method: 'Cash' });
    }
  }
  const [totals] = await loadSaleTotals(store.database, ALL_TIME);
  await store.close();
  return totals;
}

test('an overpaid sale does not reduce the balance of another sale', async () => {
  const totals = await loadTotalsOf([
    { prices: ['100.00'], payments: ['150.00'] },
    { prices: ['100.00'], payments: ['20.00'] },
  ]);

  expect(totals.outstanding.toFixed()).toBe('80');
});

test('the smallest balance on the largest price is outstanding', async () => {
  const totals = await loadTotalsOf([
    { prices: ['999999999999.9999'], payments: ['999999999999.9998'] },
  ]);

  expect(totals.outstanding.toFixed()).toBe('0.0001');
});

test('the totals equal the sums of the figures of each sale', async () => {
  const amount = fc.oneof(
    fc.constantFrom('0', '0.1', '0.20', '0.3', '0.3001', '1', '1.0'),
    fc.stringMatching(/^\d{1,12}(\.\d{1,4})?$/),
  );
  const amounts = fc.array(amount, { maxLength: 3 });
  const sale = fc.record({ prices: amounts, payments: amounts });

  await fc.assert(
    fc.asyncProperty(fc.array(sale, { minLength: 1, maxLength: 6 }), async (sales) => {
      const figures = sales.map((sale) =>
        getSaleFigures({ ...sale, state: 'confirmed', refunds: [] }),
      );
      const { sold, received, outstanding } = await loadTotalsOf(sales);

      expect([sold, received, outstanding].map(String)).toEqual(
        ['total', 'paid', 'balance'].map((name) =>
          String(sumAmounts(figures.map((saleFigures) => saleFigures[name]))),
        ),
      );
    }),
    { seed: 2027, numRuns: 50 },
  );
});
