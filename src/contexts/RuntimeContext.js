import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the services and controllers created by `createAppRuntime`. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
