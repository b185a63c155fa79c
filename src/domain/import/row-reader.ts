import { validate as isUuid } from 'uuid';

import { recordSchemas } from '@/database/record-types';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { mapInBatches, type ProgressOptions } from '../progress';
import { RuleError } from '../rule-error';
import { isAnswered, resolveColumnFormats } from './column-formats';
import type { Field } from './fields';
import type { IssueCause, RowIssue } from './import-plan';
import {
  hasTooManyAnimals,
  listMissingFields,
  MAX_ANIMAL_ROW_COUNT,
  type ColumnFormat,
  type ImportColumn,
  type ImportSetup,
} from './import-setup';
import { DATE_ORDERS, parseDate, parseTime, type ParsedDate } from './parse-date';
import {
  convertMassToGrams,
  DECIMAL_MARKS,
  parseMassUnit,
  parseNumber,
  splitMass,
} from './parse-quantity';
import { hasValue, isBlank, type Cell, type SheetRow } from './sheet';

interface ReadContext {
  setup: ImportSetup;
  now: Date;
  /** Tomorrow, since the file may come from a time zone that is ahead. */
  latestDay: string;
  columns: Map<Field | null, ImportColumn>;
  formats: ColumnFormat[];
}

/** One reader for each row. Refuses a setup that lacks a required field or an answer. */
export async function createRowReaders(
  setup: ImportSetup,
  now: Date,
  options: ProgressOptions,
): Promise<RowReader[]> {
  if (hasTooManyAnimals(setup)) {
    throw new RuleError('import.errors.tooManyAnimals', { limit: MAX_ANIMAL_ROW_COUNT });
  }
  const { formats, questions } = resolveColumnFormats(setup, now.getFullYear());
  if (listMissingFields(setup).length > 0 || !questions.every(isAnswered)) {
    throw new RuleError('import.errors.incompleteSetup');
  }
  const columns = new Map(setup.columns.map((column) => [column.field, column]));
  const latestDay = addCalendarDays(toCalendarDate(now), 1);
  const context = { setup, now, latestDay, columns, formats };
  return mapInBatches(setup.rows, options, (row) => new RowReader(context, row));
}

/** Reads a row by field. A `read` method returns `null` for a blank cell, or reports an issue. */
export class RowReader {
  readonly issues: RowIssue[] = [];
  readonly rowNumber: number;
  /** The row's id in our own export. */
  readonly recordId: string | null;

  constructor(
    private readonly context: ReadContext,
    private readonly row: SheetRow,
  ) {
    this.rowNumber = row.rowNumber;
    this.recordId = this.readUuid('recordId');
    // An unquoted delimiter inside a value has moved the cells after it.
    const extraCells = row.cells.slice(context.setup.columns.length);
    if (hasValue(extraCells)) this.report('extraCells', 'notes', extraCells.join(' '));
  }

  private getCell(field: Field): Cell {
    const column = this.context.columns.get(field);
    return column ? (this.row.cells[column.index] ?? '') : '';
  }

  report(cause: IssueCause, field: Field, value = String(this.getCell(field))): null {
    this.issues.push({ cause, field, value });
    return null;
  }

  readText(field: Field, maxLength: number | null = null): string | null {
    const text = String(this.getCell(field));
    return maxLength !== null && text.length > maxLength
      ? this.report('tooLong', field)
      : text || null;
  }

  /** One line of text, where "n/a" or "?" is no value. Our own export is taken literally. */
  readLabel(field: Field, maxLength: number | null = null): string | null {
    if (this.context.setup.source === 'scutebook') return this.readText(field, maxLength);
    if (isBlank(this.getCell(field))) return null;
    return this.readText(field, maxLength)?.replace(/\s+/g, ' ') ?? null;
  }

  readUuid(field: Field): string | null {
    const text = String(this.getCell(field));
    return isUuid(text) ? text.toLowerCase() : null;
  }

