import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { categoryColors, radius, TOUCH_TARGET, type Category } from '@/constants/theme';
import { MARK_KINDS, type DayMarks, type MarkKind } from '@/domain/schedule/schedule-marks';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';
import type { CalendarDate } from '@/utils/calendar-date';

const MARK_CATEGORIES: Record<MarkKind, Category> = {
  feeding: 'feeding',
  upkeep: 'environment',
  eggCheck: 'breeding',
  hatch: 'breeding',
  pairing: 'breeding',
  followUp: 'health',
  other: 'note',
};

/** Seven columns of two digits must fit a 320 pt screen. */
const MAX_DIGIT_SCALE = 1.3;
const CIRCLE_SIZE = 36;

interface DayCellProps {
  day: CalendarDate;
  marks: DayMarks | undefined;
  isSelected: boolean;
  onSelect(day: CalendarDate): void;
}

export function DayCell({ day, marks = {}, isSelected, onSelect }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatWeekdayDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const circleSize = CIRCLE_SIZE * Math.min(useFontScale(), MAX_DIGIT_SCALE);
  const isToday = day === today;
  const isPast = day < today;
  const kinds = MARK_KINDS.filter((kind) => marks[kind]);
  const categories = new Set(kinds.map((kind) => MARK_CATEGORIES[kind]));
  const label = [
    ...(isToday ? [t('common.days.today')] : []),
    formatWeekdayDate(day),
    ...kinds.map((kind) => t(`tasks.schedule.marks.${kind}`, { count: marks[kind] ?? 0 })),
  ].join(', ');
  const unselectedColor = isPast ? 'textSecondary' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.cell}
      onPress={() => onSelect(day)}
    >
      <View
        style={[
          styles.circle,
          { maxWidth: circleSize },
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant="figureSmall"
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={MAX_DIGIT_SCALE}
        >
          {formatNumber(Number(day.slice(-2)))}
        </Text>
      </View>
      <View style={[styles.marks, isPast && styles.pastMarks]}>
        {[...categories].map((category) => (
          <View
            key={category}
            style={[styles.mark, { backgroundColor: categoryColors[category] }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { minHeight: TOUCH_TARGET, alignItems: 'center', gap: 2, paddingVertical: 2 },
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.accentSurface, borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  marks: { height: 6, flexDirection: 'row', gap: 2 },
  pastMarks: { opacity: 0.6 },
  mark: { width: 6, height: 6, borderRadius: radius.pill },
}));
