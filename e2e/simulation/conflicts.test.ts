import { expect, test } from '@playwright/test';

import { loadRow } from '@/database/bulk-rows';
import { requireRow } from '@/database/require-row';
import { createAnimal, updateAnimal } from '@/domain/animals/animal-actions';
import { deleteAnimal } from '@/domain/animals/animal-deletion';
import { logWeight } from '@/domain/care/weight-actions';
import { completeTask } from '@/domain/tasks/complete-task';
import { createTasks } from '@/domain/tasks/task-actions';
import { loadTaskSeries } from '@/domain/tasks/task-queries';
import { loadTimeline } from '@/domain/timeline/timeline';
import { toCalendarDate } from '@/utils/calendar-date';

import { createDevices, syncDevices, type Device } from './device';
import { loadServerSnapshot } from './snapshot';

let phone: Device, tablet: Device, animalId: string;

test.beforeEach(async () => {
  [phone, tablet] = createDevices();
  for (const device of [phone, tablet]) await device.launch();
  animalId = (await phone.store.write((writer) => createAnimal(writer, { name: 'Atlas' }))).result;
  await syncDevices(phone, tablet);
});

test.describe('an animal that is deleted while another device logs to it', () => {
  let undoDeletion: () => Promise<void>;

  async function loadHistory({ store }: Device) {
    const filter = { animalId: null, type: null, firstDay: null, lastDay: null };
    return (await loadTimeline(store.database, null, filter)).items;
  }

  test.beforeEach(async () => {
    const dueOn = toCalendarDate(new Date());
    await tablet.store.write((writer) =>
      createTasks(writer, { type: 'mist', title: 'Mist', dueOn, repeatDays: 1 }, [{ animalId }]),
    );
    await syncDevices(tablet, phone);
    undoDeletion = (await phone.store.write((writer) => deleteAnimal(writer, animalId))).undo;
    await tablet.store.write(async (writer) => {
      await logWeight(writer, { animalId, date: writer.now.toISOString(), grams: 93.5 });
      for (const { id } of await loadTaskSeries(writer.database, null))
        await completeTask(writer, id);
    });
    await syncDevices(phone, tablet, phone);
  });

  test('stays deleted', async () => {
    expect(await loadRow(tablet.store.database, 'animal', animalId)).toBeNull();
  });

  test('shows no record in the history', async () => {
    expect([await loadHistory(phone), await loadHistory(tablet)]).toEqual([[], []]);
  });

  test('leaves no open task', async () => {
    expect(await loadTaskSeries(tablet.store.database, null)).toEqual([]);
  });

  test("returns with the other device's records on Undo", async () => {
    await undoDeletion();

    expect((await loadHistory(phone)).map(({ type }) => type).sort()).toEqual(['note', 'weight']);
  });
});

test('an edit keeps a field that only a newer app knows', async () => {
  const { id, updatedAt, ...fields } = await requireRow(tablet.store.database, 'animal', animalId);
  const data = { ...fields, microchipNumber: '985' };
  await tablet.api.pushRecords([{ id, type: 'animal', updatedAt: new Date().toISOString(), data }]);
  await phone.sync();

  await phone.store.write((writer) => updateAnimal(writer, animalId, { name: 'Basil' }));
  await phone.sync();

  expect((await loadServerSnapshot(tablet.api)).get(animalId)?.data).toMatchObject({
    name: 'Basil',
    microchipNumber: '985',
  });
});
