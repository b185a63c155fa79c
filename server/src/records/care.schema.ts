import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  longTextSchema,
  quantitySchema,
} from './field.schema.js';

export const feedingSchema = z
  .object({
    animalId: idSchema,
    date: instantSchema,
    foodLabel: labelSchema,
    quantity: quantitySchema,
    accepted: z.enum(['eaten', 'refused', 'regurgitated']),
    inventoryItemId: idSchema.nullable(),
    note: longTextSchema.nullable(),
  })
  .meta({ id: 'FeedingData' });

export const weightSchema = z
  .object({
    animalId: idSchema,
    date: instantSchema,
    grams: z.number().positive().max(2_000_000),
    note: longTextSchema.nullish(),
  })
  .meta({ id: 'WeightData' });

export const shedSchema = z
  .object({
    animalId: idSchema,
    date: instantSchema,
    quality: z.enum(['complete', 'partial', 'stuck']),
    note: longTextSchema.nullish(),
  })
  .meta({ id: 'ShedData' });

export const healthEventSchema = z
  .object({
    animalId: idSchema,
    date: instantSchema,
    type: z.enum(['observation', 'vet', 'medication', 'injury']),
    description: longTextSchema,
    followUpDate: calendarDateSchema.nullable(),
  })
  .meta({ id: 'HealthEventData' });

export const noteSchema = z
  .object({
    animalId: idSchema.nullish(),
    enclosureId: idSchema.nullish(),
    date: instantSchema,
    kind: z.enum(['general', 'waste', 'water_change', 'cleaning', 'misting']),
    text: longTextSchema,
  })
  .refine((note) => note.animalId ?? note.enclosureId, 'animalId or enclosureId is required')
  .meta({ id: 'NoteData' });

export const taskSchema = z
  .object({
    animalId: idSchema.nullable(),
    enclosureId: idSchema.nullable(),
    clutchId: idSchema.nullable(),
    type: z.enum(['feed', 'clean', 'mist', 'egg_check', 'custom']),
    title: labelSchema.min(1),
    /** Noon UTC of the due day. The date part is read as a calendar date in every time zone. */
    dueAt: instantSchema,
    repeatDays: z.int().min(1).max(3650).nullable(),
    state: z.enum(['pending', 'done', 'snoozed', 'skipped']),
    completedAt: instantSchema.nullable(),
    /** 0 is Sunday. */
    repeatWeekdays: z.array(z.int().min(0).max(6)).min(1).max(7).nullish(),
    /** The id of the first task of the series. Absent on that first task. */
    seriesId: idSchema.nullish(),
    /** The position in the series. Absent means 0. Only the highest one can be open. */
    seriesIndex: z.int().min(0).max(1_000_000).nullish(),
    healthEventId: idSchema.nullish(),
    pausedAt: instantSchema.nullish(),
  })
  .meta({ id: 'TaskData' });
