import { toCalendarDate } from '@/utils/calendar-date';
import { createId } from '@/utils/id';
import { openTestStore } from '@dev/testing/test-store';

import { loadAnimalDetail } from '../animal-detail';

let store;
let animalId;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal();
});

const toInstant = (day) => new Date(`${day}T21:00`).toISOString();
const loadDetail = () => loadAnimalDetail(store.database, animalId);

function addFeeding(day, accepted) {
  const meal = { foodLabel: 'Small rat', quantity: 1 };
  return store.addRecord('feeding', { ...meal, animalId, date: toInstant(day), accepted });
}

async function addSale() {
  const sale = { soldOn: '2027-05-01', buyerLabel: 'Sam', state: 'confirmed', currency: 'USD' };
  const saleId = await store.addRecord('sale', sale);
  await store.addRecord('saleLine', { saleId, animalId, description: '', price: '300' });
  return saleId;
}

test('an unknown id is not found', async () => {
  expect(await loadAnimalDetail(store.database, createId())).toBeNull();
});

test('eaten on 1 May and refused on 8 May is last ate 1 May with 1 refusal', async () => {
  await addFeeding('2027-04-24', 'refused');
  await addFeeding('2027-05-01', 'eaten');
  await addFeeding('2027-05-08', 'refused');

  const { lastAteAt, refusalCount } = await loadDetail();

  expect([toCalendarDate(lastAteAt), refusalCount]).toEqual(['2027-05-01', 1]);
});

test('an animal that never ate counts all its refusals', async () => {
  await addFeeding('2027-05-01', 'refused');
  await addFeeding('2027-05-08', 'refused');

  expect(await loadDetail()).toMatchObject({ lastAteAt: null, refusalCount: 2 });
});

test('weights come oldest first', async () => {
  await store.addRecord('weight', { animalId, date: toInstant('2027-05-02'), grams: 1.45 });
  await store.addRecord('weight', { animalId, date: toInstant('2027-05-01'), grams: 1.4 });

  expect((await loadDetail()).weights.map((weight) => weight.grams)).toEqual([1.4, 1.45]);
});

test('the last shed is the latest by date', async () => {
  await store.addRecord('shed', { animalId, date: toInstant('2027-05-02'), quality: 'stuck' });
  await store.addRecord('shed', { animalId, date: toInstant('2027-04-01'), quality: 'complete' });

  expect((await loadDetail()).lastShedQuality).toBe('stuck');
});

test('a confirmed sale holds the animal', async () => {
  await addSale();

  expect((await loadDetail()).isInSale).toBeTruthy();
});

test('a sale no longer holds a returned animal', async () => {
  const saleId = await addSale();
  const refund = { at: toInstant('2027-05-02'), amount: '0', reason: '' };
  await store.addRecord('refund', { ...refund, saleId, returnedAnimalId: animalId });

  expect((await loadDetail()).isInSale).toBeFalsy();
});
