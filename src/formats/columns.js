import { MS_PER_SECOND } from '../utils/units';
import { KMH_PER_SPEED_UNIT } from './motion';

const METRES_PER_FOOT = 0.3048;
const DEGREE_SCALES = { deg: 1, degrees: 1 };

// `names` are in order of preference; `scales` has the factor for each unit.
const COLUMN_DEFINITIONS = {
  time: {
    names: ['utctime', 'timeutc', 'timestamp', 'datetime', 't', 'time'],
    scales: {
      ms: 1,
      s: MS_PER_SECOND,
      sec: MS_PER_SECOND,
      unixtime: MS_PER_SECOND,
    },
  },
  lat: { names: ['lat', 'latitude', 'gpslatitude'], scales: DEGREE_SCALES },
  lon: {
    names: ['lon', 'lng', 'longitude', 'gpslongitude', 'long'],
    scales: DEGREE_SCALES,
  },
  speed: {
    names: ['gpsspeed', 'speed', 'velocity'],
    scales: KMH_PER_SPEED_UNIT,
  },
  accuracy: {
    names: ['accuracy', 'gpsaccuracy'],
    scales: { m: 1, ft: METRES_PER_FOOT },
  },
  heading: { names: ['heading', 'bearing', 'course'], scales: DEGREE_SCALES },
  gpsUpdate: { names: ['gpsupdate'], scales: {} },
};

const ABSENT_COLUMN = { index: undefined };

/** Reduces 'Speed (km/h)', 'speed_kmh' and 'speedKmh' alike to 'speedkmh'. */
export function normalizeHeading(heading) {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumn(labels, { names, scales }) {
  for (const name of names) {
    const spellings = ['', ...Object.keys(scales)].map(unit => name + unit);
    const index = labels.findIndex(label => spellings.includes(label));
    if (index >= 0) {
      // The app's own `t` column is in milliseconds, however small.
      const unit =
        labels[index] === 't' ? 'ms' : labels[index].slice(name.length);
      return { index, scale: scales[unit] };
    }
  }
  return ABSENT_COLUMN;
}

/**
 * Returns `{ index, scale }` for each field; `scale` is undefined if the file
 * names no unit. `units` and `sources` are RaceChrono's further header rows.
 */
export function findColumns({ headings, units = [], sources = [] }) {
  const labels = headings.map((heading, index) => {
    const source = normalizeHeading(sources[index] ?? '');
    const isOtherSensor = source !== '' && !source.includes('gps');
    return isOtherSensor
      ? ''
      : normalizeHeading(heading + (units[index] ?? ''));
  });
  return Object.fromEntries(
    Object.entries(COLUMN_DEFINITIONS).map(([field, definition]) => [
      field,
      findColumn(labels, definition),
    ]),
  );
}

export function isColumnPresent(column) {
  return column !== ABSENT_COLUMN;
}
