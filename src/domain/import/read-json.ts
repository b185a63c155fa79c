import { z } from 'zod';

import { RuleError } from '../rule-error';
import { assertSheetSize, cleanText, hasValue, type Cell, type SheetRow } from './sheet';

const recordListSchema = z.array(z.record(z.string(), z.unknown()));

/** Reads a list of objects, as MorphMarket exports. The keys form row 0, so item n is row n. */
export function readJson(text: string): SheetRow[] {
  const value = parseJson(text);
  if (Array.isArray(value)) assertSheetSize(value.length, 0);
  const { data: records } = recordListSchema.safeParse(value);
  if (!records) throw new RuleError('import.errors.notRecordList');

  const keys = [...new Set(records.flatMap((record) => Object.keys(record)))];
  assertSheetSize(records.length, keys.length);
  return [keys, ...records.map((record) => keys.map((key) => record[key]))]
    .map((values, rowNumber) => ({ rowNumber, cells: values.map(toCell) }))
    .filter((row) => hasValue(row.cells));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RuleError('import.errors.damaged');
  }
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (typeof value === 'string') return cleanText(value.replace(/\r\n?/g, '\n'));
  if (typeof value === 'boolean') return String(value);
  if (!Array.isArray(value)) return value ? JSON.stringify(value) : '';
  return value
    .map((item) => (typeof item === 'string' ? toCell(item) : JSON.stringify(item)))
    .join(', ');
}
