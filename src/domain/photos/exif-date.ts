import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const EXIF_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;
const EARLIEST_YEAR = 1900;

/** When a photo was taken, as an instant, or `null`. Without an offset tag the time is local. */
export function parseExifDate(exif: Record<string, unknown> | null | undefined): string | null {
  const match = EXIF_DATE_PATTERN.exec(String(exif?.DateTimeOriginal));
  if (!match) return null;

  const [, year, month, day, time] = match;
  const [offset = ''] = EXIF_OFFSET_PATTERN.exec(String(exif?.OffsetTimeOriginal)) ?? [];
  const date = parseISO(`${year}-${month}-${day}T${time}${offset}`);
  return isValid(date) && Number(year) >= EARLIEST_YEAR ? date.toISOString() : null;
}
