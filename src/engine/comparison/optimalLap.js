import { LAYOUTS } from '../layouts';

/**
 * Returns `{ sectorMs, timeMs }` from the best of each sector among the valid
 * laps of `layout`, or null if none has all its sectors.
 */
export function findOptimalLap(laps, layout) {
  const sectorCount = LAYOUTS[layout].sectorLines.length + 1;
  const candidates = laps.filter(
    lap =>
      lap.valid && lap.layout === layout && lap.sectorMs.length === sectorCount,
  );
  if (candidates.length === 0) {
    return null;
  }
  const sectorMs = Array.from({ length: sectorCount }, (_, index) =>
    Math.min(...candidates.map(lap => lap.sectorMs[index])),
  );
  return { sectorMs, timeMs: sectorMs.reduce((sum, timeMs) => sum + timeMs) };
}
