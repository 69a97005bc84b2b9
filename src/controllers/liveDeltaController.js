// SEAT(circuit)
import { createStore } from 'zustand/vanilla';

export function createLiveDeltaController() {
  return { store: createStore(() => ({})) };
}
