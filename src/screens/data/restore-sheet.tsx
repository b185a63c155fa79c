import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { CategoryIcon } from '@/components/category-icon';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { JobStatus } from '@/components/job-status';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { ModalSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import type { CheckedBackup } from '@/domain/backup/check-backup';
import { restoreBackup } from '@/domain/backup/restore-backup';
import { useAccount } from '@/hooks/use-account';
import { useBackgroundJob } from '@/hooks/use-background-job';
import { useFormatters } from '@/hooks/use-formatters';
import { showToast } from '@/state/toast';

import { listCounts, RecordTypeRow } from './record-type-row';

interface RestoreSheetProps {
  backup: CheckedBackup;
  onClose(): void;
}

/** Shows what a checked backup holds and would change, then restores it. Closing cancels. */
export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { formatNumber, formatDayAndTime } = useFormatters();
  const job = useBackgroundJob();
  const [includesDeleted, setIncludesDeleted] = useState(false);
  const { createdAt, missingFileCount } = backup.archive.manifest;
  const { missing, newer, current, deleted } = backup.outcomeCounts;

  function startRestore(): void {
    const text = {
      label: t('data.restore.running'),
      failureMessage: t('data.restore.errors.failed'),
    };
    job.start(text, async (options) => {
      const count = await restoreBackup(account, backup, { ...options, includesDeleted });
      showToast({
        message: count > 0 ? t('data.restore.done', { count }) : t('data.restore.doneUnchanged'),
      });
      onClose();
    });
  }

  return (
    <ModalSheet
      title={t('data.restore.title')}
      subtitle={formatDayAndTime(createdAt)}
      leading={<CategoryIcon category="weight" icon="backup" />}
      onClose={onClose}
    >
      <SheetBody
        footer={
          <JobStatus job={job}>
            <Button label={t('data.restore.submit')} onPress={startRestore} />
          </JobStatus>
        }
      >
        <FigureGrid>
          <FigureTile
            label={t('data.restore.changes')}
            value={formatNumber(missing + newer + (includesDeleted ? deleted : 0))}
            caption={newer > 0 ? t('data.restore.newer', { count: newer }) : undefined}
            tone="accent"
          />
          <FigureTile label={t('data.restore.current')} value={formatNumber(current)} />
        </FigureGrid>
        <Text color="textSecondary">{t('data.restore.explanation')}</Text>
        {missingFileCount > 0 && (
          <Banner
            tone="warning"
            message={t('data.restore.missingFiles', { count: missingFileCount })}
          />
        )}
        {deleted > 0 && job.label === null && (
          <RowGroup>
            <SwitchRow
              title={t('data.restore.includeDeleted')}
              subtitle={t('data.restore.deleted', { count: deleted })}
              isOn={includesDeleted}
              onChange={setIncludesDeleted}
            />
          </RowGroup>
        )}
        <Section title={t('data.restore.contents')}>
          <RowGroup>
            {listCounts(backup.recordCounts).map((item) => (
              <RecordTypeRow key={item.type} {...item} />
            ))}
          </RowGroup>
        </Section>
      </SheetBody>
    </ModalSheet>
  );
}
