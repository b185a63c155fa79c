import type { RecordStore } from '@/database/record-store';
import type { RecordWriter } from '@/database/record-writer';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import type { MediaLibrary } from '@/sync/media-library';

import type { AdvanceProgress, ProgressOptions } from '../progress';
import type { BackupArchive } from './backup-archive';
import { isFileOnDevice } from './backup-contents';
import { PAGE_PROGRESS_BYTE_COUNT } from './backup-format';
import type { CheckedBackup } from './check-backup';
import { compareRows } from './merge-records';

export interface RestoreOptions extends ProgressOptions {
  includesDeleted: boolean;
}

function getAssetIds({ manifest }: BackupArchive): string[] {
  return manifest.files.map(({ assetId }) => assetId);
}

async function mergePages(
  writer: RecordWriter,
  archive: BackupArchive,
  includesDeleted: boolean,
  advanceProgress: AdvanceProgress,
): Promise<number> {
  let restoredCount = 0;
  for (const { type, name } of archive.manifest.pages) {
    const rows = await archive.readPage(type, name);
    const { missing, newer, deleted } = await compareRows(writer.database, type, rows);
    const revived = includesDeleted ? deleted : [];
    await writer.restore(type, [...missing, ...newer]);
    // `save` stamps a record later than its tombstone, so it also returns on other devices.
    await writer.save(type, revived);
    restoredCount += missing.length + newer.length + revived.length;
    await advanceProgress(PAGE_PROGRESS_BYTE_COUNT);
  }
  return restoredCount;
}

/** The cleanup of unreferenced files can run before the records that refer to them commit. */
async function resetOrphanRetention(database: Database, archive: BackupArchive): Promise<void> {
  await database
    .updateTable('mediaFile')
    .set({ orphanedAt: null })
    .where('assetId', 'in', toSqlList(getAssetIds(archive)))
    .execute();
}

/** Also files that this device had uploaded, because a backup may be replacing lost ones. */
async function queueUploads(writer: RecordWriter, archive: BackupArchive): Promise<void> {
  await writer.database
    .updateTable('mediaFile')
    .set({ isUploaded: 0, rejectionReason: null })
    .where('assetId', 'in', toSqlList(getAssetIds(archive)))
    .execute();
  writer.changedTables.add('mediaFile').add('photo').add('document');
}

/**
 * Merges a backup into the account and resolves to the number of records written. Files are stored
 * first and all records commit together, so a failure or a cancellation changes nothing.
 */
export async function restoreBackup(
  { store, media }: { store: RecordStore; media: MediaLibrary },
  { archive }: CheckedBackup,
  options: RestoreOptions,
): Promise<number> {
  const advanceProgress = archive.trackProgress(options);
  await resetOrphanRetention(store.database, archive);
  const knownFiles = await store.database.selectFrom('mediaFile').selectAll().execute();
  const presentIds = new Set(
    knownFiles.filter((file) => isFileOnDevice(media, file)).map(({ assetId }) => assetId),
  );
  const addedIds: string[] = [];

  try {
    for (const { name, assetId, contentType } of archive.manifest.files) {
      if (!presentIds.has(assetId)) {
        addedIds.push(assetId);
        await media.storeFile(assetId, { bytes: await archive.readFile(name), contentType }, false);
      }
      await advanceProgress(archive.getByteCount(name));
    }
    const { result } = await store.write(async (writer) => {
      await queueUploads(writer, archive);
      return mergePages(writer, archive, options.includesDeleted, advanceProgress);
    });
    return result;
  } finally {
    // Keeps the files that a record now refers to. A failure leaves the rest to the next cleanup.
    await media.discardFiles(addedIds).catch(() => {});
  }
}
