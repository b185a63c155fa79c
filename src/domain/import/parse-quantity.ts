import { parseDecimal } from '@/utils/parse-decimal';
import { convertToGrams } from '@/utils/weight-unit';

import { toHalfWidth, type Cell } from './sheet';

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const MASS_UNITS = ['g', 'kg', 'oz', 'lb'] as const;
export type MassUnit = (typeof MASS_UNITS)[number];

const UNIT_PATTERNS: Record<MassUnit, RegExp> = {
  g: /^(?:g|gr|gms?|grams?|grammes?)$/i,
  kg: /^(?:kgs?|kilos?|kilograms?)$/i,
  oz: /^(?:oz|ounces?)$/i,
  lb: /^(?:lbs?|pounds?)$/i,
};

const MAX_NUMBER_LENGTH = 40;
const OUNCES_PER_POUND = 16;
const EXPONENT_NUMBER = /^\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
const POUNDS_AND_OUNCES = /^(\d+) ?lbs?\.?,? ?(\d\d?(?:\.\d\d?)?) ?oz\.?$/i;

export function parseMassUnit(cell: Cell): MassUnit | null {
  return MASS_UNITS.find((unit) => UNIT_PATTERNS[unit].test(String(cell))) ?? null;
}

/** `null` also when `cell` has the other decimal mark, so that one value can settle its column. */
export function parseNumber(cell: Cell, decimalMark: DecimalMark): number | null {
  if (typeof cell === 'number') return cell;
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  if (/^\d+$/.test(cell)) return Number(cell);
  if (EXPONENT_NUMBER.test(cell)) return Number(cell.replace(',', '.'));

  const groupMark = decimalMark === '.' ? ',' : '.';
  const text = toHalfWidth(cell);
  const decimal = parseDecimal(text, { decimal: decimalMark, group: groupMark });
  const hasOtherMark = text.lastIndexOf(groupMark) > text.lastIndexOf(decimalMark);
  return decimal === null || (hasOtherMark && decimal.includes('.')) ? null : Number(decimal);
}

/** Separates "1.2 kg" into its number and its unit. "2 lb 4 oz" is 36 ounces. */
export function splitMass(cell: Cell): { amount: Cell; unit: MassUnit | null } {
  if (typeof cell === 'number' || cell.length > MAX_NUMBER_LENGTH) {
    return { amount: cell, unit: null };
  }
  const [, pounds, ounces] = POUNDS_AND_OUNCES.exec(cell) ?? [];
  if (pounds) return { amount: Number(pounds) * OUNCES_PER_POUND + Number(ounces), unit: 'oz' };

  const [, amount = '', suffix = ''] = /^(.*?)\s*([a-z]+)\.?$/i.exec(cell) ?? [];
  const unit = parseMassUnit(suffix);
  return { amount: unit ? amount : cell, unit };
}

export function convertMassToGrams(amount: number, unit: MassUnit): number {
  if (unit === 'g') return amount;
  return unit === 'lb'
    ? convertToGrams(amount * OUNCES_PER_POUND, 'oz')
    : convertToGrams(amount, unit);
}
