import { useTranslation } from 'react-i18next';

import type { RecordType } from '@/database/record-types';
import { loadBackupContents } from '@/domain/backup/backup-contents';
import { createBackup } from '@/domain/backup/create-backup';
import { CSV_TABLES, exportCsv, exportCsvArchive } from '@/domain/export/csv-export';
import type { ProgressOptions } from '@/domain/progress';
import type { WriteBytes } from '@/domain/export/zip-writer';
import { useAccount } from '@/hooks/use-account';
import type { BackgroundJob } from '@/hooks/use-background-job';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { toFileName } from '@/utils/file-name';

const CONTENT_TYPES = { csv: 'text/csv', zip: 'application/zip' };

interface Exports {
  shareBackup(): void;
  shareAllCsv(): void;
  shareCsv(type: RecordType): void;
}

export function useExports(job: BackgroundJob): Exports {
  const { t } = useTranslation();
  const { store, media } = useAccount();
  const { dialogs, files, fileStreams } = useServices();
  const { today } = useFormatters();
  const { database } = store;

  function shareFile(
    subject: string,
    extension: keyof typeof CONTENT_TYPES,
    writeContent: (write: WriteBytes) => Promise<unknown>,
  ): Promise<void> {
    const fileName = toFileName(t('data.fileName', { subject, date: today }), extension);
    return fileStreams.shareStream(
      { fileName, contentType: CONTENT_TYPES[extension] },
      writeContent,
    );
  }

  async function confirmMissingFiles(): Promise<boolean> {
    const { missingFileCount } = await loadBackupContents(database);
    if (missingFileCount === 0) return true;
    return dialogs.confirm({
      title: t('data.backup.missingTitle', { count: missingFileCount }),
      message: t('data.backup.missingMessage'),
      confirmLabel: t('data.backup.missingConfirm'),
    });
  }

  async function runBackup(options: ProgressOptions): Promise<void> {
    if (!(await confirmMissingFiles())) return;
    const source = { database, media, readBytes: files.readBytes, now: new Date() };
    await shareFile(t('data.backup.subject'), 'zip', (write) =>
      createBackup(source, write, options),
    );
  }

  const exportText = { label: t('data.export.running'), failureMessage: t('data.export.failed') };
  return {
    shareBackup: () =>
      job.start(
        { label: t('data.backup.running'), failureMessage: t('data.backup.failed') },
        runBackup,
      ),
    shareAllCsv: () =>
      job.start(exportText, (options) =>
        shareFile(t('data.export.subject'), 'zip', (write) =>
          exportCsvArchive(database, write, options),
        ),
      ),
    shareCsv: (type) =>
      job.start(exportText, (options) =>
        shareFile(CSV_TABLES[type].name, 'csv', (write) =>
          exportCsv(database, type, write, options),
        ),
      ),
  };
}
