import { createStore } from 'zustand/vanilla';
import { hasAcceptedDisclaimer } from '../storage/settingsSchema';

/** Owns the permission status and the single location watch. */
export function createLocationController({
  services,
  settings,
  sessions,
  drive,
}) {
  const { location, background } = services;
  const store = createStore(() => ({ status: 'undetermined' }));
  let stopWatch = null;

  function setStatus(status) {
    store.setState({ status });
  }

  function syncWatch() {
    const shouldWatch =
      store.getState().status === 'granted' &&
      hasAcceptedDisclaimer(settings.store.getState()) &&
      (background.isForeground() ||
        sessions.store.getState().activeSession !== null);
    if (shouldWatch && !stopWatch) {
      stopWatch = location.watch(drive.handleFix, setStatus);
    } else if (!shouldWatch && stopWatch) {
      stopWatch();
      stopWatch = null;
      drive.reset();
    }
  }

  async function load() {
    setStatus(await location.getPermission());
  }

  async function requestPermission() {
    setStatus(await location.requestPermission());
  }

  store.subscribe(syncWatch);
  settings.store.subscribe(syncWatch);
  sessions.store.subscribe(syncWatch);
  const unsubscribeFromForeground = background.subscribeToForeground(load);

  function dispose() {
    unsubscribeFromForeground();
    stopWatch?.();
  }

  return {
    store,
    load,
    requestPermission,
    openSettings: location.openSettings,
    dispose,
  };
}
