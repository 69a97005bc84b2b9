import { toLocalPoint } from '../../src/track/projection';
import {
  getCyclic,
  getDistance,
  getLeftNormal,
  interpolatePoint,
  measureCurvature,
  offsetPoint,
  roundTo,
  smoothValues,
  sumValues,
} from './loopMath';

const MAX_TANGENT_M = 10;
const SMOOTHING_STEP_M = 1;
const OUTPUT_STEP_M = 5;
const POSITION_SIGMA_M = 10;
const CURVATURE_SIGMA_M = 8;

function measureSegments(points) {
  return points.map((point, index) =>
    getDistance(point, getCyclic(points, index + 1)),
  );
}

function resampleLoop(points, nominalStepM) {
  const segmentLengthsM = measureSegments(points);
  const lengthM = sumValues(segmentLengthsM);
  const pointCount = Math.round(lengthM / nominalStepM);
  let segmentIndex = 0;
  let segmentStartM = 0;
  return Array.from({ length: pointCount }, (_, index) => {
    const distM = (index * lengthM) / pointCount;
    while (distM > segmentStartM + segmentLengthsM[segmentIndex]) {
      segmentStartM += segmentLengthsM[segmentIndex];
      segmentIndex++;
    }
    return interpolatePoint(
      points[segmentIndex],
      getCyclic(points, segmentIndex + 1),
      (distM - segmentStartM) / segmentLengthsM[segmentIndex],
    );
  });
}

// The source points lie on the road, but the chords between them cut inside
// each bend. A short tangent through each point restores that length.
function addTangentPoints(points) {
  return points.flatMap((point, index) => {
    const previous = getCyclic(points, index - 1);
    const next = getCyclic(points, index + 1);
    const normal = getLeftNormal(previous, next);
    const tangent = { x: normal.y, y: -normal.x };
    const tangentM = Math.min(
      MAX_TANGENT_M,
      getDistance(previous, point) / 3,
      getDistance(point, next) / 3,
    );
    return [-tangentM, tangentM].map(offsetM =>
      offsetPoint(point, tangent, offsetM),
    );
  });
}

// A plain Gaussian pulls hairpins inwards and shortens the lap. Adding the
// smoothed residual back (Tukey's twicing) cancels that shrinkage.
function smoothCoordinate(values) {
  const sigma = POSITION_SIGMA_M / SMOOTHING_STEP_M;
  const smoothed = smoothValues(values, sigma);
  const residuals = values.map((value, index) => value - smoothed[index]);
  const corrections = smoothValues(residuals, sigma);
  return smoothed.map((value, index) => value + corrections[index]);
}

/** Smooths and resamples a source ring, whose last position repeats the first. */
export function buildCentreline(sourcePositions) {
  const sourcePoints = sourcePositions.slice(0, -1).map(toLocalPoint);
  const densePoints = resampleLoop(
    addTangentPoints(sourcePoints),
    SMOOTHING_STEP_M,
  );
  const xM = smoothCoordinate(densePoints.map(point => point.x));
  const yM = smoothCoordinate(densePoints.map(point => point.y));
  const smoothPoints = xM.map((x, index) => ({ x, y: yM[index] }));

  const lengthM = roundTo(sumValues(measureSegments(smoothPoints)), 1);
  const points = resampleLoop(smoothPoints, OUTPUT_STEP_M);
  const stepM = lengthM / points.length;
  const curvature = smoothValues(
    measureCurvature(points),
    CURVATURE_SIGMA_M / stepM,
  );
  return { points, curvature, lengthM, stepM };
}
