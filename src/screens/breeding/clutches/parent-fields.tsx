import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnimalField } from '@/components/animal/animal-picker';
import { MenuField } from '@/components/form/choice-field';
import { RowGroup } from '@/components/row-group';
import type { PlanSummary } from '@/domain/breeding/plan-queries';
import type { ValidatedForm } from '@/hooks/use-validated-form';

import { PairingWarnings } from '../pairing-warnings';
import type { ClutchOutput, ClutchValues } from './clutch-form-schema';

interface ParentFieldsProps {
  form: ValidatedForm<ClutchValues, ClutchOutput>;
  /** The plans that the clutch can belong to. */
  plans: PlanSummary[];
  hasDamField?: boolean;
  hint?: string;
}

/** A parent may have been sold or died since, so animals of every status are offered. */
export function ParentFields({ form, plans, hasDamField, hint }: ParentFieldsProps): ReactNode {
  const { control, setValue } = form;
  const { t } = useTranslation();
  const [planId, damId, sireId] = useWatch({ control, name: ['planId', 'damId', 'sireId'] });
  const plan = plans.find(({ id }) => id === planId);
  const unknownLabel = t('breeding.unknownParent');
  const planOptions = plans.map(({ id, sire, season }) => ({
    value: id,
    label: t('breeding.clutches.planOption', { sire: sire?.name ?? unknownLabel, season }),
  }));

  function resetSireToPlan(selectedPlanId: string | null): void {
    if (selectedPlanId !== null && selectedPlanId !== planId) setValue('sireId', null);
  }

  return (
    <>
      <RowGroup>
        {hasDamField && (
          <AnimalField
            control={control}
            name="damId"
            label={t('breeding.dam')}
            isEligible={({ sex }) => sex !== 'male'}
          />
        )}
        {plans.length > 0 && (
          <MenuField
            control={control}
            name="planId"
            label={t('breeding.clutches.plan')}
            options={[...planOptions, { value: null, label: t('breeding.clutches.noPlan') }]}
            onSelect={resetSireToPlan}
          />
        )}
        <AnimalField
          control={control}
          name="sireId"
          expectedSex="male"
          label={t('breeding.sire')}
          hint={hint}
          isEligible={({ id }) => id !== damId}
          noneLabel={
            plan?.sire ? t('breeding.clutches.planSire', { name: plan.sire.name }) : unknownLabel
          }
        />
      </RowGroup>
      <PairingWarnings femaleId={damId} maleId={sireId ?? plan?.maleId ?? null} />
    </>
  );
}
