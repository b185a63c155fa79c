import * as fc from 'fast-check';

import { DATE_ORDERS, parseDate } from '../parse-date';

const SEED = 20_270_509;

test.each([
  '2025-06-14',
  '2025/6/14',
  '20250614',
  '45822',
  '45822,77',
  '２０２５－０６－１４',
  '14/6/2025',
  '14.06.25',
  '14-Jun-25',
  '14th of June 2025',
  'June 14, 2025',
  'SAT, 14 JUN 2025',
  '2025-06-14T23:30:00Z',
  '14/06/2025 6:30 PM',
])('reads %s as 14 June 2025', (text) => {
  expect(parseDate(text, 'dayFirst', 2027)).toMatchObject({ day: '2025-06-14', precision: 'day' });
});

test.each([
  ['6/2024', '2024-06-01', 'month'],
  ['2024-06', '2024-06-01', 'month'],
  ['Sept 2024', '2024-09-01', 'month'],
  [2023, '2023-01-01', 'year'],
])('keeps the precision of %s', (cell, day, precision) => {
  expect(parseDate(cell, 'dayFirst', 2027)).toMatchObject({ day, precision });
});

test.each([
  ['2026/02/03 09:15:00 -0600', '09:15:00-06:00'],
  ['2026-02-03 12:05 am', '00:05:00'],
  ['3 Feb 2026 at 6pm', '18:00:00'],
])('reads the time of %s', (text, time) => {
  expect(parseDate(text, 'dayFirst', 2027)?.time).toBe(time);
});

test('puts a two-digit year in the past', () => {
  expect(parseDate('14/6/98', 'dayFirst', 2027)?.day).toBe('1998-06-14');
});

test.each([
  '31/2/2025',
  '6/24',
  'Jun 24',
  'spring 2020',
  '61425',
  '0000-01-01',
  '2025-06-14 25:00',
  '2025?',
  2025.1,
])('does not read %s', (cell) => {
  expect(DATE_ORDERS.map((order) => parseDate(cell, order, 2027))).toEqual([null, null, null]);
});

test('reads back every day in every spelling', () => {
  const days = fc.date({
    min: new Date('1930-01-01'),
    max: new Date('2027-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      days,
      fc.constantFrom('/', '.', '-', ' '),
      fc.boolean(),
      (date, separator, isShort) => {
        const expected = date.toISOString().slice(0, 10);
        const [fullYear = '', month = '', day = ''] = expected.split('-');
        const year = isShort ? fullYear.slice(2) : fullYear;
        const monthName = date.toLocaleString('en-US', {
          month: isShort ? 'short' : 'long',
          timeZone: 'UTC',
        });
        const results = [
          parseDate([Number(day), Number(month), year].join(separator), 'dayFirst', 2027),
          parseDate([month, day, year].join(separator), 'monthFirst', 2027),
          parseDate([fullYear, month, day].join(separator), 'dayFirst', 2027),
          parseDate([day, monthName, year].join(separator), 'monthFirst', 2027),
          parseDate(`${monthName} ${day}, ${year}`, 'dayFirst', 2027),
        ];
        expect(results.map((result) => result?.day)).toEqual(results.map(() => expected));
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});

test('gives only real instants for arbitrary text', () => {
  const token = fc.constantFrom(
    ...'0 1 2 12 13 29 31 99 2025 / - . : , T Z pm jun + 09:15'.split(' '),
    ' ',
  );
  fc.assert(
    fc.property(
      fc.string({ unit: token, maxLength: 9 }),
      fc.constantFrom(...DATE_ORDERS),
      (text, order) => {
        const date = parseDate(text, order, 2027);
        if (!date) return;
        expect(new Date(date.day).toISOString().slice(0, 10)).toBe(date.day);
        expect(Date.parse(`${date.day}T${date.time ?? '12:00:00'}`)).not.toBeNaN();
      },
    ),
    { seed: SEED, numRuns: 5000 },
  );
});
