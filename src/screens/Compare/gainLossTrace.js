import { scaleLinear } from 'd3-scale';
import { colors } from '../../constants/theme';
import { MIN_SIGNIFICANT_DELTA_MS } from '../../engine/comparison';
import { getPointAt, getSectionAt, toLatLon } from '../../track';

export const GAIN_LOSS_COLORS = {
  gain: colors.green,
  equal: colors.textFaded,
  loss: colors.red,
};

// The map draws one path per colour, so the scale has few steps.
const INTENSITIES = [0.55, 0.8, 1];
const getShade = scaleLinear(
  [-1, 0, 1],
  [GAIN_LOSS_COLORS.gain, GAIN_LOSS_COLORS.equal, GAIN_LOSS_COLORS.loss],
);

/** Colours `points` by their section's delta, relative to the largest one. */
export function createGainLossTrace(points, sectionResults) {
  const significantResults = sectionResults.filter(
    ({ deltaMs, isMeasured }) =>
      isMeasured && Math.abs(deltaMs) >= MIN_SIGNIFICANT_DELTA_MS,
  );
  const largestMs = Math.max(
    ...significantResults.map(({ deltaMs }) => Math.abs(deltaMs)),
  );
  const colorBySection = new Map(
    significantResults.map(({ section, deltaMs }) => {
      const fraction = Math.abs(deltaMs) / largestMs;
      const index = Math.ceil(fraction * INTENSITIES.length) - 1;
      return [section, getShade(Math.sign(deltaMs) * INTENSITIES[index])];
    }),
  );
  return points.map(({ distM }) => {
    const { lat, lon } = toLatLon(getPointAt(distM));
    const color = colorBySection.get(getSectionAt(distM));
    return { lat, lon, color: color ?? GAIN_LOSS_COLORS.equal };
  });
}
