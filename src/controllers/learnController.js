// SEAT(learn)
import { createStore } from 'zustand/vanilla';

export function createLearnController() {
  return { store: createStore(() => ({ corners: [] })) };
}
