import { z } from 'zod';
import { idSchema, instantSchema } from '../records/field.schema.js';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) })
  .meta({ id: 'VerifyRequest' });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const sessionSchema = z
  .object({ accountId: idSchema, token: z.string(), expiresAt: instantSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
