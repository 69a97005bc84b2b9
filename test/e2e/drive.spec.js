import { simulateDrive, simulateRemoteDrive } from '../../dev/simulator';
import { APPROACH_LENGTH_M, simulateApproach } from '../drive/routes';
import { expect, findSeriousViolations, test } from './support/fixtures';
import {
  advanceClock,
  listSpokenTexts,
  openPreview,
  playFixes,
  pressButton,
} from './support/preview';

const PAUSED = { speed: 0 };

/** Returns a function that drives on until the corner is `distanceM` away. */
async function startApproach(page) {
  const { fixes, getTimeAt } = simulateApproach();
  let timeMs = fixes[0].t;
  await openPreview(page, { query: PAUSED });
  await page.evaluate(
    routeFixes => window.preview.player.playFixes(routeFixes),
    fixes,
  );
  return async function driveToDistance(distanceM) {
    const targetTimeMs = getTimeAt(APPROACH_LENGTH_M - distanceM);
    await advanceClock(page, targetTimeMs - timeMs);
    timeMs = targetTimeMs;
  };
}

function listTruncatedTexts(locator) {
  return locator
    .locator('div')
    .evaluateAll(elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth)
        .map(element => element.textContent),
    );
}

test('spec check 3: at 100 km/h the note and the card come once, about 111 m before the entry', async ({
  page,
}) => {
  const driveToDistance = await startApproach(page);

  await driveToDistance(114);
  await expect(page.getByTestId('next-corner')).toBeVisible();
  expect(await listSpokenTexts(page)).toEqual([]);

  await driveToDistance(108);
  await expect(page.getByTestId('corner-card')).toHaveText(
    /left 5.*110.*Schwedenkreuz/,
  );
  expect(await listSpokenTexts(page)).toHaveLength(1);

  await driveToDistance(-100);
  expect(await listSpokenTexts(page)).toEqual([
    expect.stringMatching(/^left 5, after crest/),
  ]);
});

test('spec check 6: 2 km off the circuit Drive shows "Navigation mode", with no card and no audio', async ({
  page,
}) => {
  await openPreview(page, { query: PAUSED });

  await playFixes(page, simulateRemoteDrive().fixes.slice(0, 60));

  await expect(page.getByText('Navigation mode')).toBeVisible();
  await expect(page.getByTestId('corner-card')).toHaveCount(0);
  await expect(page.getByTestId('next-corner')).toHaveCount(0);
  expect(await listSpokenTexts(page)).toEqual([]);
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('the countdown bar is half empty halfway to the corner', async ({
  page,
}) => {
  const driveToDistance = await startApproach(page);
  const bar = page.getByTestId('countdown-bar');
  await driveToDistance(108);
  await expect(bar).toBeVisible();

  await driveToDistance(55);

  await expect
    .poll(() =>
      bar.evaluate(
        element => element.getBoundingClientRect().width / element.offsetWidth,
      ),
    )
    .toBeCloseTo(0.5, 1);
});

test('a long press ends a session while the car moves', async ({ page }) => {
  const driveToDistance = await startApproach(page);
  await pressButton(page, 'Start session');
  await driveToDistance(300);
  await pressButton(page, 'End session');

  await page.getByRole('button', { name: 'Hold to end' }).hover();
  await page.mouse.down();

  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
});

for (const language of ['en', 'de']) {
  test(`the widest call fits every phone size in ${language}`, async ({
    page,
  }) => {
    await openPreview(page, { query: PAUSED, settings: { language } });
    await page.evaluate(() => window.preview.runtime.sessions.startSession());
    // Ends 120 m before "right 4 into left 3, Schwalbenschwanz".
    const { fixes } = simulateDrive({
      speedKmh: 144,
      driftM: 0,
      startDistM: 16270,
      distanceM: 210,
    });
    await playFixes(page, fixes);
    const card = page.getByTestId('corner-card');

    for (const [width, height] of [
      [390, 844],
      [360, 640],
      [320, 568],
      [844, 390],
      [640, 360],
    ]) {
      await page.setViewportSize({ width, height });
      await expect(page.getByRole('tab')).toHaveCount(width > height ? 0 : 4);
      await expect(card).toBeInViewport({ ratio: 1 });
      await expect.poll(() => listTruncatedTexts(card)).toEqual([]);
    }
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
