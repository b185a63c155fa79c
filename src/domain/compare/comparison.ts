import { sql } from 'kysely';

import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import { addCalendarDays, getDayBounds, type CalendarDate } from '@/utils/calendar-date';

import { loadAnimalDetails, type AnimalDetail } from '../animals/animal-detail';

export const MIN_COMPARED_ANIMALS = 2;
export const MAX_COMPARED_ANIMALS = 4;

interface MealCounts {
  /** Eaten meals in the 30 calendar days that end today. */
  mealCount30Days: number;
  mealCount90Days: number;
}

export type ComparedAnimal = AnimalDetail & MealCounts;

/** In the order of `animalIds`, leaving out deleted animals. */
export async function loadComparison(
  database: Database,
  animalIds: readonly string[],
  today: CalendarDate,
): Promise<ComparedAnimal[]> {
  const getWindowStart = (dayCount: number): string =>
    getDayBounds(addCalendarDays(today, 1 - dayCount)).start;

  const animals = await loadAnimalDetails(database, animalIds);
  const { rows } = await sql<MealCounts & { id: string }>`
    select animalId as id, count(*) as mealCount90Days,
      count(*) filter (where date >= ${getWindowStart(30)}) as mealCount30Days
    from feeding indexed by feedingByAnimal
    where animalId in ${toSqlList(animalIds)} and accepted = 'eaten'
      and date >= ${getWindowStart(90)}
    group by animalId`.execute(database);

  return animals.map((animal) => ({
    ...animal,
    mealCount30Days: 0,
    mealCount90Days: 0,
    ...rows.find((row) => row.id === animal.id),
  }));
}
