import { createPaceProfile } from '../../src/engine/paceProfile';
import {
  createTrajectory,
  interpolateAtDistance,
  sampleLine,
} from '../../src/engine/trajectory';
import { track, wrapDistance } from '../../src/track';
import { KMH_PER_MPS, MS_PER_SECOND } from '../../src/utils/units';
import { DEFAULT_START_TIME_MS, sampleFixes } from './receiver';

// Towards and away from a stop or a speed limit.
const BRAKING_MPS2 = 6;
const ACCELERATION_MPS2 = 3;

function smoothSpeedLimits(limitsMps) {
  for (let index = 1; index < limitsMps.length; index++) {
    limitsMps[index] = Math.min(
      limitsMps[index],
      Math.sqrt(
        limitsMps[index - 1] ** 2 + 2 * ACCELERATION_MPS2 * track.stepM,
      ),
    );
  }
  for (let index = limitsMps.length - 2; index >= 0; index--) {
    limitsMps[index] = Math.min(
      limitsMps[index],
      Math.sqrt(limitsMps[index + 1] ** 2 + 2 * BRAKING_MPS2 * track.stepM),
    );
  }
  return limitsMps;
}

/**
 * Returns waypoints from `startDistM` on: along the racing line at the pace of
 * `lapTimeSec`, or along the centreline at a steady `speedKmh`.
 */
export function createCircuitWaypoints({
  startDistM = 0,
  distanceM = track.lengthM,
  lapTimeSec = 600,
  vehicle,
  speedKmh,
  limitSpeed = () => Infinity,
  stops = [],
}) {
  const line = speedKmh ? track : track.racingLine;
  const profile = speedKmh ? null : createPaceProfile({ lapTimeSec, vehicle });
  const waitSecByIndex = new Map(
    stops.map(stop => [Math.round(stop.atM / track.stepM), stop.durationSec]),
  );
  const points = sampleLine(line, startDistM, distanceM);
  const limitsMps = smoothSpeedLimits(
    points.map(({ distM, travelledM }, index) =>
      waitSecByIndex.has(index) ? 0 : limitSpeed(distM, travelledM),
    ),
  );
  return points.map(({ x, y, distM, travelledM }, index) => ({
    x,
    y,
    travelledM,
    speedMps: Math.min(
      limitsMps[index],
      profile ? interpolateAtDistance(profile, distM) : speedKmh / KMH_PER_MPS,
    ),
    waitSec: waitSecByIndex.get(index),
  }));
}

/** Simulates a drive on the circuit; returns its fixes and the known truth. */
export function simulateDrive(options = {}) {
  const {
    startDistM = 0,
    distanceM = track.lengthM,
    startTimeMs = DEFAULT_START_TIME_MS,
  } = options;
  const trajectory = createTrajectory(createCircuitWaypoints(options));
  return {
    fixes: sampleFixes(trajectory, options),
    startDistM,
    distanceM,
    getTruthAt(timeMs) {
      const { travelledM, speedMps } = trajectory.getStateAt(
        (timeMs - startTimeMs) / MS_PER_SECOND,
      );
      return {
        travelledM,
        speedMps,
        distM: wrapDistance(startDistM + travelledM),
      };
    },
    getTimeAt: travelledM =>
      startTimeMs + trajectory.getElapsedSecAt(travelledM) * MS_PER_SECOND,
  };
}
