// Minimises the integral of squared curvature over the lateral offsets from
// the centreline: Gauss-Newton steps, with a log barrier for the track edges.
import {
  getCyclic,
  getDistance,
  getLeftNormal,
  getTurnAngle,
  measureCurvature,
  offsetPoint,
} from './loopMath';

// Pinning the line to the centreline on the Döttinger Höhe straight opens the
// loop, which makes the system banded instead of cyclic.
const PINNED_DIST_M = 18700;
const PINNED_POINT_COUNT = 2;
const BANDWIDTH = 2;
const BARRIER_WEIGHTS = [1e-4, 1e-5, 1e-6, 1e-7, 1e-8, 1e-9, 1e-10];
const ITERATIONS_PER_WEIGHT = 15;
const DERIVATIVE_STEP_M = 1e-5;
const MAX_FRACTION_TO_EDGE = 0.9;

function rotateArray(values, startIndex) {
  return values.map((_, index) => getCyclic(values, startIndex + index));
}

// The square of this residual is curvature squared times arc length.
function getResidual([previous, point, next]) {
  const arcM = (getDistance(previous, point) + getDistance(point, next)) / 2;
  return getTurnAngle(previous, point, next) / Math.sqrt(arcM);
}

// bands[i][k] is element (i, i + k) of a symmetric positive definite matrix.
// Gaussian elimination overwrites both arguments.
function solveBandedSystem({ bands, rightSide }) {
  const size = rightSide.length;
  for (let row = 0; row < size; row++) {
    for (let below = 1; below <= BANDWIDTH && row + below < size; below++) {
      const factor = bands[row][below] / bands[row][0];
      for (let band = below; band <= BANDWIDTH; band++) {
        bands[row + below][band - below] -= factor * bands[row][band];
      }
      rightSide[row + below] -= factor * rightSide[row];
    }
  }
  for (let row = size - 1; row >= 0; row--) {
    for (let band = 1; band <= BANDWIDTH && row + band < size; band++) {
      rightSide[row] -= bands[row][band] * rightSide[row + band];
    }
    rightSide[row] /= bands[row][0];
  }
  return rightSide;
}

function createBarrierSystem(offsetsM, maxOffsetM, weight) {
  const bands = [];
  const rightSide = [];
  for (const offsetM of offsetsM) {
    const leftGapM = maxOffsetM - offsetM;
    const rightGapM = maxOffsetM + offsetM;
    bands.push([weight / leftGapM ** 2 + weight / rightGapM ** 2, 0, 0]);
    rightSide.push(weight / rightGapM - weight / leftGapM);
  }
  return { bands, rightSide };
}

function addCurvatureTerms({ bands, rightSide }, points, normals) {
  for (let first = 0; first < points.length; first++) {
    const indices = [0, 1, 2].map(step => (first + step) % points.length);
    const triple = indices.map(index => points[index]);
    const residual = getResidual(triple);
    const derivatives = indices
      .map((index, step) => {
        const moved = offsetPoint(
          points[index],
          normals[index],
          DERIVATIVE_STEP_M,
        );
        const change = getResidual(triple.with(step, moved)) - residual;
        return { index, value: change / DERIVATIVE_STEP_M };
      })
      .filter(({ index }) => index < rightSide.length);

    for (const row of derivatives) {
      rightSide[row.index] -= row.value * residual;
      for (const column of derivatives) {
        if (column.index >= row.index) {
          bands[row.index][column.index - row.index] +=
            row.value * column.value;
        }
      }
    }
  }
}

// Scales the whole step down until every offset stays inside the edges.
function applySteps(offsetsM, stepsM, maxOffsetM) {
  const allowedScales = stepsM.map((stepM, index) => {
    const gapM = maxOffsetM - Math.sign(stepM) * offsetsM[index];
    return (MAX_FRACTION_TO_EDGE * gapM) / Math.abs(stepM);
  });
  const scale = Math.min(1, ...allowedScales);
  return offsetsM.map((offsetM, index) => offsetM + scale * stepsM[index]);
}

/** Returns the line of least curvature within maxOffsetM of the centreline. */
export function buildRacingLine(centreline, maxOffsetM) {
  const startIndex = Math.round(PINNED_DIST_M / centreline.stepM);
  const centres = rotateArray(centreline.points, startIndex);
  const normals = centres.map((_, index) =>
    getLeftNormal(getCyclic(centres, index - 1), getCyclic(centres, index + 1)),
  );

  let offsetsM = new Array(centres.length - PINNED_POINT_COUNT).fill(0);
  let line = centres;
  for (const weight of BARRIER_WEIGHTS) {
    for (let iteration = 0; iteration < ITERATIONS_PER_WEIGHT; iteration++) {
      const system = createBarrierSystem(offsetsM, maxOffsetM, weight);
      addCurvatureTerms(system, line, normals);
      const stepsM = solveBandedSystem(system);
      offsetsM = applySteps(offsetsM, stepsM, maxOffsetM);
      line = centres.map((centre, index) =>
        offsetPoint(centre, normals[index], offsetsM[index] ?? 0),
      );
    }
  }

  const points = rotateArray(line, -startIndex);
  return { points, curvature: measureCurvature(points) };
}
