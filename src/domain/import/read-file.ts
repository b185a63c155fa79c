import type { ProgressOptions } from '../progress';
import { RuleError } from '../rule-error';
import { readDelimitedText } from './read-delimited-text';
import { readJson } from './read-json';
import { readWorkbook } from './read-workbook';
import { assertFileSize, type Sheet } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** An .xls file, or an .xlsx file with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const JSON_START = /^\s*(?:\[\s*[{\]]|\{\s*["}])/;
const MARKUP_START = /^\s*(?:<[!?a-z]|%PDF|\{\\rtf)/i;

/** The sheets that hold a value, at least one. The content decides the format, not the name. */
export async function readImportFile(
  bytes: Uint8Array,
  options: ProgressOptions = {},
): Promise<Sheet[]> {
  assertFileSize(bytes.length);
  if (startsWith(bytes, COMPOUND_FILE_SIGNATURE)) throw new RuleError('import.errors.oldWorkbook');

  const sheets = startsWith(bytes, ZIP_SIGNATURE)
    ? await readWorkbook(bytes)
    : [await readText(bytes, options)];
  const filledSheets = sheets.filter((sheet) => sheet.rows.length > 0);
  if (filledSheets.length === 0) throw new RuleError('import.errors.empty');
  return filledSheets;
}

function startsWith(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

async function readText(bytes: Uint8Array, options: ProgressOptions): Promise<Sheet> {
  const text = decodeText(bytes);
  if (text.includes('\0') || MARKUP_START.test(text)) throw new RuleError('import.errors.notText');
  const readRows = JSON_START.test(text) ? readJson : readDelimitedText;
  return { name: '', rows: await readRows(text, options) };
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RuleError('import.errors.notText');
  }
}
