import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { addTask, completeOpenTask } from '../../tasks/__tests__/task-fixture';
import { loadAgenda } from '../agenda';
import { listWeeks, shiftMonth } from '../month';
import { loadMonthMarks } from '../schedule-marks';

const TODAY = '2027-05-09';
let store: TestStore;

async function loadMarkedDays(month: string) {
  return Object.keys(await loadMonthMarks(store.database, month, TODAY)).sort();
}

beforeEach(async () => {
  store = await openTestStore();
});
afterEach(() => store.close());

test.each([
  [0, 6],
  [1, 5],
  [6, 0],
])('with first weekday %i, Saturday 1 May is in column %i', (firstWeekday, expectedColumn) => {
  expect(listWeeks(TODAY, firstWeekday)[0]?.indexOf('2027-05-01')).toBe(expectedColumn);
});

test('the month after 31 January is February', () => {
  expect(shiftMonth('2027-01-31', 1)).toBe('2027-02-01');
});

test('a late task is marked today, and repeats from today', async () => {
  await addTask(store, { dueOn: '2027-05-01', repeatDays: 10 });
  expect(await loadMarkedDays(TODAY)).toEqual([TODAY, '2027-05-19', '2027-05-29']);
});

test('repeats reach a later month', async () => {
  await addTask(store, { repeatDays: 14 });
  expect(await loadMarkedDays('2027-07-01')).toEqual(['2027-07-04', '2027-07-18']);
});

test('the agenda lists a weekday repeat on its weekday only', async () => {
  await addTask(store, { repeatWeekdays: [3] });
  expect((await loadAgenda(store.database, '2027-06-02', TODAY)).plannedTasks).toHaveLength(1);
  expect((await loadAgenda(store.database, '2027-06-03', TODAY)).plannedTasks).toHaveLength(0);
});

test('a task done late in the evening belongs to that local day', async () => {
  store.setNow('2027-05-03T23:30');
  await addTask(store);
  await completeOpenTask(store);
  expect(await loadMarkedDays(TODAY)).toEqual(['2027-05-03']);
  expect((await loadAgenda(store.database, '2027-05-03', TODAY)).closedTasks).toHaveLength(1);
});

test('the agenda lists one-off tasks before repeats', async () => {
  await addTask(store, { title: 'Change water', repeatDays: 7 });
  await addTask(store, { title: 'Vet visit' });
  const { plannedTasks } = await loadAgenda(store.database, TODAY, TODAY);
  expect(plannedTasks.map(({ title }) => title)).toEqual(['Vet visit', 'Change water']);
});
