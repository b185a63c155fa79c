import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { listWeeks } from '@/domain/schedule/month';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { useWeekdayOrder } from '@/hooks/use-weekday-order';
import { formatWeekday } from '@/i18n/describe-task';

import { DayCell } from './day-cell';
import type { ScheduleModel } from './use-schedule';

export function MonthCalendar(props: ScheduleModel): ReactNode {
  const { selectedDay, marksByDay, selectDay, moveMonth } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { today, formatMonth } = formatters;
  const weekdays = useWeekdayOrder();
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={!isLargeText && styles.header}>
        <Text role="heading" aria-live="polite" variant="heading" style={styles.month}>
          {formatMonth(selectedDay)}
        </Text>
        <View style={styles.controls}>
          {selectedDay !== today && (
            <Chip
              label={t('common.days.today')}
              accessibilityLabel={t('tasks.schedule.backToToday')}
              onPress={() => selectDay(today)}
            />
          )}
          <IconButton
            icon="previous"
            variant="plain"
            label={t('tasks.schedule.previousMonth')}
            onPress={() => moveMonth(-1)}
          />
          <IconButton
            icon="next"
            variant="plain"
            label={t('tasks.schedule.nextMonth')}
            onPress={() => moveMonth(1)}
          />
        </View>
      </View>
      <View aria-hidden style={styles.week}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {formatWeekday(weekday, 'narrow', formatters)}
          </Text>
        ))}
      </View>
      <View>
        {listWeeks(selectedDay, weekdays[0] ?? 0).map((days, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {days.map((day, column) => (
              <View key={column} style={styles.cell}>
                {day && (
                  <DayCell
                    day={day}
                    marks={marksByDay[day]}
                    isSelected={day === selectedDay}
                    onSelect={selectDay}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flexShrink: 1, paddingLeft: spacing.md },
  controls: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
