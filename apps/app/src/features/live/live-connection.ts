import {
  type AuthenticationFrame,
  LIVE_PATH,
  type LiveEvent,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@sis/contract/live';
import type { Platform } from '../../platform/platform.ts';
import type { Session } from '../../session/session.ts';
import { emitLiveEvent } from './live-events.ts';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Keeps one profile's socket open. */
export class LiveConnection {
  readonly #platform: Platform;
  readonly #session: Session;
  readonly #profileId: string;
  #socket: WebSocket | null = null;
  #retryTimer: ReturnType<typeof setTimeout> | undefined;
  #failureCount = 0;
  #isTokenRejected = false;

  constructor(platform: Platform, session: Session, profileId: string) {
    this.#platform = platform;
    this.#session = session;
    this.#profileId = profileId;
  }

  /** Replaces the current socket, if any. */
  readonly connect = (): void => {
    this.disconnect();
    const socket = this.#platform.openSocket(
      this.#platform.serverUrl.replace(/^http/, 'ws') + LIVE_PATH,
    );
    this.#socket = socket;
    socket.onopen = () => this.#authenticate(socket).catch(() => socket.close());
    socket.onmessage = ({ data }) => this.#handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => this.#scheduleRetry(code);
  };

  disconnect(): void {
    clearTimeout(this.#retryTimer);
    if (this.#socket) {
      this.#socket.onmessage = null;
      this.#socket.onclose = null;
      this.#socket.close();
      this.#socket = null;
    }
  }

  async #authenticate(socket: WebSocket): Promise<void> {
    if (this.#isTokenRejected) {
      await this.#session.refreshAccessToken();
    }
    const accessToken = (await this.#session.getAccessToken()) ?? '';
    const frame: AuthenticationFrame = { accessToken, profileId: this.#profileId };
    socket.send(JSON.stringify(frame));
  }

  #handleEvent(event: LiveEvent): void {
    this.#failureCount = 0;
    emitLiveEvent(event);
  }

  #scheduleRetry(closeCode: number): void {
    this.#isTokenRejected = closeCode === UNAUTHENTICATED_CLOSE_CODE;
    const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.#failureCount, MAX_RETRY_DELAY_MS);
    this.#failureCount += 1;
    // Jitter keeps a whole school from reconnecting in the same instant after a server restart.
    this.#retryTimer = setTimeout(this.connect, maxDelayMs * (0.5 + Math.random() / 2));
  }
}
