import { getForwardDistance, track } from '../../track';
import { KMH_PER_MPS, MS_PER_SECOND } from '../../utils/units';
import { LAYOUTS } from '../layouts';

const POSITION_ERROR_M = 4;
const SPEED_ERROR_MPS = 0.4;
const ACCELERATION_ERROR_MPS2 = 0.3;
// A car beside the centreline covers more or less of it per metre in a bend.
const LATERAL_OFFSET_M = 1;
const OUTLIER_DISTANCE_M = 25;
const MAX_PREDICTION_SEC = 3;
const LINE_MARGIN_M = 100;

function getOdometerVariance(distM, stepM, intervalSec) {
  const curvature =
    track.curvature[Math.floor(distM / track.stepM) % track.pointCount];
  return (
    SPEED_ERROR_MPS ** 2 * intervalSec +
    ((ACCELERATION_ERROR_MPS2 * intervalSec ** 2) / 2) ** 2 +
    (LATERAL_OFFSET_M * curvature * stepM) ** 2 / intervalSec
  );
}

/**
 * Returns a function from each fix of a lap to the estimated metres since the
 * start line (`progressM`), or to null for a fix outside the lap.
 *
 * Integrated speed is accurate over seconds and position over minutes, so a
 * Kalman filter advances by the first and corrects by the second.
 */
export function createProgressFilter({ layout, startedAtMs }) {
  const { startDistM, lengthM } = LAYOUTS[layout];
  let previous = {
    elapsedMs: 0,
    progressM: 0,
    variance: POSITION_ERROR_M ** 2,
    speedKmh: null,
  };

  function isOutsideLap(measuredM) {
    const hasWrapped =
      Math.abs(measuredM - previous.progressM) >
      track.lengthM - 2 * LINE_MARGIN_M;
    return measuredM > lengthM || hasWrapped;
  }

  return function estimateProgress({ t, distM, speedKmh }) {
    const elapsedMs = t - startedAtMs;
    if (distM === null || elapsedMs <= previous.elapsedMs) {
      return null;
    }
    const measuredM = getForwardDistance(startDistM, distM);
    if (isOutsideLap(measuredM)) {
      return null;
    }

    const intervalSec = (elapsedMs - previous.elapsedMs) / MS_PER_SECOND;
    const meanSpeedKmh = (speedKmh + (previous.speedKmh ?? speedKmh)) / 2;
    const stepM = (meanSpeedKmh / KMH_PER_MPS) * intervalSec;
    const predictedM = previous.progressM + stepM;
    const innovationM = measuredM - predictedM;
    // Position errors drift slowly, so a rate above 1 Hz adds no information.
    const positionVariance = POSITION_ERROR_M ** 2 / Math.min(1, intervalSec);

    // A single outlier is ignored; a repeated one means the prediction is wrong.
    const isOutlier = Math.abs(innovationM) > OUTLIER_DISTANCE_M;
    const isPredictionWrong =
      isOutlier && (previous.isOutlier || intervalSec > MAX_PREDICTION_SEC);
    const predictedVariance =
      previous.variance +
      getOdometerVariance(distM, stepM, intervalSec) +
      (isPredictionWrong ? innovationM ** 2 : 0);
    const gain =
      isOutlier && !isPredictionWrong
        ? 0
        : predictedVariance / (predictedVariance + positionVariance);

    previous = {
      elapsedMs,
      speedKmh,
      progressM: predictedM + gain * innovationM,
      variance: (1 - gain) * predictedVariance,
      measuredM,
      predictedM,
      predictedVariance,
      isOutlier,
    };
    return previous;
  };
}

/** Refines each estimate in place with the later ones (RTS smoother). */
export function smoothEstimates(estimates) {
  for (let index = estimates.length - 2; index >= 0; index--) {
    const next = estimates[index + 1];
    const gain = estimates[index].variance / next.predictedVariance;
    estimates[index].progressM += gain * (next.progressM - next.predictedM);
  }
}
