import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStreams } from '../file-streams';

/** The receiving app may still be uploading a recent export. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Each export has a directory named by its time. A backup is large, so old ones are deleted. */
function createExportDirectory(): Directory {
  const parent = new Directory(Paths.cache, 'exports');
  const directory = new Directory(parent, String(Date.now()));
  directory.create({ intermediates: true });
  for (const sibling of parent.list()) {
    if (Number(sibling.name) < Date.now() - EXPORT_RETENTION_MS) sibling.delete();
  }
  return directory;
}

export const deviceFileStreams: FileStreams = {
  async shareStream({ fileName, contentType }, writeContent) {
    const directory = createExportDirectory();
    const file = new File(directory, fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    } catch (error) {
      directory.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
  },

  async openPickedFile(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      read(offset, byteCount) {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      close() {
        handle.close();
        if (file.exists) file.delete();
      },
    };
  },
};
