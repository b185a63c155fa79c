import { RuleError } from '../rule-error';

/** Trimmed text, or a number that the file stores as one. An empty cell is `''`. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet program shows it, counting from 1 and including empty rows. */
  rowNumber: number;
  cells: Cell[];
}

/** The rows that hold a value. Only a workbook names its sheets. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
export const MAX_ROW_COUNT = 100_000;
const MAX_COLUMN_COUNT = 200;
/** The header is among this many rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** How many rows a light pass handles between two reports of progress. */
export const BATCH_ROW_COUNT = 1000;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new RuleError('import.errors.tooLarge', { limit: MAX_FILE_MEGABYTES });
  }
}

export function assertSheetSize(rowCount: number, columnCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new RuleError('import.errors.tooManyRows', { limit: MAX_ROW_COUNT });
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new RuleError('import.errors.tooManyColumns', { limit: MAX_COLUMN_COUNT });
  }
}

/** Control characters, zero-width spaces and lone surrogates. The server refuses some of them. */
const INVISIBLE_CHARACTER = /[\0-\x08\x0b\x0c\x0e-\x1f\u200b\ufeff\ud800-\udfff]/gu;

/** The apostrophe that keeps a spreadsheet program from running text as a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@\t\r])/;

export function cleanText(text: string): string {
  if (text === '') return text;
  return text.replace(INVISIBLE_CHARACTER, '').replace(FORMULA_GUARD, '').trim();
}

/** East Asian keyboards type digits, letters and brackets in full-width forms. */
export function toHalfWidth(text: string): string {
  return text.replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'));
}

export function hasValue(cells: readonly Cell[]): boolean {
  return cells.some((cell) => cell !== '');
}

const PLACEHOLDER = /^(?:[-–—?=_*#`]+|#?n\/?a|none|null|nan|unknown|unk|tbd)$/i;

/** Whether `cell` is empty, or holds what people type where a date, number or parent is unknown. */
export function isBlank(cell: Cell): boolean {
  return cell === '' || PLACEHOLDER.test(String(cell));
}
