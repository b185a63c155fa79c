import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { addFeeding, addTask, completeOpenTask } from '../../tasks/__tests__/task-fixture';
import { loadAttentionItems } from '../attention';
import { groupTodayTasks } from '../today-groups';
import { loadToday } from '../today-query';

const TODAY = '2027-05-09';
let store: TestStore;

beforeEach(async () => {
  store = await openTestStore();
});
afterEach(() => store.close());

test('after the last tick, Today counts it and names the next due day', async () => {
  await addTask(store, { repeatDays: 3 });
  await completeOpenTask(store);
  expect(await loadToday(store.database, TODAY)).toMatchObject({
    tasks: [],
    doneCount: 1,
    nextDueDay: { day: '2027-05-12', taskCount: 1 },
  });
});

test.each([
  { dueCount: 3, lateCount: 0, expectedCounts: [0, 0, 3] },
  { dueCount: 3, lateCount: 1, expectedCounts: [4, 1, 0] },
  { dueCount: 0, lateCount: 4, expectedCounts: [4, 0, 0] },
])(
  '$dueCount due and $lateCount late feedings give round, overdue and due counts $expectedCounts',
  async ({ dueCount, lateCount, expectedCounts }) => {
    for (const dueOn of [...Array(dueCount).fill(TODAY), ...Array(lateCount).fill('2027-05-07')]) {
      await addTask(store, { type: 'feed', dueOn }, { animalId: await store.addAnimal() });
    }
    const { tasks } = await loadToday(store.database, TODAY);
    const { batch, overdue, due } = groupTodayTasks(tasks, TODAY, false);
    expect([batch.length, overdue.length, due.length]).toEqual(expectedCounts);
  },
);

describe('attention', () => {
  let animalId: string;

  async function addWeights(gramsByDay: Record<string, number>) {
    for (const [day, grams] of Object.entries(gramsByDay)) {
      const date = new Date(`${day}T12:00`).toISOString();
      await store.addRecord('weight', { animalId, date, grams });
    }
  }

  async function addResults(...results: ('eaten' | 'refused')[]) {
    for (const [index, accepted] of results.entries()) {
      await addFeeding(store, animalId, `2027-05-0${index + 1}T18:00`, { accepted });
    }
  }

  beforeEach(async () => {
    animalId = await store.addAnimal();
  });

  test('three refusals in a row are reported', async () => {
    await addResults('eaten', 'refused', 'refused', 'refused');
    expect(await loadAttentionItems(store.database, TODAY)).toMatchObject([{ refusalCount: 3 }]);
  });

  test('a meal between refusals resets their count', async () => {
    await addResults('refused', 'eaten', 'refused', 'refused');
    expect(await loadAttentionItems(store.database, TODAY)).toEqual([]);
  });

  test('a loss of exactly 10% is reported with the day of the highest weight', async () => {
    await addWeights({ '2027-03-01': 95, '2027-04-01': 100, '2027-05-01': 90 });
    expect(await loadAttentionItems(store.database, TODAY)).toMatchObject([
      { weightLoss: { fraction: 0.1, since: '2027-04-01' } },
    ]);
  });

  test.each([
    ['is below 10%', { '2027-04-01': 100, '2027-05-01': 91 }],
    ['began over 90 days ago', { '2027-01-01': 100, '2027-05-01': 80 }],
    ['was regained', { '2027-03-01': 100, '2027-04-01': 80, '2027-05-01': 99 }],
  ])('a loss that %s is not reported', async (_reason, weights) => {
    await addWeights(weights);
    expect(await loadAttentionItems(store.database, TODAY)).toEqual([]);
  });

  test('a loss across a lay is not reported', async () => {
    await addWeights({ '2027-04-01': 2000, '2027-05-01': 1400 });
    await store.addRecord('clutch', { damId: animalId, layDate: '2027-04-20', incubationDays: 60 });
    expect(await loadAttentionItems(store.database, TODAY)).toEqual([]);
  });
});
