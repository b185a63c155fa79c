import { RECORD_TYPES } from '@/database/record-types';
import type { Database, MediaFile } from '@/database/tables';
import type { MediaLibrary } from '@/sync/media-library';
import { countMissingFiles, REFERENCED_ASSET_IDS } from '@/sync/media-queries';

import { countRows, type RecordCounts } from '../export/record-pages';

export interface BackupContents {
  recordCounts: RecordCounts;
  /** The files that records refer to. */
  files: MediaFile[];
  /** Files that have not been downloaded to this device yet. */
  missingFileCount: number;
}

export async function loadBackupContents(database: Database): Promise<BackupContents> {
  const selections = RECORD_TYPES.map((type) => ({ type }));
  return {
    recordCounts: await countRows(database, selections),
    files: await database
      .selectFrom('mediaFile')
      .selectAll()
      .where('assetId', 'in', REFERENCED_ASSET_IDS)
      .execute(),
    missingFileCount: await countMissingFiles(database),
  };
}

export function isFileOnDevice(media: MediaLibrary, file: MediaFile): boolean {
  return media.directory.getFormFile(file.fileName, file.contentType) !== null;
}

export function sumByteCounts(files: { byteCount: number }[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}
