import type { Row } from '@/database/record-types';
import { normalizeSearchText } from '@/utils/text';

type FoodItem = Pick<Row<'inventoryItem'>, 'name' | 'category'>;

const IRREGULAR_PLURALS = new Map([
  ['mice', 'mouse'],
  ['larvae', 'larva'],
]);

/** The same stem for both numbers: "pinky", "pinkie" and "pinkies" all give "pink". */
function toStem(word: string): string {
  return (IRREGULAR_PLURALS.get(word) ?? word).replace(/(?<=..)(ies|ie|es|[esy])$/, '');
}

function toStems(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s,.;:()/-]+/)
    .filter(Boolean)
    .map(toStem);
}

/**
 * The food item named like `foodLabel`. Failing that, the only one whose name has all its words,
 * such as "Frozen small rats" for "small rat".
 */
export function findItemForFood<Item extends FoodItem>(
  items: readonly Item[],
  foodLabel: string,
): Item | null {
  const foodStems = toStems(foodLabel);
  if (foodStems.length === 0) return null;
  const candidates = items.filter((item) => {
    const itemStems = toStems(item.name);
    return item.category === 'food' && foodStems.every((stem) => itemStems.includes(stem));
  });
  const exactMatch = candidates.find((item) => toStems(item.name).length === foodStems.length);
  return exactMatch ?? (candidates.length === 1 ? (candidates[0] ?? null) : null);
}

/** The item that a meal is taken from, or else the one named like its food. */
export function findItemForMeal<Item extends FoodItem & { id: string }>(
  items: readonly Item[],
  meal: Pick<Row<'feeding'>, 'foodLabel' | 'inventoryItemId'>,
): Item | null {
  return (
    items.find(({ id }) => id === meal.inventoryItemId) ?? findItemForFood(items, meal.foodLabel)
  );
}
