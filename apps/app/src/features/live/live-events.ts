import type { LiveEvent } from '@sis/contract/live';
import { useEffect, useEffectEvent } from 'react';

type Listener = (event: LiveEvent) => void;

const listeners = new Set<Listener>();

export function emitLiveEvent(event: LiveEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** Calls `listener` with each event of the open profile's socket. */
export function useLiveEvents(listener: Listener): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const subscription: Listener = (event) => handleEvent(event);
    listeners.add(subscription);
    return () => void listeners.delete(subscription);
  }, []);
}
