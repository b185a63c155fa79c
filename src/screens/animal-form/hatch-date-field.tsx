import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuChip } from '@/components/chip';
import { DayPicker } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field-row';
import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { SegmentedControl } from '@/components/segmented-control';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import type { HatchDatePrecision } from '@/domain/animals/hatch-date';
import { useFormatters } from '@/hooks/use-formatters';
import type { MenuItem } from '@/services/controls';
import type { CalendarDate } from '@/utils/calendar-date';

import type { AnimalFormModel } from './use-animal-form';

const PRECISIONS = [null, 'year', 'month', 'day'] as const;
/** Covers the oldest tortoises. */
const YEAR_COUNT = 120;

/** A hatch date that the keeper knows to the day, the month or the year, or not at all. */
export function HatchDateField({ control }: Pick<AnimalFormModel, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const { field: date, fieldState } = useController({ control, name: 'hatchDate' });
  const { field: precision } = useController({ control, name: 'hatchDatePrecision' });
  const { rowStyle } = useFieldAlignment();
  const label = t('animals.form.hatched');

  function changePrecision(nextPrecision: HatchDatePrecision | null): void {
    date.onChange(nextPrecision && (date.value ?? today));
    if (nextPrecision) precision.onChange(nextPrecision);
  }

  const precisionControl = (
    <View style={{ paddingVertical: spacing.xs }}>
      <SegmentedControl
        label={t('animals.form.hatchPrecision')}
        options={PRECISIONS.map((value) => ({
          value,
          label: t(`animals.form.precisions.${value ?? 'none'}`),
        }))}
        value={date.value === null ? null : precision.value}
        onChange={changePrecision}
      />
    </View>
  );

  return (
    <FieldRow label={label} error={fieldState.error?.message} footer={precisionControl}>
      <View style={[rowStyle, { minHeight: TOUCH_TARGET }]}>
        {date.value !== null &&
          (precision.value === 'day' ? (
            <DayPicker label={label} value={date.value} onChange={date.onChange} />
          ) : (
            <MonthYearMenus
              day={date.value}
              hasMonth={precision.value === 'month'}
              onChange={date.onChange}
            />
          ))}
      </View>
    </FieldRow>
  );
}

interface MonthYearMenusProps {
  day: CalendarDate;
  hasMonth: boolean;
  onChange(day: CalendarDate): void;
}

function MonthYearMenus({ day, hasMonth, onChange }: MonthYearMenusProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatDateParts } = useFormatters();
  const year = day.slice(0, 4);
  const monthName = formatDateParts(day, { month: 'long' });

  const monthItems = Array.from({ length: 12 }, (_, index): MenuItem => {
    const firstDay = `${year}-${String(index + 1).padStart(2, '0')}-01`;
    const label = formatDateParts(firstDay, { month: 'long' });
    return { label, isSelected: label === monthName, onPress: () => onChange(firstDay) };
  });
  const yearItems = Array.from({ length: YEAR_COUNT }, (_, index): MenuItem => {
    const label = String(Number(today.slice(0, 4)) - index);
    const firstDay = `${label}-${hasMonth ? day.slice(5, 7) : '01'}-01`;
    return { label, isSelected: label === year, onPress: () => onChange(firstDay) };
  });

  return (
    <>
      {hasMonth && (
        <MenuChip
          label={monthName}
          accessibilityLabel={t('animals.form.hatchMonth', { month: monthName })}
          items={monthItems}
        />
      )}
      <MenuChip
        label={year}
        accessibilityLabel={t('animals.form.hatchYear', { year })}
        items={yearItems}
      />
    </>
  );
}
