import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectPersonalBest } from '../../controllers/sessionSelectors';
import { LAYOUTS } from '../../engine/layouts';
import { useSessions } from '../../hooks/useSessions';

/** Returns the corners with the driver's own notes applied. */
export function useCorners() {
  return useStore(useRuntime().learn.store, state => state.corners);
}

/** Returns why practice notes are off: 'session', 'driving' or null. */
export function useBlockReason() {
  return useStore(useRuntime().learn.voice.store, state => state.blockReason);
}

function selectBestLaps(state) {
  return Object.keys(LAYOUTS)
    .map(layout => selectPersonalBest(state, layout))
    .filter(Boolean);
}

/** Returns the personal best of each layout that has one. */
export function useBestLaps() {
  return useSessions(useShallow(selectBestLaps));
}
