import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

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

/** The instants at which the local `day` starts and ends. */
export function getDayBounds(day: CalendarDate): { start: string; end: string } {
  return {
    start: parseCalendarDate(day).toISOString(),
    end: parseCalendarDate(addCalendarDays(day, 1)).toISOString(),
  };
}

// Date.parse reads a calendar date as UTC midnight, where no day is longer than another.

export function addCalendarDays(day: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function getWeekday(day: CalendarDate): number {
  return new Date(day).getUTCDay();
}

/** Positive when `to` is after `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
