import type { RecordFields } from '@/database/record-types';
import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { archiveAnimals } from '../../animals/animal-actions';
import { loadShoppingList } from '../food-forecast';
import { addItem } from './inventory-fixture';

let store: TestStore;
beforeEach(async () => {
  store = await openTestStore('2027-05-09T12:00');
});

/** By default weekly from today, which is 5 meals in 30 days. `null` means never fed. */
async function addScheduledAnimal(
  foodLabel: string | null,
  schedule: Partial<RecordFields<'task'>> = {},
) {
  const animalId = await store.addAnimal();
  await store.addRecord('task', {
    animalId,
    type: 'feed',
    title: 'Feed',
    state: 'pending',
    dueAt: '2027-05-09T12:00:00.000Z',
    repeatDays: 7,
    ...schedule,
  });
  if (foodLabel !== null) {
    const date = '2027-05-02T12:00:00.000Z';
    await store.addRecord('feeding', { animalId, date, foodLabel, quantity: 2, accepted: 'eaten' });
  }
  return animalId;
}

function loadList() {
  return loadShoppingList(store.database, '2027-05-09');
}

describe('loadShoppingList', () => {
  it('buys what 30 days of meals need beyond the stock', async () => {
    await addItem(store, 9);
    await addScheduledAnimal('Small rat');
    await addScheduledAnimal('small rat');
    expect((await loadList()).foods).toMatchObject([
      { name: 'Small rats', neededQuantity: 20, purchaseQuantity: 11, runsOutOn: '2027-05-23' },
    ]);
  });

  it('buys nothing of a food that lasts', async () => {
    await addItem(store, 100);
    await addScheduledAnimal('Small rat');
    expect((await loadList()).foods).toMatchObject([{ purchaseQuantity: 0, runsOutOn: null }]);
  });

  it('does not plan with stock after its expiry day', async () => {
    await addItem(store, 100, { expiresOn: '2027-05-16' });
    await addScheduledAnimal('Small rat');
    expect((await loadList()).foods).toMatchObject([
      { purchaseQuantity: 6, runsOutOn: '2027-05-23' },
    ]);
  });

  it('lists all of a food that the inventory lacks', async () => {
    await addScheduledAnimal('Cricket');
    expect((await loadList()).foods).toMatchObject([{ item: null, purchaseQuantity: 10 }]);
  });

  it('counts meals on weekdays', async () => {
    const dueAt = '2027-05-10T12:00:00.000Z';
    await addScheduledAnimal('Cricket', { dueAt, repeatDays: null, repeatWeekdays: [1, 4] });
    expect((await loadList()).foods).toMatchObject([{ neededQuantity: 18 }]);
  });

  it('leaves out paused schedules and archived animals', async () => {
    await addScheduledAnimal('Cricket', { pausedAt: '2027-05-01T12:00:00.000Z' });
    const animalId = await addScheduledAnimal('Cricket');
    await store.run((writer) => archiveAnimals(writer, [animalId]));
    expect((await loadList()).foods).toEqual([]);
  });

  it('counts scheduled animals whose food is unknown', async () => {
    await addScheduledAnimal(null);
    await addScheduledAnimal('');
    expect((await loadList()).unknownFoodCount).toBe(2);
  });

  it('adds supplies that are low or expired', async () => {
    await addItem(store, 1, { name: 'Aspen', category: 'substrate', lowThreshold: 1 });
    await addItem(store, 1, { name: 'Calcium', category: 'supplement', expiresOn: '2027-05-08' });
    await addItem(store, 1, { name: 'Vitamins', category: 'supplement', expiresOn: '2027-05-10' });
    expect((await loadList()).supplies.map(({ name }) => name)).toEqual(['Aspen', 'Calcium']);
  });
});
