import { MS_PER_HOUR } from '../utils/units';

// The current hour and the next twelve.
export const FORECAST_HOUR_COUNT = 13;

// WMO weather codes. 0 to 3 (clear to overcast) do not affect driving.
const WEATHER_CODES_BY_HAZARD = {
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  rain: [61, 63, 65],
  showers: [80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunder: [95, 96, 97, 98, 99],
};

export function getWeatherHazard(weatherCode) {
  return (
    Object.keys(WEATHER_CODES_BY_HAZARD).find(hazard =>
      WEATHER_CODES_BY_HAZARD[hazard].includes(weatherCode),
    ) ?? null
  );
}

export function hasForecastValue({ tempC, precipPct, windKmh }) {
  return tempC !== null || precipPct !== null || windKmh !== null;
}

function getHourStartMs(epochMs) {
  return Math.floor(epochMs / MS_PER_HOUR) * MS_PER_HOUR;
}

/** Lists 13 ForecastHour rows from the hour of `nowMs`; gaps hold nulls. */
export function listForecastHours({ hours }, nowMs) {
  const firstHourMs = getHourStartMs(nowMs);
  return Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => {
    const time = new Date(firstHourMs + index * MS_PER_HOUR).toISOString();
    return {
      time,
      tempC: null,
      precipPct: null,
      windKmh: null,
      weatherCode: null,
      ...hours.find(hour => hour.time === time),
    };
  });
}

/** Overlays `current` on the row `hour` if it was measured within that hour. */
export function applyCurrentConditions(hour, current) {
  if (
    current === null ||
    getHourStartMs(Date.parse(current.time)) !== Date.parse(hour.time)
  ) {
    return hour;
  }
  return {
    ...hour,
    tempC: current.tempC ?? hour.tempC,
    windKmh: current.windKmh ?? hour.windKmh,
    weatherCode: current.weatherCode ?? hour.weatherCode,
  };
}
