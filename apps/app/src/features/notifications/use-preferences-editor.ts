import {
  type NotificationPreferences,
  setNotificationPreferences,
} from '@sis/contract/notifications';
import { useState } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { useRefetchTopics } from '../../sync/use-query.ts';
import { showErrorToast } from '../../ui/toast.tsx';

type ChangePreferences = (changes: Partial<NotificationPreferences>) => Promise<void>;

/** Shows each change at once and saves changes in order. One that fails is reported and undone. */
export function usePreferencesEditor(
  stored: NotificationPreferences,
): [NotificationPreferences, ChangePreferences] {
  const { tabs } = usePlatform();
  const { mutate } = useMutation(setNotificationPreferences);
  const refetchTopics = useRefetchTopics();
  const [unsaved, setUnsaved] = useState<NotificationPreferences>();
  const preferences = unsaved ?? stored;

  const changePreferences: ChangePreferences = async (changes) => {
    const edited = { ...preferences, ...changes };
    setUnsaved(edited);
    try {
      await tabs.runExclusive('notification-preferences', () => mutate(edited));
      await refetchTopics(setNotificationPreferences.topics);
    } catch (error) {
      showErrorToast(error);
    }
    setUnsaved((latest) => (latest === edited ? undefined : latest));
  };
  return [preferences, changePreferences];
}