  readChoice<Value>(field: Field, parse: (cell: Cell) => Value | null): Value | null {
    const cell = this.getCell(field);
    return isBlank(cell) ? null : (parse(cell) ?? this.report('unknownChoice', field));
  }

  /** A date that may be only a month or a year. */
  readPartialDate(field: Field): ParsedDate | null {
    const cell = this.getCell(field);
    if (isBlank(cell)) return null;
    const { now, latestDay, setup } = this.context;
    const date = parseWithOptions(this.getFormat(field).dateOrder, DATE_ORDERS, (order) =>
      parseDate(cell, order, now.getFullYear()),
    );
    if (!date) return this.report('unreadableDate', field);
    return date.day > latestDay && setup.source !== 'scutebook'
      ? this.report('futureDate', field)
      : date;
  }

  readDate(field: Field): ParsedDate | null {
    const date = this.readPartialDate(field);
    return date && date.precision !== 'day' ? this.report('incompleteDate', field) : date;
  }

  /** A date without a time means local noon, or now while today's noon is still ahead. */
  readInstant(field: Field): string | null {
    const date = this.readDate(field);
    if (!date) return null;
    const timeCell = this.getCell('time');
    const time = isBlank(timeCell)
      ? date.time
      : (parseTime(timeCell) ?? this.report('unreadableTime', 'time'));
    const { now } = this.context;
    const instant = new Date(`${date.day}T${time ?? '12:00:00'}`);
    const isAhead = !time && instant > now && date.day < this.context.latestDay;
    return (isAhead ? now : instant).toISOString();
  }

  readNumber(field: Field, cell = this.getCell(field)): number | null {
    if (isBlank(this.getCell(field))) return null;
    const { decimalMark } = this.getFormat(field);
    const value = parseWithOptions(decimalMark, DECIMAL_MARKS, (mark) => parseNumber(cell, mark));
    return value ?? this.report('unreadableNumber', field);
  }

  /** Spreadsheets show 0 for an animal that was never weighed, so 0 counts as blank. */
  readGrams(): number | null {
    const { amount, unit: cellUnit } = splitMass(this.getCell('weight'));
    const value = this.readNumber('weight', amount);
    if (!value) return null;
    const unitCell = this.getCell('unit');
    const unit =
      cellUnit ?? (isBlank(unitCell) ? this.getFormat('weight').unit : parseMassUnit(unitCell));
    if (!unit) return this.report('unknownUnit', 'unit');
    const grams = convertMassToGrams(value, unit);
    return recordSchemas.weight.shape.grams.safeParse(grams).success
      ? grams
      : this.report('outOfRange', 'weight');
  }

  /** The notes columns, then "Header: value" for `keptFields` and for unmatched columns. */
  readNotes(keptFields: readonly Field[] = []): string | null {
    const { columns, isUnmatchedInNotes } = this.context.setup;
    const notes: string[] = [];
    const labelledValues: string[] = [];
    for (const { index, header, field } of columns) {
      const text = String(this.row.cells[index] ?? '');
      if (text === '') continue;
      if (field === 'notes') notes.push(text);
      else if (field ? keptFields.includes(field) : isUnmatchedInNotes) {
        labelledValues.push(header ? `${header.replace(/[*:]/g, '')}: ${text}` : text);
      }
    }
    return [...notes, ...labelledValues].join('\n') || null;
  }

  private getFormat(field: Field): ColumnFormat {
    return this.context.formats[this.context.columns.get(field)?.index ?? -1] ?? {};
  }
}

/** Parses with the column's option. A cell that does not fit it counts if it has only one reading. */
function parseWithOptions<Option, Value>(
  columnOption: Option | undefined,
  options: readonly Option[],
  parse: (option: Option) => Value | null,
): Value | null {
  const value = columnOption === undefined ? null : parse(columnOption);
  if (value !== null) return value;
  const readings = options.map(parse).filter((reading) => reading !== null);
  return new Set(readings.map((reading) => JSON.stringify(reading))).size === 1
    ? (readings[0] ?? null)
    : null;
}
