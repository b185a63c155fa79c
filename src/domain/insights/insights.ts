import { sql } from 'kysely';

import type { InsightsRequest, QualityInsight } from '@/api/generated/types.gen';
import { RECORD_TYPES } from '@/database/record-types';
import type { Database } from '@/database/tables';
import { loadQueueStatus } from '@/sync/sync-status';
import type { CalendarDate } from '@/utils/calendar-date';

import { loadSettings } from '../settings/settings';
import { countActiveAnimals } from '../subscription/animal-limit';
import { toCountRange } from './ranges';
import { loadTrendInsights } from './trend-insights';

const SEND_INTERVAL_MS = 24 * 60 * 60_000;

export type DeviceFacts = Pick<QualityInsight, 'appVersion' | 'platform' | 'layout'>;

export async function loadQualityInsight(
  database: Database,
  { appVersion, platform, layout }: DeviceFacts,
): Promise<QualityInsight> {
  const { pendingRecordCount, rejectedRecordCount } = await loadQueueStatus(database);
  const tableCounts = RECORD_TYPES.map((type) => sql`(select count(*) from ${sql.table(type)})`);
  const { recordCount } = await database
    .selectNoFrom(sql<number>`${sql.join(tableCounts, sql` + `)}`.as('recordCount'))
    .executeTakeFirstOrThrow();

  return {
    appVersion,
    platform,
    layout,
    pendingRecordCount,
    rejectedRecordCount,
    animalCountRange: toCountRange(await countActiveAnimals(database)),
    recordCountRange: toCountRange(recordCount),
  };
}

/** The parts that the keeper has turned on, or `null` when there is nothing to send. */
export async function loadSharedInsights(
  database: Database,
  deviceFacts: DeviceFacts,
  today: CalendarDate,
): Promise<InsightsRequest | null> {
  const { shareQuality, shareTrends } = await loadSettings(database);
  const request: InsightsRequest = {};
  if (shareQuality) request.quality = await loadQualityInsight(database, deviceFacts);
  if (shareTrends) request.trends = await loadTrendInsights(database, today);
  return request.quality || request.trends?.length ? request : null;
}

export function isInsightsReportDue(lastSentAt: string | undefined, now: Date): boolean {
  return !lastSentAt || now.getTime() - Date.parse(lastSentAt) >= SEND_INTERVAL_MS;
}
