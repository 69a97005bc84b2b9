import { simulateDrive } from '../../dev/simulator';
import { corners } from '../../src/track';

export const APPROACH_LENGTH_M = 520;

export function getCorner(cornerId) {
  return corners.find(corner => corner.id === cornerId);
}

/** Drives the centreline at 100 km/h, through Schwedenkreuz and no other corner. */
export function simulateApproach() {
  return simulateDrive({
    speedKmh: 100,
    driftM: 0,
    startDistM: getCorner('schwedenkreuz').entryDistM - APPROACH_LENGTH_M,
    distanceM: APPROACH_LENGTH_M + 150,
  });
}

/** Returns `fixCount` fixes at 100 km/h on the circuit, before any note is due. */
export function createStraightFixes(fixCount = 6) {
  return simulateApproach().fixes.slice(0, fixCount);
}

/** Returns fixes that end with the car standing on the circuit. */
export function createStoppingFixes() {
  return simulateDrive({
    speedKmh: 60,
    driftM: 0,
    startDistM: 3000,
    distanceM: 150,
    stops: [{ atM: 100, durationSec: 30 }],
  }).fixes.slice(0, 20);
}
