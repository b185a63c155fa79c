import { openTestStore } from '@dev/testing/test-store';
import { syncStores } from '@dev/testing/sync-stores';

import {
  archiveAnimals,
  createAnimal,
  reactivateAnimal,
  updateAnimal,
} from '../../animals/animal-actions';
import { AnimalLimitError, applyAnimalLimit, countActiveAnimals } from '../animal-limit';

async function openStoreWithAnimals(activeCount: number) {
  const store = await openTestStore();
  const animalIds = [];
  for (let index = 0; index < activeCount; index++) animalIds.push(await store.addAnimal());
  return { store, animalIds };
}

const addAnimal = applyAnimalLimit((writer) => createAnimal(writer, { name: 'Mango' }));

test('the 10th active animal is saved', async () => {
  const { store } = await openStoreWithAnimals(9);

  await store.run(addAnimal);

  expect(await countActiveAnimals(store.database)).toBe(10);
});

test('the 11th active animal is refused and nothing is written', async () => {
  const { store } = await openStoreWithAnimals(10);

  await expect(store.run(addAnimal)).rejects.toThrow(AnimalLimitError);

  expect(await store.database.selectFrom('outbox').selectAll().execute()).toHaveLength(10);
});

test('a batch that crosses the limit is refused whole, with the count it would reach', async () => {
  const { store } = await openStoreWithAnimals(8);
  const addThree = applyAnimalLimit(async (writer) => {
    for (const name of ['A', 'B', 'C']) await createAnimal(writer, { name });
  });

  await expect(store.run(addThree)).rejects.toMatchObject({ activeCount: 11 });

  expect(await countActiveAnimals(store.database)).toBe(8);
});

test('archived, sold and deceased animals do not count', async () => {
  const { store } = await openStoreWithAnimals(9);
  for (const status of ['archived', 'sold', 'deceased'] as const) await store.addAnimal({ status });

  await expect(store.run(addAnimal)).resolves.toEqual(expect.any(String));
});

test('making an 11th animal active again is refused', async () => {
  const { store } = await openStoreWithAnimals(10);
  const animalId = await store.addAnimal({ status: 'archived' });

  await expect(
    store.run(applyAnimalLimit((writer) => reactivateAnimal(writer, animalId))),
  ).rejects.toThrow(AnimalLimitError);
});

test('an animal can be edited in a collection that is over the limit', async () => {
  const { store } = await openStoreWithAnimals(12);
  const animalId = await store.addAnimal();

  await expect(
    store.run(applyAnimalLimit((writer) => updateAnimal(writer, animalId, { name: 'Fern' }))),
  ).resolves.toBeUndefined();
});

test('undoing an archive restores a collection that was over the limit', async () => {
  const { store, animalIds } = await openStoreWithAnimals(12);
  const { undo } = await store.write((writer) => archiveAnimals(writer, animalIds));

  await undo();

  expect(await countActiveAnimals(store.database)).toBe(12);
});

test('two simultaneous additions cannot both become the 10th animal', async () => {
  const { store } = await openStoreWithAnimals(9);

  await Promise.allSettled([store.run(addAnimal), store.run(addAnimal)]);

  expect(await countActiveAnimals(store.database)).toBe(10);
});

test('sync brings in animals beyond the limit', async () => {
  const phone = await openStoreWithAnimals(10);
  const tablet = await openStoreWithAnimals(3);

  await syncStores(phone.store, tablet.store);

  expect(await countActiveAnimals(phone.store.database)).toBe(13);
});
