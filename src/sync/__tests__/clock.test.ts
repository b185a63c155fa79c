import { openTestStore } from '@dev/testing/test-store';

import { loadSettings, saveSetting } from '@/domain/settings/settings';

import { loadSyncState } from '../sync-context';
import {
  interceptNextReply,
  loadName,
  loadOutbox,
  openSyncedDevices,
  renameAnimal,
} from './sync-fixture';

let server, phone, tablet, setNow, sync, animalId;

beforeEach(async () => {
  ({ server, phone, tablet, setNow, sync, animalId } = await openSyncedDevices());
});

it.each([
  ['ahead', '2027-05-10T12:00'],
  ['behind', '2027-05-08T12:00'],
])(
  'stamps with server time when the clock is a day %s before the first sync',
  async (_, localTime) => {
    const newDevice = await openTestStore(localTime);
    const id = await newDevice.addAnimal();
    await sync(newDevice);
    const errorMs = Date.parse(server.records.get(id).record.updatedAt) - server.getNow().getTime();
    expect(Math.abs(errorMs)).toBeLessThan(1000);
  },
);

it('lets the later setting win on a new device whose clock is a day behind', async () => {
  await phone.run((writer) => saveSetting(writer, 'weightUnit', 'kg'));
  await sync(phone);
  setNow('2027-05-09T13:00');
  const newDevice = await openTestStore('2027-05-08T13:00');
  await newDevice.run((writer) => saveSetting(writer, 'weightUnit', 'oz'));
  await sync(newDevice, phone);
  expect(await loadSettings(phone.database)).toMatchObject({ weightUnit: 'oz' });
});

it('corrects a stamp after clock_skew and pushes it in the same sync', async () => {
  phone.setNow('2027-05-10T12:00');
  await renameAnimal(phone, animalId, 'Basil');
  await sync(phone, tablet);
  expect(await loadName(tablet, animalId)).toBe('Basil');
  expect(await loadOutbox(phone)).toEqual([]);
});

it('corrects the stamp of a deletion', async () => {
  phone.setNow('2027-05-10T12:00');
  await phone.run((writer) => writer.remove('animal', [animalId]));
  await sync(phone, tablet);
  expect(await loadName(tablet, animalId)).toBeNull();
});

it('does not let a corrected offline edit overwrite a later one', async () => {
  phone.setNow('2027-05-10T13:00');
  await renameAnimal(phone, animalId, 'Earlier');
  setNow('2027-05-09T14:00');
  await renameAnimal(tablet, animalId, 'Later');
  setNow('2027-05-09T15:00');
  phone.setNow('2027-05-10T15:00');
  await sync(tablet, phone);
  expect(await loadName(phone, animalId)).toBe('Later');
});

it.each([
  ['was reset', '2027-05-09T12:00'],
  ['moved further ahead', '2027-05-20T12:00'],
])('keeps a skewed edit when the clock %s before the sync', async (_, localTime) => {
  phone.setNow('2027-05-10T12:00');
  await renameAnimal(phone, animalId, 'Basil');
  phone.setNow(localTime);
  await sync(phone, tablet);
  expect(await loadName(tablet, animalId)).toBe('Basil');
});

it('keeps the offset when a reply is handled an hour late', async () => {
  interceptNextReply(server, 'pullRecords', () => phone.setNow('2027-05-09T13:00'));
  await sync(phone);
  expect(await loadSyncState(phone.database)).toMatchObject({ clockOffsetMs: 0 });
});
