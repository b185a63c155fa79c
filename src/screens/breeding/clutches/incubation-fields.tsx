import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EnclosureField } from '@/components/enclosure/enclosure-picker';
import { TemperatureField } from '@/components/enclosure/temperature-field';
import { FieldRow } from '@/components/form/field-row';
import { NumberField } from '@/components/form/text-field';
import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { getExpectedHatch } from '@/domain/breeding/incubation';
import { useFormatters } from '@/hooks/use-formatters';

import { createIncubationDaysSchema, type ClutchValues } from './clutch-form-schema';

interface IncubationFieldsProps {
  control: Control<ClutchValues, unknown, unknown>;
}

/** Nothing for a litter. */
export function IncubationFields({ control }: IncubationFieldsProps): ReactNode {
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
