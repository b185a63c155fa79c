import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  longTextSchema,
  moneySchema,
} from './field.schema.js';

/** Has no total and no payment states: devices derive them from lines, payments and refunds. */
export const saleSchema = z
  .object({
    soldOn: calendarDateSchema,
    buyerLabel: labelSchema,
    state: z.enum(['draft', 'confirmed', 'cancelled']),
    currency: z.string().regex(/^[A-Z]{3}$/),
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
