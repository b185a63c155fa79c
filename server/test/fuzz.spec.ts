import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import type { Response } from 'supertest';
import { errorReplySchema } from '../src/errors/error.schema.js';
import { recordDataSchemas } from '../src/records/record-data.schema.js';
import { createPhoto, createWeight, JPEG, PDF, quality, trend } from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();
const device = await client.signIn();

const options = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 150),
};

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom('\0', '\ud800', '\udfff', '\\', '"', "'", '%', '\r\n', 'a', '0', '🐍'),
  }),
  fc.constantFrom(
    '__proto__',
    'constructor',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59.999999Z',
    'x'.repeat(5000),
  ),
);
const value = fc.oneof(
  text,
  fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
  fc.dictionary(text, text),
);
const bytes = fc.uint8Array({ maxLength: 300 }).map((array) => Buffer.from(array));
const urlText = fc.oneof(
  text.map((part) => encodeURIComponent(part.toWellFormed())),
  fc.stringMatching(/^[%0-9a-fA-F&=[\]-]{1,20}$/),
);
const headerText = fc.string({ unit: 'grapheme-ascii' });

/** Replaces or adds one field of `valid`. */
function mutateObject(valid: object) {
  const key = fc.oneof(fc.constantFrom(...Object.keys(valid)), text);
  return fc.tuple(key, value).map(([name, replacement]) => ({ ...valid, [name]: replacement }));
}

function expectNoServerError(reply: Response) {
  expect(reply.status).toBeLessThan(500);
  if (!reply.ok) expect(errorReplySchema.parse(reply.body).statusCode).toBe(reply.status);
}

async function fuzzRequests<Input>(
  inputs: fc.Arbitrary<Input>,
  sendRequest: (input: Input) => PromiseLike<Response>,
) {
  await fc.assert(
    fc.asyncProperty(inputs, async (input) => expectNoServerError(await sendRequest(input))),
    options,
  );
}

const jsonBodies: [string, fc.Arbitrary<unknown>][] = [
  ['/auth/code', mutateObject({ email: 'fuzz@example.com' })],
  ['/auth/verify', mutateObject({ email: 'fuzz@example.com', code: '123456' })],
  ['/auth/refresh', value],
  ['/sync/push', fc.record({ records: fc.array(value) })],
  ['/media', mutateObject({ remoteAssetId: randomUUID(), file: '' })],
  [
    '/insights',
    fc.record(
      { quality: mutateObject(quality), trends: fc.array(mutateObject(trend)) },
      { requiredKeys: [] },
    ),
  ],
  ['/billing/redeem', mutateObject({ code: 'ABCD' })],
];

it.each(jsonBodies)('survives any JSON body at %s', async (path, bodies) => {
  await fuzzRequests(fc.oneof(bodies, value), (body) =>
    device.send('post', path).type('json').send(JSON.stringify(body)),
  );
});

it.each(jsonBodies)('survives any bytes and content type at %s', async (path) => {
  const prefix = fc.constantFrom(
    'application/json',
    'application/json; charset=',
    'multipart/form-data; boundary=',
    'multipart/',
    '',
  );
  await fuzzRequests(
    fc.tuple(prefix, fc.oneof(fc.constant(''), headerText), bytes),
    ([type, suffix, body]) =>
      device
        .send('post', path)
        .set('Content-Type', type + suffix)
        .serialize((content) => content)
        .send(body),
  );
});

it.each(['/sync/pull?since=', '/taxa?q=', '/media/', '/billing/entitlement?', '/health?', '/'])(
  'survives any text after %s',
  async (path) => {
    await fuzzRequests(urlText, (suffix) => device.send('get', path + suffix));
  },
);

it.each([
  ['post', '/auth/sign-out'],
  ['delete', '/account'],
] as const)('survives any Authorization header at %s %s', async (method, path) => {
  await fuzzRequests(fc.tuple(fc.constantFrom('Bearer ', ''), headerText), (parts) =>
    client.http[method](path).set('Authorization', parts.join('')).expect(401),
  );
});

it('survives any multipart upload', async () => {
  const signature = fc.constantFrom(
    JPEG,
    PDF,
    Buffer.from('89504e470d0a1a0a', 'hex'),
    Buffer.from('PK\x03\x04'),
    Buffer.alloc(0),
  );
  const fieldName = fc.oneof(
    fc.constantFrom('remoteAssetId', 'remoteAssetId[a]', 'file'),
    headerText.filter(Boolean),
  );
  await fuzzRequests(
    fc.tuple(signature, bytes, fieldName, fc.oneof(fc.uuid(), text)),
    ([head, tail, name, fieldValue]) =>
      device.upload(Buffer.concat([head, tail])).field(name, fieldValue),
  );
});

it('survives any record envelope', async () => {
  const typedRecord = fc.record({
    type: fc.constantFrom(...Object.keys(recordDataSchemas)),
    data: value,
  });
  const record = fc.oneof(
    mutateObject(createWeight()),
    typedRecord.map((fields) => ({ ...createWeight(), ...fields })),
  );
  await fuzzRequests(fc.array(record), (records) => device.sendPush(records).expect(200));
});

it.each([createWeight(), createPhoto()])(
  'either rejects a mutated $type or returns it exactly',
  async (valid) => {
    await fc.assert(
      fc.asyncProperty(mutateObject(valid.data!), async (data) => {
        const record = { ...valid, id: randomUUID(), data };
        if ((await device.push(record)).rejected.length > 0) return;
        // A repeated push is superseded by the stored version.
        expect((await device.push(record)).superseded).toEqual([
          JSON.parse(JSON.stringify(record)),
        ]);
      }),
      options,
    );
  },
);
