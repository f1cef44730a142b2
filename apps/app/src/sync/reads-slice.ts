import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Topic } from '@sis/contract/route';
import type { ReadCall } from './read-call.ts';

/** A mounted `useQuery`. */
interface OpenRead {
  call: ReadCall;
  /** The navigation key of its screen. Undefined outside a screen. */
  screenKey: string | undefined;
  /** When the saved response was fetched that it shows until the store has a result. */
  savedAt: number | undefined;
}

interface ReadsState {
  openReadsById: Record<string, OpenRead>;
  reconnectCount: number;
  /** `all` counts the invalidations that name no topic. */
  invalidationCounts: Partial<Record<Topic | 'all', number>>;
}

const initialState: ReadsState = { openReadsById: {}, reconnectCount: 0, invalidationCounts: {} };

export const readsSlice = createSlice({
  name: 'reads',
  initialState,
  reducers: {
    openRead(state, { payload }: PayloadAction<{ id: string; read: OpenRead }>) {
      state.openReadsById[payload.id] = payload.read;
    },
    closeRead(state, { payload: id }: PayloadAction<string>) {
      delete state.openReadsById[id];
    },
    countReconnect(state) {
      state.reconnectCount += 1;
    },
    countInvalidation(
      { invalidationCounts },
      { payload }: PayloadAction<readonly Topic[] | undefined>,
    ) {
      for (const key of payload ?? (['all'] as const)) {
        invalidationCounts[key] = (invalidationCounts[key] ?? 0) + 1;
      }
    },
  },
  selectors: {
    selectInvalidationCount: ({ invalidationCounts }, topics: readonly Topic[]): number =>
      topics.reduce(
        (sum, topic) => sum + (invalidationCounts[topic] ?? 0),
        invalidationCounts.all ?? 0,
      ),
  },
});
