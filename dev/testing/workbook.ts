import { strToU8, zipSync } from 'fflate';

/** `serialDate` counts days as Excel does: 45822 is 14 June 2025, and 0.75 is 18:00. */
export type WorkbookCell = string | number | { serialDate: number } | null;

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCell(cell: WorkbookCell, address: string): string {
  if (cell === null) return `<c r="${address}" s="0"/>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${address}" s="1"><v>${cell.serialDate}</v></c>`;
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function formatSheet(rows: WorkbookCell[][]): string {
  // `flatMap` skips the holes of a sparse array, so a test can put one row far down.
  const rowElements = rows.flatMap((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** A minimal .xlsx file with the given rows, of up to 26 cells, by sheet name. */
export function createWorkbook(sheets: Record<string, WorkbookCell[][]>): Uint8Array<ArrayBuffer> {
  const entries = Object.entries(sheets).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const sheetList = entries.map(
    ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`,
  );
  const relationships = entries.map(
    ({ id }) =>
      `<Relationship Id="r${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetList.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      entries.map(({ id, rows }) => [`xl/worksheets/sheet${id}.xml`, formatSheet(rows)]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
