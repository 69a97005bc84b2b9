import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { useIsScreenActive } from './useIsScreenActive';

export const POLL_INTERVAL_MS = 100;

/** Calls the memoized `onPoll` every POLL_INTERVAL_MS on an active screen. */
export function usePolling(onPoll) {
  const { clock } = useRuntime().services;
  const isActive = useIsScreenActive();

  useEffect(() => {
    let timerId = null;
    function runPoll() {
      onPoll();
      timerId = clock.setTimeout(runPoll, POLL_INTERVAL_MS);
    }
    if (isActive) {
      runPoll();
    }
    return () => clock.clearTimeout(timerId);
  }, [clock, isActive, onPoll]);
}

/** Polls the memoized `readValue`, and renders only when its result changes. */
export function usePolledValue(readValue) {
  const [value, setValue] = useState(readValue);
  usePolling(useCallback(() => setValue(readValue()), [readValue]));
  return value;
}
