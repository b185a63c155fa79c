import { DATE_FIELDS } from './fields';
import { findColumn, type ColumnFormat, type ImportColumn, type ImportSetup } from './import-setup';
import { DATE_ORDERS, parseDate, removeTime, type DateOrder } from './parse-date';
import {
  DECIMAL_MARKS,
  MASS_UNITS,
  parseMassUnit,
  parseNumber,
  splitMass,
  type DecimalMark,
  type MassUnit,
} from './parse-quantity';
import { isBlank, type Cell } from './sheet';

interface QuestionOf<Topic, Option> {
  topic: Topic;
  column: ImportColumn;
  /** A value that the options read differently. */
  example: Cell;
  options: readonly Option[];
}

export type Question =
  | QuestionOf<'dateOrder', DateOrder>
  | QuestionOf<'decimalMark', DecimalMark>
  | QuestionOf<'unit', MassUnit>;

export interface ColumnFormats {
  /** By column index: what the values, the header, the source or the keeper's answers settle. */
  formats: ColumnFormat[];
  /** Everything that the file leaves open, answered or not. */
  questions: Question[];
}

/** These dates read the same in every order, so a long log of them needs no comparison. */
const YEAR_FIRST = /^\d{4}/;

export function resolveColumnFormats(setup: ImportSetup, currentYear: number): ColumnFormats {
  const questions: Question[] = [];

  function resolveDateOrder(column: ImportColumn): DateOrder | undefined {
    const { settled, options, example } = narrowOptions(
      [...new Set(column.values.filter((cell) => !YEAR_FIRST.test(String(cell))).map(removeTime))],
      DATE_ORDERS,
      (cell, order) => parseDate(cell, order, currentYear)?.day ?? null,
      getDeclaredDateOrder(setup, column),
    );
    if (example === undefined) return settled;
    questions.push({ topic: 'dateOrder', column, example, options });
    return column.answers.dateOrder;
  }

  function resolveDecimalMark(column: ImportColumn): DecimalMark | undefined {
    const amounts = listNumberPatterns(column.values).map((cell) => splitMass(cell).amount);
    const declaredMark = setup.source === 'other' ? undefined : '.';
    const { settled, options, example } = narrowOptions(
      amounts,
      DECIMAL_MARKS,
      parseNumber,
      declaredMark,
    );
    if (example === undefined) return settled;
    questions.push({ topic: 'decimalMark', column, example, options });
    return column.answers.decimalMark;
  }

  function resolveUnit(column: ImportColumn): MassUnit | undefined {
    const headerUnit = column.header
      .split(/[^a-z]+/i)
      .map(parseMassUnit)
      .find(Boolean);
    if (headerUnit) return headerUnit;
    if (setup.source === 'morphMarket') return 'g';
    const example = findWeightWithoutUnit(setup, column);
    if (example !== undefined) {
      questions.push({ topic: 'unit', column, example, options: MASS_UNITS });
    }
    return column.answers.unit;
  }

  const formats = setup.columns.map((column): ColumnFormat => {
    if (column.field === 'quantity') return { decimalMark: resolveDecimalMark(column) };
    if (column.field === 'weight') {
      return { decimalMark: resolveDecimalMark(column), unit: resolveUnit(column) };
    }
    const isDate = column.field !== null && DATE_FIELDS.includes(column.field);
    return isDate ? { dateOrder: resolveDateOrder(column) } : {};
  });
  return { formats, questions };
}

export function isAnswered({ topic, column }: Question): boolean {
  return column.answers[topic] !== undefined;
}

/** The first cell of each pattern: `1.234` and `5.678` tell the same about the decimal mark. */
function listNumberPatterns(cells: readonly Cell[]): Cell[] {
  const cellsByPattern = new Map<string, Cell>();
  for (const cell of cells) {
    const pattern = typeof cell === 'number' ? '' : cell.replace(/[1-9]/g, '1');
    if (!cellsByPattern.has(pattern)) cellsByPattern.set(pattern, cell);
  }
  return [...cellsByPattern.values()];
}

/**
 * Keeps the options that read every readable cell, or all of them in a column that mixes formats.
 * Returns an `example` if those that remain disagree about it, and the `settled` option otherwise.
 */
function narrowOptions<Option>(
  cells: readonly Cell[],
  allOptions: readonly Option[],
  parse: (cell: Cell, option: Option) => string | number | null,
  declaredOption: Option | undefined,
): { options: Option[]; settled?: Option; example?: Cell } {
  const readings = cells
    .map((cell) => ({
      cell,
      values: new Map(allOptions.map((option) => [option, parse(cell, option)])),
    }))
    .filter(({ values }) => new Set(values.values()).size > 1);
  const consistentOptions = allOptions.filter((option) =>
    readings.every(({ values }) => values.get(option) !== null),
  );
  if (declaredOption !== undefined && consistentOptions.includes(declaredOption)) {
    return { options: [declaredOption], settled: declaredOption };
  }

  const candidates = consistentOptions.length > 0 ? consistentOptions : allOptions;
  for (const { cell, values } of readings) {
    const options = candidates.filter((option) => values.get(option) !== null);
    if (new Set(options.map((option) => values.get(option))).size > 1) {
      return { options, example: cell };
    }
  }
  return { options: consistentOptions, settled: consistentOptions[0] };
}

function getDeclaredDateOrder(setup: ImportSetup, { header }: ImportColumn): DateOrder | undefined {
  if (/\bdd?\Wmm?\Wyy/i.test(header)) return 'dayFirst';
  if (/\bmm?\Wdd?\Wyy/i.test(header)) return 'monthFirst';
  return setup.source === 'morphMarket' ? 'monthFirst' : undefined;
}

function findWeightWithoutUnit(setup: ImportSetup, column: ImportColumn): Cell | undefined {
  const unitIndex = findColumn(setup, 'unit')?.index ?? -1;
  const row = setup.rows.find(({ cells }) => {
    const cell = cells[column.index] ?? '';
    if (isBlank(cell) || !isBlank(cells[unitIndex] ?? '')) return false;
    return DECIMAL_MARKS.some((mark) => parseNumber(cell, mark));
  });
  return row?.cells[column.index];
}
