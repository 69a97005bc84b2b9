import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { fireAsyncEvent, getButton, getMap } from './helpers';
import { createStoppingFixes, createStraightFixes } from './routes';

async function renderSettings(settings) {
  const app = await renderApp({ settings });
  await openTab('Settings');
  return app;
}

async function readStoredSettings({ keyValueStore }) {
  return JSON.parse(await keyValueStore.getItem('settings')).data;
}

function selectOption(name) {
  return fireAsyncEvent(screen.getByRole('radio', { name }), 'press');
}

function startSoundCheck() {
  return fireAsyncEvent(getButton('Sound check'), 'press');
}

describe('controls', () => {
  test.each([
    ['Voice', 'voiceOn', false],
    ['Volume boost', 'volumeBoost', true],
    ['Racing line', 'racingLineDefault', false],
    ['Keep screen awake', 'keepAwake', false],
  ])('the switch "%s" stores %s', async (label, name, value) => {
    const { services } = await renderSettings();

    await fireAsyncEvent(screen.getByLabelText(label), 'valueChange', value);

    expect(await readStoredSettings(services)).toHaveProperty(name, value);
  });

  test.each([
    ['Basic', 'detail', 'basic'],
    ['Not recorded', 'lapTimes', 'off'],
    ['Imperial', 'units', 'imperial'],
  ])('the option "%s" stores %s', async (label, name, value) => {
    const { services } = await renderSettings();

    await selectOption(label);

    expect(await readStoredSettings(services)).toHaveProperty(name, value);
  });

  test('the lead time stops at 8 s', async () => {
    const { runtime } = await renderSettings({ leadSec: 7 });

    await pressButton('Lead time: more');

    expect(runtime.drive.getOptions().leadSec).toBe(8);
    expect(getButton('Lead time: more')).toBeDisabled();
  });

  test('the orientation applies to the map', async () => {
    await renderSettings();

    await selectOption('North up');
    await openTab('Drive');

    expect(getMap()).toHaveProp('orientation', 'north');
  });

  test('the language applies at once', async () => {
    await renderSettings({ leadInMs: 500 });

    await selectOption('Deutsch');

    expect(screen.getByText('Bluetooth-Vorlauf')).toBeOnTheScreen();
    expect(screen.getByText('0,5 s')).toBeOnTheScreen();
  });

  test('"Show disclaimer" opens the safety notice', async () => {
    await renderSettings();

    await pressButton('Show disclaimer');

    expect(screen.getByText('For race tracks only')).toBeOnTheScreen();
  });
});

describe('sound check', () => {
  test('speaks a note with the current detail and volume', async () => {
    const { services } = await renderSettings({
      detail: 'basic',
      volumeBoost: true,
    });

    await startSoundCheck();

    expect(services.speech.spokenTexts).toEqual(['left 2']);
    expect(services.speech.lastOptions).toEqual({
      language: 'en',
      volumeBoost: true,
    });
  });

  test('opens the output one lead-in before it speaks', async () => {
    const { services, advanceClock } = await renderSettings({ leadInMs: 800 });
    const wakeOutput = jest.spyOn(services.speech, 'wakeOutput');

    await startSoundCheck();
    await advanceClock(799);
    expect(wakeOutput).toHaveBeenCalledTimes(1);
    expect(services.speech.spokenTexts).toHaveLength(0);

    await advanceClock(1);
    expect(services.speech.spokenTexts).toHaveLength(1);
  });

  test('reports a failed voice', async () => {
    const { services } = await renderSettings();
    jest
      .spyOn(services.speech, 'speak')
      .mockRejectedValue(new Error('no_engine'));

    await startSoundCheck();

    expect(screen.getByText(/The voice did not play/)).toBeOnTheScreen();
  });

  test('is unavailable while driving on the circuit', async () => {
    const { playFixes } = await renderSettings();

    await playFixes(createStraightFixes());

    expect(getButton('Sound check')).toBeDisabled();
  });

  test('is available while standing on the circuit', async () => {
    const { playFixes } = await renderSettings();

    await playFixes(createStoppingFixes());

    expect(getButton('Sound check')).toBeEnabled();
  });

  test('stays silent if driving starts during the lead-in', async () => {
    const fixes = createStraightFixes();
    const { services, playFixes } = await renderSettings({ leadInMs: 1500 });
    await playFixes(fixes.slice(0, 1));
    await startSoundCheck();
    expect(screen.getByText('Playing…')).toBeOnTheScreen();

    await playFixes(fixes.slice(1));

    expect(services.speech.spokenTexts).toEqual([]);
  });
});

describe('Delete all data', () => {
  test('keeps the data when it is cancelled', async () => {
    const { services } = await renderSettings({ leadSec: 6 });

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(await readStoredSettings(services)).toHaveProperty('leadSec', 6);
  });

  test('removes every key and returns to the safety notice', async () => {
    const { services, playFixes } = await renderApp();
    await pressButton('Start session');
    await playFixes(createStoppingFixes());
    await openTab('Settings');

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
    expect(getButton('I understand')).toBeOnTheScreen();
  });
});
