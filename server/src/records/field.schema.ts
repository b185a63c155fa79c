import { z } from 'zod';

export const idSchema = z.uuid();

/** An instant in ISO 8601 UTC. */
export const instantSchema = z.iso.datetime();

/** A calendar date, `YYYY-MM-DD`, that belongs to no time zone. */
export const calendarDateSchema = z.iso.date();

/** A non-negative decimal string, such as `450.00`. */
export const moneySchema = z.string().regex(/^\d{1,12}(\.\d{1,4})?$/);

export const nameSchema = z.string().min(1).max(60);
export const labelSchema = z.string().max(120);
export const longTextSchema = z.string().max(10_000);

export const temperatureSchema = z.number().min(-50).max(100);
export const humiditySchema = z.number().min(0).max(100);
export const quantitySchema = z.number().min(0).max(1_000_000);
