// Writes the README's screenshots; with --all, every screen in three layouts.
import { tourScreens } from '../../test/e2e/support/screenTour';
import { runWithPreview } from '../previewBrowser';

// Lets maps, charts and pictures finish drawing.
const SETTLE_DELAY_MS = 700;

const README_SET = {
  outputDirectory: 'docs/screenshots',
  screenNames: ['drive', 'sessionSummary', 'compare', 'trackInfo'],
  deviceScaleFactor: 2,
  settings: { language: 'en' },
};
const REVIEW_SETS = [
  { outputDirectory: 'out/screenshots/portrait', settings: { language: 'en' } },
  {
    outputDirectory: 'out/screenshots/small',
    viewport: { width: 360, height: 640 },
    settings: { language: 'de' },
  },
  {
    outputDirectory: 'out/screenshots/landscape',
    viewport: { width: 844, height: 390 },
    settings: { language: 'en', units: 'imperial' },
  },
];

runWithPreview(async createPage => {
  const screenshotSets = process.argv.includes('--all')
    ? REVIEW_SETS
    : [README_SET];
  for (const {
    outputDirectory,
    screenNames,
    settings,
    ...pageOptions
  } of screenshotSets) {
    const page = await createPage(pageOptions);
    await tourScreens(page, settings, async screenName => {
      if (!screenNames || screenNames.includes(screenName)) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `${outputDirectory}/${screenName}.png` });
      }
    });
    await page.close();
  }
});
