import { sql } from 'kysely';

import { getIds, loadRow, loadRows } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';

import { getEnclosureLabel } from '../enclosures/enclosure-label';
import { getHatchlings, loadEggs, type Egg } from './egg-queries';
import {
  countEggStates,
  countViableEggs,
  hasViableEgg,
  type EggCounts,
  type EggState,
} from './egg-states';
import { isLitter } from './incubation';
import { attachParents, type Parents } from './parents';

export interface ClutchSummary extends Row<'clutch'>, Parents {
  /** That of its plan, or else the year it was laid. */
  season: string;
  eggCounts: EggCounts;
}

export interface ClutchDetail extends ClutchSummary {
  eggs: Egg[];
  enclosureLabel: string | null;
  /** The hatchlings whose sire is not that of the clutch. */
  otherSireHatchlingIds: string[];
}

interface ClutchFilter {
  ids?: readonly string[];
  planId?: string;
  damId?: string;
  /** `true` leaves out litters and the clutches without a viable egg. */
  isIncubating?: boolean;
}

/** The sire of a `clutch` row: its own, or else the male of its plan. */
export const clutchSireId = sql<string | null>`coalesce(clutch.sireId,
  (select maleId from breedingPlan where breedingPlan.id = clutch.planId))`;

export function isIncubating(clutch: ClutchSummary): boolean {
  return !isLitter(clutch) && countViableEggs(clutch.eggCounts) > 0;
}

/** The latest lay first. */
export async function loadClutches(
  database: Database,
  filter: ClutchFilter = {},
): Promise<ClutchSummary[]> {
  let query = database
    .selectFrom('clutch')
    .leftJoin('breedingPlan as plan', 'plan.id', 'clutch.planId')
    .select([
      'clutch.id',
      'clutch.updatedAt',
      'plan.id as planId',
      'damId',
      clutchSireId.as('sireId'),
      'layDate',
      'incubationDays',
      'incubationTempC',
      'enclosureId',
      sql<string>`coalesce(plan.season, substr(layDate, 1, 4))`.as('season'),
      sql<string>`(select json_group_array(egg.state) from egg
        where egg.clutchId = clutch.id)`.as('eggStatesJson'),
    ])
    .orderBy('layDate', 'desc')
    .orderBy('clutch.id', 'desc');
  for (const column of ['planId', 'damId'] as const) {
    const value = filter[column];
    if (value !== undefined) query = query.where(`clutch.${column}`, '=', value);
  }
  if (filter.ids) query = query.where('clutch.id', 'in', toSqlList(filter.ids));
  if (filter.isIncubating) {
    query = query.where(sql<boolean>`incubationDays > 0 and ${hasViableEgg('clutch.id')}`);
  }

  const clutches = (await query.execute()).map(({ eggStatesJson, ...clutch }) => {
    const eggStates: EggState[] = JSON.parse(eggStatesJson);
    return { ...clutch, eggCounts: countEggStates(eggStates) };
  });
  return attachParents(database, clutches);
}

export async function loadClutchDetail(
  database: Database,
  id: string,
): Promise<ClutchDetail | null> {
  const [clutch] = await loadClutches(database, { ids: [id] });
  if (!clutch) return null;
  const eggs = await loadEggs(database, id);
  const hatchlings = await loadRows(database, 'animal', getIds(getHatchlings(eggs)));
  const enclosure = await loadRow(database, 'enclosure', clutch.enclosureId ?? '');
  return {
    ...clutch,
    eggs,
    eggCounts: countEggStates(eggs.map(({ state }) => state)),
    enclosureLabel: enclosure && getEnclosureLabel(enclosure),
    otherSireHatchlingIds: getIds(hatchlings.filter(({ sireId }) => sireId !== clutch.sireId)),
  };
}
