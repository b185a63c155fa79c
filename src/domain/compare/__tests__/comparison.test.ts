import { addCalendarDays } from '@/utils/calendar-date';
import { createId } from '@/utils/id';
import { openTestStore } from '@dev/testing/test-store';

import { loadComparison } from '../comparison';

const TODAY = '2027-05-09';

async function countMeals(dayCounts, accepted = 'eaten') {
  const store = await openTestStore();
  const animalId = await store.addAnimal();
  for (const dayCount of dayCounts) {
    const date = new Date(`${addCalendarDays(TODAY, -dayCount)}T00:30`).toISOString();
    await store.addRecord('feeding', { animalId, date, foodLabel: '', quantity: 1, accepted });
  }
  const [animal] = await loadComparison(store.database, [animalId], TODAY);
  return [animal.mealCount30Days, animal.mealCount90Days];
}

test('the 30 and 90 days are local calendar days that end today', async () => {
  expect(await countMeals([0, 29, 30, 89, 90])).toEqual([2, 4]);
});

test.each(['refused', 'regurgitated'])('a %s meal is not counted', async (accepted) => {
  expect(await countMeals([1], accepted)).toEqual([0, 0]);
});

test('animals keep the requested order, without the deleted ones', async () => {
  const store = await openTestStore();
  const firstId = await store.addAnimal({ name: 'Atlas' });
  const secondId = await store.addAnimal({ name: 'Olive' });

  const animals = await loadComparison(store.database, [secondId, createId(), firstId], TODAY);

  expect(animals.map((animal) => animal.name)).toEqual(['Olive', 'Atlas']);
});
