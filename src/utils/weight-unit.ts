export const WEIGHT_UNITS = ['g', 'kg', 'oz'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const GRAMS_PER_UNIT: Record<WeightUnit, number> = { g: 1, kg: 1000, oz: 28.3495 };

export function convertFromGrams(grams: number, unit: WeightUnit): number {
  return grams / GRAMS_PER_UNIT[unit];
}

export function convertToGrams(value: number, unit: WeightUnit): number {
  // 12 significant digits drop floating-point noise: 1.005 kg is 1005 g, not 1004.9999999999999.
  return Number((value * GRAMS_PER_UNIT[unit]).toPrecision(12));
}

/** The decimals that `value` shows in `unit`: enough that a hatchling never reads as 0. */
export function getWeightFractionDigits(value: number, unit: WeightUnit): number {
  const magnitude = Math.abs(value);
  const usualDigits = { g: 2, kg: magnitude < 0.1 ? 4 : 3, oz: magnitude < 1 ? 2 : 1 }[unit];
  const firstDigitIndex = magnitude === 0 ? 0 : Math.ceil(-Math.log10(magnitude));
  return Math.min(Math.max(usualDigits, firstDigitIndex), 8);
}
