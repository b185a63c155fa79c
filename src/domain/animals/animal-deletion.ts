import { sql } from 'kysely';

import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';

import { loadOffspring } from '../lineage/pedigree';
import { RuleError } from '../rule-error';

/** The types whose records belong to an animal and are deleted with it. */
export const OWNED_TYPES = [
  'feeding',
  'weight',
  'shed',
  'healthEvent',
  'note',
  'photo',
  'document',
  'task',
] as const;

type OwnedType = (typeof OWNED_TYPES)[number];
type DeletionBlocker = 'sale' | 'plan' | 'clutch';

export interface AnimalDeletionImpact {
  /** What refers to the animal, so that it can only be archived. */
  blocker: DeletionBlocker | null;
  ownedIds: { type: OwnedType; ids: string[] }[];
  offspringCount: number;
}

export async function loadAnimalDeletionImpact(
  database: Database,
  animalId: string,
): Promise<AnimalDeletionImpact> {
  const ownedIds = [];
  for (const type of OWNED_TYPES) {
    const rows = await database
      .selectFrom(type)
      .select('id')
      .where('animalId', '=', animalId)
      // A sale's document stays with the sale.
      .$if(type === 'document', (query) => query.where(sql<boolean>`saleId is null`))
      .execute();
    ownedIds.push({ type, ids: rows.map(({ id }) => id) });
  }
  const offspringCount = (await loadOffspring(database, animalId)).length;
  return { blocker: await findDeletionBlocker(database, animalId), ownedIds, offspringCount };
}

/**
 * Stock adjustments stay, because the food was used. Offspring keep their link, which shows as an
 * unknown parent: siblings stay related, and the pedigree is whole again if the animal returns.
 */
export async function deleteAnimal(writer: RecordWriter, animalId: string): Promise<void> {
  const { database } = writer;
  const { blocker, ownedIds } = await loadAnimalDeletionImpact(database, animalId);
  if (blocker) throw new RuleError(`detail.deletion.blockers.${blocker}`);

  for (const { type, ids } of ownedIds) await writer.remove(type, ids);
  const eggs = await database
    .selectFrom('egg')
    .select('id')
    .where('hatchedAnimalId', '=', animalId)
    .execute();
  const eggIds = eggs.map(({ id }) => id);
  await writer.update('egg', eggIds, { state: 'fertile', hatchedAnimalId: null });
  await writer.remove('animal', [animalId]);
}

async function findDeletionBlocker(
  database: Database,
  animalId: string,
): Promise<DeletionBlocker | null> {
  const { rows } = await sql<{ blocker: DeletionBlocker }>`
    select 'sale' as blocker from saleLine join sale on sale.id = saleLine.saleId
      where saleLine.animalId = ${animalId}
    union all select 'plan' from breedingPlan where maleId = ${animalId} or femaleId = ${animalId}
    union all select 'clutch' from clutch where damId = ${animalId} or sireId = ${animalId}
    limit 1`.execute(database);
  return rows[0]?.blocker ?? null;
}
