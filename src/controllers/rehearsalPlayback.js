import { createDriveController } from './driveController';

const FIX_INTERVAL_MS = 1000;
// Beside a public road, the engine needs some seconds to enter circuit mode.
const HISTORY_OFFSETS_MS = [-4000, -3000, -2000, -1000, 0];

/**
 * Feeds `route` from `fromMs` on to a drive controller of its own, on which
 * timing never starts. After `stop`, that controller's card and pose stay as
 * they were. `onProgress` receives the position in ms after each fix.
 */
export function startPlayback({
  clock,
  voice,
  options,
  route,
  fromMs,
  onProgress,
}) {
  const startedAtMs = clock.getMonotonicMs();
  let stoppedAtMs = null;
  let timerId = null;

  function getPositionMs() {
    const nowMs = stoppedAtMs ?? clock.getMonotonicMs();
    return Math.min(route.durationMs, fromMs + nowMs - startedAtMs);
  }

  const drive = createDriveController({
    clock: { ...clock, getMonotonicMs: getPositionMs },
    // The caller decides whether a note in progress is cut.
    speech: { ...voice, stop() {} },
    options,
  });

  function scheduleFix() {
    const remainingMs = Math.ceil(route.durationMs - getPositionMs());
    timerId = clock.setTimeout(
      deliverFix,
      Math.min(FIX_INTERVAL_MS, remainingMs),
    );
  }

  function deliverFix() {
    const positionMs = getPositionMs();
    drive.handleFix(route.getFixAt(positionMs));
    scheduleFix();
    onProgress(positionMs);
  }

  function stop() {
    stoppedAtMs ??= clock.getMonotonicMs();
    clock.clearTimeout(timerId);
    drive.dispose();
  }

  drive.handleFixes(
    HISTORY_OFFSETS_MS.map(offsetMs => route.getFixAt(fromMs + offsetMs)),
  );
  scheduleFix();

  return { drive, getPositionMs, stop };
}
