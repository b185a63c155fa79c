import { randomUUID } from 'node:crypto';
import { MaintenanceService } from '../src/maintenance/maintenance.service.js';
import { DAY_MS } from '../src/utils/duration.js';
import { dumpDatabase, queryDatabase } from './support/database.js';
import type { Device } from './support/device.js';
import {
  createPhoto,
  createTombstone,
  createWeight,
  JPEG,
  shiftRecord,
} from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { app, client, mediaStorage } = await startSharedServer();
let device: Device;

beforeAll(() => queryDatabase('truncate accounts, records cascade'));
beforeEach(async () => {
  device = await client.signIn();
});

function runMaintenanceOnDay(dayIndex: number) {
  return app.get(MaintenanceService).deleteExpiredData(new Date(Date.now() + dayIndex * DAY_MS));
}

describe('deleted records', () => {
  async function deleteWeight() {
    const note = randomUUID();
    const weight = createWeight({ note });
    await device.push(weight, createTombstone(weight));
    return { note, tombstone: createTombstone(weight) };
  }

  it('keeps the data for 30 days from its arrival, whatever its stamp', async () => {
    const { note } = await deleteWeight();
    await runMaintenanceOnDay(29);
    expect(await dumpDatabase()).toContain(note);
  });

  it('erases the data after 30 days and keeps the tombstone', async () => {
    const { note, tombstone } = await deleteWeight();
    await runMaintenanceOnDay(31);
    expect(await dumpDatabase()).not.toContain(note);
    expect(await device.pullAll()).toEqual([tombstone]);
  });

  it('never erases a live record', async () => {
    const weight = createWeight();
    await device.push(weight);
    await runMaintenanceOnDay(31);
    expect(await device.pullAll()).toEqual([weight]);
  });
});

describe('media', () => {
  async function storePhoto(field = 'remoteAssetId') {
    const assetId = await device.storeAsset(JPEG);
    const photo = createPhoto({ [field]: assetId });
    await device.push(photo);
    return { assetId, photo };
  }

  it('keeps an unreferenced asset for 30 days', async () => {
    const assetId = await device.storeAsset(JPEG);
    await runMaintenanceOnDay(29);
    await device.download(assetId).expect(200);
  });

  it('deletes the file of an unreferenced asset after 30 days', async () => {
    const id = await device.storeAsset(JPEG);
    await runMaintenanceOnDay(31);
    expect(await mediaStorage.hasFile({ accountId: device.accountId, id })).toBe(false);
  });

  it.each(['remoteAssetId', 'thumbnailAssetId'])(
    'keeps an asset that %s refers to',
    async (field) => {
      const { assetId } = await storePhoto(field);
      for (const dayIndex of [31, 32, 80]) await runMaintenanceOnDay(dayIndex);
      await device.download(assetId).expect(200);
    },
  );

  it("counts the 30 days from the record's deletion", async () => {
    const { assetId, photo } = await storePhoto();
    await runMaintenanceOnDay(40);
    await device.push(createTombstone(photo));
    for (const dayIndex of [41, 70]) await runMaintenanceOnDay(dayIndex);
    await device.download(assetId).expect(200);
    await runMaintenanceOnDay(72);
    await device.download(assetId).expect(404);
  });

  it('keeps the asset of a record that was restored', async () => {
    const { assetId, photo } = await storePhoto();
    await device.push(createTombstone(photo));
    await runMaintenanceOnDay(1);
    await device.push(shiftRecord(photo, 2));
    await runMaintenanceOnDay(40);
    await device.download(assetId).expect(200);
  });

  it("ignores another account's reference", async () => {
    const assetId = await device.storeAsset(JPEG);
    await (await client.signIn()).push(createPhoto({ remoteAssetId: assetId }));
    await runMaintenanceOnDay(31);
    await device.download(assetId).expect(404);
  });
});

it.each(['sessions', 'sign_in_codes', 'rate_limits'])('deletes expired %s', async (table) => {
  await client.requestCode(device.email);
  await runMaintenanceOnDay(91);
  expect(await queryDatabase(`table ${table}`)).toEqual([]);
});
