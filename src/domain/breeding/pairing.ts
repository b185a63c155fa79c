import { loadRow } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';
import { toCalendarDate, type CalendarDate } from '@/utils/calendar-date';
import { normalizeSearchText } from '@/utils/text';

import { RuleError } from '../rule-error';

type Mate = Pick<Row<'animal'>, 'name' | 'sex' | 'speciesName' | 'taxonId'>;

/** A reason to check a pairing. None of them prevents saving. */
export type PairingWarning =
  | { kind: 'recordedAsMale' | 'recordedAsFemale'; name: string }
  | { kind: 'differentSpecies'; femaleSpecies: string; maleSpecies: string };

export async function loadPairingWarnings(
  database: Database,
  femaleId: string | null,
  maleId: string | null,
): Promise<PairingWarning[]> {
  const female = femaleId === null ? null : await loadRow(database, 'animal', femaleId);
  const male = maleId === null ? null : await loadRow(database, 'animal', maleId);
  const warnings: PairingWarning[] = [];

  if (female?.sex === 'male') warnings.push({ kind: 'recordedAsMale', name: female.name });
  if (male?.sex === 'female') warnings.push({ kind: 'recordedAsFemale', name: male.name });
  if (female && male && isDifferentSpecies(female, male)) {
    warnings.push({
      kind: 'differentSpecies',
      femaleSpecies: female.speciesName,
      maleSpecies: male.speciesName,
    });
  }
  return warnings;
}

function isDifferentSpecies(female: Mate, male: Mate): boolean {
  if (female.speciesName === '' || male.speciesName === '') return false;
  if (female.taxonId && male.taxonId) return female.taxonId !== male.taxonId;
  return normalizeSearchText(female.speciesName) !== normalizeSearchText(male.speciesName);
}

export function assertDistinctMates(
  femaleId: string,
  maleId: string | null,
  fieldName: string,
): void {
  if (femaleId === maleId) throw new RuleError('breeding.errors.ownMate', {}, fieldName);
}

export function assertNotFuture(writer: RecordWriter, day: CalendarDate, fieldName: string): void {
  if (day > toCalendarDate(writer.now)) {
    throw new RuleError('common.validation.future', {}, fieldName);
  }
}
