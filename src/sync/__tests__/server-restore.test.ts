import { ApiError } from '@/api/api-error';

import {
  interceptNextReply,
  loadName,
  openSyncedDevices,
  renameAnimal,
  saveNotes,
} from './sync-fixture';

let server, phone, tablet, sync, setNow, animalId, restoreBackup;

beforeEach(async () => {
  ({ server, phone, tablet, sync, setNow, animalId } = await openSyncedDevices());
  restoreBackup = server.createBackup();
  setNow('2027-05-09T13:00');
});

it('sends a record that the backup lacks', async () => {
  const id = await phone.addAnimal({ name: 'Clover' });
  await sync(phone);
  restoreBackup();
  await sync(phone, tablet);
  expect(await loadName(tablet, id)).toBe('Clover');
});

it('sends a record that it had pulled from a device that never returns', async () => {
  const id = await phone.addAnimal({ name: 'Clover' });
  await sync(phone, tablet);
  restoreBackup();
  await sync(tablet);
  expect(server.records.get(id).record.data.name).toBe('Clover');
});

it('sends a deletion that the backup lacks', async () => {
  await phone.run((writer) => writer.remove('animal', [animalId]));
  await sync(phone);
  restoreBackup();
  await sync(phone, tablet);
  expect(await loadName(tablet, animalId)).toBeNull();
});

it('sends an edit that the backup lacks', async () => {
  await renameAnimal(phone, animalId, 'Basil');
  await sync(phone);
  restoreBackup();
  await sync(phone, tablet);
  expect(await loadName(tablet, animalId)).toBe('Basil');
});

it('does not overwrite an edit made after the restore', async () => {
  await renameAnimal(phone, animalId, 'Before');
  await sync(phone);
  restoreBackup();
  setNow('2027-05-09T14:00');
  await renameAnimal(tablet, animalId, 'After');
  await sync(tablet, phone);
  expect(await loadName(phone, animalId)).toBe('After');
});

it('pulls a change whose sequence is below its old cursor', async () => {
  await saveNotes(phone, 5);
  await sync(phone);
  restoreBackup();
  const id = await tablet.addAnimal({ name: 'Clover' });
  await sync(tablet, phone);
  expect(await loadName(phone, id)).toBe('Clover');
});

it('pushes nothing that the backup holds', async () => {
  restoreBackup();
  const pushRecords = jest.spyOn(server, 'pushRecords');
  await sync(phone);
  expect(pushRecords).not.toHaveBeenCalled();
});

it('resumes an interrupted recovery without pushing what the backup holds', async () => {
  const id = await phone.addAnimal();
  await sync(phone);
  restoreBackup();
  interceptNextReply(server, 'pullRecords', () =>
    interceptNextReply(server, 'pullRecords', () => Promise.reject(new ApiError('unreachable'))),
  );
  await sync(phone).catch(() => {});
  const pushRecords = jest.spyOn(server, 'pushRecords');

  await sync(phone);

  expect(pushRecords.mock.calls.map(([records]) => records)).toMatchObject([[{ id }]]);
});
