import type { Species } from '../animals/animal-queries';
import { findGeneTable } from '../genetics/species-tables';
import { getMatchKey } from './animal-index';
import type { ImportSource } from './import-setup';

export type SpeciesLinker = (speciesName: string, scientificName: string | null) => Species;

/** Links a name to a species of the collection or of the gene tables, without the network. */
export function createSpeciesLinker(collection: Species[], source: ImportSource): SpeciesLinker {
  const cache = new Map<string, Species>();

  function linkSpecies(text: string, scientificName: string | null): Species {
    const known = findKnownSpecies(collection, text, scientificName);
    // MorphMarket's categories are plural, as in "Bearded Dragons".
    const speciesName = source === 'morphMarket' ? text.replace(/([^su])s$/, '$1') : text;
    return (
      known ?? { speciesName: speciesName || (scientificName ?? ''), scientificName, taxonId: null }
    );
  }

  return (speciesName, scientificName) => {
    const key = `${speciesName}\n${scientificName}`;
    const species = cache.get(key) ?? linkSpecies(speciesName, scientificName);
    cache.set(key, species);
    return species;
  };
}

function findKnownSpecies(
  collection: Species[],
  text: string,
  scientificName: string | null,
): Species | null {
  const table = findGeneTable({ speciesName: text, scientificName });
  const tableSpecies = (table ? table.commonNames : []).map((speciesName) => ({
    speciesName,
    scientificName: table?.scientificName ?? null,
    taxonId: table?.taxonId ?? null,
  }));
  const key = getMatchKey(text || scientificName);
  const matches = [...collection, ...tableSpecies].filter((species) => {
    const nameKey = getMatchKey(species.speciesName);
    const scientificKey = getMatchKey(species.scientificName);
    if (scientificName && scientificKey !== getMatchKey(scientificName)) return false;
    return key !== '' && [nameKey, `${nameKey}s`, scientificKey].includes(key);
  });
  return matches.find((species) => species.taxonId) ?? matches[0] ?? null;
}
