import type { Conflict } from '@sis/contract/commands';
import { buildRequest } from '@sis/contract/request';
import { HEADERS } from '@sis/contract/route';
import type { Tabs } from '../platform/tabs/types.ts';
import { isRefusal, type RequestFailure, type SendRequest } from '../session/http-client.ts';
import { computeAgeMs, createTimestamp } from './command-age.ts';
import type { Command } from './command.ts';
import { outboxSlice } from './outbox-slice.ts';
import type { OutboxStorage } from './outbox-storage.ts';
import { refreshAffectedReads } from './refresh-reads.ts';
import type { ProfileStore } from './store.ts';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface OutboxSenderOptions {
  profileId: string;
  outbox: OutboxStorage;
  store: ProfileStore;
  tabs: Tabs;
  /** Sends a request as `profileId`. */
  sendRequest: SendRequest;
}

/** Sends one profile's commands in order. A lock lets one tab send at a time. */
export class OutboxSender {
  readonly #options: OutboxSenderOptions;
  #isStopped = true;
  #isWaitingForLock = false;
  #backoffMs = MIN_BACKOFF_MS;
  #retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: OutboxSenderOptions) {
    this.#options = options;
  }

  /** Never rejects: a failure goes to the store and schedules a retry. */
  async sendCommands(): Promise<void> {
    const { tabs, profileId, store } = this.#options;
    if (this.#isWaitingForLock) {
      return;
    }
    this.#isWaitingForLock = true;
    try {
      await tabs.runExclusive(`outbox-sender/${profileId}`, () => {
        this.#isWaitingForLock = false;
        return this.#drainOutbox();
      });
      this.#backoffMs = MIN_BACKOFF_MS;
      store.dispatch(outboxSlice.actions.setSendFailure(null));
    } catch (failure) {
      store.dispatch(outboxSlice.actions.setSendFailure(failure as RequestFailure));
      this.#scheduleRetry();
    }
  }

  start(): void {
    this.#isStopped = false;
    void this.sendCommands();
  }

  stop(): void {
    this.#isStopped = true;
    clearTimeout(this.#retryTimer);
  }

  #scheduleRetry(): void {
    clearTimeout(this.#retryTimer);
    if (!this.#isStopped) {
      const delayMs = this.#backoffMs * (1 + Math.random());
      this.#retryTimer = setTimeout(() => void this.sendCommands(), delayMs);
      this.#backoffMs = Math.min(this.#backoffMs * 2, MAX_BACKOFF_MS);
    }
  }

  async #drainOutbox(): Promise<void> {
    const { outbox } = this.#options;
    while (!this.#isStopped) {
      // Another tab may have added, sent or discarded a command since the last iteration.
      const commands = await outbox.loadCommands();
      const nextCommand = commands.find(({ status }) => status === 'pending');
      if (!nextCommand) {
        await this.#completeCommands(commands.filter(({ status }) => status === 'accepted'));
        return;
      }
      await outbox.updateCommand(await this.#sendCommand(nextCommand));
    }
  }

  /** Returns `command` with its outcome. Rejects if it must be sent again. */
  async #sendCommand(command: Command): Promise<Command> {
    try {
      const { conflicts } = await this.#options.sendRequest<{ conflicts: Conflict[] }>(
        buildRequest(command.route, command.input),
        {
          [HEADERS.commandId]: command.id,
          [HEADERS.commandAge]: String(computeAgeMs(command.madeAt, createTimestamp())),
        },
      );
      return { ...command, status: 'accepted', conflicts };
    } catch (error) {
      const failure = error as RequestFailure;
      if (!isRefusal(failure)) {
        throw failure;
      }
      return { ...command, status: 'refused', refusal: failure };
    }
  }

  async #completeCommands(acceptedCommands: Command[]): Promise<void> {
    const { outbox, store } = this.#options;
    await refreshAffectedReads(store, acceptedCommands);
    for (const command of acceptedCommands) {
      if (command.conflicts.length > 0) {
        await outbox.updateCommand({ ...command, status: 'conflicted' });
      } else {
        await outbox.removeCommand(command.id);
      }
    }
  }
}
