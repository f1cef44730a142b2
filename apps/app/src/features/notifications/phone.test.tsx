import { randomUUID } from 'node:crypto';
import { getNotificationSummary, listAlerts, registerPushToken } from '@sis/contract/notifications';
import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FakeServer } from '../../../test/fake-server.ts';
import { renderApp } from '../../../test/render-app.tsx';
import {
  createSignedInPlatform,
  createTestNotifications,
  createTestPlatform,
} from '../../../test/test-platform.ts';
import { checkAlertsInBackground } from './alerts.ts';

let server;
beforeEach(() => {
  server = new FakeServer();
});

describe('the background task', () => {
  let alert;
  let notifications;
  beforeEach(() => {
    const profileId = server.profiles[0].user.id;
    alert = {
      title: 'New message',
      data: { alertId: '1', notificationId: randomUUID(), profileId },
    };
    server.handleRoute(listAlerts, () => ({ alerts: [alert] }));
    notifications = createTestNotifications('granted');
    AppState.currentState = 'background';
  });

  test('shows an alert once, however often it runs', async () => {
    const platform = await createSignedInPlatform(server, { notifications });
    await Promise.all([checkAlertsInBackground(platform), checkAlertsInBackground(platform)]);
    expect(notifications.alerts).toEqual([alert]);
  });

  test('does not show an alert that arrived in the foreground', async () => {
    const platform = await createSignedInPlatform(server, { notifications });
    AppState.currentState = 'active';
    await checkAlertsInBackground(platform);
    AppState.currentState = 'background';
    await checkAlertsInBackground(platform);
    expect(server.listRequests(listAlerts)).toHaveLength(2);
    expect(notifications.alerts).toEqual([]);
  });

  test('deletes the downloaded files when it finds the session revoked', async () => {
    const files = { deleteLocalCopies: jest.fn() };
    const platform = await createSignedInPlatform(server, { notifications, files });
    server.hasSession = false;
    await expect(checkAlertsInBackground(platform)).rejects.toMatchObject({ status: 401 });
    expect(files.deleteLocalCopies).toHaveBeenCalled();
  });

  test('shows nothing while nobody is signed in', async () => {
    await checkAlertsInBackground(createTestPlatform(server, { notifications }));
    expect(notifications.alerts).toEqual([]);
  });
});

async function launchApp(summary, notifications) {
  server.handleRoute(getNotificationSummary, () => summary);
  await renderApp(await createSignedInPlatform(server, { notifications }), '/settings');
  await screen.findByText('What to notify about, and when');
  await waitFor(() => expect(server.listRequests(getNotificationSummary)).not.toEqual([]));
}

test.each([
  [0, 'undetermined'],
  [1, 'granted'],
])(
  'with %i unread notifications the permission is %s after launch',
  async (unreadCount, expected) => {
    const notifications = createTestNotifications();
    await launchApp({ unreadCount, hasPushSender: false }, notifications);
    await waitFor(() => expect(notifications.permission).toBe(expected));
  },
);

test('the device token is registered with a server that has a push sender', async () => {
  const notifications = { ...createTestNotifications(), getPushToken: async () => 'ios:abc' };
  server.handleRoute(registerPushToken, () => ({}));
  await launchApp({ unreadCount: 0, hasPushSender: true }, notifications);
  await waitFor(() =>
    expect(server.listRequests(registerPushToken)).toMatchObject([{ input: { token: 'ios:abc' } }]),
  );
});
