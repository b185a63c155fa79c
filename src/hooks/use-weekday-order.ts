import { useCalendars } from 'expo-localization';

import { WEEKDAY_COUNT } from '@/domain/tasks/recurrence';

const MONDAY = 1;

/** The weekdays in the order of the device's locale. 0 is Sunday. */
export function useWeekdayOrder(): number[] {
  const [{ firstWeekday }] = useCalendars();
  // expo-localization counts from 1 for Sunday.
  const first = firstWeekday ? firstWeekday - 1 : MONDAY;
  return Array.from({ length: WEEKDAY_COUNT }, (_, index) => (first + index) % WEEKDAY_COUNT);
}
