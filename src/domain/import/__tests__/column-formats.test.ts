import { openTestStore } from '@dev/testing/test-store';
import { createWorkbook } from '@dev/testing/workbook';

import { listMissingFields, setColumnField } from '../import-setup';
import { importFile, listQuestions, loadAnimals, loadWeights, readSetup } from './import-fixture';

describe('columns', () => {
  test('matches headers in any order, case and spelling', async () => {
    const { columns } = await readSetup(
      'TUB,gender,D.O.B.,Weight (g),Pet name,Price\n1,M,,,Atlas,9',
    );
    expect(columns.map((column) => column.field)).toEqual([
      'enclosure',
      'sex',
      'hatchDate',
      'weight',
      'name',
      null,
    ]);
  });

  test.each([
    ['Name,Sex,Weight,Date', 'animal'],
    ['Animal,Date,Weight', 'weight'],
    ['Date,Snake,Prey,Weight', 'feeding'],
  ])('recognizes %s as %s rows', async (header, kind) => {
    expect((await readSetup(`${header}\na,b,c`)).kind).toBe(kind);
  });

  test('recognizes a weight log that also describes its animals', async () => {
    const setup = await readSetup(
      'Name,Sex,Date,Weight\nAtlas,M,2027-01-01,90\nAtlas,M,2027-02-01,95',
    );
    expect(setup.kind).toBe('weight');
  });

  test('moves a field to the column that the keeper chose', async () => {
    const { columns } = setColumnField(await readSetup('Name,Called\na,b'), 1, 'name');
    expect(columns.map((column) => column.field)).toEqual([null, 'name']);
  });

  test('lists the required fields that have no column', async () => {
    expect(listMissingFields(await readSetup('Wer,Date,Weight\na,b,c'))).toEqual(['animal']);
  });
});

describe('questions', () => {
  test.each([
    ['dates that fit both orders', 'Name;DOB\na;3/4/2025\nb;5/5/2025', 'dateOrder', '3/4/2025'],
    [
      'a column that mixes orders',
      'Name;DOB\na;13/4/2025\nb;4/13/2025\nc;3/4/2025',
      'dateOrder',
      '3/4/2025',
    ],
    ['a date that may start with its year', 'Name;DOB\na;25-03-14', 'dateOrder', '25-03-14'],
    ['a mark that may group thousands', 'Name;Weight (g)\na;1.234\nb;90', 'decimalMark', '1.234'],
    ['a weight without a unit', 'Name;Weight\na;1.2 kg\nb;45', 'unit', '45'],
  ])('asks about %s', async (_, file, topic, example) => {
    expect(await listQuestions(file)).toMatchObject([{ topic, example }]);
  });

  test.each([
    ['another value settles the order', 'Name;DOB\na;3/4/2025\nb;14/4/2025'],
    ['the header states the order', 'Name;DOB (MM/DD/YYYY)\na;3/4/2025'],
    ['another value settles the mark', 'Name;Weight (g)\na;1.234\nb;93,5'],
    ['a column holds the unit', 'Name;Weight;Unit\na;45;oz'],
    [
      'a workbook stores the number',
      createWorkbook({
        A: [
          ['Name', 'Weight kg'],
          ['a', 1.234],
        ],
      }),
    ],
  ])('asks nothing when %s', async (_, file) => {
    expect(await listQuestions(file)).toEqual([]);
  });

  test('refuses to import before a question is answered', async () => {
    await expect(importFile(await openTestStore(), 'Name,DOB\na,3/4/2025')).rejects.toMatchObject({
      messageKey: 'import.errors.incompleteSetup',
    });
  });

  test('reads dates in the answered order', async () => {
    const store = await openTestStore();
    await importFile(store, 'Name,DOB\na,3/4/2025', { answers: { dateOrder: 'monthFirst' } });
    expect(await loadAnimals(store)).toMatchObject([{ hatchDate: '2025-03-04' }]);
  });

  test('reads a number with the mark that its column uses', async () => {
    const store = await openTestStore();
    await importFile(store, 'Name;Weight (g)\na;1.234\nb;93,5');
    expect(await loadWeights(store)).toMatchObject([{ grams: 93.5 }, { grams: 1234 }]);
  });

  test('prefers the unit in a cell to the answered one', async () => {
    const store = await openTestStore();
    await importFile(store, 'Name;Weight\na;1.2 kg\nb;45G\nc;2\nd;1 lb 4 oz', {
      answers: { unit: 'oz' },
    });
    expect((await loadWeights(store)).map((weight) => weight.grams)).toEqual([
      45, 56.699, 566.99, 1200,
    ]);
  });
});
