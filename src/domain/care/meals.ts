import { sql, type SelectQueryBuilder } from 'kysely';

import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database, Tables } from '@/database/tables';
import { normalizeSearchText } from '@/utils/text';

/** What was offered. An empty `foodLabel` means that the food was not recorded. */
export type Meal = Pick<Row<'feeding'>, 'foodLabel' | 'quantity' | 'inventoryItemId'>;

export const UNSPECIFIED_MEAL: Meal = { foodLabel: '', quantity: 1, inventoryItemId: null };

const MEAL_COLUMNS = ['feeding.foodLabel', 'feeding.quantity', 'feeding.inventoryItemId'] as const;
const USUAL_FOOD_COUNT = 6;
const ANIMAL_SAMPLE_SIZE = 30;

/** The id of an `animal` row's latest feeding, whatever its result. */
export const latestFeedingId = sql<string | null>`(select latest.id from feeding as latest
  where latest.animalId = animal.id order by latest.date desc, latest.id desc limit 1)`;

/** "Small rat" and "small  rat" are one food. */
export function getFoodKey(foodLabel: string): string {
  return normalizeSearchText(foodLabel).trim().replace(/\s+/g, ' ');
}

function selectLastMeals(
  database: Database,
): SelectQueryBuilder<Tables, 'animal' | 'feeding', Meal> {
  return database
    .selectFrom('animal')
    .innerJoin('feeding', (join) => join.on('feeding.id', '=', latestFeedingId))
    .select(MEAL_COLUMNS);
}

/** The meal last offered to each animal, by animal id. One that was never fed has no entry. */
export async function loadLastMeals(
  database: Database,
  animalIds: readonly string[],
): Promise<Map<string, Meal>> {
  const rows = await selectLastMeals(database)
    .select('feeding.animalId')
    .where('animal.id', 'in', toSqlList(animalIds))
    .execute();
  return new Map(rows.map(({ animalId, ...meal }) => [animalId, meal]));
}

export async function loadLastMeal(
  database: Database,
  animalId: string | null,
): Promise<Meal | null> {
  if (animalId === null) return null;
  return (await loadLastMeals(database, [animalId])).get(animalId) ?? null;
}

/**
 * The foods to suggest: the animal's own, the most frequent first and as last offered, then what
 * the others of its species eat. With neither, or no animal, they are the whole collection's.
 */
export async function loadUsualMeals(database: Database, animalId: string | null): Promise<Meal[]> {
  const ownMeals = await database
    .selectFrom('feeding')
    .select(MEAL_COLUMNS)
    .where('animalId', '=', animalId ?? '')
    .orderBy('date', 'desc')
    .limit(ANIMAL_SAMPLE_SIZE)
    .execute();
  const lastMeals = selectLastMeals(database).where('animal.status', '=', 'active');
  const speciesMeals = await lastMeals
    .where('animal.speciesName', '=', ({ selectFrom }) =>
      selectFrom('animal as subject')
        .select('subject.speciesName')
        .where('subject.id', '=', animalId ?? ''),
    )
    .execute();

  const foods = [...rankFoods(ownMeals), ...rankFoods(speciesMeals)];
  if (foods.length === 0) return rankFoods(await lastMeals.execute()).slice(0, USUAL_FOOD_COUNT);
  const keys = foods.map((meal) => getFoodKey(meal.foodLabel));
  return foods
    .filter((meal, index) => keys.indexOf(getFoodKey(meal.foodLabel)) === index)
    .slice(0, USUAL_FOOD_COUNT);
}

/** The total of each named food, starting with the food that most animals get. */
export function sumMeals(meals: readonly Meal[]): Meal[] {
  return groupByFood(meals).map((group) => ({
    foodLabel: group[0].foodLabel,
    quantity: group.reduce((total, meal) => total + meal.quantity, 0),
    inventoryItemId: group.find((meal) => meal.inventoryItemId)?.inventoryItemId ?? null,
  }));
}

/** The first meal of each named food, the most frequent food first. */
function rankFoods(meals: readonly Meal[]): Meal[] {
  return groupByFood(meals).map(([meal]) => meal);
}

/** The meals of each named food, the largest group first. */
function groupByFood(meals: readonly Meal[]): [Meal, ...Meal[]][] {
  const groups = new Map<string, [Meal, ...Meal[]]>();
  // Normalizing text is slow, and a collection has few distinct labels.
  const keysByLabel = new Map<string, string>();
  for (const meal of meals) {
    if (meal.foodLabel === '') continue;
    const key = keysByLabel.get(meal.foodLabel) ?? getFoodKey(meal.foodLabel);
    keysByLabel.set(meal.foodLabel, key);
    const group = groups.get(key);
    if (group) group.push(meal);
    else groups.set(key, [meal]);
  }
  return [...groups.values()].sort((left, right) => right.length - left.length);
}
