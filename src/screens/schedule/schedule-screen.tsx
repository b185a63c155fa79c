import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader variant="large" title={t('common.areas.schedule')} />
      <ScrollScreen>
        <FirstAnimalState />
      </ScrollScreen>
    </>
  );
}
