import { scaleLinear } from 'd3-scale';
import { getForwardDistance, track } from '../../track';
import { clamp, interpolate } from '../../utils/math';

export const AXIS_FONT_SIZE = 11;
export const PLOT_INSETS = { top: 8, right: 8, bottom: 22, left: 34 };
const VALUE_TICK_COUNT = 4;
const CHARACTER_WIDTH = 0.58 * AXIS_FONT_SIZE;
const MIN_LABEL_GAP = 8;

// The best-known sections are labelled first.
const LANDMARK_NAMES = [
  'Karussell',
  'Flugplatz',
  'Döttinger Höhe',
  'Wehrseifen',
  'Pflanzgarten',
  'Fuchsröhre',
  'Bergwerk',
];

function getValueDomain(series) {
  let min = 0;
  let max = 0;
  for (const { points } of series) {
    for (const { value } of points) {
      min = Math.min(min, value ?? 0);
      max = Math.max(max, value ?? 0);
    }
  }
  return [min, max === min ? min + 1 : max];
}

/** Returns the scales of a chart. The value axis always includes zero. */
export function createScales({ series, lengthM, width, height }) {
  const scaleX = scaleLinear(
    [0, lengthM],
    [PLOT_INSETS.left, width - PLOT_INSETS.right],
  ).clamp(true);
  const scaleY = scaleLinear(getValueDomain(series), [
    height - PLOT_INSETS.bottom,
    PLOT_INSETS.top,
  ]).nice(VALUE_TICK_COUNT);
  return { scaleX, scaleY, valueTicks: scaleY.ticks(VALUE_TICK_COUNT) };
}

/** Returns as many section labels as fit side by side, each `{ name, x }`. */
export function layOutSectionLabels(scaleX, startDistM) {
  const [, lengthM] = scaleX.domain();
  const maxRight = scaleX(lengthM) + PLOT_INSETS.right;
  const landmarks = LANDMARK_NAMES.flatMap(name =>
    track.sections.filter(section => section.name === name),
  );
  const labels = [];
  for (const { name, startM, endM } of [...landmarks, ...track.sections]) {
    const distanceM = getForwardDistance(startDistM, (startM + endM) / 2);
    const halfWidth = (name.length * CHARACTER_WIDTH) / 2;
    const tickX = scaleX(distanceM);
    const x = clamp(tickX, halfWidth, maxRight - halfWidth);
    const isOverlapping = labels.some(
      label =>
        Math.abs(label.x - x) < label.halfWidth + halfWidth + MIN_LABEL_GAP,
    );
    if (distanceM <= lengthM && !isOverlapping) {
      labels.push({ name, x, tickX, halfWidth });
    }
  }
  return labels;
}

/** Drops the `points` closer than `stepM` to the last one kept; keeps gaps. */
export function downsamplePoints(points, stepM) {
  let lastDistanceM = -Infinity;
  return points.filter((point, index) => {
    const isAtGap =
      point.value === null ||
      points[index - 1]?.value === null ||
      (points[index + 1]?.value ?? null) === null;
    const isKept = isAtGap || point.distanceM - lastDistanceM >= stepM;
    lastDistanceM = isKept ? point.distanceM : lastDistanceM;
    return isKept;
  });
}

/**
 * Returns the neighbours of `distanceM` among `points`, which are sorted by
 * distance, as `{ from, to, fraction }`; null outside their range.
 */
function findSegmentAt(points, distanceM) {
  const toIndex = points.findIndex(point => point.distanceM >= distanceM);
  if (toIndex === -1 || distanceM < points[0].distanceM) {
    return null;
  }
  const to = points[toIndex];
  const from = points[toIndex - 1] ?? to;
  const spanM = to.distanceM - from.distanceM;
  const fraction = spanM > 0 ? (distanceM - from.distanceM) / spanM : 0;
  return { from, to, fraction };
}

/** Returns the value of `points` at `distanceM`, or null inside a gap. */
export function getValueAt(points, distanceM) {
  const segment = findSegmentAt(points, distanceM);
  if (!segment || segment.from.value === null || segment.to.value === null) {
    return null;
  }
  return interpolate(segment.from.value, segment.to.value, segment.fraction);
}
