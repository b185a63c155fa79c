import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  longTextSchema,
  moneySchema,
} from './field.schema.js';

const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Has no total and no payment states: devices derive them from lines, payments and refunds. */
export const saleSchema = z
  .object({
    soldOn: calendarDateSchema,
    buyerLabel: labelSchema,
    state: z.enum(['draft', 'confirmed', 'cancelled']),
    currency: currencySchema,
  })
  .meta({ id: 'SaleData' });

export const saleLineSchema = z
  .object({
    saleId: idSchema,
    animalId: idSchema.nullable(),
    description: labelSchema,
    price: moneySchema,
  })
  .meta({ id: 'SaleLineData' });

export const paymentSchema = z
  .object({
    saleId: idSchema,
    at: instantSchema,
    amount: moneySchema,
    method: labelSchema,
    /** The sale's currency when this was entered, which another device can change meanwhile. */
    currency: currencySchema.nullish(),
  })
  .meta({ id: 'PaymentData' });

export const refundSchema = z
  .object({
    saleId: idSchema,
    at: instantSchema,
    amount: moneySchema,
    returnedAnimalId: idSchema.nullable(),
    reason: longTextSchema,
  })
  .meta({ id: 'RefundData' });
