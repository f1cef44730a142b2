import { type Message, sendMessage } from '@sis/contract/messages';
import { buildRequest } from '@sis/contract/request';
import type { Output } from '@sis/contract/route';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { usePlatform } from '../../platform/platform.ts';
import { isRefusal, type RequestFailure } from '../../session/http-client.ts';
import { createObservable } from '../../session/observable.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { draftsSlice } from '../../sync/drafts.ts';
import { useProfileSync, useStoreSelector } from '../../sync/profile-sync.ts';
import { useDraft } from '../../sync/use-draft.ts';
import { useRefetchTopics } from '../../sync/use-query.ts';
import type { Draft } from '../../ui/form.tsx';
import { showErrorToast } from '../../ui/toast.tsx';

/** Stored among the drafts, one record each, from before its first attempt until it is delivered. */
interface StoredMessage {
  id: string;
  conversationId: string;
  body: string;
  /** Epoch milliseconds by the device's clock. */
  writtenAt: number;
}

export interface UnsentMessage extends StoredMessage {
  isSending: boolean;
}

export interface MessageSender {
  submitMessage: (body: string) => void;
  retryMessage: (message: StoredMessage) => void;
  discardMessage: (message: StoredMessage) => void;
}

/** Not stored, so after a restart every unsent message offers a retry. */
const sendingIds = createObservable<string[]>([]);

/** Messages leave one at a time, so that they arrive in the order in which they were written. */
let queueTail = Promise.resolve();

function enqueueDelivery(messageId: string, deliver: () => Promise<void>): void {
  sendingIds.setValue([...sendingIds.getValue(), messageId]);
  queueTail = queueTail
    .then(deliver)
    .catch((failure: RequestFailure) => {
      // The bubble reports every failure; a refusal also needs its reason.
      if (isRefusal(failure)) {
        showErrorToast(failure);
      }
    })
    .finally(() => sendingIds.setValue(sendingIds.getValue().filter((id) => id !== messageId)));
}

function getKeyPrefix(conversationId: string): string {
  return `unsent-message:${conversationId}:`;
}

export function useMessageDraft(conversationId: string): Draft<string> {
  return useDraft(`message:${conversationId}`);
}

export function useUnsentMessages(conversationId: string): UnsentMessage[] {
  const ids = useSyncExternalStore(sendingIds.subscribe, sendingIds.getValue);
  const keyPrefix = getKeyPrefix(conversationId);
  const records = useStoreSelector(
    ({ drafts }) =>
      Object.entries(drafts).flatMap(([key, json]) =>
        json && key.startsWith(keyPrefix) ? [json] : [],
      ),
    shallowEqual,
  );
  return useMemo(
    () =>
      records
        .map((json) => JSON.parse(json) as StoredMessage)
        .map((message) => ({ ...message, isSending: ids.includes(message.id) }))
        .sort((first, second) => first.writtenAt - second.writtenAt),
    [ids, records],
  );
}

export function useMessageSender(
  conversationId: string,
  onDelivered: (message: Message) => void,
): MessageSender {
  const { store, draftRecords, sendRequest } = useProfileSync();
  const { createId } = usePlatform();
  const { user } = useProfile();
  const refetchTopics = useRefetchTopics();
  const keyPrefix = getKeyPrefix(conversationId);

  const discardMessage = useCallback(
    ({ id }: StoredMessage) => {
      store.dispatch(draftsSlice.actions.setDraft({ key: keyPrefix + id, json: undefined }));
      draftRecords.removeRecord(keyPrefix + id).catch(showErrorToast);
    },
    [draftRecords, keyPrefix, store],
  );

  async function deliverMessage(message: StoredMessage): Promise<void> {
    const input = { conversationId, messageId: message.id, body: message.body };
    const delivered = await sendRequest<Output<typeof sendMessage>>({
      ...buildRequest(sendMessage, input),
      isIdempotent: true,
    });
    onDelivered({ ...delivered, senderName: user.displayName });
    discardMessage(message);
    void refetchTopics(sendMessage.topics);
  }

  function submitMessage(body: string): void {
    const message = { id: createId(), conversationId, body, writtenAt: Date.now() };
    const key = keyPrefix + message.id;
    const saving = draftRecords.saveRecord(key, message).catch(showErrorToast);
    enqueueDelivery(message.id, () => saving.then(() => deliverMessage(message)));
    store.dispatch(draftsSlice.actions.setDraft({ key, json: JSON.stringify(message) }));
  }

  return {
    submitMessage,
    discardMessage,
    retryMessage: (message) => enqueueDelivery(message.id, () => deliverMessage(message)),
  };
}
