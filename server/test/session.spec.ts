import { DAY_MS } from '../src/utils/duration.js';
import { advanceClock } from './support/clock.js';
import { dumpDatabase } from './support/database.js';
import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();

it('stores the token hashed', async () => {
  const device = await client.signIn();
  expect(await dumpDatabase()).not.toContain(device.session.token);
});

it.each([
  { dayCount: 89, status: 200 },
  { dayCount: 90, status: 401 },
])('answers $status to a token that is $dayCount days old', async ({ dayCount, status }) => {
  const device = await client.signIn();
  advanceClock(dayCount * DAY_MS);
  await device.sendPull().expect(status);
});

it('gives a refreshed token 90 new days', async () => {
  const device = await client.signIn();
  advanceClock(80 * DAY_MS);
  const successor = await device.refresh();
  advanceClock(80 * DAY_MS);
  await successor.sendPull().expect(200);
});

it('keeps the previous token valid while its successor is unused', async () => {
  const device = await client.signIn();
  await device.refresh();
  await device.sendPull().expect(200);
});

it('revokes the previous token at the first use of its successor', async () => {
  const device = await client.signIn();
  await (await device.refresh()).pull();
  await device.sendPull().expect(401);
});

it.each([0, 1])('accepts reply %i of a repeated refresh', async (replyIndex) => {
  const device = await client.signIn();
  const successors = [await device.refresh(), await device.refresh()];
  await successors[replyIndex]!.sendPull().expect(200);
});

it('accepts concurrent first uses of a successor', async () => {
  const successor = await (await client.signIn()).refresh();
  await Promise.all(Array.from({ length: 10 }, () => successor.sendPull().expect(200)));
});

it('revokes every token of the session at sign-out', async () => {
  const device = await client.signIn();
  const successor = await device.refresh();
  await device.send('post', '/auth/sign-out').expect(204);
  await device.sendPull().expect(401);
  await successor.sendPull().expect(401);
});

it("leaves the account's other devices signed in at sign-out", async () => {
  const phone = await client.signIn();
  const tablet = await client.signIn(phone.email);
  await phone.send('post', '/auth/sign-out').expect(204);
  await tablet.sendPull().expect(200);
});

it.each([
  ['post', '/auth/refresh'],
  ['post', '/auth/sign-out'],
  ['post', '/sync/push'],
  ['get', '/sync/pull?since=0'],
  ['post', '/media'],
  ['get', '/media/0198c0de-0000-7000-8000-000000000000'],
  ['delete', '/account'],
  ['post', '/insights'],
  ['get', '/billing/entitlement'],
  ['post', '/billing/redeem'],
] as const)('requires a token for %s %s', async (method, path) => {
  const reply = await client.http[method](path).expect(401);
  expect(reply.body.code).toBe('unauthorized');
});
