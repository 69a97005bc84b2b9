import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { MS_PER_MINUTE } from '../utils/units';
import { useIsScreenActive } from './useIsScreenActive';

/** Returns the current minute in epoch ms; it advances on an active screen. */
export function useCurrentMinute() {
  const { clock } = useRuntime().services;
  const isActive = useIsScreenActive();

  const subscribe = useCallback(
    onMinuteChange => {
      let timerId = null;
      function handleTick() {
        onMinuteChange();
        const delayMs = MS_PER_MINUTE - (clock.getEpochMs() % MS_PER_MINUTE);
        timerId = clock.setTimeout(handleTick, delayMs);
      }
      if (isActive) {
        handleTick();
      }
      return () => clock.clearTimeout(timerId);
    },
    [clock, isActive],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getEpochMs() / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
}
