import type { PhotoInput } from '@/domain/photos/photos';
import type { PreparedPhoto } from '@/services/camera';
import type { MediaLibrary } from '@/sync/media-library';

/** Copies a photo's files into the library. Call it only when the record is about to be saved. */
export async function importPhoto(media: MediaLibrary, photo: PreparedPhoto): Promise<PhotoInput> {
  const { uri, thumbnailUri, ...fields } = photo;
  return {
    ...fields,
    remoteAssetId: await media.importFile(uri, 'image/jpeg'),
    thumbnailAssetId: await media.importFile(thumbnailUri, 'image/jpeg'),
  };
}
