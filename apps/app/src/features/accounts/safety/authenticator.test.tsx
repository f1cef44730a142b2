import { getAccount, startAuthenticatorSetup } from '@sis/contract/accounts-safety';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeServer, TEST_PASSWORD } from '../../../../test/fake-server.ts';
import { renderApp } from '../../../../test/render-app.tsx';
import { createSignedInPlatform } from '../../../../test/test-platform.ts';

const SETUP = { secret: 'ABCDEFGH', otpauthUri: 'otpauth://totp/school?secret=ABCDEFGH' };

async function openScanStep() {
  const server = new FakeServer();
  server.handleRoute(getAccount, () => ({
    email: 'parent@example.org',
    pendingEmail: null,
    hasAuthenticator: false,
    isAuthenticatorRequired: false,
    recoveryCodeCount: 0,
    devices: [],
  }));
  server.handleRoute(startAuthenticatorSetup, () => SETUP);
  await renderApp(await createSignedInPlatform(server), '/settings/account');
  await fireEvent.press(await screen.findByText('Authenticator app'));
  await fireEvent.changeText(screen.getByLabelText(/^Your .* password$/), TEST_PASSWORD);
  await fireEvent.press(screen.getByText('Continue'));
}

test('a phone hands the otpauth link to its authenticator app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
  await openScanStep();

  await fireEvent.press(await screen.findByText('Open in the app'));

  expect(openUrl).toHaveBeenCalledWith(SETUP.otpauthUri);
});

test('a phone without an authenticator app says to install one', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity handles the URL'));
  await openScanStep();

  await fireEvent.press(await screen.findByText('Open in the app'));

  expect(await screen.findByText(/has no authenticator app/)).toBeOnTheScreen();
});
