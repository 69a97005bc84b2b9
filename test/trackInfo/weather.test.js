import {
  createForecastResponse,
  createRainResponse,
} from '../../dev/feeds/fixtureResponses';
import {
  applyCurrentConditions,
  getWeatherHazard,
  listForecastHours,
} from '../../src/trackInfo/forecast';
import { formatBerlinTime } from '../../src/trackInfo/berlinTime';
import { getRainOutlook } from '../../src/trackInfo/rain';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/utils/units';
import { createLoopbackFeeds, NOW_MS } from './loopbackFeeds';
import { respondWith } from './loopbackServer';

async function fetchForecast(seriesByName, nowMs = NOW_MS) {
  const body = createForecastResponse(nowMs);
  Object.assign(body.hourly, seriesByName);
  const { feeds } = await createLoopbackFeeds(
    { forecast: respondWith(body) },
    nowMs,
  );
  return feeds.fetchForecast();
}

async function fetchHours(seriesByName, nowMs = NOW_MS) {
  return listForecastHours(await fetchForecast(seriesByName, nowMs), nowMs);
}

async function fetchOutlook(rainByPoint) {
  const { feeds } = await createLoopbackFeeds({
    rain: respondWith(createRainResponse(NOW_MS, rainByPoint)),
  });
  return getRainOutlook(await feeds.fetchRain(), NOW_MS);
}

describe('forecast', () => {
  test('requests 14 rows of the ICON model in Unix time for the circuit', async () => {
    const { feeds, server } = await createLoopbackFeeds();

    await feeds.fetchForecast();

    expect(
      Object.fromEntries(server.requests[0].url.searchParams),
    ).toMatchObject({
      latitude: '50.346',
      longitude: '6.966',
      models: 'icon_seamless',
      timeformat: 'unixtime',
      forecast_hours: '14',
    });
  });

  test('covers the current hour and the next twelve', async () => {
    const times = (await fetchHours()).map(hour => hour.time);

    expect([times.length, times[0], times.at(-1)]).toEqual([
      13,
      '2026-06-14T12:00:00.000Z',
      '2026-06-15T00:00:00.000Z',
    ]);
  });

  test('takes only the rain chance from the following row', async () => {
    const [firstHour] = await fetchHours({
      temperature_2m: [10, 11],
      precipitation_probability: [20, 21],
      wind_speed_10m: [30, 31],
    });

    expect(firstHour).toMatchObject({ tempC: 10, precipPct: 21, windKmh: 30 });
  });

  test('keeps null distinct from zero', async () => {
    const hours = await fetchHours({
      temperature_2m: [null, 0],
      precipitation_probability: [50, null, 0],
      wind_speed_10m: [null, 0],
    });

    expect(hours.slice(0, 2)).toMatchObject([
      { tempC: null, precipPct: null, windKmh: null },
      { tempC: 0, precipPct: 0, windKmh: 0 },
    ]);
  });

  test('reads a missing series as nulls', async () => {
    const [firstHour] = await fetchHours({ wind_speed_10m: undefined });

    expect(firstHour).toMatchObject({ tempC: 18.2, windKmh: null });
  });

  test.each([
    ['local times', { time: ['2026-06-14T14:00'] }],
    ['only past hours', createForecastResponse(NOW_MS - MS_PER_DAY).hourly],
    [
      'only nulls',
      {
        temperature_2m: [null],
        precipitation_probability: null,
        wind_speed_10m: [],
      },
    ],
  ])('rejects a response with %s', async (_, seriesByName) => {
    await expect(fetchForecast(seriesByName)).rejects.toMatchObject({
      code: 'invalid',
    });
  });

  test.each([
    ['2026-03-28T23:00:00Z', ['00:00', '01:00', '03:00', '04:00']],
    ['2026-10-24T23:00:00Z', ['01:00', '02:00', '02:00', '03:00']],
  ])('follows the clock change after %s', async (at, expectedTimes) => {
    const hours = await fetchHours({}, Date.parse(at));

    const times = hours.slice(0, 4).map(hour => formatBerlinTime(hour.time));
    expect(times).toEqual(expectedTimes);
  });

  test('starts a cached forecast at the hour in which it is shown', async () => {
    const forecast = await fetchForecast({ temperature_2m: [10, 11, 12, 13] });

    const [firstHour] = listForecastHours(forecast, NOW_MS + 3 * MS_PER_HOUR);

    expect(firstHour.tempC).toBe(13);
  });

  test('applies the current conditions to their own hour only', async () => {
    const { hours, current } = await fetchForecast({
      temperature_2m: [10, 11],
    });

    const temperatures = hours
      .slice(0, 2)
      .map(hour => applyCurrentConditions(hour, current).tempC);

    expect(temperatures).toEqual([18.6, 11]);
  });

  test.each([
    [[0, 1, 2, 3, null], null],
    [[45, 48], 'fog'],
    [[51, 53, 55], 'drizzle'],
    [[56, 57, 66, 67], 'freezingRain'],
    [[61, 63, 65], 'rain'],
    [[71, 73, 75, 77, 85, 86], 'snow'],
    [[80, 81, 82], 'showers'],
    [[95, 96, 99], 'thunder'],
  ])('maps the weather codes %j to %s', (codes, hazard) => {
    expect(codes.map(getWeatherHazard)).toEqual(codes.map(() => hazard));
  });
});

