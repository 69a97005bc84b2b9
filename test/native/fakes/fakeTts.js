import { DeviceEventEmitter } from 'react-native';
import { WORD_DURATION_MS } from '../../../dev/standIns/timedSpeech';
import { createNativeError, installNativeModule } from './nativeModules';

/** Follows TextToSpeech.m and TextToSpeechModule.java with patches/ applied. */
export function installFakeTts({ isAndroid, nativeClock }) {
  const tts = {
    hasEngine: true,
    readyAtMs: 0,
    isAudioFocusRefused: false,
    isFinishEventLost: false,
    languageTags: ['en-GB', 'de-DE'],
    voices: [],
    utterances: [],
    listAudibleUtterances: () =>
      tts.utterances.filter(({ volume }) => volume > 0),
    isSpeaking: () => queue.length > 0,
    failUtterance: () => endUtterance('tts-error'),
  };
  const config = { isDucking: false, silentSwitch: 'inherit' };
  const queue = [];
  let finishTimerId = null;
  let nextId = 1;

  function emitEndEvent(type, utterance) {
    utterance.endedAt = nativeClock.getEpochMs();
    if (type !== 'tts-finish' || !tts.isFinishEventLost) {
      nativeClock.setTimeout(
        () => DeviceEventEmitter.emit(type, { utteranceId: utterance.id }),
        0,
      );
    }
  }

  function startUtterance(utterance) {
    utterance.startedAt = nativeClock.getEpochMs();
    tts.utterances.push(utterance);
    finishTimerId = nativeClock.setTimeout(
      () => endUtterance('tts-finish'),
      utterance.text.trim().split(' ').length * WORD_DURATION_MS,
    );
  }

  function endUtterance(eventType) {
    nativeClock.clearTimeout(finishTimerId);
    emitEndEvent(eventType, queue.shift());
    if (queue.length > 0) {
      startUtterance(queue[0]);
    }
  }

  function clearQueue() {
    nativeClock.clearTimeout(finishTimerId);
    queue.splice(0).forEach(utterance => emitEndEvent('tts-cancel', utterance));
  }

  function assertReady() {
    if (isAndroid && nativeClock.getMonotonicMs() < tts.readyAtMs) {
      throw createNativeError('not_ready', 'TTS is not ready');
    }
    if (isAndroid && !tts.hasEngine) {
      throw createNativeError('no_engine', 'No TTS engine installed');
    }
  }

  async function updateConfig(patch) {
    assertReady();
    Object.assign(config, patch);
  }

  async function speak(text, params) {
    assertReady();
    if (isAndroid && config.isDucking && tts.isAudioFocusRefused) {
      throw createNativeError('EUNSPECIFIED', 'failed to request audio focus');
    }
    if (params.interrupt) {
      clearQueue();
    }
    const id = isAndroid ? String(nextId++) : nextId++;
    const volume = (isAndroid ? params.KEY_PARAM_VOLUME : params.volume) ?? 1;
    queue.push({ id, text, volume, ...config });
    if (queue.length === 1) {
      startUtterance(queue[0]);
    }
    return id;
  }

  installNativeModule('TextToSpeech', {
    speak,
    async stop() {
      assertReady();
      clearQueue();
    },
    async getInitStatus() {
      const delayMs = tts.readyAtMs - nativeClock.getMonotonicMs();
      if (delayMs > 0) {
        await new Promise(resolve => nativeClock.setTimeout(resolve, delayMs));
      }
      assertReady();
    },
    async setDefaultLanguage(languageTag) {
      if (!tts.languageTags.includes(languageTag)) {
        throw createNativeError(
          'lang_missing_data',
          'Language data is missing',
        );
      }
      return updateConfig({ languageTag, voiceId: null });
    },
    setDefaultVoice: voiceId => updateConfig({ voiceId }),
    setDefaultRate: rate => updateConfig({ rate }),
    setDucking: isDucking => updateConfig({ isDucking }),
    setIgnoreSilentSwitch: silentSwitch => updateConfig({ silentSwitch }),
    voices: async () => tts.voices,
    addListener(type) {
      if (!isAndroid && type === 'tts-error') {
        throw new Error('`tts-error` is not a supported event type');
      }
    },
  });
  return tts;
}
