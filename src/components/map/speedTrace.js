import { scaleLinear } from 'd3-scale';
import { speedColors } from '../../constants/theme';

// The map draws one path per colour, so the scale has few steps.
const COLOR_COUNT = 13;

const colorScale = scaleLinear(
  speedColors.map((_, index) => index / (speedColors.length - 1)),
  speedColors,
);

/** The colours of a speed trace, slow to fast. */
export const TRACE_COLORS = Array.from({ length: COLOR_COUNT }, (_, index) =>
  colorScale(index / (COLOR_COUNT - 1)),
);

/**
 * Colours `fixes` from their lowest speed to their highest. Fixes without a
 * speed are left out; if none has one, both speeds are null.
 */
export function createSpeedTrace(fixes) {
  const measuredFixes = fixes.filter(fix => Number.isFinite(fix.speedKmh));
  if (measuredFixes.length === 0) {
    return { trace: [], minSpeedKmh: null, maxSpeedKmh: null };
  }
  let minSpeedKmh = Infinity;
  let maxSpeedKmh = -Infinity;
  for (const { speedKmh } of measuredFixes) {
    minSpeedKmh = Math.min(minSpeedKmh, speedKmh);
    maxSpeedKmh = Math.max(maxSpeedKmh, speedKmh);
  }
  const rangeKmh = maxSpeedKmh - minSpeedKmh;
  const stepsPerKmh = rangeKmh > 0 ? (COLOR_COUNT - 1) / rangeKmh : 0;
  const trace = measuredFixes.map(({ lat, lon, speedKmh }) => ({
    lat,
    lon,
    color: TRACE_COLORS[Math.round((speedKmh - minSpeedKmh) * stepsPerKmh)],
  }));
  return { trace, minSpeedKmh, maxSpeedKmh };
}
