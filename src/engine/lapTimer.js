import { track } from '../track';
import { createCrossingDetector } from './crossingDetector';
import { createRunningLap } from './runningLap';
import { CRAWL_SPEED_MPS } from './travelDetector';

// One corrupt speed must not count as a crawl.
const MIN_CRAWL_FIX_COUNT = 2;

/**
 * Times full and Bridge-to-Gantry laps. It follows the car at all times, but
 * emits events only for laps that start while recording is on.
 */
export function createLapTimer(emitEvent) {
  const detectCrossings = createCrossingDetector();
  const laps = new Map();
  let isRecording = false;
  let isBridgeArmed = false;
  let crawlFixCount = 0;
  let previousTimeMs = -Infinity;

  function startLap(layout, timeMs) {
    const lap = createRunningLap(layout, timeMs);
    // A tourist crosses the start line too, but will not complete that lap.
    const isProvisional = layout === 'full' && laps.has('btg');
    laps.set(layout, { ...lap, isRecorded: isRecording, isProvisional });
    if (isRecording) {
      emitEvent({ type: 'lapStarted', ...lap.summary });
    }
  }

  function finishLap(layout, timeMs) {
    if (laps.get(layout)?.isRecorded) {
      emitEvent({ type: 'lapFinished', lap: laps.get(layout).finish(timeMs) });
    }
    laps.delete(layout);
  }

  function dropLap(layout) {
    if (laps.get(layout)?.isRecorded) {
      emitEvent({ type: 'lapDropped', layout });
    }
    laps.delete(layout);
  }

  function handleCrossing(crossing, isOnCircuit) {
    const { line, timeMs } = crossing;
    laps.forEach(lap => lap.addCrossing(crossing));
    if (line === track.startLine) {
      finishLap('full', timeMs);
      if (isOnCircuit) {
        startLap('full', timeMs);
      }
    } else if (line === track.gantryLine) {
      finishLap('btg', timeMs);
    } else if (line === track.bridgeLine && isOnCircuit) {
      dropLap('btg');
      if (isBridgeArmed) {
        startLap('btg', timeMs);
      } else if (laps.has('full')) {
        laps.get('full').isProvisional = false;
      }
    }
    isBridgeArmed = false;
  }

  function handleTouristGate(fix, match) {
    const { startM, endM } = track.touristGate;
    const isCrawlingAtGate =
      match?.distM >= startM &&
      match.distM <= endM &&
      fix.speedMps < CRAWL_SPEED_MPS;
    crawlFixCount = isCrawlingAtGate ? crawlFixCount + 1 : 0;
    if (crawlFixCount >= MIN_CRAWL_FIX_COUNT) {
      if (laps.get('full')?.isProvisional) {
        dropLap('full');
      }
      isBridgeArmed = !laps.has('full');
    }
  }

  function addFix(fix, match, isOnCircuit) {
    // A discarded outlier was no gap in the signal.
    const gapMs =
      fix.outlierTimeMs === null
        ? fix.t - previousTimeMs
        : Math.max(
            fix.outlierTimeMs - previousTimeMs,
            fix.t - fix.outlierTimeMs,
          );
    previousTimeMs = fix.t;
    // No lap can be timed across a step back of the receiver's clock.
    laps.forEach((lap, layout) =>
      gapMs < 0 ? dropLap(layout) : lap.addGap(gapMs),
    );
    for (const crossing of detectCrossings(fix, match)) {
      handleCrossing(crossing, isOnCircuit);
      // A gap across a line also belongs to the lap that starts there.
      laps.forEach(lap => lap.addGap(gapMs));
    }
    laps.forEach(lap => lap.addFix(fix, isOnCircuit ? match : null));
    handleTouristGate(fix, match);
  }

  function setRecording(nextIsRecording) {
    isRecording = nextIsRecording;
    laps.forEach(lap => {
      lap.isRecorded = false;
    });
    // Left over from earlier driving, it would stop the tourist gate from arming.
    if (!laps.get('full')?.isProvisional) {
      laps.delete('full');
    }
  }

  /** Returns `{ layout, startedAtMs }` of the lap to display, or null. */
  function getRunningLap() {
    const lap = laps.get('btg') ?? laps.get('full');
    return lap?.isRecorded && !lap.isProvisional ? lap.summary : null;
  }

  return { addFix, setRecording, getRunningLap };
}
