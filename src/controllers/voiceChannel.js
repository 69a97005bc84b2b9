import { MS_PER_SECOND } from '../utils/units';

// Keeps the output open if the note then comes later than predicted.
const WAKE_OVERRUN_MS = 1000;
const WARM_UP_DURATION_MS = 500;

/** Drives the speech service, and calls `onFinish` when an utterance ends. */
export function createVoiceChannel(speech, onFinish) {
  let currentUtterance = null;
  let awakeUntilMs = -Infinity;

  async function speak(text, { language, volumeBoost }) {
    const utterance = { text };
    currentUtterance = utterance;
    awakeUntilMs = -Infinity;
    // A failed voice must stop neither the card nor later notes.
    await new Promise(resolve =>
      resolve(speech.speak(text, { language, volumeBoost })),
    ).catch(() => {});
    if (currentUtterance === utterance) {
      currentUtterance = null;
      onFinish();
    }
  }

  function stop() {
    if (currentUtterance) {
      currentUtterance = null;
      speech.stop();
    }
  }

  /** Loads the voice, which can delay the first utterance by a second. */
  function warmUp() {
    if (!currentUtterance) {
      speech.wakeOutput(WARM_UP_DURATION_MS);
    }
  }

  /**
   * Opens the audio output `leadInMs` before a note, since Bluetooth drops the
   * start of a sound. Returns the time at which to call this again.
   */
  function wakeBeforeNote(
    { nowMs, noteDueAtMs, lookahead },
    { leadInMs, voiceOn },
  ) {
    if (
      leadInMs === 0 ||
      !voiceOn ||
      currentUtterance ||
      noteDueAtMs <= awakeUntilMs
    ) {
      return Infinity;
    }
    const wakeAtMs = noteDueAtMs - leadInMs - lookahead.leadSec * MS_PER_SECOND;
    if (nowMs < wakeAtMs) {
      return wakeAtMs;
    }
    awakeUntilMs = noteDueAtMs + WAKE_OVERRUN_MS;
    speech.wakeOutput(awakeUntilMs - nowMs);
    return Infinity;
  }

  return {
    speak,
    stop,
    warmUp,
    wakeBeforeNote,
    isSpeaking: () => currentUtterance !== null,
  };
}
