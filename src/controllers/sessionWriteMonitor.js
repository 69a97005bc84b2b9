import { MS_PER_MINUTE } from '../utils/units';

const RETRY_DELAY_MS = 5000;
// Failures closer together than this count as one outage, with one toast.
const OUTAGE_GAP_MS = 5 * MS_PER_MINUTE;

/** Reports failed writes to the user, and retries them until they succeed. */
export function createWriteMonitor({ clock, store, showToast, retryWrites }) {
  let lastFailureAtMs = -Infinity;
  let timerId = null;

  function cancelRetry() {
    clock.clearTimeout(timerId);
  }

  function handleWriteStatus(hasFailedWrites) {
    const { hasUnsavedChanges } = store.getState();
    if (hasFailedWrites !== hasUnsavedChanges) {
      store.setState({ hasUnsavedChanges: hasFailedWrites });
    }
    if (!hasFailedWrites) {
      return;
    }
    const nowMs = clock.getMonotonicMs();
    if (!hasUnsavedChanges && nowMs - lastFailureAtMs > OUTAGE_GAP_MS) {
      showToast('sessions.notSavedToast');
    }
    lastFailureAtMs = nowMs;
    cancelRetry();
    timerId = clock.setTimeout(retryWrites, RETRY_DELAY_MS);
  }

  return { handleWriteStatus, cancelRetry };
}
