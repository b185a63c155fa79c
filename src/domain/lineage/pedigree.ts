import type { Database } from '@/database/tables';

import {
  compareByName,
  loadAnimalSummariesById,
  loadAnimalSummary,
  selectAnimalSummaries,
  type AnimalSummary,
} from '../animals/animal-queries';
import { collectAncestorIds, createsAncestorLoop, getParentIds, loadAncestry } from './ancestry';
import { calculateInbreeding } from './inbreeding';

/** Parents, grandparents and great-grandparents. */
const GENERATION_COUNT = 3;

/** `null` is an unknown parent. */
export interface ParentPair {
  sire: Ancestor | null;
  dam: Ancestor | null;
}

export interface Ancestor extends ParentPair {
  animal: AnimalSummary;
}

export interface Pedigree extends ParentPair {
  /** Wright's inbreeding coefficient of the animal itself. */
  coefficient: number;
  /** The animal is its own ancestor. A branch ends before it repeats an animal. */
  hasLoop: boolean;
}

export async function loadPedigree(database: Database, animalId: string): Promise<Pedigree> {
  const ancestry = await loadAncestry(database, [animalId]);
  const shownIds = collectAncestorIds(ancestry, [animalId], GENERATION_COUNT);
  const animals = await loadAnimalSummariesById(database, [...shownIds]);

  /** `path` leads from `animalId` to `childId`, and includes both. */
  function buildParents(childId: string, path: string[]): ParentPair {
    function buildAncestor(id?: string | null): Ancestor | null {
      const animal = id ? animals.get(id) : undefined;
      if (!animal || path.length > GENERATION_COUNT || path.includes(animal.id)) return null;
      return { animal, ...buildParents(animal.id, [...path, animal.id]) };
    }
    const parents = ancestry.get(childId);
    return { sire: buildAncestor(parents?.sireId), dam: buildAncestor(parents?.damId) };
  }

  const parentIds = getParentIds(ancestry, animalId);
  const [sireId, damId] = parentIds;
  const hasLoop = parentIds.some((id) => createsAncestorLoop(ancestry, animalId, id));
  const coefficient =
    sireId && damId && !hasLoop ? calculateInbreeding(ancestry, sireId, damId) : 0;
  return { ...buildParents(animalId, [animalId]), coefficient, hasLoop };
}

export function countGenerations(parents: ParentPair | null): number {
  if (!parents?.sire && !parents?.dam) return 0;
  return 1 + Math.max(countGenerations(parents.sire), countGenerations(parents.dam));
}

/** Of any status, the latest hatch first. */
export async function loadOffspring(
  database: Database,
  animalId: string,
): Promise<AnimalSummary[]> {
  const offspring = await selectAnimalSummaries(database)
    .select('animal.hatchDate')
    .where((where) => where('animal.sireId', '=', animalId).or('animal.damId', '=', animalId))
    .execute();
  const getHatchTime = (hatchDate: string | null): number =>
    hatchDate ? Date.parse(hatchDate) : 0;
  return offspring.sort(
    (left, right) =>
      getHatchTime(right.hatchDate) - getHatchTime(left.hatchDate) || compareByName(left, right),
  );
}

export async function loadFamily(
  database: Database,
  parentId: string,
): Promise<{ parent: AnimalSummary; offspring: AnimalSummary[] } | null> {
  const parent = await loadAnimalSummary(database, parentId);
  return parent && { parent, offspring: await loadOffspring(database, parentId) };
}
