import { KM_PER_MILE, MS_PER_SECOND } from './units';

export const MISSING_VALUE = '–';

const LOCALE_TAGS = { en: 'en-GB', de: 'de-DE' };
const UNIT_SYSTEMS = {
  metric: {
    speedUnit: 'km/h',
    distanceUnit: 'km',
    temperatureUnit: '°C',
    kmPerUnit: 1,
    convertTemperature: tempC => tempC,
  },
  imperial: {
    speedUnit: 'mph',
    distanceUnit: 'mi',
    temperatureUnit: '°F',
    kmPerUnit: KM_PER_MILE,
    convertTemperature: tempC => tempC * 1.8 + 32,
  },
};

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Formats `timeMs` as 9:45.70 or 1:34:02.10, truncated like a stopwatch. */
export function formatLapTime(timeMs, fractionDigits = 2) {
  if (!Number.isFinite(timeMs)) {
    return MISSING_VALUE;
  }
  const totalSeconds = Math.floor(timeMs / MS_PER_SECOND);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  const wholeTime = `${prefix}:${padTwoDigits(totalSeconds % 60)}`;
  const fraction = String(Math.floor(timeMs % MS_PER_SECOND))
    .padStart(3, '0')
    .slice(0, fractionDigits);
  return fraction ? `${wholeTime}.${fraction}` : wholeTime;
}

/** Formats `deltaMs` with its sign, as −1.24 or +1:02.50. */
export function formatDelta(deltaMs, fractionDigits = 2) {
  const stepMs = MS_PER_SECOND / 10 ** fractionDigits;
  const magnitudeMs = Math.round(Math.abs(deltaMs) / stepMs) * stepMs;
  const sign = deltaMs < 0 && magnitudeMs > 0 ? '−' : '+';
  return sign + formatLapTime(magnitudeMs, fractionDigits).replace(/^0:0?/, '');
}

function createFormatter(language, units) {
  const localeTag = LOCALE_TAGS[language];
  const { kmPerUnit, convertTemperature, ...unitLabels } = UNIT_SYSTEMS[units];
  const decimalFormat = new Intl.NumberFormat(localeTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const dateFormat = new Intl.DateTimeFormat(localeTag, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    hour: '2-digit',
    minute: '2-digit',
  });
  const convertSpeed = speedKmh => speedKmh / kmPerUnit;

  return {
    ...unitLabels,
    localeTag,
    convertSpeed,
    formatSpeed: speedKmh =>
      Number.isFinite(speedKmh)
        ? String(Math.round(convertSpeed(speedKmh)))
        : MISSING_VALUE,
    formatTemperature: tempC =>
      Number.isFinite(tempC)
        ? `${Math.round(convertTemperature(tempC))}°`
        : MISSING_VALUE,
    formatDistance: distanceM =>
      `${decimalFormat.format(distanceM / 1000 / kmPerUnit)} ${unitLabels.distanceUnit}`,
    formatDate: time => dateFormat.format(new Date(time)),
    formatTime: time => timeFormat.format(new Date(time)),
  };
}

// Constructing Intl formats is slow in Hermes, so list rows share them.
const formatterCache = {};

/** Returns the formatting functions for a language and a unit system. */
export function getFormatter(language, units) {
  const cacheKey = `${language}:${units}`;
  formatterCache[cacheKey] ??= createFormatter(language, units);
  return formatterCache[cacheKey];
}
