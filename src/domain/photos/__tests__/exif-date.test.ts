import { parseExifDate } from '../exif-date';

test('a date without an offset is local time', () => {
  expect(parseExifDate({ DateTimeOriginal: '2026:12:01 21:30:00' })).toBe(
    new Date('2026-12-01T21:30').toISOString(),
  );
});

test('an offset tag fixes the instant', () => {
  const exif = { DateTimeOriginal: '2026:12:01 21:30:00', OffsetTimeOriginal: '+13:00' };

  expect(parseExifDate(exif)).toBe('2026-12-01T08:30:00.000Z');
});

test.each([
  null,
  {},
  { DateTimeOriginal: '0000:00:00 00:00:00' },
  { DateTimeOriginal: '2026:02:31 10:00:00' },
  { DateTimeOriginal: 42 },
])('%j has no date', (exif) => {
  expect(parseExifDate(exif)).toBeNull();
});
