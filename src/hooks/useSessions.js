import { useStore } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';

export function useSessions(selector) {
  return useStore(useRuntime().sessions.store, selector);
}
