import { expect, findSeriousViolations, test } from './support/fixtures';
import { openPreview, openTab, pressButton } from './support/preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
});

test('keeps each kind of setting across a reload', async ({ page }) => {
  await page.getByRole('switch', { name: 'Voice' }).click();
  await page.getByText('Volume boost').click();
  await page.getByRole('slider', { name: 'Lead time' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();

  await page.reload();
  await openTab(page, 'Settings');

  await expect(page.getByRole('switch', { name: 'Voice' })).not.toBeChecked();
  await expect(
    page.getByRole('switch', { name: 'Volume boost' }),
  ).toBeChecked();
  await expect(page.getByText('5 s', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('"Delete all data" empties the storage', async ({ page }) => {
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');

  await expect(page.getByText('For race tracks only')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});
