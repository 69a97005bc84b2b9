// SEAT(sessions)
import { createStore } from 'zustand/vanilla';

export function createSessionController() {
  return { store: createStore(() => ({ activeSession: null, sessions: [] })) };
}
