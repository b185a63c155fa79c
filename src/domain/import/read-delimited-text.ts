import { parse } from 'papaparse';

import { trackProgress, type ProgressOptions } from '../progress';
import { RuleError } from '../rule-error';
import { countKnownHeaders } from './fields';
import {
  assertSheetSize,
  BATCH_ROW_COUNT,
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

export async function readDelimitedText(
  fileText: string,
  options: ProgressOptions,
): Promise<SheetRow[]> {
  // Papa Parse drops a leading byte order mark without counting it in its cursor.
  const text = normalizeLineEnds(fileText).replaceAll('\ufeff', '');
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(text) ?? [];
  const delimiter = declaredDelimiter ?? detectDelimiter(text);
  const advanceProgress = trackProgress(text.length, options);
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  for (let offset = separatorLine.length; offset < text.length;) {
    const { data, errors, meta } = parse<string[]>(text.slice(offset), {
      delimiter,
      newline: '\n',
      preview: BATCH_ROW_COUNT,
      // Fast mode would split the whole remaining text for each batch.
      fastMode: false,
    });
    // After an unclosed quotation mark, the following rows would be read as part of one cell.
    if (errors[0]) {
      const errorRowNumber = rowNumber + (errors[0].row ?? 0) + 1;
      throw new RuleError('import.errors.brokenQuotes', { rowNumber: errorRowNumber });
    }
    for (const values of data) {
      rowNumber += 1;
      const rowCount = rowNumber > MAX_LINE_COUNT + 1 ? rowNumber : rows.length;
      assertSheetSize(rowCount - HEADER_SEARCH_ROW_COUNT, values.length);
      const cells = values.map(cleanText);
      if (hasValue(cells)) rows.push({ rowNumber, cells });
    }
    offset += meta.cursor;
    await advanceProgress(meta.cursor);
  }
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
