import {
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { deviceCamera } from '../device-camera';

jest.mock('expo-image-picker');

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
