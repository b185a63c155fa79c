import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { ScreenHeader, useColumnHeaderVariant } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';

import { BreedingSection } from './breeding-section';
import { CareSection } from './care-section';
import { EnvironmentSection } from './environment-section';
import { InventorySection } from './inventory-section';
import { SalesSection } from './sales-section';

/** Tools by purpose. Each area has one section component, which loads its own summary. */
export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const headerVariant = useColumnHeaderVariant();

  return (
    <>
      <ScreenHeader
        variant={headerVariant}
        title={t('common.areas.records')}
        actions={
          <IconButton
            icon="history"
            label={t('detail.history.title')}
            onPress={() => router.push('/history')}
          />
        }
      />
      <ScrollScreen>
        <CareSection />
        <BreedingSection />
        <EnvironmentSection />
        <InventorySection />
        <SalesSection />
      </ScrollScreen>
    </>
  );
}
