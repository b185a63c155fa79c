import { archiveAnimals, markAnimalDeceased, reactivateAnimal } from '../../animals/animal-actions';
import { deleteAnimal } from '../../animals/animal-deletion';
import { loadAnimalGrid } from '../../animals/animal-queries';
import { deleteRefund } from '../refund-actions';
import { cancelSale, confirmSale, deleteSale, updateSale } from '../sale-actions';
import { buildLine, expectRefusal, openSalesStore } from './sale-fixture';

let store;
let animalId;
let saleId;

beforeEach(async () => {
  store = await openSalesStore();
  animalId = await store.addAnimal();
  saleId = await store.addDraft([buildLine('300', animalId), buildLine('20')]);
});

const confirm = (id = saleId) => store.run((writer) => confirmSale(writer, id));
const loadStatus = () => store.loadAnimalStatus(animalId);

async function removeAnimalLine() {
  const [line] = (await store.loadSale(saleId)).lines;
  await store.run((writer) => updateSale(writer, saleId, { removedLineIds: [line.id] }));
}

async function deleteReturn() {
  const [refund] = (await store.loadSale(saleId)).refunds;
  await store.run((writer) => deleteRefund(writer, saleId, refund.id));
}

describe('a draft', () => {
  test('reserves its animal, which stays active', async () => {
    expect(await loadAnimalGrid(store.database)).toMatchObject([
      { status: 'active', isReserved: 1 },
    ]);
  });

  test('is confirmed by a payment', async () => {
    await store.pay(saleId, '50');
    expect([await store.loadSaleStatus(saleId), await loadStatus()]).toEqual(['confirmed', 'sold']);
  });

  test('cannot be confirmed once another sale holds its animal', async () => {
    await store.addSale([buildLine('250', animalId)]);
    await expectRefusal(confirm(), 'alreadySold', { name: 'Juniper' });
  });

  test('cannot list an animal twice', () =>
    expectRefusal(
      store.addDraft([buildLine('1', animalId), buildLine('2', animalId)]),
      'listedTwice',
    ));

  test('blocks deleting its animal', async () => {
    await expect(store.run((writer) => deleteAnimal(writer, animalId))).rejects.toMatchObject({
      messageKey: 'detail.deletion.blockers.sale',
    });
  });
});

describe('a confirmed sale', () => {
  beforeEach(() => confirm());

  test('sets its animal to sold', async () => {
    expect(await loadStatus()).toBe('sold');
  });

  test.each([
    ['a return without money', () => store.refund(saleId, '0', animalId)],
    ['cancelling', () => store.run((writer) => cancelSale(writer, saleId))],
    ['deleting the sale', () => store.run((writer) => deleteSale(writer, saleId))],
    ['removing its line', removeAnimalLine],
  ])('makes the animal active after %s', async (_, act) => {
    await act();
    expect(await loadStatus()).toBe('active');
  });

  test('keeps the animal sold after a refund without a return', async () => {
    await store.pay(saleId, '320');
    await store.refund(saleId, '320');
    expect(await loadStatus()).toBe('sold');
  });

  test('leaves a deceased animal deceased when it is returned', async () => {
    await store.run((writer) => markAnimalDeceased(writer, animalId, '2027-05-09'));
    await store.refund(saleId, '0', animalId);
    expect(await loadStatus()).toBe('deceased');
  });

  test('leaves an archived animal archived when a payment arrives', async () => {
    await store.run((writer) => archiveAnimals(writer, [animalId]));
    await store.pay(saleId, '10');
    expect(await loadStatus()).toBe('archived');
  });

  test('makes an unarchived animal sold, not active', async () => {
    await store.run((writer) => archiveAnimals(writer, [animalId]));
    await store.run((writer) => reactivateAnimal(writer, animalId));
    expect(await loadStatus()).toBe('sold');
  });

  test('is restored with its animal when its deletion is undone', async () => {
    await store.pay(saleId, '320');
    const { undo } = await store.write((writer) => deleteSale(writer, saleId));
    await undo();
    expect([await store.loadSaleStatus(saleId), await loadStatus()]).toEqual(['paid', 'sold']);
  });
});

describe('a returned animal', () => {
  beforeEach(async () => {
    await confirm();
    await store.refund(saleId, '0', animalId);
  });

  test('cannot be returned again', () =>
    expectRefusal(store.refund(saleId, '0', animalId), 'notReturnable'));

  test('cannot be removed from the sale', () =>
    expectRefusal(removeAnimalLine(), 'removeReturned'));

  test('is sold again when the return is deleted', async () => {
    await deleteReturn();
    expect(await loadStatus()).toBe('sold');
  });

  test('keeps its return once it has a new buyer', async () => {
    await store.addSale([buildLine('250', animalId)]);
    await expectRefusal(deleteReturn(), 'alreadySold');
  });

  test('stays with its new buyer when the first sale is cancelled', async () => {
    await store.addSale([buildLine('250', animalId)]);
    await store.run((writer) => cancelSale(writer, saleId));
    expect(await loadStatus()).toBe('sold');
  });
});
