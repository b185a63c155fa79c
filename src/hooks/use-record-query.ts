import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId, useState } from 'react';

import type { Page } from '@/database/page';
import type { Database } from '@/database/tables';

import { useAccount } from './use-account';

// A loader is a module-level function. Its identity and its JSON arguments are the cache key.
// It returns `null`, never `undefined`, for a record that does not exist.

export interface RecordQuery<Data> {
  /** `undefined` until the first result. */
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** A read that follows every write. A screen that is not focused catches up when it returns. */
export function useRecordQuery<Data, Arguments extends unknown[]>(
  loader: (database: Database, ...loaderArguments: Arguments) => Promise<Data>,
  ...loaderArguments: Arguments
): RecordQuery<Data> {
  const { id, database } = useAccount().queries.getLoaderState(loader);
  const { data, isError, refetch } = useQuery({
    queryKey: useQueryKey(id, loaderArguments),
    queryFn: () => loader(database, ...loaderArguments),
    enabled: useIsQueryEnabled(),
    placeholderData: keepPreviousData,
  });
  return { data, isError, refetch };
}

/** Like `useRecordQuery`, for a long list. Pass `loadNextPage` to the list's `onEndReached`. */
export function usePagedRecordQuery<Item, Cursor, Arguments extends unknown[]>(
  loader: (
    database: Database,
    cursor: Cursor | null,
    ...loaderArguments: Arguments
  ) => Promise<Page<Item, Cursor>>,
  ...loaderArguments: Arguments
): RecordQuery<Item[]> & { loadNextPage(): void } {
  const { id, database } = useAccount().queries.getLoaderState(loader);
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: useQueryKey(id, loaderArguments),
    queryFn: ({ pageParam }) => loader(database, pageParam as Cursor | null, ...loaderArguments),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page: Page<Item, Cursor>) => page.nextCursor,
    select: flattenPages,
    enabled: useIsQueryEnabled(),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { data, isError, refetch, loadNextPage };
}

/** A fresh read that later writes do not change, for the initial values of a form. */
export function useSnapshotQuery<Data, Arguments extends unknown[]>(
  loader: (database: Database, ...loaderArguments: Arguments) => Promise<Data>,
  ...loaderArguments: Arguments
): RecordQuery<Data> {
  const { store } = useAccount();
  const { data, isError, refetch } = useQuery({
    queryKey: ['snapshot', useId(), loaderArguments],
    queryFn: () => loader(store.database, ...loaderArguments),
    gcTime: 0,
  });
  return { data, isError, refetch };
}

/**
 * After a write, the previous result stays cached for the components that already show it. One that
 * mounts meanwhile gets its own cache entry, so that its initial state never comes from that result.
 */
function useQueryKey(loaderId: number, loaderArguments: unknown[]): unknown[] {
  const { client } = useAccount().queries;
  const componentId = useId();
  const sharedKey = [loaderId, loaderArguments];
  const [wasStaleOnMount] = useState(() => client.getQueryState(sharedKey)?.isInvalidated);
  return wasStaleOnMount ? [...sharedKey, componentId] : sharedKey;
}

/** A screen that mounts without focus, such as one below a linked sheet, still loads once. */
function useIsQueryEnabled(): (query: { state: { data: unknown } }) => boolean {
  const isFocused = useIsFocused();
  return ({ state }) => isFocused || state.data === undefined;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item, unknown>, unknown>): Item[] {
  return pages.flatMap((page) => page.items);
}
