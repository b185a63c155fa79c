import { createId } from '@/utils/id';
import { openTestStore } from '@dev/testing/test-store';

import { loadRow, loadRows } from '../bulk-rows';
import { MissingRecordError } from '../record-writer';

let store;
let animalId;

beforeEach(async () => {
  store = await openTestStore('2027-05-09T12:00Z');
  animalId = await store.addAnimal({ name: 'Juniper' });
});

const loadAnimal = () => loadRow(store.database, 'animal', animalId);
const renameAnimal = (name) =>
  store.write((writer) => writer.update('animal', [animalId], { name }));
const removeAnimal = () => store.write((writer) => writer.remove('animal', [animalId]));

describe('write', () => {
  test('queues the saved version in the outbox', async () => {
    expect(await loadRows(store.database, 'outbox', [animalId])).toMatchObject([
      { type: 'animal', updatedAt: '2027-05-09T12:00:00.000Z', isCreateOnly: 0 },
    ]);
  });

  test('stores nothing when one record of the action is invalid', async () => {
    const write = store.write(async (writer) => {
      await writer.update('animal', [animalId], { name: 'Atlas' });
      await writer.save('weight', [
        { id: createId(), animalId, date: writer.now.toISOString(), grams: 0 },
      ]);
    });

    await expect(write).rejects.toThrow('grams');
    expect((await loadAnimal()).name).toBe('Juniper');
  });

  test('refuses to update a record that does not exist', async () => {
    await removeAnimal();

    await expect(renameAnimal('Atlas')).rejects.toThrow(MissingRecordError);
  });

  test('reports the changed tables', async () => {
    const listener = jest.fn();
    store.subscribe(listener);

    await renameAnimal('Atlas');

    expect(listener).toHaveBeenCalledWith(new Set(['animal', 'outbox']));
  });

  test('keeps text that looks like SQL or JSON as text', async () => {
    await renameAnimal(`["'); drop table animal; --"]`);

    expect((await loadAnimal()).name).toBe(`["'); drop table animal; --"]`);
  });

  test('returns an array field as an array', async () => {
    const gene = {
      name: 'Clown',
      locus: 'Clown',
      inheritance: 'recessive',
      copyCount: 1,
      probabilityPercent: 100,
    };
    await store.write((writer) => writer.update('animal', [animalId], { genes: [gene] }));

    expect((await loadAnimal()).genes).toEqual([gene]);
  });
});

describe('a create-only save', () => {
  const setting = { id: createId(), key: 'weightUnit', value: 'oz' };
  const saveCreateOnly = () =>
    store.write((writer) => writer.save('setting', [setting], { isCreateOnly: true }));
  const loadFlag = async () =>
    (await loadRows(store.database, 'outbox', [setting.id]))[0].isCreateOnly;

  test('is flagged in the outbox', async () => {
    await saveCreateOnly();

    expect(await loadFlag()).toBe(1);
  });

  test('loses the flag when the record is edited', async () => {
    await saveCreateOnly();

    await store.write((writer) => writer.update('setting', [setting.id], { value: 'kg' }));

    expect(await loadFlag()).toBe(0);
  });

  test('names the undone version that it replaces', async () => {
    await (await saveCreateOnly()).undo();

    await saveCreateOnly();

    expect(await loadRows(store.database, 'outbox', [setting.id])).toMatchObject([
      { isCreateOnly: 1, replacesSince: store.getNow().toISOString() },
    ]);
  });

  test('is not flagged while a deletion of the record is pending', async () => {
    await saveCreateOnly();
    await store.write((writer) => writer.remove('setting', [setting.id]));

    await saveCreateOnly();

    expect(await loadFlag()).toBe(0);
  });
});

describe('stamps', () => {
  test('advance when the device clock goes back', async () => {
    store.setNow('2027-05-01T12:00Z');

    await renameAnimal('Atlas');

    expect((await loadAnimal()).updatedAt).toBe('2027-05-09T12:00:00.001Z');
  });

  test('follow the server clock', async () => {
    await store.database.updateTable('syncState').set({ clockOffsetMs: 60_000 }).execute();

    await renameAnimal('Atlas');

    expect((await loadAnimal()).updatedAt).toBe('2027-05-09T12:01:00.000Z');
  });

  test('of a restored record are later than its tombstone', async () => {
    await (await removeAnimal()).undo();

    expect((await loadAnimal()).updatedAt).toBe('2027-05-09T12:00:00.002Z');
  });
});

describe('undo', () => {
  test('restores the values from before the action', async () => {
    const commit = await store.write(async (writer) => {
      await writer.update('animal', [animalId], { name: 'Atlas' });
      await writer.update('animal', [animalId], { name: 'Olive' });
    });

    await commit.undo();

    expect((await loadAnimal()).name).toBe('Juniper');
  });

  test('replaces a created record with a tombstone', async () => {
    const id = createId();
    const commit = await store.write((writer) =>
      writer.save('setting', [{ id, key: 'weightUnit', value: 'oz' }]),
    );

    await commit.undo();

    expect(await loadRow(store.database, 'setting', id)).toBeNull();
    expect(await loadRows(store.database, 'tombstone', [id])).toHaveLength(1);
  });

  test('of a deletion removes the tombstone', async () => {
    await (await removeAnimal()).undo();

    expect(await loadRows(store.database, 'tombstone', [animalId])).toEqual([]);
  });
});
