import { t } from 'i18next';
import { z } from 'zod';

import { recordSchemas } from '@/database/record-types';
import type { Formatters } from '@/i18n/formatters';
import { parseWeight } from '@/utils/parse-weight';
import { convertFromGrams, getWeightFractionDigits, type WeightUnit } from '@/utils/weight-unit';

export interface WeightValues {
  text: string;
  unit: WeightUnit;
  /** The exact value that `text` shows rounded. Typing sets it to `null`. */
  exactGrams: number | null;
}

export interface WeightReading {
  grams: number;
  /** The unit that the keeper chose, which becomes their setting. */
  unit: WeightUnit;
}

const gramsSchema = recordSchemas.weight.shape.grams;

export function toWeightValues(
  grams: number | null,
  unit: WeightUnit,
  { formatNumberInput }: Formatters,
): WeightValues {
  if (grams === null) return { text: '', unit, exactGrams: null };
  // No group separator: deleting a digit from "1,620" would leave a decimal.
  const value = convertFromGrams(grams, unit);
  const rounded = Number(value.toFixed(getWeightFractionDigits(value, unit)));
  return { text: formatNumberInput(rounded), unit, exactGrams: grams };
}

/** Converts a stored weight. A typed number stays, because it was read off a scale in `unit`. */
export function changeWeightUnit(
  values: WeightValues,
  unit: WeightUnit,
  formatters: Formatters,
): WeightValues {
  if (values.exactGrams === null) return { ...values, unit };
  return toWeightValues(values.exactGrams, unit, formatters);
}

export function readGrams(values: WeightValues, { separators }: Formatters): number | null {
  return values.exactGrams ?? parseWeight(values.text, values.unit, separators);
}

function describeWeightProblem(values: WeightValues, formatters: Formatters): string | null {
  const grams = readGrams(values, formatters);
  if (values.text.trim() === '') return t('care.weight.required');
  if (grams === null) {
    return t('common.validation.number', { example: formatters.formatNumber(12.5) });
  }
  if (grams <= 0) return t('common.validation.above', { minimum: formatters.formatNumber(0) });
  if (gramsSchema.safeParse(grams).success) return null;
  const maximum = formatters.formatWeight(gramsSchema.maxValue ?? grams, values.unit);
  return t('common.validation.atMost', { maximum });
}

export function createWeightSchema(formatters: Formatters): z.ZodType<WeightReading, WeightValues> {
  return z.custom<WeightValues>().transform((values, context) => {
    const problem = describeWeightProblem(values, formatters);
    if (problem) context.addIssue(problem);
    return { grams: readGrams(values, formatters) ?? z.NEVER, unit: values.unit };
  });
}
