import { AppState } from 'react-native';

export function installFakeAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return {
    isActive: () => AppState.currentState === 'active',
    setState(state) {
      AppState.currentState = state;
      [...listeners].forEach(listener => listener(state));
    },
  };
}
