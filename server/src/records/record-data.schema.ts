import { animalSchema, documentSchema, photoSchema } from './animal.schema.js';
import {
  breedingEventSchema,
  breedingPlanSchema,
  clutchSchema,
  eggSchema,
} from './breeding.schema.js';
import {
  feedingSchema,
  healthEventSchema,
  noteSchema,
  shedSchema,
  taskSchema,
  weightSchema,
} from './care.schema.js';
import { enclosureSchema, envReadingSchema } from './enclosure.schema.js';
import { inventoryItemSchema, stockAdjustmentSchema } from './inventory.schema.js';
import { paymentSchema, refundSchema, saleLineSchema, saleSchema } from './sale.schema.js';
import { settingSchema } from './setting.schema.js';

/**
 * The schema of `data` for each record type. A `nullable` field is always on the wire.
 * A `nullish` field may be absent, as every field added to a released type must be.
 */
export const recordDataSchemas = {
  animal: animalSchema,
  photo: photoSchema,
  document: documentSchema,
  feeding: feedingSchema,
  weight: weightSchema,
  shed: shedSchema,
  healthEvent: healthEventSchema,
  note: noteSchema,
  task: taskSchema,
  breedingPlan: breedingPlanSchema,
  breedingEvent: breedingEventSchema,
  clutch: clutchSchema,
  egg: eggSchema,
  enclosure: enclosureSchema,
  envReading: envReadingSchema,
  inventoryItem: inventoryItemSchema,
  stockAdjustment: stockAdjustmentSchema,
  sale: saleSchema,
  saleLine: saleLineSchema,
  payment: paymentSchema,
  refund: refundSchema,
  setting: settingSchema,
};

export type RecordType = keyof typeof recordDataSchemas;
