import type { Database } from '@/database/tables';
import type { TemperatureUnit } from '@/utils/temperature-unit';
import { createSearchMatcher } from '@/utils/text';

import {
  compareByName,
  selectAnimalSummaries,
  type AnimalSummary,
} from '../animals/animal-queries';
import { compareEnclosures } from './enclosure-label';
import { selectStatusRows, toStatus, type EnclosureStatus } from './enclosure-status';

export interface EnclosureOverview extends EnclosureStatus {
  /** The active animals housed there, by name. */
  animals: AnimalSummary[];
}

export interface EnclosureScope {
  id?: string;
  rackName?: string;
}

/** The enclosures in `scope`, all by default, in rack order. */
export async function loadEnclosureOverviews(
  database: Database,
  unit: TemperatureUnit,
  { id, rackName }: EnclosureScope = {},
): Promise<EnclosureOverview[]> {
  let enclosureQuery = selectStatusRows(database);
  let animalQuery = selectAnimalSummaries(database).where('animal.status', '=', 'active');
  if (id !== undefined) {
    enclosureQuery = enclosureQuery.where('enclosure.id', '=', id);
    animalQuery = animalQuery.where('animal.enclosureId', '=', id);
  }
  if (rackName !== undefined) {
    enclosureQuery = enclosureQuery.where('enclosure.rackName', '=', rackName);
    animalQuery = animalQuery.where('enclosure.rackName', '=', rackName);
  }

  const overviewsById = new Map<string | null, EnclosureOverview>();
  for (const row of await enclosureQuery.execute()) {
    overviewsById.set(row.id, { ...toStatus(row, unit), animals: [] });
  }
  for (const animal of await animalQuery.execute()) {
    overviewsById.get(animal.enclosureId)?.animals.push(animal);
  }
  const overviews = [...overviewsById.values()];
  for (const { animals } of overviews) animals.sort(compareByName);
  return overviews.sort(compareEnclosures);
}

export async function loadEnclosureOverview(
  database: Database,
  unit: TemperatureUnit,
  id: string,
): Promise<EnclosureOverview | null> {
  const [overview] = await loadEnclosureOverviews(database, unit, { id });
  return overview ?? null;
}

/** A rack's slots. A rack exists only through them, so one without any is not found. */
export async function loadRack(
  database: Database,
  unit: TemperatureUnit,
  rackName: string,
): Promise<EnclosureOverview[] | null> {
  const slots = await loadEnclosureOverviews(database, unit, { rackName });
  return slots.length > 0 ? slots : null;
}

/** Matches an enclosure's name, its rack, and its animals' names and IDs. */
export function searchEnclosures(
  enclosures: EnclosureOverview[],
  query: string,
): EnclosureOverview[] {
  const matchesQuery = createSearchMatcher(query);
  return enclosures.filter(({ name, rackName, animals }) =>
    matchesQuery(
      name,
      rackName,
      ...animals.flatMap((animal) => [animal.name, animal.referenceCode]),
    ),
  );
}

/** Keeps the order of `enclosures`. Those outside a rack have the key `null`. */
export function groupByRack(
  enclosures: EnclosureOverview[],
): Map<string | null, EnclosureOverview[]> {
  const racks = new Map<string | null, EnclosureOverview[]>();
  for (const enclosure of enclosures) {
    const slots = racks.get(enclosure.rackName);
    if (slots) slots.push(enclosure);
    else racks.set(enclosure.rackName, [enclosure]);
  }
  return racks;
}
