import { loadRows } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';

import { compareByName } from '../animals/animal-queries';
import { EMPTY_STOCK, loadStockLevels, type StockLevel } from './stock-level';

export type StockItem = Row<'inventoryItem'> & StockLevel;

async function attachStockLevels(
  database: Database,
  items: Row<'inventoryItem'>[],
): Promise<StockItem[]> {
  if (items.length === 0) return [];
  const itemIds = items.map(({ id }) => id);
  const levels = await loadStockLevels(database, itemIds);
  return items.map((item) => ({ ...item, ...(levels.get(item.id) ?? EMPTY_STOCK) }));
}

/** Every item with its stock, by name. */
export async function loadStockItems(database: Database): Promise<StockItem[]> {
  const items = await database.selectFrom('inventoryItem').selectAll().execute();
  return attachStockLevels(database, items.sort(compareByName));
}

/** Leaves out the ids of deleted items. */
export async function loadStockItemsById(
  database: Database,
  itemIds: readonly string[],
): Promise<StockItem[]> {
  return attachStockLevels(database, await loadRows(database, 'inventoryItem', itemIds));
}

export async function loadStockItem(database: Database, itemId: string): Promise<StockItem | null> {
  const [item] = await loadStockItemsById(database, [itemId]);
  return item ?? null;
}
