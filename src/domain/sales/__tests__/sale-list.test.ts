import { cancelSale } from '../sale-actions';
import { EMPTY_SALE_FILTER, loadSalePage } from '../sale-list';
import { ALL_TIME, getSalePeriod } from '../sale-period';
import { loadBuyerLabels } from '../sale-queries';
import { loadSaleTotals } from '../sale-totals';
import { buildLine, openSalesStore } from './sale-fixture';

let store;

beforeEach(async () => {
  store = await openSalesStore();
});

async function loadBuyers(filter) {
  const buyers = [];
  let cursor = null;
  do {
    const page = await loadSalePage(store.database, cursor, { ...EMPTY_SALE_FILTER, ...filter });
    buyers.push(...page.items.map(({ buyerLabel }) => buyerLabel));
    cursor = page.nextCursor;
  } while (cursor);
  return buyers;
}

async function loadTotals(period = ALL_TIME) {
  return JSON.parse(JSON.stringify(await loadSaleTotals(store.database, period)));
}

describe('the list', () => {
  beforeEach(async () => {
    const animalId = await store.addAnimal({ name: 'Pépin', referenceCode: 'BP-07' });
    await store.addSale([buildLine('300', animalId, '')], { buyerLabel: 'Zoë' });
    const shop = { buyerLabel: 'Shop', soldOn: '2027-04-30' };
    await store.pay(await store.addSale([buildLine('20')], shop), '20');
  });

  test('puts the newest sale first', async () => {
    expect(await loadBuyers({})).toEqual(['Zoë', 'Shop']);
  });

  test.each([
    ['ZOE', 'Zoë'],
    ['pepin', 'Zoë'],
    ['bp-07', 'Zoë'],
    ['tub shop', 'Shop'],
  ])('finds "%s"', async (query, buyer) => {
    expect(await loadBuyers({ query })).toEqual([buyer]);
  });

  test('filters by the derived status', async () => {
    expect(await loadBuyers({ status: 'paid' })).toEqual(['Shop']);
  });

  test('includes the last day of a period', async () => {
    expect(await loadBuyers(getSalePeriod('lastMonth', '2027-05-31'))).toEqual(['Shop']);
  });

  test('suggests the latest buyer first', async () => {
    expect(await loadBuyerLabels(store.database)).toEqual(['Zoë', 'Shop']);
  });
});

test.each(['', 'buyer'])(
  'pages through sales of one day once each, searching "%s"',
  async (query) => {
    const buyers = Array.from({ length: 65 }, (_, index) => `Buyer ${index}`);
    for (const buyerLabel of buyers) await store.addDraft([buildLine('1')], { buyerLabel });
    expect(await loadBuyers({ query })).toEqual(buyers.reverse());
  },
);

describe('totals', () => {
  test('add what was sold, received, refunded and is still to be paid', async () => {
    await store.pay(await store.addSale([buildLine('0.10'), buildLine('0.20')]), '0.10');
    await store.pay(await store.addSale([buildLine('0.10'), buildLine('0.20')]), '0.10');
    const saleId = await store.addSale([buildLine('100')]);
    await store.pay(saleId, '100');
    await store.refund(saleId, '25');
    expect(await loadTotals()).toMatchObject([
      { saleCount: 3, sold: '100.6', received: '100.2', refunded: '25', outstanding: '0.4' },
    ]);
  });

  test('keep currencies apart', async () => {
    await store.addSale([buildLine('5000')], { currency: 'JPY' });
    await store.addSale([buildLine('10')]);
    await store.addSale([buildLine('20')]);
    expect(await loadTotals()).toMatchObject([
      { currency: 'USD', sold: '30' },
      { currency: 'JPY', sold: '5000' },
    ]);
  });

  test('leave out drafts and cancelled sales', async () => {
    await store.addDraft([buildLine('10')]);
    const saleId = await store.addSale([buildLine('20')]);
    await store.run((writer) => cancelSale(writer, saleId));
    expect(await loadTotals()).toEqual([]);
  });

  test('cover only the sales dated in the period', async () => {
    await store.addSale([buildLine('10')], { soldOn: '2026-12-31' });
    await store.addSale([buildLine('20')], { soldOn: '2027-01-01' });
    const totals = await loadTotals(getSalePeriod('thisYear', '2027-05-09'));
    expect(totals).toMatchObject([{ sold: '20' }]);
  });
});
