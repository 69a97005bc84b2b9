import { simulateDrive, simulateRemoteDrive } from '../../dev/simulator';
import { expect, findSeriousViolations, test } from './support/fixtures';
import { openPreview, playFixes, pressButton } from './support/preview';

function listOpenedUrls(page) {
  return page.evaluate(() => window.preview.services.links.openedUrls);
}

test.beforeEach(({ page }) =>
  openPreview(page, { query: { feeds: 'offline', speed: 0 } }),
);

test('hands the nearest fuel station to the maps app', async ({ page }) => {
  await playFixes(page, simulateRemoteDrive().fixes.slice(0, 5));
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: /^Fuel: .* km/ }).click();

  await pressButton(page, 'Directions to Aral Breidscheid');

  expect(await listOpenedUrls(page)).toEqual([
    expect.stringContaining('geo:50.3780403,6.9492187'),
  ]);
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('Help dials the track offline, beside the position', async ({ page }) => {
  await playFixes(
    page,
    simulateDrive({ startDistM: 9600, distanceM: 800 }).fixes,
  );
  await pressButton(page, 'Help');

  await pressButton(page, 'Call the track: 0800 0302 112');

  await expect(page.getByText(/^50\.37\d{3}° N$/)).toBeInViewport();
  expect(await listOpenedUrls(page)).toEqual(['tel:08000302112']);
  expect(await findSeriousViolations(page)).toEqual([]);
});
