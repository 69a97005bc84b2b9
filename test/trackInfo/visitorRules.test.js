import { getPointAt, toLatLon } from '../../src/track';
import { findCurrentSection, formatCoordinates } from '../../src/visitor/help';
import { buildMapsUrl, getCourse, listPlaces } from '../../src/visitor/places';

const BRIDGE = { name: 'Bridge (Antoniusweg)', lat: 50.343553, lon: 6.960091 };

test.each([
  ['n', { lat: 50.36, lon: 6.9599 }],
  ['e', { lat: 50.35, lon: 6.97 }],
  ['sw', { lat: 50.34, lon: 6.945 }],
])('gives the compass point %s for %j', (compassPoint, destination) => {
  const course = getCourse({ lat: 50.35, lon: 6.96 }, destination);

  expect(course.compassPoint).toBe(compassPoint);
});

test('measures a minute of latitude as a nautical mile', () => {
  const course = getCourse({ lat: 50, lon: 7 }, { lat: 50 + 1 / 60, lon: 7 });

  expect(course.distanceM).toBeCloseTo(1852, -1);
});

test('follows the great circle to a distant place', () => {
  const course = getCourse({ lat: 0, lon: -83 }, { lat: 50, lon: 7 });

  expect(course.distanceM / 1000).toBeCloseTo(10008, 0);
  expect(course.bearingDeg).toBeCloseTo(40, 5);
});

test('has exactly one entrance', () => {
  expect(listPlaces('entrance', null)).toMatchObject([
    { name: 'Einfahrt Nordschleife' },
  ]);
});

test('lists the nearest place first', () => {
  const places = listPlaces('fuel', { lat: 50.38, lon: 6.94 });

  expect(places.map(place => place.name)).toEqual([
    'Aral Breidscheid',
    'ED Döttinger Höhe',
  ]);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=50.343553,6.960091'],
  [
    'android',
    'geo:50.343553,6.960091?q=50.343553,6.960091(Bridge%20Antoniusweg)',
  ],
])('builds the maps link for %s', (platformName, expectedUrl) => {
  expect(buildMapsUrl(BRIDGE, platformName)).toBe(expectedUrl);
});

test('names the nearest section for a car 80 m off the track', () => {
  const { x, y } = getPointAt(2700);

  const section = findCurrentSection(toLatLon({ x: x - 80, y }), null);

  expect(section.name).toBe('Flugplatz');
});

test('prefers the matched distance to the nearest section', () => {
  const section = findCurrentSection(toLatLon(getPointAt(11900)), 12250);

  expect(section.name).toBe('Karussell');
});

test('names no section away from the circuit', () => {
  expect(findCurrentSection({ lat: 50.3, lon: 6.9 }, null)).toBeNull();
});

test('formats coordinates with their hemispheres', () => {
  expect(formatCoordinates({ lat: -33.4, lon: -70.123456 })).toEqual({
    latitude: '33.40000° S',
    longitude: '70.12346° W',
  });
});
