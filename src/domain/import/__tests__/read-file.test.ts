import { strToU8, zipSync } from 'fflate';

import { createWorkbook, type WorkbookCell } from '@dev/testing/workbook';

import { assertImportable } from '../import-setup';
import { readImportFile } from '../read-file';
import { MAX_UNPACKED_MEGABYTES } from '../read-workbook';
import { BATCH_ROW_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT, MEGABYTE } from '../sheet';
import { readSetup } from './import-fixture';

async function readCells(file: string | Uint8Array) {
  return (await readSetup(file)).rows.map((row) => row.cells);
}

function expectRefusal(file: string | Uint8Array, errorName: string) {
  return expect(readSetup(file).then(assertImportable)).rejects.toMatchObject({
    messageKey: `import.errors.${errorName}`,
  });
}

describe('delimited text', () => {
  test.each([
    ['commas', 'Name,Weight\nJuniper,"1,5"\n'],
    ['semicolons', 'Name;Weight\nJuniper;1,5\n'],
    ['tabs', 'Name\tWeight\nJuniper\t1,5'],
    ['a byte order mark and CRLF', '\ufeffName;Weight\r\nJuniper;1,5\r\n'],
    ['mixed line ends', 'Name;Weight\rJuniper;1,5\r\n\n'],
    ['a separator line', 'sep=|\nName|Weight\nJuniper|1,5\n'],
    ['a title with commas', 'Geckos, snakes, and more\n\nName;Weight\nJuniper;1,5\n'],
    ['padded cells and empty rows', ';\n NAME ; weight \n;\n Juniper ; 1,5 \n;\n'],
    ['a repeated header', 'Name;Weight\nJuniper;1,5\nName;Weight\n'],
  ])('reads a file with %s', async (_, file) => {
    expect(await readCells(file)).toEqual([['Juniper', '1,5']]);
  });

  test('numbers rows as a spreadsheet program shows them', async () => {
    const { rows } = await readSetup('sep=,\nMy animals\n\nName,Notes\nAtlas,"a\nb"\n\nJuniper,');
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  test('removes one formula guard and keeps other apostrophes', async () => {
    expect(await readCells("Name\n'=1+1\n''-x\n'Tis")).toEqual([['=1+1'], ["'-x"], ["'Tis"]]);
  });

  test('names the row of an unclosed quotation mark', async () => {
    await expect(readSetup('Name\nAtlas\n"Juniper\nFern')).rejects.toMatchObject({
      values: { rowNumber: 3 },
    });
  });

  test('names the row of an unclosed quotation mark in a later batch', async () => {
    const file = `Name\n${'Atlas\n'.repeat(BATCH_ROW_COUNT)}"Juniper\nFern`;
    await expect(readSetup(file)).rejects.toMatchObject({
      values: { rowNumber: BATCH_ROW_COUNT + 2 },
    });
  });

  test('keeps multi-line cells and row numbers across batches', async () => {
    const expectedRows = Array.from({ length: BATCH_ROW_COUNT * 2 }, (_, index) => ({
      rowNumber: index + 2,
      cells: [`Gecko\n${index}`],
    }));
    const lines = expectedRows.map(({ cells }) => `"${cells[0]}"`);
    expect((await readSetup(['Name', ...lines].join('\n'))).rows).toEqual(expectedRows);
  });
});

describe('workbooks', () => {
  test('reads dates and times without a time zone shift', async () => {
    const dates = [45822, 45822.7708333333, 0.75].map((serialDate) => ({ serialDate }));
    const file = createWorkbook({ Log: [['Date', 'Hatched', 'Time'], dates] });
    expect(await readCells(file)).toEqual([['2025-06-14', '2025-06-14 18:30:00', '18:00:00']]);
  });

  test('lists the sheets that hold values', async () => {
    const sheets = await readImportFile(
      createWorkbook({ Snakes: [['a']], Empty: [], Geckos: [['b']] }),
    );
    expect(sheets.map((sheet) => sheet.name)).toEqual(['Snakes', 'Geckos']);
  });

  test('reads a sheet that is larger than 512 KB unpacked', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => [`Gecko ${index}`]);
    expect(await readCells(createWorkbook({ Animals: [['Name'], ...rows] }))).toEqual(rows);
  });

  test('ignores a formatted empty cell far below the data', async () => {
    const rows: WorkbookCell[][] = [['Name'], ['Atlas']];
    rows[200_000] = [null];
    expect(await readCells(createWorkbook({ Animals: rows }))).toEqual([['Atlas']]);
  });
});

describe('refusals', () => {
  test('refuses a file above the size limit', () =>
    expectRefusal(new Uint8Array(MAX_FILE_BYTES + 1), 'tooLarge'));

  test('refuses a workbook that unpacks above the size limit', () => {
    const sheet = new Uint8Array(MAX_UNPACKED_MEGABYTES * MEGABYTE + 1);
    return expectRefusal(
      zipSync({ 'xl/worksheets/sheet1.xml': sheet }, { level: 1 }),
      'tooLargeUnpacked',
    );
  });

  test('accepts exactly the row limit', async () => {
    expect(await readCells(`Name\n${'a\n'.repeat(MAX_ROW_COUNT)}`)).toHaveLength(MAX_ROW_COUNT);
  });

  test('refuses one row above the limit', () =>
    expectRefusal(`Name\n${'a\n'.repeat(MAX_ROW_COUNT + 1)}`, 'tooManyRows'));

  test('refuses a workbook with a value beyond the row limit', () => {
    const rows: WorkbookCell[][] = [['Name']];
    rows[1_000_000] = ['Atlas'];
    return expectRefusal(createWorkbook({ Animals: rows }), 'tooManyRows');
  });

  test.each([
    ['an empty file', ' \n,,\n', 'empty'],
    ['a header alone', 'Name,Sex\n', 'onlyHeader'],
    ['too many columns', 'a,'.repeat(300), 'tooManyColumns'],
    ['Windows-1252 text', Uint8Array.from([0x4e, 0x0a, 0x5a, 0x6f, 0xeb]), 'notText'],
    ['UTF-16 text', Uint8Array.from([0x4e, 0, 0x61, 0]), 'notText'],
    ['a web page', '<!doctype html><table>', 'notText'],
    ['an .xls file', Uint8Array.from([0xd0, 0xcf, 0x11, 0xe0, 0]), 'oldWorkbook'],
    ['another ZIP', zipSync({ 'content.xml': strToU8('<a/>') }), 'notWorkbook'],
    ['a truncated workbook', createWorkbook({ Animals: [['Name']] }).slice(0, 300), 'damaged'],
    ['truncated JSON', '[{"Title": "Atl', 'damaged'],
    ['JSON that is not a list', '{"Title": "Atlas"}', 'notRecordList'],
    [
      'our export of enclosures',
      'Rack,Name,Record ID\n,Tub,0198c0de-0000-7000-8000-000000000001',
      'otherExport',
    ],
  ])('refuses %s', (_, file, errorName) => expectRefusal(file, errorName));
});
