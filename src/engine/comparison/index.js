export {
  compareByDistance,
  compareSections,
  findLargestLosses,
  listSectionDeltas,
} from './compareLaps';
export {
  createLapProfile,
  getMinSpeed,
  getSpeedAt,
  sampleProfile,
} from './lapProfile';
export { createDeltaTracker } from './liveDelta';
export { findOptimalLap } from './optimalLap';
