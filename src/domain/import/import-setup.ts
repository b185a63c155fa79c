import { validate as isUuid } from 'uuid';

import { visitBatches, type ProgressOptions } from '../progress';
import { RuleError } from '../rule-error';
import {
  countKnownHeaders,
  getHeaderKey,
  KIND_FIELDS,
  listHeaderKeys,
  REQUIRED_FIELDS,
  type Field,
  type ImportKind,
} from './fields';
import type { DateOrder } from './parse-date';
import type { DecimalMark, MassUnit } from './parse-quantity';
import {
  assertSheetSize,
  BATCH_ROW_COUNT,
  HEADER_SEARCH_ROW_COUNT,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';

/** The program that wrote a file. It settles formats that the values leave open. */
export type ImportSource = 'scutebook' | 'morphMarket' | 'other';

export interface ColumnFormat {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  unit?: MassUnit;
}

export interface ImportColumn {
  index: number;
  header: string;
  /** The cells that hold a value, without repeats. */
  values: Cell[];
  field: Field | null;
  /** The keeper's answers about this column. */
  answers: ColumnFormat;
}

/** A sheet and everything that the keeper can decide about it. */
export interface ImportSetup {
  kind: ImportKind;
  source: ImportSource;
  /** The index of the header among the sheet's rows, or -1 when it has none. */
  headerIndex: number;
  rows: SheetRow[];
  columns: ImportColumn[];
  isUnmatchedInNotes: boolean;
  /** Also imports the animals whose problems are all `isOverridable`. */
  isOverridingProblems: boolean;
}

/** `headerIndex` defaults to the likeliest row. */
export async function guessImportSetup(
  sheet: Sheet,
  options: ProgressOptions = {},
  headerIndex = findHeaderIndex(sheet.rows),
): Promise<ImportSetup> {
  const headers = sheet.rows[headerIndex]?.cells;
  // Long sheets repeat their header for each page or rack.
  const rows = sheet.rows
    .slice(headerIndex + 1)
    .filter(({ cells }) => !headers?.every((header, index) => header === cells[index]));
  const columnCount =
    headers?.length ?? rows.reduce((max, row) => Math.max(max, row.cells.length), 0);
  assertSheetSize(rows.length, columnCount);

  const valueSets = Array.from({ length: columnCount }, () => new Set<Cell>());
  await visitBatches(rows, BATCH_ROW_COUNT, options, (batch) => {
    for (const { cells } of batch) {
      valueSets.forEach((values, index) => values.add(cells[index] ?? ''));
    }
  });
  const columns = valueSets.map((values, index): ImportColumn => {
    values.delete('');
    const header = String(headers?.[index] ?? '');
    return { index, header, values: [...values], field: null, answers: {} };
  });
  return matchImportSetup({ headerIndex, rows, columns }, guessKind(columns, rows.length));
}

/** Matches the columns to the fields of `kind`, which resets the keeper's other choices. */
export function matchImportSetup(
  { headerIndex, rows, columns }: Pick<ImportSetup, 'headerIndex' | 'rows' | 'columns'>,
  kind: ImportKind,
): ImportSetup {
  const matchedColumns = matchFields(columns, kind);
  const source = detectSource(matchedColumns);
  return {
    kind,
    source,
    headerIndex,
    rows,
    columns: matchedColumns,
    isUnmatchedInNotes: source === 'other',
    isOverridingProblems: false,
  };
}

/** The first row with the most known headers, or else the first with the most values. */
function findHeaderIndex(rows: SheetRow[]): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.cells);
  const knownCounts = candidates.map(countKnownHeaders);
  const scores = knownCounts.some(Boolean)
    ? knownCounts
    : candidates.map((cells) => Math.min(cells.filter((cell) => cell !== '').length, 2));
  return scores.indexOf(Math.max(...scores));
}

