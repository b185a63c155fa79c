import type { Row } from '@/database/record-types';
import { addCalendarDays, getWeekday, type CalendarDate } from '@/utils/calendar-date';

/** At most one of the two is set. Neither is set on a one-off task. */
export type Recurrence = Pick<Row<'task'>, 'repeatDays' | 'repeatWeekdays'>;

export const WEEKDAY_COUNT = 7;

export function isRecurring({ repeatDays, repeatWeekdays }: Recurrence): boolean {
  return repeatDays !== null || repeatWeekdays !== null;
}

/** The days from `day` to the next due day, or `null` for a one-off task. */
export function getDaysUntilNext(recurrence: Recurrence, day: CalendarDate): number | null {
  if (recurrence.repeatWeekdays === null) return recurrence.repeatDays;
  const weekday = getWeekday(day);
  return Math.min(
    ...recurrence.repeatWeekdays.map(
      (listed) => (listed - weekday + WEEKDAY_COUNT) % WEEKDAY_COUNT || WEEKDAY_COUNT,
    ),
  );
}

/** The due day that follows a completion on `day`, or `null` for a one-off task. */
export function getNextDueOn(recurrence: Recurrence, day: CalendarDate): CalendarDate | null {
  const dayCount = getDaysUntilNext(recurrence, day);
  return dayCount === null ? null : addCalendarDays(day, dayCount);
}

/** `day` itself, unless the task repeats on weekdays that do not include it. */
export function alignToWeekdays(recurrence: Recurrence, day: CalendarDate): CalendarDate {
  const isAligned = recurrence.repeatWeekdays?.includes(getWeekday(day)) ?? true;
  return isAligned ? day : (getNextDueOn(recurrence, day) ?? day);
}

/** The due days up to `lastDay`, if the task is always done on time. A late task is due today. */
export function listDueDays(
  task: Recurrence & { dueOn: CalendarDate },
  today: CalendarDate,
  lastDay: CalendarDate,
): CalendarDate[] {
  const days: CalendarDate[] = [];
  let day: CalendarDate | null = getLaterDay(task.dueOn, today);
  while (day !== null && day <= lastDay) {
    days.push(day);
    day = getNextDueOn(task, day);
  }
  return days;
}

export function getLaterDay(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}
