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
const SHADE_COUNT = 3;
const getShade = scaleLinear(
  [-SHADE_COUNT, 0, SHADE_COUNT],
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
      const shade = Math.ceil(SHADE_COUNT * (Math.abs(deltaMs) / largestMs));
      return [section, getShade(Math.sign(deltaMs) * shade)];
    }),
  );
  return points.map(({ distM }) => {
    const { lat, lon } = toLatLon(getPointAt(distM));
    const color = colorBySection.get(getSectionAt(distM));
    return { lat, lon, color: color ?? GAIN_LOSS_COLORS.equal };
  });
}
