/** Holds the screen on while the `keepAwake` setting is on. */
export function createKeepAwakeController({ services, settings }) {
  function applySetting() {
    services.keepAwake.setEnabled(settings.store.getState().keepAwake);
  }

  const unsubscribeFunctions = [
    settings.store.subscribe(applySetting),
    // On Android the flag belongs to the activity, which can be recreated.
    services.background.subscribeToForeground(applySetting),
  ];

  function dispose() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }

  return { load: applySetting, dispose };
}
