import { MS_PER_SECOND } from '../utils/units';
import { createAnnouncer } from './announcer';
import { getSpeedKmh, normalizeFix } from './fix';
import { createFixFilter } from './fixFilter';
import { createLapTimer } from './lapTimer';
import { createLocator, MAX_PREDICTION_MS } from './locator';
import { MODE_TIMEOUT_MS } from './modeDetector';
import { createNoteScheduler, NO_LOOKAHEAD } from './noteScheduler';
import { getEntryDistanceM } from './noteTiming';
import { createPoseSmoother } from './pose';
import { createTotalsTracker } from './totalsTracker';
import { CRAWL_SPEED_MPS } from './travelDetector';

const SIGNAL_WARNING_EXPIRY_MS = 8000;
// Lands the update just after the entry, where the card steps on.
const ENTRY_UPDATE_DELAY_MS = 20;

/**
 * The co-driver's logic. It has no clock: `nowMs` is the caller's monotonic
 * time. After each input, call `update` for the state and the new events.
 */
export function createEngine(initialOptions) {
  let events = [];
  const emitEvent = event => events.push(event);
  const locator = createLocator();
  const filterFix = createFixFilter(locator.isExpected);
  const { modeDetector } = locator;
  const noteScheduler = createNoteScheduler();
  const announcer = createAnnouncer(noteScheduler, emitEvent);
  const lapTimer = createLapTimer(emitEvent);
  let totalsTracker = createTotalsTracker();
  let options = null;
  let isTiming = false;
  let reportedMode = modeDetector.getMode();
  let position = null;
  let isWeakGps = false;
  let isSignalLost = false;
  let lastSignalAtMs = Infinity;

  /** `nextOptions` is `{ corners, vocabulary, leadSec, detail, voiceOn }`. */
  function configure(nextOptions) {
    options = nextOptions;
    noteScheduler.configure(options);
  }

  function recordFix(fix, match) {
    const { t, lat, lon, accuracyM } = fix;
    const isOnCircuit = modeDetector.isProbablyOnCircuit();
    const distM = match && isOnCircuit ? match.distM : null;
    emitEvent({
      type: 'fix',
      fix: { t, lat, lon, speedKmh: getSpeedKmh(fix), accuracyM, distM },
    });
    lapTimer.addFix(fix, match, isOnCircuit);
    if (isTiming) {
      totalsTracker.addFix(fix, match);
    }
  }

  function addFix(rawFix, nowMs) {
    const newFix = normalizeFix(rawFix);
    if (!newFix) {
      return;
    }
    isWeakGps = newFix.isWeak;
    for (const fix of filterFix(newFix)) {
      const match = locator.addFix(fix, nowMs - (newFix.t - fix.t));
      position = { lat: fix.lat, lon: fix.lon };
      if (match || !fix.isWeak) {
        lastSignalAtMs = locator.getLatest().measuredAtMs;
      }
      if (!fix.isWeak) {
        recordFix(fix, match);
      }
    }
  }

  /** Applies the signal timeouts; returns the time of the next one. */
  function updateSignal(nowMs) {
    const wasSignalLost = isSignalLost;
    const lostAtMs = lastSignalAtMs + MAX_PREDICTION_MS;
    const modeTimeoutAtMs = lastSignalAtMs + MODE_TIMEOUT_MS + 1;
    isSignalLost = nowMs >= lostAtMs;
    if (isSignalLost !== wasSignalLost) {
      const estimate = locator.getEstimate();
      // Without a warning, the driver would take the silence for a straight.
      const shouldWarn =
        isSignalLost &&
        reportedMode === 'circuit' &&
        estimate.travel === 'forward' &&
        estimate.motion.speedMps >= CRAWL_SPEED_MPS;
      announcer.setAside(
        shouldWarn
          ? {
              text: options.vocabulary.signalLost,
              expiresAtMs: nowMs + SIGNAL_WARNING_EXPIRY_MS,
            }
          : null,
      );
    }
    if (nowMs >= modeTimeoutAtMs) {
      modeDetector.handleSignalTimeout();
      return Infinity;
    }
    return isSignalLost ? modeTimeoutAtMs : lostAtMs;
  }

  function getState(motion, isWrongWay) {
    const fix = isSignalLost ? null : locator.getLatest()?.fix;
    const hasCornerAhead = motion !== null && !isWrongWay;
    return {
      mode: reportedMode,
      position,
      speedKmh: fix ? getSpeedKmh(fix) : null,
      headingDeg: fix?.headingDeg ?? null,
      distM: motion && locator.getEstimate().match.distM,
      isWeakGps,
      isSignalLost,
      isWrongWay,
      card: hasCornerAhead ? noteScheduler.getCard(motion) : null,
      nextCorner: hasCornerAhead ? noteScheduler.getCornerAhead(motion) : null,
      runningLap: lapTimer.getRunningLap(),
    };
  }

  /**
   * Returns `{ state, events, noteDueAtMs, updateAtMs }`. A caller whose timers
   * do not run passes a `lookahead`; see NO_LOOKAHEAD.
   */
  function update(nowMs, lookahead = NO_LOOKAHEAD) {
    const signalTimeoutAtMs = updateSignal(nowMs);
    if (modeDetector.getMode() !== reportedMode) {
      reportedMode = modeDetector.getMode();
      emitEvent({ type: 'mode', mode: reportedMode });
    }
    const motion = locator.getMotionAt(nowMs);
    const travel = motion && locator.getEstimate().travel;
    if (travel === 'wrongWay' || locator.hasLeftCircuit(nowMs)) {
      noteScheduler.clearCalls();
    }
    const isForward = travel === 'forward';
    const { noteDueAtMs, updateAtMs } = announcer.update({
      nowMs,
      motion: isForward ? motion : null,
      lookahead,
      isVoiceOn: options.voiceOn && (isForward || isSignalLost),
    });
    const state = getState(motion, travel === 'wrongWay');
    const entryAtMs = isForward
      ? nowMs +
        (getEntryDistanceM(state.nextCorner, motion) / motion.speedMps) *
          MS_PER_SECOND +
        ENTRY_UPDATE_DELAY_MS
      : Infinity;
    const newEvents = events;
    events = [];
    return {
      state,
      events: newEvents,
      noteDueAtMs,
      updateAtMs: Math.min(updateAtMs, signalTimeoutAtMs, entryAtMs),
    };
  }

  function setTiming(nextIsTiming) {
    isTiming = nextIsTiming;
    lapTimer.setRecording(isTiming);
    totalsTracker = isTiming ? createTotalsTracker() : totalsTracker;
  }

  function getLapElapsedMs(nowMs) {
    const lap = lapTimer.getRunningLap();
    const latest = locator.getLatest();
    return (
      lap && latest.fix.t - lap.startedAtMs + (nowMs - latest.measuredAtMs)
    );
  }

  configure(initialOptions);
  return {
    configure,
    addFix,
    setTiming,
    finishSpeech: announcer.finishSpeech,
    setAside: announcer.setAside,
    update,
    getPose: createPoseSmoother(locator),
    getLapElapsedMs,
    getTotals: () => totalsTracker.getTotals(),
  };
}
