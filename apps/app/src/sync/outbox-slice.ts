import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestFailure } from '../session/http-client.ts';
import type { Command } from './command.ts';

interface OutboxState {
  /** A copy of the stored commands, oldest first. */
  commands: Command[];
  /** Commands whose form still waits for the outcome and will show it. */
  awaitedIds: string[];
  /** Why the sender has backed off. */
  sendFailure: RequestFailure | null;
}

const initialState: OutboxState = { commands: [], awaitedIds: [], sendFailure: null };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    setCommands: (state, { payload }: PayloadAction<Command[]>) => ({
      ...state,
      commands: payload,
    }),
    addAwaitedId(state, { payload }: PayloadAction<string>) {
      state.awaitedIds.push(payload);
    },
    removeAwaitedId(state, { payload }: PayloadAction<string>) {
      state.awaitedIds = state.awaitedIds.filter((id) => id !== payload);
    },
    setSendFailure(state, { payload }: PayloadAction<RequestFailure | null>) {
      state.sendFailure = payload;
    },
  },
});

/** Selects the commands that the user is told about, by status. */
export const selectListedCommands = createSelector(
  (state: { outbox: OutboxState }) => state.outbox,
  ({ commands, awaitedIds }) => {
    const listed = commands.filter(({ id }) => !awaitedIds.includes(id));
    return {
      pending: listed.filter(({ status }) => status === 'pending'),
      refused: listed.filter(({ status }) => status === 'refused'),
      conflicted: listed.filter(({ status }) => status === 'conflicted'),
    };
  },
);
