import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListDetail, type ListControls } from '@/components/list-detail';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { loadAnimalGrid, type AnimalGridItem } from '@/domain/animals/animal-queries';
import { useHomeLayout } from '@/hooks/use-home-layout';
import { useRecordQuery, type RecordQuery } from '@/hooks/use-record-query';
import { AnimalDetailView } from '@/screens/animal-detail/animal-detail-view';
import { SettingsButton } from '@/screens/settings/settings-button';

import { AnimalGrid } from './animal-grid';

export function ManagementScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRecordQuery(loadAnimalGrid);
  const placeholder = Boolean(query.data?.length) && (
    <ScrollScreen>
      <EmptyState title={t('home.chooseAnimalTitle')} hint={t('home.chooseAnimalHint')} />
    </ScrollScreen>
  );

  return (
    <ListDetail
      renderList={(controls) => <AnimalList query={query} {...controls} />}
      renderDetail={(id) => <AnimalDetailView animalId={id} />}
      getHref={(id) => ({ pathname: '/animals/[id]', params: { id } })}
      placeholder={placeholder}
    />
  );
}

interface AnimalListProps extends ListControls {
  query: RecordQuery<AnimalGridItem[]>;
}

function AnimalList({ query, ...controls }: AnimalListProps): ReactNode {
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
      <QueryView query={query}>
        {(animals) =>
          animals.length > 0 ? (
            <AnimalGrid animals={animals} {...controls} />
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
