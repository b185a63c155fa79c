import type { Database } from '@/database/tables';
import type { CalendarDate } from '@/utils/calendar-date';

import { loadClutches, type ClutchDetail } from './clutch-queries';
import { countAllEggs } from './egg-states';
import { getExpectedHatch } from './incubation';

const INITIAL_PATTERN = /[\p{L}\p{N}]/u;

/**
 * A code for each egg without an animal, by egg id, such as `27-JA-03`: the year, the parents'
 * initials and the egg's number among the dam's eggs of that year. Numbering by egg keeps two
 * offline devices that hatch different eggs from choosing the same code.
 */
export async function suggestHatchlingCodes(
  database: Database,
  clutch: ClutchDetail,
  today: CalendarDate,
): Promise<Record<string, string>> {
  const expectedHatch = getExpectedHatch(clutch);
  const year = (expectedHatch < today ? expectedHatch : today).slice(0, 4);
  const initials = [clutch.dam, clutch.sire]
    .map((parent) => INITIAL_PATTERN.exec(parent?.name ?? '')?.[0].toUpperCase() ?? 'X')
    .join('');
  const prefix = `${year.slice(2)}-${initials}-`;
  const usedCodes = await loadUsedCodes(database, prefix);
  const getCode = (index: number, offset: number): string =>
    prefix + String(offset + index + 1).padStart(2, '0');
  const hasUsedCode = (offset: number): boolean =>
    clutch.eggs.some((egg, index) => !egg.hatchling && usedCodes.has(getCode(index, offset)));

  // Another pair can have the same initials. One offset for the clutch keeps its codes consecutive.
  let offset = await countEarlierEggs(database, clutch, year);
  while (hasUsedCode(offset)) offset += 1;
  return Object.fromEntries(
    clutch.eggs.flatMap((egg, index) => (egg.hatchling ? [] : [[egg.id, getCode(index, offset)]])),
  );
}

async function loadUsedCodes(database: Database, prefix: string): Promise<Set<string | null>> {
  const pattern = `${prefix}%`;
  const animals = await database
    .selectFrom('animal')
    .select(['name', 'referenceCode'])
    .where((where) => where('name', 'like', pattern).or('referenceCode', 'like', pattern))
    .execute();
  return new Set(animals.flatMap(({ name, referenceCode }) => [name, referenceCode]));
}

async function countEarlierEggs(
  database: Database,
  clutch: ClutchDetail,
  year: string,
): Promise<number> {
  const clutches = await loadClutches(database, { damId: clutch.damId });
  return clutches
    .slice(clutches.findIndex(({ id }) => id === clutch.id) + 1)
    .filter((earlier) => getExpectedHatch(earlier).startsWith(year))
    .reduce((total, { eggCounts }) => total + countAllEggs(eggCounts), 0);
}
