import { loadRow } from '@/database/bulk-rows';
import type { RecordData, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import type { Database } from '@/database/tables';
import { createId } from '@/utils/id';

/** A photo whose files are in the media library. A `null` `takenAt` means now. */
export type PhotoInput = Omit<RecordData<'photo'>, 'animalId' | 'takenAt'> & {
  takenAt: string | null;
};

export interface PhotoGallery extends Pick<Row<'animal'>, 'id' | 'name' | 'coverPhotoId'> {
  /** Newest first. */
  photos: Row<'photo'>[];
}

export async function loadPhotoGallery(
  database: Database,
  animalId: string,
): Promise<PhotoGallery | null> {
  const animal = await loadRow(database, 'animal', animalId);
  if (!animal) return null;
  const photos = await database
    .selectFrom('photo')
    .selectAll()
    .where('animalId', '=', animalId)
    .orderBy('takenAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return { id: animal.id, name: animal.name, coverPhotoId: animal.coverPhotoId, photos };
}

/** The first of `inputs` becomes the cover if the animal has none, or if `isCover` is set. */
export async function addPhotos(
  writer: RecordWriter,
  animalId: string,
  inputs: readonly PhotoInput[],
  { isCover = false } = {},
): Promise<void> {
  const animal = await requireRow(writer.database, 'animal', animalId);
  const cover =
    animal.coverPhotoId && (await loadRow(writer.database, 'photo', animal.coverPhotoId));

  const now = writer.now.toISOString();
  const photos = inputs.map((input) => ({
    ...input,
    id: createId(),
    animalId,
    // A camera's clock can be ahead.
    takenAt: input.takenAt && input.takenAt < now ? input.takenAt : now,
  }));
  await writer.save('photo', photos);

  const [firstPhoto] = photos;
  if (firstPhoto && (isCover || !cover)) await setCoverPhoto(writer, animalId, firstPhoto.id);
}

export async function setCoverPhoto(
  writer: RecordWriter,
  animalId: string,
  coverPhotoId: string | null,
): Promise<void> {
  await writer.update('animal', [animalId], { coverPhotoId });
}

export async function changePhotoDate(
  writer: RecordWriter,
  photoId: string,
  takenAt: string,
): Promise<void> {
  await writer.update('photo', [photoId], { takenAt });
}

/** The newest remaining photo replaces a deleted cover. */
export async function deletePhoto(writer: RecordWriter, photoId: string): Promise<void> {
  const photo = await loadRow(writer.database, 'photo', photoId);
  if (!photo) return;
  await writer.remove('photo', [photoId]);

  const gallery = await loadPhotoGallery(writer.database, photo.animalId);
  if (gallery?.coverPhotoId === photoId) {
    await setCoverPhoto(writer, gallery.id, gallery.photos[0]?.id ?? null);
  }
}
