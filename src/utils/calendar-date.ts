import { addDays, formatISO, parseISO } from 'date-fns';

/** `YYYY-MM-DD`. It belongs to no time zone, and sorts as text. */
export type CalendarDate = string;

const DAY_MS = 86_400_000;

/** The device's local day of `instant`. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  return formatISO(new Date(instant), { representation: 'date' });
}

/** The local start of `day`. */
export function parseCalendarDate(day: CalendarDate): Date {
  return parseISO(day);
}

export function addCalendarDays(day: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(day), dayCount));
}

/** Positive when `to` is after `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  // Date.parse reads both as UTC midnight, so daylight saving cannot affect the difference.
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
