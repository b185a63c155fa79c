import { t } from 'i18next';

import {
  isStaleReading,
  type Assessment,
  type Metric,
  type TargetRange,
} from '@/domain/enclosures/climate';
import type { Formatters } from '@/i18n/formatters';
import { toCalendarDate } from '@/utils/calendar-date';

// Values here are already in the keeper's unit, as in an `Assessment`.

/** "31.5 °C" or "61%" */
export function formatMeasurement(metric: Metric, value: number, formatters: Formatters): string {
  const values = { value: formatters.formatNumber(value) };
  return metric === 'tempC'
    ? t(`common.temperature.${formatters.tempUnit}`, values)
    : t('enclosures.climate.percent', values);
}

/** "30–32 °C", or the only bound. */
function formatRange(metric: Metric, range: TargetRange, formatters: Formatters): string {
  const { minimum, maximum } = range;
  const lastBound = formatMeasurement(metric, maximum ?? minimum ?? 0, formatters);
  if (minimum === null || maximum === null) return lastBound;
  return t('enclosures.climate.range', {
    minimum: formatters.formatNumber(minimum),
    maximum: lastBound,
  });
}

/** "Target 30–32 °C" or "Target 55% or more". `null` without a target. */
export function describeTarget(
  metric: Metric,
  range: TargetRange,
  formatters: Formatters,
): string | null {
  if (range.minimum === null && range.maximum === null) return null;
  const values = { range: formatRange(metric, range, formatters) };
  if (range.maximum === null) return t('enclosures.climate.targetMinimum', values);
  if (range.minimum === null) return t('enclosures.climate.targetMaximum', values);
  return t('enclosures.climate.target', values);
}

/** "↑ Above 30–32 °C" or "Within 55–70%" */
export function describeAssessment(assessment: Assessment, formatters: Formatters): string {
  const { metric, range, deviation } = assessment;
  if (deviation === null && (range.minimum === null || range.maximum === null)) {
    return describeTarget(metric, range, formatters) ?? t('enclosures.climate.noTarget');
  }
  return t(`enclosures.climate.${deviation ?? 'within'}`, {
    range: formatRange(metric, range, formatters),
  });
}

/** "Too warm" or "Too dry", for each assessment that is out of range. */
export function listDeviations(assessments: readonly Assessment[]): string[] {
  return assessments.flatMap(({ metric, deviation }) =>
    deviation ? t(`enclosures.climate.deviations.${metric}.${deviation}`) : [],
  );
}

/** "2 h ago" or "3 days ago" */
export function formatReadingAge(at: string, nowMs: number, formatters: Formatters): string {
  const minuteCount = Math.floor((nowMs - Date.parse(at)) / 60_000);
  if (minuteCount < 1) return t('enclosures.climate.justNow');
  if (minuteCount < 60) return t('enclosures.climate.minutesAgo', { count: minuteCount });
  if (minuteCount >= 24 * 60) return formatters.formatRelativeDay(toCalendarDate(at));
  return t('enclosures.climate.hoursAgo', { count: Math.floor(minuteCount / 60) });
}

/** The age of a reading older than 48 hours, or `null`. */
export function formatStaleAge(at: string, nowMs: number, formatters: Formatters): string | null {
  return isStaleReading(at, nowMs) ? formatReadingAge(at, nowMs, formatters) : null;
}
