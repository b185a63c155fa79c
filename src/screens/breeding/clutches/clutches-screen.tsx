import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClutchRow } from '@/components/breeding/clutch-row';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SectionListScreen } from '@/components/section-list-screen';
import { isIncubating, loadClutches, type ClutchSummary } from '@/domain/breeding/clutch-queries';
import { compareByExpectedHatch } from '@/domain/breeding/incubation';
import { useRecordQuery } from '@/hooks/use-record-query';

import { SeasonHeader, useSeasonFilter } from '../season-header';

const openClutchForm = (): void => router.push('/clutches/new');

export function ClutchesScreen(): ReactNode {
  const { t } = useTranslation();
  const emptyState = (
    <ScrollScreen>
      <EmptyState
        title={t('breeding.clutches.emptyTitle')}
        hint={t('breeding.clutches.emptyHint')}
        action={{ label: t('breeding.clutches.add'), icon: 'add', onPress: openClutchForm }}
      />
    </ScrollScreen>
  );

  return (
    <>
      <ScreenHeader
        title={t('breeding.clutches.title')}
        actions={
          <IconButton
            icon="add"
            variant="primary"
            label={t('breeding.clutches.addForAnimal')}
            onPress={openClutchForm}
          />
        }
      />
      <QueryView query={useRecordQuery(loadClutches)}>
        {(clutches) => (clutches.length > 0 ? <ClutchList clutches={clutches} /> : emptyState)}
      </QueryView>
    </>
  );
}

function ClutchList({ clutches }: { clutches: ClutchSummary[] }): ReactNode {
  const { t } = useTranslation();
  const filter = useSeasonFilter(clutches, isIncubating);
  const seasonClutches = clutches.filter(filter.isInSeason);
  const incubatingClutches = seasonClutches.filter(isIncubating).sort(compareByExpectedHatch);
  const finishedClutches = seasonClutches.filter((clutch) => !isIncubating(clutch));

  return (
    <SectionListScreen
      header={<SeasonHeader filter={filter} clutches={clutches} />}
      sections={[
        { title: t('breeding.clutches.incubating'), rows: incubatingClutches.map(renderRow) },
        { title: t('breeding.clutches.finished'), rows: finishedClutches.map(renderRow) },
      ]}
    />
  );
}

function renderRow(clutch: ClutchSummary): ReactElement {
  return <ClutchRow key={clutch.id} clutch={clutch} />;
}
