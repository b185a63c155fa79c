import { getIds } from '@/database/bulk-rows';
import type { RecordData } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { createKindRecords, getLostState } from './clutch-kind';
import { addEggs, assertEggCount, type SettableEggState } from './egg-actions';
import { assertDistinctMates, assertNotFuture } from './pairing';
import { changePlanRecords } from './plan-state';

/** A `sireId` of `null` means the male of the plan, or else an unknown sire. */
export type ClutchInput = RecordData<'clutch'>;

export interface LayCounts {
  /** Good eggs, or the live young of a litter. */
  goodCount: number;
  /** Infertile eggs, or the stillborn young of a litter. */
  lostCount: number;
  slugCount: number;
}

/** Stores a clutch with its eggs and its egg check, or a litter with its young. */
export async function recordClutch(
  writer: RecordWriter,
  input: ClutchInput,
  { goodCount, lostCount, slugCount }: LayCounts,
): Promise<string> {
  const eggCount = goodCount + lostCount + slugCount;
  if (eggCount === 0) throw new RuleError('breeding.errors.noEggs', {}, 'goodCount');
  assertEggCount(eggCount);
  const clutch = { ...(await resolveClutchInput(writer, input)), id: createId() };

  await changePlanRecords(writer, clutch.planId, () => writer.save('clutch', [clutch]));
  await addEggs(writer, clutch.id, [
    ...Array<SettableEggState>(goodCount).fill('incubating'),
    ...Array<SettableEggState>(lostCount).fill(getLostState(clutch)),
    ...Array<SettableEggState>(slugCount).fill('slug'),
  ]);
  await createKindRecords(writer, clutch);
  return clutch.id;
}

/** Deletes the clutch with its eggs and tasks. Hatchlings stay, with both parents. */
export async function deleteClutch(writer: RecordWriter, clutchId: string): Promise<void> {
  const { planId } = await requireRow(writer.database, 'clutch', clutchId);
  for (const type of ['egg', 'task'] as const) {
    const rows = await writer.database
      .selectFrom(type)
      .select('id')
      .where('clutchId', '=', clutchId)
      .execute();
    await writer.remove(type, getIds(rows));
  }
  await changePlanRecords(writer, planId, () => writer.remove('clutch', [clutchId]));
}

/** Checks `input`, and fills in the sire from its plan. */
export async function resolveClutchInput(
  writer: RecordWriter,
  input: ClutchInput,
): Promise<ClutchInput> {
  const { planId, damId, layDate } = input;
  assertNotFuture(writer, layDate, 'layDate');
  const plan = planId === null ? null : await requireRow(writer.database, 'breedingPlan', planId);
  const sireId = input.sireId ?? plan?.maleId ?? null;
  assertDistinctMates(damId, sireId, 'sireId');
  return { ...input, sireId };
}
