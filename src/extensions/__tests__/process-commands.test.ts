import { syncStores } from '@dev/testing/sync-stores';
import { openTestStore, type TestStore } from '@dev/testing/test-store';
import { sql } from 'kysely';

import { deleteAnimal } from '@/domain/animals/animal-deletion';
import { loadSettings } from '@/domain/settings/settings';
import {
  addFeeding,
  addTask,
  completeOpenTask,
  getOpenDueDays,
  loadFeedings,
} from '@/domain/tasks/__tests__/task-fixture';
import '@/i18n';
import { createId } from '@/utils/id';

import { processCommands } from '../process-commands';
import { dismissRejectedCommand, loadRejectedCommands } from '../receipts';
import { ACCOUNT_ID, buildCommand, buildWeightCommand } from './command-fixture';

let store: TestStore;
let animalId: string;

beforeEach(async () => {
  store = await openTestStore('2027-05-09T12:00');
  animalId = await store.addAnimal();
});

const deliver = (...commands: string[]) => processCommands(store, ACCOUNT_ID, commands);
const loadWeights = () => store.database.selectFrom('weight').selectAll().execute();
const toInstant = (localTime: string) => new Date(localTime).toISOString();

describe('repeated delivery', () => {
  test('a command delivered twice applies once', async () => {
    const command = buildCommand({ type: 'logFeeding', animalId, accepted: 'eaten' });
    await deliver(command, command);
    await deliver(command);
    expect(await loadFeedings(store)).toHaveLength(1);
  });

  test('a command whose acknowledgement was lost gets the same receipt again', async () => {
    const command = buildWeightCommand(animalId);
    const { receipts } = await deliver(command);
    expect(await deliver(command)).toEqual({ receipts, appliedCount: 0, errors: [] });
  });

  test('a repeat does not restore a record that the keeper deleted', async () => {
    const command = buildWeightCommand(animalId);
    await deliver(command);
    const ids = (await loadWeights()).map(({ id }) => id);
    await store.run((writer) => writer.remove('weight', ids));
    await deliver(command);
    expect(await loadWeights()).toEqual([]);
  });

  test('a repeat on a new phone keeps the edit of the record', async () => {
    const command = buildWeightCommand(animalId);
    await deliver(command);
    const ids = (await loadWeights()).map(({ id }) => id);
    await store.run((writer) => writer.update('weight', ids, { grams: 102 }));
    const oldStore = store;
    store = await openTestStore();
    await syncStores(oldStore, store);
    await deliver(command);
    expect(await loadWeights()).toMatchObject([{ grams: 102 }]);
  });

  test('a command whose receipt cannot be stored writes nothing and stays unsettled', async () => {
    await loadRejectedCommands(store.database);
    await sql`create trigger fullDisk before insert on commandReceipt
      begin select raise(abort, 'database or disk is full'); end`.execute(store.database);
    const { receipts, errors } = await deliver(buildWeightCommand(animalId));
    expect([receipts.length, errors.length]).toEqual([0, 1]);
    expect(await loadWeights()).toEqual([]);
  });
});

describe('time', () => {
  test('a command delivered a day late keeps its own time', async () => {
    store.setNow('2027-05-10T12:00');
    await deliver(buildWeightCommand(animalId));
    expect(await loadWeights()).toMatchObject([{ date: toInstant('2027-05-09T11:00') }]);
  });

  test('a late tick sets the next task from the day of the tick', async () => {
    const taskId = await addTask(store, { repeatDays: 3 });
    store.setNow('2027-05-10T12:00');
    await deliver(buildCommand({ type: 'completeTask', taskId }));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-12']);
  });

  test('a time in the future becomes the time of delivery', async () => {
    await deliver(buildWeightCommand(animalId, { createdAt: '2030-01-01T00:00:00Z' }));
    expect(await loadWeights()).toMatchObject([{ date: toInstant('2027-05-09T12:00') }]);
  });
});

describe('a feeding', () => {
  let fields: object;

  beforeEach(async () => {
    await addFeeding(store, animalId, '2027-05-02T18:00');
    const taskId = await addTask(store, { type: 'feed', repeatDays: 7 }, { animalId });
    fields = { type: 'logFeeding', animalId, taskId, accepted: 'eaten' };
  });

  test.each(['eaten', 'refused'])('repeats the last meal as %s', async (accepted) => {
    await deliver(buildCommand({ ...fields, accepted }));
    expect((await loadFeedings(store))[1]).toMatchObject({ foodLabel: 'Small rat', accepted });
  });

  test.each(['eaten', 'refused'])('that was %s completes the feed task', async (accepted) => {
    await deliver(buildCommand({ ...fields, accepted }));
    expect(await getOpenDueDays(store)).toEqual(['2027-05-16']);
  });

  test('ticked on the watch and on the phone is one meal', async () => {
    await completeOpenTask(store);
    await deliver(buildCommand(fields));
    expect(await loadFeedings(store)).toHaveLength(2);
  });

  test('is kept when a meal on a later day has closed its task', async () => {
    store.setNow('2027-05-11T12:00');
    await completeOpenTask(store);
    await deliver(buildCommand(fields));
    expect(await loadFeedings(store)).toHaveLength(3);
  });
});

test('a weight in ounces is stored in grams, and the unit setting stays', async () => {
  await deliver(buildWeightCommand(animalId, { value: 2, unit: 'oz' }));
  expect(await loadWeights()).toMatchObject([{ grams: 56.699 }]);
  expect(await loadSettings(store.database)).toMatchObject({ weightUnit: 'g' });
});

describe('rejection', () => {
  test.each([
    ['a negative weight', { value: -1 }, /couldn’t read/],
    ['a weight over the limit', { value: 5000, unit: 'kg' }, /couldn’t read/],
    ['an unknown type', { type: 'logShed' }, /couldn’t read/],
    ['another version', { version: 2 }, /couldn’t read/],
    ['another account', { accountId: createId() }, /another account/],
    ['a deleted animal', { animalId: createId() }, /animal has been deleted/],
    ['a deleted task', { type: 'completeTask', taskId: createId() }, /task has been deleted/],
  ])('%s changes nothing and is explained', async (_name, fields, expectedReason) => {
    const { receipts } = await deliver(buildWeightCommand(animalId, fields));
    expect(await loadWeights()).toEqual([]);
    expect(receipts[0]?.rejectionReason).toMatch(expectedReason);
    expect(await loadRejectedCommands(store.database)).toMatchObject(receipts);
  });

  test('rejected commands do not block the next one', async () => {
    const deletedId = await store.addAnimal({ name: 'Basil' });
    await store.run((writer) => deleteAnimal(writer, deletedId));
    const result = await deliver('{', buildWeightCommand(deletedId), buildWeightCommand(animalId));
    expect(result.receipts).toHaveLength(3);
    expect(await loadWeights()).toMatchObject([{ animalId }]);
  });

  test('a dismissed rejection does not return with a repeat', async () => {
    const command = buildWeightCommand(createId());
    await deliver(command);
    await store.run((writer) => dismissRejectedCommand(writer, JSON.parse(command).id));
    await deliver(command);
    expect(await loadRejectedCommands(store.database)).toEqual([]);
  });
});
