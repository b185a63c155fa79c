import type { RecordData, RecordFields, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import { createId } from '@/utils/id';

export const ADJUSTMENT_KINDS = ['restock', 'use', 'count'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export interface AdjustmentInput {
  inventoryItemId: string;
  kind: AdjustmentKind;
  /** Never negative: `kind` gives the direction. */
  quantity: number;
  /** Omit it for now. */
  adjustedAt?: string;
}

/** The kind and the unsigned quantity of a stored adjustment. */
export function readAdjustment({
  countedQuantity,
  quantityDelta,
}: Row<'stockAdjustment'>): Pick<AdjustmentInput, 'kind' | 'quantity'> {
  if (quantityDelta === null) return { kind: 'count', quantity: countedQuantity ?? 0 };
  return { kind: quantityDelta > 0 ? 'restock' : 'use', quantity: Math.abs(quantityDelta) };
}

/** Now, but after every known adjustment, which a device with a fast clock may have dated later. */
async function getNextAdjustmentTime(writer: RecordWriter, itemId: string): Promise<string> {
  const { latestAt } = await writer.database
    .selectFrom('stockAdjustment')
    .select(({ fn }) => fn.max<string | null>('adjustedAt').as('latestAt'))
    .where('inventoryItemId', '=', itemId)
    .executeTakeFirstOrThrow();
  const earliestMs = latestAt === null ? 0 : Date.parse(latestAt) + 1;
  return new Date(Math.max(writer.now.getTime(), earliestMs)).toISOString();
}

function toQuantityFields(
  kind: AdjustmentKind,
  quantity: number,
): Pick<Row<'stockAdjustment'>, 'countedQuantity' | 'quantityDelta'> {
  return {
    countedQuantity: kind === 'count' ? quantity : null,
    quantityDelta: { restock: quantity, use: -quantity, count: null }[kind],
  };
}

/** Adds an adjustment and returns its id. */
export async function adjustStock(
  writer: RecordWriter,
  { inventoryItemId, kind, quantity, adjustedAt }: AdjustmentInput,
): Promise<string> {
  await requireRow(writer.database, 'inventoryItem', inventoryItemId);
  const id = createId();
  await writer.save('stockAdjustment', [
    {
      id,
      inventoryItemId,
      adjustedAt: adjustedAt ?? (await getNextAdjustmentTime(writer, inventoryItemId)),
      ...toQuantityFields(kind, quantity),
    },
  ]);
  return id;
}

/** Sets only `changes`, so an edit keeps what sync changed meanwhile. */
export async function updateAdjustment(
  writer: RecordWriter,
  adjustmentId: string,
  changes: Partial<Pick<AdjustmentInput, 'quantity' | 'adjustedAt'>>,
): Promise<void> {
  const adjustment = await requireRow(writer.database, 'stockAdjustment', adjustmentId);
  const { kind, quantity } = readAdjustment(adjustment);
  await writer.update('stockAdjustment', [adjustmentId], {
    adjustedAt: changes.adjustedAt ?? adjustment.adjustedAt,
    ...toQuantityFields(kind, changes.quantity ?? quantity),
  });
}

export async function deleteAdjustment(writer: RecordWriter, adjustmentId: string): Promise<void> {
  await writer.remove('stockAdjustment', [adjustmentId]);
}

/** The starting `quantity` is the item's first count. */
export async function createItem(
  writer: RecordWriter,
  { quantity, ...fields }: RecordFields<'inventoryItem'> & { quantity: number },
): Promise<string> {
  const id = createId();
  await writer.save('inventoryItem', [{ ...fields, id }]);
  await adjustStock(writer, { inventoryItemId: id, kind: 'count', quantity });
  return id;
}

export async function updateItem(
  writer: RecordWriter,
  itemId: string,
  changes: Partial<RecordData<'inventoryItem'>>,
): Promise<void> {
  await writer.update('inventoryItem', [itemId], changes);
}

/** Deletes the item with its history. Feedings that took from it stay as they are. */
export async function deleteItem(writer: RecordWriter, itemId: string): Promise<void> {
  const adjustments = await writer.database
    .selectFrom('stockAdjustment')
    .select('id')
    .where('inventoryItemId', '=', itemId)
    .execute();
  await writer.remove(
    'stockAdjustment',
    adjustments.map(({ id }) => id),
  );
  await writer.remove('inventoryItem', [itemId]);
}
