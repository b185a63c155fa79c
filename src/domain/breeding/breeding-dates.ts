import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import type { CalendarDate } from '@/utils/calendar-date';

import type { DayRange } from '../tasks/recurrence';
import { loadClutches, type ClutchSummary } from './clutch-queries';
import { getExpectedHatch } from './incubation';
import { attachParents, type Parents } from './parents';

export type PairingEvent = Row<'breedingEvent'> & Parents;

export interface BreedingDates {
  /** The incubating clutches whose expected hatch is in the range. */
  hatches: (ClutchSummary & { expectedHatch: CalendarDate })[];
  pairings: PairingEvent[];
}

/** What breeding adds to Schedule. */
export async function loadBreedingDates(
  database: Database,
  range: DayRange,
): Promise<BreedingDates> {
  const clutches = await loadClutches(database, { isIncubating: true });
  return {
    hatches: clutches
      .map((clutch) => ({ ...clutch, expectedHatch: getExpectedHatch(clutch) }))
      .filter(({ expectedHatch: day }) => day >= range.firstDay && day <= range.lastDay),
    pairings: await loadPairingEvents(database, range),
  };
}

/** The entries of existing plans, by id or by day, the earliest first. */
export async function loadPairingEvents(
  database: Database,
  filter: { ids: readonly string[] } | DayRange,
): Promise<PairingEvent[]> {
  const query = database
    .selectFrom('breedingEvent as event')
    .innerJoin('breedingPlan', 'breedingPlan.id', 'event.planId')
    .selectAll('event')
    .select(['femaleId as damId', 'maleId as sireId'])
    .orderBy('event.date')
    .orderBy('event.id');
  const filteredQuery =
    'ids' in filter
      ? query.where('event.id', 'in', toSqlList(filter.ids))
      : query.where('date', '>=', filter.firstDay).where('date', '<=', filter.lastDay);
  return attachParents(database, await filteredQuery.execute());
}
