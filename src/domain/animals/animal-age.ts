import { differenceInMonths } from 'date-fns/differenceInMonths';

import type { Row } from '@/database/record-types';
import { countDaysBetween, parseCalendarDate, type CalendarDate } from '@/utils/calendar-date';

export type AgeFields = Pick<Row<'animal'>, 'hatchDate' | 'hatchDatePrecision' | 'deceasedOn'>;

export type AnimalAge =
  | { unit: 'days'; dayCount: number }
  | { unit: 'months'; yearCount: number; monthCount: number }
  | { unit: 'years'; yearCount: number };

/** The age today, or at death. It is never more exact than the hatch date. */
export function getAnimalAge(animal: AgeFields, today: CalendarDate): AnimalAge | null {
  const { hatchDate, hatchDatePrecision } = animal;
  const endDay = animal.deceasedOn ?? today;
  if (!hatchDate || hatchDate > endDay) return null;
  const start = parseCalendarDate(hatchDate);
  const end = parseCalendarDate(endDay);

  if (hatchDatePrecision === 'year') {
    return { unit: 'years', yearCount: end.getFullYear() - start.getFullYear() };
  }
  const monthCount = differenceInMonths(end, start);
  if (hatchDatePrecision !== 'month' && monthCount < 2) {
    return { unit: 'days', dayCount: countDaysBetween(hatchDate, endDay) };
  }
  return { unit: 'months', yearCount: Math.floor(monthCount / 12), monthCount: monthCount % 12 };
}
