import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

const POLL_INTERVAL_MS = 1500;

/** Refetches while mail is queued. A live hint for each mail would refetch a thousand times. */
export function useDeliveryPolling(hasQueuedMail: boolean, refetch: () => unknown): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!hasQueuedMail || !isFocused) {
      return;
    }
    const timer = setInterval(refetch, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasQueuedMail, isFocused, refetch]);
}
