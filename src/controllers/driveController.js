import { createStore } from 'zustand/vanilla';
import { createEngine } from '../engine/engine';
import { getVocabulary } from '../i18n/vocabulary';
import { DEFAULT_SETTINGS } from '../storage/settingsSchema';
import { corners } from '../track';
import { createUpdateTimer } from './updateTimer';
import { createVoiceChannel } from './voiceChannel';

/** Picks the settings that the drive controller takes as options. */
export function selectDriveOptions(settings) {
  const { leadSec, leadInMs, detail, voiceOn, volumeBoost } = settings;
  return { leadSec, leadInMs, detail, voiceOn, volumeBoost };
}

const DEFAULT_OPTIONS = {
  ...selectDriveOptions(DEFAULT_SETTINGS),
  language: 'en',
  corners,
};

/** Connects the engine to a clock, a voice and a store for the screens. */
export function createDriveController({
  clock,
  speech,
  options: initialOptions,
}) {
  const listeners = new Set();
  let options = { ...DEFAULT_OPTIONS, ...initialOptions };
  let engine = createEngine(getEngineOptions());
  let isTiming = false;
  const store = createStore(() => engine.update(clock.getMonotonicMs()).state);
  const timer = createUpdateTimer(clock, updateEngine);
  const voice = createVoiceChannel(speech, () => {
    engine.finishSpeech();
    updateEngine();
  });

  function getEngineOptions() {
    return { ...options, vocabulary: getVocabulary(options.language) };
  }

  function publishState(state) {
    const previousState = store.getState();
    for (const key in state) {
      if (state[key] !== previousState[key]) {
        store.setState(state, true);
        return;
      }
    }
  }

  function updateEngine() {
    const nowMs = clock.getMonotonicMs();
    const lookahead = timer.getLookahead(nowMs);
    const { state, events, noteDueAtMs, updateAtMs } = engine.update(
      nowMs,
      lookahead,
    );
    // Speech goes first: storage and screens must not delay it.
    for (const event of events) {
      if (event.type === 'speech') {
        voice.speak(event.text, options);
      } else if (event.mode === 'circuit' && options.voiceOn) {
        voice.warmUp();
      }
    }
    const wakeAtMs = voice.wakeBeforeNote(
      { nowMs, noteDueAtMs, lookahead },
      options,
    );
    timer.schedule(Math.min(updateAtMs, wakeAtMs), nowMs);
    publishState(state);
    for (const event of events) {
      listeners.forEach(listener => listener(event));
    }
  }

  function handleFix(rawFix) {
    const nowMs = clock.getMonotonicMs();
    timer.recordFix(nowMs);
    engine.addFix(rawFix, nowMs);
    updateEngine();
  }

  /** Adds a history that ends now, without firing the notes along it. */
  function handleFixes(rawFixes) {
    const nowMs = clock.getMonotonicMs();
    const lastTimeMs = rawFixes[rawFixes.length - 1].t;
    rawFixes.forEach(rawFix =>
      engine.addFix(rawFix, nowMs - (lastTimeMs - rawFix.t)),
    );
    updateEngine();
  }

  function setOptions(patch) {
    const isMuting = options.voiceOn && patch.voiceOn === false;
    options = { ...options, ...patch };
    engine.configure(getEngineOptions());
    if (isMuting) {
      voice.stop();
      engine.finishSpeech();
    }
    updateEngine();
  }

  function setTiming(nextIsTiming) {
    isTiming = nextIsTiming;
    engine.setTiming(isTiming);
    updateEngine();
    return engine.getTotals();
  }

  /** Speaks `text` in the first gap where it delays no note, if one comes. */
  function speakAside(text, { expiresInMs }) {
    engine.setAside({
      text,
      expiresAtMs: clock.getMonotonicMs() + expiresInMs,
    });
    updateEngine();
  }

  /** Stops speech and, unless laps are being timed, forgets the position. */
  function reset() {
    voice.stop();
    engine.finishSpeech();
    engine = isTiming ? engine : createEngine(getEngineOptions());
    updateEngine();
  }

  function dispose() {
    voice.stop();
    timer.cancel();
    listeners.clear();
  }

  return {
    store,
    handleFix,
    handleFixes,
    setOptions,
    getOptions: () => options,
    startTiming: () => setTiming(true),
    stopTiming: () => setTiming(false),
    getTotals: () => engine.getTotals(),
    getPose: () => engine.getPose(clock.getMonotonicMs()),
    getLapElapsedMs: () => engine.getLapElapsedMs(clock.getMonotonicMs()),
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isSpeaking: voice.isSpeaking,
    speakAside,
    reset,
    dispose,
  };
}
