import { File, Paths } from 'expo-file-system';

import type { MediaDirectory } from '@/sync/media-directory';
import { createId } from '@/utils/id';

import { openMediaDirectory } from '../media-directory';

const BYTES = new Uint8Array([255, 216, 255]);

let directory: MediaDirectory;

beforeEach(async () => {
  directory = await openMediaDirectory(createId());
  await directory.writeFile('a.jpg', BYTES, 'image/jpeg');
});

test('a file is stored outside the cache', () => {
  expect(directory.getUri('a.jpg').startsWith(Paths.document.uri)).toBe(true);
});

test('copying a file resolves to its size', async () => {
  expect(await directory.copyFile(directory.getUri('a.jpg'), 'b.jpg')).toBe(BYTES.length);
});

test('a missing file cannot be uploaded', () => {
  expect(directory.getFormFile('missing.jpg', 'image/jpeg')).toBeNull();
});

test('deleting a missing file has no effect', async () => {
  await expect(directory.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('deleting all files leaves those of another account', async () => {
  await (await openMediaDirectory(createId())).deleteAll();

  expect(new File(directory.getUri('a.jpg')).exists).toBe(true);
});
