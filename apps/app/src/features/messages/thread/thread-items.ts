import type { Message } from '@sis/contract/messages';
import type { IsoDate } from '@sis/rules/dates';
import { MINUTE_MS } from '@sis/rules/durations';
import type { UnsentMessage } from '../unsent-messages.ts';

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

export interface ThreadItem {
  message: Message;
  unsent?: UnsentMessage;
  startsDay: boolean;
  /** The first of one sender's consecutive messages. */
  startsRun: boolean;
}

interface ThreadContent {
  messages: Message[];
  unsentMessages: UnsentMessage[];
  user: { id: string; displayName: string };
  getDate: (instant: string) => IsoDate;
}

/** Lists delivered messages, then unsent ones. One whose reply was lost counts as delivered. */
export function buildThreadItems({
  messages,
  unsentMessages,
  user,
  getDate,
}: ThreadContent): ThreadItem[] {
  const unsentEntries = unsentMessages
    .filter((unsent) => !messages.some(({ id }) => id === unsent.id))
    .map((unsent) => ({
      unsent,
      message: {
        id: unsent.id,
        body: unsent.body,
        senderId: user.id,
        senderName: user.displayName,
        createdAt: new Date(unsent.writtenAt).toISOString(),
      },
    }));
  const entries = [...messages.map((message) => ({ message })), ...unsentEntries];
  const dates = entries.map(({ message }) => getDate(message.createdAt));

  return entries.map((entry, index) => {
    const { senderId, createdAt } = entry.message;
    const previous = entries[index - 1]?.message;
    const startsDay = dates[index] !== dates[index - 1];
    const continuesRun =
      previous?.senderId === senderId &&
      Date.parse(createdAt) - Date.parse(previous.createdAt) < MAX_RUN_GAP_MS;
    return { ...entry, startsDay, startsRun: startsDay || !continuesRun };
  });
}
