import { loadRow } from '@/database/bulk-rows';
import { recordSchemas, type Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';

export type PlanState = Row<'breedingPlan'>['state'];
export type EventKind = Row<'breedingEvent'>['kind'];

/** In the order of a season. */
export const PLAN_STATES = recordSchemas.breedingPlan.shape.state.options;
export const EVENT_KINDS = recordSchemas.breedingEvent.shape.kind.options;

const GRAVID_KINDS: readonly EventKind[] = ['ovulation', 'pre_lay_shed'];
const PAIRED_KINDS: readonly EventKind[] = ['introduced', 'lock'];

/** The state that a plan's pairing log and clutches imply. */
export async function loadImpliedState(database: Database, planId: string): Promise<PlanState> {
  const events = await database
    .selectFrom('breedingEvent')
    .select(['kind', 'date'])
    .where('planId', '=', planId)
    .execute();
  const { lastLayDate } = await database
    .selectFrom('clutch')
    .select(({ fn }) => fn.max<string | null>('layDate').as('lastLayDate'))
    .where('planId', '=', planId)
    .executeTakeFirstOrThrow();

  // A female that lays several clutches is gravid again before each.
  if (events.some(({ kind, date }) => GRAVID_KINDS.includes(kind) && date > (lastLayDate ?? ''))) {
    return 'gravid';
  }
  if (lastLayDate !== null) return 'laid';
  return events.some(({ kind }) => PAIRED_KINDS.includes(kind)) ? 'paired' : 'planned';
}

/**
 * Runs `change` on a plan's log or clutches, and updates the plan's state to match. A state that
 * the keeper chose only moves forward, so a closed plan stays closed.
 */
export async function changePlanRecords(
  writer: RecordWriter,
  planId: string | null,
  change: () => Promise<void>,
): Promise<void> {
  const plan = planId === null ? null : await loadRow(writer.database, 'breedingPlan', planId);
  if (!plan) return change();

  const previousState = await loadImpliedState(writer.database, plan.id);
  await change();
  const state = await loadImpliedState(writer.database, plan.id);

  const isForward = PLAN_STATES.indexOf(state) > PLAN_STATES.indexOf(plan.state);
  if (state !== previousState && (plan.state === previousState || isForward)) {
    await writer.update('breedingPlan', [plan.id], { state });
  }
}
