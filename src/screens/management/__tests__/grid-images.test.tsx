import { screen } from '@testing-library/react-native';

import { addPhotos } from '@/domain/photos/photos';
import { MediaLibrary } from '@/sync/media-library';
import { createId } from '@/utils/id';
import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { GalleryScreen } from '../../photos/gallery-screen';
import { ManagementScreen } from '../management-screen';

const ANIMAL_COUNT = 100;
const getUri = jest.spyOn(MediaLibrary.prototype, 'getUri');

let store;
let animalId;
let thumbnailIds;

beforeEach(async () => {
  store = await openTestStore();
  thumbnailIds = Array.from({ length: ANIMAL_COUNT }, () => createId());
  for (const [index, thumbnailAssetId] of thumbnailIds.entries()) {
    animalId = await store.addAnimal({ name: `Juniper ${index + 1}` });
    const takenAt = store.getNow().toISOString();
    const photo = { thumbnailAssetId, remoteAssetId: createId(), width: 4, height: 3, takenAt };
    await store.run((writer) => addPhotos(writer, animalId, [photo]));
  }
  getUri.mockClear();
});

const getRequestedIds = () => [...new Set(getUri.mock.calls.flat())];

async function renderGrid() {
  await renderScreen(ManagementScreen, { store });
  await screen.findByText('Juniper 1');
}

test('the animal grid loads thumbnails only', async () => {
  await renderGrid();

  expect(getRequestedIds()).toContain(thumbnailIds[0]);
  expect(thumbnailIds).toEqual(expect.arrayContaining(getRequestedIds()));
});

test('the animal grid loads no image for a card far below the screen', async () => {
  await renderGrid();

  expect(getRequestedIds()).not.toContain(thumbnailIds.at(-1));
});

test('the gallery loads thumbnails only', async () => {
  await renderScreen(GalleryScreen, { store, params: { id: animalId } });
  await screen.findByText('Cover photo');

  expect(getRequestedIds()).toEqual([thumbnailIds.at(-1)]);
});
