import { endOfMonth, endOfYear, startOfMonth, startOfYear, subMonths, subYears } from 'date-fns';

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
