import { parseISO } from 'date-fns/parseISO';

import type { Database } from '@/database/tables';
import { addCalendarDays, toCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import { getLaterDay } from '../tasks/recurrence';
import { loadDueDays, loadFirstDueDay, type DueDay } from '../tasks/task-queries';

/** iOS keeps 64 pending notifications. Opening the app moves this window forward. */
const REMINDER_DAY_COUNT = 30;

export interface PlannedReminder extends DueDay {
  date: Date;
}

/** `time` is a local `HH:mm`. */
export function getReminderDate(day: CalendarDate, time: string): Date {
  return parseISO(`${day}T${time}`);
}

/** One reminder a day at `time`, from the first day on which a task is due. */
export async function planReminders(
  database: Database,
  now: Date,
  time: string,
): Promise<PlannedReminder[]> {
  const firstDue = await loadFirstDueDay(database);
  if (!firstDue) return [];
  const today = toCalendarDate(now);
  const earliestDay = getReminderDate(today, time) > now ? today : addCalendarDays(today, 1);
  const firstDay = getLaterDay(earliestDay, firstDue.day);

  const dueDays = await loadDueDays(database, firstDay, REMINDER_DAY_COUNT);
  return dueDays.map((dueDay) => ({ ...dueDay, date: getReminderDate(dueDay.day, time) }));
}
