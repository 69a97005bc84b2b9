import * as v from 'valibot';
import {
  FORECAST_HOUR_COUNT,
  hasForecastValue,
  listForecastHours,
} from '../../trackInfo/forecast';
import {
  getRainOutlook,
  RAIN_INTERVAL_COUNT,
  RAIN_INTERVAL_MS,
  RAIN_POINTS,
} from '../../trackInfo/rain';
import { MS_PER_SECOND } from '../../utils/units';
import { FeedError } from './feedError';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';
const CIRCUIT_POSITION = { lat: 50.346, lon: 6.966 };
const VARIABLE_NAMES =
  'temperature_2m,precipitation_probability,precipitation,weather_code,wind_speed_10m';
// One row lies in the past; four more keep a cached outlook whole for an hour.
const RAIN_ROW_COUNT = RAIN_INTERVAL_COUNT + 5;
// Bounds the size of the cached values.
const MAX_ROW_COUNT = 1000;
const MAX_UNIX_TIME_SEC = 2 ** 32;

const timeMsSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(MAX_UNIX_TIME_SEC),
  v.transform(seconds => seconds * MS_PER_SECOND),
);
const timesSchema = v.pipe(v.array(timeMsSchema), v.maxLength(MAX_ROW_COUNT));
const valueSchema = v.nullish(v.pipe(v.number(), v.finite()), null);
const seriesSchema = v.nullish(v.array(valueSchema), []);

const forecastSchema = v.object({
  current: v.fallback(
    v.nullable(
      v.object({
        time: timeMsSchema,
        temperature_2m: valueSchema,
        weather_code: valueSchema,
        wind_speed_10m: valueSchema,
      }),
    ),
    null,
  ),
  hourly: v.object({
    time: timesSchema,
    temperature_2m: seriesSchema,
    precipitation_probability: seriesSchema,
    weather_code: seriesSchema,
    wind_speed_10m: seriesSchema,
  }),
});

const rainSchema = v.pipe(
  v.array(
    v.object({
      minutely_15: v.object({
        time: timesSchema,
        precipitation: seriesSchema,
      }),
    }),
  ),
  v.length(RAIN_POINTS.length),
);

function buildUrl(positions, parameters) {
  const query = Object.entries({
    latitude: positions.map(({ lat }) => lat.toFixed(3)).join(','),
    longitude: positions.map(({ lon }) => lon.toFixed(3)).join(','),
    // The default model at these coordinates is the Dutch one.
    models: 'icon_seamless',
    // Local-time output is wrong across a clock change.
    timeformat: 'unixtime',
    ...parameters,
  }).map(([name, value]) => `${name}=${value}`);
  return `${FORECAST_URL}?${query.join('&')}`;
}

/** Returns `{ current, hours }`, where `hours` holds ForecastHour rows. */
export async function fetchForecast(client, nowMs) {
  const url = buildUrl([CIRCUIT_POSITION], {
    forecast_hours: FORECAST_HOUR_COUNT + 1,
    current: VARIABLE_NAMES,
    hourly: VARIABLE_NAMES,
  });
  const { current, hourly } = await client.fetchJson(url, forecastSchema);
  const forecast = {
    current: current && {
      time: new Date(current.time).toISOString(),
      tempC: current.temperature_2m,
      windKmh: current.wind_speed_10m,
      weatherCode: current.weather_code,
    },
    hours: hourly.time.map((timeMs, index) => ({
      time: new Date(timeMs).toISOString(),
      tempC: hourly.temperature_2m[index] ?? null,
      // Precipitation at a time describes the hour before that time.
      precipPct: hourly.precipitation_probability[index + 1] ?? null,
      windKmh: hourly.wind_speed_10m[index] ?? null,
      weatherCode: hourly.weather_code[index] ?? null,
    })),
  };
  if (!listForecastHours(forecast, nowMs).some(hasForecastValue)) {
    throw new FeedError('invalid', 'hourly has no value for the next hours.');
  }
  return forecast;
}

/** Returns the quarter hours, each `{ start, precipMm }`, by rain point id. */
export async function fetchRain(client, nowMs) {
  const url = buildUrl(RAIN_POINTS, {
    minutely_15: 'precipitation',
    forecast_minutely_15: RAIN_ROW_COUNT,
  });
  const locations = await client.fetchJson(url, rainSchema);
  const intervalsByPointId = Object.fromEntries(
    locations.map(({ minutely_15: series }, pointIndex) => [
      RAIN_POINTS[pointIndex].id,
      series.time.map((endMs, index) => ({
        start: new Date(endMs - RAIN_INTERVAL_MS).toISOString(),
        precipMm: series.precipitation[index] ?? null,
      })),
    ]),
  );
  const outlook = getRainOutlook(intervalsByPointId, nowMs);
  if (outlook.every(point => point.trend === 'unknown')) {
    throw new FeedError('invalid', 'minutely_15 has no current value.');
  }
  return intervalsByPointId;
}
