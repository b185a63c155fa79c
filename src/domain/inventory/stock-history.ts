import { sql } from 'kysely';

import { loadRow } from '@/database/bulk-rows';
import type { Page } from '@/database/page';
import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';

import { coverAssetId } from '../animals/animal-queries';
import { loadStockItem, type StockItem } from './inventory-queries';

const PAGE_SIZE = 50;

export interface StockHistoryEntry extends Row<'stockAdjustment'> {
  /** The animal that was fed. `null` without a feeding, and after the animal was deleted. */
  animalName: string | null;
  animalId: string | null;
  coverAssetId: string | null;
}

type HistoryCursor = Pick<StockHistoryEntry, 'adjustedAt' | 'id'>;

/** An item's adjustments, newest first. */
export async function loadStockHistoryPage(
  database: Database,
  cursor: HistoryCursor | null,
  itemId: string,
): Promise<Page<StockHistoryEntry, HistoryCursor>> {
  let query = database
    .selectFrom('stockAdjustment')
    .leftJoin('feeding', 'feeding.id', 'stockAdjustment.feedingId')
    .leftJoin('animal', 'animal.id', 'feeding.animalId')
    .selectAll('stockAdjustment')
    .select(['animal.name as animalName', 'animal.id as animalId', coverAssetId.as('coverAssetId')])
    .where('stockAdjustment.inventoryItemId', '=', itemId);
  if (cursor) {
    query = query.where(
      sql<boolean>`(adjustedAt, stockAdjustment.id) < (${cursor.adjustedAt}, ${cursor.id})`,
    );
  }
  const items = await query
    .orderBy('adjustedAt', 'desc')
    .orderBy('stockAdjustment.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const last = items[PAGE_SIZE - 1];
  return { items, nextCursor: last ? { adjustedAt: last.adjustedAt, id: last.id } : null };
}

/** What the adjustment form starts from. */
export interface AdjustmentSubject {
  item: StockItem;
  /** `null` for a new adjustment. */
  adjustment: Row<'stockAdjustment'> | null;
}

/** `null` when a given id refers to nothing. */
export async function loadAdjustmentSubject(
  database: Database,
  itemId: string,
  adjustmentId: string | null,
): Promise<AdjustmentSubject | null> {
  const item = await loadStockItem(database, itemId);
  const adjustment = adjustmentId ? await loadRow(database, 'stockAdjustment', adjustmentId) : null;
  if (!item || (adjustmentId && adjustment?.inventoryItemId !== itemId)) return null;
  return { item, adjustment };
}
