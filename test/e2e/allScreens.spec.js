import { expect, findSeriousViolations, test } from './support/fixtures';
import { tourScreens } from './support/screenTour';

const UNTRANSLATED_TEXT_PATTERN =
  /{{|\b[a-z]\w+\.[a-z]\w+\.[a-z]\w{3,}|undefined|NaN/;

test.use({ viewport: { width: 360, height: 640 } });

test('every screen is accessible and translated on a small German phone', async ({
  page,
}) => {
  test.slow();

  await tourScreens(
    page,
    { language: 'de', units: 'imperial' },
    async screenName => {
      expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
      expect
        .soft(await page.locator('#root').innerText(), screenName)
        .not.toMatch(UNTRANSLATED_TEXT_PATTERN);
    },
  );
});
