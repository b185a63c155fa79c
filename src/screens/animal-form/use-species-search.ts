import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchTaxa } from '@/api/generated/sdk.gen';
import { loadCollectionSpecies, type Species } from '@/domain/animals/animal-queries';
import { useAccount } from '@/hooks/use-account';
import { useRecordQuery } from '@/hooks/use-record-query';
import { createSearchMatcher } from '@/utils/text';

const MIN_QUERY_LENGTH = 2;
const MAX_MATCH_COUNT = 8;

interface SpeciesSearch {
  collectionSpecies: Species[];
  /** The server's matches that the collection does not have. */
  catalogueSpecies: Species[];
  isCatalogueUnavailable: boolean;
}

export function useSpeciesSearch(query: string): SpeciesSearch {
  const { client } = useAccount();
  const { data: keptSpecies = [] } = useRecordQuery(loadCollectionSpecies);
  const q = query.trim();
  const isSearchable = q.length >= MIN_QUERY_LENGTH;
  const { data: taxa = [], isError } = useQuery({
    queryKey: ['taxa', q],
    queryFn: async ({ signal }) => (await searchTaxa({ client, query: { q }, signal })).data,
    enabled: isSearchable,
    placeholderData: keepPreviousData,
  });

  const matchesQuery = createSearchMatcher(q);
  const collectionSpecies = keptSpecies
    .filter(({ speciesName, scientificName }) => matchesQuery(speciesName, scientificName))
    .slice(0, MAX_MATCH_COUNT);
  const listedTaxonIds = new Set(collectionSpecies.map(({ taxonId }) => taxonId));
  const newTaxa = taxa.filter(({ taxonId }) => !listedTaxonIds.has(taxonId));

  return {
    collectionSpecies,
    catalogueSpecies: isSearchable ? newTaxa.slice(0, MAX_MATCH_COUNT) : [],
    isCatalogueUnavailable: isError,
  };
}
