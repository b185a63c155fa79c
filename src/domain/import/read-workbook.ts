import { strFromU8, Zip, type Unzipped, type ZipInputFile } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ZipReader } from '../backup/zip-reader';
import { RuleError } from '../rule-error';
import {
  assertSheetSize,
  cleanText,
  hasValue,
  HEADER_SEARCH_ROW_COUNT,
  MEGABYTE,
  type Cell,
  type Sheet,
} from './sheet';

/** Lower than the limit of a CSV file, because the parser reads a workbook without yielding. */
export const MAX_UNPACKED_MEGABYTES = 5;

const XML_PART = /\.(?:xml|rels)$/;
const WORKSHEET_PART = /worksheets\/[^/]+\.xml$/;
/** A cell beyond column DZ or row 99,999, unless it is an empty element that only has a style. */
const DISTANT_CELL =
  / r="(?=[E-Z][A-Z]|[A-Z]{3}|[A-Z]+\d{6})([A-Z]+)(\d+)"(?:[^<>]{0,200}[^<>/])?>/g;

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = await unpackParts(bytes);
    assertWorksheetSizes(parts);
    const sheets = await readXlsxFile(storeParts(parts));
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

/** Verifies each part's checksum, which the parser does not. A refusal inflates nothing. */
async function unpackParts(bytes: Uint8Array): Promise<Unzipped> {
  const zip = await ZipReader.open({
    byteCount: bytes.length,
    read: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  });
  const entries = [...zip.entries].filter(([name]) => XML_PART.test(name));
  const unpackedByteCount = entries.reduce((sum, [, { byteCount }]) => sum + byteCount, 0);
  if (unpackedByteCount > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
    throw new RuleError('import.errors.tooLargeUnpacked', { limit: MAX_UNPACKED_MEGABYTES });
  }
  const parts: Unzipped = {};
  for (const [name] of entries) parts[name] = await zip.readEntry(name);
  return parts;
}

/**
 * An uncompressed ZIP of `parts`, because the parser inflates a large part in a Worker, which Hermes
 * lacks. It ignores checksums, so none is computed.
 */
function storeParts(parts: Unzipped): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [filename, content] of Object.entries(parts)) {
    const entry: ZipInputFile = { filename, size: content.length, crc: 0, compression: 0 };
    zip.add(entry);
    entry.ondata?.(null, content, true);
  }
  zip.end();

  const archive = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    archive.set(chunk, offset);
    offset += chunk.length;
  }
  return archive;
}

/** The parser allocates the whole rectangle up to the last filled cell, so this check runs first. */
function assertWorksheetSizes(parts: Unzipped): void {
  const worksheets = Object.entries(parts).filter(([name]) => WORKSHEET_PART.test(name));
  if (worksheets.length === 0) throw new RuleError('import.errors.notWorkbook');

  for (const [, xml] of worksheets) {
    for (const [, letters = '', rowNumber] of strFromU8(xml).matchAll(DISTANT_CELL)) {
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
