import type { Database } from '@/database/tables';

import type { ProgressOptions } from '../progress';
import type { RecordCounts } from '../export/record-pages';
import { BackupArchive } from './backup-archive';
import { PAGE_PROGRESS_BYTE_COUNT } from './backup-format';
import { compareRows, type MergeOutcome } from './merge-records';
import type { RandomAccessFile } from './zip-reader';

export interface CheckedBackup {
  archive: BackupArchive;
  recordCounts: RecordCounts;
  outcomeCounts: Record<MergeOutcome, number>;
}

/** Reads and validates the whole archive, and counts what a restore would do. It writes nothing. */
export async function checkBackup(
  database: Database,
  file: RandomAccessFile,
  options: ProgressOptions = {},
): Promise<CheckedBackup> {
  const archive = await BackupArchive.open(file);
  const advanceProgress = archive.trackProgress(options);
  const recordCounts: RecordCounts = {};
  const outcomeCounts = { missing: 0, newer: 0, current: 0, deleted: 0 };

  for (const { type, name } of archive.manifest.pages) {
    const rows = await archive.readPage(type, name);
    const { missing, newer, current, deleted } = await compareRows(database, type, rows);
    recordCounts[type] = (recordCounts[type] ?? 0) + rows.length;
    outcomeCounts.missing += missing.length;
    outcomeCounts.newer += newer.length;
    outcomeCounts.current += current.length;
    outcomeCounts.deleted += deleted.length;
    await advanceProgress(PAGE_PROGRESS_BYTE_COUNT);
  }
  for (const { name } of archive.manifest.files) {
    await advanceProgress((await archive.readFile(name)).length);
  }
  return { archive, recordCounts, outcomeCounts };
}
