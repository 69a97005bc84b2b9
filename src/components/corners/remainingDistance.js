import { getEntryDistanceM } from '../../engine/noteTiming';

/** Returns the predicted metres to the entry of `corner`; 0 once inside it. */
export function getRemainingDistanceM(drive, corner) {
  const distM = drive.getPose()?.distM ?? drive.store.getState().distM;
  return distM === null ? 0 : Math.max(0, getEntryDistanceM(corner, { distM }));
}
