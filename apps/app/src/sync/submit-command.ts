import { createTimestamp } from './command-age.ts';
import { type Command, isOverlaid } from './command.ts';
import { outboxSlice } from './outbox-slice.ts';
import type { ProfileSync } from './profile-sync.ts';
import { listOpenReads } from './refresh-reads.ts';
import type { ProfileStore } from './store.ts';

export type SubmitOutcome = 'sent' | 'pending';

/** Resolves to the command once it is no longer overlaid or `timeoutMs` has passed. */
function waitForOutcome(
  store: ProfileStore,
  commandId: string,
  timeoutMs: number,
): Promise<Command | undefined> {
  const findCommand = (): Command | undefined =>
    store.getState().outbox.commands.find(({ id }) => id === commandId);

  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = store.subscribe(() => {
      const command = findCommand();
      if (!command || !isOverlaid(command)) {
        finishWaiting();
      }
    });
    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(findCommand());
    }
  });
}

/**
 * Stores a command, starts the sender and waits up to `timeoutMs` for the outcome. A refusal within
 * that time is thrown and leaves no record, because the form still holds the input.
 */
export async function submitCommand(
  { store, outbox, sender }: ProfileSync,
  { id, route, input, summary }: Pick<Command, 'id' | 'route' | 'input' | 'summary'>,
  timeoutMs: number,
): Promise<SubmitOutcome> {
  const { method, path, topics } = route;
  store.dispatch(outboxSlice.actions.addAwaitedId(id));
  try {
    await outbox.appendCommand({
      id,
      route: { method, path, topics },
      input,
      summary,
      madeAt: createTimestamp(),
      affectedReads: listOpenReads(store, topics),
      status: 'pending',
      conflicts: [],
    });
    void sender.sendCommands();

    const command = await waitForOutcome(store, id, timeoutMs);
    if (command?.refusal) {
      await outbox.removeCommand(id);
      throw command.refusal;
    }
    return command?.status === 'pending' ? 'pending' : 'sent';
  } finally {
    store.dispatch(outboxSlice.actions.removeAwaitedId(id));
  }
}
