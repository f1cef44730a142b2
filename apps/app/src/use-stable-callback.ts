import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler for a memoised child. It never changes, and calls the latest `handler`. */
export function useStableCallback<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latestHandler = useRef(handler);
  useLayoutEffect(() => {
    latestHandler.current = handler;
  });
  return useCallback((...args) => latestHandler.current(...args), []);
}
