import type { RecordData } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { DEFAULT_TASK_TITLES } from '../tasks/open-task';
import { getLaterDay } from '../tasks/recurrence';
import { createTasks } from '../tasks/task-actions';
import { addEggs, assertEggCount, type SettableEggState } from './egg-actions';
import { isViable } from './egg-states';
import { hatchEggs } from './hatching';
import { isLitter } from './incubation';
import { assertDistinctMates, assertNotFuture } from './pairing';
import { changePlanRecords } from './plan-state';

const EGG_CHECK_INTERVAL_DAYS = 7;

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
  const { id: clutchId, layDate } = clutch;

  await changePlanRecords(writer, clutch.planId, () => writer.save('clutch', [clutch]));
  const eggs = await addEggs(writer, clutchId, [
    ...Array<SettableEggState>(goodCount).fill('incubating'),
    ...Array<SettableEggState>(lostCount).fill(isLitter(clutch) ? 'died' : 'infertile'),
    ...Array<SettableEggState>(slugCount).fill('slug'),
  ]);

  if (isLitter(clutch)) {
    const births = eggs.filter(isViable).map(({ id }) => ({ eggId: id, hatchDate: layDate }));
    if (births.length > 0) await hatchEggs(writer, clutchId, births);
  } else {
    const firstCheck = addCalendarDays(layDate, EGG_CHECK_INTERVAL_DAYS);
    const eggCheck = {
      type: 'egg_check' as const,
      title: DEFAULT_TASK_TITLES.egg_check,
      dueOn: getLaterDay(firstCheck, toCalendarDate(writer.now)),
      repeatDays: EGG_CHECK_INTERVAL_DAYS,
    };
    await createTasks(writer, eggCheck, [{ clutchId }]);
  }
  return clutchId;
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
    await writer.remove(
      type,
      rows.map(({ id }) => id),
    );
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
