import {
  type ProfileSummary,
  refreshSession,
  type SessionGrant,
  signOut,
} from '@sis/contract/accounts';
import { buildRequest, type HttpRequest } from '@sis/contract/request';
import { HEADERS, type Input, type Output, type Route } from '@sis/contract/route';
import type { Platform } from '../platform/platform.ts';
import { createHttpClient, type RequestFailure, type SendRequest } from './http-client.ts';

const PROFILE_ID_KEY = 'profile-id';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; profiles: ProfileSummary[]; profileId: string };

/** Holds who is signed in, and signs requests with their tokens. */
export class Session {
  readonly #platform: Platform;
  readonly #sendRequest: SendRequest;
  readonly #listeners = new Set<() => void>();
  #state: SessionState = { status: 'restoring' };
  #accessToken: string | null = null;
  #pendingRefresh: Promise<void> | null = null;

  constructor(platform: Platform) {
    this.#platform = platform;
    this.#sendRequest = createHttpClient(platform);
  }

  readonly getState = (): SessionState => this.#state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  /** How this device wants to receive refresh tokens. */
  get tokenTransport(): 'body' | 'cookie' {
    return this.#platform.refreshTokenStore ? 'body' : 'cookie';
  }

  async restore(): Promise<void> {
    await this.refreshAccessToken().catch(() => this.#setState({ status: 'signedOut' }));
  }

  /** Begins the session of a successful sign-in or invitation, as `profileId` if that is given. */
  async start(
    grant: SessionGrant,
    options: { isOwnDevice: boolean; profileId?: string },
  ): Promise<void> {
    if (options.profileId) {
      await this.#platform.storage.setItem(PROFILE_ID_KEY, options.profileId);
    }
    await this.#acceptGrant(grant);
  }

  async switchProfile(profileId: string): Promise<void> {
    await this.#platform.storage.setItem(PROFILE_ID_KEY, profileId);
    if (this.#state.status === 'signedIn') {
      this.#platform.links.clearCurrentUrl();
      this.#setState({ ...this.#state, profileId });
    }
  }

  async signOut(): Promise<void> {
    await this.callPublicRoute(signOut, { refreshToken: await this.#getRefreshToken() });
    this.#platform.links.clearCurrentUrl();
    await this.#clearCredentials();
  }

  callPublicRoute<R extends Route>(route: R, input: Input<R>): Promise<Output<R>> {
    return this.#sendRequest(buildRequest(route, input));
  }

  /** Sends `request` as `profileId`. */
  sendAsProfile<Result>(
    profileId: string,
    request: HttpRequest,
    headers?: Record<string, string>,
  ): Promise<Result> {
    return this.runAuthenticated(profileId, (authHeaders) =>
      this.#sendRequest(request, { ...headers, ...authHeaders }),
    );
  }

  /** Calls `send` with the authentication headers, and once more with new ones after a 401. */
  async runAuthenticated<Result>(
    profileId: string,
    send: (authHeaders: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const sendWithToken = async (): Promise<Result> =>
      send({
        authorization: `Bearer ${await this.getAccessToken()}`,
        [HEADERS.profileId]: profileId,
      });
    try {
      return await sendWithToken();
    } catch (failure) {
      if ((failure as RequestFailure).status !== 401) {
        throw failure;
      }
      await this.refreshAccessToken();
      return sendWithToken();
    }
  }

  async getAccessToken(): Promise<string | null> {
    if (this.#accessToken === null) {
      await this.refreshAccessToken();
    }
    return this.#accessToken;
  }

  /** Also reloads the list of profiles. Concurrent callers share one request. */
  refreshAccessToken(): Promise<void> {
    this.#pendingRefresh ??= this.#rotateTokens().finally(() => {
      this.#pendingRefresh = null;
    });
    return this.#pendingRefresh;
  }

  async #rotateTokens(): Promise<void> {
    try {
      const refreshToken = await this.#getRefreshToken();
      await this.#acceptGrant(await this.callPublicRoute(refreshSession, { refreshToken }));
    } catch (failure) {
      if ((failure as RequestFailure).status === 401) {
        await this.#clearCredentials();
      }
      throw failure;
    }
  }

  async #acceptGrant({ accessToken, refreshToken, profiles }: SessionGrant): Promise<void> {
    this.#accessToken = accessToken;
    if (refreshToken) {
      await this.#platform.refreshTokenStore?.setToken(refreshToken);
    }
    const lastProfileId = await this.#platform.storage.getItem(PROFILE_ID_KEY);
    const profile = profiles.find(({ id }) => id === lastProfileId) ?? profiles[0];
    this.#setState(
      profile ? { status: 'signedIn', profiles, profileId: profile.id } : { status: 'signedOut' },
    );
  }

  async #getRefreshToken(): Promise<string | null> {
    return (await this.#platform.refreshTokenStore?.getToken()) ?? null;
  }

  async #clearCredentials(): Promise<void> {
    this.#accessToken = null;
    await this.#platform.refreshTokenStore?.deleteToken();
    this.#setState({ status: 'signedOut' });
  }

  #setState(state: SessionState): void {
    this.#state = state;
    this.#listeners.forEach((listener) => listener());
  }
}
