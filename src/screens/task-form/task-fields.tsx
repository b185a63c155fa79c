import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/chip';
import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field-row';
import { NumberField, TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import { useWeekdayOrder } from '@/hooks/use-weekday-order';
import { formatWeekday } from '@/i18n/describe-task';

import { REPEAT_MODES, type TaskFormOutput, type TaskFormValues } from './task-form-schema';

export interface TaskFieldProps {
  control: Control<TaskFormValues, unknown, TaskFormOutput>;
}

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

function WeekdaysField({ control }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const weekdays = useWeekdayOrder();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'repeat.weekdays' });

  function toggleWeekday(toggled: number): void {
    onChange(weekdays.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <FieldRow label={t('tasks.form.weekdays')} error={fieldState.error?.message} isStacked>
      <ChipGroup>
        {weekdays.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'short', formatters)}
            accessibilityLabel={formatWeekday(weekday, 'long', formatters)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
    </FieldRow>
  );
}
