import {
  acceptInvitation,
  createAccountError,
  previewInvitation,
  signIn,
  signOut,
} from '@sis/contract/accounts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeServer, TEST_PASSWORD } from '../../../test/fake-server.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createSignedInPlatform, createTestPlatform } from '../../../test/test-platform.ts';
import { Session } from '../../session/session.ts';

const INVITATION_LINK = '/invite#01AB1CDV23EF45GH';

function createInvitingServer() {
  const server = new FakeServer();
  const { user, school } = server.profiles[0]!;
  server.handleRoute(previewInvitation, () => ({
    schoolName: school.name,
    role: user.role,
    displayName: user.displayName,
    email: user.email!,
    hasAccount: false,
  }));
  server.handleRoute(acceptInvitation, () => {
    server.hasSession = true;
    const tokens = { refreshToken: 'new-refresh-token', deviceToken: 'new-device-token' };
    return { grant: { ...server.createGrant(), ...tokens }, profileId: user.id };
  });
  return server;
}

async function submitPassword(label) {
  await fireEvent.changeText(await screen.findByLabelText(label), TEST_PASSWORD);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}

test("a phone does not ask whether it is the user's own device", async () => {
  await renderApp(createTestPlatform(new FakeServer()));

  await screen.findByLabelText('Password');

  expect(screen.queryByText('This is my device')).toBeNull();
});

test('an invitation link leads to Home', async () => {
  await renderApp(createTestPlatform(createInvitingServer()), INVITATION_LINK);

  await submitPassword('New password');

  expect(await screen.findByLabelText('Main menu')).toBeOnTheScreen();
});

test('an account created after the preview is asked for its password', async () => {
  const server = createInvitingServer();
  server.handleRoute(acceptInvitation, () => {
    throw createAccountError('wrong_account_password', { field: 'password' });
  });
  await renderApp(createTestPlatform(server), INVITATION_LINK);

  await submitPassword('New password');

  expect(await screen.findByLabelText('Your current password')).toBeOnTheScreen();
});

test('an invitation accepted while signed in ends the replaced session', async () => {
  const server = createInvitingServer();
  // The default handler tracks a single session, so it would also end the new one.
  server.handleRoute(signOut, () => ({}));
  await renderApp(await createSignedInPlatform(server), INVITATION_LINK);

  await submitPassword('New password');

  await waitFor(() => expect(server.listRequests(signOut)).toHaveLength(1));
  expect(server.listRequests(signOut)[0]!.input.refreshToken).toBe('refresh-token');
});

test('a phone stays a known device after sign-out', async () => {
  const server = createInvitingServer();
  const platform = createTestPlatform(server);
  const app = await renderApp(platform, INVITATION_LINK);
  await submitPassword('New password');
  await screen.findByLabelText('Main menu');
  await app.unmount();
  const session = new Session(platform);
  await session.restore();
  await session.signOut();

  await renderApp(platform);
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), 'novakova@school.example');
  await submitPassword('Password');

  await screen.findByLabelText('Main menu');
  expect(server.listRequests(signIn)[0]!.input.deviceToken).toBe('new-device-token');
});
