import { fireEvent, screen } from '@testing-library/react-native';
import { FakeServer, TEST_PASSWORD } from '../../test/fake-server.ts';
import { renderApp } from '../../test/render-app.tsx';
import { createSignedInPlatform, createTestPlatform } from '../../test/test-platform.ts';
import { getErrorMessage } from '../i18n/error-texts.ts';

async function submitSignIn(password) {
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), 'novakova@school.example');
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('the right password opens the app and puts the refresh token in the keychain', async () => {
  const platform = createTestPlatform(new FakeServer());
  await renderApp(platform);

  await submitSignIn(TEST_PASSWORD);

  expect(await screen.findByLabelText('Main menu')).toBeOnTheScreen();
  expect(await platform.refreshTokenStore.getToken()).toBe('refresh-token');
  const storedItems = await platform.storage.multiGet(await platform.storage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toMatch(/(access|refresh)-token/);
});

test('a wrong password leaves the user signed out', async () => {
  const platform = createTestPlatform(new FakeServer());
  await renderApp(platform);

  await submitSignIn('wrong password');

  expect(
    await screen.findByText(getErrorMessage({ code: 'invalid_credentials' })),
  ).toBeOnTheScreen();
  expect(await platform.refreshTokenStore.getToken()).toBeNull();
});

test('a signed-in user opens the app while the server is unreachable', async () => {
  const server = new FakeServer();
  const platform = await createSignedInPlatform(server);
  const firstLaunch = await renderApp(platform, '/settings');
  await screen.findByText('Alena Nováková');
  await firstLaunch.unmount();
  server.isReachable = false;

  await renderApp(platform, '/settings');

  expect(await screen.findByText(/^Offline\./)).toBeOnTheScreen();
  expect(screen.getByText('Alena Nováková')).toBeOnTheScreen();
});
