import { getBearingDeg } from '../utils/math';
import circuit from './generated/circuit.json';
import cornerTable from './generated/corners.json';
import lines from './generated/lines.json';
import surroundings from './generated/surroundings.json';
import { decodeLine } from './lineCodec';
import { toLatLon } from './projection';

export { toLatLon, toLocalPoint } from './projection';

/**
 * The bundled circuit. Point i of each line lies at distM = i * stepM; the
 * loop is closed and repeats no point. Curvature is in 1/m, left positive.
 */
export const track = {
  ...circuit,
  ...surroundings,
  ...decodeLine(lines.centreline),
  stepM: circuit.lengthM / circuit.pointCount,
  racingLine: decodeLine(lines.racingLine),
};

/** The bundled corners, in order of entryDistM. */
export const corners = cornerTable;

/** Maps any distance to the range 0 <= distM < track.lengthM. */
export function wrapDistance(distM) {
  const remainderM = distM % track.lengthM;
  return remainderM < 0
    ? (remainderM + track.lengthM) % track.lengthM
    : remainderM;
}

/** Returns the metres from fromM to toM in the driving direction. */
export function getForwardDistance(fromM, toM) {
  return wrapDistance(toM - fromM);
}

/** Returns the shorter way from fromM to toM; negative if toM is behind. */
export function getSignedDistance(fromM, toM) {
  const forwardM = getForwardDistance(fromM, toM);
  return forwardM > track.lengthM / 2 ? forwardM - track.lengthM : forwardM;
}

/** Returns the centreline's position and compass heading at distM. */
export function getPointAt(distM) {
  const { xM, yM, stepM, pointCount } = track;
  const fractionalIndex = wrapDistance(distM) / stepM;
  const fraction = fractionalIndex % 1;
  const index = Math.floor(fractionalIndex) % pointCount;
  const nextIndex = (index + 1) % pointCount;
  const eastM = xM[nextIndex] - xM[index];
  const northM = yM[nextIndex] - yM[index];
  return {
    x: xM[index] + eastM * fraction,
    y: yM[index] + northM * fraction,
    headingDeg: getBearingDeg(eastM, northM),
  };
}

export function getSectionAt(distM) {
  const wrappedM = wrapDistance(distM);
  return track.sections.find(section => wrappedM < section.endM);
}

function listPositions({ xM, yM }) {
  return Array.from(xM, (x, index) => toLatLon({ x, y: yM[index] }));
}

let trackGeometry = null;

/** Returns the circuit in latitude and longitude, built on first use. */
export function getTrackGeometry() {
  trackGeometry ??= {
    centreline: listPositions(track).map(({ lat, lon }, index) => ({
      lat,
      lon,
      distM: index * track.stepM,
    })),
    racingLine: listPositions(track.racingLine),
    startLine: track.startLine,
    sectorLines: track.sectorLines,
    lengthM: track.lengthM,
  };
  return trackGeometry;
}
