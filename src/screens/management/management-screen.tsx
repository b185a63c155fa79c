import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { loadAnimalGrid } from '@/domain/animals/animal-queries';
import { useHomeLayout } from '@/hooks/use-home-layout';
import { useRecordQuery } from '@/hooks/use-record-query';
import { SettingsButton } from '@/screens/settings/settings-button';

import { AnimalGrid } from './animal-grid';

export function ManagementScreen(): ReactNode {
  const { t } = useTranslation();
  // The sidebar and the bubbles have their own way to Settings.
  const hasSettingsButton = useHomeLayout() === 'tab';

  return (
    <>
      <ScreenHeader
        variant="large"
        title={t('common.areas.management')}
        actions={
          <>
            {hasSettingsButton && <SettingsButton />}
            <IconButton
              icon="add"
              variant="primary"
              label={t('animals.form.newTitle')}
              onPress={() => router.push('/animals/new')}
            />
          </>
        }
      />
      <QueryView query={useRecordQuery(loadAnimalGrid)}>
        {(animals) =>
          animals.length > 0 ? (
            <AnimalGrid animals={animals} />
          ) : (
            <ScrollScreen>
              <FirstAnimalState />
            </ScrollScreen>
          )
        }
      </QueryView>
    </>
  );
}
