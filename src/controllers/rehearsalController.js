import { createStore } from 'zustand/vanilla';
import { createLapProfile } from '../engine/comparison';
import {
  createPresetPace,
  createRecordedPace,
  createRehearsalRoute,
} from '../engine/learning/rehearsalRoute';
import { clamp } from '../utils/math';
import { startPlayback } from './rehearsalPlayback';

export const PRESET_LAP_TIMES_SEC = [840, 720, 600, 540, 480];
const DEFAULT_LAP_TIME_SEC = 720;
// Time to say "Rehearsal" before the first note.
export const INTRO_DURATION_MS = 1200;

/**
 * Plays a simulated lap or sector. In the store, `status` is 'paused',
 * 'playing' or 'finished', `paceSource` is `{ lapTimeSec }` or `{ lap }`, and
 * `drive` is the drive controller to show.
 */
export function createRehearsalController(runtime) {
  const { services, sessions, i18n, showToast } = runtime;
  const { clock, background } = services;
  const { voice } = runtime.learn;
  const store = createStore(() => ({
    status: 'paused',
    paceSource: { lapTimeSec: DEFAULT_LAP_TIME_SEC },
    layout: 'full',
    sectorIndex: null,
    voiceOn: runtime.drive.getOptions().voiceOn,
    positionMs: 0,
    durationMs: 0,
    drive: null,
  }));
  let pace = createPresetPace(DEFAULT_LAP_TIME_SEC);
  let requestedPaceSource = null;
  let route = null;
  let playback = null;
  let introTimerId = null;

  function stopPlayback() {
    clock.clearTimeout(introTimerId);
    playback?.stop();
    voice.stop();
  }

  function handleProgress(positionMs) {
    const isFinished = positionMs >= route.durationMs;
    if (isFinished) {
      playback.stop();
    }
    store.setState({ positionMs, status: isFinished ? 'finished' : 'playing' });
  }

  function replacePlayback(fromMs, voiceOn) {
    stopPlayback();
    playback = startPlayback({
      clock,
      voice,
      options: { ...runtime.drive.getOptions(), voiceOn },
      route,
      fromMs,
      onProgress: handleProgress,
    });
    store.setState({ drive: playback.drive, positionMs: fromMs });
  }

  function playFrom(positionMs) {
    replacePlayback(positionMs, store.getState().voiceOn);
  }

  function pauseAt(positionMs) {
    replacePlayback(positionMs, false);
    playback.stop();
    store.setState({ status: 'paused' });
  }

  function play() {
    if (store.getState().status === 'playing' || !voice.isAvailable()) {
      return;
    }
    if (store.getState().positionMs >= route.durationMs) {
      pauseAt(0);
    }
    const { positionMs, voiceOn } = store.getState();
    store.setState({ status: 'playing' });
    if (voiceOn) {
      voice.speak(i18n.t('learn.rehearsal.spokenIntro'));
    }
    introTimerId = clock.setTimeout(
      () => playFrom(positionMs),
      voiceOn ? INTRO_DURATION_MS : 0,
    );
  }

  function pause() {
    stopPlayback();
    if (store.getState().status === 'playing') {
      store.setState({
        status: 'paused',
        positionMs: playback.getPositionMs(),
      });
    }
  }

  function seekTo(targetMs) {
    const positionMs = clamp(targetMs, 0, route.durationMs);
    if (store.getState().status === 'playing') {
      playFrom(positionMs);
    } else {
      pauseAt(positionMs);
    }
  }

  function seekBy(offsetMs) {
    seekTo(playback.getPositionMs() + offsetMs);
  }

  function setVoiceOn(voiceOn) {
    store.setState({ voiceOn });
    if (store.getState().status === 'playing') {
      playFrom(playback.getPositionMs());
    }
  }

  /** Rewinds to the start of a sector or, for null, of the lap. */
  function selectSector(sectorIndex) {
    route = createRehearsalRoute(pace, sectorIndex);
    pauseAt(0);
    store.setState({ sectorIndex, durationMs: route.durationMs });
  }

  async function loadPace({ lap, lapTimeSec }) {
    if (!lap) {
      return createPresetPace(lapTimeSec);
    }
    const fixes = await sessions.loadLapFixes(lap.id).catch(() => []);
    const lapProfile = createLapProfile(lap, fixes);
    return lapProfile && createRecordedPace(lapProfile);
  }

  async function selectPace(paceSource) {
    requestedPaceSource = paceSource;
    const loadedPace = await loadPace(paceSource);
    if (!loadedPace) {
      showToast('learn.rehearsal.bestLapNotLoaded');
    } else if (paceSource === requestedPaceSource) {
      pace = loadedPace;
      store.setState({ paceSource, layout: pace.layout });
      selectSector(store.getState().sectorIndex);
    }
  }

  function pauseIfUnavailable() {
    if (!voice.isAvailable()) {
      pause();
    }
  }

  /** Call while the screen has focus; the returned function ends that. */
  function activate() {
    const subscriptions = [
      voice.store.subscribe(pauseIfUnavailable),
      background.subscribeToForeground(pauseIfUnavailable),
    ];
    return function deactivate() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      pause();
    };
  }

  selectSector(null);
  return {
    store,
    activate,
    play,
    pause,
    seekTo,
    seekBy,
    setVoiceOn,
    selectSector,
    selectPace,
  };
}
