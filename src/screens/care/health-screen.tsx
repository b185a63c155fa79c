import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { createTextSchema } from '@/components/form/field-schemas';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import { recordSchemas } from '@/database/record-types';
import {
  deleteHealthEvent,
  logHealthEvents,
  updateHealthEvent,
} from '@/domain/care/health-actions';
import { useFormatters } from '@/hooks/use-formatters';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { CareFormRoute, type CareFormProps } from './care-form-route';
import { CareFormSheet } from './care-form-sheet';
import { careFieldSchemas, toCareValues } from './care-form-values';
import { useCareForm } from './use-care-form';

const DEFAULT_FOLLOW_UP_DAYS = 7;

const { type, description, followUpDate } = recordSchemas.healthEvent.shape;
const schema = z
  .object({
    ...careFieldSchemas,
    type,
    description: createTextSchema(description.min(1)),
    followUpDate,
  })
  .refine((event) => !event.followUpDate || event.followUpDate >= toCalendarDate(event.date), {
    path: ['followUpDate'],
    error: () => translate('care.health.followUpTooEarly'),
  });

export function HealthScreen(): ReactNode {
  return <CareFormRoute type="healthEvent" Form={HealthForm} />;
}

function HealthForm({ subject }: CareFormProps<'healthEvent'>): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const { record } = subject;
  const model = useCareForm({
    kind: 'health',
    subject,
    schema,
    defaultValues: {
      ...toCareValues(subject),
      type: record?.type ?? 'observation',
      description: record?.description ?? '',
      followUpDate: record?.followUpDate ?? null,
    },
    create: (writer, fields) => logHealthEvents(writer, [fields]),
    update: updateHealthEvent,
    remove: deleteHealthEvent,
  });
  const { control } = model.form;

  return (
    <CareFormSheet
      model={model}
      dateRow={
        <DateField
          control={control}
          name="followUpDate"
          label={t('care.health.followUp')}
          hint={t('care.health.followUpHint')}
          initialDate={addCalendarDays(today, DEFAULT_FOLLOW_UP_DAYS)}
          isOptional
        />
      }
    >
      <RowGroup>
        <ChoiceField
          control={control}
          name="type"
          label={t('care.health.type')}
          options={type.options.map((value) => ({ value, label: t(`care.health.types.${value}`) }))}
        />
        <TextField
          control={control}
          name="description"
          label={t('care.health.description')}
          placeholder={t('care.health.descriptionPlaceholder')}
          multiline
        />
      </RowGroup>
    </CareFormSheet>
  );
}
