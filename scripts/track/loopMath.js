// Helpers for evenly spaced samples of a closed loop.

export function wrapValue(value, period) {
  return ((value % period) + period) % period;
}

export function getCyclic(values, index) {
  return values[wrapValue(index, values.length)];
}

export function roundTo(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** Returns the change of heading at `point` in radians, left positive. */
export function getTurnAngle(previous, point, next) {
  const inX = point.x - previous.x;
  const inY = point.y - previous.y;
  const outX = next.x - point.x;
  const outY = next.y - point.y;
  return Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
}

/** Returns the unit vector to the left of the direction from `from` to `to`. */
export function getLeftNormal(from, to) {
  const length = getDistance(from, to);
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

export function offsetPoint(point, direction, offsetM) {
  return {
    x: point.x + direction.x * offsetM,
    y: point.y + direction.y * offsetM,
  };
}

/** Applies a Gaussian filter; `sigma` is in samples. */
export function smoothValues(values, sigma) {
  const radius = Math.ceil(4 * sigma);
  const weights = Array.from({ length: 2 * radius + 1 }, (_, tap) =>
    Math.exp(-0.5 * ((tap - radius) / sigma) ** 2),
  );
  const totalWeight = sumValues(weights);
  return values.map((_, index) => {
    const terms = weights.map(
      (weight, tap) => weight * getCyclic(values, index + tap - radius),
    );
    return sumValues(terms) / totalWeight;
  });
}

/** Returns the unsmoothed curvature at each point in 1/m, left positive. */
export function measureCurvature(points) {
  return points.map((point, index) => {
    const previous = getCyclic(points, index - 1);
    const next = getCyclic(points, index + 1);
    const arcM = (getDistance(previous, point) + getDistance(point, next)) / 2;
    return getTurnAngle(previous, point, next) / arcM;
  });
}
