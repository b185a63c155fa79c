import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AnimalField } from '@/components/animal/animal-picker';
import { CategoryIcon } from '@/components/category-icon';
import {
  createOptionalTextSchema,
  createTextSchema,
  requiredIdSchema,
} from '@/components/form/field-schemas';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { recordSchemas } from '@/database/record-types';
import { createPlan, updatePlan, type PlanInput } from '@/domain/breeding/plan-actions';
import { loadPlan, type PlanSummary } from '@/domain/breeding/plan-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { pickChangedFields } from '@/utils/changed-fields';

import { PairingWarnings } from '../pairing-warnings';

const planFormSchema = z.object({
  femaleId: requiredIdSchema,
  maleId: requiredIdSchema,
  season: createTextSchema(recordSchemas.breedingPlan.shape.season),
  notes: createOptionalTextSchema(recordSchemas.breedingPlan.shape.notes),
});

type MateIds = Partial<Pick<PlanInput, 'femaleId' | 'maleId'>>;

/** The optional params `femaleId` and `maleId` fill in the pair. */
export function NewPlanScreen(): ReactNode {
  return <PlanForm plan={null} mateIds={useLocalSearchParams<MateIds>()} />;
}

export function EditPlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadPlan, id)} Frame={StateSheet}>
      {(plan) => <PlanForm plan={plan} mateIds={plan} />}
    </QueryView>
  );
}

function PlanForm({ plan, mateIds }: { plan: PlanSummary | null; mateIds: MateIds }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const year = Number(useFormatters().today.slice(0, 4));
  const [createdId, setCreatedId] = useState<string | null>(null);

  async function savePlan(input: PlanInput): Promise<void> {
    if (!plan) return setCreatedId(await write((writer) => createPlan(writer, input)));
    const undoMessage = t('breeding.plans.saved');
    const changes = pickChangedFields(plan, input);
    await write((writer) => updatePlan(writer, plan.id, changes), { undoMessage });
  }

  const form = useValidatedForm({
    schema: planFormSchema,
    defaultValues: {
      femaleId: mateIds.femaleId ?? null,
      maleId: mateIds.maleId ?? null,
      season: plan?.season ?? String(year),
      notes: plan?.notes ?? '',
    },
    save: savePlan,
  });
  const { control } = form;
  const [femaleId, maleId] = useWatch({ control, name: ['femaleId', 'maleId'] });

  return (
    <FormSheet
      form={form}
      title={t(plan ? 'breeding.plans.edit' : 'breeding.plans.add')}
      leading={<CategoryIcon category="breeding" icon="pairing" />}
      submitLabel={t('breeding.plans.save')}
      onSaved={createdId ? () => router.replace(`/breeding/plans/${createdId}`) : undefined}
    >
      <RowGroup>
        <AnimalField
          control={control}
          name="femaleId"
          expectedSex="female"
          label={t('breeding.plans.female')}
        />
        <AnimalField
          control={control}
          name="maleId"
          expectedSex="male"
          label={t('breeding.plans.male')}
          hint={plan?.clutchCount ? t('breeding.plans.maleHint') : undefined}
        />
      </RowGroup>
      <PairingWarnings femaleId={femaleId} maleId={maleId} />
      <RowGroup>
        <TextField
          control={control}
          name="season"
          label={t('breeding.season.label')}
          suggestions={[year - 1, year, year + 1].map(String)}
        />
        <TextField
          control={control}
          name="notes"
          label={t('breeding.plans.notes')}
          placeholder={t('common.form.optional')}
          multiline
        />
      </RowGroup>
    </FormSheet>
  );
}
