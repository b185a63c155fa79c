import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';
import { deriveId } from '@/utils/id';
import { compareNaturally } from '@/utils/text';

import { loadAnimalSummariesById, type AnimalSummary } from '../animals/animal-queries';

export interface Egg extends Row<'egg'> {
  hatchling: AnimalSummary | null;
}

/** The same on every device, so one egg never makes two animals. */
export function getHatchlingId(eggId: string): string {
  return deriveId('hatchling', eggId);
}

export function getHatchlings(eggs: readonly Egg[]): AnimalSummary[] {
  return eggs.flatMap(({ hatchling }) => hatchling ?? []);
}

/** By label. */
export async function loadEggs(database: Database, clutchId: string): Promise<Egg[]> {
  const rows = await database
    .selectFrom('egg')
    .selectAll()
    .where('clutchId', '=', clutchId)
    .execute();
  const eggs = await attachHatchlings(database, rows);
  return eggs.sort((left, right) => compareNaturally(left.label, right.label));
}

/** An egg whose animal exists is hatched, even if an edit from another device overwrote its row. */
export async function attachHatchlings(
  database: Database,
  rows: readonly Row<'egg'>[],
): Promise<Egg[]> {
  const animalIds = rows.map((egg) => egg.hatchedAnimalId ?? getHatchlingId(egg.id));
  const animalsById = await loadAnimalSummariesById(database, animalIds);
  return rows.map((egg, index) => {
    const hatchling = animalsById.get(animalIds[index] ?? '');
    if (!hatchling) return { ...egg, hatchling: null };
    return { ...egg, state: 'hatched', hatchedAnimalId: hatchling.id, hatchling };
  });
}
