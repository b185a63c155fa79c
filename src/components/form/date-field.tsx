import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import { Chip } from '../chip';
import { IconButton } from '../icon-button';
import { FieldRow, type FieldProps } from './field-row';
import { useFieldAlignment } from './use-field-alignment';

interface DayPickerProps {
  label: string;
  value: CalendarDate;
  onChange(day: CalendarDate): void;
}

/** The platform's date picker, for a calendar date. */
export function DayPicker({ label, value, onChange }: DayPickerProps): ReactNode {
  const { DatePicker } = useServices().controls;
  return (
    <DatePicker
      label={label}
      mode="date"
      value={parseCalendarDate(value)}
      displayValue={useFormatters().formatDay(value)}
      onChange={(date) => onChange(toCalendarDate(date))}
    />
  );
}

interface DateFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  CalendarDate | null
> {
  /** Lets the keeper clear the date, which sets `null`. */
  isOptional?: boolean;
  /** The date that "Add date" starts from. It defaults to today. */
  initialDate?: CalendarDate;
}

export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>): ReactNode {
  const { control, name, label, hint, isOptional, initialDate } = props;
  const { t } = useTranslation();
  const { today } = useFormatters();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldRow label={label} hint={hint} error={fieldState.error?.message}>
      <View style={useFieldAlignment().rowStyle}>
        {value ? (
          <DayPicker label={label} value={value} onChange={onChange} />
        ) : (
          <Chip
            label={t('common.form.addDate')}
            accessibilityLabel={`${label}, ${t('common.form.addDate')}`}
            onPress={() => onChange(initialDate ?? today)}
          />
        )}
        {value && isOptional ? (
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.actions.clear', { label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </FieldRow>
  );
}

/** An instant, as a day and a time. */
export function DateTimeField<Values extends FieldValues>(
  props: FieldProps<Values, string>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { t } = useTranslation();
  const { DatePicker } = useServices().controls;
  const { formatDay, formatTime } = useFormatters();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const pickerProps = {
    value: new Date(value),
    onChange: (date: Date) => onChange(date.toISOString()),
  };

  return (
    <FieldRow label={label} hint={hint} error={fieldState.error?.message}>
      <View style={[useFieldAlignment().rowStyle, { flexWrap: 'wrap' }]}>
        <DatePicker
          {...pickerProps}
          mode="date"
          label={label}
          displayValue={formatDay(toCalendarDate(value))}
        />
        <DatePicker
          {...pickerProps}
          mode="time"
          label={t('common.form.time')}
          displayValue={formatTime(value)}
        />
      </View>
    </FieldRow>
  );
}
