import { sql } from 'kysely';

import { loadRow } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';
import type { CalendarDate } from '@/utils/calendar-date';

import { loadClutches, type ClutchSummary } from './clutch-queries';
import { attachParents, compareByParents, type Parents } from './parents';
import type { EventKind } from './plan-state';

export interface PlanSummary extends Row<'breedingPlan'>, Parents {
  lastEventKind: EventKind | null;
  lastEventDate: CalendarDate | null;
  clutchCount: number;
}

export interface PlanDetail extends PlanSummary {
  /** Newest first, like `clutches`. */
  events: Row<'breedingEvent'>[];
  clutches: ClutchSummary[];
}

export interface PlanFilter {
  id?: string;
  femaleId?: string;
}

const lastEvent = sql`from breedingEvent where breedingEvent.planId = breedingPlan.id
  order by breedingEvent.date desc, breedingEvent.id desc limit 1`;

/** By the parents' names. */
export async function loadPlans(
  database: Database,
  { id, femaleId }: PlanFilter = {},
): Promise<PlanSummary[]> {
  let query = database
    .selectFrom('breedingPlan')
    .selectAll()
    .select([
      'femaleId as damId',
      'maleId as sireId',
      sql<EventKind | null>`(select kind ${lastEvent})`.as('lastEventKind'),
      sql<CalendarDate | null>`(select date ${lastEvent})`.as('lastEventDate'),
      sql<number>`(select count(*) from clutch where planId = breedingPlan.id)`.as('clutchCount'),
    ]);
  if (id !== undefined) query = query.where('id', '=', id);
  if (femaleId !== undefined) query = query.where('femaleId', '=', femaleId);
  return (await attachParents(database, await query.execute())).sort(compareByParents);
}

export async function loadPlan(database: Database, id: string): Promise<PlanSummary | null> {
  const [plan] = await loadPlans(database, { id });
  return plan ?? null;
}

export async function loadPlanDetail(database: Database, id: string): Promise<PlanDetail | null> {
  const plan = await loadPlan(database, id);
  if (!plan) return null;
  return {
    ...plan,
    events: await loadPlanEvents(database, id),
    clutches: await loadClutches(database, { planId: id }),
  };
}

/** Newest first. */
export function loadPlanEvents(
  database: Database,
  planId: string,
): Promise<Row<'breedingEvent'>[]> {
  return database
    .selectFrom('breedingEvent')
    .selectAll()
    .where('planId', '=', planId)
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

export interface EventSubject {
  plan: PlanSummary;
  /** `null` for a new entry. */
  event: Row<'breedingEvent'> | null;
}

/** What the pairing log's form starts from: the entry `id`, or a new one for `planId`. */
export async function loadEventSubject(
  database: Database,
  { id, planId }: { id?: string; planId?: string },
): Promise<EventSubject | null> {
  const event = id ? await loadRow(database, 'breedingEvent', id) : null;
  const plan = await loadPlan(database, event?.planId ?? planId ?? '');
  return plan && { plan, event };
}
