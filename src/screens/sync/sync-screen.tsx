import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { useAccount } from '@/hooks/use-account';
import { useRecordQuery } from '@/hooks/use-record-query';
import { syncStatus$ } from '@/state/sync-status';
import { showErrorToast } from '@/state/toast';
import { loadRejections } from '@/sync/rejections';

import { RejectionCard } from './rejection-card';
import { SyncDetails } from './sync-details';
import { SyncSummaryCard } from './sync-summary-card';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const isSyncing = useValue(syncStatus$.isSyncing);
  const rejections = useRecordQuery(loadRejections).data ?? [];

  // It stays pressable while syncing, which abandons a request that hangs.
  const footer = (
    <Button
      label={t(isSyncing ? 'sync.syncing' : 'sync.syncNow')}
      icon="sync"
      onPress={() => void sync.retryAll().catch(showErrorToast)}
    />
  );

  return (
    <>
      <ScreenHeader title={t('sync.title')} />
      <ScrollScreen footer={footer}>
        <SyncSummaryCard />
        {rejections.length > 0 && (
          <Section title={t('sync.rejection.title')}>
            {rejections.map((rejection) => (
              <RejectionCard key={`${rejection.kind}-${rejection.id}`} rejection={rejection} />
            ))}
          </Section>
        )}
        <SyncDetails />
      </ScrollScreen>
    </>
  );
}
