import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { loadAnimalGrid } from '../../animals/animal-queries';
import { deleteFeeding, updateFeeding } from '../../care/feeding-actions';
import { completeTask } from '../complete-task';
import { setFeedingInterval } from '../feed-schedule';
import { pauseTask, skipTasks, updateTask } from '../task-actions';
import { loadDueTasks } from '../task-queries';
import {
  addFeeding,
  addTask,
  completeOpenTask,
  getOpenDueDays,
  getOpenTask,
  loadFeedings,
} from './task-fixture';

let store: TestStore;
let animalId: string;

function saveInterval(repeatDays: number | null) {
  return store.run((writer) => setFeedingInterval(writer, [animalId], repeatDays));
}

function redateFeeding(feedingId: string, localTime: string) {
  const date = new Date(localTime).toISOString();
  return store.run((writer) => updateFeeding(writer, feedingId, { date }));
}

beforeEach(async () => {
  store = await openTestStore('2027-04-29T12:00');
  animalId = await store.addAnimal();
  store.setNow('2027-05-09T12:00');
  await saveInterval(7);
});
afterEach(() => store.close());

describe('the feeding schedule', () => {
  test('an animal added 10 days ago and never fed is 3 days late on Today and in the grid', async () => {
    expect(await loadDueTasks(store.database, '2027-05-09')).toMatchObject([
      { dueOn: '2027-05-06' },
    ]);
    expect(await loadAnimalGrid(store.database)).toMatchObject([{ nextFeedingOn: '2027-05-06' }]);
  });

  test('a new interval counts from the latest feeding', async () => {
    await addFeeding(store, animalId, '2027-05-08T21:00');
    await saveInterval(10);
    expect(await getOpenDueDays(store)).toEqual(['2027-05-18']);
  });

  test('a recurring feed task replaces the schedule', async () => {
    await addTask(store, { type: 'feed', repeatWeekdays: [3] }, { animalId });
    expect(await getOpenDueDays(store)).toEqual(['2027-05-12']);
  });

  test('a schedule can start again after it was ended', async () => {
    await saveInterval(null);
    expect(await getOpenDueDays(store)).toEqual([]);
    await saveInterval(14);
    expect(await getOpenDueDays(store)).toEqual(['2027-05-13']);
  });

  test('a one-off feed task cannot become a second schedule', async () => {
    const taskId = await addTask(store, { type: 'feed', dueOn: '2027-05-01' }, { animalId });
    await expect(
      store.run((writer) => updateTask(writer, taskId, { title: 'Feed', repeatDays: 3 })),
    ).rejects.toThrow('hasSchedule');
  });
});

describe('logging a feeding', () => {
  test('a refusal sets the next task from its own date', async () => {
    await addFeeding(store, animalId, '2027-05-07T21:00', { accepted: 'refused' });
    expect(await getOpenDueDays(store)).toEqual(['2027-05-14']);
  });

  test('a feeding older than the latest one changes no task', async () => {
    await addFeeding(store, animalId, '2027-05-08T21:00');
    const task = await getOpenTask(store);
    await addFeeding(store, animalId, '2027-05-01T21:00');
    expect(await getOpenTask(store)).toEqual(task);
  });

  test('a one-off meal planned for a later day stays open', async () => {
    await addTask(store, { type: 'feed', dueOn: '2027-06-01' }, { animalId });
    await addFeeding(store, animalId, '2027-05-09T11:00');
    expect(await getOpenDueDays(store)).toEqual(['2027-05-16', '2027-06-01']);
  });

  test('a paused schedule stays paused', async () => {
    const { id } = await getOpenTask(store);
    await store.run((writer) => pauseTask(writer, id));
    await addFeeding(store, animalId, '2027-05-09T11:00');
    expect(await loadDueTasks(store.database, '2027-06-01')).toEqual([]);
  });
});

describe('ticking a feed task', () => {
  test('logs the last meal again as eaten', async () => {
    await addFeeding(store, animalId, '2027-05-02T21:00', { quantity: 2, accepted: 'refused' });
    await completeOpenTask(store);
    expect((await loadFeedings(store))[1]).toMatchObject({
      foodLabel: 'Small rat',
      quantity: 2,
      accepted: 'eaten',
    });
    expect(await getOpenDueDays(store)).toEqual(['2027-05-16']);
  });

  test('asks for a meal when the animal was never fed', async () => {
    const { id } = await getOpenTask(store);
    expect(await store.run((writer) => completeTask(writer, id))).toBe('needsMeal');
    expect(await getOpenDueDays(store)).toEqual(['2027-05-06']);
  });

  test('Undo removes the successor and the meal', async () => {
    await addFeeding(store, animalId, '2027-05-02T21:00');
    await (await completeOpenTask(store)).undo();
    expect(await getOpenDueDays(store)).toEqual(['2027-05-09']);
    expect(await loadFeedings(store)).toHaveLength(1);
  });
});

describe('correcting a feeding', () => {
  test('deleting the latest one counts from the one before', async () => {
    await addFeeding(store, animalId, '2027-05-01T21:00');
    const feedingId = await addFeeding(store, animalId, '2027-05-08T21:00');
    await store.run((writer) => deleteFeeding(writer, feedingId));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-08']);
  });

  test('deleting the only one restores the first due day', async () => {
    const feedingId = await addFeeding(store, animalId, '2027-05-08T21:00');
    await store.run((writer) => deleteFeeding(writer, feedingId));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-06']);
  });

  test('deleting an older one changes no date', async () => {
    const feedingId = await addFeeding(store, animalId, '2027-05-01T21:00');
    await addFeeding(store, animalId, '2027-05-08T21:00');
    await store.run((writer) => deleteFeeding(writer, feedingId));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-15']);
  });

  test('redating the latest one moves the next task', async () => {
    await redateFeeding(await addFeeding(store, animalId, '2027-05-08T21:00'), '2027-05-05T21:00');
    expect(await getOpenDueDays(store)).toEqual(['2027-05-12']);
  });

  test('redating keeps a later skip', async () => {
    const feedingId = await addFeeding(store, animalId, '2027-05-02T21:00');
    const { id } = await getOpenTask(store);
    await store.run((writer) => skipTasks(writer, [id]));
    await redateFeeding(feedingId, '2027-05-01T21:00');
    expect(await getOpenDueDays(store)).toEqual(['2027-05-16']);
  });

  test('moving it to another animal reopens the first animal’s due day', async () => {
    const feedingId = await addFeeding(store, animalId, '2027-05-08T21:00');
    const otherId = await store.addAnimal({ name: 'Atlas' });
    await store.run((writer) => updateFeeding(writer, feedingId, { animalId: otherId }));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-06']);
  });
});
