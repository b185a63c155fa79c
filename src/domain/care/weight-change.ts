import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';

export type WeightPoint = Pick<Row<'weight'>, 'date' | 'grams'>;

const SUSPICIOUS_CHANGE_FRACTION = 0.5;

/** The animal's latest weight before `date`, other than the record being edited. */
export async function loadPreviousWeight(
  database: Database,
  animalId: string | null,
  date: string,
  excludedId: string | null = null,
): Promise<WeightPoint | null> {
  if (animalId === null) return null;
  const weight = await database
    .selectFrom('weight')
    .select(['date', 'grams'])
    .where('animalId', '=', animalId)
    .where('date', '<=', date)
    .where('id', 'is not', excludedId)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return weight ?? null;
}

/** A change above 50% is more often a wrong unit or a typing error than growth. */
export function isSuspiciousChange(previousGrams: number, grams: number): boolean {
  return Math.abs(grams - previousGrams) > previousGrams * SUSPICIOUS_CHANGE_FRACTION;
}
