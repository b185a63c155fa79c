import { sql } from 'kysely';

import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';

export type ParentIds = Pick<Row<'animal'>, 'sireId' | 'damId'>;

/** Parents by animal id. It may contain a loop, which two offline devices can create together. */
export type Ancestry = ReadonlyMap<string, ParentIds>;

/** The animals in `animalIds` and all their ancestors. */
export async function loadAncestry(
  database: Database,
  animalIds: readonly string[],
): Promise<Ancestry> {
  // `union` drops a row that was already seen, which ends the recursion in a loop.
  const { rows } = await sql<ParentIds & { id: string }>`
    with recursive ancestor (id, sireId, damId) as (
      select id, sireId, damId from animal where id in ${toSqlList(animalIds)}
      union
      select animal.id, animal.sireId, animal.damId
        from ancestor join animal on animal.id in (ancestor.sireId, ancestor.damId))
    select * from ancestor`.execute(database);
  return new Map(rows.map((row) => [row.id, row]));
}

export function getParentIds(ancestry: Ancestry, animalId: string): string[] {
  const parents = ancestry.get(animalId);
  return parents ? [parents.sireId, parents.damId].filter((id) => id !== null) : [];
}

/** `animalIds` and their ancestors, up to `generationCount` generations back. */
export function collectAncestorIds(
  ancestry: Ancestry,
  animalIds: readonly string[],
  generationCount = Infinity,
): Set<string> {
  const ids = new Set(animalIds);
  let generation = [...ids];
  for (let depth = 0; depth < generationCount && generation.length > 0; depth += 1) {
    const parentIds = new Set(generation.flatMap((id) => getParentIds(ancestry, id)));
    generation = [...parentIds].filter((id) => !ids.has(id));
    for (const id of generation) ids.add(id);
  }
  return ids;
}

/** Whether `animalId` would be its own ancestor with `parentId` as a parent. */
export function createsAncestorLoop(
  ancestry: Ancestry,
  animalId: string,
  parentId: string,
): boolean {
  return collectAncestorIds(ancestry, [parentId]).has(animalId);
}
