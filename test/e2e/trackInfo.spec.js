import { buildSync } from 'esbuild';
import { simulateLaps } from '../../dev/simulator';
import {
  isAnonymousRequest,
  REQUEST_COUNT_PER_REFRESH,
} from '../trackInfo/expectedRequests';
import { respondWith, startLoopbackServer } from '../trackInfo/loopbackServer';
import { expect, findSeriousViolations, test } from './support/fixtures';
import {
  openPreview,
  openTab,
  playFixes,
  pressButton,
} from './support/preview';

// 08:22 in Berlin, and still the day before in Los Angeles.
const FETCH_TIME = '2026-06-14T06:22:00Z';

async function openTrackInfo(page, query) {
  await openPreview(page, { query: { at: FETCH_TIME, speed: 0, ...query } });
  await openTab(page, 'Track info');
}

test.use({ timezoneId: 'America/Los_Angeles' });

test('spec check 8: cached data shows offline, with "as of" times in Berlin time', async ({
  page,
}) => {
  await openTrackInfo(page);
  await expect(page.getByText('Today 08:20')).toHaveCount(3);

  await openTrackInfo(page, { at: '2026-06-14T07:00:00Z', feeds: 'offline' });

  await expect(page.getByText(/^No connection/)).toBeVisible();
  await expect(page.getByText(/^Timetable as of 08:22/)).toBeVisible();
  await expect(page.getByLabel(/^Now: 20°/)).toBeVisible();
  await expect(page.getByText('As of 08:22', { exact: true })).toHaveCount(3);
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(3);
});

test('spec check 9: offline without a cache shows placeholders', async ({
  page,
}) => {
  await openTrackInfo(page, { feeds: 'offline' });

  await expect(page.getByText('Not available offline')).toHaveCount(6);
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('spec check 12: requests during a full session carry no identifier', async ({
  page,
}) => {
  await openPreview(page, { query: { at: FETCH_TIME, speed: 0 } });
  await pressButton(page, 'Start session');
  await openTab(page, 'History');
  await playFixes(page, simulateLaps({ lapCount: 1 }).fixes);
  await openTab(page, 'Track info');
  await expect(page.getByText('Today 08:30')).toHaveCount(3);
  await page.evaluate(() => window.preview.runtime.sessions.endSession());

  // The page fixture fails the test on any request outside the feeds service.
  const requests = await page.evaluate(
    () => window.preview.services.feeds.requests,
  );
  expect(requests).toHaveLength(REQUEST_COUNT_PER_REFRESH);
  expect(requests.filter(isAnonymousRequest)).toEqual(requests);
});

test('lists the coming days by their date in Berlin', async ({ page }) => {
  await openTrackInfo(page);

  await pressButton(page, 'Next 14 days');

  await expect(page.getByRole('listitem').nth(3)).toHaveText(
    /^Wed,? 17 Jun09:00–12:00, 16:00–19:00$/,
  );
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('pans a webcam panorama from its centre', async ({ page }) => {
  await openTrackInfo(page);
  await page.getByRole('button', { name: /Grand Prix track/ }).click();
  const picture = page.getByAltText('Panorama: Grand Prix track');
  const getCenterX = async () => {
    const { x, width } = await picture.boundingBox();
    return x + width / 2;
  };
  await expect.poll(getCenterX).toBeCloseTo(195, -1);

  await page.mouse.move(195, 400);
  await page.mouse.wheel(300, 0);

  await expect.poll(getCenterX).toBeCloseTo(195 - 300, -1);
  expect(await findSeriousViolations(page)).toEqual([]);
});

// As on a phone, axios uses XMLHttpRequest here, and there is a cookie jar.
test.describe('the feeds module over XMLHttpRequest', () => {
  let pageServer;
  let feedServer;
  let feedsPage;

  test.beforeAll(async ({ browser }) => {
    const nowMs = Date.now();
    pageServer = await startLoopbackServer(nowMs, {
      timetable: respondWith('<!doctype html>'),
    });
    feedServer = await startLoopbackServer(nowMs, {
      forecast: response => response.write(' '.repeat(3000000)),
    });
    const { outputFiles } = buildSync({
      entryPoints: ['test/trackInfo/browserFeeds.js'],
      bundle: true,
      write: false,
    });
    feedsPage = await browser.newPage();
    await feedsPage.goto(`${pageServer.origin}/track_status`);
    await feedsPage.addScriptTag({ content: outputFiles[0].text });
    await feedsPage.evaluate(
      origin => window.connectFeeds(origin),
      feedServer.origin,
    );
  });

  test.afterAll(() =>
    Promise.all([feedsPage.close(), pageServer.close(), feedServer.close()]),
  );

  test('never sends a cookie that the jar holds', async () => {
    const firstRequestIndex = feedServer.requests.length;

    await feedsPage.evaluate(async origin => {
      await window.feeds.fetchTimetable();
      await window.feeds.fetchTimetable();
      // The control request shows that the browser would send the cookie.
      await fetch(`${origin}/track_status`, { credentials: 'include' });
    }, feedServer.origin);

    const cookies = feedServer.requests
      .slice(firstRequestIndex)
      .map(request => request.headers.cookie);
    expect(cookies).toEqual([undefined, undefined, 'visitor=42']);
  });

  test('aborts an oversized response before it ends', async () => {
    const errorCode = await feedsPage.evaluate(() =>
      window.feeds.fetchForecast().catch(error => error.code),
    );

    expect(errorCode).toBe('tooLarge');
  });
});
