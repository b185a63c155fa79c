import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { createId } from '@/utils/id';

import type { CareChanges } from '../../care/care-records';
import { deleteHealthEvent, logHealthEvents, updateHealthEvent } from '../../care/health-actions';
import { completeOpenTask, getOpenDueDays, getOpenTask } from './task-fixture';

const id = createId();
let store: TestStore;

function updateEvent(changes: CareChanges<'healthEvent'>) {
  return store.run((writer) => updateHealthEvent(writer, id, changes));
}

beforeEach(async () => {
  store = await openTestStore();
  const event = {
    id,
    animalId: await store.addAnimal(),
    date: store.getNow().toISOString(),
    type: 'vet',
    description: 'Faecal test',
    followUpDate: '2027-05-20',
  } as const;
  await store.run((writer) => logHealthEvents(writer, [event]));
});
afterEach(() => store.close());

test('a follow-up date makes a task', async () => {
  expect(await getOpenTask(store)).toMatchObject({ title: 'Faecal test', dueOn: '2027-05-20' });
});

test('a new date moves the task', async () => {
  await updateEvent({ followUpDate: '2027-06-01' });
  expect(await getOpenDueDays(store)).toEqual(['2027-06-01']);
});

test('clearing the date removes the task', async () => {
  await updateEvent({ followUpDate: null });
  expect(await getOpenDueDays(store)).toEqual([]);
});

test('deleting the health record removes the task', async () => {
  await store.run((writer) => deleteHealthEvent(writer, id));
  expect(await getOpenDueDays(store)).toEqual([]);
});

test('a new description does not reopen a done task', async () => {
  await completeOpenTask(store);
  await updateEvent({ description: 'Clear' });
  expect(await getOpenDueDays(store)).toEqual([]);
});

test('a long description is shortened to a title', async () => {
  await updateEvent({ description: '🐍'.repeat(200) });
  expect((await getOpenTask(store)).title).toBe(`${'🐍'.repeat(56)}…`);
});
