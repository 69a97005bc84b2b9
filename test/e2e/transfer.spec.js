import { readFile } from 'node:fs/promises';
import { simulateLaps } from '../../dev/simulator';
import { expect, findSeriousViolations, test } from './support/fixtures';
import { openPreview, openTab, pressButton } from './support/preview';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

function createLapsCsv(options) {
  const rows = simulateLaps({ seed: 1, ...options }).fixes.map(
    ({ t, lat, lon, speedKmh }) => [t, lat, lon, speedKmh],
  );
  return ['t,lat,lon,speedKmh', ...rows].join('\n');
}

async function chooseFile(page, buttonName, name, content) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}

async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

async function importFile(page, name, content) {
  await openTab(page, 'History');
  await pressButton(page, 'Import a recording');
  await chooseFile(page, 'Choose file', name, content);
}

async function openBackupScreen(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up and restore/);
}

/** Counts the pixels of `png` in the fast, yellow end of the speed scale. */
function countYellowPixels(page, png) {
  return page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext(
      '2d',
    );
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    let count = 0;
    for (let index = 0; index < data.length; index += 4) {
      const isYellow =
        data[index] > 240 && data[index + 1] > 170 && data[index + 2] < 100;
      count += isYellow ? 1 : 0;
    }
    return count;
  }, png.toString('base64'));
}

test.beforeEach(({ page }) => openPreview(page));

test('an exported session is recognised when it is imported again', async ({
  page,
}) => {
  await importFile(page, 'Track day.csv', createLapsCsv());
  await pressButton(page, 'Open session');
  await pressButton(page, 'Export session');
  const { name, content } = await downloadFile(page, /^GPX/);
  expect(name).toBe('2026-06-14 Track day.gpx');
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.reload();
  await importFile(page, name, content);
  await expect(
    page.getByText('This drive is already in History'),
  ).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('a file without times gets a message naming the cause', async ({
  page,
}) => {
  await importFile(page, 'route.csv', 'lat,lon\n50.35,6.95');
  await expect(page.getByText(/has no time column/)).toBeVisible();
});

test('a long import shows its progress and can be cancelled', async ({
  page,
}) => {
  await importFile(
    page,
    'day.csv',
    createLapsCsv({ lapCount: 12, rateHz: 25 }),
  );
  await expect(
    page.getByRole('progressbar', { name: 'Importing' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await expect(page.getByText(/^No sessions yet/)).toBeVisible();
});

test('the lap card downloads as a 1080 x 1920 PNG with the speed trace', async ({
  page,
}) => {
  await importFile(page, 'Track day.csv', createLapsCsv());
  await pressButton(page, 'Open session');
  await pressButton(page, 'Study best lap');
  await pressButton(page, 'Share lap');
  await pressButton(page, /^Lap card/);
  await expect(
    page.getByRole('button', { name: 'Share picture' }),
  ).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  const { name, content } = await downloadFile(page, 'Share picture');
  expect(name).toBe('2026-06-14 Track day lap 1.png');
  expect(content.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  expect(content.readUInt32BE(PNG_HEIGHT_OFFSET)).toBe(1920);
  expect(await countYellowPixels(page, content)).toBeGreaterThan(1000);
});

test('a backup restores its session on a fresh install', async ({ page }) => {
  await importFile(page, 'Track day.csv', createLapsCsv());
  await expect(page.getByText('Added to History')).toBeVisible();
  await pressButton(page, 'Back');
  await openBackupScreen(page);
  expect(await findSeriousViolations(page)).toEqual([]);
  const { name, content } = await downloadFile(page, 'Create backup');

  await page.evaluate(() => {
    localStorage.clear();
    sessionStorage.clear();
  });
  await page.reload();
  await openBackupScreen(page);
  await chooseFile(page, 'Choose backup file', name, content);
  await expect(page.getByText('Sessions added: 1')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expect(page.getByText('Track day')).toBeVisible();
});
