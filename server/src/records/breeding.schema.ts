import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  temperatureSchema,
} from './field.schema.js';

export const breedingPlanSchema = z
  .object({
    maleId: idSchema,
    femaleId: idSchema,
    season: nameSchema,
    state: z.enum(['planned', 'paired', 'gravid', 'laid', 'closed']),
    notes: longTextSchema.nullable(),
  })
  .meta({ id: 'BreedingPlanData' });

export const breedingEventSchema = z
  .object({
    planId: idSchema,
    date: calendarDateSchema,
    kind: z.enum(['introduced', 'lock', 'separated', 'ovulation', 'pre_lay_shed']),
    note: longTextSchema.nullable(),
  })
  .meta({ id: 'BreedingEventData' });

export const clutchSchema = z
  .object({
    planId: idSchema.nullable(),
    damId: idSchema,
    layDate: calendarDateSchema,
    /** 0 for a live birth. */
    incubationDays: z.int().min(0).max(730),
    incubationTempC: temperatureSchema.nullable(),
    sireId: idSchema.nullish(),
    enclosureId: idSchema.nullish(),
  })
  .meta({ id: 'ClutchData' });

export const eggSchema = z
  .object({
    clutchId: idSchema,
    label: nameSchema,
    state: z.enum(['incubating', 'fertile', 'infertile', 'slug', 'hatched', 'died']),
    hatchedAnimalId: idSchema.nullable(),
  })
  .meta({ id: 'EggData' });
