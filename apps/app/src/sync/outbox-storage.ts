import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { Tabs } from '../platform/tabs/types.ts';
import { type Command, isOverlaid } from './command.ts';
import { outboxSlice } from './outbox-slice.ts';
import { refreshAffectedReads } from './refresh-reads.ts';
import type { ProfileStore } from './store.ts';
import type { VersionedRecords } from './versioned-records.ts';

interface OutboxStorageOptions {
  profileId: string;
  records: VersionedRecords<Command>;
  store: ProfileStore;
  tabs: Tabs;
}

/** The commands of one profile. A change reaches storage first, then the store and other tabs. */
export class OutboxStorage {
  readonly #options: OutboxStorageOptions;
  /** Commands that another tab completed and whose result this tab has not fetched yet. */
  #retainedCommands: Command[] = [];
  #storedCommands: Command[] = [];

  constructor(options: OutboxStorageOptions) {
    this.#options = options;
  }

  /** Copies the stored commands to the store and returns them, oldest first. */
  loadCommands(): Promise<Command[]> {
    return this.#runExclusive(() => this.#readCommands());
  }

  appendCommand(command: Omit<Command, 'sequenceNumber'>): Promise<void> {
    return this.#applyChange(command.id, async () => {
      const lastCommand = (await this.#readCommands()).at(-1);
      const sequenceNumber = (lastCommand?.sequenceNumber ?? 0) + 1;
      await this.#options.records.saveRecord(command.id, { ...command, sequenceNumber });
    });
  }

  updateCommand(command: Command): Promise<void> {
    return this.#applyChange(command.id, () =>
      this.#options.records.saveRecord(command.id, command),
    );
  }

  removeCommand(commandId: string): Promise<void> {
    return this.#applyChange(commandId, () => this.#options.records.removeRecord(commandId));
  }

  #applyChange(commandId: string, writeRecord: () => Promise<void>): Promise<void> {
    const { tabs, profileId } = this.#options;
    return this.#runExclusive(async () => {
      await writeRecord();
      tabs.broadcast({ type: 'outboxChanged', profileId });
      await this.#readCommands(commandId);
    });
  }

  #runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.#options.tabs.runExclusive(`outbox-storage/${this.#options.profileId}`, task);
  }

  /** `changedId` names the command that this tab has just written. */
  async #readCommands(changedId?: string): Promise<Command[]> {
    const commandsById = await this.#options.records.readAll();
    const completedElsewhere = this.#storedCommands.filter((command) => {
      const storedStatus = commandsById[command.id]?.status;
      const isComplete = storedStatus === undefined || storedStatus === 'conflicted';
      return command.id !== changedId && isOverlaid(command) && isComplete;
    });
    this.#storedCommands = Object.values(commandsById).sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    );
    if (completedElsewhere.length > 0) {
      void this.#retainUntilRefreshed(completedElsewhere);
    }
    this.#updateStore();
    return this.#storedCommands;
  }

  async #retainUntilRefreshed(commands: Command[]): Promise<void> {
    this.#retainedCommands.push(...commands);
    // After a failure, the reads are refetched on reconnect.
    await refreshAffectedReads(this.#options.store, commands).catch(() => {});
    this.#retainedCommands = this.#retainedCommands.filter((item) => !commands.includes(item));
    this.#updateStore();
  }

  #updateStore(): void {
    const { store } = this.#options;
    // Unchanged commands keep their identity, so rereading storage renders nothing again.
    const commands = copyWithStructuralSharing(store.getState().outbox.commands, [
      ...this.#retainedCommands,
      ...this.#storedCommands,
    ]);
    store.dispatch(outboxSlice.actions.setCommands(commands));
  }
}
