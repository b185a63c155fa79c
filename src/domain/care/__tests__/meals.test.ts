import { openTestStore } from '@dev/testing/test-store';

import { loadLastMeal, loadUsualMeals, sumMeals } from '../meals';
import { logDailyFeedings, toInstant } from './care-fixture';

let store, animalId;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal();
});

async function loadUsualFoods(id) {
  return (await loadUsualMeals(store.database, id)).map((meal) => meal.foodLabel);
}

test('an animal that was never fed has no last meal', async () => {
  expect(await loadLastMeal(store.database, animalId)).toBeNull();
});

test('the last meal has its food, quantity and stock item', async () => {
  const inventoryItemId = await store.addRecord('inventoryItem', {
    name: 'Adult mice',
    category: 'food',
    unit: 'pcs',
  });
  const meal = { foodLabel: 'Adult mouse', quantity: 2, inventoryItemId };
  await logDailyFeedings(store, animalId, [{}, meal]);

  expect(await loadLastMeal(store.database, animalId)).toEqual(meal);
});

test('a backdated feeding does not become the last meal', async () => {
  const backdated = { foodLabel: 'Pinky', date: toInstant('2026-01-01T12:00') };
  await logDailyFeedings(store, animalId, [{}, backdated]);

  expect((await loadLastMeal(store.database, animalId)).foodLabel).toBe('Small rat');
});

test('usual foods are ordered by frequency, ignoring case', async () => {
  const labels = ['small rat', 'Small rat', 'Chick', ''];
  await logDailyFeedings(
    store,
    animalId,
    labels.map((foodLabel) => ({ foodLabel })),
  );

  expect(await loadUsualFoods(animalId)).toEqual(['Small rat', 'Chick']);
});

test("an animal's own foods come before those of its species", async () => {
  const otherAnimalIds = [await store.addAnimal(), await store.addAnimal({ speciesName: 'Gecko' })];
  await logDailyFeedings(store, animalId, [{}]);
  await logDailyFeedings(store, otherAnimalIds[0], [{ foodLabel: 'Medium rat' }]);
  await logDailyFeedings(store, otherAnimalIds[1], [{ foodLabel: 'Cricket' }]);

  expect(await loadUsualFoods(animalId)).toEqual(['Small rat', 'Medium rat']);
});

test("the first animal of a species is offered the collection's foods", async () => {
  await logDailyFeedings(store, animalId, [{}]);

  expect(await loadUsualFoods(await store.addAnimal({ speciesName: 'Boa' }))).toEqual([
    'Small rat',
  ]);
});

test('meals are summed by food, starting with the most common one', () => {
  const totals = sumMeals([
    { foodLabel: 'Small rat', quantity: 1 },
    { foodLabel: 'Adult mouse', quantity: 3 },
    { foodLabel: 'small  rat', quantity: 1 },
    { foodLabel: '', quantity: 9 },
  ]);

  expect(totals).toMatchObject([
    { foodLabel: 'Small rat', quantity: 2 },
    { foodLabel: 'Adult mouse', quantity: 3 },
  ]);
});
