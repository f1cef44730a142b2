import type { ProfileSummary, SessionGrant } from '@sis/contract/accounts';
import { getProfile } from '@sis/contract/profile';
import { buildRequest } from '@sis/contract/request';
import type { Input, Output, Route } from '@sis/contract/route';
import type { Platform } from '../platform/platform.ts';
import { AccessToken, type AuthenticatedSend } from './access-token.ts';
import { eraseSignIn } from './erase-sign-in.ts';
import {
  type ClientRequest,
  createHttpClient,
  type RequestFailure,
  type SendRequest,
} from './http-client.ts';
import { hasIdleTimeoutElapsed, recordActivity } from './idle-timeout.ts';
import { createObservable } from './observable.ts';
import {
  createProfileStorage,
  type ProfileStorage,
  removeCachesExcept,
  type StorageArea,
} from './profile-storage.ts';
import { RefreshToken } from './refresh-token.ts';
import {
  readStoredSession,
  type StoredSession,
  updateStoredSession,
  writeStoredSession,
} from './stored-session.ts';

const UNAUTHENTICATED: RequestFailure = { status: 401, code: 'unauthenticated' };

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; hasExpired: boolean }
  | ({ status: 'signedIn'; profileId: string } & StoredSession);

function listIds(profiles: ProfileSummary[]): string[] {
  return profiles.map(({ id }) => id);
}

/** Holds who is signed in, and sends requests as one of their profiles. */
export class Session {
  /** True while the latest request got no answer from the server. */
  readonly isOffline = createObservable(false);
  readonly #state = createObservable<SessionState>({ status: 'restoring' });
  readonly #accessToken = new AccessToken(() => this.#rotateTokens());
  readonly #platform: Platform;
  readonly #sendRequest: SendRequest;
  readonly #refreshToken: RefreshToken;
  /** Aborts the requests and storage writes of the current sign-in. */
  #abortController = new AbortController();

  constructor(platform: Platform) {
    this.#platform = platform;
    this.#sendRequest = createHttpClient(platform, this.isOffline.setValue);
    this.#refreshToken = new RefreshToken(platform, this.#sendRequest);
  }

  readonly getState = this.#state.getValue;

  readonly subscribe = this.#state.subscribe;

  readonly getAccessToken = this.#accessToken.getToken;

  /** Also reloads the list of profiles. */
  readonly refreshAccessToken = this.#accessToken.renewToken;

  /** How this device wants to receive refresh tokens. */
  get tokenTransport(): 'body' | 'cookie' {
    return this.#platform.refreshTokenStore ? 'body' : 'cookie';
  }

