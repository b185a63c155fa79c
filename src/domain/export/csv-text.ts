import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

const MINUTE_MS = 60_000;

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe. So does such text that
 * already starts with apostrophes, which lets an import remove exactly one.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Each row ends with CRLF, so the results of several calls can be concatenated. */
export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** `2027-05-09 16:10:00` in the device's time zone, which spreadsheets read as a date. */
export function formatLocalTime(instant: string | null): string | null {
  if (instant === null) return null;
  const date = new Date(instant);
  date.setTime(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
  return date.toISOString().slice(0, 19).replace('T', ' ');
}

/** `water_change` becomes `Water change`. */
export function formatChoice(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}
