import { encodeLine } from '../../src/track/lineCodec';
import { toLatLon, toLocalPoint } from '../../src/track/projection';
import { buildCentreline } from './centreline';
import { buildCorners } from './corners';
import {
  getLeftNormal,
  interpolatePoint,
  offsetPoint,
  roundTo,
} from './loopMath';
import { buildRacingLine } from './racingLine';
import { buildPlaces, buildRoads } from './surroundings';

const TRACK_WIDTH_M = 9.7;
const CAR_WIDTH_M = 2;
const GATE_WIDTH_M = 50;
const SECTOR_BORDERS_M = [4130, 8630, 12440, 16420];
const TOURIST_GATE = { startM: 19100, endM: 19700 };
const DEGREE_DECIMAL_COUNT = 7;

function buildSectorLine(distM, { points, stepM }) {
  const index = Math.floor(distM / stepM);
  const [from, to] = points.slice(index, index + 2);
  const centre = interpolatePoint(from, to, distM / stepM - index);
  const normal = getLeftNormal(from, to);
  const getEndpoint = offsetM => {
    const { lat, lon } = toLatLon(offsetPoint(centre, normal, offsetM));
    return {
      lat: roundTo(lat, DEGREE_DECIMAL_COUNT),
      lon: roundTo(lon, DEGREE_DECIMAL_COUNT),
    };
  };
  return {
    a: getEndpoint(GATE_WIDTH_M / 2),
    b: getEndpoint(-GATE_WIDTH_M / 2),
    distM,
  };
}

// Smoothing shifts distances slightly, so distM is measured again where the
// source gate intersects the smoothed centreline.
function buildTimingLine({ a, b, distM }, { points, stepM }) {
  const leftEnd = toLocalPoint(a);
  const forward = getLeftNormal(leftEnd, toLocalPoint(b));
  const index = Math.floor(distM / stepM);
  const [fromM, toM] = points
    .slice(index, index + 2)
    .map(
      ({ x, y }) => (x - leftEnd.x) * forward.x + (y - leftEnd.y) * forward.y,
    );
  return { a, b, distM: roundTo((index + fromM / (fromM - toM)) * stepM, 2) };
}

function buildSections({ survey, sectionNames }, lengthM) {
  const startsM = sectionNames.map(
    ({ name, startM }) =>
      startM ?? survey.sections.find(section => section.name === name).startM,
  );
  return sectionNames.map(({ id, name }, index) => ({
    id,
    name,
    startM: startsM[index],
    endM: startsM[index + 1] ?? lengthM,
  }));
}

function encodePoints({ points, curvature }) {
  return encodeLine({
    xM: points.map(point => point.x),
    yM: points.map(point => point.y),
    curvature,
  });
}

/** Returns the content of each generated file, keyed by its base name. */
export function buildTrack(sources) {
  const { survey, timingLines } = sources;
  const centreline = buildCentreline(survey.centreline);
  const racingLine = buildRacingLine(
    centreline,
    (TRACK_WIDTH_M - CAR_WIDTH_M) / 2,
  );
  return {
    circuit: {
      lengthM: centreline.lengthM,
      pointCount: centreline.points.length,
      widthM: TRACK_WIDTH_M,
      startLine: buildTimingLine(timingLines.t13, centreline),
      bridgeLine: buildTimingLine(timingLines.bridge, centreline),
      gantryLine: buildTimingLine(timingLines.gantry, centreline),
      sectorLines: SECTOR_BORDERS_M.map(distM =>
        buildSectorLine(distM, centreline),
      ),
      touristGate: TOURIST_GATE,
      sections: buildSections(sources, centreline.lengthM),
    },
    corners: buildCorners(sources, centreline),
    lines: {
      centreline: encodePoints(centreline),
      racingLine: encodePoints(racingLine),
    },
    surroundings: {
      roads: buildRoads(sources.surroundings),
      places: buildPlaces(sources.places),
    },
  };
}
