import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { deviceCamera } from '../device-camera';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test('the library opens without a permission request', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceCamera.choosePhotos(1)).toEqual([]);
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('only the date is taken from the metadata of a picked image', async () => {
  const exif = {
    DateTimeOriginal: '2026:12:01 21:30:00',
    OffsetTimeOriginal: '+00:00',
    GPSLatitude: 51.4778,
  };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', exif }] });

  expect(await deviceCamera.choosePhotos(30)).toEqual([
    { uri: 'file:///a.heic', takenAt: '2026-12-01T21:30:00.000Z' },
  ]);
});

test('a denied camera permission is reported', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceCamera.requestPermission()).toBe(false);
});

describe('preparing a photo', () => {
  const image = { uri: 'file:///a.heic', takenAt: null };
  const release = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    ImageManipulator.manipulate.mockImplementation((_uri, { maxWidth }) => {
      const result = { uri: `file:///${maxWidth}.jpg`, width: maxWidth, height: maxWidth / 2 };
      return { release, renderAsync: async () => ({ release, saveAsync: async () => result }) };
    });
  });

  test('returns a photo and a thumbnail', async () => {
    expect(await deviceCamera.preparePhoto(image)).toEqual({
      uri: 'file:///2048.jpg',
      thumbnailUri: 'file:///720.jpg',
      width: 2048,
      height: 1024,
      takenAt: null,
    });
  });

  test('never decodes the original at full size', async () => {
    await deviceCamera.preparePhoto(image);

    expect(ImageManipulator.manipulate.mock.calls).toEqual([
      [image.uri, { maxWidth: 2048, maxHeight: 2048 }],
      ['file:///2048.jpg', { maxWidth: 720, maxHeight: 720 }],
    ]);
  });

  test('releases both contexts and both bitmaps', async () => {
    await deviceCamera.preparePhoto(image);

    expect(release).toHaveBeenCalledTimes(4);
  });
});
