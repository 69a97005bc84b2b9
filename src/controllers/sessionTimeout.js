import { MS_PER_MINUTE } from '../utils/units';

export const SESSION_TIMEOUT_MINUTES = 30;
const SESSION_TIMEOUT_MS = SESSION_TIMEOUT_MINUTES * MS_PER_MINUTE;

/**
 * Calls `onTimeout` once `drive` has had no fix for 30 minutes. Returns a
 * function that cancels the watch. It compares the phone's epoch times,
 * because the monotonic clock and timers stop while the phone sleeps.
 */
export function watchFixTimeout({ services, drive, onTimeout }) {
  const { clock, background } = services;
  let lastFixAtMs = clock.getEpochMs();
  let timerId = clock.setTimeout(checkTimeout, SESSION_TIMEOUT_MS);

  function getRemainingMs() {
    return lastFixAtMs + SESSION_TIMEOUT_MS - clock.getEpochMs();
  }

  function checkTimeout() {
    const remainingMs = getRemainingMs();
    clock.clearTimeout(timerId);
    if (remainingMs > 0) {
      timerId = clock.setTimeout(checkTimeout, remainingMs);
    } else {
      onTimeout();
    }
  }

  // The position changes on weak fixes too, and before a fix is recorded.
  function handleDriveState({ position }, previousState) {
    if (position === previousState.position) {
      return;
    }
    if (getRemainingMs() > 0) {
      lastFixAtMs = clock.getEpochMs();
    } else {
      onTimeout();
    }
  }

  const unsubscribeFromDrive = drive.store.subscribe(handleDriveState);
  const unsubscribeFromForeground =
    background?.subscribeToForeground(checkTimeout);

  return function cancelWatch() {
    clock.clearTimeout(timerId);
    unsubscribeFromDrive();
    unsubscribeFromForeground?.();
  };
}
