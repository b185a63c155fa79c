import type { RecordData } from '@/database/record-types';

import type { Cell } from './sheet';

type Sex = RecordData<'animal'>['sex'];

/** A parser for the comma-separated spellings of each value. It ignores case and separators. */
function createChoiceParser<Value extends string>(
  spellings: [Value, string][],
): (cell: Cell) => Value | null {
  const values = new Map(
    spellings.flatMap(([value, list]) => list.split(', ').map((text) => [getKey(text), value])),
  );
  return (cell) => values.get(getKey(String(cell))) ?? null;
}

function getKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s_'’\ufe0e\ufe0f-]/g, '')
    .replace(/,/g, '.');
}

/** The trade counts males, females and unsexed animals: `1.0`, `0.1`, `0.0.1`. */
export const parseSex = createChoiceParser<Sex>([
  ['male', 'm, male, boy, ♂, 1.0, 1.00, 1.0.0'],
  ['female', 'f, female, girl, ♀, 0.1, .1, 0.10, 0.1.0'],
  ['unknown', 'u, unsexed, not sexed, undetermined, unsure, 0.0.1'],
]);

/**
 * A spreadsheet program stores the trade's `1.0` as the number 1. Beside other whole numbers, 1 is
 * the keeper's own code and could mean either sex.
 */
export function isTradeNotation(sexCells: readonly Cell[]): boolean {
  return sexCells.every((cell) => String(cell) === '1' || !/^\d+$/.test(String(cell)));
}

export const parseStatus = createChoiceParser<RecordData<'animal'>['status']>([
  [
    'active',
    'active, alive, current, available, for sale, not for sale, nfs, breeder, breeding, on hold, ' +
      'reserved, holdback, keeper, pet, loaned, on loan, quarantine, grow out',
  ],
  ['sold', 'sold'],
  ['archived', 'archived, deleted, inactive, rehomed, gifted, traded'],
  ['deceased', 'deceased, dead, died, passed, passed away, rip'],
]);

export const parseFeedingResult = createChoiceParser<RecordData<'feeding'>['accepted']>([
  ['eaten', 'eaten, ate, accepted, fed, took, taken, yes, y, true, 1, ok, ✓, ✔, ✅'],
  [
    'refused',
    "refused, refusal, rejected, not eaten, didn't eat, did not eat, no, n, false, 0, ✗, ❌",
  ],
  ['regurgitated', 'regurgitated, regurgitation, regurge, regurg'],
]);
