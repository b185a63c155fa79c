import type { RandomAccessFile } from '@/domain/backup/zip-reader';
import type { WriteBytes } from '@/domain/export/zip-writer';

import type { FileDescription } from './sharing';

export interface OpenFile extends RandomAccessFile {
  close(): void;
}

/** Files that are too large to hold in memory. */
export interface FileStreams {
  /** Opens the share sheet with what `writeContent` wrote. If that rejects, no file remains. */
  shareStream(
    description: FileDescription,
    writeContent: (write: WriteBytes) => Promise<unknown>,
  ): Promise<void>;
  /** `close` also deletes the picker's copy. */
  openPickedFile(uri: string): Promise<OpenFile>;
}