  /** Adopts the stored session without a request: at launch, and after another tab changed it. */
  async restore(): Promise<void> {
    const stored = await readStoredSession(this.#platform).catch(() => null);
    if (stored && !stored.isOwnDevice && (await hasIdleTimeoutElapsed(this.#platform))) {
      await this.#endSession(stored, { hasExpired: true });
      return;
    }
    const state = this.getState();
    if (state.status === 'signedIn') {
      if (state.signInId === stored?.signInId) {
        return;
      }
      this.#closeSignIn();
      this.#platform.links.clearCurrentUrl();
    }
    if (stored) {
      await this.#openProfile(stored, stored.lastProfileId);
    } else if (state.status !== 'signedOut') {
      this.#state.setValue({ status: 'signedOut', hasExpired: false });
      await removeCachesExcept(this.#platform, []);
      await this.checkConnection();
    }
  }

  /** Begins the session of a successful sign-in or invitation, as `profileId` if that is given. */
  async start(
    grant: SessionGrant,
    { isOwnDevice, profileId }: { isOwnDevice: boolean; profileId?: string },
  ): Promise<void> {
    const stored: StoredSession = {
      signInId: this.#platform.createId(),
      isOwnDevice: isOwnDevice || !this.#platform.sharedDevice,
      profiles: grant.profiles,
      knownProfileIds: listIds(grant.profiles),
      lastProfileId: profileId,
    };
    if (this.getState().status === 'signedIn') {
      this.#closeSignIn();
    }
    await this.#refreshToken.saveGrant(grant);
    await recordActivity(this.#platform);
    await writeStoredSession(this.#platform, stored);
    this.#accessToken.value = grant.accessToken;
    this.#platform.tabs.broadcast({ type: 'sessionChanged' });
    await this.#openProfile(stored, profileId);
  }

  async switchProfile(profileId: string): Promise<void> {
    const state = this.getState();
    if (state.status === 'signedIn') {
      this.#platform.links.clearCurrentUrl();
      this.#state.setValue({ ...state, profileId });
      await updateStoredSession(this.#platform, state.signInId, { lastProfileId: profileId });
    }
  }

  /** Ends the session and deletes all of the account's data, including unsent work. Works offline. */
  async signOut(): Promise<void> {
    const state = this.getState();
    if (state.status === 'signedIn') {
      await this.#endSession(state, { hasExpired: false });
    }
  }

  /** Ends the session and deletes the cache. The outbox and drafts wait for their author. */
  async expire(): Promise<void> {
    const state = this.getState();
    if (state.status === 'signedIn') {
      await this.#endSession(state, { hasExpired: true });
    }
  }

  /** Returns storage that is writable until the current sign-in ends. */
  openStorage(area: StorageArea, profileId: string): ProfileStorage {
    const { storage, sharedDevice } = this.#platform;
    const state = this.getState();
    const isOwnDevice = state.status === 'signedIn' && state.isOwnDevice;
    const target =
      area === 'cache' && sharedDevice && !isOwnDevice ? sharedDevice.tabStorage : storage;
    return createProfileStorage(target, area, profileId, this.#abortController.signal);
  }

  /** Updates `isOffline` with a request, and completes a sign-out that was made offline. */
  async checkConnection(): Promise<void> {
    const state = this.getState();
    const request =
      state.status === 'signedIn'
        ? this.sendAsProfile(state.profileId, buildRequest(getProfile, {}))
        : this.#refreshToken.completeRevocation();
    // The HTTP client has already recorded a failure in `isOffline`.
    await request.catch(() => {});
  }

  async callPublicRoute<R extends Route>(route: R, input: Input<R>): Promise<Output<R>> {
    // A sign-in replaces the refresh token, which a pending revocation still needs.
    await this.#refreshToken.completeRevocation();
    return this.#sendRequest(buildRequest(route, input));
  }

  /** Sends `request` as `profileId`. */
  sendAsProfile<Result>(
    profileId: string,
    request: ClientRequest,
    headers?: Record<string, string>,
  ): Promise<Result> {
    return this.runAuthenticated(profileId, (authHeaders, signal) =>
      this.#sendRequest(request, { ...headers, ...authHeaders }, signal),
    );
  }

  /** Calls `send` with the authentication headers and a signal that aborts when the sign-in ends. */
  runAuthenticated<Result>(profileId: string, send: AuthenticatedSend<Result>): Promise<Result> {
    return this.#accessToken.signRequest(profileId, this.#abortController.signal, send);
  }

  async #rotateTokens(): Promise<void> {
    const { signal } = this.#abortController;
    if (this.getState().status !== 'signedIn') {
      throw UNAUTHENTICATED;
    }
    try {
      await this.#acceptGrant(await this.#refreshToken.exchangeForGrant(signal), signal);
    } catch (failure) {
      if ((failure as RequestFailure).status === 401 && !signal.aborted) {
        await this.expire();
      }
      throw failure;
    }
  }

  async #acceptGrant({ accessToken, profiles }: SessionGrant, signal: AbortSignal): Promise<void> {
    const state = this.getState();
    if (signal.aborted || state.status !== 'signedIn') {
      throw UNAUTHENTICATED;
    }
    this.#accessToken.value = accessToken;
    const profileIds = listIds(profiles);
    if (!profileIds.includes(state.profileId)) {
      this.#platform.links.clearCurrentUrl();
    }
    const knownProfileIds = [...new Set([...state.knownProfileIds, ...profileIds])];
    await this.#openProfile({ ...state, profiles, knownProfileIds }, state.profileId);
    await updateStoredSession(this.#platform, state.signInId, { profiles, knownProfileIds });
  }

  /** Opens `preferredProfileId`, or the first profile if that one is unavailable. */
  async #openProfile(stored: StoredSession, preferredProfileId: string | undefined): Promise<void> {
    const profileIds = listIds(stored.profiles);
    const profileId = profileIds.find((id) => id === preferredProfileId) ?? profileIds[0];
    if (!profileId) {
      await this.#endSession(stored, { hasExpired: true });
      return;
    }
    this.#state.setValue({ ...stored, status: 'signedIn', profileId });
    await removeCachesExcept(this.#platform, profileIds);
  }

  /** Stops everything that this tab does for the current sign-in. */
  #closeSignIn(): void {
    this.#abortController.abort();
    this.#abortController = new AbortController();
    this.#accessToken.value = null;
    this.#state.setValue({ status: 'restoring' });
  }

  async #endSession(stored: StoredSession, { hasExpired }: { hasExpired: boolean }): Promise<void> {
    this.#closeSignIn();
    try {
      await eraseSignIn(this.#platform, this.#refreshToken, stored, { hasExpired });
    } finally {
      this.#platform.tabs.broadcast({ type: 'sessionChanged' });
      this.#state.setValue({ status: 'signedOut', hasExpired });
    }
    await this.checkConnection();
  }
}
