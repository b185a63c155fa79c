import { sql } from 'kysely';

import type { Database } from '@/database/tables';

export interface StockLevel {
  quantity: number;
  /** Negative when more was used since `suppliedAt` than was in stock. Otherwise `quantity`. */
  balance: number;
  /** The latest count or restock, or "" without one. */
  suppliedAt: string;
  /** The latest count, or "" without one. Earlier adjustments no longer affect the quantity. */
  countedAt: string;
}

export const EMPTY_STOCK: StockLevel = { quantity: 0, balance: 0, suppliedAt: '', countedAt: '' };

/** Removes floating-point noise: 1 - 0.9 is 0.1. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1e6) / 1e6 + 0;
}

/** A count or a restock, with everything used between it and the next one. */
interface SupplyPeriod {
  itemId: string;
  adjustedAt: string;
  countedQuantity: number | null;
  netDelta: number;
}

/** SQLite sums the uses from an index, so JavaScript sees one row for each count or restock. */
async function loadSupplyPeriods(
  database: Database,
  itemIds: readonly string[],
): Promise<SupplyPeriod[]> {
  const { rows } = await sql<SupplyPeriod>`
    with supply as (
      select inventoryItemId as itemId, adjustedAt, countedQuantity, quantityDelta,
        row_number() over timeline as position,
        lead(adjustedAt, 1, '9999') over timeline as nextAt
      from json_each(${JSON.stringify(itemIds)}) as item
      cross join stockAdjustment indexed by stockSupplyByItem
      where inventoryItemId = item.value
        and (countedQuantity is not null or quantityDelta > 0)
        and adjustedAt >= coalesce((
          select max(adjustedAt) from stockAdjustment indexed by stockSupplyByItem
          where inventoryItemId = item.value and countedQuantity is not null), '')
      window timeline as (
        partition by inventoryItemId order by adjustedAt, countedQuantity is null, stockAdjustment.id)
    )
    select itemId, adjustedAt, countedQuantity, coalesce(quantityDelta, 0) + (
      select total(used.quantityDelta) from stockAdjustment as used
      where used.inventoryItemId = supply.itemId and used.quantityDelta < 0
        and used.adjustedAt >= supply.adjustedAt and used.adjustedAt < supply.nextAt
    ) as netDelta
    from supply order by position`.execute(database);
  return rows;
}

/**
 * An item's quantity is its latest count plus the later deltas, stopping at 0. It stops there at
 * every point in time, so an overdraft never eats into a later restock, and each adjustment can
 * keep the full amount that was used. At one instant a count comes first and a use last.
 * An item that was never counted or restocked is left out: use `EMPTY_STOCK`.
 */
export async function loadStockLevels(
  database: Database,
  itemIds: readonly string[],
): Promise<Map<string, StockLevel>> {
  const levels = new Map<string, StockLevel>();
  for (const period of await loadSupplyPeriods(database, itemIds)) {
    const previous = levels.get(period.itemId) ?? EMPTY_STOCK;
    const balance = roundQuantity((period.countedQuantity ?? previous.quantity) + period.netDelta);
    levels.set(period.itemId, {
      quantity: Math.max(0, balance),
      balance,
      suppliedAt: period.adjustedAt,
      countedAt: period.countedQuantity === null ? previous.countedAt : period.adjustedAt,
    });
  }
  return levels;
}

export type StockOutlook =
  | { type: 'counted' }
  | { type: 'supplied' }
  | { type: 'short' | 'sufficient'; availableQuantity: number };

/**
 * What using `quantity` at `usedAt` would meet, for a form's hint. `previous` is the use being
 * edited. `counted` and `supplied` mean that a later count or restock follows it.
 */
export function getStockOutlook(
  level: StockLevel,
  { quantity, usedAt }: { quantity: number; usedAt: string },
  previous: { adjustedAt: string; quantityDelta: number | null } | null,
): StockOutlook {
  if (usedAt < level.countedAt) return { type: 'counted' };
  if (usedAt < level.suppliedAt) return { type: 'supplied' };
  const isIncluded = previous !== null && previous.adjustedAt >= level.suppliedAt;
  const previousDelta = isIncluded ? (previous.quantityDelta ?? 0) : 0;
  const availableQuantity = Math.max(0, roundQuantity(level.balance - previousDelta));
  return { type: quantity > availableQuantity ? 'short' : 'sufficient', availableQuantity };
}
