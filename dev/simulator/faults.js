import { toLatLon, toLocalPoint } from '../../src/track';
import { RADIANS_PER_DEGREE } from '../../src/utils/units';
import { createRandom } from './random';

const CORRUPT_SPEEDS_KMH = [138093, -1, 0, null, 420, 2];
const FAULT_INTERVAL_FIX_COUNT = { min: 12, max: 30 };

export function replaceFix(fixes, index, patch) {
  return fixes.map((fix, fixIndex) =>
    fixIndex === index ? { ...fix, ...patch } : fix,
  );
}

export function displaceFix(fix, distanceM, bearingDeg) {
  const { x, y } = toLocalPoint(fix);
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    ...fix,
    ...toLatLon({
      x: x + distanceM * Math.sin(bearingRad),
      y: y + distanceM * Math.cos(bearingRad),
    }),
  };
}

export function addSpeedSpike(fixes, index) {
  return replaceFix(fixes, index, { speedKmh: fixes[index].speedKmh + 60 });
}

export function addWeakFix(fixes, index) {
  return replaceFix(fixes, index, {
    ...displaceFix(fixes[index], 25, 90),
    accuracyM: 45,
  });
}

/** Calls `applyFault(fixes, index, random)` on a copy, at random intervals. */
function scatterFaults(fixes, seed, applyFault) {
  const random = createRandom(seed);
  const { min, max } = FAULT_INTERVAL_FIX_COUNT;
  const result = [...fixes];
  for (
    let index = min;
    index < result.length - min;
    index += Math.round(random.nextUniform(min, max))
  ) {
    applyFault(result, index, random);
  }
  return result;
}

/** Removes two consecutive fixes at a time. */
export function addDropouts(fixes, seed) {
  return scatterFaults(fixes, seed, (result, index) => result.splice(index, 2));
}

export function addCorruptSpeeds(fixes, seed) {
  return scatterFaults(fixes, seed, (result, index) => {
    result[index] = {
      ...result[index],
      speedKmh: CORRUPT_SPEEDS_KMH[index % CORRUPT_SPEEDS_KMH.length],
    };
  });
}

/** Displaces single fixes by 20 m to 2 km. */
export function addPositionOutliers(fixes, seed) {
  return scatterFaults(fixes, seed, (result, index, { nextUniform }) => {
    result[index] = displaceFix(
      result[index],
      20 * 100 ** (nextUniform() ** 2),
      nextUniform(0, 360),
    );
  });
}

/** Inserts repeats of the latest fix or of one up to 10 fixes older. */
export function addStaleFixes(fixes, seed) {
  return scatterFaults(fixes, seed, (result, index, { nextUniform }) => {
    result.splice(
      index + 1,
      0,
      result[index - Math.floor(nextUniform() ** 2 * 11)],
    );
  });
}

export function removeVelocities(fixes) {
  return fixes.map(fix => ({ ...fix, speedKmh: null, headingDeg: null }));
}
