import { interpolate } from '../../utils/math';
import { sampleProfile } from './lapProfile';
import { createProgressFilter } from './progressFilter';

// Lap times come from raw positions, so the delta converges on those over this
// distance from the start and finish lines; otherwise it would jump there.
const LINE_APPROACH_M = 400;

/**
 * Returns a function from each fix of the running `lap` to the milliseconds it
 * is behind the `reference` profile, or to null for a fix outside the lap.
 */
export function createDeltaTracker(lap, reference) {
  const estimateProgress = createProgressFilter(lap);
  return function getDeltaMs(fix) {
    const estimate = estimateProgress(fix);
    if (!estimate) {
      return null;
    }
    const { elapsedMs, measuredM, progressM, isOutlier } = estimate;
    const toLineM = Math.min(measuredM, reference.lengthM - measuredM);
    const filterWeight = isOutlier ? 1 : Math.min(1, toLineM / LINE_APPROACH_M);
    const blendedM = interpolate(measuredM, progressM, filterWeight);
    return Math.round(elapsedMs - sampleProfile(reference, blendedM).elapsedMs);
  };
}
