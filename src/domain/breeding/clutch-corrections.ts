import { getIds, loadRow, loadRows } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import { MissingRecordError, type RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import type { Database } from '@/database/tables';

import { createsAncestorLoop, loadAncestry } from '../lineage/ancestry';
import { RuleError } from '../rule-error';
import { resolveClutchInput, type ClutchInput } from './clutch-actions';
import { convertKindRecords } from './clutch-kind';
import { loadClutchDetail, type ClutchDetail } from './clutch-queries';
import { getHatchlings } from './egg-queries';
import { getInheritedSpecies } from './hatching';
import { isLitter } from './incubation';
import { changePlanRecords } from './plan-state';

type ParentField = 'damId' | 'sireId';

interface Correction {
  previous: ClutchInput;
  clutch: ClutchInput;
  hatchlings: Row<'animal'>[];
}

/**
 * Also corrects the hatchlings, except in a field that the keeper has set to another value.
 * Changing `incubationDays` to or from 0 turns a clutch into a litter, or back.
 */
export async function updateClutch(
  writer: RecordWriter,
  clutchId: string,
  changes: Partial<ClutchInput>,
): Promise<void> {
  const previous = await requireClutch(writer.database, clutchId);
  const clutch = {
    ...(await resolveClutchInput(writer, { ...previous, ...changes })),
    id: clutchId,
  };
  const hatchlingIds = getIds(getHatchlings(previous.eggs));
  const hatchlings = await loadRows(writer.database, 'animal', hatchlingIds);
  const correction = { previous, clutch, hatchlings };
  const hasNewDam = clutch.damId !== previous.damId;
  const hasNewPlan = clutch.planId !== previous.planId;

  if (hasNewDam || hasNewPlan) await assertPlanOfDam(writer.database, clutch);
  if (hasNewDam) {
    await correctParent(writer, correction, 'damId');
    await correctSpecies(writer, correction);
  }
  if (clutch.sireId !== previous.sireId) await correctParent(writer, correction, 'sireId');
  if (clutch.layDate !== previous.layDate) await correctHatchDates(writer, correction);

  const saveClutch = (): Promise<void> =>
    changePlanRecords(writer, clutch.planId, () => writer.save('clutch', [clutch]));
  await changePlanRecords(writer, hasNewPlan ? previous.planId : null, saveClutch);
  if (isLitter(clutch) !== isLitter(previous)) await convertKindRecords(writer, previous, clutch);
}

/** Gives every hatchling the clutch's sire. One hatched offline can miss a correction. */
export async function applyClutchSire(writer: RecordWriter, clutchId: string): Promise<void> {
  const { sireId, otherSireHatchlingIds } = await requireClutch(writer.database, clutchId);
  await assertNotDescendant(writer.database, sireId, otherSireHatchlingIds, 'sireId');
  await writer.update('animal', otherSireHatchlingIds, { sireId });
}

async function correctParent(
  writer: RecordWriter,
  { previous, clutch, hatchlings }: Correction,
  fieldName: ParentField,
): Promise<void> {
  const parentId = clutch[fieldName] ?? null;
  await assertNotDescendant(writer.database, parentId, getIds(hatchlings), fieldName);
  const unedited = hatchlings.filter(
    (hatchling) => hatchling[fieldName] === previous[fieldName] || hatchling[fieldName] === null,
  );
  await writer.update('animal', getIds(unedited), { [fieldName]: parentId });
}

async function correctSpecies(
  writer: RecordWriter,
  { previous, clutch, hatchlings }: Correction,
): Promise<void> {
  const previousDam = await loadRow(writer.database, 'animal', previous.damId);
  const dam = await requireRow(writer.database, 'animal', clutch.damId);
  if (dam.speciesName === previousDam?.speciesName) return;
  const unedited = hatchlings.filter(({ speciesName }) => speciesName === previousDam?.speciesName);
  await writer.update('animal', getIds(unedited), getInheritedSpecies(dam));
}

/** The young of a litter follow its date. A hatch keeps its own, which the lay cannot pass. */
async function correctHatchDates(
  writer: RecordWriter,
  { previous, clutch, hatchlings }: Correction,
): Promise<void> {
  if (isLitter(clutch)) {
    const unedited = hatchlings.filter(({ hatchDate }) => hatchDate === previous.layDate);
    return writer.update('animal', getIds(unedited), { hatchDate: clutch.layDate });
  }
  const hasEarlierHatch = hatchlings.some(
    ({ hatchDate, hatchDatePrecision }) =>
      hatchDatePrecision === 'day' && hatchDate !== null && hatchDate < clutch.layDate,
  );
  if (hasEarlierHatch && clutch.layDate > previous.layDate) {
    throw new RuleError('breeding.errors.layAfterHatch', {}, 'layDate');
  }
}

async function assertPlanOfDam(database: Database, { planId, damId }: ClutchInput): Promise<void> {
  if (planId === null) return;
  const { femaleId } = await requireRow(database, 'breedingPlan', planId);
  if (femaleId !== damId) throw new RuleError('breeding.errors.otherFemalePlan', {}, 'planId');
}

async function assertNotDescendant(
  database: Database,
  parentId: string | null,
  hatchlingIds: readonly string[],
  fieldName: ParentField,
): Promise<void> {
  if (parentId === null) return;
  const ancestry = await loadAncestry(database, [parentId]);
  if (hatchlingIds.some((id) => createsAncestorLoop(ancestry, id, parentId))) {
    throw new RuleError('breeding.errors.ownAncestor', {}, fieldName);
  }
}

async function requireClutch(database: Database, clutchId: string): Promise<ClutchDetail> {
  const clutch = await loadClutchDetail(database, clutchId);
  if (!clutch) throw new MissingRecordError('clutch', clutchId);
  return clutch;
}
