import type { queuedCommandOutput } from '@sis/contract/commands';
import { getRouteKey, type Input, type Route } from '@sis/contract/route';
import { shallowEqual } from 'react-redux';
import { usePlatform } from '../platform/platform.ts';
import { useSession } from '../session/session-context.ts';
import { type CommandSummary, isOverlaid } from './command.ts';
import { useProfileSync, useStoreSelector } from './profile-sync.ts';
import { submitCommand, type SubmitOutcome } from './submit-command.ts';

const OUTCOME_TIMEOUT_MS = 1200;

type QueuedRoute = Route & { isCommand: true; output: typeof queuedCommandOutput };

/**
 * Returns a function that submits a command. It resolves to `sent` once the server has it, or to
 * `pending` if it waits on the device, and rejects with a `RequestFailure` if it is refused at once
 * or cannot be stored.
 */
export function useQueuedCommand<R extends QueuedRoute>(
  route: R,
): (input: Input<R>, summary: CommandSummary) => Promise<SubmitOutcome> {
  const sync = useProfileSync();
  const { isOffline } = useSession();
  const { createId } = usePlatform();
  return (input, summary) => {
    const timeoutMs = isOffline.getValue() ? 0 : OUTCOME_TIMEOUT_MS;
    return submitCommand(sync, { id: createId(), route, input, summary }, timeoutMs);
  };
}

/**
 * Lists the inputs of unconfirmed commands of `route`, oldest first, to lay over server data. That
 * data can already hold an input's effect, so applying an input twice must change nothing.
 */
export function usePendingInputs<R extends QueuedRoute>(route: R): Input<R>[] {
  const routeKey = getRouteKey(route);
  return useStoreSelector(
    (state) =>
      state.outbox.commands
        .filter((command) => isOverlaid(command) && getRouteKey(command.route) === routeKey)
        .map(({ input }) => input as Input<R>),
    shallowEqual,
  );
}
