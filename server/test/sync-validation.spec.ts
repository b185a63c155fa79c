import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../src/utils/duration.js';
import { createWeight, createWeights, editRecord, shiftRecord } from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();

function createFutureWeight(offsetMs: number) {
  return { ...createWeight(), updatedAt: new Date(Date.now() + offsetMs).toISOString() };
}

it.each([
  ['a weight of zero', createWeight({ grams: 0 }), /^data\.grams:/],
  ['a missing field', createWeight({ date: undefined }), /^data\.date:/],
  ['an impossible date', createWeight({ date: '2026-02-30T10:00:00Z' }), /^data\.date:/],
  ['an unknown type', { ...createWeight(), type: 'spaceship' }, /^type:/],
  ['an id that is no UUID', { ...createWeight(), id: '7' }, /^id:/],
  ['absent data', { ...createWeight(), data: undefined }, /^data:/],
  ['the year 0000', { ...createWeight(), updatedAt: '0000-01-01T00:00:00Z' }, /^updatedAt:/],
  ['NUL in a string', createWeight({ note: 'a\0b' }), /^data\.note:.*NUL/],
  ['a lone surrogate in an unknown field', createWeight({ tags: ['\ud800'] }), /^data\.tags\.0:/],
  ['NUL in a key', createWeight({ 'a\0b': 1 }), /^data:.*key/],
  ['a lone surrogate in a key', createWeight({ '\udc00': 1 }), /^data:.*key/],
  ['deep nesting', createWeight({ tree: JSON.parse('['.repeat(50) + ']'.repeat(50)) }), /nested/],
  ['a very long array', createWeight({ tags: Array(1001).fill(0) }), /^data\.tags:/],
  ['data above the size limit', createWeight({ blob: 'x'.repeat(131_072) }), /^data: larger/],
  ['a stamp an hour ahead', createFutureWeight(60 * MINUTE_MS), /^clock_skew$/],
  ['null in place of a record', null, /expected object/],
])('rejects %s alone and stores the rest of its batch', async (_name, record, reason) => {
  const device = await client.signIn();
  const [before, after] = createWeights(2);
  const reply = await device.push(before, record, after);
  expect(reply.rejected).toEqual([{ index: 1, reason: expect.stringMatching(reason) }]);
  expect(await device.pullAll()).toEqual([before, after]);
});

it('rejects a number that overflows a double', async () => {
  const device = await client.signIn();
  const body = JSON.stringify({ records: [createWeight({ size: 'HUGE' })] }).replace(
    '"HUGE"',
    '1e999',
  );
  const reply = await device.send('post', '/sync/push').type('json').send(body);
  expect(reply.body.rejected[0].reason).toMatch(/^data\.size:/);
});

it('rejects a version that exceeds the size limit only after the merge', async () => {
  const device = await client.signIn();
  const weight = createWeight();
  await device.push({ ...weight, data: { ...weight.data, first: 'x'.repeat(100_000) } });
  const reply = await device.push(editRecord(weight, { second: 'x'.repeat(100_000) }));
  expect(reply.rejected[0]?.reason).toMatch(/^data: larger/);
});

it('accepts a stamp four minutes ahead', async () => {
  const device = await client.signIn();
  expect((await device.push(createFutureWeight(4 * MINUTE_MS))).rejected).toEqual([]);
});

it('stores ids and references in lower case', async () => {
  const device = await client.signIn();
  const animalId = randomUUID();
  const weight = createWeight({ animalId: animalId.toUpperCase() });
  await device.push({ ...weight, id: weight.id.toUpperCase() });
  expect(await device.pullAll()).toMatchObject([{ id: weight.id, data: { animalId } }]);
});

it("keeps a keeper's text as text", async () => {
  const device = await client.signIn();
  const weight = createWeight({ note: `🐍 '); drop table records; -- \\u0000 "$1" <b>é</b>\n` });
  await device.push(weight);
  expect(await device.pullAll()).toEqual([weight]);
});

it('accepts an empty batch', async () => {
  expect(await (await client.signIn()).push()).toEqual({ rejected: [], superseded: [] });
});

it('accepts a full batch of the longest notes', async () => {
  const device = await client.signIn();
  onTestFinished(() => device.send('delete', '/account').then(() => undefined));
  const reply = await device.push(...createWeights(1000, { note: '蛇'.repeat(10_000) }));
  expect(reply.rejected).toEqual([]);
});

it('refuses a batch of 1,001 records', async () => {
  const reply = await (await client.signIn()).sendPush(createWeights(1001)).expect(400);
  expect(reply.body.message).toMatch(/records.*1000/);
});

it('returns every millisecond of updatedAt exactly', async () => {
  const device = await client.signIn();
  const weights = createWeights(1000).map(shiftRecord);
  await device.push(...weights);
  expect(await device.pullAll()).toEqual(weights);
});
