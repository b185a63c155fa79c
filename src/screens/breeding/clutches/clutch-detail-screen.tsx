import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { TaskSection } from '@/components/task/task-section';
import {
  isIncubating,
  loadClutchDetail,
  type ClutchDetail,
} from '@/domain/breeding/clutch-queries';
import { isViable } from '@/domain/breeding/egg-states';
import { useRecordQuery } from '@/hooks/use-record-query';
import { describeEggCounts, getClutchWording } from '@/i18n/describe-clutch';

import { ClutchMenu } from './clutch-menu';
import { ClutchHeading, IncubationCard, OutcomeCard } from './clutch-summary';
import { DueEggCheck } from './due-egg-check';
import { EggGrid } from './egg-grid';
import { EggSelectionBar } from './egg-selection-bar';
import { HatchlingSection } from './hatchling-section';
import { useEggSelection } from './use-egg-selection';

export function ClutchDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordQuery(loadClutchDetail, id);

  return (
    <>
      <ScreenHeader
        title={query.data ? t(`breeding.${getClutchWording(query.data)}.title`) : ''}
        actions={query.data && <ClutchMenu clutch={query.data} />}
      />
      <QueryView query={query}>{(clutch) => <ClutchView clutch={clutch} />}</QueryView>
    </>
  );
}

function ClutchView({ clutch }: { clutch: ClutchDetail }): ReactNode {
  const { t } = useTranslation();
  const wording = getClutchWording(clutch);
  const selection = useEggSelection(clutch);
  const hatchButton = clutch.eggs.some(isViable) && (
    <Button icon="breeding" label={t(`breeding.${wording}.hatch`)} onPress={selection.hatch} />
  );
  const eggSection = (
    <Section
      title={t(`breeding.${wording}.eggs`)}
      detail={describeEggCounts(clutch.eggCounts, wording)}
      footer={hatchButton ? t(`breeding.${wording}.eggHint`) : undefined}
    >
      <EggGrid eggs={clutch.eggs} wording={wording} selection={selection} />
    </Section>
  );

  return (
    <ScrollScreen
      footer={
        selection.eggs.length > 0 ? (
          <EggSelectionBar selection={selection} wording={wording} />
        ) : (
          hatchButton
        )
      }
    >
      <ClutchHeading clutch={clutch} />
      {isIncubating(clutch) ? (
        <>
          <IncubationCard clutch={clutch} />
          <DueEggCheck clutchId={clutch.id} />
          {eggSection}
          <HatchlingSection clutch={clutch} />
          <TaskSection owner={{ clutchId: clutch.id }} />
        </>
      ) : (
        <>
          <OutcomeCard clutch={clutch} />
          <HatchlingSection clutch={clutch} />
          {eggSection}
        </>
      )}
    </ScrollScreen>
  );
}
