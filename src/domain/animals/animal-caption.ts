import { joinCaption } from '@/utils/text';

import { getEnclosureLabel, type EnclosureName } from '../enclosures/enclosure-label';
import type { AnimalSummary } from './animal-queries';

export function getAnimalEnclosure(animal: AnimalSummary): EnclosureName {
  return { name: animal.enclosureName, rackName: animal.rackName };
}

/** The line below an animal's name in a row: "Pastel het Clown · Rack A, Tub 3". */
export function describeAnimal(animal: AnimalSummary): string {
  return joinCaption(
    animal.morph || animal.speciesName,
    getEnclosureLabel(getAnimalEnclosure(animal)),
  );
}
