import { RECORD_TYPES } from '@/database/record-types';
import type { Database } from '@/database/tables';
import type { MediaLibrary } from '@/sync/media-library';

import { PAGE_ROW_COUNT, visitPages } from '../export/record-pages';
import { ZipWriter, type Bytes, type WriteBytes } from '../export/zip-writer';
import { trackProgress, type ProgressOptions } from '../progress';
import { isFileOnDevice, loadBackupContents, sumByteCounts } from './backup-contents';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MANIFEST_NAME,
  PAGE_PROGRESS_BYTE_COUNT,
  type Manifest,
} from './backup-format';

export interface BackupSource {
  database: Database;
  media: MediaLibrary;
  readBytes(uri: string): Promise<Bytes>;
  now: Date;
}

function encodeJson(value: unknown): Bytes {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Writes every record, photo and document as a ZIP, holding one page or file at a time. */
export async function createBackup(
  { database, media, readBytes, now }: BackupSource,
  writeBytes: WriteBytes,
  options: ProgressOptions = {},
): Promise<Manifest> {
  const contents = await loadBackupContents(database);
  const files = contents.files.filter((file) => isFileOnDevice(media, file));
  const pageCount = Object.values(contents.recordCounts).reduce(
    (sum, count) => sum + Math.ceil(count / PAGE_ROW_COUNT),
    0,
  );
  const advanceProgress = trackProgress(
    pageCount * PAGE_PROGRESS_BYTE_COUNT + sumByteCounts(files),
    options,
  );
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    pages: [],
    files: [],
    missingFileCount: contents.missingFileCount + contents.files.length - files.length,
  };
  const zip = new ZipWriter(writeBytes);

  for (const type of RECORD_TYPES) {
    await visitPages(database, { type }, async (rows) => {
      const name = `records/${type}-${manifest.pages.length + 1}.json`;
      await zip.addFile(name, encodeJson(rows));
      manifest.pages.push({ name, type });
      await advanceProgress(PAGE_PROGRESS_BYTE_COUNT);
    });
  }
  for (const { assetId, fileName, contentType, byteCount } of files) {
    const name = `files/${fileName}`;
    await zip.addFile(name, await readBytes(media.directory.getUri(fileName)));
    manifest.files.push({ name, assetId, contentType });
    await advanceProgress(byteCount);
  }
  await zip.addFile(MANIFEST_NAME, encodeJson(manifest));
  await zip.close();
  return manifest;
}
