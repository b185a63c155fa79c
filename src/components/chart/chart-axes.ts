import { scaleLinear, scaleTime } from 'd3-scale';
import { millisecondsInDay } from 'date-fns/constants';
import { t } from 'i18next';

import type { Formatters } from '@/i18n/formatters';
import { toCalendarDate } from '@/utils/calendar-date';

export interface AxisTick {
  value: number;
  label: string;
}

/** The meaning of a chart's `x` values. */
export interface ChartAxis {
  /** Returns about `tickCount` ticks between `start` and `end`. */
  createTicks(start: number, end: number, tickCount: number): AxisTick[];
  formatValue(value: number): string;
}

const DAYS_PER_YEAR = 365.25;

/** `x` is an instant in epoch milliseconds. `hasTime` adds the time of day to a touched value. */
export function createTimeAxis(formatters: Formatters, { hasTime = false } = {}): ChartAxis {
  const { today, formatDate, formatDateParts, formatTime } = formatters;

  function formatTick(date: Date, stepDayCount: number, hasYear: boolean): string {
    const day = toCalendarDate(date);
    const isMidnight = date.getHours() === 0 && date.getMinutes() === 0;
    if (!isMidnight) return formatTime(date.toISOString());
    const year = hasYear ? 'numeric' : undefined;
    if (stepDayCount < 28) return formatDateParts(day, { day: 'numeric', month: 'short', year });
    if (date.getMonth() === 0) return formatDateParts(day, { year: 'numeric' });
    return formatDateParts(day, { month: 'short', year });
  }

  return {
    createTicks(start, end, tickCount) {
      const dates = scaleTime().domain([start, end]).ticks(tickCount);
      const [first, second] = dates;
      const stepMs = first && second ? second.getTime() - first.getTime() : end - start;
      const stepDayCount = Math.round(stepMs / millisecondsInDay);
      // Without a January, nothing else would say that the chart is of an earlier year.
      const needsYear = dates.every(
        (date) => date.getFullYear() < Number(today.slice(0, 4)) && date.getMonth() > 0,
      );
      return dates.map((date, index) => ({
        value: date.getTime(),
        label: formatTick(date, stepDayCount, needsYear && index === 0),
      }));
    },
    formatValue(value) {
      const date = new Date(value);
      const dayLabel = formatDate(toCalendarDate(date));
      return hasTime ? `${dayLabel}, ${formatTime(date.toISOString())}` : dayLabel;
    },
  };
}

function chooseAgeUnit(dayCount: number): { name: 'days' | 'months' | 'years'; length: number } {
  if (dayCount >= 3 * DAYS_PER_YEAR) return { name: 'years', length: DAYS_PER_YEAR };
  if (dayCount >= 90) return { name: 'months', length: DAYS_PER_YEAR / 12 };
  return { name: 'days', length: 1 };
}

/** `x` is an age in days. */
export function createAgeAxis({ formatNumber }: Formatters): ChartAxis {
  return {
    createTicks(start, end, tickCount) {
      const { name, length } = chooseAgeUnit(end);
      return scaleLinear()
        .domain([start / length, end / length])
        .ticks(tickCount)
        .map((age) => ({
          value: age * length,
          label: t(`detail.age.${name}`, { value: formatNumber(age) }),
        }));
    },
    formatValue(dayCount) {
      const { name, length } = chooseAgeUnit(dayCount);
      return t(`detail.age.${name}`, { value: formatNumber(dayCount / length, 1) });
    },
  };
}
