import type { PhotoInput } from '@/domain/photos/photos';
import type { PreparedPhoto } from '@/services/camera';
import type { MediaLibrary } from '@/sync/media-library';

/**
 * Copies the photos' files into the library and passes them to `save`, which writes their records.
 * The files are deleted again when anything fails or `save` resolves to `false`.
 */
export async function importPhotos<Result>(
  media: MediaLibrary,
  photos: readonly PreparedPhoto[],
  save: (inputs: PhotoInput[]) => Promise<Result | false>,
): Promise<Result | false> {
  const assetIds: string[] = [];
  async function importFile(uri: string): Promise<string> {
    const assetId = await media.importFile(uri, 'image/jpeg');
    assetIds.push(assetId);
    return assetId;
  }

  let result: Result | false = false;
  try {
    const inputs: PhotoInput[] = [];
    for (const { uri, thumbnailUri, ...fields } of photos) {
      const remoteAssetId = await importFile(uri);
      inputs.push({ ...fields, remoteAssetId, thumbnailAssetId: await importFile(thumbnailUri) });
    }
    result = await save(inputs);
    return result;
  } finally {
    if (result === false) await media.discardFiles(assetIds);
  }
}
