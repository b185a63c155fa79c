import { ApiError } from '@/api/api-error';
import { buildAnimal } from '@/domain/animals/animal-actions';
import { deriveId } from '@/utils/id';

import { interceptNextReply, loadName, openSyncedDevices, renameAnimal } from './sync-fixture';

const id = deriveId('hatchling', 'egg');
let server, phone, tablet, sync, setNow;

beforeEach(async () => {
  ({ server, phone, tablet, sync, setNow } = await openSyncedDevices());
});

function generateAnimal(store, name) {
  return store.write((writer) =>
    writer.save('animal', [buildAnimal(id, { name }, writer.now)], { isCreateOnly: true }),
  );
}

async function loadSyncedNames() {
  await sync(phone, tablet, phone);
  return [await loadName(phone, id), await loadName(tablet, id)];
}

function syncWithLostReply(store) {
  interceptNextReply(server, 'pushRecords', () => Promise.reject(new ApiError('unreachable')));
  return sync(store).catch(() => {});
}

describe('when the tablet generated the same record earlier', () => {
  beforeEach(async () => {
    await generateAnimal(tablet, 'Tablet');
    setNow('2027-05-09T13:00');
  });

  it("keeps the tablet's edited version", async () => {
    await renameAnimal(tablet, id, 'Ash');
    await sync(tablet);
    await (await generateAnimal(phone, 'Phone')).undo();
    expect(await loadSyncedNames()).toEqual(['Ash', 'Ash']);
  });

  it("keeps the tablet's unedited version", async () => {
    await sync(tablet);
    await (await generateAnimal(phone, 'Phone')).undo();
    expect(await loadSyncedNames()).toEqual(['Tablet', 'Tablet']);
  });

  it("keeps the tablet's version that reaches the server after the Undo", async () => {
    await (await generateAnimal(phone, 'Phone')).undo();
    expect(await loadSyncedNames()).toEqual(['Tablet', 'Tablet']);
  });

  it("keeps the tablet's version that replaced the phone's before the Undo", async () => {
    const { undo } = await generateAnimal(phone, 'Phone');
    await sync(tablet, phone);
    await undo();
    expect(await loadSyncedNames()).toEqual(['Tablet', 'Tablet']);
  });

  it("keeps the tablet's version when the phone generates the record again", async () => {
    await sync(tablet);
    await (await generateAnimal(phone, 'Phone')).undo();
    await generateAnimal(phone, 'Again');
    expect(await loadSyncedNames()).toEqual(['Tablet', 'Tablet']);
  });
});

it('deletes a version that has synced', async () => {
  const { undo } = await generateAnimal(phone, 'Phone');
  await sync(phone, tablet);
  await undo();
  expect(await loadSyncedNames()).toEqual([null, null]);
});

it('deletes a version whose push lost its reply', async () => {
  const { undo } = await generateAnimal(phone, 'Phone');
  await syncWithLostReply(phone);
  await undo();
  expect(await loadSyncedNames()).toEqual([null, null]);
});

it('deletes a version whose stamp sync has corrected', async () => {
  phone.setNow('2027-05-10T12:00');
  const { undo } = await generateAnimal(phone, 'Phone');
  await sync(phone);
  await undo();
  expect(await loadSyncedNames()).toEqual([null, null]);
});

it('replaces the undone version when the record is generated again', async () => {
  const { undo } = await generateAnimal(phone, 'First');
  await sync(phone);
  await undo();
  await generateAnimal(phone, 'Second');
  expect(await loadSyncedNames()).toEqual(['Second', 'Second']);
});
