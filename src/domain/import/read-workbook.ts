import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { RuleError } from '../rule-error';
import {
  assertSheetSize,
  cleanText,
  hasValue,
  HEADER_SEARCH_ROW_COUNT,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  type Cell,
  type Sheet,
} from './sheet';

const XML_PART = /\.(?:xml|rels)$/;
const WORKSHEET_PART = /worksheets\/[^/]+\.xml$/;
/** The address of a cell that is not an empty element, which only carries a style. */
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"(?:[^<>]*[^<>/])?>/g;

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpackParts(bytes);
    assertWorksheetSizes(parts);
    // The parser inflates large parts in a Worker, which Hermes lacks, but reads stored ones itself.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(toCell) }))
        .filter((row) => hasValue(row.cells)),
    }));
  } catch (error) {
    throw error instanceof RuleError ? error : new RuleError('import.errors.damaged');
  }
}

function unpackParts(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  // This pass reads only the archive's directory, so a refusal inflates nothing.
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (XML_PART.test(name)) byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_FILE_BYTES) {
    throw new RuleError('import.errors.tooLargeUnpacked', { limit: MAX_FILE_MEGABYTES });
  }
  return unzipSync(bytes, { filter: ({ name }) => XML_PART.test(name) });
}

/** The parser allocates the whole rectangle up to the last filled cell, so this check runs first. */
function assertWorksheetSizes(parts: Unzipped): void {
  const worksheets = Object.entries(parts).filter(([name]) => WORKSHEET_PART.test(name));
  if (worksheets.length === 0) throw new RuleError('import.errors.notWorkbook');

  for (const [, xml] of worksheets) {
    for (const [, letters = '', rowNumber] of strFromU8(xml).matchAll(FILLED_CELL)) {
      assertSheetSize(Number(rowNumber) - HEADER_SEARCH_ROW_COUNT, getColumnNumber(letters));
    }
  }
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return formatCellDate(value);
  // 15 significant digits are what Excel shows, without floating-point noise.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return cleanText(String(value ?? '').replace(/\r\n?/g, '\n'));
}

/** A workbook's dates have no time zone. The parser returns their wall-clock time as UTC. */
function formatCellDate(date: Date): string {
  const rounded = new Date(Math.round(date.getTime() / 1000) * 1000);
  if (Number.isNaN(rounded.getTime())) return '#####';
  const [day = '', time = ''] = rounded.toISOString().replace('.000Z', '').split('T');
  // A time without a date falls on day 0 of the 1900 or the 1904 date system.
  if (day < '1904-01-02') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}
