import { createError } from '@sis/contract/errors';
import { object, stringField } from '@sis/contract/fields';
import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { advanceTime } from '../../test/advance-time.ts';
import { createNoteServer, listNotes } from '../../test/note-routes.ts';
import { renderProfileHook } from '../../test/render-profile-hook.tsx';
import { createSignedInPlatform } from '../../test/test-platform.ts';
import { createTestProfile } from '../../test/test-profiles.ts';
import { useFetchQuery, useIsFetching, useQuery } from './use-query.ts';

function useNotes() {
  const query = useQuery(listNotes, {});
  return { ...query, isFetching: useIsFetching(query) };
}

const neverRespond = () => new Promise(() => {});

let notes;
let server;
let platform;

beforeEach(async () => {
  notes = ['saved'];
  server = createNoteServer(notes);
  server.profiles.push(createTestProfile('parent'));
  platform = await createSignedInPlatform(server);
});

async function openNotes() {
  const app = await renderProfileHook(platform, useNotes);
  await waitFor(() => expect(app.result.current.data).toEqual({ notes }));
  return app;
}

async function fillCache() {
  const app = await openNotes();
  await app.unmount();
}

test('saved data is shown before the server answers', async () => {
  await fillCache();
  server.handleRoute(listNotes, neverRespond);

  const { result } = await renderProfileHook(platform, useNotes);
  await advanceTime(200);

  expect(result.current).toMatchObject({ data: { notes: ['saved'] }, isFetching: true });
});

test('a fresh response replaces saved data', async () => {
  await fillCache();
  notes.push('new');

  const { result } = await renderProfileHook(platform, useNotes);

  await waitFor(() => expect(result.current.data).toEqual({ notes: ['saved', 'new'] }));
});

test('a refetch of unchanged data causes no render', async () => {
  const useCountedQuery = jest.fn(useQuery);
  const { result } = await renderProfileHook(platform, function useCountedNotes() {
    return useCountedQuery(listNotes, {});
  });
  await waitFor(() => expect(result.current.data).toEqual({ notes }));
  useCountedQuery.mockClear();

  await act(() => result.current.refetch());
  await advanceTime(200);

  expect(server.listRequests(listNotes)).toHaveLength(2);
  expect(useCountedQuery).not.toHaveBeenCalled();
});

test('a request that times out is retried twice before the app counts as offline', async () => {
  server.handleRoute(listNotes, neverRespond);
  const { session } = await renderProfileHook(platform, useNotes);

  await advanceTime(29_000);
  expect(session.isOffline.getValue()).toBe(false);
  await advanceTime(3000);

  expect(session.isOffline.getValue()).toBe(true);
  expect(server.listRequests(listNotes)).toHaveLength(3);
});

test.each(['forbidden', 'not_found'])('%s data stays hidden, also offline', async (code) => {
  const { result } = await openNotes();
  server.handleRoute(listNotes, () => Promise.reject(createError(code)));

  await act(() => result.current.refetch());
  await waitFor(() => expect(result.current).toMatchObject({ data: undefined, error: { code } }));
  server.isReachable = false;
  await act(() => void result.current.refetch());
  await advanceTime(2000);

  expect(result.current).toMatchObject({ data: undefined, error: { status: 0 } });
});

test('a server error leaves saved data on the screen', async () => {
  await fillCache();
  server.handleRoute(listNotes, () => Promise.reject(createError('internal_error')));

  const { result } = await renderProfileHook(platform, useNotes);
  await advanceTime(2000);

  expect(result.current).toMatchObject({ data: { notes }, error: undefined, isFetching: false });
});

test("one profile's saved data is not shown under another", async () => {
  const { result, session } = await openNotes();
  server.isReachable = false;

  await act(() => session.switchProfile(server.profiles[1].user.id));

  await waitFor(() => expect(result.current.error).toMatchObject({ status: 0 }));
  expect(result.current.data).toBeUndefined();
});

test('a response saved under another output schema is not shown', async () => {
  await fillCache();
  server.isReachable = false;
  const changedRoute = { ...listNotes, output: object({ title: stringField }) };

  const { result } = await renderProfileHook(platform, function useChangedRoute() {
    return useQuery(changedRoute, {});
  });

  await waitFor(() => expect(result.current.error).toMatchObject({ status: 0 }));
});

test('the return of the server is noticed without any event from the device', async () => {
  server.isReachable = false;
  const { result } = await renderProfileHook(platform, useNotes);
  await waitFor(() => expect(result.current.error).toBeDefined());

  server.isReachable = true;

  await waitFor(() => expect(result.current.data).toEqual({ notes }));
});

test('open reads are refetched when the app returns to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { result } = await openNotes();
  notes.push('new');

  await act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  await waitFor(() => expect(result.current.data).toEqual({ notes: ['saved', 'new'] }));
});

test('a prefetch that failed offline runs again on reconnect and serves a later read', async () => {
  server.isReachable = false;
  const prefetcher = await renderProfileHook(platform, function usePrefetch() {
    const fetchQuery = useFetchQuery();
    useEffect(() => void fetchQuery(listNotes, {}).catch(() => {}), [fetchQuery]);
  });
  await advanceTime(2000);
  server.isReachable = true;
  await waitFor(() => expect(server.listRequests(listNotes)).toHaveLength(1));
  await prefetcher.unmount();
  server.isReachable = false;

  const { result } = await renderProfileHook(platform, useNotes);

  await waitFor(() => expect(result.current.data).toEqual({ notes }));
});
