import type { Database } from '@/database/tables';
import { compareNaturally } from '@/utils/text';

import { loadAnimalSummariesById, type AnimalSummary } from '../animals/animal-queries';

/** `null` for a parent that is unknown, or that another device deleted. */
export interface Parents {
  dam: AnimalSummary | null;
  sire: AnimalSummary | null;
}

/** Adds both parents to each row, with one statement. */
export async function attachParents<Item extends { damId: string; sireId: string | null }>(
  database: Database,
  rows: readonly Item[],
): Promise<(Item & Parents)[]> {
  const animalIds = new Set(rows.flatMap(({ damId, sireId }) => [damId, sireId ?? damId]));
  const animalsById = await loadAnimalSummariesById(database, [...animalIds]);
  return rows.map((row) => ({
    ...row,
    dam: animalsById.get(row.damId) ?? null,
    sire: animalsById.get(row.sireId ?? '') ?? null,
  }));
}

export function compareByParents(left: Parents, right: Parents): number {
  return (
    compareNaturally(left.dam?.name ?? '', right.dam?.name ?? '') ||
    compareNaturally(left.sire?.name ?? '', right.sire?.name ?? '')
  );
}
