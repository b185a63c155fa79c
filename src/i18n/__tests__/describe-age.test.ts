import '@/i18n';

import { describeAge, describeHatchDate } from '../describe-age';
import { createFormatters } from '../formatters';

const formatters = createFormatters({
  locale: 'en-GB',
  separators: { decimal: '.', group: ',' },
  today: '2027-05-09',
  weightUnit: 'g',
});

test.each([
  ['2027-04-27', 'day', '12 days', '27 Apr 2027'],
  ['2026-12-01', 'day', '5 mo', '1 Dec 2026'],
  ['2023-03-09', 'day', '4 yr 2 mo', '9 Mar 2023'],
  ['2025-05-09', null, '2 yr', '9 May 2025'],
  ['2027-05-01', 'month', 'Under a month', 'May 2027'],
  ['2025-06-01', 'month', '1 yr 11 mo', 'Jun 2025'],
  ['2019-01-01', 'year', 'About 8 yr', '2019'],
  ['2027-01-01', 'year', 'Under a year', '2027'],
  [null, null, '', ''],
])('hatched %s to the %s reads "%s" and "%s"', (hatchDate, hatchDatePrecision, age, date) => {
  const animal = { hatchDate, hatchDatePrecision, deceasedOn: null };

  expect([describeAge(animal, formatters), describeHatchDate(animal, formatters)]).toEqual([
    age,
    date,
  ]);
});

test('a deceased animal stops ageing', () => {
  const animal = { hatchDate: '2020-01-10', hatchDatePrecision: 'day', deceasedOn: '2023-01-10' };

  expect(describeAge(animal, formatters)).toBe('3 yr');
});
