import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { TimelineFilter } from '@/domain/timeline/timeline';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { addCalendarDays } from '@/utils/calendar-date';

import { MenuChip } from '../chip';
import { DateField } from '../form/date-field';
import { ModalFormSheet } from '../form/form-sheet';
import { RowGroup } from '../row-group';

const PRESET_DAY_COUNTS = [7, 30, 90, 365];
const INITIAL_DAY_COUNT = 30;

type DayRange = Pick<TimelineFilter, 'firstDay' | 'lastDay'>;

interface DayRangeFilterProps {
  range: DayRange;
  /** Replaces "Any time" and the last so many days. */
  presets?: (DayRange & { label: string })[];
  onChange(range: DayRange): void;
}

export function DayRangeFilter(props: DayRangeFilterProps): ReactNode {
  const { range, onChange } = props;
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { firstDay, lastDay } = range;

  const presets = props.presets ?? [
    { label: t('detail.timeline.anyTime'), firstDay: null, lastDay: null },
    ...PRESET_DAY_COUNTS.map((count) => ({
      label: t('detail.timeline.lastDays', { count }),
      firstDay: addCalendarDays(today, 1 - count),
      lastDay: null,
    })),
  ];
  const selectedPreset = presets.find(
    (preset) => preset.firstDay === firstDay && preset.lastDay === lastDay,
  );
  const label =
    selectedPreset?.label ?? `${formatDate(firstDay ?? today)} – ${formatDate(lastDay ?? today)}`;

  return (
    <>
      <MenuChip
        label={label}
        accessibilityLabel={`${t('detail.timeline.dates')}, ${label}`}
        isSelected={firstDay !== null}
        items={[
          ...presets.map((preset) => ({
            label: preset.label,
            isSelected: preset === selectedPreset,
            onPress: () => onChange({ firstDay: preset.firstDay, lastDay: preset.lastDay }),
          })),
          {
            label: t('detail.timeline.chooseDates'),
            isSelected: !selectedPreset,
            onPress: () => setIsSheetOpen(true),
          },
        ]}
      />
      {isSheetOpen && (
        <DayRangeSheet range={range} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function DayRangeSheet(props: DayRangeFilterProps & { onClose(): void }): ReactNode {
  const { range, onChange, onClose } = props;
  const { t } = useTranslation();
  const { today } = useFormatters();
  const form = useValidatedForm({
    schema: z
      .object({ firstDay: z.iso.date(), lastDay: z.iso.date() })
      .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
        path: ['lastDay'],
        error: t('detail.timeline.rangeReversed'),
      }),
    defaultValues: {
      firstDay: range.firstDay ?? addCalendarDays(today, 1 - INITIAL_DAY_COUNT),
      lastDay: range.lastDay ?? today,
    },
    save: async (values) => onChange(values),
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('detail.timeline.dates')}
      submitLabel={t('detail.timeline.applyDates')}
      onClose={onClose}
    >
      <RowGroup>
        <DateField control={form.control} name="firstDay" label={t('detail.timeline.firstDay')} />
        <DateField control={form.control} name="lastDay" label={t('detail.timeline.lastDay')} />
      </RowGroup>
    </ModalFormSheet>
  );
}
