import { createTimedSpeech } from '../../dev/standIns/timedSpeech';
import { getAppRuntime } from '../../src/controllers/appRuntime';
import { createRehearsalController } from '../../src/controllers/rehearsalController';
import { getDeliveryDelays } from '../../src/engine/deliveryDelays';
import { createTestServices } from '../support/testServices';

/** Launches the controllers without screens, on a voice that takes time. */
export async function launchRuntime(overrides) {
  const services = createTestServices(overrides);
  services.speech = createTimedSpeech(services.clock);
  const runtime = getAppRuntime(services);
  await runtime.loaded;
  return runtime;
}

/** Creates a rehearsal as its focused screen does. */
export async function openRehearsal() {
  const runtime = await launchRuntime();
  const rehearsal = createRehearsalController(runtime);
  const deactivate = rehearsal.activate();
  return { runtime, rehearsal, deactivate, clock: runtime.services.clock };
}

/** Delivers `fixes` to the live drive controller at their own pace. */
export async function driveFixes({ services, drive }, fixes) {
  const delaysMs = getDeliveryDelays(fixes);
  for (const [index, fix] of fixes.entries()) {
    await services.clock.advance(delaysMs[index]);
    drive.handleFix(fix);
  }
}

export function listSpokenTexts({ services }) {
  return services.speech.utterances.map(({ text }) => text);
}

export function getToastMessage({ toastStore }) {
  return toastStore.getState().message;
}
