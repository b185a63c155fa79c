import type { CalendarDate } from '@/utils/calendar-date';

import type { HatchDatePrecision } from '../animals/hatch-date';
import { toHalfWidth, type Cell } from './sheet';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  /** The first day of the month or year when `precision` is not `day`. */
  day: CalendarDate;
  precision: HatchDatePrecision;
  /** `HH:mm:ss`, followed by the UTC offset if the cell has one. */
  time: string | null;
}

const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1900;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const TIME =
  /^(\d{1,2})(?::(\d\d)(?::(\d\d)(\.\d+)?)?)?\s*(?:([ap])\.?m\.?)?\s*(?:(z|utc|gmt)|(?:utc|gmt)?([+-](?:0\d|1[0-4])):?([0-5]\d)?)?$/;
const TIME_START = /(?:,?\s+(?:at\s+)?|t)(?=\d{1,2}(?::\d\d|\s*[ap]\.?m\b))/i;
const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b[.,]?\s*/;

/** A date cell that lost its format shows its count of days. These counts are 1982 to 2036. */
const SERIAL_DATE = /^[34]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_SECONDS = 86_400;

/** Reads "18:30", "6:30 PM" or "09:15:00 -0600" as `ParsedDate.time`. */
export function parseTime(cell: Cell): string | null {
  const text = String(cell).toLowerCase();
  const match = text.length > MAX_DATE_LENGTH ? null : TIME.exec(text);
  if (!match) return null;
  const [, hourText, minute, second = '00', fraction = '', period, utc, zoneHour, zoneMinute] =
    match;
  const clockHour = Number(hourText);
  const isHourValid = period ? clockHour >= 1 && clockHour <= 12 : clockHour <= 23 && minute;
  if (!isHourValid || Number(minute) > 59 || Number(second) > 59) return null;

  const hour = period ? (clockHour % 12) + (period === 'p' ? 12 : 0) : clockHour;
  const offset = zoneHour ? `${zoneHour}:${zoneMinute ?? '00'}` : '';
  return `${pad(hour)}:${minute ?? '00'}:${second}${fraction.slice(0, 4)}${utc ? 'Z' : offset}`;
}

/** The text of a date cell up to its time of day, if it has one. */
export function removeTime(cell: Cell): Cell {
  if (typeof cell === 'number' || cell.length > MAX_DATE_LENGTH) return cell;
  return cell.slice(0, TIME_START.exec(cell)?.index);
}

/**
 * `order` applies to three numbers that do not start with a four-digit year. A two-digit year is
 * the latest one that is not after `currentYear + 1`.
 */
export function parseDate(cell: Cell, order: DateOrder, currentYear: number): ParsedDate | null {
  const text = toHalfWidth(String(cell)).toLowerCase();
  if (text.length > MAX_DATE_LENGTH) return null;
  if (SERIAL_DATE.test(text)) return parseSerialDate(Number(text.replace(',', '.')));
  const timeStart = TIME_START.exec(text);
  const time = timeStart && parseTime(text.slice(timeStart.index + timeStart[0].length));
  if (timeStart && !time) return null;

  const dateText = text.slice(0, timeStart?.index).replace(WEEKDAY, '');
  // As a number, 2025.1 can be January or October.
  if (typeof cell === 'number' && !Number.isInteger(cell)) return null;
  const [yearText, month, dayText] = splitDate(dateText, order) ?? [];
  if (!yearText || !/^(?:\d\d){1,2}$/.test(yearText)) return null;
  if ([month, dayText].some((part) => part !== undefined && !/^\d\d?$/.test(part))) return null;

  const year = expandYear(yearText, currentYear);
  const day = `${year}-${pad(month ?? 1)}-${pad(dayText ?? 1)}`;
  const monthIndex = Number(month ?? 1) - 1;
  // A day or month out of range rolls over into another month.
  const utcDate = new Date(Date.UTC(year, monthIndex, Number(dayText ?? 1)));
  if (year < MIN_YEAR || utcDate.getUTCMonth() !== monthIndex) return null;
  if (dayText) return { day, precision: 'day', time };
  return time ? null : { day, precision: month ? 'month' : 'year', time };
}

function parseSerialDate(dayCount: number): ParsedDate {
  const text = new Date(SERIAL_EPOCH + Math.round(dayCount * DAY_SECONDS) * 1000).toISOString();
  const time = Number.isInteger(dayCount) ? null : text.slice(11, 19);
  return { day: text.slice(0, 10), precision: 'day', time };
}

/** The year, month and day, of which the last one or two may be absent. */
function splitDate(text: string, order: DateOrder): (string | undefined)[] | null {
  const compactMatch = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (compactMatch) return compactMatch.slice(1);
  if (!/^[a-z\d][a-z\d\s.,/'’-]*$/.test(text)) return null;

  const parts = text.replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1').match(/\d+|[a-z]+/g) ?? [];
  const monthNumbers = parts.map(findMonthNumber);
  const [first = '', second, third] = parts.map((part, index) => monthNumbers[index] ?? part);
  const monthIndex = monthNumbers.findIndex((number) => number !== null);
  if (parts.length > 3 || monthNumbers.filter(Boolean).length > 1 || monthIndex === 2) return null;

  if (first.length === 4) return [first, second, third];
  // "6/24" and "Jun 24" could name a month or a day without its year.
  if (!third) return second?.length === 4 ? [second, first] : null;
  if (monthIndex === 0) return [third, first, second];
  if (monthIndex === 1 || order === 'dayFirst') return [third, second, first];
  if (order === 'monthFirst') return [third, first, second];
  return /^\d\d-\d\d-\d\d$/.test(text) ? [first, second, third] : null;
}

function findMonthNumber(word: string): string | null {
  const index = word.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(word));
  return index === -1 ? null : String(index + 1);
}

function expandYear(yearText: string, currentYear: number): number {
  if (yearText.length === 4) return Number(yearText);
  const year = 2000 + Number(yearText);
  return year > currentYear + 1 ? year - 100 : year;
}

function pad(value: string | number): string {
  return String(value).padStart(2, '0');
}
