import { openTestStore } from '@dev/testing/test-store';

import { loadWeighingAnimals } from '../batch-weighing';
import { isSuspiciousChange, loadPreviousWeight } from '../weight-change';
import { toInstant } from './care-fixture';

const april = toInstant('2027-04-01T12:00');
const may = toInstant('2027-05-01T12:00');
let store, animalId, mayWeightId;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal();
  mayWeightId = await store.addRecord('weight', { animalId, date: may, grams: 120 });
  await store.addRecord('weight', { animalId, date: april, grams: 100 });
});

test('a backdated weight is compared with the weight before its date', async () => {
  const previous = await loadPreviousWeight(
    store.database,
    animalId,
    toInstant('2027-04-15T12:00'),
  );

  expect(previous).toEqual({ date: april, grams: 100 });
});

test('an edited weight is not compared with itself', async () => {
  expect((await loadPreviousWeight(store.database, animalId, may, mayWeightId)).grams).toBe(100);
});

test('a batch weighing knows the latest weight of each animal', async () => {
  await store.addAnimal({ name: 'Atlas' });

  expect(await loadWeighingAnimals(store.database)).toMatchObject([
    { name: 'Atlas', lastWeight: null },
    { name: 'Juniper', lastWeight: { date: may, grams: 120 } },
  ]);
});

test.each([
  [150, false],
  [151, true],
  [50, false],
  [49, true],
])('a change from 100 g to %d g is suspicious: %s', (grams, expected) => {
  expect(isSuspiciousChange(100, grams)).toBe(expected);
});
