import { skipToken } from '@reduxjs/toolkit/query';
import { buildRequest } from '@sis/contract/request';
import type { Input, Output, Route, Topic } from '@sis/contract/route';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { RequestFailure } from '../session/http-client.ts';
import { api, invalidateTopics } from './api.ts';

export interface Query<Data> {
  /** Belongs to the current input; never to the previous one. */
  data: Data | undefined;
  error: RequestFailure | undefined;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Reads a GET route and keeps the result fresh. A null `input` skips the request. */
export function useQuery<R extends Route & { method: 'GET' }>(
  route: R,
  input: Input<R> | null,
): Query<Output<R>> {
  const call = input ? { request: buildRequest(route, input), topics: route.topics } : skipToken;
  const { currentData, error, isFetching, refetch } = api.useReadQuery(call);
  return {
    data: currentData as Output<R> | undefined,
    error: error as RequestFailure | undefined,
    isFetching,
    refetch,
  };
}

/** Returns a function that refetches the open reads of `topics`, or all, and waits for them. */
export function useRefetchTopics(): (topics?: readonly Topic[]) => Promise<void> {
  const dispatch = useDispatch<ThunkDispatch<never, unknown, UnknownAction>>();
  return useCallback(
    async (topics) => {
      dispatch(invalidateTopics(topics));
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    },
    [dispatch],
  );
}

type FetchQuery = <R extends Route & { method: 'GET' }>(
  route: R,
  input: Input<R>,
) => Promise<Output<R>>;

/** Returns a function that reads a route once and caches it, such as for later use offline. */
export function useFetchQuery(): FetchQuery {
  const dispatch = useDispatch<ThunkDispatch<never, unknown, UnknownAction>>();
  return useCallback<FetchQuery>(
    (route, input) => {
      const call = { request: buildRequest(route, input), topics: route.topics };
      const options = { subscribe: false, forceRefetch: true };
      return dispatch(api.endpoints.read.initiate(call, options)).unwrap() as Promise<never>;
    },
    [dispatch],
  );
}
