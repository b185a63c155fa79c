import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@/utils/calendar-date';

/** Inclusive bounds of `soldOn`. `null` leaves a side open. */
export interface SalePeriod {
  firstDay: CalendarDate | null;
  lastDay: CalendarDate | null;
}

export const ALL_TIME: SalePeriod = { firstDay: null, lastDay: null };

export const PERIOD_NAMES = ['all', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export function getSalePeriod(
  name: (typeof PERIOD_NAMES)[number],
  today: CalendarDate,
): SalePeriod {
  const date = parseCalendarDate(today);
  switch (name) {
    case 'all':
      return ALL_TIME;
    case 'thisMonth':
      return getMonthPeriod(date);
    case 'lastMonth':
      return getMonthPeriod(subMonths(date, 1));
    case 'thisYear':
      return getYearPeriod(date);
    case 'lastYear':
      return getYearPeriod(subYears(date, 1));
  }
}

function getMonthPeriod(date: Date): SalePeriod {
  return {
    firstDay: toCalendarDate(startOfMonth(date)),
    lastDay: toCalendarDate(endOfMonth(date)),
  };
}

function getYearPeriod(date: Date): SalePeriod {
  return { firstDay: toCalendarDate(startOfYear(date)), lastDay: toCalendarDate(endOfYear(date)) };
}
