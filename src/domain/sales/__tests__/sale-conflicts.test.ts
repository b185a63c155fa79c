import { syncStores } from '@dev/testing/sync-stores';

import { updateAnimal } from '../../animals/animal-actions';
import { deletePayment } from '../payment-actions';
import { cancelSale, updateSale } from '../sale-actions';
import { findSaleConflicts } from '../sale-conflicts';
import { buildLine, openSalesStore } from './sale-fixture';

let phone;
let tablet;
let animalId;

beforeEach(async () => {
  phone = await openSalesStore();
  tablet = await openSalesStore();
  tablet.setNow('2027-05-09T12:01');
  animalId = await phone.addAnimal();
  await syncStores(phone, tablet);
});

async function loadConflicts(saleId) {
  await syncStores(phone, tablet);
  const conflicts = findSaleConflicts(await phone.loadSale(saleId));
  return conflicts.map(({ type, amount, line }) => `${type} ${amount ?? line.name}`);
}

async function addSharedSale() {
  const saleId = await phone.addSale([buildLine('300')]);
  await syncStores(phone, tablet);
  return saleId;
}

test('payments from two devices both stay, and the sale shows the excess', async () => {
  const saleId = await addSharedSale();
  await phone.pay(saleId, '300');
  await tablet.pay(saleId, '200');
  expect(await loadConflicts(saleId)).toEqual(['overpaid 200']);
});

test('deleting the duplicate payment resolves an overpayment', async () => {
  const saleId = await addSharedSale();
  await phone.pay(saleId, '300');
  await tablet.pay(saleId, '300');
  await syncStores(phone, tablet);
  const [payment] = (await phone.loadSale(saleId)).payments;
  await phone.run((writer) => deletePayment(writer, saleId, payment.id));
  expect(await loadConflicts(saleId)).toEqual([]);
});

test('refunds from two devices both stay, and the sale shows the excess', async () => {
  const saleId = await addSharedSale();
  await phone.pay(saleId, '300');
  await syncStores(phone, tablet);
  await phone.refund(saleId, '200');
  await tablet.refund(saleId, '150');
  expect(await loadConflicts(saleId)).toEqual(['overRefunded 50']);
});

test('a sale cancelled on one device and paid on another shows the money', async () => {
  const saleId = await addSharedSale();
  await phone.pay(saleId, '100');
  await tablet.run((writer) => cancelSale(writer, saleId));
  expect(await loadConflicts(saleId)).toEqual(['paidCancelled 100']);
});

test('an animal sold on two devices is flagged', async () => {
  const saleId = await phone.addSale([buildLine('300', animalId)]);
  await tablet.addSale([buildLine('250', animalId)]);
  expect(await loadConflicts(saleId)).toEqual(['soldTwice Juniper']);
});

test('cancelling one of two sales leaves the animal sold', async () => {
  const saleId = await phone.addSale([buildLine('300', animalId)]);
  await tablet.addSale([buildLine('250', animalId)]);
  await syncStores(phone, tablet);
  await phone.run((writer) => cancelSale(writer, saleId));
  expect(await phone.loadAnimalStatus(animalId)).toBe('sold');
});

test('an animal that a later edit kept active is flagged', async () => {
  const saleId = await phone.addSale([buildLine('300', animalId)]);
  await tablet.run((writer) => updateAnimal(writer, animalId, { morph: 'Pastel' }));
  expect(await loadConflicts(saleId)).toEqual(['stillActive Juniper']);
});

describe('a payment entered while another device changed the currency', () => {
  let saleId;

  beforeEach(async () => {
    saleId = await addSharedSale();
    await phone.pay(saleId, '100');
    await tablet.run((writer) => updateSale(writer, saleId, { currency: 'EUR' }));
    await syncStores(phone, tablet);
  });

  test('is shown as a conflict', async () => {
    expect(findSaleConflicts(await phone.loadSale(saleId))).toEqual([
      { type: 'otherCurrency', paymentCurrency: 'USD' },
    ]);
  });

  test('lets the currency change back', async () => {
    await phone.run((writer) => updateSale(writer, saleId, { currency: 'USD' }));
    expect(await loadConflicts(saleId)).toEqual([]);
  });
});
