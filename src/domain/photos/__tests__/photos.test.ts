import { MissingRecordError } from '@/database/record-writer';
import { createId } from '@/utils/id';
import { openTestStore } from '@dev/testing/test-store';

import { addPhotos, changePhotoDate, deletePhoto, loadPhotoGallery } from '../photos';

const MAY_1 = '2027-05-01T19:00:00.000Z';
const MAY_2 = '2027-05-02T19:00:00.000Z';
const MAY_3 = '2027-05-03T19:00:00.000Z';

let store;
let animalId;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal();
});

function addPhotosTakenAt(dates, options) {
  const files = { remoteAssetId: createId(), thumbnailAssetId: createId(), width: 4, height: 3 };
  const inputs = dates.map((takenAt) => ({ ...files, takenAt }));
  return store.run((writer) => addPhotos(writer, animalId, inputs, options));
}

const loadGallery = () => loadPhotoGallery(store.database, animalId);
const loadDates = async () => (await loadGallery()).photos.map((photo) => photo.takenAt);

async function loadCover() {
  const { photos, coverPhotoId } = await loadGallery();
  return photos.find((photo) => photo.id === coverPhotoId);
}

async function deleteCover() {
  const { id } = await loadCover();
  return store.write((writer) => deletePhoto(writer, id));
}

test('the first photo becomes the cover, and later ones leave it', async () => {
  await addPhotosTakenAt([MAY_1, MAY_2]);
  await addPhotosTakenAt([MAY_3]);

  expect((await loadCover()).takenAt).toBe(MAY_1);
});

test('a photo added as the cover replaces the cover and keeps the old photo', async () => {
  await addPhotosTakenAt([MAY_1]);
  await addPhotosTakenAt([MAY_2], { isCover: true });

  expect((await loadCover()).takenAt).toBe(MAY_2);
  expect(await loadDates()).toEqual([MAY_2, MAY_1]);
});

test('a new photo replaces a cover that another device deleted', async () => {
  animalId = await store.addAnimal({ coverPhotoId: createId() });
  await addPhotosTakenAt([MAY_1]);

  expect((await loadCover()).takenAt).toBe(MAY_1);
});

test.each([null, '2031-01-01T00:00:00.000Z'])('a photo taken at %s is dated now', async (date) => {
  await addPhotosTakenAt([date]);

  expect(await loadDates()).toEqual([store.getNow().toISOString()]);
});

test('photos cannot be added to a deleted animal', async () => {
  animalId = createId();

  await expect(addPhotosTakenAt([MAY_1])).rejects.toBeInstanceOf(MissingRecordError);
});

test('a changed date reorders the gallery', async () => {
  await addPhotosTakenAt([MAY_1, MAY_2]);
  const { id } = await loadCover();

  await store.run((writer) => changePhotoDate(writer, id, MAY_3));

  expect((await loadGallery()).photos[0].id).toBe(id);
});

test('the newest remaining photo replaces a deleted cover', async () => {
  await addPhotosTakenAt([MAY_1, MAY_3, MAY_2]);

  await deleteCover();

  expect((await loadCover()).takenAt).toBe(MAY_3);
});

test('deleting the only photo leaves no cover', async () => {
  await addPhotosTakenAt([MAY_1]);

  await deleteCover();

  expect((await loadGallery()).coverPhotoId).toBeNull();
});

test('Undo restores a deleted cover', async () => {
  await addPhotosTakenAt([MAY_1, MAY_2]);

  await (await deleteCover()).undo();

  expect((await loadCover()).takenAt).toBe(MAY_1);
});
