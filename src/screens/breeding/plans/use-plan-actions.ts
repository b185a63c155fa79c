import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { deletePlan, reopenPlan, setPlanState } from '@/domain/breeding/plan-actions';
import type { PlanDetail } from '@/domain/breeding/plan-queries';
import type { PlanState } from '@/domain/breeding/plan-state';
import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useWrite } from '@/hooks/use-write';
import { describePair } from '@/i18n/describe-clutch';
import type { MenuItem } from '@/services/controls';
import { showErrorToast } from '@/state/toast';

export interface PlanActions {
  menuItems: MenuItem[];
  changeState(state: PlanState): void;
}

export function usePlanActions(plan: PlanDetail): PlanActions {
  const { id, events, clutches } = plan;
  const { t } = useTranslation();
  const write = useWrite();
  const confirmDeletion = useConfirmedDeletion();

  function changeState(state: PlanState): void {
    const label = t(`breeding.plans.states.${state}`).toLocaleLowerCase();
    const undoMessage = t('breeding.plans.stateChanged', { state: label });
    write((writer) => setPlanState(writer, id, state), { undoMessage }).catch(showErrorToast);
  }

  function reopen(): void {
    const undoMessage = t('breeding.plans.reopened');
    write((writer) => reopenPlan(writer, id), { undoMessage }).catch(showErrorToast);
  }

  function requestDeletion(): void {
    confirmDeletion({
      title: t('breeding.plans.deleteTitle', { pair: describePair(plan) }),
      sentences: [
        events.length > 0 && t('breeding.plans.deleteEvents', { count: events.length }),
        clutches.length > 0 && t('breeding.plans.deleteClutches', { count: clutches.length }),
        t('breeding.plans.deleteParents'),
      ],
      undoMessage: t('breeding.plans.deleted'),
      action: (writer) => deletePlan(writer, id),
    });
  }

  const menuItems: MenuItem[] = [
    {
      label: t('breeding.plans.edit'),
      icon: 'edit',
      onPress: () => router.push({ pathname: '/breeding/plans/[id]/edit', params: { id } }),
    },
    plan.state === 'closed'
      ? { label: t('breeding.plans.reopen'), icon: 'resume', onPress: reopen }
      : { label: t('breeding.plans.close'), icon: 'archive', onPress: () => changeState('closed') },
    {
      label: t('breeding.plans.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];
  return { menuItems, changeState };
}
