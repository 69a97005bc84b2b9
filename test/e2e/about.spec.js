import { expect, findSeriousViolations, test } from './support/fixtures';
import { openPreview, openTab } from './support/preview';

test('About and its licence screens are accessible', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');

  for (const [buttonName, heading] of [
    [/^About/, 'About'],
    [/^Licences/, 'Licences'],
    [/^@babel\/runtime/, 'MIT'],
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(
      page.getByRole('heading', { name: heading, exact: true }),
    ).toBeVisible();
    expect(await findSeriousViolations(page)).toEqual([]);
  }
});
