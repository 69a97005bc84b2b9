import { toLocalPoint } from '../track';

/** Converts a timing `line`, whose end `a` is on the driver's left, to a gate. */
export function createGate(line) {
  const a = toLocalPoint(line.a);
  const b = toLocalPoint(line.b);
  return { a, b, centre: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 } };
}

/**
 * Returns the fraction of the step `from` -> `to` at which it crosses `gate`
 * in the driving direction, or null.
 */
export function findCrossingFraction({ a, b }, from, to) {
  const gateX = b.x - a.x;
  const gateY = b.y - a.y;
  const fromSide = gateX * (from.y - a.y) - gateY * (from.x - a.x);
  const toSide = gateX * (to.y - a.y) - gateY * (to.x - a.x);
  if (fromSide >= 0 || toSide < 0) {
    return null;
  }
  const fraction = fromSide / (fromSide - toSide);
  const crossingX = from.x + (to.x - from.x) * fraction - a.x;
  const crossingY = from.y + (to.y - from.y) * fraction - a.y;
  const alongGate =
    (crossingX * gateX + crossingY * gateY) / (gateX * gateX + gateY * gateY);
  return alongGate >= 0 && alongGate <= 1 ? fraction : null;
}
