import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { getHandleConfig } from '../db/handle.ts';
import type { Database } from '../db/tables.ts';

const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

interface ListenerCallbacks {
  handlersByChannel: Record<string, (payload: string) => void>;
  /** No notification is missed from now on. */
  onConnected: () => void;
  /** Notifications may have been missed. */
  onConnectionLost: () => void;
}

/** Keeps a dedicated LISTEN connection open, and reconnects whenever it breaks. */
export class ChannelListener {
  isListening = false;
  readonly #clientConfig: pg.ClientConfig;
  readonly #callbacks: ListenerCallbacks;
  readonly #stopController = new AbortController();
  #loop: Promise<void> = Promise.resolve();

  constructor(db: Database, callbacks: ListenerCallbacks) {
    const { options } = getHandleConfig(db).client as pg.Pool;
    // The pool makes `password` non-enumerable, so spreading alone would drop it.
    this.#clientConfig = {
      ...options,
      password: options.password,
      application_name: 'live-events',
      query_timeout: HEARTBEAT_TIMEOUT_MS,
    };
    this.#callbacks = callbacks;
  }

  /** Resolves once the first connection listens. */
  start(): Promise<void> {
    return new Promise((resolve) => {
      this.#loop = this.#reconnectUntilStopped(resolve);
    });
  }

  stop(): Promise<void> {
    this.#stopController.abort();
    return this.#loop;
  }

  async #reconnectUntilStopped(onListening: () => void): Promise<void> {
    const { signal } = this.#stopController;
    while (!signal.aborted) {
      await this.#listenUntilBroken(onListening);
      await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => {});
    }
  }

  async #listenUntilBroken(onListening: () => void): Promise<void> {
    const { handlersByChannel, onConnected, onConnectionLost } = this.#callbacks;
    const client = new pg.Client(this.#clientConfig);
    const errorController = new AbortController();
    const signal = AbortSignal.any([this.#stopController.signal, errorController.signal]);
    client.on('error', () => errorController.abort());
    client.on('notification', ({ channel, payload = '' }) => handlersByChannel[channel]?.(payload));

    try {
      await client.connect();
      for (const channel of Object.keys(handlersByChannel)) {
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      }
      this.isListening = true;
      onConnected();
      onListening();
      for (;;) {
        await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal });
        await client.query('select 1');
      }
    } catch {
      this.isListening = false;
      onConnectionLost();
      await client.end();
    }
  }
}
