import type { Session } from '../session/session.ts';
import { openCommandRecords } from './command.ts';
import { openDraftRecords, PREFERENCE_PREFIX } from './drafts.ts';

/** Counts what sign-out would delete, in all of the account's profiles and from all tabs. */
export async function countUnsentWork(
  session: Session,
): Promise<{ commandCount: number; draftCount: number }> {
  const state = session.getState();
  let commandCount = 0;
  let draftCount = 0;
  for (const profileId of state.status === 'signedIn' ? state.knownProfileIds : []) {
    const commands = Object.values(await openCommandRecords(session, profileId).readAll());
    const draftKeys = Object.keys(await openDraftRecords(session, profileId).readAll());
    commandCount += commands.filter(({ status }) => ['pending', 'refused'].includes(status)).length;
    draftCount += draftKeys.filter((key) => !key.startsWith(PREFERENCE_PREFIX)).length;
  }
  return { commandCount, draftCount };
}
