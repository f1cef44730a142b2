import type { Message, MessagePage } from '@sis/contract/messages';
import { createObservable } from '../../../session/observable.ts';

const EARLIEST_STAMP = new Date(0).toISOString();

type FetchPage = (range: { before: string } | { after: string }) => Promise<MessagePage>;

interface ThreadState {
  /** Oldest first. */
  messages: Message[];
  hasOlder: boolean;
}

/** The loaded messages of one conversation: fetched pages and live messages, each once. */
export class ThreadStore {
  readonly state = createObservable<ThreadState>({ messages: [], hasOlder: false });
  readonly #fetchPage: FetchPage;
  /** No message up to this stamp is missing. Only fetches advance it: a live one may follow a gap. */
  #cursor: string | undefined;

  constructor(fetchPage: FetchPage) {
    this.#fetchPage = fetchPage;
  }

  addLiveMessage(message: Message): void {
    if (!this.state.getValue().messages.some(({ id }) => id === message.id)) {
      this.#mergeRange([message]);
    }
  }

  /** Merges the newest page, then fetches any gap between the cursor and that page. */
  async applyLatestPage({ messages, hasMore }: MessagePage): Promise<void> {
    const cursor = this.#cursor;
    this.#mergeRange(messages, cursor === undefined ? hasMore : undefined);
    const mayHaveGap =
      cursor !== undefined && hasMore && messages.every(({ createdAt }) => createdAt > cursor);
    if (mayHaveGap) {
      await this.fetchMissedMessages();
    } else {
      this.#advanceCursor(messages);
    }
  }

  async fetchMissedMessages(): Promise<void> {
    let hasMore = true;
    while (hasMore && this.#cursor !== undefined) {
      const page = await this.#fetchPage({ after: this.#cursor });
      this.#mergeRange(page.messages);
      this.#advanceCursor(page.messages);
      hasMore = page.hasMore;
    }
  }

  async fetchOlderMessages(): Promise<void> {
    const {
      messages: [oldest],
      hasOlder,
    } = this.state.getValue();
    if (hasOlder && oldest) {
      const page = await this.#fetchPage({ before: oldest.createdAt });
      this.#mergeRange(page.messages, page.hasMore);
    }
  }

  #advanceCursor(messages: Message[]): void {
    const stamp = messages.at(-1)?.createdAt ?? EARLIEST_STAMP;
    if (this.#cursor === undefined || stamp > this.#cursor) {
      this.#cursor = stamp;
    }
  }

  /** `range` is contiguous, so it replaces whatever was loaded between its first and last stamp. */
  #mergeRange(range: Message[], hasOlder = this.state.getValue().hasOlder): void {
    const { messages } = this.state.getValue();
    const firstStamp = range[0]?.createdAt ?? EARLIEST_STAMP;
    const lastStamp = range.at(-1)?.createdAt ?? EARLIEST_STAMP;
    this.state.setValue({
      hasOlder,
      messages: [
        ...messages.filter(({ createdAt }) => createdAt < firstStamp),
        ...range,
        ...messages.filter(({ createdAt }) => createdAt > lastStamp),
      ],
    });
  }
}
