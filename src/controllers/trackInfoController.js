// SEAT(trackinfo)
import { createStore } from 'zustand/vanilla';

export function createTrackInfoController() {
  return { store: createStore(() => ({})) };
}
