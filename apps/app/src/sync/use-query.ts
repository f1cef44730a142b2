import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { copyWithStructuralSharing, skipToken } from '@reduxjs/toolkit/query/react';
import type { Input, Output, Route, Topic } from '@sis/contract/route';
import { use, useCallback, useEffect, useId } from 'react';
import type { RequestFailure } from '../session/http-client.ts';
import { api, fetchIntoCache, invalidateTopics, type ReadResult } from './api.ts';
import { useProfileSync, useStoreSelector } from './profile-sync.ts';
import { createReadCall, type ReadCall, useReadCall } from './read-call.ts';
import { readsSlice } from './reads-slice.ts';
import { useSavedResponse } from './use-saved-response.ts';

export interface Query<Data> {
  /** The saved response until a fresh one arrives. It belongs to the current input. */
  data: Data | undefined;
  /** Why there is no `data`. `Screen` reports a failure to refresh data that is shown. */
  error: RequestFailure | undefined;
  /** Null while the request is skipped. */
  call: ReadCall | null;
  refetch: () => unknown;
}

/** What a fresh response shares with the saved one keeps its identity, and is not rendered again. */
const shareEqualParts = weakMapMemoize(copyWithStructuralSharing<unknown>);

/** Tells the offline banner and the outbox that the current screen shows `call`. */
function useOpenRead(call: ReadCall | null, savedAt: number | undefined): void {
  const { store } = useProfileSync();
  const id = useId();
  const screenKey = use(NavigationRouteContext)?.key;

  useEffect(() => {
    if (!call) {
      return;
    }
    const read = { call, screenKey, savedAt };
    store.dispatch(readsSlice.actions.openRead({ id, read }));
    return () => void store.dispatch(readsSlice.actions.closeRead(id));
  }, [call, id, savedAt, screenKey, store]);
}

/** Reads a GET route and keeps the result fresh. A null `input` skips the request. */
export function useQuery<R extends Route & { method: 'GET' }>(
  route: R,
  input: Input<R> | null,
): Query<Output<R>> {
  const { store } = useProfileSync();
  const navigation = use(NavigationContext);
  const call = useReadCall(route, input);
  const saved = useSavedResponse(call);
  const { data, error } = api.useReadQuery(call ?? skipToken, {
    // Selecting no request status means that a refetch of unchanged data renders nothing.
    selectFromResult(read) {
      const result: ReadResult = read.currentData ?? saved ?? {};
      const failure = (read.error as RequestFailure | undefined) ?? result.failure;
      return result.body === undefined
        ? { data: undefined, error: failure }
        : { data: shareEqualParts(saved?.body, result.body), error: undefined };
    },
  });
  useOpenRead(call, saved?.fetchedAt);

  const refetch = useCallback(async () => {
    if (call) {
      const options = { subscribe: false, forceRefetch: true };
      await store.dispatch(api.endpoints.read.initiate(call, options));
    }
  }, [call, store]);

  useEffect(() => navigation?.addListener('focus', refetch), [navigation, refetch]);

  return { data: data as Output<R> | undefined, error, call, refetch };
}

/** True while a request of `query` is running or about to start. */
export function useIsFetching(query: Query<unknown> | undefined): boolean {
  const call = query?.call ?? skipToken;
  const read = api.endpoints.read.useQueryState(call, {
    selectFromResult: ({ isFetching, isUninitialized }) => ({
      isPending: isFetching || isUninitialized,
    }),
  });
  return call !== skipToken && read.isPending;
}

/** Returns a function that refetches the open reads of `topics`, or all, and waits for them. */
export function useRefetchTopics(): (topics?: readonly Topic[]) => Promise<void> {
  const { store } = useProfileSync();
  return useCallback(
    async (topics) => {
      store.dispatch(invalidateTopics(topics));
      await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    },
    [store],
  );
}

type FetchQuery = <R extends Route & { method: 'GET' }>(
  route: R,
  input: Input<R>,
) => Promise<Output<R>>;

/**
 * Returns a function that reads a route from the server and saves the response for use offline. It
 * rejects with a `RequestFailure`. Its identity changes on reconnect, so an effect that prefetches
 * with it runs again.
 */
export function useFetchQuery(): FetchQuery {
  const sync = useProfileSync();
  const reconnectCount = useStoreSelector((state) => state.reads.reconnectCount);
  return useCallback<FetchQuery>(
    async (route, input) => {
      const { body } = await fetchIntoCache(sync, createReadCall(route, input));
      return body as never;
    },
    // oxlint-disable-next-line react/exhaustive-deps -- `reconnectCount` renews the identity.
    [sync, reconnectCount],
  );
}
