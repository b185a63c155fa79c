import { z } from 'zod';

import { createDecimalSchema } from '@/components/form/field-schemas';
import { findAmountError } from '@/domain/sales/money';
import { describeError } from '@/i18n/describe-error';
import type { Formatters } from '@/i18n/formatters';

import { localizeAmountError } from '../sale-text';

/** Typed text as an amount that `currency` can hold. Empty text is 0. */
export function createOptionalAmountSchema(
  currency: string,
  formatters: Formatters,
): z.ZodType<string, string> {
  return createDecimalSchema(formatters).transform((decimal, context) => {
    const amount = decimal ?? '0';
    const error = findAmountError(amount, currency);
    if (error) context.addIssue(describeError(localizeAmountError(error, formatters)));
    return amount;
  });
}

export function createAmountSchema(
  currency: string,
  formatters: Formatters,
): z.ZodType<string, string> {
  return z.string().trim().min(1).pipe(createOptionalAmountSchema(currency, formatters));
}
