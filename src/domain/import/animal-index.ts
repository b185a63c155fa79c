import { validate as isUuid } from 'uuid';

import type { Row } from '@/database/record-types';
import { normalizeSearchText } from '@/utils/text';

import { toHalfWidth } from './sheet';

export type IndexedAnimal = Pick<Row<'animal'>, 'id' | 'name' | 'sex'> & {
  referenceCode?: string | null;
};

/** Equal for texts that differ only in case, accents or spacing. */
export function getMatchKey(text: string | null | undefined): string {
  if (!text) return '';
  // Most text is ASCII, and Unicode normalization is a native call on Hermes.
  const folded = /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : normalizeSearchText(toHalfWidth(text));
  return folded.replace(/\s+/g, ' ').trim();
}

/** Finds animals by what a spreadsheet calls them. */
export class AnimalIndex<Animal extends IndexedAnimal> {
  private readonly animalsByKey = new Map<string, Animal[]>();

  constructor(animals: readonly Animal[]) {
    for (const animal of animals) {
      this.add(`id:${animal.id}`, animal);
      this.add(`name:${getMatchKey(animal.name)}`, animal);
      if (animal.referenceCode) this.add(`id:${getMatchKey(animal.referenceCode)}`, animal);
    }
  }

  /** `id` is a record id or the keeper's own code. */
  findById(id: string | null | undefined): Animal[] {
    return this.animalsByKey.get(`id:${getMatchKey(id)}`) ?? [];
  }

  findByName(name: string | null): Animal[] {
    return this.animalsByKey.get(`name:${getMatchKey(name)}`) ?? [];
  }

  /** The candidates for a row's ID and name. People also type an ID where a name is asked for. */
  find(id: string | null, name: string | null): Animal[] {
    const idMatches = this.findById(id);
    if (idMatches.length === 1) return idMatches;
    if (idMatches.length > 1) {
      const matches = idMatches.filter((animal) => getMatchKey(animal.name) === getMatchKey(name));
      return matches.length > 0 ? matches : idMatches;
    }
    const nameMatches = this.findByName(name);
    const codeMatches = this.findById(name);
    const matches =
      codeMatches.length > 0 ? [...new Set([...nameMatches, ...codeMatches])] : nameMatches;
    // An animal that has another code is a namesake.
    return id && !isUuid(id) ? matches.filter((animal) => !animal.referenceCode) : matches;
  }

  private add(key: string, animal: Animal): void {
    const animals = this.animalsByKey.get(key);
    if (animals) animals.push(animal);
    else this.animalsByKey.set(key, [animal]);
  }
}
