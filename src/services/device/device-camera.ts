import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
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

/**
 * The image is downsampled while it is decoded, and never enlarged: at full size, a 200 MP photo
 * takes 800 MB. Encoding from pixels drops all metadata, including the location.
 */
async function encodeJpeg(sourceUri: string, maxSide: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxSide, maxHeight: maxSide });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A batch of photos cannot wait for garbage collection.
  image.release();
  context.release();
  return result;
}

async function preparePhoto({ uri: sourceUri, takenAt }: PickedImage): Promise<PreparedPhoto> {
  const { uri, width, height } = await encodeJpeg(sourceUri, PHOTO_MAX_SIDE);
  const thumbnail = await encodeJpeg(uri, THUMBNAIL_MAX_SIDE);
  return { uri, thumbnailUri: thumbnail.uri, width, height, takenAt };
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
