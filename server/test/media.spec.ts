import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { MAX_MEDIA_BYTE_COUNT } from '../src/media/media.schema.js';
import type { Device } from './support/device.js';
import { JPEG, PDF } from './support/fixtures.js';
import { startSharedServer } from './support/test-server.js';

const { client, mediaDirectory, mediaStorage } = await startSharedServer();
const id = randomUUID();
let device: Device;

beforeEach(async () => {
  device = await client.signIn();
});

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

it.each([
  ['image/jpeg', JPEG],
  ['image/png', PNG],
  ['image/webp', Buffer.from('RIFF\x1a\0\0\0WEBPVP8L\r\0\0\0')],
  ['image/heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['application/pdf', PDF],
])('detects %s from the content and returns the same bytes', async (contentType, content) => {
  const reply = await device.download(await device.storeAsset(content)).responseType('blob');
  expect([reply.type, reply.body]).toEqual([contentType, content]);
});

it.each([
  ['HTML', '<html><script></script></html>'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['GIF', 'GIF89a\x01\0\x01\0'],
  ['an empty file', ''],
])('refuses %s that is declared as JPEG', async (_name, content) => {
  const reply = await device.upload(Buffer.from(content)).expect(415);
  expect(reply.body.code).toBe('unsupported_media_type');
});

it("echoes the device's id in lower case", async () => {
  await device.upload(JPEG, id.toUpperCase()).expect(201, { remoteAssetId: id });
});

it('refuses an id that is no UUID', async () => {
  const reply = await device.upload(JPEG, '../escape').expect(400);
  expect(reply.body.message).toContain('remoteAssetId');
});

it('refuses a form without a file', async () => {
  const reply = await device.send('post', '/media').field({ remoteAssetId: id }).expect(400);
  expect(reply.body.message).toContain('file');
});

it.each([
  { byteCount: MAX_MEDIA_BYTE_COUNT, status: 201 },
  { byteCount: MAX_MEDIA_BYTE_COUNT + 1, status: 413 },
])('answers $status to $byteCount bytes', async ({ byteCount, status }) => {
  await device.upload(Buffer.concat([JPEG], byteCount)).expect(status);
});

it('stores one copy of a retried upload', async () => {
  await Promise.all([1, 2, 3].map(() => device.upload(JPEG, id).expect(201)));
  expect(await readdir(path.join(mediaDirectory, device.accountId))).toEqual([id]);
});

it('keeps the first content of an id', async () => {
  await device.upload(JPEG, id);
  await device.upload(PDF, id);
  await device.download(id).expect('Content-Type', 'image/jpeg').expect(JPEG);
});

it("answers 404 for another account's asset", async () => {
  await device.upload(JPEG, id);
  await (await client.signIn()).download(id).expect(404);
});

it("never overwrites another account's asset with the same id", async () => {
  await device.upload(JPEG, id);
  await (await client.signIn()).upload(PDF, id).expect(201);
  await device.download(id).expect(JPEG);
});

it('forbids caching, so that a 404 does not outlive a late upload', async () => {
  await device.download(id).expect(404).expect('Cache-Control', 'no-store');
});

it('stores an asset again whose file is missing', async () => {
  await device.upload(JPEG, id);
  await rm(path.join(mediaDirectory, device.accountId, id));
  await device.download(id).expect(404);
  await device.upload(JPEG, id);
  await device.download(id).expect(JPEG);
});

describe('when the volume is full', () => {
  beforeEach(() => {
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(mediaStorage, 'writeFile').mockRejectedValueOnce(error);
  });

  it('names the cause and records no asset', async () => {
    expect((await device.upload(JPEG, id).expect(507)).body.code).toBe('storage_full');
    await device.download(id).expect(404);
  });

  it('accepts the retry once there is space', async () => {
    await device.upload(JPEG, id).expect(507);
    await device.upload(JPEG, id).expect(201);
    await device.download(id).expect(JPEG);
  });
});
