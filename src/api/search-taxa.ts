import type { ApiClient } from './api-client';
import { searchTaxa as requestTaxa } from './generated/sdk.gen';
import type { Taxon } from './generated/types.gen';

/** Species that match `text`. Throws `ApiError` when offline; the form then takes free text. */
export async function searchTaxa(
  client: ApiClient,
  text: string,
  signal?: AbortSignal,
): Promise<Taxon[]> {
  const query = text.trim();
  if (query === '') return [];
  return (await requestTaxa({ client, query: { q: query }, signal })).data;
}
