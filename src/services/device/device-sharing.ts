import { File } from 'expo-file-system';
import { Share } from 'react-native';

import type { SharedFile, Sharing } from '../sharing';
import { createShareFile, openShareSheet } from './share-cache';

/** The copy carries the name that the recipient sees. */
async function copyToCache({ uri, fileName }: SharedFile): Promise<File> {
  const copy = createShareFile(fileName);
  await new File(uri).copy(copy);
  return copy;
}

export const deviceSharing: Sharing = {
  async shareText(text, title) {
    await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
  },
  async shareFile(file) {
    await openShareSheet(await copyToCache(file), file);
  },
  async openFile(file) {
    const copy = await copyToCache(file);
    await copy.preview({ mimeType: file.contentType });
  },
};
