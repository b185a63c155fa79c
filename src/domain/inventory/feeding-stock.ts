import { loadRow } from '@/database/bulk-rows';
import type { RecordInput, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';
import { deriveId } from '@/utils/id';

import { loadStockItemsById, type StockItem } from './inventory-queries';
import { roundQuantity } from './stock-level';

export interface StockFeeding
  extends Pick<RecordInput<'feeding'>, 'id' | 'date' | 'quantity' | 'accepted' | 'inventoryItemId'> {
  /** Refused food that went back into stock. It has no effect on a meal that was taken. */
  isFoodReturned?: boolean;
}

/** An item that held less than the feedings used. Its stock is now 0. */
export interface StockShortage {
  item: StockItem;
  availableQuantity: number;
}

/** Derived, so that a feeding logged on two devices takes stock once. */
function getAdjustmentId(feedingId: string): string {
  return deriveId('stockAdjustment', feedingId);
}

function usesStock({ accepted, isFoodReturned, quantity }: StockFeeding): boolean {
  return quantity > 0 && !(accepted === 'refused' && isFoodReturned);
}

/** `item` is as it was before `feedings`. One dated before its latest supply took older stock. */
function findShortage(item: StockItem, feedings: StockFeeding[]): StockShortage[] {
  let usedQuantity = 0;
  for (const { inventoryItemId, date, quantity } of feedings) {
    if (inventoryItemId === item.id && date >= item.suppliedAt) usedQuantity += quantity;
  }
  const isShort = roundQuantity(usedQuantity) > item.quantity;
  return isShort ? [{ item, availableQuantity: item.quantity }] : [];
}

/** Takes the stock of new feedings. A shortage never stops them; it is returned for a warning. */
export async function takeFeedingStock(
  writer: RecordWriter,
  feedings: readonly StockFeeding[],
): Promise<StockShortage[]> {
  const stockFeedings = feedings.filter(usesStock);
  const itemIds = new Set(stockFeedings.flatMap(({ inventoryItemId }) => inventoryItemId ?? []));
  const items = await loadStockItemsById(writer.database, [...itemIds]);

  const adjustments = items.flatMap((item) =>
    stockFeedings
      .filter(({ inventoryItemId }) => inventoryItemId === item.id)
      .map((feeding) => ({
        id: getAdjustmentId(feeding.id),
        inventoryItemId: item.id,
        adjustedAt: feeding.date,
        quantityDelta: -feeding.quantity,
        feedingId: feeding.id,
      })),
  );
  await writer.save('stockAdjustment', adjustments);
  return items.flatMap((item) => findShortage(item, stockFeedings));
}

/** For a deleted feeding. Deleting an animal does not call it, because the food is still gone. */
export async function returnFeedingStock(writer: RecordWriter, feedingId: string): Promise<void> {
  await writer.remove('stockAdjustment', [getAdjustmentId(feedingId)]);
}

/** For an edited feeding, whose item, quantity, date or outcome may have changed. */
export async function correctFeedingStock(
  writer: RecordWriter,
  feeding: StockFeeding,
): Promise<StockShortage[]> {
  await returnFeedingStock(writer, feeding.id);
  return takeFeedingStock(writer, [feeding]);
}

/** What a feeding took from stock, or `null` when it took nothing. */
export async function loadFeedingAdjustment(
  database: Database,
  feedingId: string | null,
): Promise<Row<'stockAdjustment'> | null> {
  return feedingId ? loadRow(database, 'stockAdjustment', getAdjustmentId(feedingId)) : null;
}
