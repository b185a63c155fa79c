import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PairAvatars } from '@/components/breeding/pair-avatars';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import type { RecordWriter } from '@/database/record-writer';
import type { ClutchInput } from '@/domain/breeding/clutch-actions';
import { updateClutch } from '@/domain/breeding/clutch-corrections';
import { deleteHatchlings } from '@/domain/breeding/clutch-kind';
import { loadClutchDetail, type ClutchDetail } from '@/domain/breeding/clutch-queries';
import { countViableEggs } from '@/domain/breeding/egg-states';
import { isLitter } from '@/domain/breeding/incubation';
import { loadPlans } from '@/domain/breeding/plan-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery, useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { describePair, getClutchWording } from '@/i18n/describe-clutch';
import { useLimitedWrite } from '@/screens/subscription/use-limited-write';
import { pickChangedFields } from '@/utils/changed-fields';

import { createClutchSchema, toClutchValues } from './clutch-form-schema';
import { IncubationFields } from './incubation-fields';
import { KindField } from './kind-field';
import { ParentFields } from './parent-fields';

export function EditClutchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadClutchDetail, id)} Frame={StateSheet}>
      {(clutch) => <ClutchForm clutch={clutch} />}
    </QueryView>
  );
}

function ClutchForm({ clutch }: { clutch: ClutchDetail }): ReactNode {
  const { t } = useTranslation();
  const { write, paywall } = useLimitedWrite();
  const formatters = useFormatters();
  const { data: plans = [] } = useRecordQuery(loadPlans);
  const [isDeletingYoung, setIsDeletingYoung] = useState(false);

  async function correctClutch(writer: RecordWriter, input: ClutchInput): Promise<void> {
    if (isDeletingYoung && !isLitter(input)) await deleteHatchlings(writer, clutch.id);
    await updateClutch(writer, clutch.id, pickChangedFields(clutch, input));
  }

  const form = useValidatedForm({
    schema: createClutchSchema(clutch.incubationTempC, formatters),
    defaultValues: toClutchValues(clutch, getClutchWording(clutch), formatters),
    save: ({ clutch: input }) =>
      write((writer) => correctClutch(writer, input), {
        undoMessage: t(`breeding.${getClutchWording(input)}.saved`),
      }),
  });
  const { control } = form;
  const [kind, planId, damId] = useWatch({ control, name: ['kind', 'planId', 'damId'] });
  const hatchedCount = clutch.eggCounts.hatched;
  const newYoungCount =
    kind === 'litter' && !isLitter(clutch) ? countViableEggs(clutch.eggCounts) : 0;

  return (
    <FormSheet
      form={form}
      title={t(`breeding.${kind}.edit`)}
      subtitle={describePair(clutch)}
      leading={<PairAvatars parents={clutch} ringColor="background" />}
      submitLabel={t(`breeding.${kind}.save`)}
    >
      <RowGroup>
        <KindField
          control={control}
          hint={
            newYoungCount > 0
              ? t('breeding.clutches.toLitterHint', { count: newYoungCount })
              : undefined
          }
        />
        {kind === 'clutch' && isLitter(clutch) && hatchedCount > 0 && (
          <SwitchRow
            title={t('breeding.clutches.deleteYoung', { count: hatchedCount })}
            subtitle={t('breeding.clutches.deleteYoungHint')}
            isOn={isDeletingYoung}
            onChange={setIsDeletingYoung}
          />
        )}
        <DateField control={control} name="layDate" label={t(`breeding.${kind}.date`)} />
      </RowGroup>
      <IncubationFields control={control} />
      <ParentFields
        form={form}
        plans={plans.filter(({ id, femaleId }) => femaleId === damId || id === planId)}
        hasDamField
        hint={hatchedCount > 0 ? t('breeding.clutches.parentHint') : undefined}
      />
      {paywall}
    </FormSheet>
  );
}
