import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow } from '@/components/form/field-row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWeekdayOrder } from '@/hooks/use-weekday-order';
import { formatWeekday } from '@/i18n/describe-task';

import type { TaskFieldProps } from './task-form-schema';

/** The week on one line, or on two at large text sizes. */
export function WeekdaysField({ control }: TaskFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const weekdays = useWeekdayOrder();
  const isLargeText = useIsLargeText();
  const { field, fieldState } = useController({ control, name: 'repeat.weekdays' });
  const isSelected = (weekday: number): boolean => field.value.includes(weekday);

  function toggleWeekday(toggled: number): void {
    field.onChange(weekdays.filter((weekday) => isSelected(weekday) !== (weekday === toggled)));
  }

  return (
    <FieldRow label={t('tasks.form.weekdays')} error={fieldState.error?.message} isStacked>
      <View style={styles.week}>
        {weekdays.map((weekday) => (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected(weekday)}
            aria-label={formatWeekday(weekday, 'long', formatters)}
            style={[
              styles.day,
              isLargeText ? styles.largeDay : styles.equalDay,
              isSelected(weekday) && styles.selectedDay,
            ]}
            onPress={() => toggleWeekday(weekday)}
          >
            <Text variant="captionStrong" color={isSelected(weekday) ? 'onAccent' : 'text'}>
              {formatWeekday(weekday, 'short', formatters)}
            </Text>
          </Touchable>
        ))}
      </View>
    </FieldRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceInset,
  },
  equalDay: { flex: 1 },
  largeDay: { minWidth: '23%', padding: spacing.xs },
  selectedDay: { backgroundColor: colors.accent },
}));
