import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { EmptyState } from '@/components/empty-state';
import { AddEnclosureMenu, EnclosureList } from '@/components/enclosure/enclosure-list';
import { IconButton } from '@/components/icon-button';
import { ListDetail, type ListControls } from '@/components/list-detail';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { loadAnimalGrid, type AnimalGridItem } from '@/domain/animals/animal-queries';
import { countEnclosures } from '@/domain/enclosures/enclosure-queries';
import { useHomeLayout } from '@/hooks/use-home-layout';
import { useRecordQuery, type RecordQuery } from '@/hooks/use-record-query';
import { AnimalDetailView } from '@/screens/animal-detail/animal-detail-view';
import { EnclosureDetailView } from '@/screens/enclosures/enclosure-detail-screen';
import { SettingsButton } from '@/screens/settings/settings-button';

import { AnimalGrid } from './animal-grid';
import { ManagementSwitch, type ManagementView } from './management-switch';

export function ManagementScreen(): ReactNode {
  const [view, setView] = useState<ManagementView>('animals');
  const query = useRecordQuery(loadAnimalGrid);
  const viewSwitch = (
    <ManagementSwitch
      view={view}
      activeAnimalCount={query.data?.filter(({ status }) => status === 'active').length ?? 0}
      onChange={setView}
    />
  );

  return view === 'animals' ? (
    <AnimalPanes query={query} viewSwitch={viewSwitch} />
  ) : (
    <EnclosurePanes viewSwitch={viewSwitch} />
  );
}

interface AnimalPanesProps {
  query: RecordQuery<AnimalGridItem[]>;
  viewSwitch: ReactNode;
}

function AnimalPanes(props: AnimalPanesProps): ReactNode {
  const { t } = useTranslation();
  const placeholder = Boolean(props.query.data?.length) && (
    <ScrollScreen>
      <EmptyState title={t('home.chooseAnimalTitle')} hint={t('home.chooseAnimalHint')} />
    </ScrollScreen>
  );

  return (
    <ListDetail
      renderList={(controls) => <AnimalList {...props} {...controls} />}
      renderDetail={(id) => <AnimalDetailView animalId={id} />}
      getHref={(id) => ({ pathname: '/animals/[id]', params: { id } })}
      placeholder={placeholder}
    />
  );
}

function AnimalList({
  query,
  viewSwitch,
  ...controls
}: AnimalPanesProps & ListControls): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ManagementHeader>
        <IconButton
          icon="add"
          variant="primary"
          label={t('animals.form.newTitle')}
          onPress={() => router.push('/animals/new')}
        />
      </ManagementHeader>
      <QueryView query={query}>
        {(animals) =>
          animals.length > 0 ? (
            <AnimalGrid animals={animals} header={viewSwitch} {...controls} />
          ) : (
            <ScrollScreen>
              {viewSwitch}
              <FirstAnimalState />
            </ScrollScreen>
          )
        }
      </QueryView>
    </>
  );
}

function EnclosurePanes({ viewSwitch }: { viewSwitch: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const placeholder = Boolean(useRecordQuery(countEnclosures).data) && (
    <ScrollScreen>
      <EmptyState
        title={t('enclosures.management.chooseTitle')}
        hint={t('enclosures.management.chooseHint')}
      />
    </ScrollScreen>
  );

  return (
    <ListDetail
      renderList={(controls) => (
        <>
          <ManagementHeader>
            <AddEnclosureMenu />
          </ManagementHeader>
          <EnclosureList header={viewSwitch} {...controls} />
        </>
      )}
      renderDetail={(id) => <EnclosureDetailView enclosureId={id} />}
      getHref={(id) => ({ pathname: '/enclosures/[id]', params: { id } })}
      placeholder={placeholder}
    />
  );
}

/** `children` is the add button. */
function ManagementHeader({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  // The sidebar and the bubbles have their own way to Settings.
  const hasSettingsButton = useHomeLayout() === 'tab';

  return (
    <ScreenHeader
      variant="large"
      title={t('common.areas.management')}
      actions={
        <>
          {hasSettingsButton && <SettingsButton />}
          {children}
        </>
      }
    />
  );
}
