import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import { configureEngine } from './engineSetup';

// Fractions of the device's media volume, which the app cannot exceed.
const VOLUMES = { silent: 0, normal: 0.75, boosted: 1 };
const MAX_SETUP_DELAY_MS = 1000;
const FINISH_TIMEOUT_BASE_MS = 3000;
const FINISH_TIMEOUT_PER_CHARACTER_MS = 150;
// A word in both languages, and a lower bound on its spoken duration.
const FILLER_WORD = 'pause ';
const FILLER_WORD_DURATION_MS = 300;

// `volume` on iOS and `interrupt` on both platforms come from patches/.
function createUtteranceOptions(volume) {
  return {
    volume,
    interrupt: true,
    androidParams: { KEY_PARAM_VOLUME: volume, interrupt: true },
  };
}

/** Starts `text` in place of the current utterance; resolves to its id. */
async function startUtterance(text, volume, isCancelled) {
  const options = createUtteranceOptions(volume);
  try {
    return await Tts.speak(text, options);
  } catch (error) {
    if (Platform.OS !== 'android' || isCancelled()) {
      throw error;
    }
    // With ducking on, Android speaks nothing if audio focus is refused. The
    // native module runs these three calls in order.
    const [, utteranceId] = await Promise.all([
      Tts.setDucking(false),
      Tts.speak(text, options),
      Tts.setDucking(true),
    ]);
    return utteranceId;
  }
}

export function createSpeechService({ clock }) {
  let setup = { language: null, isComplete: false, promise: Promise.resolve() };
  let currentUtterance = null;

  function setUpEngine(language) {
    if (setup.language !== language) {
      const nextSetup = { language, isComplete: false };
      nextSetup.promise = runSetup(nextSetup, setup.promise);
      setup = nextSetup;
    }
    return setup.promise;
  }

  async function runSetup(nextSetup, previousPromise) {
    await Promise.allSettled([previousPromise]);
    try {
      await configureEngine(nextSetup.language);
      nextSetup.isComplete = true;
    } catch (error) {
      // Clearing the language makes the next call retry.
      nextSetup.language = null;
      throw error;
    }
  }

  function settleUtterance(utterance, error) {
    if (utterance === null || utterance !== currentUtterance) {
      return;
    }
    currentUtterance = null;
    clock.clearTimeout(utterance.timerId);
    if (error) {
      utterance.reject(error);
    } else {
      utterance.resolve();
    }
  }

  async function playUtterance(utterance, text, { language, volumeBoost }) {
    const isCancelled = () => utterance !== currentUtterance;
    const requestedAtMs = clock.getMonotonicMs();
    await setUpEngine(language);
    if (isCancelled()) {
      return;
    }
    // A late note would describe a corner that the car has already reached.
    if (clock.getMonotonicMs() - requestedAtMs > MAX_SETUP_DELAY_MS) {
      throw new Error(`Speech engine setup exceeded ${MAX_SETUP_DELAY_MS} ms.`);
    }
    utterance.timerId = clock.setTimeout(
      () => settleUtterance(utterance),
      FINISH_TIMEOUT_BASE_MS + text.length * FINISH_TIMEOUT_PER_CHARACTER_MS,
    );
    const volume = volumeBoost ? VOLUMES.boosted : VOLUMES.normal;
    utterance.id = await startUtterance(text, volume, isCancelled);
  }

  function speak(text, options) {
    settleUtterance(currentUtterance);
    return new Promise((resolve, reject) => {
      const utterance = { id: null, timerId: null, resolve, reject };
      currentUtterance = utterance;
      playUtterance(utterance, text, options).catch(error =>
        settleUtterance(utterance, error),
      );
    });
  }

  function stop() {
    settleUtterance(currentUtterance);
    // Rejects only without a ready engine, when there is nothing to stop.
    Tts.stop(false).catch(() => {});
  }

  function prepare(language) {
    // The next speak() reports a missing engine.
    setUpEngine(language).catch(() => {});
  }

  /**
   * Holds the audio route open with a muted utterance of about `durationMs`.
   * It needs no timer: it ends by itself, or the next speak() replaces it.
   */
  function wakeOutput(durationMs) {
    if (setup.isComplete && currentUtterance === null) {
      const wordCount = Math.ceil(durationMs / FILLER_WORD_DURATION_MS);
      Tts.speak(
        FILLER_WORD.repeat(Math.max(1, wordCount)),
        createUtteranceOptions(VOLUMES.silent),
      ).catch(() => {});
    }
  }

  function handleEndEvent({ utteranceId }, error) {
    if (currentUtterance?.id === utteranceId) {
      settleUtterance(currentUtterance, error);
    }
  }

  Tts.addEventListener('tts-finish', event => handleEndEvent(event));
  Tts.addEventListener('tts-cancel', event => handleEndEvent(event));
  // iOS does not define this event, and logs an error for a listener.
  if (Platform.OS === 'android') {
    Tts.addEventListener('tts-error', event =>
      handleEndEvent(event, new Error('Speech synthesis failed.')),
    );
  }

  return { speak, stop, prepare, wakeOutput };
}
