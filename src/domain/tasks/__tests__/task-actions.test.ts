import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { archiveAnimals, reactivateAnimal } from '../../animals/animal-actions';
import { completeTask } from '../complete-task';
import {
  createTasks,
  endTask,
  pauseTask,
  resumeTask,
  skipTasks,
  snoozeTasks,
  updateTask,
} from '../task-actions';
import { countDueTasks, loadDueDays, loadTaskSeries } from '../task-queries';
import { addTask, completeOpenTask, getOpenDueDays, getOpenTask } from './task-fixture';

let store: TestStore;

// 9 May 2027 is a Sunday.
beforeEach(async () => {
  store = await openTestStore('2027-05-09T12:00');
});
afterEach(() => store.close());

describe('completing a task', () => {
  test('a daily task is next due the following day', async () => {
    await addTask(store, { repeatDays: 1 });
    await completeOpenTask(store);
    expect(await getOpenTask(store)).toMatchObject({ state: 'pending', dueOn: '2027-05-10' });
  });

  test('the interval counts from the day of a late completion', async () => {
    await addTask(store, { repeatDays: 7, dueOn: '2027-05-01' });
    store.setNow('2027-05-09T23:50');
    await completeOpenTask(store);
    expect(await getOpenDueDays(store)).toEqual(['2027-05-16']);
  });

  test('the interval adds calendar days across a daylight-saving change', async () => {
    store.setNow('2027-03-01T23:30');
    await addTask(store, { repeatDays: 60 });
    await completeOpenTask(store);
    expect(await getOpenDueDays(store)).toEqual(['2027-04-30']);
  });

  test.each([
    [[0, 3], '2027-05-12'],
    [[0], '2027-05-16'],
  ])('a task on weekdays %j is next due on %s', async (repeatWeekdays, expectedDay) => {
    await addTask(store, { repeatWeekdays });
    await completeOpenTask(store);
    expect(await getOpenDueDays(store)).toEqual([expectedDay]);
  });

  test('a one-off task has no successor', async () => {
    await addTask(store);
    await completeOpenTask(store);
    expect(await getOpenDueDays(store)).toEqual([]);
  });

  test('a second tick of the same task changes nothing', async () => {
    const taskId = await addTask(store, { repeatDays: 1 });
    await completeOpenTask(store);
    expect(await store.run((writer) => completeTask(writer, taskId))).toBe('alreadyClosed');
    expect(await getOpenDueDays(store)).toEqual(['2027-05-10']);
  });

  test('a mist task logs a misting note', async () => {
    const animalId = await store.addAnimal();
    await addTask(store, { type: 'mist' }, { animalId });
    await completeOpenTask(store);
    expect(await store.database.selectFrom('note').selectAll().execute()).toMatchObject([
      { animalId, kind: 'misting' },
    ]);
  });
});

describe('changing a task', () => {
  test('a new task on weekdays starts on the first listed weekday', async () => {
    await addTask(store, { repeatWeekdays: [2, 5] });
    expect(await getOpenDueDays(store)).toEqual(['2027-05-11']);
  });

  test('each subject gets a series of its own', async () => {
    const subjects = [{ animalId: await store.addAnimal() }, { animalId: await store.addAnimal() }];
    const input = { type: 'mist', title: 'Mist', dueOn: '2027-05-09', repeatDays: 1 } as const;
    await store.run((writer) => createTasks(writer, input, subjects));
    await completeOpenTask(store);
    expect(await getOpenDueDays(store)).toEqual(['2027-05-09', '2027-05-10']);
  });

  test('skipping continues the series', async () => {
    const taskId = await addTask(store, { repeatDays: 7 });
    await store.run((writer) => skipTasks(writer, [taskId]));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-16']);
  });

  test('skipping ahead of time counts from the due day', async () => {
    const taskId = await addTask(store, { repeatDays: 7, dueOn: '2027-05-12' });
    await store.run((writer) => skipTasks(writer, [taskId]));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-19']);
  });

  test('snoozing a late task moves it to tomorrow', async () => {
    const taskId = await addTask(store, { dueOn: '2027-05-01' });
    await store.run((writer) => snoozeTasks(writer, [taskId]));
    expect(await getOpenTask(store)).toMatchObject({ state: 'snoozed', dueOn: '2027-05-10' });
  });

  test('snoozing to today is refused', async () => {
    const taskId = await addTask(store);
    await expect(
      store.run((writer) => snoozeTasks(writer, [taskId], '2027-05-09')),
    ).rejects.toThrow('snoozeNotLater');
  });

  test('an edit of a task that was completed meanwhile changes its successor', async () => {
    const taskId = await addTask(store, { repeatDays: 7 });
    await completeOpenTask(store);
    await store.run((writer) => updateTask(writer, taskId, { title: 'Dust', repeatDays: 3 }));
    expect(await loadTaskSeries(store.database, null)).toMatchObject([
      { title: 'Dust', repeatDays: 3, dueOn: '2027-05-16' },
    ]);
  });

  test('a new title keeps a snooze outside the listed weekdays', async () => {
    const taskId = await addTask(store, { repeatWeekdays: [0] });
    await store.run((writer) => snoozeTasks(writer, [taskId]));
    await store.run((writer) => updateTask(writer, taskId, { title: 'Dust', repeatWeekdays: [0] }));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-10']);
  });

  test('a paused task is not due', async () => {
    const taskId = await addTask(store, { repeatDays: 7 });
    await store.run((writer) => pauseTask(writer, taskId));
    expect(await countDueTasks(store.database, '2027-05-09')).toBe(0);
  });

  test('a resumed task is not late for its paused days', async () => {
    const taskId = await addTask(store, { repeatDays: 7 });
    await store.run((writer) => pauseTask(writer, taskId));
    store.setNow('2027-08-01T12:00');
    await store.run((writer) => resumeTask(writer, taskId));
    expect(await getOpenTask(store)).toMatchObject({ pausedAt: null, dueOn: '2027-08-01' });
  });

  test('Undo restores an ended series', async () => {
    const taskId = await addTask(store, { repeatDays: 7 });
    const { undo } = await store.write((writer) => endTask(writer, taskId));
    expect(await getOpenDueDays(store)).toEqual([]);
    await undo();
    expect(await getOpenDueDays(store)).toEqual(['2027-05-09']);
  });
});

describe('visibility', () => {
  test('tasks of an archived animal are hidden until it returns', async () => {
    const animalId = await store.addAnimal();
    await addTask(store, {}, { animalId });
    await store.run((writer) => archiveAnimals(writer, [animalId]));
    expect(await countDueTasks(store.database, '2027-05-09')).toBe(0);
    await store.run((writer) => reactivateAnimal(writer, animalId));
    expect(await countDueTasks(store.database, '2027-05-09')).toBe(1);
  });

  test.each(['animalId', 'enclosureId', 'clutchId'])(
    'a task whose %s refers to no record is hidden',
    async (field) => {
      const input = { type: 'custom', title: 'Check', dueOn: '2027-05-09' } as const;
      const subject = { [field]: '0190b5a2-0000-7000-8000-000000000000' };
      await store.run((writer) => createTasks(writer, input, [subject]));
      expect(await countDueTasks(store.database, '2027-05-09')).toBe(0);
    },
  );

  test('a task stays due on the coming days until it is done', async () => {
    await addTask(store, { dueOn: '2027-05-10', repeatDays: 7 });
    const dueDays = await loadDueDays(store.database, '2027-05-09', 3);
    expect(dueDays.map(({ tasks }) => tasks.length)).toEqual([0, 1, 1]);
  });
});
