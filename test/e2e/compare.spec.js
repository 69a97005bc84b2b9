import { simulateSlowCorner } from '../compare/support/simulatedLaps';
import { expect, findSeriousViolations, test } from './support/fixtures';
import {
  advanceClock,
  openPreview,
  openTab,
  playFixes,
  pressButton,
} from './support/preview';

const { fixes, trueLossMs } = simulateSlowCorner('bergwerk', { seed: 71 });

async function readDeltaMs(locator) {
  const text = await locator.innerText();
  return Number(text.replace('−', '-')) * 1000;
}

async function openSeason(page) {
  await openPreview(page);
  await page.evaluate(() => window.preview.seedSeason({ sessionCount: 4 }));
  await openTab(page, 'History');
}

async function compareBestLap(page) {
  await page.getByRole('button', { name: /^Full lap/ }).click();
  await pressButton(page, 'Compare with another lap');
}

test('Compare names the corner where the time went', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Start session');
  await playFixes(page, fixes);
  await advanceClock(page, 6000);
  await pressButton(page, 'End session');
  await pressButton(page, 'Study best lap');
  await pressButton(page, 'Compare with another lap');
  await pressButton(page, 'Swap the two laps');

  await expect(page.getByTestId('loss-1')).toContainText('Bergwerk');
  expect(await readDeltaMs(page.getByTestId('compare-delta'))).toBeCloseTo(
    trueLossMs,
    -3,
  );
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('Drive shows the live delta and the predicted lap', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Start session');
  await playFixes(page, fixes.slice(0, -200));

  expect(await readDeltaMs(page.getByTestId('live-delta'))).toBeCloseTo(
    trueLossMs,
    -3,
  );
  await expect(page.getByTestId('predicted-lap-time')).toHaveText(/^≈10:0\d/);
});

test('the picker replaces the reference lap', async ({ page }) => {
  await openSeason(page);
  await compareBestLap(page);
  const referenceCard = page.getByRole('button', { name: /^Reference/ });
  await referenceCard.click();
  const lapRow = page.getByRole('radio', { name: /Lap \d/ }).nth(3);
  const [expectedTime] = (await lapRow.innerText()).split(' ');
  await lapRow.click();

  await expect(referenceCard).toContainText(expectedTime);
});

test('a tap on one chart moves the cursor of the other', async ({ page }) => {
  await openSeason(page);
  await compareBestLap(page);
  await page.getByRole('slider', { name: 'Time gap over distance' }).click();

  await expect(
    page.getByRole('slider', { name: /^Speed of both laps/ }),
  ).toHaveAttribute('aria-valuetext', /km: this lap \d+, reference \d+$/);
});

test('Compare keeps the times when a trace is missing', async ({ page }) => {
  await openSeason(page);
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('lap'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await compareBestLap(page);

  await expect(
    page.getByRole('heading', { name: 'Optimal lap' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('History charts the best lap of each session', async ({ page }) => {
  await openSeason(page);

  await expect(
    page.getByRole('img', { name: /^Best laps of 3 sessions/ }),
  ).toBeVisible();
});
