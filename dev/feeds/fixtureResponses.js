import {
  addCalendarDays,
  formatBerlinTime,
  getBerlinDate,
} from '../../src/trackInfo/berlinTime';
import { RAIN_INTERVAL_MS } from '../../src/trackInfo/rain';
import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../../src/utils/units';
import camera from './fixtures/camera.json';
import weather from './fixtures/weather.json';
import week from './fixtures/week.json';
import { drawPanorama } from './panorama';

const TIMETABLE_DAY_COUNT = 28;
const CAPTURE_INTERVAL_MS = 10 * MS_PER_MINUTE;
// Indexed like Date.prototype.getUTCDay.
const ENTRIES_BY_WEEKDAY = Object.values(week);

function listUnixTimes(nowMs, intervalMs, rowCount) {
  const firstMs = nowMs - (nowMs % intervalMs);
  return Array.from(
    { length: rowCount },
    (_, index) => (firstMs + index * intervalMs) / MS_PER_SECOND,
  );
}

/** Today always has Sunday's hours, so that a daytime preview is open. */
function createTimetableResponse(nowMs) {
  const currentDate = getBerlinDate(nowMs);
  const schedule = { [currentDate]: week.sunday };
  for (let dayOffset = 1; dayOffset < TIMETABLE_DAY_COUNT; dayOffset += 1) {
    const date = addCalendarDays(currentDate, dayOffset);
    schedule[date] = ENTRIES_BY_WEEKDAY[new Date(date).getUTCDay()];
  }
  return { nordschleife: { opened: false, year_schedule: schedule } };
}

export function createForecastResponse(nowMs) {
  const rowCount = weather.hourly.temperature_2m.length;
  const [currentTime] = listUnixTimes(nowMs, RAIN_INTERVAL_MS, 1);
  return {
    current: { time: currentTime, ...weather.current },
    hourly: {
      time: listUnixTimes(nowMs, MS_PER_HOUR, rowCount),
      ...weather.hourly,
    },
  };
}

export function createRainResponse(nowMs, rainByPoint = weather.rainByPoint) {
  return rainByPoint.map(precipitation => ({
    minutely_15: {
      time: listUnixTimes(nowMs, RAIN_INTERVAL_MS, precipitation.length),
      precipitation,
    },
  }));
}

export function createCameraDayResponse(nowMs) {
  const capturedAtMs = nowMs - (nowMs % CAPTURE_INTERVAL_MS);
  return {
    ...camera,
    date: getBerlinDate(capturedAtMs),
    images: [{ time: `${formatBerlinTime(capturedAtMs)}:00`, available: true }],
  };
}

/** Names the provider endpoint that `url` (a URL object) addresses. */
export function getEndpointName({ pathname, searchParams }) {
  if (pathname === '/track_status') {
    return 'timetable';
  }
  if (pathname === '/v1/forecast') {
    return searchParams.has('minutely_15') ? 'rain' : 'forecast';
  }
  return pathname.endsWith('/images/day') ? 'cameraDay' : 'cameraImage';
}

const JSON_RESPONSE_FACTORIES = {
  timetable: createTimetableResponse,
  forecast: createForecastResponse,
  rain: createRainResponse,
  cameraDay: createCameraDayResponse,
};

/** Returns the body that answers `url` at `nowMs`: JSON text or JPEG bytes. */
export function createFixtureBody(url, nowMs) {
  const endpointName = getEndpointName(url);
  if (endpointName === 'cameraImage') {
    const cameraId = url.pathname.split('/')[2];
    return drawPanorama(Number(cameraId));
  }
  return JSON.stringify(JSON_RESPONSE_FACTORIES[endpointName](nowMs));
}
