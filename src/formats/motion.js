import CheapRuler from 'cheap-ruler';
import { KM_PER_MILE, KMH_PER_MPS, MS_PER_SECOND } from '../utils/units';

const KMH_PER_KNOT = 1.852;

/** Keyed by the unit's name in lower case, without punctuation. */
export const KMH_PER_SPEED_UNIT = {
  kmh: 1,
  kph: 1,
  mph: KM_PER_MILE,
  ms: KMH_PER_MPS,
  mps: KMH_PER_MPS,
  knots: KMH_PER_KNOT,
  kts: KMH_PER_KNOT,
};

// Over a shorter baseline or at a lower speed, position jitter would dominate.
const BASELINE_MS = 1000;
const MIN_SAMPLE_SPEED_KMH = 40;
const MIN_HEADING_DISTANCE_M = 0.5;
const MAX_BASELINE_FIX_COUNT = 100;
const MIN_SAMPLE_COUNT = 10;
const MAX_SAMPLE_COUNT = 300;
// Half of the gap between the two closest units, mph and knots.
const UNIT_TOLERANCE_FRACTION = 0.07;

function measureStep(from, to) {
  // The track's own projection is only accurate near the circuit.
  const ruler = new CheapRuler(from.lat, 'meters');
  const points = [from, to].map(({ lat, lon }) => [lon, lat]);
  return {
    distanceM: ruler.distance(...points),
    bearingDeg: (ruler.bearing(...points) + 360) % 360,
  };
}

/** Returns the km/h that the positions give per unit of speed, or null. */
function sampleSpeedRatio(fixes, index) {
  const from = fixes[index];
  const to = fixes
    .slice(index + 1, index + 1 + MAX_BASELINE_FIX_COUNT)
    .find(fix => fix.t - from.t >= BASELINE_MS);
  if (!from.speedKmh || !to?.speedKmh) {
    return null;
  }
  const elapsedSec = (to.t - from.t) / MS_PER_SECOND;
  const speedKmh = (measureStep(from, to).distanceM / elapsedSec) * KMH_PER_MPS;
  return speedKmh < MIN_SAMPLE_SPEED_KMH
    ? null
    : speedKmh / ((from.speedKmh + to.speedKmh) / 2);
}

function inferKmhPerUnit(fixes) {
  const stride = Math.ceil(fixes.length / MAX_SAMPLE_COUNT);
  const ratios = [];
  for (let index = 0; index < fixes.length; index += stride) {
    const ratio = sampleSpeedRatio(fixes, index);
    if (ratio !== null) {
      ratios.push(ratio);
    }
  }
  if (ratios.length < MIN_SAMPLE_COUNT) {
    return undefined;
  }
  const median = ratios.sort((a, b) => a - b)[Math.floor(ratios.length / 2)];
  return Object.values(KMH_PER_SPEED_UNIT).find(
    kmhPerUnit => Math.abs(median / kmhPerUnit - 1) < UNIT_TOLERANCE_FRACTION,
  );
}

/**
 * Converts, in place, speeds whose unit the file does not name. The unit is the
 * one that agrees with the positions, or else `defaultKmhPerUnit`.
 */
export function convertUnlabelledSpeeds(fixes, defaultKmhPerUnit) {
  const kmhPerUnit = inferKmhPerUnit(fixes) ?? defaultKmhPerUnit;
  for (const fix of fixes) {
    fix.speedKmh &&= fix.speedKmh * kmhPerUnit;
  }
}

/** Returns the heading of `fixes[index]`, derived if need be; null at rest. */
export function getHeadingDeg(fixes, index) {
  const fix = fixes[index];
  if (Number.isFinite(fix.headingDeg) && fix.headingDeg >= 0) {
    return fix.headingDeg;
  }
  const step = measureStep(fixes[index - 1] ?? fix, fixes[index + 1] ?? fix);
  return step.distanceM < MIN_HEADING_DISTANCE_M ? null : step.bearingDeg;
}
