import { HOUR_MS } from '@sis/rules/durations';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useUpdateMonitor } from './update-monitor.ts';

const CHECK_INTERVAL_MS = HOUR_MS;

/** Checks at start, on return to the foreground and hourly. */
export function BackgroundUpdateCheck(): null {
  const { checkForUpdate } = useUpdateMonitor();

  useEffect(() => {
    void checkForUpdate();
    const timer = setInterval(checkForUpdate, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void checkForUpdate();
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [checkForUpdate]);

  return null;
}
