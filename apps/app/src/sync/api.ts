import { type Dispatch, weakMapMemoize } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Topic } from '@sis/contract/route';
import {
  type ClientRequest,
  isRefusal,
  type RequestFailure,
  type SendRequest,
} from '../session/http-client.ts';
import type { CachedResponse, ReadCache } from './read-cache.ts';
import type { ReadCall } from './read-call.ts';
import { readsSlice } from './reads-slice.ts';

export interface StoreServices {
  /** Sends a request as the store's profile. */
  sendRequest: SendRequest;
  cache: ReadCache;
}

/** A fresh response, a cached one with the failure that it stands in for, or only a refusal. */
export interface ReadResult extends Partial<CachedResponse> {
  failure?: RequestFailure;
}

interface WriteCall {
  request: ClientRequest;
  topics: readonly Topic[];
  headers?: Record<string, string>;
}

const TOPIC_TAG = 'topic';

function toTags(topics: readonly Topic[]): { type: typeof TOPIC_TAG; id: Topic }[] {
  return topics.map((id) => ({ type: TOPIC_TAG, id }));
}

/** Requests `call` and saves the response. A refusal deletes the saved response. */
export async function fetchIntoCache(
  { sendRequest, cache }: StoreServices,
  call: ReadCall,
): Promise<CachedResponse> {
  const updateCache = cache.beginUpdate(call);
  try {
    const body = await sendRequest({ method: 'GET', url: call.url });
    const response = { body, fetchedAt: Date.now() };
    await updateCache(response);
    return response;
  } catch (failure) {
    if (isRefusal(failure as RequestFailure)) {
      await updateCache(null);
    }
    throw failure;
  }
}

function getInvalidationCount(state: unknown, { topics }: ReadCall): number {
  const { selectInvalidationCount } = readsSlice.selectors;
  return selectInvalidationCount(state as Parameters<typeof selectInvalidationCount>[0], topics);
}

/** Generic endpoints serve every route of the contract; `useQuery` and `useMutation` type them. */
export const api = createApi({
  baseQuery: fakeBaseQuery<RequestFailure>(),
  tagTypes: [TOPIC_TAG],
  refetchOnMountOrArgChange: true,
  // By default one slow request would hold back every refetch.
  invalidationBehavior: 'immediately',
  endpoints: (builder) => ({
    read: builder.query<ReadResult, ReadCall>({
      async queryFn(call, { extra }) {
        const services = extra as StoreServices;
        try {
          return { data: await fetchIntoCache(services, call) };
        } catch (error) {
          const failure = error as RequestFailure;
          if (isRefusal(failure)) {
            // As an `error`, it would leave the previous data in the store.
            return { data: { failure } };
          }
          const cached = await services.cache.readResponse(call);
          return cached ? { data: { ...cached, failure } } : { error: failure };
        }
      },
      // RTK Query ignores an invalidation of a running read, which may have read the older state.
      async onQueryStarted(call, lifecycle): Promise<void> {
        const { dispatch, queryFulfilled } = lifecycle;
        const countAtStart = getInvalidationCount(lifecycle.getState(), call);
        await Promise.allSettled([queryFulfilled]);
        if (getInvalidationCount(lifecycle.getState(), call) !== countAtStart) {
          await dispatch(api.util.getRunningQueryThunk('read', call));
          void dispatch(
            api.endpoints.read.initiate(call, { subscribe: false, forceRefetch: true }),
          );
        }
      },
      providesTags: (_result, _error, { topics }) => [TOPIC_TAG, ...toTags(topics)],
    }),
    write: builder.mutation<unknown, WriteCall>({
      async queryFn({ request, headers, topics }, { dispatch, extra }) {
        try {
          return { data: await (extra as StoreServices).sendRequest(request, headers) };
        } catch (failure) {
          return { error: failure as RequestFailure };
        } finally {
          dispatch(readsSlice.actions.countInvalidation(topics));
        }
      },
      invalidatesTags: (_result, _error, { topics }) => toTags(topics),
    }),
  }),
});

export const getReadSelector = weakMapMemoize((call: ReadCall) => api.endpoints.read.select(call));

/** Returns the thunk that refetches the open reads of `topics`, or all of them. */
export function invalidateTopics(topics?: readonly Topic[]): (dispatch: Dispatch) => void {
  return (dispatch) => {
    dispatch(readsSlice.actions.countInvalidation(topics));
    dispatch(api.util.invalidateTags(topics ? toTags(topics) : [TOPIC_TAG]));
  };
}
