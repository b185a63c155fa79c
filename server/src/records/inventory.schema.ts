import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  quantitySchema,
} from './field.schema.js';

/** Has no quantity: devices derive it from the item's stock adjustments. */
export const inventoryItemSchema = z
  .object({
    name: labelSchema.min(1),
    category: z.enum(['food', 'substrate', 'supplement', 'medicine', 'other']),
    unit: z.string().max(30),
    expiresOn: calendarDateSchema.nullable(),
    lowThreshold: quantitySchema.nullable(),
  })
  .meta({ id: 'InventoryItemData' });

export const stockAdjustmentSchema = z
  .object({
    inventoryItemId: idSchema,
    adjustedAt: instantSchema,
    quantityDelta: z.number().min(-1_000_000).max(1_000_000).nullable(),
    countedQuantity: quantitySchema.nullable(),
    feedingId: idSchema.nullable(),
  })
  .refine(
    (adjustment) => (adjustment.quantityDelta === null) !== (adjustment.countedQuantity === null),
    'exactly one of quantityDelta and countedQuantity is required',
  )
  .meta({ id: 'StockAdjustmentData' });
