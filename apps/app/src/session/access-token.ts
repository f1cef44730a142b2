import { HEADERS } from '@sis/contract/route';
import type { RequestFailure } from './http-client.ts';

export type AuthenticatedSend<Result> = (
  authHeaders: Record<string, string>,
  signal: AbortSignal,
) => Promise<Result>;

/** The short-lived credential. It stays in this tab's memory. */
export class AccessToken {
  value: string | null = null;
  readonly #rotateTokens: () => Promise<void>;
  #pendingRefresh: Promise<void> | null = null;

  /** `rotateTokens` must set `value` or reject. */
  constructor(rotateTokens: () => Promise<void>) {
    this.#rotateTokens = rotateTokens;
  }

  readonly getToken = async (): Promise<string | null> => {
    if (this.value === null) {
      await this.renewToken();
    }
    return this.value;
  };

  /** Concurrent callers share one request. */
  readonly renewToken = (): Promise<void> => {
    this.#pendingRefresh ??= this.#rotateTokens().finally(() => {
      this.#pendingRefresh = null;
    });
    return this.#pendingRefresh;
  };

  /** Calls `send` with the authentication headers, and once more with new ones after a 401. */
  async signRequest<Result>(
    profileId: string,
    signal: AbortSignal,
    send: AuthenticatedSend<Result>,
  ): Promise<Result> {
    const sendWithToken = async (): Promise<Result> => {
      const authorization = `Bearer ${await this.getToken()}`;
      return send({ authorization, [HEADERS.profileId]: profileId }, signal);
    };
    try {
      return await sendWithToken();
    } catch (error) {
      const failure = error as RequestFailure;
      if (failure.status === 401 && !signal.aborted) {
        await this.renewToken();
        return sendWithToken();
      }
      if (failure.code === 'profile_unavailable') {
        await this.renewToken();
      }
      throw failure;
    }
  }
}
