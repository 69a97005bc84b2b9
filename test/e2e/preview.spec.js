import { getExportFormat, writeRecording } from '../../src/formats';
import { simulateApproach } from '../drive/routes';
import { expect, test } from './support/fixtures';
import {
  advanceClock,
  openPreview,
  openTab,
  pressButton,
} from './support/preview';

test.use({ viewport: { width: 1280, height: 900 } });

function selectOption(page, name, label) {
  return page.getByRole('combobox', { name }).selectOption({ label });
}

async function playFile(page, name, text) {
  await selectOption(page, 'Route', 'A file');
  await page
    .getByLabel('Recording')
    .setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

function installFakeVoices() {
  window.usedVoiceNames = [];
  window.SpeechSynthesisUtterance = class {};
  window.speechSynthesis.getVoices = () => [
    { name: 'Remote', lang: 'en-GB', localService: false, default: true },
    { name: 'German', lang: 'de-DE', localService: true },
    { name: 'Local', lang: 'en-US', localService: true },
  ];
  window.speechSynthesis.speak = ({ voice }) =>
    window.usedVoiceNames.push(voice.name);
}

test('plays a recording from a file, with captions', async ({ page }) => {
  await openPreview(page, { query: { speed: 10 } });
  const recording = { name: 'Approach', fixes: simulateApproach().fixes };

  await playFile(
    page,
    'lap.gpx',
    writeRecording(getExportFormat('lap.gpx'), recording),
  );

  await expect(page.getByRole('list', { name: 'Captions' })).toContainText(
    'left 5, after crest',
  );
});

test('reports an unreadable file', async ({ page }) => {
  await openPreview(page);

  await playFile(page, 'notes.txt', 'Check the tyre pressures');

  await expect(page.getByRole('alert')).toContainText('notes.txt');
});

test('applies a permission change to the app', async ({ page }) => {
  await openPreview(page, { query: { permission: 'denied' } });

  await selectOption(page, 'Permission', 'Granted');

  await expect(page.getByText('Waiting for GPS')).toBeVisible();
});

test('keeps a dialog inside the rotated frame', async ({ page }) => {
  await openPreview(page);
  await selectOption(page, 'Rotation', 'Landscape');
  await openTab(page, 'Settings');

  await pressButton(page, 'Delete all data');

  expect(await page.getByRole('dialog').boundingBox()).toMatchObject({
    width: 844,
    height: 390,
  });
});

test('removes the controls in a phone-sized window', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByLabel('Preview controls')).toBeVisible();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByLabel('Preview controls')).toHaveCount(0);
  expect(await page.locator('#root').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 844,
    height: 390,
  });
});

test('speaks with a local voice of the language', async ({ page }) => {
  await page.addInitScript(installFakeVoices);
  await openPreview(page, { query: { route: 'flying' } });

  await advanceClock(page, 30000);

  const voiceNames = await page.evaluate(() => window.usedVoiceNames);
  expect(new Set(voiceNames)).toEqual(new Set(['Local']));
});
