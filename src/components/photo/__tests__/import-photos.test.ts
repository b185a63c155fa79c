import { addPhotos } from '@/domain/photos/photos';
import { MediaLibrary } from '@/sync/media-library';
import { createMemoryMediaDirectory } from '@dev/testing/memory-media-directory';
import { openTestStore } from '@dev/testing/test-store';

import { importPhotos } from '../import-photos';

const uri = 'data:image/jpeg;base64,AAAA';
const photo = { uri, thumbnailUri: uri, width: 4, height: 3, takenAt: null };

let store;
let files;
let media;

beforeEach(async () => {
  store = await openTestStore();
  files = new Map();
  media = await MediaLibrary.open(store.database, createMemoryMediaDirectory(files));
});

test('a saved photo keeps its file and its thumbnail', async () => {
  const animalId = await store.addAnimal();

  await importPhotos(media, [photo], (inputs) =>
    store.run((writer) => addPhotos(writer, animalId, inputs)),
  );

  expect(files.size).toBe(2);
});

test('a declined save leaves no file', async () => {
  await importPhotos(media, [photo], async () => false);

  expect(files.size).toBe(0);
});

test('a failed save leaves no file', async () => {
  const result = importPhotos(media, [photo], () => Promise.reject(new Error('disk is full')));

  await expect(result).rejects.toThrow('disk is full');
  expect(files.size).toBe(0);
});
