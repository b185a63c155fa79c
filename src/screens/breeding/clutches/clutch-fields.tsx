import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnimalField } from '@/components/animal/animal-picker';
import { EnclosureField } from '@/components/enclosure/enclosure-picker';
import { TemperatureField } from '@/components/enclosure/temperature-field';
import { FieldRow } from '@/components/form/field-row';
import { NumberField } from '@/components/form/text-field';
import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { getExpectedHatch } from '@/domain/breeding/incubation';
import type { PlanSummary } from '@/domain/breeding/plan-queries';
import { useFormatters } from '@/hooks/use-formatters';

import { createIncubationDaysSchema, type ClutchValues } from './clutch-form-schema';

interface ClutchFieldsProps {
  control: Control<ClutchValues, unknown, unknown>;
}

/** Nothing for a litter. */
export function IncubationFields({ control }: ClutchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { textAlign } = useFieldAlignment();
  const [kind, layDate, daysText] = useWatch({
    control,
    name: ['kind', 'layDate', 'incubationDays'],
  });
  if (kind === 'litter') return null;
  const { data: incubationDays } = createIncubationDaysSchema(formatters).safeParse(daysText);

  return (
    <RowGroup>
      <NumberField
        control={control}
        name="incubationDays"
        kind="integer"
        label={t('breeding.clutches.incubationDays')}
        unit={t('breeding.clutches.daysUnit')}
      />
      <FieldRow label={t('breeding.clutches.expectedHatch')}>
        <Text variant="figureSmall" color="accent" aria-live="polite" style={{ textAlign }}>
          {incubationDays === undefined
            ? t('breeding.noValue')
            : formatters.formatDate(getExpectedHatch({ layDate, incubationDays }))}
        </Text>
      </FieldRow>
      <TemperatureField
        control={control}
        name="incubationTempC"
        label={t('breeding.clutches.temperature')}
        placeholder={t('common.form.optional')}
      />
      <EnclosureField
        control={control}
        name="enclosureId"
        label={t('breeding.clutches.incubator')}
      />
    </RowGroup>
  );
}

interface SireFieldProps extends ClutchFieldsProps {
  damId: string;
  plan: PlanSummary | null | undefined;
  hint?: string;
}

/** A sire may have been sold or died since the pairing, so animals of every status are offered. */
export function SireField({ control, damId, plan, hint }: SireFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AnimalField
      control={control}
      name="sireId"
      label={t('breeding.sire')}
      hint={hint}
      isEligible={({ id }) => id !== damId}
      noneLabel={
        plan?.sire
          ? t('breeding.clutches.planSire', { name: plan.sire.name })
          : t('breeding.unknownParent')
      }
    />
  );
}
