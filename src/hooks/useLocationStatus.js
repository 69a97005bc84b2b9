import { useStore } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';

export function useLocationStatus() {
  return useStore(useRuntime().location.store, state => state.status);
}
