import { createStore } from 'zustand/vanilla';
import { STANDING_SPEED_MPS } from '../engine/travelDetector';
import { KMH_PER_MPS } from '../utils/units';

// Above walking pace, so that a phone can be carried around.
const DRIVING_SPEED_KMH = 15;
// A halt at a junction or a short loss of signal does not end a drive.
export const DRIVING_TIMEOUT_MS = 15000;

function isBeingDriven({ mode, speedKmh, isWeakGps }) {
  // On the circuit, live notes start at this speed. Off it, a weak fix is
  // ignored, since indoor positions jump.
  return mode === 'circuit'
    ? speedKmh >= STANDING_SPEED_MPS * KMH_PER_MPS
    : speedKmh >= DRIVING_SPEED_KMH && !isWeakGps;
}

/**
 * The only way for practice notes to reach the speech service. It is silent
 * in the background and while `blockReason` is 'session' or 'driving'.
 */
export function createLearnVoice({ services, drive, sessions }) {
  const { clock, speech, background } = services;
  const store = createStore(() => ({ blockReason: null }));
  let isDriving = false;
  let drivingTimerId = null;
  let pendingUtteranceCount = 0;

  function isAvailable() {
    return store.getState().blockReason === null && background.isForeground();
  }

  /** Resolves when `text` has ended; the screen shows it if speech fails. */
  async function speak(text) {
    if (!isAvailable() || drive.isSpeaking()) {
      return;
    }
    const { language, volumeBoost } = drive.getOptions();
    pendingUtteranceCount += 1;
    await speech.speak(text, { language, volumeBoost }).catch(() => {});
    pendingUtteranceCount -= 1;
  }

  function stop() {
    // A live note has already replaced the practice note, and must not be cut.
    if (pendingUtteranceCount > 0 && !drive.isSpeaking()) {
      speech.stop();
    }
  }

  function wakeOutput(durationMs) {
    if (isAvailable() && !drive.isSpeaking()) {
      speech.wakeOutput(durationMs);
    }
  }

  function stopIfUnavailable() {
    if (!isAvailable()) {
      stop();
    }
  }

  function getBlockReason() {
    if (sessions.store.getState().activeSession) {
      return 'session';
    }
    return isDriving ? 'driving' : null;
  }

  function publishBlockReason() {
    const blockReason = getBlockReason();
    if (blockReason !== store.getState().blockReason) {
      store.setState({ blockReason });
      stopIfUnavailable();
    }
  }

  function setDriving(nextIsDriving) {
    isDriving = nextIsDriving;
    publishBlockReason();
  }

  function handleDriveState(state, previousState) {
    if (isBeingDriven(state)) {
      clock.clearTimeout(drivingTimerId);
      setDriving(true);
    } else if (isBeingDriven(previousState)) {
      drivingTimerId = clock.setTimeout(
        () => setDriving(false),
        DRIVING_TIMEOUT_MS,
      );
    }
  }

  const subscriptions = [
    drive.store.subscribe(handleDriveState),
    sessions.store.subscribe(publishBlockReason),
    background.subscribeToForeground(stopIfUnavailable),
  ];

  function dispose() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clock.clearTimeout(drivingTimerId);
    stop();
  }

  return { store, isAvailable, speak, stop, wakeOutput, dispose };
}
