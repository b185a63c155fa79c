import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Row } from '@/database/record-types';
import type { Database, Tables } from '@/database/tables';
import type { TemperatureUnit } from '@/utils/temperature-unit';

import { assessMeasurement, METRICS, type Assessment, type Metric } from './climate';

export interface LatestMeasurement extends Assessment {
  at: string;
}

export interface EnclosureStatus extends Row<'enclosure'> {
  /** Temperature first. The two can come from different readings, as a reading may hold one. */
  measurements: LatestMeasurement[];
  isOutOfRange: boolean;
  /** `null` without any reading. */
  lastReadAt: string | null;
}

type StatusRow = Row<'enclosure'> &
  Record<Metric, number | null> &
  Record<`${Metric}At`, string | null>;

function selectLatest<Value>(column: Metric | 'at', metric: Metric): RawBuilder<Value | null> {
  return sql`(select ${sql.ref(column)} from envReading
    where envReading.enclosureId = enclosure.id and ${sql.ref(metric)} is not null
    order by envReading.at desc limit 1)`;
}

/** Enclosures with their latest measurements. Add conditions, and pass the rows to `toStatus`. */
export function selectStatusRows(
  database: Database,
): SelectQueryBuilder<Tables, 'enclosure', StatusRow> {
  return database
    .selectFrom('enclosure')
    .selectAll()
    .select([
      selectLatest<number>('tempC', 'tempC').as('tempC'),
      selectLatest<string>('at', 'tempC').as('tempCAt'),
      selectLatest<number>('humidity', 'humidity').as('humidity'),
      selectLatest<string>('at', 'humidity').as('humidityAt'),
    ]);
}

export function toStatus(row: StatusRow, unit: TemperatureUnit): EnclosureStatus {
  const measurements: LatestMeasurement[] = [];
  let lastReadAt: string | null = null;
  for (const metric of METRICS) {
    const stored = row[metric];
    const at = row[`${metric}At`];
    if (stored === null || at === null) continue;
    measurements.push({ ...assessMeasurement(row, metric, stored, unit), at });
    if (lastReadAt === null || at > lastReadAt) lastReadAt = at;
  }
  const isOutOfRange = measurements.some(({ deviation }) => deviation !== null);
  return { ...row, measurements, isOutOfRange, lastReadAt };
}

/** The enclosures that have a reading: those out of range first, then the most recently read. */
export async function loadLatestReadings(
  database: Database,
  unit: TemperatureUnit,
): Promise<EnclosureStatus[]> {
  const rows = await selectStatusRows(database)
    .where(sql<boolean>`exists (select 1 from envReading where enclosureId = enclosure.id)`)
    .orderBy(sql`(select max(at) from envReading where enclosureId = enclosure.id)`, 'desc')
    .execute();
  const statuses = rows.map((row) => toStatus(row, unit));
  return [
    ...statuses.filter((status) => status.isOutOfRange),
    ...statuses.filter((status) => !status.isOutOfRange),
  ];
}
