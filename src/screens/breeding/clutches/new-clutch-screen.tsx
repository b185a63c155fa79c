import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { NumberField } from '@/components/form/text-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { recordClutch } from '@/domain/breeding/clutch-actions';
import { loadLaySubject, type LaySubject } from '@/domain/breeding/lay-subject';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useLimitedWrite } from '@/screens/subscription/use-limited-write';

import { createClutchSchema, toClutchValues, type ClutchOutput } from './clutch-form-schema';
import { DamChooser } from './dam-chooser';
import { IncubationFields } from './incubation-fields';
import { KindField } from './kind-field';
import { ParentFields } from './parent-fields';

/** Params: `planId` or `damId`. With neither, the keeper chooses the dam first. */
export function NewClutchScreen(): ReactNode {
  const params = useLocalSearchParams<{ planId?: string; damId?: string }>();
  const [damId, setDamId] = useState(params.damId);
  if (!params.planId && !damId) return <DamChooser onSelect={setDamId} />;
  return <LaySubjectView planId={params.planId} damId={damId} />;
}

function LaySubjectView(source: { planId?: string; damId?: string }): ReactNode {
  return (
    <QueryView query={useSnapshotQuery(loadLaySubject, source)} Frame={StateSheet}>
      {(subject) => <LayForm {...subject} />}
    </QueryView>
  );
}

function LayForm({ dam, plans, isLiveBirth, defaults }: LaySubject): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { write, paywall } = useLimitedWrite();
  const [clutchId, setClutchId] = useState('');

  async function saveClutch({ clutch, counts }: ClutchOutput): Promise<boolean> {
    const id = await write((writer) => recordClutch(writer, clutch, counts));
    if (id !== false) setClutchId(id);
    return id !== false;
  }

  const form = useValidatedForm({
    schema: createClutchSchema(defaults.incubationTempC, formatters),
    defaultValues: toClutchValues(
      { ...defaults, damId: dam.id, sireId: null, layDate: formatters.today },
      isLiveBirth ? 'litter' : 'clutch',
      formatters,
    ),
    save: saveClutch,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const countProps = { control, kind: 'integer', placeholder: formatters.formatNumber(0) } as const;

  return (
    <FormSheet
      form={form}
      title={t(`breeding.${kind}.add`)}
      subtitle={dam.name}
      leading={<AnimalAvatar animal={dam} />}
      submitLabel={t(`breeding.${kind}.save`)}
      onSaved={() => router.replace(`/clutches/${clutchId}`)}
    >
      <RowGroup>
        <KindField control={control} />
        <DateField control={control} name="layDate" label={t(`breeding.${kind}.date`)} />
        <NumberField
          {...countProps}
          name="goodCount"
          label={t(`breeding.${kind}.goodCount`)}
          hint={kind === 'litter' ? t('breeding.litter.goodHint') : undefined}
        />
        <NumberField {...countProps} name="lostCount" label={t(`breeding.${kind}.lostCount`)} />
        <NumberField {...countProps} name="slugCount" label={t('breeding.clutches.slugs')} />
      </RowGroup>
      <IncubationFields control={control} />
      <ParentFields form={form} plans={plans} />
      {paywall}
    </FormSheet>
  );
}
