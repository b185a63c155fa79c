import { millisecondsInDay } from 'date-fns/constants';

import type { WeightPoint } from '@/domain/care/weight-change';
import { parseCalendarDate, type CalendarDate } from '@/utils/calendar-date';
import { convertFromGrams, type WeightUnit } from '@/utils/weight-unit';

import type { ChartPoint } from './downsample';

/** Weights for a time axis. */
export function toPointsByDate(weights: readonly WeightPoint[], unit: WeightUnit): ChartPoint[] {
  return weights.map(({ date, grams }) => ({
    x: Date.parse(date),
    y: convertFromGrams(grams, unit),
  }));
}

/** Weights for an age axis. A weight from before `hatchDate` has no age and is left out. */
export function toPointsByAge(
  weights: readonly WeightPoint[],
  unit: WeightUnit,
  hatchDate: CalendarDate | null,
): ChartPoint[] {
  if (!hatchDate) return [];
  const hatchTime = parseCalendarDate(hatchDate).getTime();
  return toPointsByDate(weights, unit)
    .filter(({ x }) => x >= hatchTime)
    .map(({ x, y }) => ({ x: (x - hatchTime) / millisecondsInDay, y }));
}
