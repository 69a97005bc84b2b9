import { useStore } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';

export function useSetting(name) {
  return useStore(useRuntime().settings.store, settings => settings[name]);
}
