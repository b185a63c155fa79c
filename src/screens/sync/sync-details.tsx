import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useAccountEmail } from '@/hooks/use-account-email';
import { useFormatters } from '@/hooks/use-formatters';
import { syncStatus$ } from '@/state/sync-status';

export function SyncDetails(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const email = useAccountEmail();
  const lastSyncedAt = useValue(syncStatus$.lastSyncedAt);
  const lastSyncText = lastSyncedAt ? formatDayAndTime(lastSyncedAt) : t('sync.details.never');

  return (
    <Section title={t('sync.details.title')} footer={t('sync.details.footer')}>
      <RowGroup>
        <ListRow title={t('sync.details.account')} subtitle={email} />
        <ListRow
          title={t('sync.details.lastSync')}
          detail={<Text color="textSecondary">{lastSyncText}</Text>}
        />
        <CountRow
          title={t('sync.details.pendingRecords')}
          count={useValue(syncStatus$.pendingRecordCount)}
        />
        <CountRow
          title={t('sync.details.pendingFiles')}
          count={useValue(syncStatus$.pendingFileCount)}
        />
        <CountRow
          title={t('sync.details.missingFiles')}
          count={useValue(syncStatus$.missingFileCount)}
        />
      </RowGroup>
    </Section>
  );
}

function CountRow({ title, count }: { title: string; count: number }): ReactNode {
  const { formatNumber } = useFormatters();
  const figure = (
    <Text variant="figureSmall" color={count > 0 ? 'text' : 'textSecondary'}>
      {formatNumber(count)}
    </Text>
  );
  return <ListRow title={title} detail={figure} />;
}
