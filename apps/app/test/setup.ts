import { configure } from '@testing-library/react-native';
import { TEST_NOW } from './test-profiles.ts';

// In fake time. It covers a request's retries and the probe that notices a reconnect.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(TEST_NOW);
});

// The real provider renders nothing until the native side has measured the window.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
