import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { toFileName } from '@/utils/file-name';

import { deviceSharing } from '../device-sharing';

jest.mock('expo-sharing');

/** What `java.net.URI`, which expo-file-system uses on Android, accepts in a path. */
const JAVA_URI_PATTERN = /^(?:[\w.~!$&'()*+,;=:@/-]|%[\dA-F]{2})+$/;

async function createDocument(title: string) {
  const file = new File(Paths.document, 'asset.pdf');
  await file.write('%PDF');
  return { uri: file.uri, fileName: toFileName(title, 'pdf'), contentType: 'application/pdf' };
}

test('text opens the share sheet, with its title as the mail subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceSharing.shareText('Small rats: 7', 'Shopping list');

  expect(share).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Small rats: 7' }),
    expect.objectContaining({ subject: 'Shopping list' }),
  );
});

test('a file is shared under its title', async () => {
  await deviceSharing.shareFile(await createDocument('Zoë care sheet'));

  expect(new File(shareAsync.mock.lastCall[0]).name).toBe('Zoë care sheet.pdf');
});

test('a title of every ASCII character gives a URI that Android accepts', async () => {
  const characters = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code));

  await deviceSharing.shareFile(await createDocument(characters.join('').replace(/\w/g, '')));

  expect(shareAsync.mock.lastCall[0]).toMatch(JAVA_URI_PATTERN);
});

test('a file opens in the system’s viewer', async () => {
  const preview = jest.spyOn(File.prototype, 'preview');

  await deviceSharing.openFile(await createDocument('Permit'));

  expect(preview).toHaveBeenCalledWith({ mimeType: 'application/pdf' });
});
