import { DEFAULT_START_TIME_MS } from '../../../dev/simulator/receiver';
import { createScriptedBackground } from '../../../dev/standIns/scriptedBackground';
import { createVirtualClock } from '../../../dev/standIns/virtualClock';
import { createDriveController } from '../../../src/controllers/driveController';
import { createSessionController } from '../../../src/controllers/sessionController';
import { createSettingsController } from '../../../src/controllers/settingsController';
import { createI18n } from '../../../src/i18n';
import { createFailingStore } from '../../standIns/failingStore';
import { createRecordingSpeech } from '../../standIns/recordingSpeech';

const i18n = createI18n('en');

export function waitForWrites() {
  return new Promise(resolve => setImmediate(resolve));
}

export function createSilentDrive(clock = createVirtualClock()) {
  const speech = createRecordingSpeech();
  return createDriveController({ clock, speech, options: { voiceOn: false } });
}

/** Loads the session controller, without screens, on a copy of `values`. */
export async function launchSessions({
  values = [],
  keyValueStore = createFailingStore(new Map(values)),
  clock = createVirtualClock({ startEpochMs: DEFAULT_START_TIME_MS }),
  drive = createSilentDrive(clock),
} = {}) {
  const background = createScriptedBackground();
  const toastKeys = [];
  const runtime = {
    services: { clock, keyValueStore, background },
    drive,
    i18n,
    showToast: key => toastKeys.push(key),
  };
  const settings = createSettingsController(runtime);
  const sessions = createSessionController({ ...runtime, settings });
  await sessions.load();
  await waitForWrites();

  async function playFixes(fixes) {
    let previousTimeMs = fixes[0].t;
    for (const fix of fixes) {
      clock.advanceSync(fix.t - previousTimeMs);
      previousTimeMs = fix.t;
      drive.handleFix(fix);
      await waitForWrites();
    }
  }

  async function recordSession(fixes) {
    await sessions.startSession();
    await playFixes(fixes);
    const sessionId = await sessions.endSession();
    return listSessions().find(session => session.id === sessionId);
  }

  async function advanceClock(durationMs) {
    await clock.advance(durationMs);
    await waitForWrites();
  }

  function listSessions() {
    return sessions.store.getState().sessions;
  }

  return {
    ...runtime.services,
    settings,
    sessions,
    toastKeys,
    listSessions,
    playFixes,
    recordSession,
    advanceClock,
    /** Launches again on what is stored now, as after a kill. */
    relaunch: () => launchSessions({ values: keyValueStore.values }),
  };
}
