import { getForwardDistance, toLatLon, track } from '../../track';
import { KMH_PER_MPS, MS_PER_SECOND } from '../../utils/units';
import { getSpeedAt } from '../comparison';
import { LAYOUTS } from '../layouts';
import { createPaceProfile } from '../paceProfile';
import {
  createTrajectory,
  interpolateAtDistance,
  sampleLine,
} from '../trajectory';

export const SECTOR_INDICES = Array.from(
  { length: track.sectorLines.length + 1 },
  (_, index) => index,
);

// A stop in the recorded lap must not halt the rehearsal.
const MIN_SPEED_KMH = 20;
const FIX_ACCURACY_M = 4;
// Five seconds at top speed, for the fixes before the start.
const RUN_UP_M = 100 * track.stepM;

/** A pace is `{ layout, getSpeedMps(distM) }`. This one takes `lapTimeSec`. */
export function createPresetPace(lapTimeSec) {
  const speedsMps = createPaceProfile({ lapTimeSec });
  return {
    layout: 'full',
    getSpeedMps: distM => interpolateAtDistance(speedsMps, distM),
  };
}

/** Returns the pace of a recorded lap; a preset pace fills gaps in its data. */
export function createRecordedPace(lapProfile) {
  const presetPace = createPresetPace(lapProfile.timeMs / MS_PER_SECOND);
  return {
    layout: lapProfile.layout,
    getSpeedMps(distM) {
      const speedKmh = getSpeedAt(lapProfile, distM);
      return speedKmh === null
        ? presetPace.getSpeedMps(distM)
        : Math.max(MIN_SPEED_KMH, speedKmh) / KMH_PER_MPS;
    },
  };
}

/** Returns `{ startDistM, lengthM }` of a sector, or for null, of the lap. */
export function getStretch(layout, sectorIndex) {
  const { startLine, sectorLines, finishLine, startDistM, lengthM } =
    LAYOUTS[layout];
  if (sectorIndex === null) {
    return { startDistM, lengthM };
  }
  const [from, to] = [startLine, ...sectorLines, finishLine].slice(sectorIndex);
  return {
    startDistM: from.distM,
    lengthM: getForwardDistance(from.distM, to.distM),
  };
}

export function listStretchCorners(corners, { startDistM, lengthM }) {
  const getOffsetM = corner =>
    getForwardDistance(startDistM, corner.entryDistM);
  return corners
    .filter(corner => getOffsetM(corner) < lengthM)
    .sort((first, second) => getOffsetM(first) - getOffsetM(second));
}

/** Returns a drive along the racing line: `{ durationMs, getFixAt }`. */
export function createRehearsalRoute(pace, sectorIndex) {
  const { startDistM, lengthM } = getStretch(pace.layout, sectorIndex);
  const trajectory = createTrajectory(
    sampleLine(track.racingLine, startDistM - RUN_UP_M, RUN_UP_M + lengthM).map(
      ({ x, y, distM, travelledM }) => ({
        x,
        y,
        travelledM,
        speedMps: pace.getSpeedMps(distM),
      }),
    ),
  );
  const runUpSec = trajectory.getElapsedSecAt(RUN_UP_M);
  const endSec = trajectory.getElapsedSecAt(RUN_UP_M + lengthM);

  function getFixAt(elapsedMs) {
    const state = trajectory.getStateAt(runUpSec + elapsedMs / MS_PER_SECOND);
    return {
      t: elapsedMs,
      ...toLatLon(state),
      speedKmh: state.speedMps * KMH_PER_MPS,
      accuracyM: FIX_ACCURACY_M,
      headingDeg: state.headingDeg,
    };
  }

  return {
    durationMs: Math.round((endSec - runUpSec) * MS_PER_SECOND),
    getFixAt,
  };
}
