import { randomUUID } from 'node:crypto';
import { SyncService } from '../src/sync/sync.service.js';
import { DAY_MS } from '../src/utils/duration.js';
import { createTombstone, createWeight, editRecord, JPEG } from './support/fixtures.js';
import { startTestServer } from './support/test-server.js';

const createLargeWeight = () => createWeight({ note: 'x'.repeat(3000) });

/** Signs in to an account that has room for one large weight and one JPEG, and stores both. */
async function fillAccount() {
  const { app, client } = await startTestServer({
    storageLimits: { recordByteCount: 5000, mediaByteCount: JPEG.length },
  });
  const device = await client.signIn();
  const weight = createLargeWeight();
  await device.push(weight);
  return { app, device, weight, assetId: await device.storeAsset(JPEG) };
}

it('refuses a push above the record limit and stores none of it', async () => {
  const { device, weight } = await fillAccount();
  const reply = await device.sendPush([createWeight(), createLargeWeight()]).expect(413);
  expect(reply.body.code).toBe('storage_limit_exceeded');
  expect(await device.pullAll()).toEqual([weight]);
});

it('counts an edited record once', async () => {
  const { device, weight } = await fillAccount();
  await device.sendPush([editRecord(weight, { grams: 121 })]).expect(200);
});

it("frees the space of a deleted record's data when it is erased", async () => {
  const { app, device, weight } = await fillAccount();
  await device.push(createTombstone(weight));
  await app.get(SyncService).eraseDeletedData(device.accountId, new Date(Date.now() + DAY_MS));
  await device.sendPush([createLargeWeight()]).expect(200);
});

it('refuses an upload above the media limit', async () => {
  const { device } = await fillAccount();
  expect((await device.upload(JPEG, randomUUID())).body.code).toBe('storage_limit_exceeded');
});

it('accepts a retried upload at the media limit', async () => {
  const { device, assetId } = await fillAccount();
  await device.upload(JPEG, assetId).expect(201);
});
