import { issueOfferCodes } from '../src/billing/issue-offer-codes.js';
import { runWithConnection } from '../src/database/connection.js';
import { DAY_MS } from '../src/utils/duration.js';
import { advanceClock } from './support/clock.js';
import { dumpDatabase, testDatabaseUrl } from './support/database.js';
import type { Device } from './support/device.js';
import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();
let device: Device;
let code: string;

async function issueCode() {
  const codes = await runWithConnection(testDatabaseUrl, (executor) =>
    issueOfferCodes(executor, 1, 30),
  );
  return codes[0]!;
}

const redeemCode = (redeemer: Device, text: string) =>
  redeemer.send('post', '/billing/redeem').send({ code: text });
const getEntitlement = async () =>
  (await device.send('get', '/billing/entitlement').expect(200)).body;
const getFutureInstant = (dayCount: number) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString();

beforeEach(async () => {
  device = await client.signIn();
  code = await issueCode();
});

it('starts an account on the free tier', async () => {
  expect(await getEntitlement()).toMatchObject({ active: false, expiresAt: null });
});

it("grants the code's duration", async () => {
  advanceClock(0);
  const expected = {
    productId: 'scutebook.premium',
    active: true,
    expiresAt: getFutureInstant(30),
    source: 'offer_code',
  };
  await redeemCode(device, code).expect(200, expected);
  expect(await getEntitlement()).toEqual(expected);
});

it('adds a second code to the time that is left', async () => {
  advanceClock(0);
  await redeemCode(device, code);
  expect((await redeemCode(device, await issueCode())).body.expiresAt).toBe(getFutureInstant(60));
});

it('ends the entitlement at expiresAt', async () => {
  await redeemCode(device, code);
  advanceClock(30 * DAY_MS);
  expect((await getEntitlement()).active).toBe(false);
});

it('ignores case, spaces and hyphens', async () => {
  await redeemCode(device, ` ${code.toLowerCase().replaceAll('-', ' ')} `).expect(200);
});

it('repeats the reply when the same account redeems again', async () => {
  const { body } = await redeemCode(device, code);
  await redeemCode(device, code).expect(200, body);
});

it('refuses an unknown code', async () => {
  expect((await redeemCode(device, 'VALID').expect(400)).body.code).toBe('invalid_offer_code');
});

it('grants one of several accounts that redeem at once', async () => {
  const devices = await Promise.all([1, 2, 3, 4].map(() => client.signIn()));
  const replies = await Promise.all(devices.map((redeemer) => redeemCode(redeemer, code)));
  expect(replies.filter((reply) => reply.ok)).toHaveLength(1);
});

it('keeps a code spent after its account is deleted', async () => {
  await redeemCode(device, code);
  await device.send('delete', '/account').expect(204);
  await redeemCode(await client.signIn(), code).expect(400);
});

it('stores codes hashed', async () => {
  expect(await dumpDatabase()).not.toMatch(new RegExp(code.replaceAll('-', '-?')));
});
