import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { TrendInsight } from '@/api/generated/types.gen';
import { zTrendInsight } from '@/api/generated/zod.gen';
import type { Database } from '@/database/tables';
import { parseCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import { toCountRange, toIntervalRange, toPercentRange } from './ranges';

export const TREND_PERIOD_DAYS = 90;
const MAX_SPECIES_COUNT = 200;
const OTHER_SPECIES = 'other';

interface AnimalActivity {
  taxonId: string | null;
  feedingCount: number;
  refusalCount: number | null;
  /** From the first feeding of the period to the last. */
  feedingSpanDays: number | null;
  shedCount: number;
}

/** One entry for each catalogue species of the active animals. Typed species count as `other`. */
export async function loadTrendInsights(
  database: Database,
  today: CalendarDate,
): Promise<TrendInsight[]> {
  const animalsBySpecies = new Map<string, AnimalActivity[]>();
  for (const animal of await loadAnimalActivity(database, today)) {
    const species = zTrendInsight.shape.species.safeParse(animal.taxonId).data ?? OTHER_SPECIES;
    const animals = animalsBySpecies.get(species) ?? [];
    animals.push(animal);
    animalsBySpecies.set(species, animals);
  }
  return [...animalsBySpecies]
    .sort(([, left], [, right]) => right.length - left.length)
    .slice(0, MAX_SPECIES_COUNT)
    .map(([species, animals]) => summarizeSpecies(species, animals));
}

function loadAnimalActivity(database: Database, today: CalendarDate): Promise<AnimalActivity[]> {
  const startAt = subDays(parseCalendarDate(today), TREND_PERIOD_DAYS).toISOString();
  return database
    .selectFrom('animal')
    .leftJoin('feeding', (join) =>
      join.onRef('feeding.animalId', '=', 'animal.id').on('feeding.date', '>=', startAt),
    )
    .where('animal.status', '=', 'active')
    .groupBy('animal.id')
    .select([
      'animal.taxonId',
      sql<number>`count(feeding.date)`.as('feedingCount'),
      sql<number | null>`sum(feeding.accepted = 'refused')`.as('refusalCount'),
      sql<number | null>`julianday(max(feeding.date)) - julianday(min(feeding.date))`.as(
        'feedingSpanDays',
      ),
      sql<number>`(select count(*) from shed
        where shed.animalId = animal.id and shed.date >= ${startAt})`.as('shedCount'),
    ])
    .execute();
}

function summarizeSpecies(species: string, animals: AnimalActivity[]): TrendInsight {
  const sum = (getValue: (animal: AnimalActivity) => number | null): number =>
    animals.reduce((total, animal) => total + (getValue(animal) ?? 0), 0);
  const feedingCount = sum((animal) => animal.feedingCount);
  const refusalCount = sum((animal) => animal.refusalCount);
  const intervalCount = sum((animal) => Math.max(animal.feedingCount - 1, 0));
  const spanDays = sum((animal) => animal.feedingSpanDays);

  return {
    species,
    animalCountRange: toCountRange(animals.length),
    feedingIntervalDaysRange: intervalCount ? toIntervalRange(spanDays / intervalCount) : null,
    refusalPercentRange: feedingCount ? toPercentRange((100 * refusalCount) / feedingCount) : null,
    shedCountRange: toCountRange(sum((animal) => animal.shedCount)),
  };
}
