import { z } from 'zod';

import { mapInBatches, scaleProgress, type ProgressOptions } from '../progress';
import { RuleError } from '../rule-error';
import { assertSheetSize, cleanText, hasValue, type Cell, type SheetRow } from './sheet';

const recordSchema = z.record(z.string(), z.unknown());

/** Reads a list of objects, as MorphMarket exports. The keys form row 0, so item n is row n. */
export async function readJson(text: string, options: ProgressOptions): Promise<SheetRow[]> {
  const items = parseJson(text);
  if (!Array.isArray(items)) throw new RuleError('import.errors.notRecordList');
  const keySet = new Set<string>();
  const records = await mapInBatches(items, scaleProgress(options, 0, 0.5), (item) => {
    const { data: record } = recordSchema.safeParse(item);
    if (!record) throw new RuleError('import.errors.notRecordList');
    for (const key of Object.keys(record)) keySet.add(key);
    assertSheetSize(items.length, keySet.size);
    return record;
  });

  const keys = [...keySet];
  const cellRows = await mapInBatches(records, scaleProgress(options, 0.5, 1), (record) =>
    keys.map((key) => toCell(record[key])),
  );
  return [keys.map(toCell), ...cellRows]
    .map((cells, rowNumber) => ({ rowNumber, cells }))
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
