import { File, FileMode } from 'expo-file-system';

import type { FileStreams } from '../file-streams';
import { createShareFile, openShareSheet } from './share-cache';

export const deviceFileStreams: FileStreams = {
  async shareStream(description, writeContent) {
    const file = createShareFile(description.fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    } catch (error) {
      file.delete();
      throw error;
    }
    await openShareSheet(file, description);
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
