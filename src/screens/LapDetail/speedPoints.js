import { createLapProfile, sampleProfile } from '../../engine/comparison';

/** Returns `{ distanceM, speedKmh }` along `lap`; null speeds mark its gaps. */
export function listSpeedPoints(lap, fixes) {
  const profile = createLapProfile(lap, fixes);
  const points = [];
  let previousM = 0;
  for (const { progressM, speedKmh } of profile?.samples ?? []) {
    const midpointM = (previousM + progressM) / 2;
    if (sampleProfile(profile, midpointM).speedKmh === null) {
      points.push({ distanceM: midpointM, speedKmh: null });
    }
    points.push({ distanceM: progressM, speedKmh });
    previousM = progressM;
  }
  return points;
}
