import { v5 as uuidV5 } from 'uuid';
import { type DemoContext, getDemoId, type RecordData } from './demo-context.js';

/** The namespace of the app's `deriveId`, by which it finds the adjustment of a feeding. */
const APP_ID_NAMESPACE = '6f1c2b0e-5d3a-4c8e-9b47-2a7e0d91c3f5';
const COUNT_DAYS_AGO = 40;
const RESTOCK_DAYS_AGO = 19;

interface ItemProfile extends Pick<RecordData<'inventoryItem'>, 'name' | 'category'> {
  /** The food of the feedings that take from it. */
  foodLabel?: string;
  /** What is left today. */
  quantity: number;
  unit?: string;
  lowThreshold?: number;
  expiresInDays?: number;
}

function createFood(
  name: string,
  foodLabel: string,
  quantity: number,
  lowThreshold: number,
): ItemProfile {
  return { name, category: 'food', foodLabel, quantity, lowThreshold };
}

const itemProfiles: ItemProfile[] = [
  { ...createFood('Small rats', 'Small rat', 31, 10), expiresInDays: 150 },
  { ...createFood('Medium rats', 'Medium rat', 9, 2), expiresInDays: 150 },
  { ...createFood('Adult mice', 'Adult mouse', 2, 5), expiresInDays: 95 },
  createFood('Fuzzy mice', 'Fuzzy mouse', 14, 4),
  createFood('Crickets', 'Cricket', 85, 30),
  createFood('Dubia roaches', 'Dubia roach', 140, 30),
  { name: 'Coconut husk', category: 'substrate', quantity: 3.5, unit: 'bags', lowThreshold: 1 },
  { name: 'Aspen shavings', category: 'substrate', quantity: 42, unit: 'L' },
  { name: 'Calcium powder', category: 'supplement', quantity: 60, unit: 'g', expiresInDays: 10 },
  { name: 'Saline rinse', category: 'medicine', quantity: 120, unit: 'ml', expiresInDays: -6 },
];

export function getFoodItemId(foodLabel: string): string | null {
  const profile = itemProfiles.find((item) => item.foodLabel === foodLabel);
  return profile ? getDemoId('inventoryItem', profile.name) : null;
}

/** Adds the adjustments of the item's feedings since `countedAt`. Returns their total. */
function addFeedingAdjustments(demo: DemoContext, itemId: string, countedAt: string): number {
  let usedQuantity = 0;
  for (const { id, data } of demo.records.filter(({ type }) => type === 'feeding')) {
    const { inventoryItemId, date, quantity } = data as RecordData<'feeding'>;
    if (inventoryItemId !== itemId || date < countedAt) continue;
    usedQuantity += quantity;
    demo.records.push({
      id: uuidV5(`stockAdjustment:${id}`, APP_ID_NAMESPACE),
      type: 'stockAdjustment',
      updatedAt: demo.now.toISOString(),
      data: {
        inventoryItemId,
        adjustedAt: date,
        quantityDelta: -quantity,
        countedQuantity: null,
        feedingId: id,
      },
    });
  }
  return usedQuantity;
}

export function addInventory(demo: DemoContext): void {
  const countedAt = demo.getInstant(COUNT_DAYS_AGO, 10);
  for (const { name, category, quantity, unit = '', lowThreshold, expiresInDays } of itemProfiles) {
    const inventoryItemId = demo.addRecord('inventoryItem', name, {
      name,
      category,
      unit,
      lowThreshold: lowThreshold ?? null,
      expiresOn: expiresInDays === undefined ? null : demo.getDate(-expiresInDays),
    });
    const usedQuantity = addFeedingAdjustments(demo, inventoryItemId, countedAt);
    // No more than is left today, so that the stock never ran out before the restock.
    const restockedQuantity = usedQuantity > 0 ? Math.floor(quantity / 10) * 10 : 0;
    const adjustment = {
      inventoryItemId,
      quantityDelta: null,
      countedQuantity: null,
      feedingId: null,
    };

    demo.addRecord('stockAdjustment', `${name} count`, {
      ...adjustment,
      adjustedAt: countedAt,
      countedQuantity: quantity + usedQuantity - restockedQuantity,
    });
    if (restockedQuantity === 0) continue;
    demo.addRecord('stockAdjustment', `${name} restock`, {
      ...adjustment,
      adjustedAt: demo.getInstant(RESTOCK_DAYS_AGO, 11, 20),
      quantityDelta: restockedQuantity,
    });
  }
}
