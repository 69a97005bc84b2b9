export {
  compareAt,
  compareByDistance,
  compareSections,
  findLargestLosses,
  listSectionDeltas,
  MIN_SIGNIFICANT_DELTA_MS,
} from './compareLaps';
export {
  createLapProfile,
  getMinSpeed,
  getSpeedAt,
  sampleProfile,
} from './lapProfile';
export { createDeltaTracker } from './liveDelta';
export { findOptimalLap } from './optimalLap';
