import { toDueAt } from '@/domain/tasks/open-task';
import { openTestStore } from '@dev/testing/test-store';

import { loadAnimalGrid, loadCollectionSpecies } from '../animal-queries';

let store;

beforeEach(async () => {
  store = await openTestStore();
});

const addFeeding = (animalId, date, accepted) =>
  store.addRecord('feeding', { animalId, date, accepted, foodLabel: 'Rat', quantity: 1 });
const addFeedTask = (animalId, day, fields = {}) =>
  store.addRecord('task', {
    animalId,
    type: 'feed',
    title: 'Feed',
    state: 'pending',
    dueAt: toDueAt(day),
    ...fields,
  });

describe('loadAnimalGrid', () => {
  test('orders names naturally', async () => {
    await store.addAnimal({ name: 'BP 10' });
    await store.addAnimal({ name: 'BP 2' });

    expect((await loadAnimalGrid(store.database)).map(({ name }) => name)).toEqual([
      'BP 2',
      'BP 10',
    ]);
  });

  test('takes the last meal from eaten feedings only', async () => {
    const animalId = await store.addAnimal();
    await addFeeding(animalId, '2027-05-01T18:00:00.000Z', 'eaten');
    await addFeeding(animalId, '2027-05-08T18:00:00.000Z', 'refused');

    expect(await loadAnimalGrid(store.database)).toMatchObject([
      { lastAteAt: '2027-05-01T18:00:00.000Z' },
    ]);
  });

  test('takes the next meal from the successor of a task that is still pending', async () => {
    const animalId = await store.addAnimal();
    const seriesId = await addFeedTask(animalId, '2027-05-01');
    await addFeedTask(animalId, '2027-05-08', { seriesId, seriesIndex: 1 });

    expect(await loadAnimalGrid(store.database)).toMatchObject([{ nextFeedingOn: '2027-05-08' }]);
  });

  test('has no next meal while the schedule is paused', async () => {
    const animalId = await store.addAnimal();
    await addFeedTask(animalId, '2027-05-01', { pausedAt: '2027-05-02T12:00:00.000Z' });

    expect(await loadAnimalGrid(store.database)).toMatchObject([{ nextFeedingOn: null }]);
  });
});

test('lists the most common species of the collection first', async () => {
  for (const speciesName of ['Corn Snake', 'Leopard Gecko', 'Leopard Gecko', '']) {
    await store.addAnimal({ speciesName });
  }

  const species = await loadCollectionSpecies(store.database);

  expect(species.map(({ speciesName }) => speciesName)).toEqual(['Leopard Gecko', 'Corn Snake']);
});
