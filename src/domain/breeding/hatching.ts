import { loadRow } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import { MissingRecordError, type RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';
import { toCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import { buildAnimal, type AnimalInput } from '../animals/animal-actions';
import { RuleError } from '../rule-error';
import { loadClutchDetail, type ClutchDetail } from './clutch-queries';
import { getHatchlingId, type Egg } from './egg-queries';
import { isViable } from './egg-states';
import { suggestHatchlingCodes } from './hatchling-codes';
import { assertNotFuture } from './pairing';

export interface HatchInput {
  eggId: string;
  hatchDate: CalendarDate;
  /** Fields of the new animal. Without a name or an ID it gets the suggested code. */
  animal?: Partial<AnimalInput>;
}

export interface HatchSubject {
  clutch: ClutchDetail;
  codesByEggId: Record<string, string>;
}

/** What the hatch form starts from. */
export async function loadHatchSubject(
  database: Database,
  clutchId: string,
  today: CalendarDate,
): Promise<HatchSubject | null> {
  const clutch = await loadClutchDetail(database, clutchId);
  return clutch && { clutch, codesByEggId: await suggestHatchlingCodes(database, clutch, today) };
}

/** Makes one animal for each egg, with the dam's species and both parents. Returns their ids. */
export async function hatchEggs(
  writer: RecordWriter,
  clutchId: string,
  inputs: readonly HatchInput[],
): Promise<string[]> {
  if (inputs.length === 0) throw new RuleError('breeding.errors.noSelection');
  const subject = await loadHatchSubject(writer.database, clutchId, toCalendarDate(writer.now));
  if (!subject) throw new MissingRecordError('clutch', clutchId);
  const { clutch, codesByEggId } = subject;
  const dam = await loadRow(writer.database, 'animal', clutch.damId);

  const hatches = inputs.map(({ eggId, hatchDate, animal }) => {
    const egg = requireViableEgg(clutch, eggId);
    assertNotFuture(writer, hatchDate, 'hatchDate');
    if (hatchDate < clutch.layDate) {
      throw new RuleError('breeding.errors.hatchBeforeLay', {}, 'hatchDate');
    }
    const code = codesByEggId[eggId] ?? egg.label;
    const fields: AnimalInput = {
      name: code,
      referenceCode: code,
      ...getInheritedSpecies(dam),
      ...animal,
      hatchDate,
      hatchDatePrecision: 'day',
      damId: clutch.damId,
      sireId: clutch.sireId,
    };
    return { egg, hatchling: buildAnimal(getHatchlingId(eggId), fields, writer.now) };
  });

  const hatchlings = hatches.map(({ hatchling }) => hatchling);
  await writer.save('animal', hatchlings, { isCreateOnly: true });
  await writer.save(
    'egg',
    hatches.map(({ egg, hatchling }) => ({
      ...egg,
      state: 'hatched' as const,
      hatchedAnimalId: hatchling.id,
    })),
  );
  return hatchlings.map(({ id }) => id);
}

export function getInheritedSpecies(
  dam: Row<'animal'> | null,
): Pick<Row<'animal'>, 'speciesName' | 'scientificName' | 'taxonId'> {
  return {
    speciesName: dam?.speciesName ?? '',
    scientificName: dam?.scientificName ?? null,
    taxonId: dam?.taxonId ?? null,
  };
}

function requireViableEgg(clutch: ClutchDetail, eggId: string): Egg {
  const egg = clutch.eggs.find(({ id }) => id === eggId);
  if (!egg) throw new MissingRecordError('egg', eggId);
  if (isViable(egg)) return egg;
  const reason = egg.state === 'hatched' ? 'alreadyHatched' : 'notViable';
  throw new RuleError(`breeding.errors.${reason}`, { label: egg.label });
}
