import type { RecordData, RecordFields } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import type { Targets } from './climate';
import { findRackName } from './enclosure-queries';

/** "rack a" joins an existing "Rack A", so that a typing slip does not split a rack. */
async function resolveRackName(
  writer: RecordWriter,
  rackName: string | null | undefined,
): Promise<string | null> {
  if (!rackName) return null;
  return (await findRackName(writer.database, rackName)) ?? rackName;
}

export async function createEnclosure(
  writer: RecordWriter,
  fields: RecordFields<'enclosure'>,
): Promise<string> {
  const id = createId();
  const rackName = await resolveRackName(writer, fields.rackName);
  await writer.save('enclosure', [{ ...fields, rackName, id }]);
  return id;
}

export async function updateEnclosure(
  writer: RecordWriter,
  enclosureId: string,
  changes: Partial<RecordData<'enclosure'>>,
): Promise<void> {
  const rack = changes.rackName
    ? { rackName: await resolveRackName(writer, changes.rackName) }
    : {};
  await writer.update('enclosure', [enclosureId], { ...changes, ...rack });
}

export const MAX_SLOTS_PER_STEP = 200;
/** Leaves room for the number within an enclosure's name. */
export const MAX_SLOT_PREFIX_LENGTH = 50;

const SLOT_NUMBER = /\d{1,6}$/;

/** "Tub" for "Tub 12". */
export function getSlotPrefix(slotName: string): string {
  return slotName.replace(SLOT_NUMBER, '').trim();
}

export interface RackInput extends Omit<RecordFields<'enclosure'>, 'name' | 'rackName'> {
  rackName: string;
  /** "Tub" gives "Tub 1", "Tub 2" and so on. Empty text gives bare numbers. */
  slotPrefix: string;
  slotCount: number;
}

function loadSlots(
  writer: RecordWriter,
  rackName: string,
): Promise<{ id: string; name: string }[]> {
  return writer.database
    .selectFrom('enclosure')
    .select(['id', 'name'])
    .where('rackName', '=', rackName)
    .execute();
}

/** Creates a rack, or extends the rack of that name after its highest number. Returns its name. */
export async function addRackSlots(writer: RecordWriter, input: RackInput): Promise<string> {
  const { slotPrefix, slotCount, ...fields } = input;
  const rackName = (await findRackName(writer.database, input.rackName)) ?? input.rackName;
  const slots = await loadSlots(writer, rackName);
  const lastNumber = Math.max(
    0,
    ...slots.map(({ name }) => Number(SLOT_NUMBER.exec(name)?.[0] ?? 0)),
  );

  await writer.save(
    'enclosure',
    Array.from({ length: slotCount }, (_, index) => ({
      ...fields,
      id: createId(),
      rackName,
      name: `${slotPrefix} ${lastNumber + index + 1}`.trim(),
    })),
  );
  return rackName;
}

/** Sets the name, and the targets if `changes` has them, on every slot of a rack. */
export async function updateRack(
  writer: RecordWriter,
  currentName: string,
  changes: { rackName: string } & Partial<Targets>,
): Promise<void> {
  const existingName = await findRackName(writer.database, changes.rackName);
  if (existingName !== null && existingName !== currentName) {
    throw new RuleError('enclosures.errors.rackExists', { rackName: existingName }, 'rackName');
  }
  const slotIds = (await loadSlots(writer, currentName)).map(({ id }) => id);
  await writer.update('enclosure', slotIds, changes);
}
