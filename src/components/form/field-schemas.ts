import { t } from 'i18next';
import { z } from 'zod';

import type { Formatters } from '@/i18n/formatters';
import { toCalendarDate } from '@/utils/calendar-date';
import { parseDecimal } from '@/utils/parse-decimal';

// Each function turns what a field holds into what a record stores. `target` is the record's
// own field, from `recordSchemas`, so that limits are declared once.

const trimmedText = z.string().trim();

export function createTextSchema(target: z.ZodType<string, string>): z.ZodType<string, string> {
  return trimmedText.pipe(target);
}

/** Empty text becomes `null`. */
export function createOptionalTextSchema(
  target: z.ZodType<string | null | undefined, string | null | undefined>,
): z.ZodType<string | null, string> {
  return trimmedText
    .transform((text): string | null | undefined => text || null)
    .pipe(target)
    .transform((text) => text ?? null);
}

/** Typed text as a plain decimal string, or `null` when empty. Money uses this directly. */
export function createDecimalSchema(formatters: Formatters): z.ZodType<string | null, string> {
  return trimmedText.transform((text, context) => {
    const decimal = parseDecimal(text, formatters.separators);
    if (text && decimal === null) {
      context.addIssue(t('common.validation.number', { example: formatters.formatNumber(12.5) }));
    }
    return decimal;
  });
}

export function createOptionalNumberSchema(
  target: z.ZodType<number | null, number | null>,
  formatters: Formatters,
): z.ZodType<number | null, string> {
  return createDecimalSchema(formatters)
    .transform((decimal) => (decimal === null ? null : Number(decimal)))
    .pipe(target);
}

export function createNumberSchema(
  target: z.ZodType<number, number>,
  formatters: Formatters,
): z.ZodType<number, string> {
  return trimmedText.min(1).pipe(createDecimalSchema(formatters)).transform(Number).pipe(target);
}

/** The id from a picker that starts as `null` and must be chosen. */
export const requiredIdSchema: z.ZodType<string, string | null> = z
  .string()
  .nullable()
  .pipe(z.uuid());

const futureError = { error: (): string => t('common.validation.future') };

/** A calendar date that is today or earlier. */
export const pastDateSchema = z.iso
  .date()
  .refine((day) => day <= toCalendarDate(new Date()), futureError);

/** Tolerates a record from a device whose clock is slightly ahead. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** An instant that is now or earlier. */
export const pastInstantSchema = z.iso
  .datetime()
  .refine((instant) => Date.parse(instant) <= Date.now() + CLOCK_TOLERANCE_MS, futureError);
