import { buildLine, openSalesStore } from '../../sales/__tests__/sale-fixture';
import { loadAnimalReport } from '../animal-report';

const date = '2026-01-05T18:00:00.000Z';

let store;
let animalId;
let saleId;

beforeEach(async () => {
  store = await openSalesStore();
  animalId = await store.addAnimal({ notes: 'private' });
  const entry = { animalId, date, note: 'private' };
  await store.addRecord('feeding', { ...entry, foodLabel: 'Rat', quantity: 1, accepted: 'eaten' });
  await store.addRecord('weight', { ...entry, grams: 120 });
  await store.addRecord('shed', { ...entry, quality: 'complete' });
  await store.addRecord('note', { animalId, date, kind: 'general', text: 'private' });
  await store.addRecord('healthEvent', { animalId, date, type: 'vet', description: 'Check-up' });
  saleId = await store.addSale([buildLine('437.25', animalId)]);
});

function loadReport(options = {}) {
  const defaults = { firstDay: null, includesNotes: false, includesPrice: false };
  return loadAnimalReport(store.database, animalId, { ...defaults, ...options });
}

test('holds no note, price or buyer unless chosen', async () => {
  expect(JSON.stringify(await loadReport())).not.toMatch(/private|437\.25|Expo buyer/);
});

test('holds every note when chosen', async () => {
  expect(JSON.stringify(await loadReport({ includesNotes: true })).match(/private/g)).toHaveLength(
    5,
  );
});

test('holds the price when chosen', async () => {
  const { price } = await loadReport({ includesPrice: true });
  expect(price).toEqual({ amount: '437.25', currency: 'USD' });
});

test('holds no price from a sale that the animal was returned from', async () => {
  await store.refund(saleId, '0', animalId);
  expect((await loadReport({ includesPrice: true })).price).toBeNull();
});

test('a shorter history keeps every health record', async () => {
  const { feedings, healthEvents } = await loadReport({ firstDay: '2026-05-09' });
  expect([feedings.length, healthEvents.length]).toEqual([0, 1]);
});