describe('rain outlook', () => {
  const DRY_SERIES = Array(9).fill(0);

  test('requests four fixed points at once', async () => {
    const { feeds, server } = await createLoopbackFeeds();

    await feeds.fetchRain();

    expect(
      Object.fromEntries(server.requests[0].url.searchParams),
    ).toMatchObject({
      latitude: expect.stringMatching(/^(50\.3\d\d,?){4}$/),
      models: 'icon_seamless',
      timeformat: 'unixtime',
      minutely_15: 'precipitation',
    });
  });

  test('assigns the locations of the response in request order', async () => {
    const outlook = await fetchOutlook([
      DRY_SERIES,
      Array(9).fill(0.4),
      DRY_SERIES,
      [],
    ]);

    expect(outlook.map(({ name, trend }) => [name, trend])).toEqual([
      ['Flugplatz', 'dry'],
      ['Breidscheid', 'rain'],
      ['Hohe Acht', 'dry'],
      ['Döttinger Höhe', 'unknown'],
    ]);
  });

  // The first value belongs to 14:15, and describes 14:00 to 14:15.
  test.each([
    [[2, 0, 0, 0, 0, 0, 0, 0, 0], 'dry', null],
    [[0, 0, 0, 0, 0, 0, 0, 0, 0, 2], 'dry', null],
    [[0, 0, 0.1, 0, 0, 0, 0, 0, 0], 'rainFrom', '14:30'],
    [[0, 0, 0, 0, 0, 0, 0, 0, 2], 'rainFrom', '16:00'],
    [[0, 1, 0, 1, 0, 0, 0, 0, 0], 'rainUntil', '15:00'],
    [[0, 1, null, null], 'rain', null],
    [[0, 0, 0, null, 0, 0, 0, 0, 0], 'dryUntil', '14:45'],
  ])('summarizes %j as %s %s', async (series, expectedTrend, expectedTime) => {
    const [{ trend, changesAt }] = await fetchOutlook(Array(4).fill(series));

    expect([trend, changesAt && formatBerlinTime(changesAt)]).toEqual([
      expectedTrend,
      expectedTime,
    ]);
  });

  test.each([
    ['too few locations', [DRY_SERIES, DRY_SERIES]],
    ['only nulls', Array(4).fill(Array(9).fill(null))],
  ])('rejects a response with %s', async (_, rainByPoint) => {
    await expect(fetchOutlook(rainByPoint)).rejects.toMatchObject({
      code: 'invalid',
    });
  });
});
