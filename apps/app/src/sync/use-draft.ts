import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Draft } from '../ui/form.tsx';

/** JSON text by draft key. */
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

/** Keeps unsent input of this profile under `key`. The value must survive JSON. */
export function useDraft<Value>(key: string): Draft<Value> {
  const dispatch = useDispatch();
  const json = useSelector((state: { drafts: DraftsState }) => state.drafts[key]);
  return useMemo(
    () => ({
      value: json === undefined ? undefined : JSON.parse(json),
      save: (value) => dispatch(draftsSlice.actions.setDraft({ key, json: JSON.stringify(value) })),
      discard: () => dispatch(draftsSlice.actions.setDraft({ key, json: undefined })),
    }),
    [dispatch, json, key],
  );
}
