import type { CalendarDate } from '@/utils/calendar-date';

import { getAnimalEnclosure } from '../animals/animal-caption';
import { compareByName, type AnimalSummary } from '../animals/animal-queries';
import { compareEnclosures } from '../enclosures/enclosure-label';

/** Which active animals a batch covers. */
export type BatchScope =
  | { type: 'due' }
  | { type: 'all' }
  | { type: 'rack'; rackName: string }
  | { type: 'selection'; animalIds: string[] };

type ScopedAnimal = AnimalSummary & { nextFeedingOn?: CalendarDate | null };

/** The scope that a route's params name, or `null` when they name none. */
export function toBatchScope(params: {
  animalIds?: string[];
  rackName?: string;
}): BatchScope | null {
  if (params.animalIds) return { type: 'selection', animalIds: params.animalIds };
  return params.rackName ? { type: 'rack', rackName: params.rackName } : null;
}

export function filterByScope<Animal extends ScopedAnimal>(
  animals: Animal[],
  scope: BatchScope,
  today: CalendarDate,
): Animal[] {
  switch (scope.type) {
    case 'all':
      return animals;
    case 'due':
      return animals.filter(({ nextFeedingOn }) => nextFeedingOn && nextFeedingOn <= today);
    case 'rack':
      return animals.filter(({ rackName }) => rackName === scope.rackName);
    case 'selection': {
      const animalIds = new Set(scope.animalIds);
      return animals.filter(({ id }) => animalIds.has(id));
    }
  }
}

/** One scope for each rack that holds one of `animals`, in their order. */
export function getRackScopes(animals: AnimalSummary[]): BatchScope[] {
  const rackNames = new Set(animals.flatMap(({ rackName }) => rackName ?? []));
  return [...rackNames].map((rackName) => ({ type: 'rack', rackName }));
}

/** The order in which a keeper walks the room: by rack, then enclosure, then name. */
export function compareByRack(left: AnimalSummary, right: AnimalSummary): number {
  return (
    compareEnclosures(getAnimalEnclosure(left), getAnimalEnclosure(right)) ||
    compareByName(left, right)
  );
}
