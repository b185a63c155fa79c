import { loadRows } from '@/database/bulk-rows';
import type { RecordData, Row } from '@/database/record-types';
import { MissingRecordError, type RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';
import { createId } from '@/utils/id';

import { createsAncestorLoop, loadAncestry } from '../lineage/ancestry';
import { RuleError } from '../rule-error';
import { DEFAULT_TASK_TITLES } from '../tasks/open-task';
import { getLaterDay } from '../tasks/recurrence';
import { createTasks } from '../tasks/task-actions';
import { loadClutchDetail, type ClutchDetail } from './clutch-queries';
import { addEggs, assertEggCount, type SettableEggState } from './egg-actions';
import { isViable } from './egg-states';
import { hatchEggs } from './hatching';
import { isLitter } from './incubation';
import { assertDistinctMates, assertNotFuture } from './pairing';
import { changePlanRecords } from './plan-state';
import { requireRow } from './require-row';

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

/** Also corrects the hatchlings, except in a field that the keeper has set to another value. */
export async function updateClutch(
  writer: RecordWriter,
  clutchId: string,
  changes: Partial<Omit<ClutchInput, 'planId' | 'damId'>>,
): Promise<void> {
  const previous = await requireClutch(writer.database, clutchId);
  const clutch = await resolveClutchInput(writer, { ...previous, ...changes });
  const hatchlingIds = previous.eggs.flatMap(({ hatchling }) => hatchling?.id ?? []);
  const hatchlings = await loadRows(writer.database, 'animal', hatchlingIds);
  const selectIds = (matches: (hatchling: Row<'animal'>) => boolean): string[] =>
    hatchlings.filter(matches).map(({ id }) => id);

  if (clutch.sireId !== previous.sireId) {
    await assertNotDescendant(writer.database, clutch.sireId, hatchlingIds);
    const ids = selectIds(({ sireId }) => sireId === previous.sireId || sireId === null);
    await writer.update('animal', ids, { sireId: clutch.sireId });
  }
  if (clutch.layDate !== previous.layDate && isLitter(clutch)) {
    const ids = selectIds(({ hatchDate }) => hatchDate === previous.layDate);
    await writer.update('animal', ids, { hatchDate: clutch.layDate });
  } else if (clutch.layDate > previous.layDate) {
    const hasEarlierHatch = hatchlings.some(
      ({ hatchDate, hatchDatePrecision }) =>
        hatchDatePrecision === 'day' && hatchDate !== null && hatchDate < clutch.layDate,
    );
    if (hasEarlierHatch) throw new RuleError('breeding.errors.layAfterHatch', {}, 'layDate');
  }
  await changePlanRecords(writer, clutch.planId, () =>
    writer.save('clutch', [{ ...clutch, id: clutchId }]),
  );
}

/** Gives every hatchling the clutch's sire. One hatched offline can miss a correction. */
export async function applyClutchSire(writer: RecordWriter, clutchId: string): Promise<void> {
  const { sireId, otherSireHatchlingIds } = await requireClutch(writer.database, clutchId);
  await assertNotDescendant(writer.database, sireId, otherSireHatchlingIds);
  await writer.update('animal', otherSireHatchlingIds, { sireId });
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

async function requireClutch(database: Database, clutchId: string): Promise<ClutchDetail> {
  const clutch = await loadClutchDetail(database, clutchId);
  if (!clutch) throw new MissingRecordError('clutch', clutchId);
  return clutch;
}

/** Checks `input`, and fills in the sire from its plan. */
async function resolveClutchInput(writer: RecordWriter, input: ClutchInput): Promise<ClutchInput> {
  const { planId, damId, layDate } = input;
  assertNotFuture(writer, layDate, 'layDate');
  const plan = planId === null ? null : await requireRow(writer.database, 'breedingPlan', planId);
  const sireId = input.sireId ?? plan?.maleId ?? null;
  assertDistinctMates(damId, sireId, 'sireId');
  return { ...input, sireId };
}

async function assertNotDescendant(
  database: Database,
  sireId: string | null,
  hatchlingIds: readonly string[],
): Promise<void> {
  if (sireId === null) return;
  const ancestry = await loadAncestry(database, [sireId]);
  if (hatchlingIds.some((id) => createsAncestorLoop(ancestry, id, sireId))) {
    throw new RuleError('breeding.errors.ownAncestor', {}, 'sireId');
  }
}
