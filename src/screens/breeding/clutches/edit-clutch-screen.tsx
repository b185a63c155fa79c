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
import { updateClutch } from '@/domain/breeding/clutch-actions';
import { loadClutchDetail, type ClutchDetail } from '@/domain/breeding/clutch-queries';
import { loadPlan } from '@/domain/breeding/plan-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery, useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { describePair, getClutchWording } from '@/i18n/describe-clutch';
import { pickChangedFields } from '@/utils/changed-fields';

import { PairingWarnings } from '../pairing-warnings';
import { IncubationFields, SireField } from './clutch-fields';
import { createClutchSchema, toClutchValues } from './clutch-form-schema';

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
  const { data: plan } = useRecordQuery(loadPlan, clutch.planId ?? '');
  const form = useValidatedForm({
    schema: createClutchSchema(clutch.incubationTempC, formatters),
    defaultValues: toClutchValues(clutch, wording, formatters),
    save: ({ sireId, layDate, incubationDays, incubationTempC, enclosureId }) => {
      const changes = pickChangedFields(clutch, {
        sireId,
        layDate,
        incubationDays,
        incubationTempC,
        enclosureId,
      });
      return write((writer) => updateClutch(writer, clutch.id, changes), {
        undoMessage: t(`breeding.${wording}.saved`),
      });
    },
  });
  const { control } = form;
  const sireId = useWatch({ control, name: 'sireId' });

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
        <SireField
          control={control}
          damId={clutch.damId}
          plan={plan}
          hint={clutch.eggCounts.hatched > 0 ? t('breeding.clutches.sireHint') : undefined}
        />
      </RowGroup>
      <PairingWarnings femaleId={clutch.damId} maleId={sireId ?? plan?.maleId ?? null} />
      <IncubationFields control={control} />
    </FormSheet>
  );
}
