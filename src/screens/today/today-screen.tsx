import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SyncIndicator } from '@/components/sync/sync-indicator';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader variant="large" title={t('common.areas.today')} />
      <ScrollScreen>
        <SyncIndicator />
        <FirstAnimalState />
      </ScrollScreen>
    </>
  );
}
