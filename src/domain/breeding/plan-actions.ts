import { getIds } from '@/database/bulk-rows';
import type { RecordData, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { assertDistinctMates, assertNotFuture } from './pairing';
import { loadPlanEvents } from './plan-queries';
import { changePlanRecords, loadImpliedState, type PlanState } from './plan-state';

export type PlanInput = Omit<RecordData<'breedingPlan'>, 'state'>;
type EventInput = RecordData<'breedingEvent'>;

export async function createPlan(writer: RecordWriter, input: PlanInput): Promise<string> {
  assertDistinctMates(input.femaleId, input.maleId, 'maleId');
  const id = createId();
  await writer.save('breedingPlan', [{ ...input, id, state: 'planned' }]);
  return id;
}

/** Recorded clutches keep their parents: a new male is not the sire of an earlier clutch. */
export async function updatePlan(
  writer: RecordWriter,
  planId: string,
  changes: Partial<PlanInput>,
): Promise<void> {
  const plan = await requireRow(writer.database, 'breedingPlan', planId);
  const { femaleId, maleId } = { ...plan, ...changes };
  assertDistinctMates(femaleId, maleId, 'maleId');
  const clutches = await loadClutchesWithSire(writer, plan);
  if (femaleId !== plan.femaleId && clutches.length > 0) {
    throw new RuleError('breeding.errors.femaleHasClutches', {}, 'femaleId');
  }
  if (maleId !== plan.maleId) await writer.save('clutch', clutches);
  await writer.update('breedingPlan', [planId], changes);
}

export async function setPlanState(
  writer: RecordWriter,
  planId: string,
  state: PlanState,
): Promise<void> {
  await writer.update('breedingPlan', [planId], { state });
}

export async function reopenPlan(writer: RecordWriter, planId: string): Promise<void> {
  await setPlanState(writer, planId, await loadImpliedState(writer.database, planId));
}

/** Deletes the plan and its pairing log. Its clutches stay, with both parents. */
export async function deletePlan(writer: RecordWriter, planId: string): Promise<void> {
  const plan = await requireRow(writer.database, 'breedingPlan', planId);
  const clutches = await loadClutchesWithSire(writer, plan);
  const events = await loadPlanEvents(writer.database, planId);
  await writer.save(
    'clutch',
    clutches.map((clutch) => ({ ...clutch, planId: null })),
  );
  await writer.remove('breedingEvent', getIds(events));
  await writer.remove('breedingPlan', [planId]);
}

/** The plan's clutches, with its male as the sire of those that store none. */
async function loadClutchesWithSire(
  writer: RecordWriter,
  plan: Row<'breedingPlan'>,
): Promise<Row<'clutch'>[]> {
  const clutches = await writer.database
    .selectFrom('clutch')
    .selectAll()
    .where('planId', '=', plan.id)
    .execute();
  return clutches.map((clutch) => ({ ...clutch, sireId: clutch.sireId ?? plan.maleId }));
}

export async function createEvent(writer: RecordWriter, input: EventInput): Promise<string> {
  assertNotFuture(writer, input.date, 'date');
  await requireRow(writer.database, 'breedingPlan', input.planId);
  const id = createId();
  await changePlanRecords(writer, input.planId, () =>
    writer.save('breedingEvent', [{ ...input, id }]),
  );
  return id;
}

export async function updateEvent(
  writer: RecordWriter,
  eventId: string,
  changes: Partial<Omit<EventInput, 'planId'>>,
): Promise<void> {
  if (changes.date) assertNotFuture(writer, changes.date, 'date');
  const { planId } = await requireRow(writer.database, 'breedingEvent', eventId);
  await changePlanRecords(writer, planId, () => writer.update('breedingEvent', [eventId], changes));
}

export async function deleteEvent(writer: RecordWriter, eventId: string): Promise<void> {
  const { planId } = await requireRow(writer.database, 'breedingEvent', eventId);
  await changePlanRecords(writer, planId, () => writer.remove('breedingEvent', [eventId]));
}
