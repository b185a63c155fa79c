import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();
const device = await client.signIn();

const postJson = (path: string, body: string) => device.send('post', path).type('json').send(body);
const createPaddedBody = (byteCount: number) => JSON.stringify({ padding: 'x'.repeat(byteCount) });

it.each([
  ['malformed JSON', () => postJson('/sync/push', '{"records": ['), 400, 'invalid_request', /JSON/],
  ['a missing body', () => device.send('post', '/sync/push'), 400, 'invalid_request', /body/],
  [
    'a field of the wrong type',
    () => postJson('/sync/push', '{"records": 1}'),
    400,
    'invalid_request',
    /records/,
  ],
  [
    'corrupt compression',
    () => postJson('/auth/code', '{}').set('Content-Encoding', 'gzip'),
    400,
    'invalid_request',
    /./,
  ],
  ['a malformed path', () => device.send('get', '/media/%E0%A4'), 400, 'invalid_request', /decode/],
  ['an unknown route', () => device.send('get', '/animals'), 404, 'not_found', /animals/],
  [
    'a push above 32 MiB',
    () => postJson('/sync/push', createPaddedBody(32 * 1024 ** 2)),
    413,
    'payload_too_large',
    /too large/,
  ],
  [
    'another body above 100 KiB',
    () => postJson('/auth/code', createPaddedBody(102_400)),
    413,
    'payload_too_large',
    /too large/,
  ],
  [
    'an unknown charset',
    () => postJson('/auth/code', '{}').type('application/json; charset=koi8-r'),
    415,
    'unsupported_media_type',
    /charset/,
  ],
])('names the cause of %s', async (_name, sendRequest, statusCode, code, message) => {
  const reply = await sendRequest().expect(statusCode);
  expect(reply.body).toEqual({ statusCode, code, message: expect.stringMatching(message) });
});

it('refuses a multipart body that ends early', async () => {
  const part = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  await device
    .send('post', '/media')
    .type('multipart/form-data; boundary=x')
    .send(part)
    .expect(400);
});

it('rejects a record nested deeper than the call stack', async () => {
  const reply = await postJson(
    '/sync/push',
    `{"records": [${'['.repeat(100_000)}${']'.repeat(100_000)}]}`,
  ).expect(200);
  expect(reply.body.rejected).toHaveLength(1);
});
