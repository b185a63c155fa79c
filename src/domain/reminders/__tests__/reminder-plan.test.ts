import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { addTask } from '../../tasks/__tests__/task-fixture';
import { createTasks } from '../../tasks/task-actions';
import { planReminders } from '../reminder-plan';

let store: TestStore;

function loadPlan(time: string) {
  return planReminders(store.database, store.getNow(), time);
}

beforeEach(async () => {
  store = await openTestStore('2027-03-12T12:00');
});
afterEach(() => store.close());

test('nothing is planned without a task', async () => {
  expect(await loadPlan('18:00')).toEqual([]);
});

test('150 tasks give one reminder a day, within the limit of 64', async () => {
  const input = { type: 'mist', title: 'Mist', dueOn: '2027-03-12', repeatDays: 1 } as const;
  await store.run((writer) => createTasks(writer, input, Array(150).fill({})));
  const plan = await loadPlan('18:00');
  expect(new Set(plan.map(({ day }) => day)).size).toBe(plan.length);
  expect(plan.length).toBeLessThanOrEqual(64);
});

test('a time that has passed starts tomorrow', async () => {
  await addTask(store);
  expect((await loadPlan('09:00'))[0]?.day).toBe('2027-03-13');
});

test('a task that is months away still gets its reminder', async () => {
  await addTask(store, { dueOn: '2027-09-01' });
  expect((await loadPlan('09:00'))[0]?.day).toBe('2027-09-01');
});

test('the local time stays the same across a daylight-saving change', async () => {
  await addTask(store);
  expect(new Set((await loadPlan('09:00')).map(({ date }) => date.getHours()))).toEqual(
    new Set([9]),
  );
});
