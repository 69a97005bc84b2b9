import { createTrajectory } from '../../src/engine/trajectory';
import { getForwardDistance, toLocalPoint, track } from '../../src/track';
import { KMH_PER_MPS } from '../../src/utils/units';
import { createCircuitWaypoints, simulateDrive } from './circuitDrive';
import { addSpeedSpike, addWeakFix } from './faults';
import { sampleFixes } from './receiver';
import { createSteadyWaypoints } from './steadyWaypoints';

export const RUN_UP_M = 750;
const RUN_OUT_M = 200;
const BARRIER_DIST_M = 19380;
const BARRIER_WAIT_SEC = 8;

/** Flying laps, with a run-up to the start line and a run-out after it. */
export function simulateLaps({ lapCount = 1, ...options } = {}) {
  return simulateDrive({
    startDistM: track.lengthM + track.startLine.distM - RUN_UP_M,
    distanceM: RUN_UP_M + lapCount * track.lengthM + RUN_OUT_M,
    ...options,
  });
}

/** Laps that start and end with a stop at the barrier on Döttinger Höhe. */
export function simulateTouristLaps({ lapCount = 1, ...options } = {}) {
  return simulateDrive({
    lapTimeSec: 660,
    startDistM: BARRIER_DIST_M,
    distanceM: lapCount * track.lengthM + track.stepM,
    stops: Array.from({ length: lapCount + 1 }, (_, lapIndex) => ({
      atM: lapIndex * track.lengthM,
      durationSec: BARRIER_WAIT_SEC,
    })),
    ...options,
  });
}

/** Leaves the circuit halfway, and rejoins across country before the line. */
export function simulateShortcutLap(options = {}) {
  const startDistM = track.startLine.distM - RUN_UP_M;
  const waypoints = [
    ...createCircuitWaypoints({
      ...options,
      startDistM,
      distanceM: getForwardDistance(startDistM, track.lengthM / 2),
    }),
    ...createCircuitWaypoints({
      ...options,
      startDistM,
      distanceM: RUN_UP_M + RUN_OUT_M,
    }),
  ];
  return { fixes: sampleFixes(createTrajectory(waypoints), options) };
}

/** Follows `points`, each `{ x, y }`, at a steady speed. */
export function simulatePath({ points, speedKmh = 70, ...options }) {
  return {
    fixes: sampleFixes(
      createTrajectory(createSteadyWaypoints(points, speedKmh / KMH_PER_MPS)),
      options,
    ),
  };
}

/** Follows a bundled road, by default the B258 in the circuit's direction. */
export function simulateRoad({
  road = track.roads[0],
  reversed = true,
  startFraction = 0,
  ...options
} = {}) {
  const points = road.points.map(toLocalPoint);
  const { fixes } = simulatePath({
    points: reversed ? points.reverse() : points,
    ...options,
  });
  return { fixes: fixes.slice(Math.floor(fixes.length * startFraction)) };
}

export function simulateWrongWayLap(options = {}) {
  return simulatePath({
    points: createCircuitWaypoints(options).reverse(),
    ...options,
  });
}

/** Drives north and back, 2 km west of the circuit. */
export function simulateRemoteDrive(options = {}) {
  const x = Math.min(...track.xM) - 2000;
  return simulatePath({
    points: [
      { x, y: 0 },
      { x, y: 1500 },
      { x: x - 100, y: 1600 },
      { x: x - 200, y: 1500 },
      { x: x - 200, y: 0 },
    ],
    speedKmh: 50,
    ...options,
  });
}

/** The preview's default: flying laps with one weak fix and one speed spike. */
export function simulateDemoLaps(options = {}) {
  const drive = simulateLaps({ lapCount: 3, lapTimeSec: 585, ...options });
  return { ...drive, fixes: addSpeedSpike(addWeakFix(drive.fixes, 45), 70) };
}
