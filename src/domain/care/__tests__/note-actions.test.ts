import { loadOpenTasks, toDueAt } from '@/domain/tasks/open-task';
import { openTestStore } from '@dev/testing/test-store';

import { logNote } from '../note-actions';
import { toInstant } from './care-fixture';

let store, taskId, note;

beforeEach(async () => {
  store = await openTestStore();
  const animalId = await store.addAnimal();
  const dueAt = toDueAt('2027-05-09');
  const task = { animalId, type: 'mist', title: 'Mist', state: 'pending', dueAt };
  taskId = await store.addRecord('task', task);
  note = { animalId, date: toInstant('2027-05-09T08:00'), kind: 'misting', text: '' };
});

test('a note completes the task that opened its form', async () => {
  await store.run((writer) => logNote(writer, note, taskId));

  expect(await loadOpenTasks(store.database, [taskId])).toEqual([]);
});

test('a note of another kind leaves the task open', async () => {
  await store.run((writer) => logNote(writer, { ...note, kind: 'waste' }, taskId));

  expect(await loadOpenTasks(store.database, [taskId])).toHaveLength(1);
});

test('a note for another animal leaves the task open', async () => {
  const animalId = await store.addAnimal({ name: 'Atlas' });

  await store.run((writer) => logNote(writer, { ...note, animalId }, taskId));

  expect(await loadOpenTasks(store.database, [taskId])).toHaveLength(1);
});
