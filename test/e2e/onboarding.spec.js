import { expect, findSeriousViolations, test } from './support/fixtures';
import { openPreview, pressButton } from './support/preview';

test('spec check 1: a fresh install shows only the safety notice until it is accepted', async ({
  page,
}) => {
  await openPreview(page, { isFirstLaunch: true });

  await expect(page.getByText('For race tracks only')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['I understand']);
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await findSeriousViolations(page)).toEqual([]);

  await pressButton(page, 'I understand');

  await expect(
    page.getByRole('heading', { name: 'Your location' }),
  ).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('opens on a playing lap after onboarding and a reload', async ({
  page,
}) => {
  await openPreview(page, { isFirstLaunch: true });
  await pressButton(page, 'I understand');
  await pressButton(page, 'Allow location');
  await expect(page.getByTestId('position-arrow')).toBeVisible();

  await page.reload();

  await expect(page.getByTestId('corner-card')).toBeVisible();
});

test('spec check 2: without permission Drive shows the circuit, "Open settings" and no arrow', async ({
  page,
}) => {
  await openPreview(page, { query: { permission: 'denied', route: 'flying' } });

  await expect(page.getByTestId('map-outline').first()).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(page.getByTestId('position-arrow')).toHaveCount(0);
  expect(await findSeriousViolations(page)).toEqual([]);
});
