import { createStore } from 'zustand/vanilla';
import { hasAcceptedDisclaimer } from '../storage/settingsSchema';

/**
 * Owns the permission status, the single location watch and the foreground
 * service. Both run in the background only during a session.
 */
export function createLocationController({
  services,
  settings,
  sessions,
  drive,
  i18n,
  showToast,
}) {
  const { location, background } = services;
  const store = createStore(() => ({ status: 'undetermined' }));
  let stopWatch = null;
  let isServiceRequested = false;
  let statusRevision = 0;

  const getStatus = () => store.getState().status;
  const hasSession = () => sessions.store.getState().activeSession !== null;

  function setStatus(status) {
    const wasGranted = getStatus() === 'granted';
    statusRevision += 1;
    store.setState({ status });
    if (wasGranted && status === 'disabled') {
      drive.reset();
    }
  }

  function handleFix(fix) {
    if (getStatus() === 'granted') {
      drive.handleFix(fix);
    }
  }

  function syncWatch() {
    // A running watch reports when location is enabled again.
    const canWatch =
      getStatus() === 'granted' ||
      (getStatus() === 'disabled' && stopWatch !== null);
    const shouldWatch =
      canWatch &&
      hasAcceptedDisclaimer(settings.store.getState()) &&
      (background.isForeground() || hasSession());
    if (shouldWatch && !stopWatch) {
      stopWatch = location.watch(handleFix, setStatus);
    } else if (!shouldWatch && stopWatch) {
      stopWatch();
      stopWatch = null;
      drive.reset();
    }
  }

  // Android crashes a location service that starts without the permission,
  // and refuses one that starts from the background.
  function canStartService() {
    return (
      hasSession() && getStatus() === 'granted' && background.isForeground()
    );
  }

  function startService() {
    isServiceRequested = true;
    background
      .start({
        title: i18n.t('device.notificationTitle'),
        description: i18n.t('device.notificationText'),
      })
      .catch(() => showToast('device.backgroundUnavailable'));
  }

  function stopService() {
    isServiceRequested = false;
    background.stop();
  }

  function syncServices() {
    if (!isServiceRequested && canStartService()) {
      startService();
    } else if (isServiceRequested && !hasSession()) {
      stopService();
    }
    syncWatch();
  }

  /** Reads the status without prompting; a failed read keeps the last one. */
  async function refreshStatus() {
    const revision = statusRevision;
    const status = await location.getPermission().catch(getStatus);
    // Android resumes the app as its prompt closes: the prompt's result wins.
    if (revision === statusRevision) {
      setStatus(status);
    }
  }

  async function requestPermission() {
    setStatus(await location.requestPermission().catch(getStatus));
  }

  function openSettings() {
    return location
      .openSettings()
      .catch(() => showToast('device.settingsUnavailable'));
  }

  function handleForegroundChange(isForeground) {
    // The service may have failed to start, or have been stopped meanwhile.
    if (canStartService()) {
      startService();
    }
    syncWatch();
    if (isForeground) {
      refreshStatus();
    }
  }

  const unsubscribeFunctions = [
    store.subscribe(syncServices),
    settings.store.subscribe(syncServices),
    sessions.store.subscribe(syncServices),
    background.subscribeToForeground(handleForegroundChange),
  ];

  function dispose() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    stopWatch?.();
    stopService();
  }

  return {
    store,
    load: refreshStatus,
    requestPermission,
    openSettings,
    dispose,
  };
}
