import { sql } from 'kysely';

import { loadRow, loadRows } from '@/database/bulk-rows';
import type { RecordInput, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { toSqlList } from '@/database/sql-list';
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

export function usesStock(
  feeding: Pick<StockFeeding, 'accepted' | 'isFoodReturned' | 'quantity'>,
): boolean {
  return feeding.quantity > 0 && !(feeding.accepted === 'refused' && feeding.isFoodReturned);
}

/** Takes the stock of new feedings. Too little stock never stops them, nor does a deleted item. */
export async function takeFeedingStock(
  writer: RecordWriter,
  feedings: readonly StockFeeding[],
): Promise<void> {
  const itemIds = new Set(feedings.flatMap(({ inventoryItemId }) => inventoryItemId ?? []));
  const items = await loadRows(writer.database, 'inventoryItem', [...itemIds]);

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
  await writer.save('stockAdjustment', adjustments);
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
export async function loadFeedingAdjustment(
  database: Database,
  feedingId: string | null,
): Promise<Row<'stockAdjustment'> | null> {
  return feedingId ? loadRow(database, 'stockAdjustment', getAdjustmentId(feedingId)) : null;
}

/** The items that held less than these feedings took, and so stopped at 0. */
export async function loadOverdrawnItems(
  database: Database,
  feedingIds: readonly string[],
): Promise<StockItem[]> {
  const { rows } = await sql<{ itemId: string; usedAt: string }>`
    select inventoryItemId as itemId, max(adjustedAt) as usedAt from stockAdjustment
    where feedingId in ${toSqlList(feedingIds)} and (inventoryItemId, adjustedAt) in (
      select inventoryItemId, date from feeding where id in ${toSqlList(feedingIds)})
    group by inventoryItemId`.execute(database);
  const usedAtByItemId = new Map(rows.map(({ itemId, usedAt }) => [itemId, usedAt]));

  const items = await loadStockItemsById(database, [...usedAtByItemId.keys()]);
  return items.filter(
    (item) => item.balance < 0 && (usedAtByItemId.get(item.id) ?? '') >= item.suppliedAt,
  );
}
