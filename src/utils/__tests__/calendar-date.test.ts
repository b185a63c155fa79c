import {
  addCalendarDays,
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
} from '../calendar-date';

test('a calendar date survives parsing', () => {
  expect(toCalendarDate(parseCalendarDate('2026-12-01'))).toBe('2026-12-01');
});

test('an evening instant belongs to its local day', () => {
  expect(toCalendarDate(new Date('2027-05-08T21:00').toISOString())).toBe('2027-05-08');
});

test('adds calendar days across a daylight-saving change', () => {
  expect(addCalendarDays('2027-03-01', 60)).toBe('2027-04-30');
});

test('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-30')).toBe(60);
});
