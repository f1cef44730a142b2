import { refreshSession, signIn, signOut } from '@sis/contract/accounts';
import { createError } from '@sis/contract/errors';
import { MINUTE_MS } from '@sis/rules/durations';
import { act, waitFor } from '@testing-library/react-native';
import { advanceTime } from '../../test/advance-time.ts';
import { TEST_PASSWORD } from '../../test/fake-server.ts';
import { addNote, createNoteServer, listNotes } from '../../test/note-routes.ts';
import { renderProfileHook } from '../../test/render-profile-hook.tsx';
import { createMemoryStorage, createSignedInPlatform } from '../../test/test-platform.ts';
import { createTestProfile } from '../../test/test-profiles.ts';
import { useDraft } from '../sync/use-draft.ts';
import { useQuery } from '../sync/use-query.ts';
import { useQueuedCommand } from '../sync/use-queued-command.ts';
import { Session } from './session.ts';

function useNotes() {
  return {
    query: useQuery(listNotes, {}),
    submit: useQueuedCommand(addNote),
    draft: useDraft('note'),
  };
}

async function launchApp(overrides, server = createNoteServer(['saved'])) {
  const platform = await createSignedInPlatform(server, overrides);
  const app = await renderProfileHook(platform, useNotes);
  await waitFor(() => expect(app.result.current.query.data).toBeDefined());
  return { ...app, server, platform };
}

async function enterWorkOffline({ server, result }) {
  server.isReachable = false;
  await act(() => {
    result.current.draft.save('unfinished');
    void result.current.submit({ text: 'unsent' }, { title: 'Note', details: '' });
  });
  await advanceTime(1500);
}

async function listAreas(storage) {
  const keys = await storage.getAllKeys();
  return new Set(keys.map((key) => key.split('/')[0]));
}

describe('sign-out', () => {
  test('leaves nothing on the device', async () => {
    const { session, platform, server, result } = await launchApp();
    await act(() => result.current.draft.save('unfinished'));

    await act(() => session.signOut());

    expect(await platform.storage.getAllKeys()).toEqual([]);
    expect(await platform.refreshTokenStore.getToken()).toBeNull();
    expect(server.hasSession).toBe(false);
  });

  test('made offline is completed at the next launch', async () => {
    const app = await launchApp();
    await enterWorkOffline(app);
    await act(() => app.session.signOut());
    await app.unmount();
    app.server.isReachable = true;

    const nextSession = new Session(app.platform);
    await nextSession.restore();

    expect(nextSession.getState().status).toBe('signedOut');
    expect(app.server.listRequests(signOut)[0].input).toEqual({ refreshToken: 'refresh-token' });
    expect(await app.platform.storage.getAllKeys()).toEqual([]);
  });

  test('made offline does not end the next sign-in', async () => {
    const { session, server, unmount } = await launchApp();
    await unmount();
    server.isReachable = false;
    await session.signOut();
    server.isReachable = true;

    await session.callPublicRoute(signIn, {
      email: 'novakova@school.example',
      password: TEST_PASSWORD,
      tokenTransport: 'body',
      isOwnDevice: true,
    });
    await session.checkConnection();

    expect(server.listRequests(signOut)).toHaveLength(1);
    expect(server.hasSession).toBe(true);
  });

  test('keeps a late response out of storage', async () => {
    const { session, platform, server, result } = await launchApp();
    server.handleRoute(
      listNotes,
      () => new Promise((resolve) => setTimeout(resolve, 3000, { notes: ['late'] })),
    );
    await act(() => void result.current.query.refetch());
    await advanceTime(1000);

    await act(() => session.signOut());
    await advanceTime(5000);

    expect(await platform.storage.getAllKeys()).toEqual([]);
  });

  test("keeps another account's unsent work", async () => {
    const { session, platform } = await launchApp();
    await platform.storage.setItem('outbox/other-profile/command', '{}');

    await act(() => session.signOut());

    expect(await platform.storage.getAllKeys()).toEqual(['outbox/other-profile/command']);
  });

  test('dismisses system notifications even if deleting the downloads fails', async () => {
    const files = { deleteLocalCopies: () => Promise.reject(new Error('unlink failed')) };
    const { session, platform } = await launchApp({ files });
    platform.notifications.alerts.push({ title: 'New message' });

    await act(() => session.signOut());

    expect(platform.notifications.alerts).toEqual([]);
    expect(session.getState().status).toBe('signedOut');
  });
});

test('an expired session loses its cache and keeps its outbox and drafts', async () => {
  const app = await launchApp();
  await enterWorkOffline(app);

  Object.assign(app.server, { isReachable: true, hasSession: false });
  await advanceTime(10_000);

  expect(app.session.getState()).toEqual({ status: 'signedOut', hasExpired: true });
  expect(await listAreas(app.platform.storage)).toEqual(new Set(['drafts', 'outbox']));
});

test('a server error during a token refresh does not sign out', async () => {
  const { session, server } = await launchApp();
  server.handleRoute(refreshSession, () => Promise.reject(createError('internal_error')));

  const refresh = session.refreshAccessToken().catch((failure) => failure);
  await advanceTime(5000);

  expect(await refresh).toMatchObject({ status: 500 });
  expect(session.getState().status).toBe('signedIn');
});

test('a profile that is no longer available is left and its cache is deleted', async () => {
  const server = createNoteServer();
  const [teacher] = server.profiles;
  const parent = createTestProfile('parent');
  server.profiles = [teacher, parent];
  const { session, platform, result } = await launchApp({}, server);

  server.profiles = [parent];
  await act(() => result.current.query.refetch());
  await advanceTime(1000);

  expect(session.getState().profileId).toBe(parent.user.id);
  expect((await platform.storage.getAllKeys()).join()).not.toContain(teacher.user.id);
});

describe('on a shared device', () => {
  async function launchOnSharedDevice() {
    const tabStorage = createMemoryStorage();
    let activityListener;
    const subscribeToUserActivity = (listener) => {
      activityListener = listener;
      return () => {};
    };
    const app = await launchApp({ sharedDevice: { tabStorage, subscribeToUserActivity } });
    return { ...app, tabStorage, pressKey: () => act(() => activityListener()) };
  }

  test('the cache lasts as long as the tab and the outbox persists', async () => {
    const app = await launchOnSharedDevice();

    await enterWorkOffline(app);

    expect(await listAreas(app.tabStorage)).toEqual(new Set(['cache']));
    expect(await listAreas(app.platform.storage)).toContain('outbox');
    expect(await listAreas(app.platform.storage)).not.toContain('cache');
  });

  test('refetches do not postpone the idle timeout', async () => {
    const { session, result, tabStorage } = await launchOnSharedDevice();

    await advanceTime(20 * MINUTE_MS);
    await act(() => result.current.query.refetch());
    await advanceTime(11 * MINUTE_MS);

    expect(session.getState().status).toBe('signedOut');
    expect(await tabStorage.getAllKeys()).toEqual([]);
  });

  test("the user's input postpones the idle timeout", async () => {
    const { session, pressKey } = await launchOnSharedDevice();

    await advanceTime(20 * MINUTE_MS);
    await pressKey();
    await advanceTime(11 * MINUTE_MS);

    expect(session.getState().status).toBe('signedIn');
  });

  test('the first input after a long sleep does not revive the session', async () => {
    const { session, pressKey } = await launchOnSharedDevice();

    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    await pressKey();
    await advanceTime(100);

    expect(session.getState().status).toBe('signedOut');
  });
});
