import { updateSale } from '../sale-actions';
import { getSaleChanges } from '../sale-changes';
import { buildLine, openSalesStore } from './sale-fixture';

/** A sale of two lines, and the values of a form that was opened on it. */
async function openSaleForm() {
  const store = await openSalesStore();
  const saleId = await store.addDraft([buildLine('100'), buildLine('50')]);
  const sale = await store.loadSale(saleId);
  const { soldOn, buyerLabel, currency } = sale;
  const lines = sale.lines.map(({ id, price }) => ({ ...buildLine(price), lineId: id }));
  const applyChanges = (changes) => store.run((writer) => updateSale(writer, saleId, changes));

  async function saveForm(values) {
    await applyChanges(getSaleChanges(sale, { soldOn, buyerLabel, currency, lines, ...values }));
    return store.loadSale(saleId);
  }

  return { lines, applyChanges, saveForm };
}

test('an edit keeps the buyer that sync changed while the form was open', async () => {
  const { applyChanges, saveForm } = await openSaleForm();
  await applyChanges({ buyerLabel: 'Pet shop' });

  const sale = await saveForm({ soldOn: '2027-05-01' });

  expect(sale).toMatchObject({ buyerLabel: 'Pet shop', soldOn: '2027-05-01' });
});

test('an edit keeps a price that sync changed while the form was open', async () => {
  const { lines, applyChanges, saveForm } = await openSaleForm();
  await applyChanges({ lines: [{ ...lines[0], price: '120' }] });

  const sale = await saveForm({ lines: [lines[0], { ...lines[1], price: '60' }] });

  expect(sale.total.toFixed()).toBe('180');
});

test('an edit does not restore a line that sync removed while the form was open', async () => {
  const { lines, applyChanges, saveForm } = await openSaleForm();
  await applyChanges({ removedLineIds: [lines[0].lineId] });

  const sale = await saveForm({ buyerLabel: 'Pet shop' });

  expect(sale.lines).toHaveLength(1);
});

test('a line that the form leaves out is removed', async () => {
  const { lines, saveForm } = await openSaleForm();

  const sale = await saveForm({ lines: [lines[1]] });

  expect(sale.lines).toMatchObject([{ id: lines[1].lineId }]);
});
