import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import { getDayBounds, type CalendarDate } from '@/utils/calendar-date';

import { loadBreedingDates } from '../breeding/breeding-dates';
import { taskDueOn } from '../tasks/open-task';
import { listDueDays, type DayRange } from '../tasks/recurrence';
import { hasActiveSubject, isActiveTask, isDueBy } from '../tasks/task-queries';
import { getMonthRange, listDays } from './month';

/** In the order that a day shows them. */
export const MARK_KINDS = [
  'feeding',
  'upkeep',
  'eggCheck',
  'hatch',
  'pairing',
  'followUp',
  'other',
] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

export interface Mark {
  day: CalendarDate;
  kind: MarkKind;
  count: number;
}

export type DayMarks = Partial<Record<MarkKind, number>>;

type MarkSource = (database: Database, range: DayRange, today: CalendarDate) => Promise<Mark[]>;

/** An area puts its dates on the calendar by adding a source here, and its kind above. */
const MARK_SOURCES: MarkSource[] = [loadPlannedMarks, loadDoneMarks, loadBreedingMarks];

/** The number of entries of each kind, for each day of the month that contains `day`. */
export async function loadMonthMarks(
  database: Database,
  day: CalendarDate,
  today: CalendarDate,
): Promise<Record<CalendarDate, DayMarks>> {
  const range = getMonthRange(day);
  const marksBySource = await Promise.all(MARK_SOURCES.map((load) => load(database, range, today)));
  const marksByDay: Record<CalendarDate, DayMarks> = {};
  for (const mark of marksBySource.flat()) {
    const counts = (marksByDay[mark.day] ??= {});
    counts[mark.kind] = (counts[mark.kind] ?? 0) + mark.count;
  }
  return marksByDay;
}

async function loadBreedingMarks(database: Database, range: DayRange): Promise<Mark[]> {
  const { hatches, pairings } = await loadBreedingDates(database, range);
  return [
    ...hatches.map(({ expectedHatch }): Mark => ({ day: expectedHatch, kind: 'hatch', count: 1 })),
    ...pairings.map(({ date }): Mark => ({ day: date, kind: 'pairing', count: 1 })),
  ];
}

const taskMarkKind = sql<MarkKind>`case
  when task.healthEventId is not null then 'followUp'
  when task.type = 'feed' then 'feeding'
  when task.type in ('clean', 'mist') then 'upkeep'
  when task.type = 'egg_check' then 'eggCheck'
  else 'other' end`;

/** Tasks that repeat in step are counted in SQL and expanded once. */
async function loadPlannedMarks(
  database: Database,
  range: DayRange,
  today: CalendarDate,
): Promise<Mark[]> {
  const groups = await database
    .selectFrom('task')
    .select(({ fn }) => [
      taskMarkKind.as('kind'),
      taskDueOn.as('dueOn'),
      'repeatDays',
      'repeatWeekdays',
      fn.countAll<number>().as('count'),
    ])
    .where(isDueBy(range.lastDay))
    .where(isActiveTask)
    .groupBy(['kind', 'dueOn', 'repeatDays', 'repeatWeekdays'])
    .execute();

  return groups.flatMap((group) =>
    listDueDays(group, today, range).map((day) => ({ day, kind: group.kind, count: group.count })),
  );
}

async function loadDoneMarks(database: Database, range: DayRange): Promise<Mark[]> {
  const days = listDays(range).map((day) => ({ day, ...getDayBounds(day) }));
  const { rows } = await sql<Mark>`select value ->> 'day' as day, ${taskMarkKind} as kind,
      count(*) as count
    from json_each(${JSON.stringify(days)})
    cross join task indexed by taskByCompletion
    where task.completedAt >= value ->> 'start' and task.completedAt < value ->> 'end'
      and task.state = 'done' and ${hasActiveSubject}
    group by day, kind`.execute(database);
  return rows;
}
