import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { HttpRequest } from '@sis/contract/request';
import type { Topic } from '@sis/contract/route';
import type { RequestFailure, SendRequest } from '../session/http-client.ts';

export interface StoreServices {
  /** Sends a request as the store's profile. */
  sendRequest: SendRequest;
}

interface ApiCall {
  request: HttpRequest;
  topics: readonly Topic[];
  headers?: Record<string, string>;
}

const TOPIC_TAG = 'topic';

function toTags(topics: readonly Topic[]): { type: typeof TOPIC_TAG; id: Topic }[] {
  return topics.map((id) => ({ type: TOPIC_TAG, id }));
}

const baseQuery: BaseQueryFn<ApiCall, unknown, RequestFailure> = async (
  { request, headers },
  { extra },
) => {
  try {
    return { data: await (extra as StoreServices).sendRequest(request, headers) };
  } catch (failure) {
    return { error: failure as RequestFailure };
  }
};

/** Two generic endpoints serve every route of the contract; `useQuery` and `useMutation` type them. */
export const api = createApi({
  baseQuery,
  tagTypes: [TOPIC_TAG],
  refetchOnMountOrArgChange: true,
  endpoints: (builder) => ({
    read: builder.query<unknown, ApiCall>({
      query: (call) => call,
      providesTags: (_result, _error, { topics }) => toTags(topics),
    }),
    write: builder.mutation<unknown, ApiCall>({
      query: (call) => call,
      invalidatesTags: (_result, _error, { topics }) => toTags(topics),
    }),
  }),
});

/** Returns the action that refetches the open reads of `topics`, or all of them. */
export function invalidateTopics(
  topics?: readonly Topic[],
): ReturnType<typeof api.util.invalidateTags> {
  return api.util.invalidateTags(topics ? toTags(topics) : [TOPIC_TAG]);
}
