import * as fc from 'fast-check';
import { unparse } from 'papaparse';

import { openTestStore } from '@dev/testing/test-store';
import { createWorkbook } from '@dev/testing/workbook';

import { RuleError } from '../../rule-error';
import { resolveColumnFormats } from '../column-formats';
import { planImport } from '../import-actions';
import { answerQuestion } from '../import-setup';
import { readImportFile } from '../read-file';
import { importFile, readSetup } from './import-fixture';

const SEED = 20_270_509;
const ANSWERS = { dateOrder: 'dayFirst', decimalMark: '.', unit: 'g' } as const;

function expectRuleError(error: unknown): void {
  expect(error).toBeInstanceOf(RuleError);
}

test('reads the same values from every way of saving a sheet, or asks', async () => {
  const store = await openTestStore();
  const animal = fc.record({
    name: fc.stringMatching(/^Z[a-zé,;"]{0,4} ?[a-zé,;"]{0,4}[a-z]$/),
    hatchDate: fc
      .date({ min: new Date('1990-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
    grams: fc.oneof(
      fc.integer({ min: 1, max: 9000 }),
      fc.integer({ min: 1, max: 9_000_000 }).map((value) => value / 1000),
    ),
  });
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    prefix: fc.constantFrom('', '\ufeff', 'My animals, 2027\n\n'),
    locale: fc.constantFrom('en-US', 'en-GB', 'de-DE', 'fr-FR'),
    year: fc.constantFrom('numeric' as const, '2-digit' as const),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(animal, { minLength: 1, maxLength: 4 }),
      style,
      async (animals, { prefix, locale, year, ...options }) => {
        const rows = animals.map(({ name, hatchDate, grams }) => [
          name,
          new Date(hatchDate).toLocaleDateString(locale, {
            day: 'numeric',
            month: 'numeric',
            year,
            timeZone: 'UTC',
          }),
          grams.toLocaleString(locale),
        ]);
        const guess = await readSetup(
          prefix + unparse([['Name', 'Hatched', 'Weight (g)'], ...rows], options),
        );
        const answers = {
          dateOrder: locale === 'en-US' ? 'monthFirst' : 'dayFirst',
          decimalMark: locale.startsWith('en') ? '.' : ',',
        } as const;
        const setup = resolveColumnFormats(guess, 2027).questions.reduce(
          (next, { column }) => answerQuestion(next, column.index, answers),
          guess,
        );

        const plan = await planImport(store.database, setup, store.getNow());
        expect(
          plan.rows.map((row) => ({
            name: row.animal?.name,
            hatchDate: row.animal?.hatchDate,
            grams: row.weight?.grams,
          })),
        ).toEqual(animals);
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});

test('imports or reports every row of arbitrary cells, and adds nothing the second time', async () => {
  const headers = fc.constantFrom(
    ['Name', 'ID', 'Sex', 'DOB', 'Weight', 'Sire', 'Tub', 'Morph', 'Species'],
    ['Animal', 'Date', 'Time', 'Weight', 'Unit'],
    ['Animal', 'Date', 'Food', 'Qty', 'Result'],
  );
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      '',
      'Juniper',
      'Atlas',
      '1',
      '1.234',
      '3/4/25',
      '2025-06-14',
      '18:30',
      'F',
      '-1',
      '1e99',
      'x'.repeat(600),
    ),
    fc.string({ unit: 'binary', maxLength: 5 }),
  );
  await fc.assert(
    fc.asyncProperty(
      headers,
      fc.array(fc.array(cell, { maxLength: 9 }), { maxLength: 6 }),
      async (header, rows) => {
        const store = await openTestStore();
        await store.addAnimal();
        const file = unparse([header, ...rows]);
        const options = { answers: ANSWERS, isOverridingProblems: true };
        await importFile(store, file, options).then(async () => {
          const plan = await importFile(store, file, options);
          expect(plan.rows.filter((row) => row.status === 'new')).toEqual([]);
        }, expectRuleError);
        await store.close();
      },
    ),
    { seed: SEED, numRuns: 100 },
  );
});

test('refuses a workbook with a changed byte, or reads it unchanged', async () => {
  const workbook = createWorkbook({
    Animals: [
      ['Name', 'Weight (g)', 'DOB'],
      ['Juniper', 1620, { serialDate: 45822 }],
    ],
  });
  const expected = await readImportFile(workbook);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 4, max: workbook.length - 1 }),
      fc.integer({ min: 0, max: 7 }),
      async (index, bit) => {
        const damaged = workbook.map((byte, byteIndex) =>
          byteIndex === index ? byte ^ (1 << bit) : byte,
        );
        await readImportFile(damaged).then(
          (sheets) => expect(sheets).toEqual(expected),
          expectRuleError,
        );
      },
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

test.each([' ', '1', '(', '(#', '"', "'", '-', '1,', '<c '])(
  'finishes on a long run of %j',
  async (text) => {
    const cell = `a${text.repeat(200_000)}a`;
    const file = unparse([
      ['Name', 'DOB', 'Weight', 'Sire', 'Sex', cell],
      [cell, cell, cell, cell, cell, cell],
    ]);
    const outcome = await importFile(await openTestStore(), file, { answers: ANSWERS }).catch(
      (error) => error,
    );
    expect(outcome instanceof RuleError || outcome.rows[0].status === 'problem').toBe(true);
  },
);
