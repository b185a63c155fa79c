import { parse } from 'papaparse';

import { RuleError } from '../rule-error';
import { countKnownHeaders } from './fields';
import {
  assertSheetSize,
  cleanText,
  hasValue,
  HEADER_SEARCH_ROW_COUNT,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel does not show this line as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_LENGTH = 50_000;
/** Excel can save this many empty rows below the data. */
const MAX_LINE_COUNT = 1_048_576;

const OWN_EXPORT_HEADER = /^[^\n]*,Record ID\r\n/;

/** Our export quotes consistently, so the line ends inside its cells can stay as they were typed. */
function normalizeLineEnds(text: string): string {
  if (!OWN_EXPORT_HEADER.test(text)) return text.replace(/\r\n?/g, '\n');
  return text.replace(/("[^"]*")|\r\n?/g, (_, quotedText?: string) => quotedText ?? '\n');
}

export function readDelimitedText(fileText: string): SheetRow[] {
  const text = normalizeLineEnds(fileText);
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(text) ?? [];
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  parse<string[]>(text.slice(separatorLine.length), {
    delimiter: declaredDelimiter ?? detectDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      // After an unclosed quotation mark, the following rows would be read as part of one cell.
      if (errors.length > 0) throw new RuleError('import.errors.brokenQuotes', { rowNumber });
      const rowCount = rowNumber > MAX_LINE_COUNT + 1 ? rowNumber : rows.length;
      assertSheetSize(rowCount - HEADER_SEARCH_ROW_COUNT, data.length);
      const cells = data.map(cleanText);
      if (hasValue(cells)) rows.push({ rowNumber, cells });
    },
  });
  return rows;
}

/**
 * The delimiter that reveals the most known headers, then the most rows of one width. Papa Parse's
 * own guess is misled by a title row and by decimal commas.
 */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    const rows = data.slice(0, HEADER_SEARCH_ROW_COUNT);
    const widths = rows.map((cells) => cells.length).filter((width) => width > 1);
    const countRows = (width: number): number => widths.filter((other) => other === width).length;
    return {
      delimiter,
      headerCount: Math.max(0, ...rows.map(countKnownHeaders)),
      rowCount: Math.max(0, ...widths.map(countRows)),
    };
  });
  candidates.sort(
    (left, right) => right.headerCount - left.headerCount || right.rowCount - left.rowCount,
  );
  return candidates[0]?.delimiter ?? ',';
}
