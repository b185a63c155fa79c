import { t } from 'i18next';

import { getCurrencyDigits, toDecimalString, type Amount } from '@/domain/sales/money';
import { countDaysBetween, toCalendarDate, type CalendarDate } from '@/utils/calendar-date';
import type { NumberSeparators } from '@/utils/parse-decimal';
import { convertFromCelsius, type TemperatureUnit } from '@/utils/temperature-unit';
import { convertFromGrams, getWeightFractionDigits, type WeightUnit } from '@/utils/weight-unit';

export interface FormatContext {
  locale: string;
  separators: NumberSeparators;
  today: CalendarDate;
  weightUnit: WeightUnit;
  tempUnit: TemperatureUnit;
}

export interface Formatters extends FormatContext {
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** The text of a number field, which `parseDecimal` reads back. */
  formatNumberInput(value: number | string | null): string;
  /** "$450.00" or "¥45,000" */
  formatMoney(amount: Amount, currency: string): string;
  /** "1,620", in the keeper's unit. */
  formatWeightValue(grams: number, unit?: WeightUnit): string;
  /** "1,620 g" */
  formatWeight(grams: number, unit?: WeightUnit): string;
  /** "°C" or "°F" */
  temperatureSymbol: string;
  /** "31.5 °C", in the keeper's unit. */
  formatTemperature(celsius: number): string;
  formatDateParts(day: CalendarDate, options: Intl.DateTimeFormatOptions): string;
  /** "5 Jun", with the year when the date is neither in this year nor near today. */
  formatDate(day: CalendarDate): string;
  /** "5 Jun 2027" */
  formatFullDate(day: CalendarDate): string;
  /** "Saturday 12 June" */
  formatWeekdayDate(day: CalendarDate): string;
  /** "June 2027" */
  formatMonth(day: CalendarDate): string;
  /** "Today", "Yesterday", "Tomorrow" or "5 Jun" */
  formatDay(day: CalendarDate): string;
  /** "Today", "Yesterday", "Tomorrow", "7 days ago" or "In 7 days" */
  formatRelativeDay(day: CalendarDate): string;
  formatTime(instant: string): string;
  /** "Today, 16:10" or "5 Jun, 09:30" */
  formatDayAndTime(instant: string): string;
}

/** The decimals that a stored amount can have, so that formatting never rounds one. */
const MAX_MONEY_DIGIT_COUNT = 4;

/** In January, "28 Dec" needs no year. */
const NEAR_DAY_COUNT = 120;

/** Constructing an Intl formatter costs far more than using it. */
function cacheByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

export function createFormatters(context: FormatContext): Formatters {
  const { locale, separators, today, weightUnit, tempUnit } = context;
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  // A formatter keeps the time zone of its creation, which the device can leave. In UTC it only
  // prints the fields that it is given. The calendar is that of the Schedule's grid.
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC', calendar: 'gregory' }),
  );

  function formatNumber(value: number, maximumFractionDigits = 2): string {
    return getNumberFormat({ maximumFractionDigits }).format(value);
  }

  function formatMoney(amount: Amount, currency: string): string {
    return getNumberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: getCurrencyDigits(currency),
      maximumFractionDigits: MAX_MONEY_DIGIT_COUNT,
    }).format(toDecimalString(amount, currency) as Intl.StringNumericLiteral);
  }

  function formatWeightValue(grams: number, unit = weightUnit): string {
    const value = convertFromGrams(grams, unit);
    return getNumberFormat({
      minimumFractionDigits: unit === 'oz' ? 1 : 0,
      maximumFractionDigits: getWeightFractionDigits(value, unit),
    }).format(value);
  }

  function formatDateParts(day: CalendarDate, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(options).format(Date.parse(day));
  }

  function formatFullDate(day: CalendarDate): string {
    return formatDateParts(day, { day: 'numeric', month: 'short', year: 'numeric' });
  }

  function formatDate(day: CalendarDate): string {
    const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
    const isNear = Math.abs(countDaysBetween(today, day)) <= NEAR_DAY_COUNT;
    if (!isCurrentYear && !isNear) return formatFullDate(day);
    return formatDateParts(day, { day: 'numeric', month: 'short' });
  }

  function formatRelativeDay(day: CalendarDate): string {
    const dayCount = countDaysBetween(today, day);
    if (dayCount < -1) return t('common.days.ago', { count: -dayCount });
    if (dayCount > 1) return t('common.days.ahead', { count: dayCount });
    if (dayCount === 0) return t('common.days.today');
    return t(dayCount < 0 ? 'common.days.yesterday' : 'common.days.tomorrow');
  }

  function formatDay(day: CalendarDate): string {
    return Math.abs(countDaysBetween(today, day)) <= 1 ? formatRelativeDay(day) : formatDate(day);
  }

  function formatTime(instant: string): string {
    const date = new Date(instant);
    const localTimeMs = Date.UTC(2000, 0, 1, date.getHours(), date.getMinutes());
    return getDateFormat({ hour: 'numeric', minute: '2-digit' }).format(localTimeMs);
  }

  return {
    ...context,
    formatNumber,
    formatNumberInput: (value) => String(value ?? '').replace('.', separators.decimal),
    formatMoney,
    formatWeightValue,
    formatWeight: (grams, unit = weightUnit) =>
      t(`common.weight.${unit}`, { value: formatWeightValue(grams, unit) }),
    temperatureSymbol: t(`common.temperature.${tempUnit}`, { value: '' }).trim(),
    formatTemperature: (celsius) =>
      t(`common.temperature.${tempUnit}`, {
        value: formatNumber(convertFromCelsius(celsius, tempUnit)),
      }),
    formatDateParts,
    formatDate,
    formatFullDate,
    formatWeekdayDate: (day) =>
      formatDateParts(day, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: (day) => formatDateParts(day, { month: 'long', year: 'numeric' }),
    formatDay,
    formatRelativeDay,
    formatTime,
    formatDayAndTime: (instant) =>
      t('common.dayAndTime', {
        day: formatDay(toCalendarDate(instant)),
        time: formatTime(instant),
      }),
  };
}
