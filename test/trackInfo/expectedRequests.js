import { isDeepStrictEqual } from 'node:util';

const FIXED_HEADERS = {
  Accept: 'application/json, text/plain, */*',
  'Accept-Language': 'en',
  'User-Agent': 'Beifahrer',
};
const WEATHER_URL = 'https://api.open-meteo.com/v1/forecast';
const WEATHER_OPTIONS = 'models=icon_seamless&timeformat=unixtime';
const VARIABLES =
  'temperature_2m,precipitation_probability,precipitation,weather_code,wind_speed_10m';

const FIXED_URLS = [
  'https://nuerburgring.de/track_status',
  `${WEATHER_URL}?latitude=50.346&longitude=6.966&${WEATHER_OPTIONS}&forecast_hours=14&current=${VARIABLES}&hourly=${VARIABLES}`,
  `${WEATHER_URL}?latitude=50.348,50.377,50.374,50.350&longitude=6.927,6.948,6.993,6.975&${WEATHER_OPTIONS}&minutely_15=precipitation&forecast_minutely_15=13`,
  'https://api.panomax.com/1.0/cams/2527/images/day',
  'https://api.panomax.com/1.0/cams/11220/images/day',
  'https://api.panomax.com/1.0/cams/2835/images/day',
];
const IMAGE_URL_PATTERN =
  /^https:\/\/panodata7\.panomax\.com\/cams\/\d+\/\d{4}\/\d\d\/\d\d\/\d\d-\d0-00_reduced\.jpg$/;

// Three feeds, and a listing and a picture for each of three cameras.
export const REQUEST_COUNT_PER_REFRESH = 9;

/** Tests whether a request of the feeds stand-in is the same for every user. */
export function isAnonymousRequest({
  method,
  url,
  headers,
  data,
  withCredentials,
}) {
  return (
    method === 'get' &&
    data === undefined &&
    withCredentials === false &&
    isDeepStrictEqual(headers, FIXED_HEADERS) &&
    (FIXED_URLS.includes(url) || IMAGE_URL_PATTERN.test(url))
  );
}
