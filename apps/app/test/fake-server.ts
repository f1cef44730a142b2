import { createAccountError, refreshSession, signIn, signOut } from '@sis/contract/accounts';
import { ApiError, createError } from '@sis/contract/errors';
import { getProfile, type Profile } from '@sis/contract/profile';
import { API_PREFIX, HEADERS, type Input, type Output, type Route } from '@sis/contract/route';
import { createTestProfile } from './test-profiles.ts';

export const TEST_PASSWORD = 'correct horse battery';

type Handler<R extends Route> = (
  input: Input<R>,
  headers: Headers,
) => Output<R> | Promise<Output<R>>;

function matchPath(route: Route, path: string): Record<string, string> | undefined {
  const pattern = route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${API_PREFIX}${pattern}$`).exec(path);
  return match ? { ...match.groups } : undefined;
}

function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'content-type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

/**
 * A `fetch` for one account. It serves sign-in and the profile; a test adds its routes with
 * `handleRoute`, and all others answer 404. Inputs and outputs must satisfy the contract.
 */
export class FakeServer {
  profiles: Profile[];
  isReachable = true;
  hasSession = false;
  readonly #handlersByRoute = new Map<Route, Handler<Route>>();
  readonly #requests: { route: Route; input: unknown; headers: Headers }[] = [];

  constructor(profiles = [createTestProfile('teacher')]) {
    this.profiles = profiles;
    this.handleRoute(signIn, ({ password }) => {
      if (password !== TEST_PASSWORD) {
        throw createAccountError('invalid_credentials');
      }
      this.hasSession = true;
      return this.createGrant();
    });
    this.handleRoute(refreshSession, () => {
      this.#requireSession();
      return this.createGrant();
    });
    this.handleRoute(signOut, () => {
      this.hasSession = false;
      return {};
    });
    this.handleRoute(getProfile, (_input, headers) => this.#requireProfile(headers));
  }

  /** Replaces the handler of `route`. A handler refuses by throwing an `ApiError`. */
  handleRoute<R extends Route>(route: R, handler: Handler<R>): void {
    this.#handlersByRoute.set(route, handler);
  }

  /** Lists the requests that reached the handler of `route`, oldest first. */
  listRequests<R extends Route>(route: R): { input: Input<R>; headers: Headers }[] {
    return this.#requests.filter((request) => request.route === route);
  }

  createGrant() {
    const profiles = this.profiles.map(({ user: { id, role, displayName }, school }) => ({
      id,
      role,
      displayName,
      schoolName: school.name,
    }));
    return { accessToken: 'access-token', refreshToken: 'refresh-token', profiles };
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) {
      // Expo's error, which is not a TypeError.
      throw new Error('fetch failed: The Internet connection appears to be offline.');
    }
    try {
      return createJsonResponse(await this.#routeRequest(request));
    } catch (error) {
      if (error instanceof ApiError) {
        return createJsonResponse(error.body, error.status);
      }
      console.error(`${request.method} ${request.url} failed in the fake server`, error);
      return createJsonResponse({ code: 'internal_error' }, 500);
    }
  };

  async #routeRequest(request: Request): Promise<unknown> {
    const { method, headers } = request;
    const url = new URL(request.url);
    for (const [route, handler] of this.#handlersByRoute) {
      const pathParams = route.method === method && matchPath(route, url.pathname);
      if (pathParams) {
        if (route.access === 'account') {
          this.#requireSession();
        } else if (route.access !== 'public') {
          this.#requireProfile(headers);
        }
        const body = JSON.parse((await request.text()) || '{}');
        const query = Object.fromEntries(url.searchParams);
        const input = route.input.validateSync({ ...query, ...body, ...pathParams });
        this.#requests.push({ route, input, headers });
        return route.output.validateSync(await handler(input, headers));
      }
    }
    throw createError('not_found');
  }

  #requireSession(): void {
    if (!this.hasSession) {
      throw createError('unauthenticated');
    }
  }

  #requireProfile(headers: Headers): Profile {
    this.#requireSession();
    const profile = this.profiles.find(({ user }) => user.id === headers.get(HEADERS.profileId));
    if (!profile) {
      throw createError('profile_unavailable');
    }
    return profile;
  }
}
