import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { importFile, listIssues, listStatuses, loadWeights } from './import-fixture';

let store: TestStore;
let animalId: string;

beforeEach(async () => {
  store = await openTestStore('2027-05-09T08:00');
  animalId = await store.addAnimal({ name: 'Juniper', referenceCode: 'BP-7' });
});

function loadFeedings() {
  return store.database.selectFrom('feeding').selectAll().orderBy('date').execute();
}

function toInstant(localTime: string): string {
  return new Date(localTime).toISOString();
}

test('finds an animal by its name or its ID', async () => {
  await importFile(store, 'Animal,Date,Grams\njuniper,2027-01-01,100\nbp-7,2027-02-01,120');
  expect(await loadWeights(store)).toMatchObject([
    { animalId, grams: 100 },
    { animalId, grams: 120 },
  ]);
});

test('dates a row without a time at local noon, and not ahead of now', async () => {
  await importFile(store, 'Animal,Date,Grams\nJuniper,2026-12-01,100\nJuniper,2027-05-09,120');
  expect(await loadWeights(store)).toMatchObject([
    { date: toInstant('2026-12-01T12:00') },
    { date: toInstant('2027-05-09T08:00') },
  ]);
});

test('joins a time column to the date', async () => {
  await importFile(store, 'Animal,Date,Time,Food\nJuniper,2027-01-01,6:30 PM,Rat');
  expect(await loadFeedings()).toMatchObject([{ date: toInstant('2027-01-01T18:30') }]);
});

test('reports each row that cannot be a weight', async () => {
  await store.addAnimal({ name: 'Pip' });
  await store.addAnimal({ name: 'Pip' });
  const rows = [
    'Nobody,2027-01-01,1',
    'Pip,2027-01-01,1',
    'Juniper,,1',
    'Juniper,2027-01,1',
    'Juniper,2027-01-01,heavy',
  ];
  const plan = await importFile(store, ['Animal,Date,Grams', ...rows].join('\n'));
  expect(listIssues(plan)).toEqual([
    '2 unknownAnimal',
    '3 ambiguousAnimal',
    '4 missing',
    '5 incompleteDate',
    '6 unreadableNumber',
  ]);
});

test('tells two animals of one name apart by an ID column', async () => {
  await store.addAnimal({ name: 'Juniper', referenceCode: 'BP-8' });
  await importFile(store, 'Name,ID,Date,Grams\nJuniper,BP-7,2027-01-01,100');
  expect(await loadWeights(store)).toMatchObject([{ animalId }]);
});

test('recognizes a weight that was logged by hand on that day', async () => {
  await store.addRecord('weight', { animalId, date: toInstant('2027-01-01T21:00'), grams: 100 });
  expect(
    listStatuses(await importFile(store, 'Animal,Date,Grams\nJuniper,2027-01-01,100')),
  ).toEqual(['existing']);
});

test('reads the quantity and the result of a feeding', async () => {
  await importFile(
    store,
    'Animal,Date,Prey,Qty,Ate?\nJuniper,2027-01-01,Rat,2,yes\nJuniper,2027-01-08,Rat,,No',
  );
  expect(await loadFeedings()).toMatchObject([
    { foodLabel: 'Rat', quantity: 2, accepted: 'eaten' },
    { quantity: 1, accepted: 'refused' },
  ]);
});

test('reads "Refused" in the food column as a refusal', async () => {
  await importFile(store, 'Animal,Date,Food\nJuniper,2027-01-01,Refused');
  expect(await loadFeedings()).toMatchObject([{ accepted: 'refused' }]);
});

test('imports two equal feedings once each, however often the file is imported', async () => {
  const file = 'Animal,Date,Food\nJuniper,2027-01-01,Rat\nJuniper,2027-01-01,Rat';
  await importFile(store, file);
  await importFile(store, file);
  expect(await loadFeedings()).toHaveLength(2);
});

test('takes no stock for imported feedings', async () => {
  await store.addRecord('inventoryItem', { name: 'Rat', category: 'food', unit: 'pieces' });
  await importFile(store, 'Animal,Date,Food\nJuniper,2027-01-01,Rat');
  expect(await store.database.selectFrom('stockAdjustment').selectAll().execute()).toEqual([]);
});
