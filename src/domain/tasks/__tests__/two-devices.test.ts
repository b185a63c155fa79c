import { syncStores } from '@dev/testing/sync-stores';
import { openTestStore, type TestStore } from '@dev/testing/test-store';
import * as fc from 'fast-check';

import type { RecordWriter } from '@/database/record-writer';

import { setFeedingInterval } from '../feed-schedule';
import { repairSeries } from '../series-repair';
import { endTask, skipTasks, snoozeTasks, updateTask } from '../task-actions';
import { loadTaskSeries } from '../task-queries';
import {
  addFeeding,
  completeOpenTask,
  getOpenDueDays,
  getOpenTask,
  loadFeedings,
} from './task-fixture';

let phone: TestStore;
let tablet: TestStore;
let animalId: string;

/** Both devices know an animal that ate on 2 May. The tablet's clock is an hour later. */
async function openDevices() {
  phone = await openTestStore('2027-05-09T09:00');
  tablet = await openTestStore('2027-05-09T09:00');
  animalId = await phone.addAnimal();
  await addFeeding(phone, animalId, '2027-05-02T18:00');
  await syncStores(phone, tablet);
}

async function saveInterval(store: TestStore, repeatDays: number) {
  await store.run((writer) => setFeedingInterval(writer, [animalId], repeatDays));
}

async function shareSchedule() {
  await saveInterval(phone, 7);
  await syncStores(phone, tablet);
  phone.setNow('2027-05-09T10:00');
  tablet.setNow('2027-05-09T11:00');
}

async function changeOpenTask(
  store: TestStore,
  action: (writer: RecordWriter, taskId: string) => Promise<unknown>,
) {
  const { id } = await getOpenTask(store);
  await store.run((writer) => action(writer, id));
}

async function syncAndRepair() {
  await syncStores(phone, tablet);
  for (const store of [phone, tablet]) await store.run(repairSeries);
  await syncStores(phone, tablet);
}

async function expectOpenDueDays(expectedDays: string[]) {
  await syncAndRepair();
  expect(await getOpenDueDays(phone)).toEqual(expectedDays);
  expect(await getOpenDueDays(tablet)).toEqual(expectedDays);
}

beforeEach(openDevices);
afterEach(() => Promise.all([phone.close(), tablet.close()]));

test('an interval set on both devices makes one series with the later interval', async () => {
  tablet.setNow('2027-05-09T11:00');
  await saveInterval(phone, 7);
  await saveInterval(tablet, 10);
  await expectOpenDueDays(['2027-05-12']);
});

describe('with a shared schedule', () => {
  beforeEach(shareSchedule);

  test('a tick on both leaves one successor and one new meal', async () => {
    await completeOpenTask(phone);
    await completeOpenTask(tablet);
    await expectOpenDueDays(['2027-05-16']);
    expect(await loadFeedings(phone)).toHaveLength(2);
  });

  test('a later snooze does not reopen a ticked task', async () => {
    await completeOpenTask(phone);
    await changeOpenTask(tablet, (writer, id) => snoozeTasks(writer, [id]));
    await expectOpenDueDays(['2027-05-16']);
  });

  test('a later edit of a ticked task applies to its successor', async () => {
    await completeOpenTask(phone);
    await changeOpenTask(tablet, (writer, id) =>
      updateTask(writer, id, { title: 'Feed', repeatDays: 10 }),
    );
    await expectOpenDueDays(['2027-05-19']);
  });

  test('Undo and a second tick leave one successor and one new meal', async () => {
    const { undo } = await completeOpenTask(phone);
    await syncStores(phone, tablet);
    await undo();
    await syncStores(phone, tablet);
    await completeOpenTask(phone);
    await expectOpenDueDays(['2027-05-16']);
    expect(await loadFeedings(tablet)).toHaveLength(2);
  });

  test('Undo after the other device ticked the successor leaves one open task', async () => {
    const { undo } = await completeOpenTask(phone);
    await syncStores(phone, tablet);
    await completeOpenTask(tablet);
    phone.setNow('2027-05-09T12:00');
    await undo();
    await expectOpenDueDays(['2027-05-16']);
  });

  test('an offline Undo cannot stop a series that the other device ticked later', async () => {
    const { undo } = await completeOpenTask(phone);
    await syncStores(phone);
    await undo();
    await completeOpenTask(tablet);
    await syncStores(tablet);
    await expectOpenDueDays(['2027-05-16']);
  });

  test('an ended series stays ended after later ticks on the other device', async () => {
    await changeOpenTask(phone, endTask);
    await completeOpenTask(tablet);
    await completeOpenTask(tablet);
    await expectOpenDueDays([]);
  });

  test('any order of changes and syncs leaves both with the same single open task', async () => {
    const changes = {
      tick: (store: TestStore) => completeOpenTask(store),
      tickAndUndo: async (store: TestStore) => (await completeOpenTask(store)).undo(),
      skip: (store: TestStore) => changeOpenTask(store, (writer, id) => skipTasks(writer, [id])),
      snooze: (store: TestStore) =>
        changeOpenTask(store, (writer, id) => snoozeTasks(writer, [id])),
      edit: (store: TestStore) => saveInterval(store, 10),
      sync: async (store: TestStore) => syncStores(store).then(() => store.run(repairSeries)),
    };
    const steps = fc.array(fc.tuple(fc.boolean(), fc.constantFrom(...Object.values(changes))), {
      maxLength: 8,
    });

    const property = fc.asyncProperty(steps, async (sequence) => {
      await Promise.all([phone.close(), tablet.close()]);
      await openDevices();
      await shareSchedule();
      for (const [index, [isPhone, change]] of sequence.entries()) {
        [phone, tablet].forEach((store) => store.setNow(`2027-05-09T12:0${index}`));
        await change(isPhone ? phone : tablet);
      }
      await syncAndRepair();
      const openTasks = await loadTaskSeries(phone.database, null);
      expect(openTasks).toHaveLength(1);
      expect(await loadTaskSeries(tablet.database, null)).toEqual(openTasks);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
