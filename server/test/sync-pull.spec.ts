import { MAX_PAGE_BYTE_COUNT } from '../src/sync/sync.service.js';
import { advanceClock } from './support/clock.js';
import { createWeight, createWeights, editRecord } from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();

it('gives a new account an empty page and the server time', async () => {
  const device = await client.signIn();
  advanceClock(0);
  expect(await device.pull()).toEqual({
    records: [],
    cursor: 0,
    hasMore: false,
    epoch: expect.any(String),
    serverTime: new Date().toISOString(),
  });
});

it('returns only what changed after the cursor', async () => {
  const device = await client.signIn();
  const weight = createWeight();
  await device.push(weight, createWeight());
  const { cursor } = await device.pull();
  await device.push(editRecord(weight, { grams: 5 }));
  expect(await device.pullAll(cursor)).toEqual([editRecord(weight, { grams: 5 })]);
});

it('keeps the cursor when nothing changed', async () => {
  const device = await client.signIn();
  await device.push(createWeight());
  const { cursor } = await device.pull();
  expect((await device.pull(cursor)).cursor).toBe(cursor);
});

describe('the epoch', () => {
  async function openAccount() {
    const device = await client.signIn();
    await device.push(createWeight());
    const pullEpoch = async (since: number, epoch: string) =>
      (await device.send('get', `/sync/pull?since=${since}&epoch=${epoch}`).expect(200)).body.epoch;
    return { ...(await device.pull()), pullEpoch };
  }

  it('stays for a cursor that the server issued', async () => {
    const { cursor, epoch, pullEpoch } = await openAccount();
    expect(await pullEpoch(cursor, epoch)).toBe(epoch);
  });

  it('changes for a cursor beyond the last sequence', async () => {
    const { cursor, epoch, pullEpoch } = await openAccount();
    expect(await pullEpoch(cursor + 1, epoch)).not.toBe(epoch);
  });

  it('changes only once for two devices with such a cursor', async () => {
    const { cursor, epoch, pullEpoch } = await openAccount();
    const newEpoch = await pullEpoch(cursor + 1, epoch);
    expect(await pullEpoch(cursor + 2, epoch)).toBe(newEpoch);
  });
});

it.each([
  { extraCount: 0, hasMore: false },
  { extraCount: 1, hasMore: true },
])('ends a page at 1,000 records when $extraCount more follow', async ({ extraCount, hasMore }) => {
  const device = await client.signIn();
  await device.push(...createWeights(1000));
  await device.push(...createWeights(extraCount));
  const page = await device.pull();
  expect([page.records.length, page.hasMore]).toEqual([1000, hasMore]);
});

it('splits large records over pages that are bounded in bytes', async () => {
  const device = await client.signIn();
  const weights = createWeights(25, { blob: 'x'.repeat(100_000) });
  await device.push(...weights);
  expect((await device.sendPull()).text.length).toBeLessThan(MAX_PAGE_BYTE_COUNT);
  expect(await device.pullAll()).toEqual(weights);
});

it('skips no record while eight writers push', async () => {
  const device = await client.signIn();
  const pulledIds = new Set<string>();
  let cursor = 0;
  let isPushing = true;

  async function pushBatches(batchSize: number) {
    for (let index = 0; index < 10; index++) await device.push(...createWeights(batchSize));
  }
  const writers = Promise.all([1, 1, 1, 1, 99, 99, 99, 99].map(pushBatches)).finally(
    () => (isPushing = false),
  );
  while (isPushing) {
    const page = await device.pull(cursor);
    for (const record of page.records) pulledIds.add(record.id);
    cursor = page.cursor;
  }
  await writers;
  for (const record of await device.pullAll(cursor)) pulledIds.add(record.id);

  expect(pulledIds.size).toBe(4000);
});

it.each([
  '',
  'since=',
  'since=-1',
  'since=1.5',
  'since=abc',
  'since=0x10',
  'since=1e30',
  'since=1&since=2',
])('refuses the query %j', async (query) => {
  const reply = await (await client.signIn()).send('get', `/sync/pull?${query}`).expect(400);
  expect(reply.body.message).toContain('since');
});
