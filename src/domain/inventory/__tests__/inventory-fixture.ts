import type { RecordFields } from '@/database/record-types';
import type { TestStore } from '@dev/testing/test-store';

import { adjustStock, createItem, type AdjustmentKind } from '../inventory-actions';
import { loadStockItem } from '../inventory-queries';

export function addItem(
  store: TestStore,
  quantity: number,
  fields: Partial<RecordFields<'inventoryItem'>> = {},
): Promise<string> {
  return store.run((writer) =>
    createItem(writer, { name: 'Small rats', category: 'food', unit: '', quantity, ...fields }),
  );
}

export function addAdjustment(
  store: TestStore,
  inventoryItemId: string,
  kind: AdjustmentKind,
  quantity: number,
): Promise<string> {
  return store.run((writer) => adjustStock(writer, { inventoryItemId, kind, quantity }));
}

export async function loadQuantity(store: TestStore, itemId: string): Promise<number | undefined> {
  return (await loadStockItem(store.database, itemId))?.quantity;
}
