import { readdir } from 'node:fs/promises';
import { AccountService } from '../src/accounts/account.service.js';
import { dumpDatabase } from './support/database.js';
import { createWeight, createWeights, JPEG } from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { app, client, mediaDirectory, mediaStorage } = await startSharedServer();

async function createAccountWithData() {
  const device = await client.signIn();
  const weight = createWeight();
  await device.push(weight);
  return { device, weight, assetId: await device.storeAsset(JPEG) };
}

it('leaves nothing in the database', async () => {
  const { device, weight } = await createAccountWithData();
  await device.send('delete', '/account').expect(204);
  const dump = await dumpDatabase();
  expect([device.accountId, device.email, weight.id].filter((text) => dump.includes(text))).toEqual(
    [],
  );
});

it('leaves nothing on the media volume', async () => {
  const { device } = await createAccountWithData();
  await device.send('delete', '/account').expect(204);
  expect(await readdir(mediaDirectory)).not.toContain(device.accountId);
});

it('removes the media later when the volume fails during the deletion', async () => {
  const { device } = await createAccountWithData();
  vi.spyOn(mediaStorage, 'deleteAccountFiles').mockRejectedValueOnce(new Error('EIO'));
  await device.send('delete', '/account').expect(204);
  await app.get(AccountService).retryMediaDeletions();
  expect(await readdir(mediaDirectory)).not.toContain(device.accountId);
});

it('signs the other devices out', async () => {
  const phone = await client.signIn();
  const tablet = await client.signIn(phone.email);
  await phone.send('delete', '/account').expect(204);
  await tablet.sendPull().expect(401);
});

it('leaves nothing of writes that race with the deletion', async () => {
  const device = await client.signIn();
  const createWrites = () => [
    device.sendPush(createWeights(50)),
    device.upload(JPEG),
    device.send('post', '/auth/refresh'),
  ];
  const replies = await Promise.all([
    ...createWrites(),
    device.send('delete', '/account').expect(204),
    ...createWrites(),
  ]);
  expect(replies.filter((reply) => reply.serverError)).toEqual([]);
  expect(await dumpDatabase()).not.toContain(device.accountId);
  expect(await readdir(mediaDirectory)).not.toContain(device.accountId);
});

it("keeps another account's records and media", async () => {
  const { device, weight, assetId } = await createAccountWithData();
  await (await client.signIn()).send('delete', '/account').expect(204);
  expect(await device.pullAll()).toEqual([weight]);
  await device.download(assetId).expect(200);
});

it('gives the address a new account at its next sign-in', async () => {
  const device = await client.signIn();
  await device.send('delete', '/account').expect(204);
  expect((await client.signIn(device.email)).accountId).not.toBe(device.accountId);
});
