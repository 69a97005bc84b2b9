import { useRuntime } from '../../contexts/RuntimeContext';
import { useLiveStore } from '../../hooks/useLiveStore';

/** Selects from the live drive's state while the screen is active. */
export function useDriveState(selector) {
  return useLiveStore(useRuntime().drive.store, selector);
}
