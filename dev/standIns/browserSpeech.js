import { createTimedSpeech } from './timedSpeech';

const NORMAL_VOLUME = 0.75;
const BOOSTED_VOLUME = 1;
const SPEECH_RATE = 1.15;

/** Ignores remote voices, which send the text to their vendor's server. */
export function findLocalVoice(language) {
  const voices = (window.speechSynthesis?.getVoices() ?? []).filter(
    voice => voice.localService && voice.lang.startsWith(language),
  );
  return voices.find(voice => voice.default) ?? voices[0] ?? null;
}

/**
 * A speech service that uses the browser's voice while `clock` runs at normal
 * speed. Utterances always finish on `clock`, with or without a voice.
 */
export function createBrowserSpeech(clock) {
  const timedSpeech = createTimedSpeech(clock);

  function stop() {
    timedSpeech.stop();
    window.speechSynthesis?.cancel();
  }

  function speak(text, { language, volumeBoost }) {
    // A voice slower than `clock` may complete its last word.
    if (timedSpeech.utterances.at(-1)?.endedAt > clock.getEpochMs()) {
      stop();
    }
    const voice = findLocalVoice(language);
    if (voice && clock.getSpeed() === 1) {
      const utterance = new window.SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.lang = voice.lang;
      utterance.rate = SPEECH_RATE;
      utterance.volume = volumeBoost ? BOOSTED_VOLUME : NORMAL_VOLUME;
      window.speechSynthesis.speak(utterance);
    }
    return timedSpeech.speak(text);
  }

  // Browsers start to load their voices at the first query.
  return { ...timedSpeech, speak, stop, prepare: findLocalVoice };
}
