import { t } from 'i18next';

import { getIncubationDay } from '@/domain/breeding/incubation';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import { FOLLOW_UP_TITLE } from '@/domain/tasks/follow-up-tasks';
import { DEFAULT_TASK_TITLES } from '@/domain/tasks/open-task';
import { WEEKDAY_COUNT, type Recurrence } from '@/domain/tasks/recurrence';
import type { TaskSummary } from '@/domain/tasks/task-queries';
import { addCalendarDays, countDaysBetween, type CalendarDate } from '@/utils/calendar-date';

import type { Formatters } from './formatters';

/** Any Sunday. */
const REFERENCE_SUNDAY = '2023-01-01';

export interface TaskText {
  /** "Feed Biscuit", or the keeper's own title. */
  title: string;
  /** What the title leaves out, such as the animal of a task with its own title. It may be "". */
  detail: string;
}

export function describeTask(task: TaskSummary): TaskText {
  const { type, title, animalName } = task;
  const enclosureLabel = getEnclosureLabel({ name: task.enclosureName, rackName: task.rackName });
  const name = animalName ?? describeTaskClutch(task) ?? enclosureLabel;

  if (task.healthEventId) {
    const detail = title === FOLLOW_UP_TITLE ? '' : title;
    return { title: t('tasks.titles.followUp', { name }), detail };
  }
  if (title !== DEFAULT_TASK_TITLES[type]) return { title, detail: name };
  if (type === 'egg_check' || type === 'custom' || name === '') {
    return { title: t(`tasks.types.${type}`), detail: name };
  }
  const key = type === 'clean' && animalName ? 'cleanAnimal' : type;
  return { title: t(`tasks.titles.${key}`, { name }), detail: '' };
}

function describeTaskClutch({ damName, sireName }: TaskSummary): string | null {
  if (damName === null) return null;
  if (sireName === null) return t('tasks.titles.clutch', { name: damName });
  return t('breeding.pair', { dam: damName, sire: sireName });
}

/** "day 52 of 60" on `day`, or "" for a task without an incubating clutch. */
export function describeIncubation(task: TaskSummary, day: CalendarDate): string {
  const { layDate, incubationDays } = task;
  if (!layDate || !incubationDays) return '';
  return t('breeding.clutches.progressInline', {
    day: getIncubationDay({ layDate, incubationDays }, day),
    total: incubationDays,
  });
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  width: Intl.DateTimeFormatOptions['weekday'],
  { formatDateParts }: Pick<Formatters, 'formatDateParts'>,
): string {
  return formatDateParts(addCalendarDays(REFERENCE_SUNDAY, weekday), { weekday: width });
}

/** "Every 7 days", "Every Mon, Thu", or "" for a one-off task. */
export function describeRecurrence(recurrence: Recurrence, formatters: Formatters): string {
  const { repeatDays, repeatWeekdays } = recurrence;
  if (repeatDays === 1 || repeatWeekdays?.length === WEEKDAY_COUNT) return t('tasks.repeat.daily');
  if (repeatWeekdays === null)
    return repeatDays ? t('tasks.repeat.days', { count: repeatDays }) : '';

  const width = repeatWeekdays.length === 1 ? 'long' : 'short';
  const names = repeatWeekdays.map((weekday) => formatWeekday(weekday, width, formatters));
  return t('tasks.repeat.weekdays', { weekdays: names.join(', ') });
}

/** "2 days late", or "" when `dueOn` is today or later. */
export function describeLateness(dueOn: CalendarDate, today: CalendarDate): string {
  const count = countDaysBetween(dueOn, today);
  return count > 0 ? t('common.days.late', { count }) : '';
}
