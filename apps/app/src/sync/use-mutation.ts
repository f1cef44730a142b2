import { buildRequest } from '@sis/contract/request';
import { HEADERS, type Input, type Output, type Route } from '@sis/contract/route';
import { useCallback, useRef } from 'react';
import { usePlatform } from '../platform/platform.ts';
import { api } from './api.ts';

interface Mutation<R extends Route> {
  /** Rejects with a `RequestFailure`. */
  mutate: (input: Input<R>) => Promise<Output<R>>;
  isPending: boolean;
}

/**
 * Writes through a route that needs a connection, then refetches the reads of its topics. For a
 * command, repeating the same input after a failure reuses its id, so it takes effect once.
 */
export function useMutation<R extends Route>(route: R): Mutation<R> {
  const { createId } = usePlatform();
  const [write, { isLoading }] = api.useWriteMutation();
  const unconfirmedCommandIds = useRef(new Map<string, string>());

  const mutate = useCallback(
    async (input: Input<R>) => {
      const inputKey = JSON.stringify(input);
      const commandId = unconfirmedCommandIds.current.get(inputKey) ?? createId();
      unconfirmedCommandIds.current.set(inputKey, commandId);

      const headers = route.isCommand ? { [HEADERS.commandId]: commandId } : undefined;
      const output = await write({
        request: { ...buildRequest(route, input), isIdempotent: route.isCommand },
        topics: route.topics,
        headers,
      }).unwrap();
      unconfirmedCommandIds.current.delete(inputKey);
      return output as Output<R>;
    },
    [createId, route, write],
  );
  return { mutate, isPending: isLoading };
}
