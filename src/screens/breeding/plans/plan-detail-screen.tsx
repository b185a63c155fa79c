import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { ClutchRow } from '@/components/breeding/clutch-row';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { MenuButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { loadPlanDetail, type PlanDetail } from '@/domain/breeding/plan-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

import { PlanOdds } from '../../genetics/plan-odds';
import { PairingWarnings } from '../pairing-warnings';
import { PairingLog } from './pairing-log';
import { ParentCards } from './parent-cards';
import { PlanStateCard } from './plan-state-card';
import { usePlanActions } from './use-plan-actions';

export function PlanDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordQuery(loadPlanDetail, id);

  return (
    <>
      <ScreenHeader
        title={t('breeding.plans.detailTitle')}
        actions={query.data && <PlanMenu plan={query.data} />}
      />
      <QueryView query={query}>{(plan) => <PlanView plan={plan} />}</QueryView>
    </>
  );
}

function PlanMenu({ plan }: { plan: PlanDetail }): ReactNode {
  const { t } = useTranslation();
  return <MenuButton label={t('common.actions.more')} items={usePlanActions(plan).menuItems} />;
}

function PlanView({ plan }: { plan: PlanDetail }): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollScreen footer={<PlanButtons plan={plan} />}>
      <ParentCards parents={plan} />
      <PairingWarnings femaleId={plan.femaleId} maleId={plan.maleId} />
      <PlanStateCard plan={plan} />
      {plan.clutches.length > 0 && (
        <Section title={t('breeding.clutches.title')} detail={plan.clutches.length}>
          <RowGroup>
            {plan.clutches.map((clutch) => (
              <ClutchRow key={clutch.id} clutch={clutch} isInPlan />
            ))}
          </RowGroup>
        </Section>
      )}
      {plan.notes ? (
        <Section title={t('breeding.plans.notes')}>
          <Card>
            <Text selectable>{plan.notes}</Text>
          </Card>
        </Section>
      ) : null}
      <PairingLog events={plan.events} />
      <PlanOdds
        sireId={plan.maleId}
        damId={plan.femaleId}
        eggCounts={plan.clutches[0]?.eggCounts}
      />
    </ScrollScreen>
  );
}

/** The main action is the one that the plan's state makes likely. */
function PlanButtons({ plan }: { plan: PlanDetail }): ReactNode {
  const { t } = useTranslation();
  const params = { planId: plan.id };
  const isPairing = plan.state === 'planned' || plan.state === 'paired';

  return (
    <ButtonRow>
      <Button
        label={t('breeding.events.add')}
        variant={isPairing ? 'primary' : 'secondary'}
        style={styles.button}
        onPress={() => router.push({ pathname: '/log/pairing', params })}
      />
      <Button
        label={t('breeding.clutches.add')}
        variant={isPairing ? 'secondary' : 'primary'}
        style={styles.button}
        onPress={() => router.push({ pathname: '/clutches/new', params })}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
