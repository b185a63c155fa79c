import { parseDecimal, type NumberSeparators } from './parse-decimal';
import { convertToGrams, WEIGHT_UNITS, type WeightUnit } from './weight-unit';

/** Separates "1.2 kg" into its number and its unit, which is `null` when none was typed. */
export function splitWeightText(text: string): { numberText: string; unit: WeightUnit | null } {
  const [, numberText = text, suffix] = /^(.*?)(kg|g|oz)$/.exec(text.trim().toLowerCase()) ?? [];
  return { numberText, unit: WEIGHT_UNITS.find((unit) => unit === suffix) ?? null };
}

/** The grams of a typed weight, or `null` when unreadable. A typed unit overrides `defaultUnit`. */
export function parseWeight(
  text: string,
  defaultUnit: WeightUnit,
  separators: NumberSeparators,
): number | null {
  const { numberText, unit } = splitWeightText(text);
  const decimal = parseDecimal(numberText, separators);
  return decimal === null ? null : convertToGrams(Number(decimal), unit ?? defaultUnit);
}
