import { projectOntoLine } from '../engine/segmentIndex';
import { getSectionAt, toLocalPoint, track } from '../track';

export const TRACK_EMERGENCY_NUMBER = '0800 0302 112';
export const PUBLIC_EMERGENCY_NUMBER = '112';
export const OFFICIAL_RULES_URL =
  'https://nuerburgring.de/driving/touristdrives/safety-regulations';

const MAX_SECTION_OFFSET_M = 300;
// About one metre.
const COORDINATE_DIGITS = 5;

/**
 * Returns the section to name in an emergency, or null away from the circuit.
 * `distM` can be null for a car that stands still or has left the tarmac, so the
 * section nearest to `position` is used then.
 */
export function findCurrentSection(position, distM) {
  if (distM !== null) {
    return getSectionAt(distM);
  }
  const { x, y } = toLocalPoint(position);
  const { offsetM, fractionalIndex } = projectOntoLine(
    track,
    0,
    track.pointCount - 1,
    x,
    y,
  );
  return offsetM <= MAX_SECTION_OFFSET_M
    ? getSectionAt(fractionalIndex * track.stepM)
    : null;
}

export function formatCoordinates({ lat, lon }) {
  return {
    latitude: `${Math.abs(lat).toFixed(COORDINATE_DIGITS)}° ${lat < 0 ? 'S' : 'N'}`,
    longitude: `${Math.abs(lon).toFixed(COORDINATE_DIGITS)}° ${lon < 0 ? 'W' : 'E'}`,
  };
}

export function buildDialUrl(phoneNumber) {
  return `tel:${phoneNumber.replaceAll(' ', '')}`;
}
