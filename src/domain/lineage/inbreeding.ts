import type { Database } from '@/database/tables';

import { collectAncestorIds, getParentIds, loadAncestry, type Ancestry } from './ancestry';

/** Ancestors further back count as unrelated. */
const MAX_GENERATION_COUNT = 10;

/** The coefficient of the offspring of first cousins. */
const CLOSE_COEFFICIENT = 1 / 16;

export interface Relationship {
  kind: 'parentAndChild' | 'fullSiblings' | 'halfSiblings' | 'related';
  /** Wright's inbreeding coefficient of the pair's offspring, from 0 to 1. */
  coefficient: number;
  isClose: boolean;
}

interface PedigreeNode {
  /** Higher than the index of every ancestor. */
  index: number;
  parents: PedigreeNode[];
}

/** Leaves out each parent link that would close a loop. */
function buildAcyclicGraph(ancestry: Ancestry, rootIds: string[]): Map<string, PedigreeNode> {
  const includedIds = collectAncestorIds(ancestry, rootIds, MAX_GENERATION_COUNT);
  const nodes = new Map<string, PedigreeNode>();
  const visitedIds = new Set<string>();

  function visitAnimal(id: string): void {
    if (visitedIds.has(id) || !includedIds.has(id)) return;
    visitedIds.add(id);
    const parentIds = getParentIds(ancestry, id);
    parentIds.forEach(visitAnimal);
    // A visited parent that has no node yet is also a descendant.
    const parents = parentIds.flatMap((parentId) => nodes.get(parentId) ?? []);
    nodes.set(id, { index: nodes.size, parents });
  }
  rootIds.forEach(visitAnimal);
  return nodes;
}

/** Wright's coefficient of an offspring, which equals the kinship of its parents. */
export function calculateInbreeding(ancestry: Ancestry, sireId: string, damId: string): number {
  const nodes = buildAcyclicGraph(ancestry, [sireId, damId]);
  const kinships = new Map<number, number>();

  function getKinship(left?: PedigreeNode, right?: PedigreeNode): number {
    if (!left || !right) return 0;
    if (left.index < right.index) return getKinship(right, left);
    const key = left.index * nodes.size + right.index;
    const known = kinships.get(key);
    if (known !== undefined) return known;

    const [firstParent, secondParent] = left.parents;
    const kinship =
      left === right
        ? (1 + getKinship(firstParent, secondParent)) / 2
        : (getKinship(firstParent, right) + getKinship(secondParent, right)) / 2;
    kinships.set(key, kinship);
    return kinship;
  }
  return getKinship(nodes.get(sireId), nodes.get(damId));
}

function getRelationshipKind(
  ancestry: Ancestry,
  maleId: string,
  femaleId: string,
): Relationship['kind'] {
  const maleParentIds = getParentIds(ancestry, maleId);
  const femaleParentIds = getParentIds(ancestry, femaleId);
  if (maleParentIds.includes(femaleId) || femaleParentIds.includes(maleId)) return 'parentAndChild';
  const sharedCount = maleParentIds.filter((id) => femaleParentIds.includes(id)).length;
  if (sharedCount === 0) return 'related';
  return sharedCount === 2 ? 'fullSiblings' : 'halfSiblings';
}

/** `null` unless these are two animals with recorded common descent. */
export async function loadRelationship(
  database: Database,
  maleId: string | null,
  femaleId: string | null,
): Promise<Relationship | null> {
  if (maleId === null || femaleId === null || maleId === femaleId) return null;
  const ancestry = await loadAncestry(database, [maleId, femaleId]);
  const coefficient = calculateInbreeding(ancestry, maleId, femaleId);
  if (coefficient === 0) return null;
  const kind = getRelationshipKind(ancestry, maleId, femaleId);
  return { kind, coefficient, isClose: coefficient >= CLOSE_COEFFICIENT };
}
