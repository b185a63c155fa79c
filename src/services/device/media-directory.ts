import { Directory, File, Paths } from 'expo-file-system';

import type { MediaDirectory } from '@/sync/media-directory';

/** In the documents directory, because the system may empty a cache before a file is uploaded. */
export async function openMediaDirectory(accountId: string): Promise<MediaDirectory> {
  const directory = new Directory(Paths.document, 'media', accountId);
  directory.create({ idempotent: true, intermediates: true });
  // Read once: `getUri` runs for every card of a list, and each `File` is a native object.
  const directoryUri = directory.uri;
  const getUri = (fileName: string): string => Paths.join(directoryUri, fileName);

  return {
    getUri,
    async copyFile(sourceUri, fileName) {
      await new File(sourceUri).copy(new File(getUri(fileName)));
      return new File(getUri(fileName)).size;
    },
    writeFile: (fileName, bytes) => new File(getUri(fileName)).write(bytes),
    getFormFile(fileName, contentType) {
      const uri = getUri(fileName);
      return new File(uri).exists ? { uri, name: fileName, type: contentType } : null;
    },
    async deleteFile(fileName) {
      const file = new File(getUri(fileName));
      if (file.exists) file.delete();
    },
    deleteAll: async () => directory.delete(),
  };
}
