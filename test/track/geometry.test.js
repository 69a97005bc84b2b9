import { buildTrack } from '../../scripts/track/buildTrack';
import {
  getDistance,
  interpolatePoint,
  sumValues,
} from '../../scripts/track/loopMath';
import { readSources } from '../../scripts/track/sources';
import {
  corners,
  getForwardDistance,
  getPointAt,
  getSectionAt,
  getSignedDistance,
  getTrackGeometry,
  toLatLon,
  toLocalPoint,
  track,
  wrapDistance,
} from '../../src/track';
import circuit from '../../src/track/generated/circuit.json';
import lines from '../../src/track/generated/lines.json';
import surroundings from '../../src/track/generated/surroundings.json';

const sources = readSources();

function getIndexAt(distM) {
  return Math.round(wrapDistance(distM) / track.stepM) % track.pointCount;
}

function getLeftOffset(point, distM) {
  const { x, y, headingDeg } = getPointAt(distM);
  const headingRad = (headingDeg * Math.PI) / 180;
  return (
    (point.y - y) * Math.sin(headingRad) - (point.x - x) * Math.cos(headingRad)
  );
}

describe('builder', () => {
  test('reproduces the generated files', () => {
    expect(JSON.stringify(buildTrack(sources))).toBe(
      JSON.stringify({ circuit, corners, lines, surroundings }),
    );
  });
});

describe('centreline', () => {
  test('has the length of the source', () => {
    expect(Math.abs(track.lengthM - sources.survey.lengthM)).toBeLessThan(2);
  });

  test('passes within 1 m of every source point', () => {
    const offsetsM = sources.survey.centreline.map(position =>
      Math.abs(getLeftOffset(toLocalPoint(position), position.distM)),
    );
    expect(Math.max(...offsetsM)).toBeLessThan(1);
  });

  test('keeps the distances of the source within 3 m', () => {
    const errorsM = sources.survey.centreline.map(position =>
      getDistance(toLocalPoint(position), getPointAt(position.distM)),
    );
    expect(Math.max(...errorsM)).toBeLessThan(3);
  });

  test('is evenly spaced, across the origin too', () => {
    const errorsM = Array.from(track.xM, (x, index) => {
      const next = getPointAt((index + 1) * track.stepM);
      return Math.abs(
        getDistance({ x, y: track.yM[index] }, next) - track.stepM,
      );
    });
    expect(Math.max(...errorsM)).toBeLessThan(0.03);
  });

  test('turns once clockwise', () => {
    expect(sumValues(track.curvature) * track.stepM).toBeCloseTo(
      -2 * Math.PI,
      2,
    );
  });
});

describe('racing line', () => {
  const { xM, yM, curvature } = track.racingLine;
  const offsetsM = Array.from(xM, (x, index) =>
    getLeftOffset({ x, y: yM[index] }, index * track.stepM),
  );

  function listInsideOffsets(corner, fromM, toM) {
    const sign = corner.direction === 'L' ? 1 : -1;
    return offsetsM
      .slice(getIndexAt(fromM), getIndexAt(toM))
      .map(offsetM => sign * offsetM);
  }

  test('keeps a 2 m wide car on the track', () => {
    const maxOffsetM = Math.max(...offsetsM.map(Math.abs));
    expect(maxOffsetM).toBeCloseTo(track.widthM / 2 - 1, 1);
  });

  test('has a quarter less squared curvature than the centreline', () => {
    const sumSquares = values => sumValues(values.map(value => value ** 2));
    expect(sumSquares(curvature) / sumSquares(track.curvature)).toBeLessThan(
      0.75,
    );
  });

  test.each([
    'aremberg',
    'kallenhard',
    'bergwerk',
    'steilstrecke',
    'bruennchen-exit',
    'schwalbenschwanz',
  ])('runs outside, inside, outside at %s', id => {
    const corner = corners.find(candidate => candidate.id === id);
    const { entryDistM, exitDistM } = corner;
    const entry = listInsideOffsets(corner, entryDistM - 100, entryDistM);
    const apex = listInsideOffsets(corner, entryDistM, exitDistM);
    const exit = listInsideOffsets(corner, exitDistM - 50, exitDistM + 120);
    expect(Math.min(...entry)).toBeLessThan(-3);
    expect(Math.max(...apex)).toBeGreaterThan(3);
    expect(Math.min(...exit)).toBeLessThan(-3);
  });
});

