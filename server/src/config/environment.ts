import { z } from 'zod';
import { formatIssues } from '../errors/format-issues.js';

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string('required').regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('required').includes('@', 'expected an email address'),
  MEDIA_DIRECTORY: z.string('required').min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().min(1).default('0.0.0.0'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = z.output<typeof environmentSchema>;

/** Throws one error that names every invalid variable, and none of their values. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (!result.success) {
    throw new Error(`Invalid environment variables. ${formatIssues(result.error.issues)}`);
  }
  return result.data;
}
