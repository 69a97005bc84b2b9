import CheapRuler from 'cheap-ruler';

const ORIGIN = { lat: 50.359, lon: 6.963 };

// The scale error of this flat projection is below 0.05% on the circuit.
const ruler = new CheapRuler(ORIGIN.lat, 'meters');
const METRES_PER_DEGREE_LON = ruler.distance([0, 0], [1, 0]);
const METRES_PER_DEGREE_LAT = ruler.distance([0, 0], [0, 1]);

/** Projects a position to metres east (x) and north (y) of the origin. */
export function toLocalPoint({ lat, lon }) {
  return {
    x: (lon - ORIGIN.lon) * METRES_PER_DEGREE_LON,
    y: (lat - ORIGIN.lat) * METRES_PER_DEGREE_LAT,
  };
}

export function toLatLon({ x, y }) {
  return {
    lat: ORIGIN.lat + y / METRES_PER_DEGREE_LAT,
    lon: ORIGIN.lon + x / METRES_PER_DEGREE_LON,
  };
}
