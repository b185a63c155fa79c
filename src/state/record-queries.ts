import { QueryClient, type Query } from '@tanstack/react-query';

import { createObservedDatabase } from '@/database/observed-database';
import type { RecordStore } from '@/database/record-store';
import type { Database, TableName } from '@/database/tables';

import { shareRows } from './share-rows';

interface LoaderState {
  id: number;
  database: Database;
  /** The identifiers in all SQL that the loader has run. */
  identifiers: Set<string>;
}

/** The cache of one account's reads. A write refreshes the reads of the tables it changed. */
export interface RecordQueries {
  client: QueryClient;
  /** The cache id of a loader function, and the database that it must read from. */
  getLoaderState(loader: object): LoaderState;
}

export function createRecordQueries(store: RecordStore): RecordQueries {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: shareRows,
      },
    },
  });
  const loaderStates = new Map<object, LoaderState>();

  function getLoaderState(loader: object): LoaderState {
    const existingState = loaderStates.get(loader);
    if (existingState) return existingState;

    const identifiers = new Set<string>();
    const database = createObservedDatabase(store.database, identifiers);
    const state = { id: loaderStates.size, database, identifiers };
    loaderStates.set(loader, state);
    return state;
  }

  async function refreshQueries(changedTables: ReadonlySet<TableName>): Promise<void> {
    const staleLoaderIds = new Set<unknown>();
    for (const { id, identifiers } of loaderStates.values()) {
      if ([...changedTables].some((table) => identifiers.has(table))) staleLoaderIds.add(id);
    }
    const predicate = (query: Query): boolean => staleLoaderIds.has(query.queryKey[0]);

    // A screen that opens later must not start from a stale result.
    client.removeQueries({ predicate: (query) => predicate(query) && !query.getObserversCount() });
    // Invalidation alone would keep a first read that began before the write.
    await client.cancelQueries({ predicate });
    await client.invalidateQueries({ predicate });
  }

  store.subscribe((changedTables) => void refreshQueries(changedTables));
  return { client, getLoaderState };
}
