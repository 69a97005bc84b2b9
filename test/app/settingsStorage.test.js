import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createSettingsController } from '../../src/controllers/settingsController';
import { DEFAULT_SETTINGS } from '../../src/storage/settingsSchema';

async function loadSettings(storedText) {
  const keyValueStore = createMemoryStore(new Map([['settings', storedText]]));
  const showToast = jest.fn();
  const settings = createSettingsController({
    services: { keyValueStore },
    showToast,
  });
  await settings.load();
  return { settings, keyValueStore, showToast };
}

test('an invalid field resets only itself', async () => {
  const { settings } = await loadSettings(
    '{"version":1,"data":{"leadSec":99,"units":"imperial"}}',
  );

  expect(settings.store.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    units: 'imperial',
  });
});

test('a truncated value gives the defaults', async () => {
  const { settings } = await loadSettings('{"version":1,"da');

  expect(settings.store.getState()).toEqual(DEFAULT_SETTINGS);
});

test('a value of a newer format is not overwritten', async () => {
  const storedText = '{"version":2,"data":{}}';
  const { settings, keyValueStore } = await loadSettings(storedText);

  await settings.update({ leadSec: 6 });

  expect(await keyValueStore.getItem('settings')).toBe(storedText);
});

test('a failed write is reported, and the setting still applies', async () => {
  const { settings, keyValueStore, showToast } = await loadSettings(null);
  keyValueStore.setItem = () => Promise.reject(new Error('disk full'));

  await settings.update({ leadSec: 6 });

  expect(showToast).toHaveBeenCalledWith('common.settingsNotSaved');
  expect(settings.store.getState().leadSec).toBe(6);
});
