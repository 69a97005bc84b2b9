import { getPointAt, toLatLon, track } from '../track';
import { MS_PER_MINUTE } from '../utils/units';

export const RAIN_INTERVAL_MS = 15 * MS_PER_MINUTE;
export const RAIN_INTERVAL_COUNT = 8;
// 4 mm an hour.
const HEAVY_RAIN_MM_PER_INTERVAL = 1;

// West, north (the lowest section), north-east (the highest) and south-east.
const RAIN_SECTION_IDS = [
  'flugplatz',
  'breidscheid',
  'hohe-acht',
  'doettinger-hoehe',
];

export const RAIN_POINTS = track.sections
  .filter(section => RAIN_SECTION_IDS.includes(section.id))
  .map(({ id, name, startM, endM }) => ({
    id,
    name,
    ...toLatLon(getPointAt((startM + endM) / 2)),
  }));

function getIntensity(precipMm) {
  if (precipMm === null) {
    return 'unknown';
  }
  if (precipMm >= HEAVY_RAIN_MM_PER_INTERVAL) {
    return 'heavy';
  }
  return precipMm > 0 ? 'light' : 'dry';
}

export function hasRain({ intensity }) {
  return intensity === 'light' || intensity === 'heavy';
}

/** Returns `{ trend, changesAt }`. An unknown interval never counts as dry. */
function summarizeIntervals(intervals) {
  const firstRainIndex = intervals.findIndex(hasRain);
  if (firstRainIndex > 0) {
    return { trend: 'rainFrom', changesAt: intervals[firstRainIndex].start };
  }
  if (firstRainIndex === 0) {
    const afterRain = intervals[intervals.findLastIndex(hasRain) + 1];
    return afterRain?.intensity === 'dry'
      ? { trend: 'rainUntil', changesAt: afterRain.start }
      : { trend: 'rain', changesAt: null };
  }
  const firstUnknown = intervals.find(item => item.intensity === 'unknown');
  if (firstUnknown === intervals[0]) {
    return { trend: 'unknown', changesAt: null };
  }
  return firstUnknown
    ? { trend: 'dryUntil', changesAt: firstUnknown.start }
    : { trend: 'dry', changesAt: null };
}

/** Returns each of RAIN_POINTS with its eight quarter hours from `nowMs`. */
export function getRainOutlook(intervalsByPointId, nowMs) {
  const firstStartMs = Math.floor(nowMs / RAIN_INTERVAL_MS) * RAIN_INTERVAL_MS;
  const startTimes = Array.from({ length: RAIN_INTERVAL_COUNT }, (_, index) =>
    new Date(firstStartMs + index * RAIN_INTERVAL_MS).toISOString(),
  );
  return RAIN_POINTS.map(point => {
    const intervals = startTimes.map(start => {
      const interval = intervalsByPointId[point.id]?.find(
        candidate => candidate.start === start,
      );
      return { start, intensity: getIntensity(interval?.precipMm ?? null) };
    });
    return { ...point, intervals, ...summarizeIntervals(intervals) };
  });
}
