import { RECENT_TOPICS_WINDOW_MS } from '@sis/contract/live';
import { countUnreadMessages } from '@sis/contract/messages';
import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time.ts';
import { FakeServer } from '../../../test/fake-server.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createSignedInPlatform } from '../../../test/test-platform.ts';

let server;
beforeEach(() => {
  server = new FakeServer();
  server.handleRoute(countUnreadMessages, () => ({ unreadCount: 0 }));
});

/** Returns the function that delivers an event over the app's socket. */
async function launchApp() {
  const socket = { send() {}, close() {} };
  await renderApp(await createSignedInPlatform(server, { openSocket: () => socket }), '/settings');
  await screen.findByText('App Updates');
  await advanceTime(200);
  return async (event) => {
    await act(() => socket.onmessage({ data: JSON.stringify(event) }));
    await advanceTime(500);
  };
}

test.each([
  ['nothing has changed', [], 1],
  ['its topic has changed', ['messages'], 2],
  ['the server cannot tell', null, 2],
])(
  'a read is repeated at launch only if needed: %s',
  async (_name, recentTopics, expectedCount) => {
    const deliverEvent = await launchApp();
    await deliverEvent({ type: 'ready', recentTopics });
    expect(server.listRequests(countUnreadMessages)).toHaveLength(expectedCount);
  },
);

test('a later reconnect repeats every read', async () => {
  const deliverEvent = await launchApp();
  await advanceTime(RECENT_TOPICS_WINDOW_MS);
  await deliverEvent({ type: 'ready', recentTopics: [] });
  expect(server.listRequests(countUnreadMessages)).toHaveLength(2);
});

test('a hint that arrives during a slow read is not lost', async () => {
  let finishSlowRead;
  server.handleRoute(
    countUnreadMessages,
    () => new Promise((resolve) => (finishSlowRead = resolve)),
  );
  const deliverEvent = await launchApp();
  server.handleRoute(countUnreadMessages, () => ({ unreadCount: 7 }));

  await deliverEvent({ type: 'refetch', topics: ['messages'] });
  finishSlowRead({ unreadCount: 0 });

  expect(await screen.findByText('7')).toBeOnTheScreen();
});
