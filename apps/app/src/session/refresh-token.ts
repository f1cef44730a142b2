import { refreshSession, type SessionGrant, signOut } from '@sis/contract/accounts';
import { buildRequest } from '@sis/contract/request';
import type { Platform } from '../platform/platform.ts';
import { isRefusal, type RequestFailure, type SendRequest } from './http-client.ts';

const LOCK_NAME = 'refresh-token';
const PENDING_REVOCATION_KEY = 'pending-revocation';

/** The long-lived credential. Tabs share it, so every request that presents it holds one lock. */
export class RefreshToken {
  readonly #platform: Platform;
  readonly #sendRequest: SendRequest;

  constructor(platform: Platform, sendRequest: SendRequest) {
    this.#platform = platform;
    this.#sendRequest = sendRequest;
  }

  async saveGrant({ refreshToken }: SessionGrant): Promise<void> {
    if (refreshToken) {
      await this.#platform.refreshTokenStore?.setToken(refreshToken);
    }
  }

  exchangeForGrant(signal: AbortSignal): Promise<SessionGrant> {
    return this.#platform.tabs.runExclusive(LOCK_NAME, async () => {
      // The server answers a repeated token with the same successor.
      const request = {
        ...buildRequest(refreshSession, await this.#getInput()),
        isIdempotent: true,
      };
      const grant = await this.#sendRequest<SessionGrant>(request, undefined, signal);
      await this.saveGrant(grant);
      return grant;
    });
  }

  /** Records that the server must end the session as soon as it can be reached. */
  scheduleRevocation(): Promise<void> {
    return this.#platform.storage.setItem(PENDING_REVOCATION_KEY, 'true');
  }

  /** Sends the scheduled revocation, if there is one. Rejects if it is still pending. */
  async completeRevocation(): Promise<void> {
    const { storage, tabs, refreshTokenStore } = this.#platform;
    await tabs.runExclusive(LOCK_NAME, async () => {
      if ((await storage.getItem(PENDING_REVOCATION_KEY)) === null) {
        return;
      }
      try {
        await this.#sendRequest(buildRequest(signOut, await this.#getInput()));
      } catch (failure) {
        if (!isRefusal(failure as RequestFailure)) {
          throw failure;
        }
      }
      await refreshTokenStore?.deleteToken();
      await storage.removeItem(PENDING_REVOCATION_KEY);
    });
  }

  async #getInput(): Promise<{ refreshToken: string | null }> {
    return { refreshToken: (await this.#platform.refreshTokenStore?.getToken()) ?? null };
  }
}
