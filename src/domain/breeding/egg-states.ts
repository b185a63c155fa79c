import { sql, type RawBuilder } from 'kysely';

import { recordSchemas, type Row } from '@/database/record-types';

export type EggState = Row<'egg'>['state'];
export type EggCounts = Record<EggState, number>;

const EGG_STATES = recordSchemas.egg.shape.state.options;

/** The most eggs or young that one clutch holds. */
export const MAX_EGG_COUNT = 200;

const VIABLE_STATES: readonly EggState[] = ['incubating', 'fertile'];

/** Only a viable egg can hatch. */
export function isViable({ state }: { state: EggState }): boolean {
  return VIABLE_STATES.includes(state);
}

/** A condition on the clutch whose id is in `clutchIdColumn`. */
export function hasViableEgg(clutchIdColumn: string): RawBuilder<boolean> {
  return sql`exists (select 1 from egg where egg.clutchId = ${sql.ref(clutchIdColumn)}
    and egg.state in (${sql.join(VIABLE_STATES.map((state) => sql.lit(state)))}))`;
}

export function countEggStates(states: readonly EggState[]): EggCounts {
  const counts = { incubating: 0, fertile: 0, infertile: 0, slug: 0, hatched: 0, died: 0 };
  for (const state of states) counts[state] += 1;
  return counts;
}

export function countViableEggs(counts: EggCounts): number {
  return VIABLE_STATES.reduce((total, state) => total + counts[state], 0);
}

export function countAllEggs(counts: EggCounts): number {
  return EGG_STATES.reduce((total, state) => total + counts[state], 0);
}
