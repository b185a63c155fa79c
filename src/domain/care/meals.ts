import { sql } from 'kysely';

import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import { normalizeSearchText } from '@/utils/text';

/** What was offered. An empty `foodLabel` means that the food was not recorded. */
export type Meal = Pick<Row<'feeding'>, 'foodLabel' | 'quantity' | 'inventoryItemId'>;

export const UNSPECIFIED_MEAL: Meal = { foodLabel: '', quantity: 1, inventoryItemId: null };

const MEAL_COLUMNS = ['feeding.foodLabel', 'feeding.quantity', 'feeding.inventoryItemId'] as const;
const USUAL_FOOD_COUNT = 6;
const ANIMAL_SAMPLE_SIZE = 30;
const COLLECTION_SAMPLE_SIZE = 100;

/** The id of an `animal` row's latest feeding, whatever its result. */
export const latestFeedingId = sql<string | null>`(select latest.id from feeding as latest
  where latest.animalId = animal.id order by latest.date desc, latest.id desc limit 1)`;

/** "Small rat" and "small  rat" are one food. */
export function getFoodKey(foodLabel: string): string {
  return normalizeSearchText(foodLabel).trim().replace(/\s+/g, ' ');
}

/** The meal last offered to each animal, by animal id. One that was never fed has no entry. */
export async function loadLastMeals(
  database: Database,
  animalIds: readonly string[],
): Promise<Map<string, Meal>> {
  const rows = await database
    .selectFrom('animal')
    .innerJoin('feeding', (join) => join.on('feeding.id', '=', latestFeedingId))
    .select(['feeding.animalId', ...MEAL_COLUMNS])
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
 * The foods to suggest, the most frequent first, each as it was last offered. They are the
 * animal's own recent foods, or the collection's while it has none.
 */
export async function loadUsualMeals(database: Database, animalId: string | null): Promise<Meal[]> {
  const recentMeals = database
    .selectFrom('feeding')
    .select(MEAL_COLUMNS)
    .where('foodLabel', '!=', '')
    .orderBy('date', 'desc');
  const ownMeals = animalId
    ? await recentMeals.where('animalId', '=', animalId).limit(ANIMAL_SAMPLE_SIZE).execute()
    : [];
  const meals =
    ownMeals.length > 0 ? ownMeals : await recentMeals.limit(COLLECTION_SAMPLE_SIZE).execute();

  return groupByFood(meals)
    .sort((left, right) => right.length - left.length)
    .slice(0, USUAL_FOOD_COUNT)
    .map(([latestMeal]) => latestMeal);
}

/** The total of each named food, the largest first. */
export function sumMeals(meals: readonly Meal[]): Meal[] {
  return groupByFood(meals.filter((meal) => meal.foodLabel !== ''))
    .map((group) => ({
      foodLabel: group[0].foodLabel,
      quantity: group.reduce((total, meal) => total + meal.quantity, 0),
      inventoryItemId: group.find((meal) => meal.inventoryItemId)?.inventoryItemId ?? null,
    }))
    .sort((left, right) => right.quantity - left.quantity);
}

function groupByFood(meals: readonly Meal[]): [Meal, ...Meal[]][] {
  const groups = new Map<string, [Meal, ...Meal[]]>();
  // Normalizing text is slow, and a collection has few distinct labels.
  const keysByLabel = new Map<string, string>();
  for (const meal of meals) {
    const key = keysByLabel.get(meal.foodLabel) ?? getFoodKey(meal.foodLabel);
    keysByLabel.set(meal.foodLabel, key);
    const group = groups.get(key);
    if (group) group.push(meal);
    else groups.set(key, [meal]);
  }
  return [...groups.values()];
}
