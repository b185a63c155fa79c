import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalPhoto } from '@/components/animal/animal-photo';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { loadAnimalSummary } from '@/domain/animals/animal-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

export function AnimalDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const openForm = (): void => router.push({ pathname: '/animals/[id]/edit', params: { id } });

  return (
    <QueryView query={useRecordQuery(loadAnimalSummary, id)}>
      {(animal) => (
        <ScrollScreen>
          <ScreenHeader
            title={animal.name}
            actions={<IconButton icon="edit" label={t('common.actions.edit')} onPress={openForm} />}
          />
          <AnimalPhoto animal={animal} style={{ height: 280 }} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
