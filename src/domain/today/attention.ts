import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@/utils/calendar-date';

import { compareByName, coverAssetId } from '../animals/animal-queries';
import { consecutiveRefusalCount } from '../care/refusals';

const REFUSAL_THRESHOLD = 3;
const WEIGHT_LOSS_THRESHOLD = 0.1;
const WEIGHT_WINDOW_DAYS = 90;

export interface WeightLoss {
  /** Of the highest weight in the window. */
  fraction: number;
  since: CalendarDate;
}

/** Facts only. A follow-up date that is reached appears as its task. */
export interface AttentionItem {
  id: string;
  name: string;
  coverAssetId: string | null;
  /** The refusals in a row, or `null` below the threshold. */
  refusalCount: number | null;
  weightLoss: WeightLoss | null;
}

interface Candidate extends Pick<AttentionItem, 'id' | 'name' | 'coverAssetId'> {
  refusalCount: number;
  /** JSON: the `[date, grams]` pairs of the window, oldest first. */
  weights: string;
  /** JSON: the animal's lay dates. */
  layDates: string;
}

export async function loadAttentionItems(
  database: Database,
  today: CalendarDate,
): Promise<AttentionItem[]> {
  const windowStart = parseCalendarDate(addCalendarDays(today, -WEIGHT_WINDOW_DAYS)).toISOString();
  const recentWeights = sql`weight
    where weight.animalId = animal.id and weight.date >= ${windowStart}`;
  const { rows } = await sql<Candidate>`select animal.id, animal.name,
      ${coverAssetId} as coverAssetId, ${consecutiveRefusalCount} as refusalCount,
      (select json_group_array(json_array(date, grams))
        from (select date, grams from ${recentWeights} order by date)) as weights,
      (select json_group_array(layDate) from clutch where clutch.damId = animal.id) as layDates
    from animal
    where animal.status = 'active' and (${consecutiveRefusalCount} >= ${REFUSAL_THRESHOLD}
      or round(1 - (select grams from ${recentWeights} order by date desc limit 1)
        / (select max(grams) from ${recentWeights}), 6) >= ${WEIGHT_LOSS_THRESHOLD})`.execute(
    database,
  );

  return rows
    .map(({ weights, layDates, refusalCount, ...animal }) => ({
      ...animal,
      refusalCount: refusalCount >= REFUSAL_THRESHOLD ? refusalCount : null,
      weightLoss: findWeightLoss(JSON.parse(weights), JSON.parse(layDates)),
    }))
    .filter((item) => item.refusalCount !== null || item.weightLoss !== null)
    .sort(compareByName);
}

/** Weights from before the latest lay do not count, and one from that day may be either. */
function findWeightLoss(weights: [string, number][], layDates: CalendarDate[]): WeightLoss | null {
  const points = weights.map(([date, grams]) => ({ day: toCalendarDate(date), grams }));
  const latest = points.at(-1);
  if (!latest) return null;
  const earlierLays = layDates.filter((layDate) => layDate <= latest.day);
  const peak = points
    .filter(({ day }) => earlierLays.every((layDate) => layDate < day))
    .reduce((highest, point) => (point.grams >= highest.grams ? point : highest), latest);

  const fraction = Number((1 - latest.grams / peak.grams).toFixed(6));
  return fraction >= WEIGHT_LOSS_THRESHOLD ? { fraction, since: peak.day } : null;
}
