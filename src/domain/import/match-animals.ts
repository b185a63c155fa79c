import type { Row } from '@/database/record-types';

import { AnimalIndex, getMatchKey } from './animal-index';
import type { AnimalDraft } from './read-animal';

/**
 * The drafts that are in the collection already. Each stored animal matches one row at most, and a
 * row that only resembles a stored animal or an earlier row gets an issue.
 */
export function findExistingDrafts(
  drafts: readonly AnimalDraft[],
  stored: readonly Row<'animal'>[],
): Set<AnimalDraft> {
  reportRepeats(drafts);
  const draftIds = new Set(drafts.map(({ animal }) => animal.id));
  const storedIds = new Set(stored.map(({ id }) => id));
  const index = new AnimalIndex(stored.filter(({ id }) => !draftIds.has(id)));
  const claimedIds = new Set<string>();
  const isUnclaimed = ({ id }: { id: string }): boolean => !claimedIds.has(id);

  const existing = new Set(
    drafts.filter(({ animal }) => {
      if (storedIds.has(animal.id)) return true;
      const match = index
        .findByName(animal.name)
        .find((other) => isUnclaimed(other) && isSameAnimal(animal, other));
      if (match) claimedIds.add(match.id);
      return match !== undefined;
    }),
  );

  for (const draft of drafts) {
    if (existing.has(draft) || draft.reader.recordId) continue;
    const { animal, reader } = draft;
    const isNamesake = (other: Row<'animal'>): boolean =>
      isUnclaimed(other) && !(animal.referenceCode && other.referenceCode);
    if (index.findById(animal.referenceCode).length > 0) {
      reader.report('codeInUse', 'referenceCode');
    } else if (index.findByName(animal.name).some(isNamesake)) {
      reader.report('nameInUse', 'name', animal.name);
    }
  }
  return existing;
}

/** For two animals of one name: equal codes, or else no detail that both have and that differs. */
function isSameAnimal(animal: AnimalDraft['animal'], other: Row<'animal'>): boolean {
  if (animal.referenceCode && other.referenceCode) {
    return getMatchKey(animal.referenceCode) === getMatchKey(other.referenceCode);
  }
  const isSameTaxon = Boolean(animal.taxonId) && animal.taxonId === other.taxonId;
  const precisions = [animal.hatchDatePrecision, other.hatchDatePrecision];
  const monthLength = precisions.includes('month') ? 'YYYY-MM'.length : undefined;
  const dateLength = precisions.includes('year') ? 'YYYY'.length : monthLength;
  return (
    (isSameTaxon || isCompatible(animal.speciesName, other.speciesName)) &&
    isCompatible(animal.morph, other.morph) &&
    isCompatible(animal.hatchDate?.slice(0, dateLength), other.hatchDate?.slice(0, dateLength)) &&
    (animal.sex === other.sex || animal.sex === 'unknown' || other.sex === 'unknown')
  );
}

function isCompatible(left: string | null | undefined, right: string | null | undefined): boolean {
  return !left || !right || getMatchKey(left) === getMatchKey(right);
}

function reportRepeats(drafts: readonly AnimalDraft[]): void {
  const rowNumbers = new Map<string, number>();
  for (const { animal, reader } of drafts) {
    const code = reader.recordId ? animal.id : animal.referenceCode;
    const key = code ? `id:${getMatchKey(code)}` : `name:${getMatchKey(animal.name)}`;
    const firstRowNumber = rowNumbers.get(key);
    if (firstRowNumber === undefined) rowNumbers.set(key, reader.rowNumber);
    else if (code) reader.report('repeatedId', 'recordId', String(firstRowNumber));
    else if (animal.name) reader.report('repeatedName', 'name', String(firstRowNumber));
  }
}
