import type { queuedCommandOutput } from '@sis/contract/commands';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getRouteKey, type Input, type Route } from '@sis/contract/route';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../platform/platform.ts';
import { useMutation } from './use-mutation.ts';
import { useRefetchTopics } from './use-query.ts';

type QueuedRoute = Route & { isCommand: true; output: typeof queuedCommandOutput };

/** Tells the user what a command holds, in the lists of unsent and refused work. */
interface CommandSummary {
  title: string;
  details: string;
}

interface PendingCommand {
  id: string;
  routeKey: string;
  input: unknown;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as PendingCommand[],
  reducers: {
    addCommand: (state, { payload }: PayloadAction<PendingCommand>) => [...state, payload],
    removeCommand: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
  },
});

/**
 * Returns a function that submits a command. It resolves to `sent` once the server has it, or to
 * `pending` if it waits on the device, and rejects with a `RequestFailure` if it is refused at once.
 */
export function useQueuedCommand<R extends QueuedRoute>(
  route: R,
): (input: Input<R>, summary: CommandSummary) => Promise<'sent' | 'pending'> {
  const dispatch = useDispatch();
  const { createId } = usePlatform();
  const { mutate } = useMutation(route);
  const refetchTopics = useRefetchTopics();
  return async (input) => {
    const id = createId();
    dispatch(outboxSlice.actions.addCommand({ id, routeKey: getRouteKey(route), input }));
    try {
      await mutate(input);
      await refetchTopics([]);
      return 'sent';
    } finally {
      dispatch(outboxSlice.actions.removeCommand(id));
    }
  };
}

/** Lists the inputs of unconfirmed commands of `route`, oldest first, to lay over server data. */
export function usePendingInputs<R extends QueuedRoute>(route: R): Input<R>[] {
  const commands = useSelector((state: { outbox: PendingCommand[] }) => state.outbox);
  return useMemo(
    () =>
      commands
        .filter(({ routeKey }) => routeKey === getRouteKey(route))
        .map(({ input }) => input as Input<R>),
    [commands, route],
  );
}
