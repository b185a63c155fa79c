import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { parseExifDate } from '@/domain/photos/exif-date';

import type { Camera, PickedImage, PreparedPhoto } from '../camera';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };
const PHOTO_MAX_SIDE = 2048;
/** Fills a grid card on a 3x screen. */
const THUMBNAIL_MAX_SIDE = 720;
const JPEG_QUALITY = 0.8;

function toPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: parseExifDate(exif) }));
}

/** Encoding from pixels drops all metadata, including the location. It never enlarges. */
async function encodeJpeg(source: ImageRef, maxSide: number): Promise<ImageResult> {
  const scale = Math.min(1, maxSide / Math.max(source.width, source.height));
  const context = ImageManipulator.manipulate(source).resize({
    width: Math.max(1, Math.round(source.width * scale)),
    height: Math.max(1, Math.round(source.height * scale)),
  });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result;
}

async function preparePhoto({ uri, takenAt }: PickedImage): Promise<PreparedPhoto> {
  // The decoded size follows the orientation tag, which the picker's reported size may not.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const photo = await encodeJpeg(original, PHOTO_MAX_SIDE);
  const thumbnail = await encodeJpeg(original, THUMBNAIL_MAX_SIDE);
  // A decoded photo takes about 50 MB, so a batch cannot wait for garbage collection.
  original.release();
  context.release();

  const { width, height } = photo;
  return { uri: photo.uri, thumbnailUri: thumbnail.uri, width, height, takenAt };
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  openSystemSettings: openSettings,
  takePhoto: async () => toPickedImages(await launchCameraAsync(PICKER_OPTIONS)),
  async choosePhotos(selectionLimit) {
    const options = { allowsMultipleSelection: selectionLimit > 1, selectionLimit };
    return toPickedImages(await launchImageLibraryAsync({ ...PICKER_OPTIONS, ...options }));
  },
  preparePhoto,
};
