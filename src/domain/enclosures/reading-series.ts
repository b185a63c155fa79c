import { sql, type RawBuilder } from 'kysely';

import type { Database } from '@/database/tables';
import { addCalendarDays, parseCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import type { Metric } from './climate';

/** About one interval for every three points of a phone chart's width. */
const INTERVAL_COUNT = 100;

export interface ReadingPoint {
  at: string;
  /** As stored: °C or percent. */
  value: number;
}

/** Equal intervals that cover both instants, as `[start, end)` pairs. */
function splitPeriod(firstAt: string, lastAt: string): [string, string][] {
  const startMs = Date.parse(firstAt);
  const intervalMs = (Date.parse(lastAt) - startMs) / INTERVAL_COUNT;
  const bounds = Array.from({ length: INTERVAL_COUNT }, (_, index) =>
    new Date(startMs + index * intervalMs).toISOString(),
  );
  return bounds.map((start, index) => [start, bounds[index + 1] ?? lastAt]);
}

/**
 * The readings of one metric from `since`, oldest first. Of each interval only the lowest and the
 * highest leave SQLite, so years of readings cost little and no spike disappears.
 */
export async function loadReadingSeries(
  database: Database,
  enclosureId: string,
  metric: Metric,
  since: string | null,
): Promise<ReadingPoint[]> {
  const value = sql.ref(metric);
  const readings = sql`envReading where enclosureId = ${enclosureId} and ${value} is not null`;

  async function loadEndPoint(direction: 'asc' | 'desc'): Promise<ReadingPoint | undefined> {
    const { rows } = await sql<ReadingPoint>`select at, ${value} as value from ${readings}
      and at >= ${since ?? ''} order by at ${sql.raw(direction)} limit 1`.execute(database);
    return rows[0];
  }
  const first = await loadEndPoint('asc');
  const last = await loadEndPoint('desc');
  if (!first || !last) return [];

  // min() and max() skip nulls, and make SQLite take `at` from the row with the extreme value.
  function selectExtremes(aggregate: 'min' | 'max'): RawBuilder<unknown> {
    return sql`select (select json_array(at, ${sql.raw(aggregate)}(${value})) from envReading
      where enclosureId = ${enclosureId} and at >= interval.startAt and at < interval.endAt
    ) as point from interval`;
  }
  const { rows } = await sql<ReadingPoint>`
    with interval as materialized (
      select value ->> 0 as startAt, value ->> 1 as endAt
      from json_each(${JSON.stringify(splitPeriod(first.at, last.at))})
    ), extreme as materialized (${selectExtremes('min')} union ${selectExtremes('max')})
    select point ->> 0 as at, point ->> 1 as value from extreme where point ->> 1 is not null
    union select at, ${value} from ${readings} and at in (${first.at}, ${last.at})
    order by at`.execute(database);
  return rows;
}

export const CHART_PERIODS = ['week', 'month', 'year', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const PERIOD_DAY_COUNTS = { week: 7, month: 30, year: 365 };

function getPeriodStart(period: keyof typeof PERIOD_DAY_COUNTS, today: CalendarDate): string {
  return parseCalendarDate(addCalendarDays(today, 1 - PERIOD_DAY_COUNTS[period])).toISOString();
}

/** A month, unless that would open on an empty chart. */
export function getDefaultPeriod(lastReadAt: string | null, today: CalendarDate): ChartPeriod {
  return lastReadAt !== null && lastReadAt < getPeriodStart('month', today) ? 'all' : 'month';
}

/** It names its metric, because the chart shows the previous series until the next has loaded. */
export interface ClimateSeries {
  metric: Metric;
  points: ReadingPoint[];
}

export async function loadClimateSeries(
  database: Database,
  enclosureId: string,
  metric: Metric,
  period: ChartPeriod,
  today: CalendarDate,
): Promise<ClimateSeries> {
  const since = period === 'all' ? null : getPeriodStart(period, today);
  return { metric, points: await loadReadingSeries(database, enclosureId, metric, since) };
}
