import { screen, userEvent, within } from '@testing-library/react-native';
import * as Updates from 'expo-updates';
import { advanceTime } from '../../../test/advance-time.ts';
import { FakeServer } from '../../../test/fake-server.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createSignedInPlatform, createTestPlatform } from '../../../test/test-platform.ts';
import { phoneUpdates } from '../../platform/updates/phone.ts';

jest.mock('expo-updates', () => ({
  isEnabled: true,
  checkForUpdateAsync: jest.fn(),
  fetchUpdateAsync: jest.fn(async () => ({ isNew: true })),
  reloadAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

async function openUpdatesScreen() {
  const updates = { ...phoneUpdates, version: '1.2.3' };
  await renderApp(await createSignedInPlatform(new FakeServer(), { updates }), '/settings/updates');
  await screen.findByText('Version 1.2.3');
}

test('an update downloads in the background and is applied only by the tap', async () => {
  Updates.checkForUpdateAsync.mockResolvedValue({ isAvailable: true });
  await openUpdatesScreen();
  const restartButton = await screen.findByText('Restart to apply');
  await advanceTime(60_000);
  expect(Updates.fetchUpdateAsync).toHaveBeenCalledTimes(1);
  expect(Updates.reloadAsync).not.toHaveBeenCalled();

  await userEvent.press(restartButton);

  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
});

test('"Check now" repeats a check that failed', async () => {
  Updates.checkForUpdateAsync.mockRejectedValueOnce(new Error('offline'));
  Updates.checkForUpdateAsync.mockResolvedValue({ isAvailable: false });
  await openUpdatesScreen();
  await screen.findByText(/The check failed/);

  await userEvent.press(screen.getByText('Check now'));

  expect(await screen.findByText('You have the latest version.')).toBeOnTheScreen();
});

test('someone who is signed out can apply a downloaded update', async () => {
  Updates.checkForUpdateAsync.mockResolvedValue({ isAvailable: true });
  await renderApp(createTestPlatform(new FakeServer(), { updates: { ...phoneUpdates } }));

  await userEvent.press(await screen.findByText('Restart'));

  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
});

describe('a downloaded update', () => {
  beforeEach(async () => {
    Updates.checkForUpdateAsync.mockResolvedValue({ isAvailable: true });
    const platform = await createSignedInPlatform(new FakeServer(), {
      updates: { ...phoneUpdates },
    });
    await renderApp(platform, '/settings');
    await screen.findByText('Restart');
  });

  test('is offered until the user postpones it', async () => {
    await advanceTime(60_000);
    await userEvent.press(screen.getByLabelText('Later'));
    expect(screen.queryByText('Restart')).toBeNull();
  });

  test('marks the "More" tab that holds Settings', () => {
    const moreTab = screen.getAllByRole('tab').at(-1);
    expect(within(moreTab).getByLabelText('New version')).toBeOnTheScreen();
  });
});