function guessKind(columns: ImportColumn[], rowCount: number): ImportKind {
  const keys = new Set(columns.map((column) => getHeaderKey(column.header)));
  const hasField = (field: Field): boolean => listHeaderKeys(field).some((key) => keys.has(key));
  // A log can describe its animals too, but it names each of them many times.
  const nameColumn = matchFields(columns, 'weight').find((column) => column.field === 'animal');
  const hasRepeatedNames = nameColumn !== undefined && nameColumn.values.length * 2 <= rowCount;
  const isAnimalList = (hasField('hatchDate') || hasField('sex')) && !hasRepeatedNames;
  if (!hasField('date') || isAnimalList) return 'animal';
  if (hasField('food')) return 'feeding';
  if (hasField('weight')) return 'weight';
  return hasField('result') && !hasField('status') ? 'feeding' : 'animal';
}

const UUID_FIELDS: Field[] = ['recordId', 'enclosureId'];

function matchFields(columns: ImportColumn[], kind: ImportKind): ImportColumn[] {
  const keys = columns.map((column) => getHeaderKey(column.header));
  const fields = new Map<number, Field>();

  // "ID" is a record id when it holds UUIDs, and the keeper's own code otherwise.
  const orderedFields = new Set([...UUID_FIELDS, ...KIND_FIELDS[kind]]);
  for (const field of [...orderedFields].filter((name) => KIND_FIELDS[kind].includes(name))) {
    const matches = listHeaderKeys(field)
      .flatMap((key) => columns.filter(({ index }) => keys[index] === key && !fields.has(index)))
      .filter((column) => !UUID_FIELDS.includes(field) || holdsRecordIds(column, kind));
    const filledMatch = matches.find((column) => column.values.length > 0);
    const chosen = field === 'notes' ? matches : [filledMatch ?? matches[0] ?? []].flat();
    for (const { index } of chosen) fields.set(index, field);
  }
  return columns.map((column) => ({ ...column, field: fields.get(column.index) ?? null }));
}

function holdsRecordIds({ header, values }: ImportColumn, kind: ImportKind): boolean {
  if (kind !== 'animal' && getHeaderKey(header) === 'animalid') return false;
  return values.length > 0 && values.every(isUuid);
}

function detectSource(columns: ImportColumn[]): ImportSource {
  if (columns.some((column) => column.field === 'recordId')) return 'scutebook';
  const keys = columns.map((column) => getHeaderKey(column.header));
  const isMorphMarket = ['category', 'title', 'animalid'].every((key) => keys.includes(key));
  return isMorphMarket ? 'morphMarket' : 'other';
}

/** Our export of sheds or enclosures has a name column too, and would be read as animals. */
export function assertImportable(setup: ImportSetup): void {
  const isOwnExport =
    setup.source === 'scutebook' && findColumn(setup, 'recordId')?.header === 'Record ID';
  if (isOwnExport && setup.kind === 'animal' && !findColumn(setup, 'sex')) {
    throw new RuleError('import.errors.otherExport');
  }
  if (setup.rows.length === 0 && setup.columns.some((column) => column.field)) {
    throw new RuleError('import.errors.onlyHeader');
  }
}

/** Gives a column its field. Only the notes can come from several columns. */
export function setColumnField(
  setup: ImportSetup,
  columnIndex: number,
  field: Field | null,
): ImportSetup {
  const columns = setup.columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field };
    return column.field === field && field !== 'notes' ? { ...column, field: null } : column;
  });
  return { ...setup, columns };
}

export function answerQuestion(
  setup: ImportSetup,
  columnIndex: number,
  answer: ColumnFormat,
): ImportSetup {
  const columns = setup.columns.map((column) =>
    column.index === columnIndex
      ? { ...column, answers: { ...column.answers, ...answer } }
      : column,
  );
  return { ...setup, columns };
}

export function findColumn(setup: ImportSetup, field: Field): ImportColumn | undefined {
  return setup.columns.find((column) => column.field === field);
}

/** Linking compares all animals of a file at once, so they have a lower limit than a log's rows. */
export const MAX_ANIMAL_ROW_COUNT = 10_000;

export function hasTooManyAnimals({ kind, rows }: ImportSetup): boolean {
  return kind === 'animal' && rows.length > MAX_ANIMAL_ROW_COUNT;
}

/** The fields that still need a column. */
export function listMissingFields(setup: ImportSetup): Field[] {
  return REQUIRED_FIELDS[setup.kind]
    .filter((group) => !group.some((field) => findColumn(setup, field)))
    .map(([field]) => field);
}
