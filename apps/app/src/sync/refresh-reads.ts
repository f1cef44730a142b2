import type { Topic } from '@sis/contract/route';
import { isRefusal } from '../session/http-client.ts';
import { api } from './api.ts';
import type { Command } from './command.ts';
import { getCacheKey, type ReadCall } from './read-call.ts';
import type { ProfileStore } from './store.ts';

function removeDuplicates(calls: ReadCall[]): ReadCall[] {
  return [...new Map(calls.map((call) => [getCacheKey(call), call])).values()];
}

export function listOpenReads(store: ProfileStore, topics: readonly Topic[]): ReadCall[] {
  const calls = Object.values(store.getState().reads.openReadsById).map(({ call }) => call);
  return removeDuplicates(
    calls.filter((call) => call.topics.some((topic) => topics.includes(topic))),
  );
}

async function refreshRead({ dispatch }: ProfileStore, call: ReadCall): Promise<void> {
  // A request that is already running may have read the state before the command.
  await dispatch(api.util.getRunningQueryThunk('read', call));
  const options = { subscribe: false, forceRefetch: true };
  const { failure } = await dispatch(api.endpoints.read.initiate(call, options)).unwrap();
  if (failure && !isRefusal(failure)) {
    throw failure;
  }
}

/**
 * Puts the results of `commands` in the cache: it refetches the reads of their topics that are open
 * now or were open when they were made. Rejects with a `RequestFailure` if one stays outdated.
 */
export async function refreshAffectedReads(
  store: ProfileStore,
  commands: Command[],
): Promise<void> {
  const calls = commands.flatMap(({ route, affectedReads }) => [
    ...affectedReads,
    ...listOpenReads(store, route.topics),
  ]);
  await Promise.all(removeDuplicates(calls).map((call) => refreshRead(store, call)));
}
