import { createError } from '@sis/contract/errors';
import { HEADERS } from '@sis/contract/route';
import { HOUR_MS } from '@sis/rules/durations';
import { act, waitFor } from '@testing-library/react-native';
import { advanceTime } from '../../test/advance-time.ts';
import { addNote, createNoteServer, listNotes } from '../../test/note-routes.ts';
import { renderProfileHook } from '../../test/render-profile-hook.tsx';
import { createSignedInPlatform } from '../../test/test-platform.ts';
import { selectListedCommands } from './outbox-slice.ts';
import { useStoreSelector } from './profile-sync.ts';
import { useQuery } from './use-query.ts';
import { usePendingInputs, useQueuedCommand } from './use-queued-command.ts';

let notes;
let server;
let platform;
let app;

function useNotes() {
  return {
    data: useQuery(listNotes, {}).data,
    pendingInputs: usePendingInputs(addNote),
    listedCommands: useStoreSelector(selectListedCommands),
    submit: useQueuedCommand(addNote),
  };
}

async function restartApp(useHook = useNotes) {
  await app.unmount();
  app = await renderProfileHook(platform, useHook);
}

/** Returns the outcome or the failure that the form has got after 1.5 s. */
async function submitNote(text) {
  const settle = jest.fn();
  await act(() => {
    app.result.current.submit({ text }, { title: text, details: '' }).then(settle, settle);
  });
  await advanceTime(1500);
  return settle.mock.lastCall?.[0];
}

function waitForEmptyOverlay() {
  return waitFor(() => expect(app.result.current.pendingInputs).toEqual([]));
}

beforeEach(async () => {
  notes = [];
  server = createNoteServer(notes);
  platform = await createSignedInPlatform(server);
  app = await renderProfileHook(platform, useNotes);
  await waitFor(() => expect(app.result.current.data).toBeDefined());
});

test('a command is sent at once while online', async () => {
  expect(await submitNote('first')).toBe('sent');
  expect(app.result.current).toMatchObject({ data: { notes: ['first'] }, pendingInputs: [] });
});

test('a save on a slow network returns as pending', async () => {
  server.handleRoute(addNote, () => new Promise(() => {}));

  expect(await submitNote('first')).toBe('pending');
  expect(app.result.current.pendingInputs).toEqual([{ text: 'first' }]);
});

test('a command that cannot be stored fails and is not shown as pending', async () => {
  platform.storage.setItem = () => Promise.reject(new Error('quota exceeded'));

  expect(await submitNote('first')).toMatchObject({ code: 'storage_unavailable' });
  expect(app.result.current.pendingInputs).toEqual([]);
});

test('commands survive a restart and keep their order when the clock is set back', async () => {
  server.isReachable = false;
  await submitNote('first');
  jest.setSystemTime(Date.now() - HOUR_MS);
  await submitNote('second');

  await restartApp();
  expect(app.result.current.pendingInputs).toEqual([{ text: 'first' }, { text: 'second' }]);
  server.isReachable = true;
  await waitForEmptyOverlay();

  expect(server.listRequests(addNote).map(({ input }) => input.text)).toEqual(['first', 'second']);
});

test('a command is sent with its age', async () => {
  server.isReachable = false;
  await submitNote('first');
  jest.setSystemTime(Date.now() + 4 * HOUR_MS);

  server.isReachable = true;
  await waitForEmptyOverlay();

  const [{ headers }] = server.listRequests(addNote);
  expect(headers.get(HEADERS.commandAge) / HOUR_MS).toBeCloseTo(4);
});

test('a command stays overlaid until its result is in the cache', async () => {
  server.handleRoute(listNotes, () => Promise.reject(createError('internal_error')));

  expect(await submitNote('first')).toBe('sent');
  await restartApp();
  expect(app.result.current.pendingInputs).toEqual([{ text: 'first' }]);
  server.handleRoute(listNotes, () => ({ notes }));
  await waitForEmptyOverlay();

  expect(app.result.current.data).toEqual({ notes: ['first'] });
  expect(server.listRequests(addNote)).toHaveLength(1);
});

test('a result reaches the cache of a screen that was closed before the reconnect', async () => {
  server.isReachable = false;
  await submitNote('first');
  await restartApp(function useOtherScreen() {
    return { pendingInputs: usePendingInputs(addNote) };
  });
  server.isReachable = true;
  await waitForEmptyOverlay();

  server.isReachable = false;
  await restartApp();

  await waitFor(() => expect(app.result.current.data).toEqual({ notes: ['first'] }));
});

test.each(['internal_error', 'too_many_requests'])(
  'after %s a command is retried with backoff and the same id',
  async (code) => {
    server.handleRoute(addNote, () => Promise.reject(createError(code)));

    expect(await submitNote('first')).toBe('pending');
    await advanceTime(20_000);

    const ids = server.listRequests(addNote).map(({ headers }) => headers.get(HEADERS.commandId));
    expect([4, 5]).toContain(ids.length);
    expect(new Set(ids).size).toBe(1);
  },
);

test('an immediate refusal goes to the form and leaves no record', async () => {
  server.handleRoute(addNote, () => Promise.reject(createError('semester_closed')));

  expect(await submitNote('first')).toMatchObject({ code: 'semester_closed' });
  expect(app.result.current.listedCommands).toEqual({ pending: [], refused: [], conflicted: [] });
});

test('a later refusal stays listed and does not block the next command', async () => {
  server.isReachable = false;
  await submitNote('refused');
  await submitNote('accepted');
  server.handleRoute(addNote, ({ text }) =>
    text === 'refused' ? Promise.reject(createError('semester_closed')) : { conflicts: [] },
  );

  server.isReachable = true;
  await waitForEmptyOverlay();
  await restartApp();

  expect(server.listRequests(addNote)).toHaveLength(2);
  expect(app.result.current.listedCommands.refused).toMatchObject([
    { input: { text: 'refused' }, refusal: { code: 'semester_closed' } },
  ]);
});

test('after an expired sign-in a command is sent only when its author returns', async () => {
  server.isReachable = false;
  await submitNote('first');
  Object.assign(server, { isReachable: true, hasSession: false });
  await advanceTime(10_000);
  const { storage } = platform;

  const otherAccountServer = createNoteServer();
  platform = await createSignedInPlatform(otherAccountServer, { storage });
  await restartApp();
  await advanceTime(10_000);
  expect(app.result.current.pendingInputs).toEqual([]);
  expect(otherAccountServer.listRequests(addNote)).toEqual([]);

  platform = await createSignedInPlatform(server, { storage });
  await restartApp();
  await waitFor(() => expect(app.result.current.data).toEqual({ notes: ['first'] }));
});
