import type { Database } from '@/database/tables';
import { addCalendarDays, type CalendarDate } from '@/utils/calendar-date';

import { compareByName } from '../animals/animal-queries';
import { getFoodKey, latestFeedingId, type Meal } from '../care/meals';
import { taskDueOn } from '../tasks/open-task';
import { listDueDays, type Recurrence } from '../tasks/recurrence';
import { isActiveTask } from '../tasks/task-queries';
import { findItemForMeal } from './food-match';
import { loadStockItems, type StockItem } from './inventory-queries';
import { getItemFlags } from './item-flags';
import { roundQuantity } from './stock-level';

const SHOPPING_DAY_COUNT = 30;
const FORECAST_DAY_COUNT = 92;

export interface FoodForecast {
  name: string;
  /** `null` for a food that the inventory does not track. */
  item: StockItem | null;
  /** For the meals of the next 30 days, including today. */
  neededQuantity: number;
  purchaseQuantity: number;
  /** The first day that the stock cannot cover, or `null` if it lasts over three months. */
  runsOutOn: CalendarDate | null;
}

export interface ShoppingList {
  /** By name. */
  foods: FoodForecast[];
  /** Low or expired items that are not already a food to buy. */
  supplies: StockItem[];
  /** Scheduled animals whose food is not known. */
  unknownFoodCount: number;
}

/** The animals that eat one food on the same days. `quantity` is their total for one day. */
interface ScheduledMeal extends Recurrence {
  dueOn: CalendarDate;
  foodLabel: Meal['foodLabel'] | null;
  inventoryItemId: Meal['inventoryItemId'];
  quantity: number;
  animalCount: number;
}

interface FoodDemand extends Pick<FoodForecast, 'name' | 'item'> {
  quantitiesByDay: Map<CalendarDate, number>;
}

function loadScheduledMeals(database: Database): Promise<ScheduledMeal[]> {
  return database
    .selectFrom('task')
    .innerJoin('animal', 'animal.id', 'task.animalId')
    .leftJoin('feeding', (join) => join.on('feeding.id', '=', latestFeedingId))
    .select(({ fn }) => [
      'task.repeatDays',
      'task.repeatWeekdays',
      taskDueOn.as('dueOn'),
      'feeding.foodLabel',
      'feeding.inventoryItemId',
      fn.agg<number>('total', ['feeding.quantity']).as('quantity'),
      fn.countAll<number>().as('animalCount'),
    ])
    .where('task.type', '=', 'feed')
    .where(isActiveTask)
    .groupBy(['task.repeatDays', 'task.repeatWeekdays', 'dueOn'])
    .groupBy(['feeding.foodLabel', 'feeding.inventoryItemId'])
    .execute();
}

/** Stock covers meals in order of their day, and none after it has expired. */
function forecastFood(demand: FoodDemand, lastShoppingDay: CalendarDate): FoodForecast {
  const { name, item, quantitiesByDay } = demand;
  let remainingQuantity = item?.quantity ?? 0;
  let neededQuantity = 0;
  let purchaseQuantity = 0;
  let runsOutOn: CalendarDate | null = null;

  for (const day of [...quantitiesByDay.keys()].sort()) {
    const quantity = quantitiesByDay.get(day) ?? 0;
    if (item?.expiresOn && day > item.expiresOn) remainingQuantity = 0;
    const missingQuantity = Math.max(0, roundQuantity(quantity - remainingQuantity));
    remainingQuantity = Math.max(0, remainingQuantity - quantity);
    if (missingQuantity > 0) runsOutOn ??= day;
    if (day > lastShoppingDay) continue;
    neededQuantity = roundQuantity(neededQuantity + quantity);
    purchaseQuantity = roundQuantity(purchaseQuantity + missingQuantity);
  }
  return { name, item, neededQuantity, purchaseQuantity, runsOutOn };
}

/** Assumes that every scheduled animal is offered its last meal on each due day. */
export async function loadShoppingList(
  database: Database,
  today: CalendarDate,
): Promise<ShoppingList> {
  const items = await loadStockItems(database);
  const lastDay = addCalendarDays(today, FORECAST_DAY_COUNT - 1);
  const demands = new Map<string, FoodDemand>();
  let unknownFoodCount = 0;

  for (const meal of await loadScheduledMeals(database)) {
    const foodLabel = meal.foodLabel ?? '';
    const item = findItemForMeal(items, { ...meal, foodLabel });
    const name = item?.name ?? foodLabel;
    if (name === '') {
      unknownFoodCount += meal.animalCount;
      continue;
    }
    const key = item?.id ?? getFoodKey(foodLabel);
    const demand = demands.get(key) ?? { name, item, quantitiesByDay: new Map() };
    demands.set(key, demand);
    for (const day of listDueDays(meal, today, { firstDay: today, lastDay })) {
      demand.quantitiesByDay.set(day, (demand.quantitiesByDay.get(day) ?? 0) + meal.quantity);
    }
  }

  const lastShoppingDay = addCalendarDays(today, SHOPPING_DAY_COUNT - 1);
  const foods = [...demands.values()].map((demand) => forecastFood(demand, lastShoppingDay));
  const supplies = items.filter(
    (item) =>
      getItemFlags(item, today).some((flag) => flag !== 'expiringSoon') &&
      !foods.some((food) => food.item === item && food.purchaseQuantity > 0),
  );
  return { foods: foods.sort(compareByName), supplies, unknownFoodCount };
}
