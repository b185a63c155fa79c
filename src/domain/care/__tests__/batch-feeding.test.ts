import { toDueAt } from '@/domain/tasks/open-task';
import { openTestStore } from '@dev/testing/test-store';

import {
  buildFeedings,
  getOfferedMeals,
  getResumableDraft,
  loadBatchAnimals,
} from '../batch-feeding';
import { filterByScope } from '../batch-scope';
import { UNSPECIFIED_MEAL } from '../meals';
import { logDailyFeedings, toInstant } from './care-fixture';

const TODAY = '2027-05-09';
let store;

beforeEach(async () => {
  store = await openTestStore();
});

async function addHousedAnimal(name, rackName, enclosureName) {
  const enclosure = { name: enclosureName, rackName, kind: 'tub' };
  return store.addAnimal({ name, enclosureId: await store.addRecord('enclosure', enclosure) });
}

async function addScheduledAnimal(name, dueOn) {
  const animalId = await store.addAnimal({ name });
  const task = { animalId, type: 'feed', title: 'Feed', state: 'pending', dueAt: toDueAt(dueOn) };
  await store.addRecord('task', task);
}

async function loadNames(scope) {
  const animals = await loadBatchAnimals(store.database);
  return filterByScope(animals, scope, TODAY).map((animal) => animal.name);
}

test('animals are in rack order, with Tub 2 before Tub 10', async () => {
  await store.addAnimal({ name: 'Atlas' });
  await addHousedAnimal('Biscuit', 'Rack B', 'Tub 1');
  await addHousedAnimal('Clove', 'Rack A', 'Tub 10');
  await addHousedAnimal('Domino', 'Rack A', 'Tub 2');

  expect(await loadNames({ type: 'all' })).toEqual(['Domino', 'Clove', 'Biscuit', 'Atlas']);
});

test('the due scope holds animals that are due today or late', async () => {
  await addScheduledAnimal('Late', '2027-05-01');
  await addScheduledAnimal('Today', TODAY);
  await addScheduledAnimal('Tomorrow', '2027-05-10');
  await store.addAnimal({ name: 'Unscheduled' });

  expect(await loadNames({ type: 'due' })).toEqual(['Late', 'Today']);
});

test('a rack scope holds only that rack', async () => {
  await addHousedAnimal('Biscuit', 'Rack B', 'Tub 1');
  await addHousedAnimal('Clove', 'Rack A', 'Tub 1');

  expect(await loadNames({ type: 'rack', rackName: 'Rack A' })).toEqual(['Clove']);
});

test('a selection leaves out animals that are not active', async () => {
  const animalIds = [
    await store.addAnimal(),
    await store.addAnimal({ status: 'sold', name: 'Rio' }),
  ];

  expect(await loadNames({ type: 'selection', animalIds })).toEqual(['Juniper']);
});

test('only the refusals since the last accepted meal are counted', async () => {
  const results = ['refused', 'eaten', 'refused', 'refused'].map((accepted) => ({ accepted }));
  await logDailyFeedings(store, await store.addAnimal(), results);

  expect(await loadBatchAnimals(store.database)).toMatchObject([{ refusalCount: 2 }]);
});

test('an unmarked animal ate its last meal', async () => {
  const animalId = await store.addAnimal();
  await logDailyFeedings(store, animalId, [{ quantity: 2, accepted: 'refused' }]);

  expect(buildFeedings(await loadBatchAnimals(store.database), {})).toMatchObject([
    { animalId, foodLabel: 'Small rat', quantity: 2, accepted: 'eaten' },
  ]);
});

test('a skipped animal gets no feeding', async () => {
  const entries = { [await store.addAnimal()]: { result: 'skipped', meal: UNSPECIFIED_MEAL } };

  expect(buildFeedings(await loadBatchAnimals(store.database), entries)).toEqual([]);
});

test('the food of a skipped animal counts as 0', async () => {
  const meal = { foodLabel: 'Chick', quantity: 2, inventoryItemId: null };
  const entries = { [await store.addAnimal()]: { result: 'skipped', meal } };

  expect(getOfferedMeals(await loadBatchAnimals(store.database), entries)).toEqual([
    { ...meal, quantity: 0 },
  ]);
});

describe('an interrupted batch', () => {
  const entry = { result: 'refused', meal: UNSPECIFIED_MEAL };
  const draft = {
    scope: { type: 'due' },
    animalIds: ['atlas', 'olive', 'rio'],
    entries: { atlas: entry, olive: entry },
    changedAt: toInstant('2027-05-09T18:00'),
  };

  function getResumedIds(today, fedId) {
    const animals = [...draft.animalIds, 'outsider'].map((id) => ({
      id,
      lastFedAt: toInstant(id === fedId ? '2027-05-09T19:00' : '2027-05-02T18:00'),
    }));
    return Object.keys(getResumableDraft(draft, animals, today)?.entries ?? {});
  }

  test('loses the mark of an animal that was fed later that day', () => {
    expect(getResumedIds(TODAY, 'atlas')).toEqual(['olive']);
  });

  test('resumes on a later day when none of its animals was fed since', () => {
    expect(getResumedIds('2027-05-10', 'outsider')).toEqual(['atlas', 'olive']);
  });

  test('is dropped on a later day when one of its animals was fed since', () => {
    expect(getResumedIds('2027-05-10', 'rio')).toEqual([]);
  });
});
