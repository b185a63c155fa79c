import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { NumberField, TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';

import { REPEAT_MODES, type TaskFieldProps } from './task-form-schema';
import { WeekdaysField } from './weekdays-field';

export function TitleField({ control }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="title"
      label={t('tasks.form.title')}
      placeholder={t('tasks.form.titlePlaceholder')}
    />
  );
}

interface TimingFieldsProps extends TaskFieldProps {
  isNew?: boolean;
  canRepeat?: boolean;
}

export function TimingFields({ control, isNew, canRepeat = true }: TimingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const mode = useWatch({ control, name: 'repeat.mode' });
  const seriesLabel = t(isNew ? 'tasks.form.firstDue' : 'tasks.form.nextDue');

  return (
    <RowGroup>
      {canRepeat && (
        <ChoiceField
          control={control}
          name="repeat.mode"
          label={t('tasks.form.repeat')}
          options={REPEAT_MODES.map((value) => ({
            value,
            label: t(`tasks.form.repeatModes.${value}`),
          }))}
        />
      )}
      {mode === 'days' && (
        <NumberField
          control={control}
          name="repeat.days"
          kind="integer"
          label={t('tasks.form.every')}
          unit={t('tasks.form.dayUnit')}
          hint={t('tasks.form.intervalHint')}
        />
      )}
      {mode === 'weekdays' && <WeekdaysField control={control} />}
      <DateField
        control={control}
        name="dueOn"
        label={mode === 'never' ? t('tasks.form.due') : seriesLabel}
      />
    </RowGroup>
  );
}
