import { useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';

const NO_FIXES = [];

function useLoadedFixes(loadFixes, id) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    function storeResult(status, fixes) {
      if (isCurrent) {
        setResult({ id, status, fixes });
      }
    }
    if (id) {
      loadFixes(id).then(
        fixes => storeResult('ready', fixes),
        () => storeResult('error', NO_FIXES),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [loadFixes, id, attemptCount]);

  function retry() {
    setResult(null);
    setAttemptCount(count => count + 1);
  }

  if (id && result?.id === id) {
    return { status: result.status, fixes: result.fixes, retry };
  }
  return { status: id ? 'loading' : 'idle', fixes: NO_FIXES, retry };
}

/**
 * Returns `{ status, fixes, retry }`. `status` is 'idle' (no `lapId`),
 * 'loading', 'ready' or 'error'; `fixes` is empty unless it is 'ready'.
 */
export function useLapFixes(lapId) {
  return useLoadedFixes(useRuntime().sessions.loadLapFixes, lapId);
}

/** Like `useLapFixes`, for every fix of the session. */
export function useSessionFixes(sessionId) {
  return useLoadedFixes(useRuntime().sessions.loadSessionFixes, sessionId);
}
