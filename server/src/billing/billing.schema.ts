import { z } from 'zod';
import { instantSchema } from '../records/field.schema.js';

export const redeemRequestSchema = z
  .object({ code: z.string().min(1).max(100).describe('Case, spaces and hyphens are ignored.') })
  .meta({ id: 'RedeemRequest' });
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;

export const entitlementSchema = z
  .object({
    productId: z.string(),
    active: z.boolean(),
    expiresAt: instantSchema.nullable().describe('null when it never expires or never existed.'),
    source: z.enum(['purchase', 'offer_code']),
  })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.infer<typeof entitlementSchema>;
