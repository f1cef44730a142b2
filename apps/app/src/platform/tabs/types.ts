/** Names what changed in storage. The receiver reads the new value from there. */
export type TabMessage = { type: 'sessionChanged' } | { type: 'outboxChanged'; profileId: string };

/** Coordinates the running copies of the app that share one storage. */
export interface Tabs {
  /** Runs `task` while it holds the lock `lockName`. Locks are not reentrant. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Delivers `message` to every tab but this one. */
  broadcast(message: TabMessage): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (message: TabMessage) => void): () => void;
}
