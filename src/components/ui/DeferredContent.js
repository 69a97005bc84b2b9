import { useDeferredValue } from 'react';

/** Renders `children` after the rest, for content below the first screen. */
export function DeferredContent({ children }) {
  return useDeferredValue(children, null);
}
