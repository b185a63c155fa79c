import { syncStores } from '@dev/testing/sync-stores';
import { openTestStore } from '@dev/testing/test-store';

import { ApiError } from '@/api/api-error';
import { loadRow } from '@/database/bulk-rows';
import { createId } from '@/utils/id';

import { loadSyncState } from '../sync-context';
import {
  interceptNextReply,
  loadName,
  openSyncedDevices,
  renameAnimal,
  saveNotes,
} from './sync-fixture';

let server, phone, tablet, sync, animalId;

beforeEach(async () => {
  ({ server, phone, tablet, sync, animalId } = await openSyncedDevices());
});

async function countNotes(store) {
  return (await store.database.selectFrom('note').select('id').execute()).length;
}

function storeOnServer(type, data) {
  const record = { id: createId(), type, updatedAt: '2027-05-01T00:00:00.000Z', data };
  return server.pushRecords([record]);
}

it('stores the same row as the device that wrote it', async () => {
  const genes = [
    {
      name: 'Clown',
      locus: 'clown',
      inheritance: 'recessive',
      copyCount: 1,
      probabilityPercent: 50,
    },
  ];
  const id = await phone.addAnimal({ name: '["Ñandú"] 🐍', hatchDate: '2026-12-01', genes });
  await sync(phone, tablet);
  expect(await loadRow(tablet.database, 'animal', id)).toEqual(
    await loadRow(phone.database, 'animal', id),
  );
});

it('reports the changed tables once for many pages', async () => {
  server.pageSize = 2;
  await saveNotes(phone, 9);
  await sync(phone);
  const listener = jest.fn();
  tablet.subscribe(listener);
  await sync(tablet);
  expect(listener.mock.calls).toEqual([[new Set(['note'])]]);
});

it('resumes after the last stored page', async () => {
  server.pageSize = 2;
  await saveNotes(phone, 5);
  await sync(phone);
  interceptNextReply(server, 'pullRecords', () =>
    interceptNextReply(server, 'pullRecords', () => Promise.reject(new ApiError('unreachable'))),
  );
  await sync(tablet).catch(() => {});
  expect(await countNotes(tablet)).toBe(2);
  await sync(tablet);
  expect(await countNotes(tablet)).toBe(5);
});

it('stores neither the records nor the cursor of a page that fails', async () => {
  const { cursor } = await loadSyncState(tablet.database);
  await storeOnServer('note', { text: 'Valid' });
  await storeOnServer('weight', { grams: 'not a number' });
  await expect(sync(tablet)).rejects.toThrow('cannot store TEXT');
  expect(await countNotes(tablet)).toBe(0);
  expect(await loadSyncState(tablet.database)).toMatchObject({ cursor });
});

it('skips a type that it does not know', async () => {
  await storeOnServer('quarantine', { days: 30 });
  await storeOnServer('note', { text: 'Known' });
  await sync(tablet);
  expect(await countNotes(tablet)).toBe(1);
});

it('ignores a field that it does not know', async () => {
  await storeOnServer('note', { text: 'Known', mood: 'calm' });
  await sync(tablet);
  expect(await countNotes(tablet)).toBe(1);
});

it('leaves a row alone that was edited while the page was in flight', async () => {
  await renameAnimal(phone, animalId, 'Remote');
  await sync(phone);
  interceptNextReply(server, 'pullRecords', () => renameAnimal(tablet, animalId, 'Local'));
  await sync(tablet);
  expect(await loadName(tablet, animalId)).toBe('Local');
});

it('gives two test stores the same records through syncStores', async () => {
  const [first, second] = [await openTestStore(), await openTestStore('2027-06-01T12:00')];
  const id = await second.addAnimal({ name: 'Clover' });
  await syncStores(first, second);
  expect(await loadName(first, id)).toBe('Clover');
});
