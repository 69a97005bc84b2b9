import { encodeOnboardedSettings } from '../../support/onboardedSettings';

/**
 * Opens the preview. `query` holds its URL parameters. Unless `isFirstLaunch`
 * is set, it starts past onboarding, with `settings` and no route playing.
 */
export async function openPreview(
  page,
  { query, settings, isFirstLaunch = false } = {},
) {
  if (!isFirstLaunch) {
    await page.addInitScript(encodedSettings => {
      // Only the first load is seeded, so that a reload acts as a relaunch.
      if (!sessionStorage.getItem('isSeeded')) {
        sessionStorage.setItem('isSeeded', 'true');
        localStorage.setItem('settings', encodedSettings);
      }
    }, encodeOnboardedSettings(settings));
  }
  const defaults = isFirstLaunch
    ? {}
    : { permission: 'granted', route: 'none' };
  await page.goto(`/?${new URLSearchParams({ ...defaults, ...query })}`);
  await page.waitForFunction(() => window.preview !== undefined);
  await page.evaluate(() => window.preview.runtime.loaded);
}

export function advanceClock(page, durationMs) {
  return page.evaluate(
    ms => window.preview.services.clock.advance(ms),
    durationMs,
  );
}

/** Delivers all of `fixes` at once, in the preview's virtual time. */
export async function playFixes(page, fixes) {
  await page.evaluate(async routeFixes => {
    window.preview.player.playFixes(routeFixes);
    await window.preview.services.clock.advance(
      routeFixes.at(-1).t - routeFixes[0].t + 1,
    );
  }, fixes);
}

export function listSpokenTexts(page) {
  return page.evaluate(() =>
    window.preview.services.speech.utterances.map(({ text }) => text),
  );
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}
