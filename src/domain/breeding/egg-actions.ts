import { loadRows } from '@/database/bulk-rows';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { attachHatchlings, loadEggs } from './egg-queries';
import { MAX_EGG_COUNT, type EggState } from './egg-states';

/** An egg becomes `hatched` only through `hatchEggs`. */
export type SettableEggState = Exclude<EggState, 'hatched'>;

/** Adds one egg for each of `states`, numbered after the clutch's other eggs. */
export async function addEggs(
  writer: RecordWriter,
  clutchId: string,
  states: readonly SettableEggState[],
): Promise<void> {
  await requireRow(writer.database, 'clutch', clutchId);
  const storedEggs = await loadEggs(writer.database, clutchId);
  assertEggCount(storedEggs.length + states.length);

  const numbers = storedEggs.map(({ label }) => Number(label)).filter(Number.isSafeInteger);
  const lastNumber = Math.max(storedEggs.length, ...numbers);
  const eggs = states.map((state, index) => ({
    id: createId(),
    clutchId,
    label: String(lastNumber + index + 1),
    state,
  }));
  await writer.save('egg', eggs);
}

export function assertEggCount(eggCount: number): void {
  if (eggCount > MAX_EGG_COUNT) {
    throw new RuleError('breeding.errors.tooManyEggs', { maximum: MAX_EGG_COUNT }, 'goodCount');
  }
}

export async function setEggStates(
  writer: RecordWriter,
  eggIds: readonly string[],
  state: SettableEggState,
): Promise<void> {
  await assertUnhatched(writer, eggIds);
  await writer.update('egg', eggIds, { state, hatchedAnimalId: null });
}

export async function renameEgg(writer: RecordWriter, eggId: string, label: string): Promise<void> {
  await writer.update('egg', [eggId], { label });
}

export async function deleteEggs(writer: RecordWriter, eggIds: readonly string[]): Promise<void> {
  await assertUnhatched(writer, eggIds);
  await writer.remove('egg', eggIds);
}

async function assertUnhatched(
  { database }: RecordWriter,
  eggIds: readonly string[],
): Promise<void> {
  const eggs = await attachHatchlings(database, await loadRows(database, 'egg', eggIds));
  const hatchedEgg = eggs.find(({ hatchling }) => hatchling !== null);
  if (hatchedEgg) {
    throw new RuleError('breeding.errors.alreadyHatched', { label: hatchedEgg.label });
  }
}
