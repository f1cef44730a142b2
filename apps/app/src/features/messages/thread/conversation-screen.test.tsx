import { randomUUID } from 'node:crypto';
import { getConversation, listMessages, sendMessage } from '@sis/contract/messages';
import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime } from '../../../../test/advance-time.ts';
import { FakeServer } from '../../../../test/fake-server.ts';
import { renderApp } from '../../../../test/render-app.tsx';
import { createSignedInPlatform } from '../../../../test/test-platform.ts';

const STAMP = '2027-01-12T07:00:00.000Z';

async function openThread() {
  const server = new FakeServer();
  const id = randomUUID();
  const senderId = server.profiles[0].user.id;
  const message = {
    id: randomUUID(),
    senderId,
    senderName: 'Alena',
    body: 'Viz https://example.org',
    createdAt: STAMP,
  };
  server.handleRoute(getConversation, () => ({
    id,
    kind: 'group',
    title: 'Výlet',
    createdBy: senderId,
    canWrite: true,
    isMuted: false,
    lastReadAt: STAMP,
    participants: [],
    classes: [],
    announcement: null,
  }));
  server.handleRoute(listMessages, () => ({ messages: [message], hasMore: false }));
  server.handleRoute(sendMessage, ({ messageId, body }) => ({
    id: messageId,
    senderId,
    body,
    createdAt: new Date().toISOString(),
  }));
  await renderApp(await createSignedInPlatform(server), `/conversations/${id}`);
  await screen.findByText('https://example.org');
  return server;
}

test("a phone's return key adds a line, and the button sends", async () => {
  const server = await openThread();

  await userEvent.type(screen.getByLabelText('Message'), 'A\nB');
  await userEvent.press(screen.getByLabelText('Send'));
  await advanceTime(1000);

  expect(server.listRequests(sendMessage).map(({ input }) => input.body)).toEqual(['A\nB']);
});

test("a link opens in the phone's browser", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openThread();

  await userEvent.press(screen.getByText('https://example.org'));

  expect(openUrl).toHaveBeenCalledWith('https://example.org');
});
