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
  const earlierEggCount = await countEarlierEggs(database, clutch, year);
  const formatCode = (number: number): string => prefix + String(number).padStart(2, '0');

  const codesByEggId: Record<string, string> = {};
  for (const [index, egg] of clutch.eggs.entries()) {
    if (egg.hatchling) continue;
    let number = earlierEggCount + index + 1;
    // The step is the clutch's size, so that an egg never takes the number of a sibling.
    while (usedCodes.has(formatCode(number))) number += clutch.eggs.length;
    codesByEggId[egg.id] = formatCode(number);
  }
  return codesByEggId;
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
