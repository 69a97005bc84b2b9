import { createStore } from 'zustand/vanilla';
import { createI18n, resolveLanguage } from '../i18n';
import { createDriveController, selectDriveOptions } from './driveController';
import { createKeepAwakeController } from './keepAwakeController';
import { createLearnController } from './learnController';
import { createLiveDeltaController } from './liveDeltaController';
import { createLocationController } from './locationController';
import { createSessionController } from './sessionController';
import { createSettingsController } from './settingsController';
import { createTrackInfoController } from './trackInfoController';
import { createTransferController } from './transferController';

// In dependency order: a controller may use those above it.
const CONTROLLER_FACTORIES = {
  settings: createSettingsController,
  drive: ({ services }) => createDriveController(services),
  sessions: createSessionController,
  learn: createLearnController,
  liveDelta: createLiveDeltaController,
  location: createLocationController,
  keepAwake: createKeepAwakeController,
  trackInfo: createTrackInfoController,
  transfer: createTransferController,
};

/** Creates the controllers. They live outside React, to run while locked. */
function createAppRuntime(services) {
  const i18n = createI18n('en');
  const toastStore = createStore(() => ({ message: null }));
  const runtime = {
    services,
    i18n,
    toastStore,
    showToast,
    deleteAllData,
    dispose,
  };
  const controllers = [];
  for (const [name, createController] of Object.entries(CONTROLLER_FACTORIES)) {
    runtime[name] = createController(runtime);
    controllers.push(runtime[name]);
  }

  function showToast(translationKey, values) {
    toastStore.setState({ message: i18n.t(translationKey, values) });
  }

  function applySettings(settings) {
    const language = resolveLanguage(
      settings.language,
      services.locale.getLanguageTags(),
    );
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
    services.speech.prepare(language);
    runtime.drive.setOptions({ ...selectDriveOptions(settings), language });
  }

  async function loadControllers() {
    for (const controller of controllers) {
      await controller.load?.();
    }
  }

  async function deleteAllData() {
    const { keyValueStore } = services;
    for (const controller of [...controllers].reverse()) {
      await controller.reset?.();
    }
    try {
      // clear() would also drop the backup exclusion of the directory on iOS.
      await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
    } catch {
      await loadControllers();
      showToast('common.dataNotDeleted');
    }
  }

  function dispose() {
    controllers.forEach(controller => controller.dispose?.());
  }

  runtime.settings.store.subscribe(applySettings);
  applySettings(runtime.settings.store.getState());
  runtime.loaded = loadControllers();
  return runtime;
}

const runtimeByServices = new WeakMap();

/**
 * Returns the one runtime of `services`. Android can remount the root view
 * while a session is recording; that must not look like a fresh launch.
 */
export function getAppRuntime(services) {
  if (!runtimeByServices.has(services)) {
    runtimeByServices.set(services, createAppRuntime(services));
  }
  return runtimeByServices.get(services);
}
