import type { Row } from '@/database/record-types';
import type { CalendarDate } from '@/utils/calendar-date';

export type HatchDatePrecision = NonNullable<Row<'animal'>['hatchDatePrecision']>;

/** A year or a month is stored as its first day. */
export function truncateHatchDate(day: CalendarDate, precision: HatchDatePrecision): CalendarDate {
  if (precision === 'year') return `${day.slice(0, 4)}-01-01`;
  if (precision === 'month') return `${day.slice(0, 7)}-01`;
  return day;
}
