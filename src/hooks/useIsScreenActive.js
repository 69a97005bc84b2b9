import { useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useRuntime } from '../contexts/RuntimeContext';

/** Returns true while the screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const { background } = useRuntime().services;
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    background.subscribeToForeground,
    background.isForeground,
  );
  return isFocused && isForeground;
}
