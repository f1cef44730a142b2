import { useEffect, useState } from 'react';
import { getReadSelector } from './api.ts';
import { useProfileSync } from './profile-sync.ts';
import type { CachedResponse } from './read-cache.ts';
import type { ReadCall } from './read-call.ts';

/** Reads the response to `call` from the device's storage, unless the store has a result first. */
export function useSavedResponse(call: ReadCall | null): CachedResponse | undefined {
  const { cache, store } = useProfileSync();
  const [saved, setSaved] = useState<{ call: ReadCall; response: CachedResponse }>();

  useEffect(() => {
    if (!call) {
      return;
    }
    let isCurrent = true;
    const isNeeded = (): boolean => isCurrent && !getReadSelector(call)(store.getState()).data;
    if (isNeeded()) {
      void cache.readResponse(call).then((response) => {
        if (response && isNeeded()) {
          setSaved({ call, response });
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [cache, call, store]);

  return saved?.call === call ? saved.response : undefined;
}
