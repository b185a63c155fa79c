import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PairAvatars } from '@/components/breeding/pair-avatars';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { updateClutch } from '@/domain/breeding/clutch-corrections';
import { loadClutchDetail, type ClutchDetail } from '@/domain/breeding/clutch-queries';
import { loadPlans } from '@/domain/breeding/plan-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery, useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { describePair, getClutchWording } from '@/i18n/describe-clutch';
import { pickChangedFields } from '@/utils/changed-fields';

import { createClutchSchema, toClutchValues } from './clutch-form-schema';
import { IncubationFields } from './incubation-fields';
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
  const write = useWrite();
  const formatters = useFormatters();
  const wording = getClutchWording(clutch);
  const { data: plans = [] } = useRecordQuery(loadPlans);
  const form = useValidatedForm({
    schema: createClutchSchema(clutch.incubationTempC, formatters),
    defaultValues: toClutchValues(clutch, wording, formatters),
    save: (values) =>
      write((writer) => updateClutch(writer, clutch.id, pickChangedFields(clutch, values)), {
        undoMessage: t(`breeding.${wording}.saved`),
      }),
  });
  const { control } = form;
  const [planId, damId] = useWatch({ control, name: ['planId', 'damId'] });

  return (
    <FormSheet
      form={form}
      title={t(`breeding.${wording}.edit`)}
      subtitle={describePair(clutch)}
      leading={<PairAvatars parents={clutch} ringColor="background" />}
      submitLabel={t(`breeding.${wording}.save`)}
    >
      <RowGroup>
        <DateField control={control} name="layDate" label={t(`breeding.${wording}.date`)} />
      </RowGroup>
      <IncubationFields control={control} />
      <ParentFields
        form={form}
        plans={plans.filter(({ id, femaleId }) => femaleId === damId || id === planId)}
        hasDamField
        hint={clutch.eggCounts.hatched > 0 ? t('breeding.clutches.parentHint') : undefined}
      />
    </FormSheet>
  );
}
