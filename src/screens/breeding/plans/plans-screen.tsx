import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PairAvatars } from '@/components/breeding/pair-avatars';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SectionListScreen } from '@/components/section-list-screen';
import { loadClutches } from '@/domain/breeding/clutch-queries';
import { loadPlans, type PlanSummary } from '@/domain/breeding/plan-queries';
import { PLAN_STATES } from '@/domain/breeding/plan-state';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { describePair } from '@/i18n/describe-clutch';
import { joinCaption } from '@/utils/text';

import { SeasonHeader, useSeasonFilter } from '../season-header';

const openPlanForm = (): void => router.push('/breeding/plans/new');

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const emptyState = (
    <ScrollScreen>
      <EmptyState
        title={t('breeding.plans.emptyTitle')}
        hint={t('breeding.plans.emptyHint')}
        action={{ label: t('breeding.plans.add'), icon: 'add', onPress: openPlanForm }}
      />
    </ScrollScreen>
  );

  return (
    <>
      <ScreenHeader
        title={t('breeding.plans.title')}
        actions={
          <IconButton
            icon="add"
            variant="primary"
            label={t('breeding.plans.addForAnimal')}
            onPress={openPlanForm}
          />
        }
      />
      <QueryView query={useRecordQuery(loadPlans)}>
        {(plans) => (plans.length > 0 ? <PlanList plans={plans} /> : emptyState)}
      </QueryView>
    </>
  );
}

function PlanList({ plans }: { plans: PlanSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { data: clutches = [] } = useRecordQuery(loadClutches);
  const filter = useSeasonFilter(plans, ({ state }) => state !== 'closed');

  return (
    <SectionListScreen
      header={<SeasonHeader filter={filter} clutches={clutches} />}
      sections={PLAN_STATES.map((state) => ({
        title: t(`breeding.plans.states.${state}`),
        rows: plans
          .filter((plan) => plan.state === state && filter.isInSeason(plan))
          .map((plan) => <PlanRow key={plan.id} plan={plan} hasSeason={filter.season === null} />),
      }))}
    />
  );
}

function PlanRow({ plan, hasSeason }: { plan: PlanSummary; hasSeason: boolean }): ReactNode {
  const { id, lastEventKind, lastEventDate, clutchCount } = plan;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastEvent =
    lastEventKind &&
    lastEventDate &&
    t('breeding.events.dated', {
      kind: t(`breeding.events.kinds.${lastEventKind}`),
      date: formatDate(lastEventDate),
    });
  const activity =
    clutchCount > 0 ? t('breeding.clutches.count', { count: clutchCount }) : lastEvent;

  return (
    <ListRow
      leading={<PairAvatars parents={plan} />}
      title={describePair(plan)}
      subtitle={joinCaption(hasSeason && plan.season, plan.dam?.speciesName, activity)}
      onPress={() => router.push({ pathname: '/breeding/plans/[id]', params: { id } })}
    />
  );
}
