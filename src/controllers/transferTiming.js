import { getDeliveryDelays } from '../engine/deliveryDelays';
import { createDriveController } from './driveController';
import { createSessionDraft } from './sessionDraft';

const FIXES_PER_SLICE = 100;

const SILENT_SPEECH = { async speak() {}, stop() {}, wakeOutput() {} };

/**
 * Runs `fixes` through a silent drive controller, and returns the session's
 * archive, or null if no fix is usable. Yields its progress, from 0 to 1.
 */
export function* timeRecordingInSlices({ name, fixes }) {
  let elapsedMs = 0;
  // Timers only serve notes between fixes; laps depend on the fixes alone.
  const clock = {
    getMonotonicMs: () => elapsedMs,
    setTimeout: () => null,
    clearTimeout() {},
  };
  const drive = createDriveController({
    clock,
    speech: SILENT_SPEECH,
    options: { voiceOn: false },
  });
  const draft = createSessionDraft(drive);
  const delaysMs = getDeliveryDelays(fixes);
  for (let index = 0; index < fixes.length; index++) {
    if (index % FIXES_PER_SLICE === 0) {
      yield index / fixes.length;
    }
    elapsedMs += delaysMs[index];
    drive.handleFix(fixes[index]);
  }
  return draft.finish(name);
}
