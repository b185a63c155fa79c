import { sql } from 'kysely';

import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';

/** Rows of `animalId` and `saleId`: each animal that a confirmed sale holds and has not returned. */
export const SOLD_ANIMALS = sql`(
  select saleLine.animalId, saleLine.saleId from saleLine join sale on sale.id = saleLine.saleId
  where saleLine.animalId is not null and sale.state = 'confirmed'
    and not exists (select 1 from refund
      where refund.saleId = sale.id and refund.returnedAnimalId = saleLine.animalId))`;

/** Whether a draft lists an `animal` row. */
export const isReserved = sql<0 | 1>`exists (
  select 1 from saleLine join sale on sale.id = saleLine.saleId
  where saleLine.animalId = animal.id and sale.state = 'draft')`;

export interface SoldAnimal {
  animalId: string;
  saleId: string;
}

/** An animal has two rows only when two offline devices both sold it. */
export async function loadSoldAnimals(
  database: Database,
  animalIds: readonly string[],
): Promise<SoldAnimal[]> {
  const { rows } = await sql<SoldAnimal>`
    select animalId, saleId from ${SOLD_ANIMALS}
    where animalId in ${toSqlList(animalIds)}`.execute(database);
  return rows;
}
