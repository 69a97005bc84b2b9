import { MAX_JSON_BYTES } from '../../src/services/feeds/feedClient';
import { CAMERAS } from '../../src/trackInfo/feedCatalog';
import { createLoopbackFeeds } from './loopbackFeeds';
import { respondWith } from './loopbackServer';

const FETCHERS = {
  timetable: feeds => feeds.fetchTimetable(),
  forecast: feeds => feeds.fetchForecast(),
  rain: feeds => feeds.fetchRain(),
  cameraDay: feeds => feeds.fetchWebcam(CAMERAS[0]),
  cameraImage: feeds => feeds.fetchWebcam(CAMERAS[0]),
};
const HTML_PAGE = '<!doctype html><title>Sign in to the Wi-Fi</title>';
const ERROR_JSON = { error: true, reason: 'Request rejected.' };

describe.each(Object.entries(FETCHERS))('%s', (endpointName, fetchFeed) => {
  test.each([
    ['400 with JSON', 'httpStatus', respondWith(ERROR_JSON, 400)],
    ['403', 'httpStatus', respondWith('', 403)],
    ['404 with HTML', 'httpStatus', respondWith(HTML_PAGE, 404)],
    ['422 with JSON', 'httpStatus', respondWith({ status: 422 }, 422)],
    ['429 with JSON', 'httpStatus', respondWith(ERROR_JSON, 429)],
    ['500', 'httpStatus', respondWith('', 500)],
    ['503 with JSON', 'httpStatus', respondWith(ERROR_JSON, 503)],
    ['200 with HTML', 'invalid', respondWith(HTML_PAGE)],
    ['200 with plain text', 'invalid', respondWith('Streaming failed')],
    ['200 with truncated JSON', 'invalid', respondWith('{"hourly":{"ti')],
    ['200 with an error object', 'invalid', respondWith(ERROR_JSON)],
    ['200 with null', 'invalid', respondWith(null)],
    ['200 with no body', 'invalid', respondWith('')],
    [
      'an oversized body',
      'tooLarge',
      respondWith(' '.repeat(MAX_JSON_BYTES + 1)),
    ],
    ['a dropped connection', 'network', response => response.destroy()],
  ])('rejects %s as %s', async (_, code, handler) => {
    const { feeds } = await createLoopbackFeeds({ [endpointName]: handler });

    await expect(fetchFeed(feeds)).rejects.toMatchObject({ code });
  });
});

test('rejects an oversized stream without waiting for its end', async () => {
  const { feeds } = await createLoopbackFeeds({
    timetable: response => response.write(' '.repeat(2 * MAX_JSON_BYTES)),
  });

  await expect(feeds.fetchTimetable()).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test.each([
  ['sends nothing', () => {}],
  ['stalls within the body', response => response.write('{')],
])('times out after 10 s when the server %s', async (_, handler) => {
  let notifyRequest;
  const requestReceived = new Promise(resolve => (notifyRequest = resolve));
  const { feeds, clock } = await createLoopbackFeeds({
    timetable: response => {
      handler(response);
      notifyRequest();
    },
  });
  const result = feeds.fetchTimetable().catch(error => error);
  await requestReceived;

  await clock.advance(10000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('accepts a response that arrives just before the timeout', async () => {
  const { feeds, clock } = await createLoopbackFeeds();
  const result = feeds.fetchTimetable();

  await clock.advance(9999);

  expect(await result).toHaveLength(28);
});

test('never sends a Set-Cookie value back', async () => {
  const { feeds, server } = await createLoopbackFeeds();

  await feeds.fetchTimetable();
  await feeds.fetchWebcam(CAMERAS[0]);

  const cookies = server.requests.map(request => request.headers.cookie);
  expect(cookies).toStrictEqual([undefined, undefined, undefined]);
});

test('replaces the default headers that describe the device', async () => {
  const { feeds, server } = await createLoopbackFeeds();

  await feeds.fetchTimetable();

  expect(server.requests[0].headers).toMatchObject({
    'user-agent': 'Beifahrer',
    'accept-language': 'en',
  });
});
