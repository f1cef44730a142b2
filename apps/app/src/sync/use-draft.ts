import { useMemo } from 'react';
import type { Draft } from '../ui/form.tsx';
import { showErrorToast } from '../ui/toast.tsx';
import { draftsSlice } from './drafts.ts';
import { useProfileSync, useStoreSelector } from './profile-sync.ts';

/** Keeps unsent input of this profile under `key`, across restarts. The value must survive JSON. */
export function useDraft<Value>(key: string): Draft<Value> {
  const { store, draftRecords } = useProfileSync();
  const json = useStoreSelector((state) => state.drafts[key]);
  const actions = useMemo(
    () => ({
      save(value: Value): void {
        store.dispatch(draftsSlice.actions.setDraft({ key, json: JSON.stringify(value) }));
        draftRecords.saveRecord(key, value).catch(showErrorToast);
      },
      discard(): void {
        store.dispatch(draftsSlice.actions.setDraft({ key, json: undefined }));
        draftRecords.removeRecord(key).catch(showErrorToast);
      },
    }),
    [draftRecords, key, store],
  );
  return useMemo(
    () => ({ value: json === undefined ? undefined : JSON.parse(json), ...actions }),
    [actions, json],
  );
}
