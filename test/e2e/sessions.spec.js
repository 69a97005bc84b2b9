import { simulateLaps } from '../../dev/simulator';
import { expect, findSeriousViolations, test } from './support/fixtures';
import {
  advanceClock,
  openPreview,
  openTab,
  playFixes,
  pressButton,
} from './support/preview';

const PAUSED_CLOCK = { speed: 0, at: '2026-06-14T08:00:00Z' };

function listSessionKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter(key => /^(session|lap|fixes)/.test(key)),
  );
}

/** Drags across `locator`, between two fractions of its width. */
async function dragAcross(page, locator, fromFraction, toFraction) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * fromFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * toFraction, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('spec check 10: deleting a session with 3 laps leaves nothing of it', async ({
  page,
}) => {
  await openPreview(page, { query: PAUSED_CLOCK });
  await pressButton(page, 'Start session');
  await playFixes(page, simulateLaps({ lapCount: 3, lapTimeSec: 480 }).fixes);
  await advanceClock(page, 6000);
  await pressButton(page, 'End session');
  await pressButton(page, 'Go to History');
  expect(
    (await listSessionKeys(page)).filter(key => key.startsWith('lap:')),
  ).toHaveLength(3);

  await dragAcross(
    page,
    page.getByRole('button', { name: /3 laps/ }),
    0.9,
    0.4,
  );
  await page.getByTestId('swipe-delete').click();
  await pressButton(page, 'Delete');

  await expect(
    page.getByText('No sessions yet — start one on the Drive screen.'),
  ).toBeVisible();
  await expect.poll(() => listSessionKeys(page)).toEqual([]);
});

test('spec check 11: after a force-quit the session has ended at its last fix', async ({
  page,
}) => {
  const twoMinutesOfFixes = simulateLaps().fixes.slice(0, 121);
  await openPreview(page, { query: PAUSED_CLOCK });
  await pressButton(page, 'Start session');
  await playFixes(page, twoMinutesOfFixes);
  await advanceClock(page, 600000);

  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Start session' }),
  ).toBeVisible();
  await openTab(page, 'History');
  await page.getByRole('button', { name: /Morning session/ }).click();
  await expect(page.getByText(/10:00–10:02/)).toBeVisible();
  const { sessions } = await page.evaluate(() =>
    window.preview.runtime.sessions.store.getState(),
  );
  expect(sessions).toMatchObject([
    { state: 'ended', endedAt: '2026-06-14T08:02:00.000Z' },
  ]);
});

test.describe('with stored sessions', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { query: PAUSED_CLOCK });
    await page.evaluate(() => window.preview.seedSeason({ sessionCount: 3 }));
    await openTab(page, 'History');
  });

  test('scrubbing the speed chart moves the marker on the map', async ({
    page,
  }) => {
    await page.getByRole('button', { name: /^Full lap/ }).click();
    const chart = page.getByRole('slider', { name: 'Speed over distance' });
    const marker = page.getByTestId('map-marker-cursor');
    await dragAcross(page, chart, 0.1, 0.26);
    await expect(chart).toHaveAttribute('aria-valuetext', /^Aremberg \d+ km/);
    const westBox = await marker.boundingBox();

    await dragAcross(page, chart, 0.26, 0.61);

    await expect(chart).toHaveAttribute('aria-valuetext', /^Karussell \d+ km/);
    await expect
      .poll(async () => (await marker.boundingBox()).x)
      .toBeGreaterThan(westBox.x + 100);
  });

  test('a swiped row opens its session after the deletion is cancelled', async ({
    page,
  }) => {
    const sessionRow = page.getByRole('button', { name: /4 laps/ });
    await dragAcross(page, sessionRow, 0.9, 0.4);
    await page.getByTestId('swipe-delete').click();
    await pressButton(page, 'Cancel');

    await sessionRow.click();

    await expect(page.getByRole('button', { name: /^Lap 4,/ })).toBeVisible();
  });

  test('axe finds nothing serious from History to Lap detail', async ({
    page,
  }) => {
    const sessionRow = page.getByRole('button', { name: /3 laps/ });
    await sessionRow.waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);

    await sessionRow.click();
    await page.getByText('Invalid: GPS gap').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);

    await pressButton(page, 'Study best lap');
    await page.getByRole('slider').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  });
});
