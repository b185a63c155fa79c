import { countDaysBetween, type CalendarDate } from '@/utils/calendar-date';

import type { Formatters } from './formatters';

/** Within this many days, a day and month need no year to be understood. */
const NEAR_DAY_COUNT = 300;

/** A date short enough for a tile or a column: "15 Dec" when near today, otherwise "Dec 2025". */
export function describeNearDate(
  day: CalendarDate,
  { today, formatDateParts }: Formatters,
): string {
  const isNear = Math.abs(countDaysBetween(day, today)) <= NEAR_DAY_COUNT;
  return formatDateParts(day, { month: 'short', [isNear ? 'day' : 'year']: 'numeric' });
}
