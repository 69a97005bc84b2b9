import { createStore } from 'zustand/vanilla';
import {
  DEFAULT_SETTINGS,
  DISCLAIMER_VERSION,
  settingsSchema,
} from '../storage/settingsSchema';
import { createVersionedValue } from '../storage/versionedValue';

export function createSettingsController({ services, showToast }) {
  const store = createStore(() => DEFAULT_SETTINGS);
  const storedSettings = createVersionedValue({
    keyValueStore: services.keyValueStore,
    key: 'settings',
    schema: settingsSchema,
  });

  async function load() {
    const { data = DEFAULT_SETTINGS } = await storedSettings.read();
    store.setState(data);
  }

  async function update(patch) {
    store.setState(patch);
    try {
      await storedSettings.write(store.getState());
    } catch {
      showToast('common.settingsNotSaved');
    }
  }

  function acceptDisclaimer() {
    return update({
      disclaimerAcceptedAt: new Date(services.clock.getEpochMs()).toISOString(),
      disclaimerVersion: DISCLAIMER_VERSION,
    });
  }

  async function reset() {
    await storedSettings.waitForWrites();
    store.setState(DEFAULT_SETTINGS);
  }

  return { store, load, update, acceptDisclaimer, reset };
}
