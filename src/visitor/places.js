import { track } from '../track';
import { getBearingDeg } from '../utils/math';
import { RADIANS_PER_DEGREE } from '../utils/units';

const EARTH_RADIUS_M = 6371000;
const ENTRANCE_PLACE_ID = 'parking-einfahrt-nordschleife';
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

export const PLACE_CATEGORIES = ['entrance', 'parking', 'viewing', 'fuel'];

export function getPlaceCategory(place) {
  return place.id === ENTRANCE_PLACE_ID ? 'entrance' : place.kind;
}

/**
 * Returns the great-circle `{ distanceM, bearingDeg, compassPoint }`. The
 * track's flat projection does not hold for a visitor who is still at home.
 */
export function getCourse(from, to) {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const deltaLonRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  // The unit vector of `to`, in the east-north-up frame of `from`.
  const east = Math.cos(toLatRad) * Math.sin(deltaLonRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  const up =
    Math.sin(fromLatRad) * Math.sin(toLatRad) +
    Math.cos(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  const bearingDeg = getBearingDeg(east, north);
  const compassIndex = Math.round((bearingDeg / 360) * COMPASS_POINTS.length);
  return {
    distanceM: EARTH_RADIUS_M * Math.atan2(Math.hypot(east, north), up),
    bearingDeg,
    compassPoint: COMPASS_POINTS[compassIndex % COMPASS_POINTS.length],
  };
}

/** Lists the places of `category`, nearest first if `position` is known. */
export function listPlaces(category, position) {
  return track.places
    .filter(place => getPlaceCategory(place) === category)
    .map(place => ({
      place,
      distanceM: position ? getCourse(position, place).distanceM : 0,
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ place }) => place);
}

/** Builds the link that opens `place` in the maps app of `platformName`. */
export function buildMapsUrl({ name, lat, lon }, platformName) {
  if (platformName === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lon}`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as is.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}
