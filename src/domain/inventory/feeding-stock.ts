import { loadRow, loadRows } from '@/database/bulk-rows';
import type { RecordInput, Row } from '@/database/record-types';
import type { RecordWriter, SaveOptions } from '@/database/record-writer';
import type { Database } from '@/database/tables';
import { deriveId } from '@/utils/id';

import { loadStockItemsById, type StockItem } from './inventory-queries';

export interface StockOptions {
  /** Refused food went back into stock. It has no effect on a meal that the animal took. */
  isFoodReturned?: boolean;
}

type StockFeeding = RecordInput<'feeding'> & StockOptions;

/** Derived, so that a feeding logged on two devices takes stock once. */
function getAdjustmentId(feedingId: string): string {
  return deriveId('stockAdjustment', feedingId);
}

function listItemIds(meals: readonly Pick<StockFeeding, 'inventoryItemId'>[]): string[] {
  return [...new Set(meals.flatMap(({ inventoryItemId }) => inventoryItemId ?? []))];
}

export function usesStock(
  feeding: Pick<StockFeeding, 'accepted' | 'isFoodReturned' | 'quantity'>,
): boolean {
  return feeding.quantity > 0 && !(feeding.accepted === 'refused' && feeding.isFoodReturned);
}

/** Takes the stock of new feedings. Too little stock never stops them, nor does a deleted item. */
export async function takeFeedingStock(
  writer: RecordWriter,
  feedings: readonly StockFeeding[],
  options?: SaveOptions,
): Promise<void> {
  const items = await loadRows(writer.database, 'inventoryItem', listItemIds(feedings));

  const adjustments = items.flatMap((item) =>
    feedings
      .filter((feeding) => feeding.inventoryItemId === item.id && usesStock(feeding))
      .map((feeding) => ({
        id: getAdjustmentId(feeding.id),
        inventoryItemId: item.id,
        adjustedAt: feeding.date,
        quantityDelta: -feeding.quantity,
        feedingId: feeding.id,
      })),
  );
  await writer.save('stockAdjustment', adjustments, options);
}

/** For a deleted feeding. Deleting an animal does not call it, because the food is still gone. */
export async function returnFeedingStock(writer: RecordWriter, feedingId: string): Promise<void> {
  await writer.remove('stockAdjustment', [getAdjustmentId(feedingId)]);
}

/** For an edited feeding, whose item, quantity, date or result may have changed. */
export async function correctFeedingStock(
  writer: RecordWriter,
  feeding: StockFeeding,
): Promise<void> {
  await returnFeedingStock(writer, feeding.id);
  await takeFeedingStock(writer, [feeding]);
}

/** What a feeding took from stock, or `null` when it took nothing. */
export function loadFeedingAdjustment(
  database: Database,
  feedingId: string,
): Promise<Row<'stockAdjustment'> | null> {
  return loadRow(database, 'stockAdjustment', getAdjustmentId(feedingId));
}

/** After `meals` were logged: those of their items that held too little, and so stopped at 0. */
export async function loadOverdrawnItems(
  database: Database,
  meals: readonly Pick<StockFeeding, 'inventoryItemId'>[],
): Promise<StockItem[]> {
  const items = await loadStockItemsById(database, listItemIds(meals));
  return items.filter((item) => item.balance < 0);
}
