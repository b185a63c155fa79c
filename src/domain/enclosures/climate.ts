import type { Row } from '@/database/record-types';
import { convertFromCelsius, roundToTenth, type TemperatureUnit } from '@/utils/temperature-unit';

/** The fields of a reading that hold a measurement. */
export const METRICS = ['tempC', 'humidity'] as const;
export type Metric = (typeof METRICS)[number];

export type Targets = Pick<
  Row<'enclosure'>,
  'targetTempMinC' | 'targetTempMaxC' | 'targetHumMin' | 'targetHumMax'
>;

/** Either bound may be absent. */
export interface TargetRange {
  minimum: number | null;
  maximum: number | null;
}

export type Deviation = 'below' | 'above';

/** A measurement and its target, both in the keeper's unit. */
export interface Assessment {
  metric: Metric;
  value: number;
  range: TargetRange;
  /** `null` within the range, and without one. */
  deviation: Deviation | null;
}

export function toDisplayValue(metric: Metric, stored: number, unit: TemperatureUnit): number {
  return metric === 'tempC' ? convertFromCelsius(stored, unit) : roundToTenth(stored);
}

/** In the keeper's unit. */
export function getTargetRange(
  targets: Targets,
  metric: Metric,
  unit: TemperatureUnit,
): TargetRange {
  const isTemperature = metric === 'tempC';
  const minimum = isTemperature ? targets.targetTempMinC : targets.targetHumMin;
  const maximum = isTemperature ? targets.targetTempMaxC : targets.targetHumMax;
  return {
    minimum: minimum === null ? null : toDisplayValue(metric, minimum, unit),
    maximum: maximum === null ? null : toDisplayValue(metric, maximum, unit),
  };
}

/** Compares the values as they are shown, so one typed at the edge in either unit is in range. */
export function assessMeasurement(
  targets: Targets,
  metric: Metric,
  stored: number,
  unit: TemperatureUnit,
): Assessment {
  const value = toDisplayValue(metric, stored, unit);
  const range = getTargetRange(targets, metric, unit);
  let deviation: Deviation | null = null;
  if (range.minimum !== null && value < range.minimum) deviation = 'below';
  if (range.maximum !== null && value > range.maximum) deviation = 'above';
  return { metric, value, range, deviation };
}

/** One assessment for each measurement that `reading` has, temperature first. */
export function assessReading(
  targets: Targets,
  reading: Record<Metric, number | null>,
  unit: TemperatureUnit,
): Assessment[] {
  return METRICS.flatMap((metric) => {
    const stored = reading[metric];
    return stored === null ? [] : assessMeasurement(targets, metric, stored, unit);
  });
}

const STALE_AFTER_MS = 48 * 3_600_000;

/** A stale reading shows its age wherever it appears as the latest one. */
export function isStaleReading(at: string, nowMs: number): boolean {
  return nowMs - Date.parse(at) > STALE_AFTER_MS;
}
