import '@/i18n';

import { toCalendarDate } from '@/utils/calendar-date';

import { createFormatters } from '../formatters';

const context = {
  locale: 'en-GB',
  separators: { decimal: '.', group: ',' },
  today: '2027-05-09',
  weightUnit: 'g',
  tempUnit: 'celsius',
};
const formatters = createFormatters(context);
const germanFormatters = createFormatters({
  ...context,
  locale: 'de-DE',
  separators: { decimal: ',', group: '.' },
});

test.each([
  [1620, 'g', '1,620 g'],
  [1.4, 'g', '1.4 g'],
  [1.4, 'oz', '0.05 oz'],
  [1.4, 'kg', '0.0014 kg'],
  [0.05, 'oz', '0.002 oz'],
  [100, 'oz', '3.5 oz'],
  [120, 'oz', '4.2 oz'],
  [56.699, 'oz', '2.0 oz'],
])('formats %d g in %s as %s', (grams, unit, expected) => {
  expect(formatters.formatWeight(grams, unit)).toBe(expected);
});

test('formats a weight in the locale', () => {
  expect(germanFormatters.formatWeight(1620.5)).toBe('1.620,5 g');
});

test('fills a number field without group separators', () => {
  expect(germanFormatters.formatNumberInput(1620.5)).toBe('1620,5');
});

test('calls the previous evening yesterday', () => {
  expect(formatters.formatRelativeDay(toCalendarDate(new Date('2027-05-08T21:00')))).toBe(
    'Yesterday',
  );
});

test('counts days ago in calendar days', () => {
  expect(formatters.formatRelativeDay('2027-05-01')).toBe('8 days ago');
});

test('leaves out the current year', () => {
  expect(formatters.formatDate('2027-06-05')).toBe('5 Jun');
});

test('shows another year, on the stored day', () => {
  expect(formatters.formatDate('2026-12-01')).toBe('1 Dec 2026');
});

test('leaves out the year of a recent date across New Year', () => {
  expect(createFormatters({ ...context, today: '2027-01-10' }).formatDate('2026-12-28')).toBe(
    '28 Dec',
  );
});

test('names the Gregorian month in a region with another calendar', () => {
  const thaiFormatters = createFormatters({ ...context, locale: 'en-TH-u-ca-buddhist' });

  expect(thaiFormatters.formatMonth('2027-06-01')).toBe('June 2027');
});

test('shows the local time after the device changed its time zone', () => {
  const instant = '2027-05-09T16:10:00.000Z';
  formatters.formatTime(instant);
  const getHours = jest.spyOn(Date.prototype, 'getHours').mockReturnValue(18);

  const time = formatters.formatTime(instant);

  getHours.mockRestore();
  expect(time).toBe('18:10');
});
