import { z } from 'zod';
import {
  humiditySchema,
  idSchema,
  instantSchema,
  nameSchema,
  temperatureSchema,
} from './field.schema.js';

export const enclosureSchema = z
  .object({
    name: nameSchema,
    rackName: nameSchema.nullable(),
    kind: z.enum(['tank', 'tub', 'rack_slot', 'incubator', 'other']),
    targetTempMinC: temperatureSchema.nullable(),
    targetTempMaxC: temperatureSchema.nullable(),
    targetHumMin: humiditySchema.nullable(),
    targetHumMax: humiditySchema.nullable(),
  })
  .meta({ id: 'EnclosureData' });

export const envReadingSchema = z
  .object({
    enclosureId: idSchema,
    at: instantSchema,
    tempC: temperatureSchema.nullable(),
    humidity: humiditySchema.nullable(),
    source: z.enum(['manual']),
  })
  .refine(
    (reading) => reading.tempC !== null || reading.humidity !== null,
    'tempC or humidity is required',
  )
  .meta({ id: 'EnvReadingData' });
