import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkBackup, type CheckedBackup } from '@/domain/backup/check-backup';
import type { ProgressOptions } from '@/domain/progress';
import { useAccount } from '@/hooks/use-account';
import type { BackgroundJob } from '@/hooks/use-background-job';
import { useServices } from '@/hooks/use-services';
import type { OpenFile } from '@/services/file-streams';

interface BackupPicker {
  /** The picked backup, once all of it has passed the check. */
  backup: CheckedBackup | null;
  pickBackup(): void;
  closeBackup(): void;
}

export function useBackupPicker(job: BackgroundJob): BackupPicker {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { files, fileStreams } = useServices();
  const [picked, setPicked] = useState<{ backup: CheckedBackup; file: OpenFile } | null>(null);

  useEffect(() => () => picked?.file.close(), [picked]);

  async function pickAndCheck(options: ProgressOptions): Promise<void> {
    // Any type: storage providers disagree on the content type of a ZIP.
    const [pickedFile] = await files.pickFiles();
    if (!pickedFile) return;
    const file = await fileStreams.openPickedFile(pickedFile.uri);
    const backup = await checkBackup(store.database, file, options).catch((error: unknown) => {
      file.close();
      return Promise.reject(error);
    });
    setPicked({ backup, file });
  }

  return {
    backup: picked?.backup ?? null,
    pickBackup: () =>
      job.start(
        { label: t('data.restore.checking'), failureMessage: t('data.restore.errors.unreadable') },
        pickAndCheck,
      ),
    closeBackup: () => setPicked(null),
  };
}
