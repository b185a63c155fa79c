import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ScreenHeader } from '@/components/screen-header';
import { TimelineList } from '@/components/timeline/timeline-list';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('detail.history.title')} />
      <TimelineList
        animalId={null}
        isEmptyStateCentered
        emptyState={
          <EmptyState
            title={t('detail.timeline.emptyTitle')}
            hint={t('detail.history.emptyHint')}
            action={{
              label: t('care.add.title'),
              icon: 'add',
              onPress: () => router.push('/log'),
            }}
          />
        }
      />
    </>
  );
}
