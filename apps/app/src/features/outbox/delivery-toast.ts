import { useEffect } from 'react';
import { useProfileSync } from '../../sync/profile-sync.ts';
import { showToast } from '../../ui/toast.tsx';
import { useOutboxTexts } from './texts.ts';

/** Confirms that the last of the commands that were shown as pending has reached the server. */
export function DeliveryToast(): null {
  const t = useOutboxTexts();
  const { store } = useProfileSync();

  useEffect(() => {
    let previousCommands = store.getState().outbox.commands;
    return store.subscribe(() => {
      const { commands, awaitedIds } = store.getState().outbox;
      const pendingIds = previousCommands
        .filter(({ id, status }) => status === 'pending' && !awaitedIds.includes(id))
        .map(({ id }) => id);
      previousCommands = commands;
      const areAllAccepted = commands.every(
        ({ status, conflicts }) => status === 'accepted' && conflicts.length === 0,
      );
      if (areAllAccepted && commands.some(({ id }) => pendingIds.includes(id))) {
        showToast(t('delivered'));
      }
    });
  }, [store, t]);

  return null;
}
