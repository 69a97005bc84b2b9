import { expect, test } from './support/fixtures';
import { openPreview, openTab } from './support/preview';

test('opens each of the four tabs', async ({ page }) => {
  await openPreview(page);

  for (const name of ['History', 'Track info', 'Settings', 'Drive']) {
    await openTab(page, name);
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
  }
});
