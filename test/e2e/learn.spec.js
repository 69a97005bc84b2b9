import {
  simulateDrive,
  simulateLaps,
  simulateRemoteDrive,
} from '../../dev/simulator';
import { expect, findSeriousViolations, test } from './support/fixtures';
import {
  advanceClock,
  listSpokenTexts,
  openPreview,
  openTab,
  playFixes,
  pressButton,
} from './support/preview';

test.beforeEach(({ page }) => openPreview(page, { query: { speed: 0 } }));

async function openLearnCard(page, title) {
  await openTab(page, 'Track info');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

async function openAremberg(page) {
  await openLearnCard(page, 'Corners');
  await page.getByLabel('Search corners').fill('aremberg');
  await expect(page.getByRole('heading', { name: 'Aremberg' })).toBeVisible();
  await page.getByRole('button', { name: /^Right \d/ }).click();
}

async function saveOwnNote(page) {
  await pressButton(page, 'Change note');
  await page.getByRole('radio', { name: '2' }).click();
  await page.getByRole('radio', { name: 'slippery' }).click();
  await pressButton(page, 'Save note');
}

async function playSecondSector(page) {
  await openLearnCard(page, 'Rehearse');
  await pressButton(page, 'Stretch: Whole lap');
  await page.getByRole('radio', { name: 'Sector 2' }).click();
  await pressButton(page, 'Play');
  await advanceClock(page, 4000);
}

test('the guide finds a corner without umlauts and speaks its note', async ({
  page,
}) => {
  await openLearnCard(page, 'Corners');
  await expect(page.getByText('How corners are graded')).toBeVisible();

  await page.getByLabel('Search corners').fill('fuchsrohre');
  await page.getByRole('button', { name: /^Left 5 compression/ }).click();
  await pressButton(page, 'Hear the note');

  await expect(
    page.getByRole('img', { name: 'Shape of Fuchsröhre' }),
  ).toBeVisible();
  expect(await listSpokenTexts(page)).toEqual([
    expect.stringMatching(/^left 5, compression, /),
  ]);
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('the guide shows the speeds of a recorded lap', async ({ page }) => {
  await pressButton(page, 'Start session');
  await openAremberg(page);

  await playFixes(page, simulateLaps({ speedKmh: 90, driftM: 0 }).fixes);

  await expect(page.getByText('Slowest, km/h').locator('..')).toHaveText(/90$/);
});

test('an own note is heard and shown on the next lap', async ({ page }) => {
  await openAremberg(page);
  await saveOwnNote(page);
  await openPreview(page, { query: { speed: 0 } });

  await playFixes(page, simulateDrive({ distanceM: 3860 }).fixes);

  expect((await listSpokenTexts(page)).at(-1)).toMatch(/^right 2, slippery/);
  await expect(page.getByTestId('corner-card')).toHaveText(
    /right 2.*Aremberg.*slippery/,
  );
});

test('an own note can be reset', async ({ page }) => {
  await openAremberg(page);
  await saveOwnNote(page);

  await pressButton(page, 'Reset');
  await pressButton(page, 'Reset note');

  await expect(page.getByText('“right 3, off camber, Aremberg”')).toBeVisible();
});

test('a rehearsal calls and shows the corners of a sector', async ({
  page,
}) => {
  await playSecondSector(page);

  expect(await listSpokenTexts(page)).toEqual([
    'Rehearsal',
    expect.stringMatching(/^left 5, downhill/),
  ]);
  await expect(page.getByTestId('corner-card')).toContainText('Fuchsröhre');
  await expect(page.getByText('Simulated, not recorded')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('a paused rehearsal follows the seek bar', async ({ page }) => {
  await playSecondSector(page);
  await pressButton(page, 'Pause');
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();

  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 4 });
  await page.mouse.up();

  await expect(page.getByText('Lauda-Links')).toBeVisible();
});

test('a rehearsal hides its card once the phone is driven', async ({
  page,
}) => {
  await playSecondSector(page);

  await playFixes(page, simulateRemoteDrive().fixes.slice(0, 3));

  await expect(page.getByText('off while you are moving')).toBeVisible();
  await expect(page.getByText('Fuchsröhre')).toBeHidden();
});

test('a quiz round is scored and remembered', async ({ page }) => {
  const verdict = page.getByRole('heading', { name: /^(Correct|Not quite)$/ });
  async function answerQuestion() {
    await expect(page.getByRole('heading', { name: /\?$/ })).toBeVisible();
    expect(await page.locator('#root').ariaSnapshot()).not.toMatch(
      /correct answer|Shape of [A-Z]|\{\{/,
    );
    await page.getByTestId('quiz-option').first().click();
    const isCorrect = (await verdict.textContent()) === 'Correct';
    await pressButton(page, 'Continue');
    return isCorrect;
  }
  await openLearnCard(page, 'Quiz');
  await pressButton(page, 'Start a round');
  expect(await findSeriousViolations(page)).toEqual([]);

  let missCount = 0;
  for (let index = 0; index < 10; index++) {
    missCount += (await answerQuestion()) ? 0 : 1;
  }
  for (let retryIndex = 0; retryIndex < missCount; retryIndex++) {
    await answerQuestion();
  }

  await expect(page.getByText(`${10 - missCount} of 10`)).toBeVisible();
  await page.reload();
  await openLearnCard(page, 'Quiz');
  await expect(page.getByText(`Learning ${10 - missCount}`)).toBeVisible();
  await expect(page.getByText(`Missed ${missCount}`)).toBeVisible();
});
