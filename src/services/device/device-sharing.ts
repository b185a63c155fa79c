import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createId } from '@/utils/id';

import type { SharedFile, Sharing } from '../sharing';

/** Each share has its own cache directory, because the receiving app may read the file late. */
function createCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared', createId());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

async function copyToCache({ uri, fileName }: SharedFile): Promise<File> {
  const copy = createCacheFile(fileName);
  await new File(uri).copy(copy);
  return copy;
}

export const deviceSharing: Sharing = {
  async shareText(text, title) {
    await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
  },
  async shareFile(file) {
    const copy = await copyToCache(file);
    await shareAsync(copy.uri, { mimeType: file.contentType, dialogTitle: file.fileName });
  },
  async shareContent({ content, fileName, contentType }) {
    const file = createCacheFile(fileName);
    await file.write(content);
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
  },
  async openFile(file) {
    const copy = await copyToCache(file);
    await copy.preview({ mimeType: file.contentType });
  },
};
