import { createId } from '@/utils/id';
import { openTestStore } from '@dev/testing/test-store';

import { toInstant } from '../../care/__tests__/care-fixture';
import { toDueAt } from '../../tasks/open-task';
import { loadCareSummary } from '../care-summary';

const TODAY = '2027-05-09';
let store;

beforeEach(async () => {
  store = await openTestStore();
});

const loadSummary = () => loadCareSummary(store.database, TODAY);
const addWeight = (animalId, localTime) =>
  store.addRecord('weight', { animalId, date: toInstant(localTime), grams: 100 });

test("today's count starts at local midnight", async () => {
  const animalId = await store.addAnimal();
  await addWeight(animalId, '2027-05-08T23:30');
  await addWeight(animalId, '2027-05-09T00:30');

  expect(await loadSummary()).toMatchObject({ todayRecordCount: 1 });
});

test("today's count leaves out deleted animals", async () => {
  await addWeight(createId(), '2027-05-09T08:00');

  expect(await loadSummary()).toMatchObject({ todayRecordCount: 0 });
});

test.each([
  ['active', TODAY, 1],
  ['active', '2027-05-10', 0],
  ['archived', '2027-05-01', 0],
])('an %s animal with a meal on %s counts as %i due', async (status, dueOn, dueAnimalCount) => {
  const task = { type: 'feed', title: 'Feed', state: 'pending', dueAt: toDueAt(dueOn) };
  await store.addRecord('task', { ...task, animalId: await store.addAnimal({ status }) });

  expect(await loadSummary()).toMatchObject({ dueAnimalCount });
});
