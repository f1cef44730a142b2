import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Input, Output, Route, Topic } from '@sis/contract/route';
import { use, useCallback, useEffect, useId } from 'react';
import type { RequestFailure } from '../session/http-client.ts';
import { api, fetchIntoCache, invalidateTopics, type ReadResult } from './api.ts';
import { useProfileSync, useStoreSelector } from './profile-sync.ts';
import { createReadCall, type ReadCall, useReadCall } from './read-call.ts';
import { readsSlice } from './reads-slice.ts';

export interface Query<Data> {
  /** The saved response until a fresh one arrives. It belongs to the current input. */
  data: Data | undefined;
  /** Why there is no `data`. `Screen` reports a failure to refresh data that is shown. */
  error: RequestFailure | undefined;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Tells the offline banner and the outbox that the current screen shows `result`. */
function useOpenRead(call: ReadCall | null, { fetchedAt, failure }: ReadResult): void {
  const { store } = useProfileSync();
  const id = useId();
  const screenKey = use(NavigationRouteContext)?.key;
  const hasServerError = fetchedAt !== undefined && failure !== undefined && failure.status !== 0;

  useEffect(() => {
    if (!call) {
      return;
    }
    const read = { call, screenKey, fetchedAt, hasServerError };
    store.dispatch(readsSlice.actions.openRead({ id, read }));
    return () => void store.dispatch(readsSlice.actions.closeRead(id));
  }, [call, fetchedAt, hasServerError, id, screenKey, store]);
}

/** Reads a GET route and keeps the result fresh. A null `input` skips the request. */
export function useQuery<R extends Route & { method: 'GET' }>(
  route: R,
  input: Input<R> | null,
): Query<Output<R>> {
  const { store } = useProfileSync();
  const navigation = use(NavigationContext);
  const call = useReadCall(route, input);
  const live = api.useReadQuery(call ?? skipToken);
  const cached = api.useReadCachedQuery(call && !live.currentData ? call : skipToken);
  const result = live.currentData ?? cached.currentData ?? {};
  const failure = (live.error as RequestFailure | undefined) ?? result.failure;
  useOpenRead(call, { ...result, failure });

  const refetch = useCallback(async () => {
    if (call) {
      const options = { subscribe: false, forceRefetch: true };
      await store.dispatch(api.endpoints.read.initiate(call, options));
    }
  }, [call, store]);

  useEffect(() => navigation?.addListener('focus', refetch), [navigation, refetch]);

  return {
    data: result.body as Output<R> | undefined,
    error: result.body === undefined ? failure : undefined,
    isFetching: live.isFetching,
    refetch,
  };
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
