import type { Row } from '@/database/record-types';
import {
  addCalendarDays,
  countDaysBetween,
  getWeekday,
  type CalendarDate,
} from '@/utils/calendar-date';

/** At most one of the two is set. Neither is set on a one-off task. */
export type Recurrence = Pick<Row<'task'>, 'repeatDays' | 'repeatWeekdays'>;

export const WEEKDAY_COUNT = 7;

export function isRecurring({ repeatDays, repeatWeekdays }: Recurrence): boolean {
  return repeatDays !== null || repeatWeekdays !== null;
}

export function isSameRecurrence(left: Recurrence, right: Recurrence): boolean {
  return (
    left.repeatDays === right.repeatDays &&
    String(left.repeatWeekdays) === String(right.repeatWeekdays)
  );
}

/** The days from `day` to the next due day, or `null` for a one-off task. */
function getDaysUntilNext(recurrence: Recurrence, day: CalendarDate): number | null {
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

export interface DayRange {
  firstDay: CalendarDate;
  lastDay: CalendarDate;
}

type PlannedTask = Recurrence & { dueOn: CalendarDate };

/** The due days in a range, if the task is always done on time. A late task is due today. */
export function listDueDays(
  task: PlannedTask,
  today: CalendarDate,
  { firstDay, lastDay }: DayRange,
): CalendarDate[] {
  const days: CalendarDate[] = [];
  let day = findFirstDueDay(task, getLaterDay(task.dueOn, today), firstDay);
  while (day !== null && day <= lastDay) {
    days.push(day);
    day = getNextDueOn(task, day);
  }
  return days;
}

function findFirstDueDay(
  recurrence: Recurrence,
  dueOn: CalendarDate,
  firstDay: CalendarDate,
): CalendarDate | null {
  const { repeatDays, repeatWeekdays } = recurrence;
  if (dueOn >= firstDay) return dueOn;
  if (repeatWeekdays !== null) return alignToWeekdays(recurrence, firstDay);
  if (repeatDays === null) return null;
  const repeatCount = Math.ceil(countDaysBetween(dueOn, firstDay) / repeatDays);
  return addCalendarDays(dueOn, repeatCount * repeatDays);
}

export function getLaterDay(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}
