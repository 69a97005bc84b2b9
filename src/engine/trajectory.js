import { track, wrapDistance } from '../track';
import { clamp, getBearingDeg, interpolate } from '../utils/math';

/** Interpolates `values`, which has one entry per track point, at `distM`. */
export function interpolateAtDistance(values, distM) {
  const fractionalIndex = wrapDistance(distM) / track.stepM;
  const index = Math.floor(fractionalIndex);
  return interpolate(
    values[index % track.pointCount],
    values[(index + 1) % track.pointCount],
    fractionalIndex - index,
  );
}

/**
 * Returns `{ x, y, distM, travelledM }` at each track step of `line` (the
 * centreline or the racing line), from `startDistM` over at least `distanceM`.
 */
export function sampleLine(line, startDistM, distanceM) {
  return Array.from(
    { length: Math.ceil(distanceM / track.stepM) + 1 },
    (_, index) => {
      const travelledM = index * track.stepM;
      const distM = wrapDistance(startDistM + travelledM);
      return {
        x: interpolateAtDistance(line.xM, distM),
        y: interpolateAtDistance(line.yM, distM),
        distM,
        travelledM,
      };
    },
  );
}

function findSegmentIndex(nodes, key, value) {
  let low = 0;
  let high = nodes.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (nodes[middle][key] < value) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/**
 * Times `waypoints`, each `{ x, y, travelledM, speedMps, waitSec? }`, with a
 * constant acceleration between neighbours.
 */
export function createTrajectory(waypoints) {
  const nodes = [];
  let timeSec = 0;
  waypoints.forEach(({ x, y, travelledM, speedMps, waitSec }, index) => {
    const next = waypoints[index + 1] ?? waypoints[index];
    const stepM = Math.hypot(next.x - x, next.y - y);
    const headingDeg = getBearingDeg(next.x - x, next.y - y);
    if (waitSec) {
      nodes.push({ x, y, travelledM, speedMps, headingDeg, timeSec });
      timeSec += waitSec;
    }
    nodes.push({ x, y, travelledM, speedMps, headingDeg, timeSec });
    timeSec += stepM === 0 ? 0 : (2 * stepM) / (speedMps + next.speedMps);
  });

  function getStateAt(elapsedSec) {
    const index = findSegmentIndex(nodes, 'timeSec', elapsedSec);
    const from = nodes[index];
    const to = nodes[index + 1];
    const timeFraction = clamp(
      (elapsedSec - from.timeSec) / (to.timeSec - from.timeSec),
      0,
      1,
    );
    const speedMps = interpolate(from.speedMps, to.speedMps, timeFraction);
    const fraction =
      (timeFraction * (from.speedMps + speedMps)) /
        (from.speedMps + to.speedMps) || 0;
    return {
      x: interpolate(from.x, to.x, fraction),
      y: interpolate(from.y, to.y, fraction),
      travelledM: interpolate(from.travelledM, to.travelledM, fraction),
      speedMps,
      headingDeg: from.headingDeg,
    };
  }

  function getElapsedSecAt(travelledM) {
    const index = findSegmentIndex(nodes, 'travelledM', travelledM);
    const from = nodes[index];
    const to = nodes[index + 1];
    return interpolate(
      from.timeSec,
      to.timeSec,
      (travelledM - from.travelledM) / (to.travelledM - from.travelledM),
    );
  }

  return { durationSec: timeSec, getStateAt, getElapsedSecAt };
}
