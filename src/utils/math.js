import { RADIANS_PER_DEGREE } from './units';

export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(from, to, fraction) {
  return from + (to - from) * fraction;
}

/** Returns the compass bearing, 0 to 360, of an offset east and north. */
export function getBearingDeg(eastM, northM) {
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the clockwise turn, -180 to 180, between two compass bearings. */
export function getTurnDeg(fromDeg, toDeg) {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}
