import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { Icon } from '@/components/icon';
import { JobStatus } from '@/components/job-status';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import {
  loadBackupContents,
  sumByteCounts,
  type BackupContents,
} from '@/domain/backup/backup-contents';
import { sumCounts } from '@/domain/export/record-pages';
import { useBackgroundJob, type BackgroundJob } from '@/hooks/use-background-job';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';

import { RowIcon } from '../settings/link-row';
import { listCounts, RecordTypeRow } from './record-type-row';
import { RestoreSheet } from './restore-sheet';
import { useBackupPicker } from './use-backup-picker';
import { useExports } from './use-exports';

const BYTES_PER_MEGABYTE = 1_000_000;

export function DataScreen(): ReactNode {
  const { t } = useTranslation();
  const job = useBackgroundJob();
  const { backup, pickBackup, closeBackup } = useBackupPicker(job);

  return (
    <>
      <ScreenHeader title={t('data.title')} />
      <QueryView query={useRecordQuery(loadBackupContents)}>
        {(contents) =>
          sumCounts(contents.recordCounts) > 0 ? (
            <DataOptions {...contents} job={job} onRestore={pickBackup} />
          ) : (
            <NoRecords job={job} onRestore={pickBackup} />
          )
        }
      </QueryView>
      {backup && <RestoreSheet backup={backup} onClose={closeBackup} />}
    </>
  );
}

interface RestoreProps {
  job: BackgroundJob;
  onRestore(): void;
}

function NoRecords({ job, onRestore }: RestoreProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <JobStatus job={job}>
      <Button icon="history" label={t('data.restore.pick')} onPress={onRestore} />
    </JobStatus>
  );

  return (
    <ScrollScreen footer={footer}>
      <EmptyState title={t('data.emptyTitle')} hint={t('data.emptyHint')} />
    </ScrollScreen>
  );
}

function DataOptions(props: BackupContents & RestoreProps): ReactNode {
  const { recordCounts, files, job, onRestore } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { shareBackup, shareAllCsv, shareCsv } = useExports(job);
  const megabyteCount = Math.ceil(sumByteCounts(files) / BYTES_PER_MEGABYTE);
  const shareIcon = <Icon name="share" size={20} color="accent" />;

  const footer = (
    <JobStatus job={job}>
      <Button icon="backup" label={t('data.backup.submit')} onPress={shareBackup} />
    </JobStatus>
  );

  return (
    <ScrollScreen footer={footer}>
      <Section title={t('data.backup.title')} footer={t('data.backup.hint')}>
        <FigureGrid>
          <FigureTile
            label={t('data.backup.records')}
            value={formatNumber(sumCounts(recordCounts))}
            caption={t('data.backup.animals', { count: recordCounts.animal ?? 0 })}
          />
          <FigureTile
            label={t('data.backup.files')}
            value={formatNumber((recordCounts.photo ?? 0) + (recordCounts.document ?? 0))}
            caption={t('data.backup.megabytes', { value: formatNumber(megabyteCount) })}
          />
        </FigureGrid>
      </Section>
      <RowGroup>
        <ListRow
          leading={<RowIcon icon="history" category="weight" />}
          title={t('data.restore.pick')}
          subtitle={t('data.restore.pickHint')}
          onPress={onRestore}
        />
      </RowGroup>
      <Section title={t('data.export.title')}>
        <RowGroup>
          <ListRow
            leading={<RowIcon icon="table" category="sales" />}
            title={t('data.export.all')}
            subtitle={t('data.export.allHint')}
            indicator={shareIcon}
            onPress={shareAllCsv}
          />
          {listCounts(recordCounts).map((item) => (
            <RecordTypeRow
              key={item.type}
              {...item}
              indicator={shareIcon}
              onPress={() => shareCsv(item.type)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
