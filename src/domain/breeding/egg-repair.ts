import { sql } from 'kysely';

import { getIds } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';

import { attachHatchlings } from './egg-queries';

/**
 * Sync resolves an egg and its hatchling separately. Run this after a sync, so that the egg's row
 * follows its animal. Every device derives the same changes, and a second run changes nothing.
 */
export async function repairEggs(writer: RecordWriter): Promise<void> {
  await linkHatchlings(writer);
  await releaseEggs(writer);
}

/** A later edit from a device that had not seen the hatch replaces the hatched egg. */
async function linkHatchlings(writer: RecordWriter): Promise<void> {
  // Deriving an id costs a hash, so only the eggs of a dam with unlinked offspring are candidates.
  const { rows } = await sql<Row<'egg'>>`select egg.* from clutch
    join egg on egg.clutchId = clutch.id
    where egg.hatchedAnimalId is null and clutch.damId in (select damId from animal
      where damId is not null
        and not exists (select 1 from egg as linked where linked.hatchedAnimalId = animal.id))`.execute(
    writer.database,
  );
  const eggs = await attachHatchlings(writer.database, rows);
  await writer.save(
    'egg',
    eggs.filter(({ hatchling }) => hatchling !== null),
  );
}

/** A tombstone, unlike a missing row, proves that the hatchling is not merely still to arrive. */
async function releaseEggs(writer: RecordWriter): Promise<void> {
  const eggs = await writer.database
    .selectFrom('egg')
    .innerJoin('tombstone', 'tombstone.id', 'egg.hatchedAnimalId')
    .select('egg.id')
    .execute();
  await writer.update('egg', getIds(eggs), { state: 'fertile', hatchedAnimalId: null });
}
