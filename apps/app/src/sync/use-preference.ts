import { PREFERENCE_PREFIX } from './drafts.ts';
import { useDraft } from './use-draft.ts';

/** Remembers a choice of this profile on this device, such as the selected child. */
export function usePreference(key: string): [string | undefined, (value: string) => void] {
  const { value, save } = useDraft<string>(PREFERENCE_PREFIX + key);
  return [value, save];
}
