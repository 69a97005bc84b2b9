import { createPaceProfile } from '../../src/engine/paceProfile';
import { track, wrapDistance } from '../../src/track';
import { interpolate } from '../../src/utils/math';
import { KMH_PER_MPS, MS_PER_SECOND } from '../../src/utils/units';
import { DEFAULT_START_TIME_MS, sampleFixes } from './receiver';
import { createTrajectory } from './trajectory';

// Towards and away from a stop or a speed limit.
const BRAKING_MPS2 = 6;
const ACCELERATION_MPS2 = 3;

function sampleAt(values, distM) {
  const fractionalIndex = wrapDistance(distM) / track.stepM;
  const index = Math.floor(fractionalIndex);
  return interpolate(
    values[index % track.pointCount],
    values[(index + 1) % track.pointCount],
    fractionalIndex - index,
  );
}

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
  const limitsMps = Array.from(
    { length: Math.ceil(distanceM / track.stepM) + 1 },
    (_, index) =>
      waitSecByIndex.has(index)
        ? 0
        : limitSpeed(
            wrapDistance(startDistM + index * track.stepM),
            index * track.stepM,
          ),
  );
  return smoothSpeedLimits(limitsMps).map((limitMps, index) => {
    const distM = startDistM + index * track.stepM;
    return {
      x: sampleAt(line.xM, distM),
      y: sampleAt(line.yM, distM),
      travelledM: index * track.stepM,
      speedMps: Math.min(
        limitMps,
        profile ? sampleAt(profile, distM) : speedKmh / KMH_PER_MPS,
      ),
      waitSec: waitSecByIndex.get(index),
    };
  });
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
