import { simulateLaps } from '../../dev/simulator';
import { getAppRuntime } from '../../src/controllers/appRuntime';
import { writeRecording } from '../../src/formats';
import { createTestServices } from '../support/testServices';

export const LAP_FIXES = simulateLaps({ seed: 1 }).fixes;
export const LAP_CSV = writeRecording('csv', { fixes: LAP_FIXES });

export function shiftFixes(fixes, offsetMs) {
  return fixes.map(fix => ({ ...fix, t: fix.t + offsetMs }));
}

/** Launches the app's controllers on stand-ins, without any screen. */
export async function launchRuntime(serviceOverrides) {
  const runtime = getAppRuntime(createTestServices(serviceOverrides));
  await runtime.loaded;
  return runtime;
}

export function listSessions(runtime) {
  return runtime.sessions.store.getState().sessions;
}

export function getJobState(runtime) {
  return runtime.transfer.store.getState();
}

/** Delivers `fixes`, which are one second apart, to the live drive controller. */
export function deliverFixes(runtime, fixes) {
  for (const fix of fixes) {
    runtime.services.clock.advanceSync(1000);
    runtime.drive.handleFix(fix);
  }
}

export async function recordSession(runtime, fixes) {
  await runtime.sessions.startSession();
  deliverFixes(runtime, fixes);
  const sessionId = await runtime.sessions.endSession();
  // Forgets the position, since a car at speed on the circuit blocks transfers.
  runtime.drive.reset();
  return listSessions(runtime).find(session => session.id === sessionId);
}

export async function importText(runtime, text, name = 'laps.csv') {
  runtime.services.files.setNextFile({ name, text });
  await runtime.transfer.importRecording();
  return getJobState(runtime);
}

/** Returns the session that `text` gives on a fresh install. */
export async function importIntoEmptyApp(text, name) {
  const runtime = await launchRuntime();
  const { error } = await importText(runtime, text, name);
  if (error) {
    throw error;
  }
  return listSessions(runtime)[0];
}

/** Calls `callback` once, when the state of the job satisfies `predicate`. */
export function runOnJobState(runtime, predicate, callback) {
  const unsubscribe = runtime.transfer.store.subscribe(state => {
    if (predicate(state)) {
      unsubscribe();
      callback();
    }
  });
}

/** Makes every write of a key that starts with `prefix` fail. */
export function failWrites({ services: { keyValueStore } }, prefix) {
  const { setItem } = keyValueStore;
  return jest
    .spyOn(keyValueStore, 'setItem')
    .mockImplementation((key, value) =>
      key.startsWith(prefix)
        ? Promise.reject(new Error('Disk full.'))
        : setItem(key, value),
    );
}
