import type { Database } from '@/database/tables';
import type { CalendarDate } from '@/utils/calendar-date';

import { loadClutches } from './clutch-queries';
import { getExpectedHatch } from './incubation';

export interface BreedingOverview {
  openPlanCount: number;
  incubatingCount: number;
  /** The earliest expected hatch. It is in the past while a clutch is overdue. */
  nextHatch: CalendarDate | null;
}

export async function loadBreedingOverview(database: Database): Promise<BreedingOverview> {
  const { openPlanCount } = await database
    .selectFrom('breedingPlan')
    .select(({ fn }) => fn.countAll<number>().as('openPlanCount'))
    .where('state', '!=', 'closed')
    .executeTakeFirstOrThrow();
  const clutches = await loadClutches(database, { isIncubating: true });
  const [nextHatch = null] = clutches.map(getExpectedHatch).sort();
  return { openPlanCount, incubatingCount: clutches.length, nextHatch };
}
