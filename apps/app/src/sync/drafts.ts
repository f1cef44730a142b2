import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../session/session.ts';
import {
  createVersionedRecords,
  type Migration,
  type VersionedRecords,
} from './versioned-records.ts';

/** Marks the drafts that hold a preference and no work. */
export const PREFERENCE_PREFIX = 'preference:';

/** Append one whenever a release changes the values of a form that keeps a draft. */
const DRAFT_MIGRATIONS: Migration[] = [];

export function openDraftRecords(session: Session, profileId: string): VersionedRecords<unknown> {
  return createVersionedRecords(session.openStorage('drafts', profileId), DRAFT_MIGRATIONS);
}

/** JSON text by draft key. The store would freeze objects that a form still mutates. */
type DraftsState = Record<string, string | undefined>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as DraftsState,
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ key: string; json: string | undefined }>) {
      state[payload.key] = payload.json;
    },
  },
});
