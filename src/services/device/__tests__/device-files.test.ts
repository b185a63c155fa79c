import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { deviceFiles } from '../device-files';

jest.mock('expo-document-picker');

test('a cancelled picker resolves to no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFiles()).toEqual([]);
});

test('a picked file may have no known type or size', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a', name: 'Permit' }] });

  expect(await deviceFiles.pickFiles()).toEqual([
    { uri: 'file:///a', name: 'Permit', contentType: '', byteCount: null },
  ]);
});

test('a file is read as a data URI', async () => {
  const file = new File(Paths.cache, 'photo.jpg');
  await file.write(new Uint8Array([255, 216, 255]));

  expect(await deviceFiles.readDataUri(file.uri, 'image/jpeg')).toBe('data:image/jpeg;base64,/9j/');
});
