import type { Row } from '@/database/record-types';
import { addCalendarDays, countDaysBetween, type CalendarDate } from '@/utils/calendar-date';

export const DEFAULT_INCUBATION_DAYS = 60;

export type Incubation = Pick<Row<'clutch'>, 'layDate' | 'incubationDays'>;

/** A live birth is a clutch with zero incubation days. */
export function isLitter({ incubationDays }: Pick<Incubation, 'incubationDays'>): boolean {
  return incubationDays === 0;
}

export function getExpectedHatch({ layDate, incubationDays }: Incubation): CalendarDate {
  return addCalendarDays(layDate, incubationDays);
}

/** 0 on the lay date. It exceeds `incubationDays` after the expected hatch. */
export function getIncubationDay({ layDate }: Incubation, day: CalendarDate): number {
  return Math.max(countDaysBetween(layDate, day), 0);
}

export function compareByExpectedHatch(left: Incubation, right: Incubation): number {
  return countDaysBetween(getExpectedHatch(right), getExpectedHatch(left));
}