describe('gates', () => {
  const { startLine, sectorLines, gantryLine, bridgeLine } = track;
  const gates = [startLine, ...sectorLines, gantryLine, bridgeLine];

  test.each(gates)('the gate at $distM m reaches 25 m to each side', gate => {
    expect(getLeftOffset(toLocalPoint(gate.a), gate.distM)).toBeCloseTo(25, 0);
    expect(getLeftOffset(toLocalPoint(gate.b), gate.distM)).toBeCloseTo(-25, 0);
  });

  test.each(gates)('the gate at $distM m lies at its distM', gate => {
    const centre = interpolatePoint(
      toLocalPoint(gate.a),
      toLocalPoint(gate.b),
      0.5,
    );
    expect(getDistance(centre, getPointAt(gate.distM))).toBeLessThan(0.5);
  });

  test('both layouts pass every sector line in order', () => {
    const distancesM = gates.map(gate => gate.distM);
    expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));
  });

  test.each(sectorLines)(
    'the sector line at $distM m is on a straight',
    ({ distM }) => {
      const nearby = track.curvature.slice(
        getIndexAt(distM - 25),
        getIndexAt(distM + 25),
      );
      expect(Math.max(...nearby.map(Math.abs))).toBeLessThan(1 / 800);
    },
  );
});

describe('sections', () => {
  test('cover the lap without a gap', () => {
    const startsM = track.sections.map(section => section.startM);
    const endsM = track.sections.map(section => section.endM);
    expect([...startsM, track.lengthM]).toEqual([0, ...endsM]);
  });

  test.each([
    [0, 'T13'],
    [-1, 'Hohenrain'],
    [6267, 'Metzgesfeld'],
    [6367, 'Metzgesfeld'],
    [track.lengthM + 12139, 'Karussell'],
  ])('%d m lies in %s', (distM, expectedName) => {
    expect(getSectionAt(distM).name).toBe(expectedName);
  });
});

describe('distances and positions', () => {
  test.each([track.lengthM, -1e-13])('wrapDistance(%d) is 0', distM => {
    expect(wrapDistance(distM)).toBe(0);
  });

  test('the forward distance passes the origin', () => {
    expect(getForwardDistance(track.lengthM - 10, 5)).toBeCloseTo(15);
  });

  test('the signed distance is negative for a point behind', () => {
    expect(getSignedDistance(5, track.lengthM - 10)).toBeCloseTo(-15);
  });

  test('the heading at the Gantry matches the source', () => {
    const { distM, headingDeg } = sources.timingLines.gantry;
    expect(Math.abs(getPointAt(distM).headingDeg - headingDeg)).toBeLessThan(1);
  });

  test('toLatLon inverts toLocalPoint', () => {
    expect(toLatLon(toLocalPoint({ lat: 50.38, lon: 7 }))).toEqual({
      lat: expect.closeTo(50.38, 9),
      lon: expect.closeTo(7, 9),
    });
  });

  test('TrackGeometry starts at the first source position', () => {
    const [firstPosition] = getTrackGeometry().centreline;
    const [expectedPosition] = sources.survey.centreline;
    expect(
      getDistance(toLocalPoint(firstPosition), toLocalPoint(expectedPosition)),
    ).toBeLessThan(2);
  });
});

test('place ids are unique', () => {
  const ids = new Set(track.places.map(place => place.id));
  expect(ids.size).toBe(sources.places.length);
});
