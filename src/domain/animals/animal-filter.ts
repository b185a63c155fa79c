import { createSearchMatcher } from '@/utils/text';

import { compareEnclosures } from '../enclosures/enclosure-label';
import { getAnimalEnclosure } from './animal-caption';
import type { AnimalGridItem } from './animal-queries';

export const ANIMAL_SORTS = ['name', 'enclosure', 'lastAte', 'newest'] as const;
export type AnimalSort = (typeof ANIMAL_SORTS)[number];

/** `null` matches every value. */
export interface AnimalFilter {
  query: string;
  status: AnimalGridItem['status'] | null;
  sex: AnimalGridItem['sex'] | null;
  speciesName: string | null;
  rackName: string | null;
  enclosureId: string | null;
}

export const DEFAULT_ANIMAL_FILTER: AnimalFilter = {
  query: '',
  status: 'active',
  sex: null,
  speciesName: null,
  rackName: null,
  enclosureId: null,
};

const EXACT_FIELDS = ['status', 'sex', 'speciesName', 'rackName', 'enclosureId'] as const;

export function filterAnimals(animals: AnimalGridItem[], filter: AnimalFilter): AnimalGridItem[] {
  const matchesQuery = createSearchMatcher(filter.query);
  const fields = EXACT_FIELDS.filter((field) => filter[field] !== null);

  return animals.filter(
    (animal) =>
      fields.every((field) => animal[field] === filter[field]) &&
      matchesQuery(
        animal.name,
        animal.speciesName,
        animal.morph,
        animal.referenceCode,
        animal.enclosureName,
        animal.rackName,
        ...(animal.genes ?? []).map((gene) => gene.name),
      ),
  );
}

type Comparator = (left: AnimalGridItem, right: AnimalGridItem) => number;

function compareInstants(left: string | null, right: string | null): number {
  return (left ? Date.parse(left) : 0) - (right ? Date.parse(right) : 0);
}

const COMPARATORS: Record<AnimalSort, Comparator> = {
  name: () => 0,
  enclosure: (left, right) =>
    compareEnclosures(getAnimalEnclosure(left), getAnimalEnclosure(right)),
  lastAte: (left, right) => compareInstants(left.lastAteAt, right.lastAteAt),
  newest: (left, right) => compareInstants(right.createdAt, left.createdAt),
};

/** `animals` must be in name order, which ties keep. */
export function sortAnimals(animals: AnimalGridItem[], sort: AnimalSort): AnimalGridItem[] {
  return [...animals].sort(COMPARATORS[sort]);
}
