import { useSyncExternalStore } from 'react';
import { useIsScreenActive } from './useIsScreenActive';

function skipSubscription() {
  return () => {};
}

/**
 * Like zustand's `useStore`, but unsubscribed while the screen is inactive.
 * Use it for a `store` that changes with every fix.
 */
export function useLiveStore(store, selector) {
  const isActive = useIsScreenActive();
  return useSyncExternalStore(
    isActive ? store.subscribe : skipSubscription,
    () => selector(store.getState()),
  );
}
