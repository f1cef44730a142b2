import type { CookieSerializeOptions } from '@fastify/cookie';
import type { DeviceInput, SessionGrant, SignInGrant } from '@sis/contract/accounts';
import { API_PREFIX } from '@sis/contract/route';
import { DAY_MS, SECOND_MS } from '@sis/rules/durations';
import { signAccessToken } from '../../http/access-token.ts';
import type { PublicContext } from '../../http/handler.ts';
import type { ServerConfig } from '../../services.ts';
import { type Account, listProfiles, setProfileLanguages } from '../../system/accounts/accounts.ts';
import { createSession, deleteSession, type Session } from '../../system/accounts/sessions.ts';
import { extendDeviceToken } from './device-token.ts';
import { createRefreshToken, type RefreshClaims, verifyRefreshToken } from './refresh-token.ts';
import { describeUserAgent } from './safety/device-name.ts';

const REFRESH_COOKIE_NAME = 'refresh_token';
const DEVICE_COOKIE_NAME = 'device_token';
const DEVICE_COOKIE_LIFETIME_MS = 365 * DAY_MS;

function getCookieOptions({ publicUrl }: ServerConfig): CookieSerializeOptions {
  return {
    path: `${API_PREFIX}/session`,
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
  };
}

/** Issues the tokens of `session`. The refresh token goes in the body or in a cookie. */
export async function issueGrant(
  { db, config, now, reply }: PublicContext,
  session: Session,
  tokenTransport: 'body' | 'cookie',
): Promise<SessionGrant> {
  const sessionId = session.id;
  const refreshToken = createRefreshToken(
    { sessionId, generation: session.tokenGeneration },
    config.secretKey,
  );
  if (tokenTransport === 'cookie') {
    // Without maxAge, a shared computer forgets the cookie when its browser closes.
    const maxAge = session.isOwnDevice
      ? Math.floor((session.expiresAt.getTime() - now.getTime()) / SECOND_MS)
      : undefined;
    void reply.setCookie(REFRESH_COOKIE_NAME, refreshToken, {
      ...getCookieOptions(config),
      maxAge,
    });
  }
  return {
    accessToken: signAccessToken(
      { sessionId, accountId: session.accountId },
      config.secretKey,
      now,
    ),
    refreshToken: tokenTransport === 'body' ? refreshToken : null,
    profiles: await listProfiles(db, session.accountId),
  };
}

/** Verifies `bodyToken`, or the cookie if that is null. */
export function readRefreshClaims(
  { request, config }: PublicContext,
  bodyToken: string | null,
): RefreshClaims | null {
  return verifyRefreshToken(
    bodyToken ?? request.cookies[REFRESH_COOKIE_NAME] ?? '',
    config.secretKey,
  );
}

export function clearRefreshCookie({ reply, config }: PublicContext): void {
  void reply.clearCookie(REFRESH_COOKIE_NAME, getCookieOptions(config));
}

export function readDeviceToken({ request }: PublicContext, device: DeviceInput): string {
  return device.deviceToken ?? request.cookies[DEVICE_COOKIE_NAME] ?? '';
}

/** Starts a session of `account`, whose owner the caller has verified, and marks the device as known. */
export async function startSession(
  context: PublicContext,
  account: Account,
  { hasPassedSecondFactor, ...device }: DeviceInput & { hasPassedSecondFactor: boolean },
): Promise<SignInGrant> {
  const { db, config, now, request, reply } = context;
  const deviceName = device.deviceName || describeUserAgent(request.headers['user-agent']);
  const options = { isOwnDevice: device.isOwnDevice, deviceName, hasPassedSecondFactor };
  const session = await createSession(db, account, options, now);
  if (device.language) {
    await setProfileLanguages(db, account.id, device.language);
  }
  const grant = await issueGrant(context, session, device.tokenTransport);
  const deviceToken = extendDeviceToken(
    readDeviceToken(context, device),
    account,
    config.secretKey,
  );
  if (device.tokenTransport === 'body') {
    return { ...grant, deviceToken };
  }

  // The new cookie overwrites the old one, whose session nobody could end afterwards.
  const replacedClaims = readRefreshClaims(context, null);
  if (replacedClaims) {
    await deleteSession(db, replacedClaims.sessionId);
  }
  void reply.setCookie(DEVICE_COOKIE_NAME, deviceToken, {
    ...getCookieOptions(config),
    maxAge: DEVICE_COOKIE_LIFETIME_MS / SECOND_MS,
  });
  return grant;
}
