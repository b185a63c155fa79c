import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import {
  addCalendarDays,
  countDaysBetween,
  getWeekday,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@/utils/calendar-date';

import { WEEKDAY_COUNT, type DayRange } from '../tasks/recurrence';

/** The month that contains `day`. */
export function getMonthRange(day: CalendarDate): DayRange {
  return {
    firstDay: `${day.slice(0, 7)}-01`,
    lastDay: toCalendarDate(endOfMonth(parseCalendarDate(day))),
  };
}

/** The first day of the month `monthCount` months from that of `day`. */
export function shiftMonth(day: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(getMonthRange(day).firstDay), monthCount));
}

export function listDays({ firstDay, lastDay }: DayRange): CalendarDate[] {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, offset) => addCalendarDays(firstDay, offset));
}

/** The rows of a month's calendar. A cell outside the month is `null`. */
export function listWeeks(day: CalendarDate, firstWeekday: number): (CalendarDate | null)[][] {
  const range = getMonthRange(day);
  const days = listDays(range);
  const offset = (getWeekday(range.firstDay) - firstWeekday + WEEKDAY_COUNT) % WEEKDAY_COUNT;

  return Array.from({ length: Math.ceil((offset + days.length) / WEEKDAY_COUNT) }, (_, week) =>
    Array.from(
      { length: WEEKDAY_COUNT },
      (_, column) => days[week * WEEKDAY_COUNT + column - offset] ?? null,
    ),
  );
}
