import { useStore } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';

/** Returns `{ data, fetchedAt, errorCode, isFetching }` of one feed. */
export function useFeed(feedKey) {
  return useStore(useRuntime().trackInfo.store, state => state[feedKey]);
}
