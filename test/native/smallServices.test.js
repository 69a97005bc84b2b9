import { installFakePhone, PLATFORMS } from './fakes/fakePhone';
import { Linking } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { haptics } from '../../src/services/haptics';
import { keepAwake } from '../../src/services/keepAwake';
import { links } from '../../src/services/links';
import { locale } from '../../src/services/locale';

function setUpAsyncStorage() {
  installFakePhone('android');
  return AsyncStorage;
}

describe.each([
  ['AsyncStorage', setUpAsyncStorage],
  ['stand-in', createMemoryStore],
])('key-value store contract: %s', (name, setUp) => {
  let store;

  beforeEach(async () => {
    store = setUp();
    await store.setItem('first', 'Döttinger Höhe');
    await store.setItem('second', 'Karussell');
  });

  test('reads a stored value', async () => {
    expect(await store.getItem('first')).toBe('Döttinger Höhe');
  });

  test('returns null for a removed key', async () => {
    await store.removeItem('first');

    expect(await store.getItem('first')).toBeNull();
  });

  test('reads several keys in the requested order', async () => {
    expect(await store.multiGet(['second', 'missing'])).toEqual([
      ['second', 'Karussell'],
      ['missing', null],
    ]);
  });

  test('removes only the listed keys', async () => {
    await store.multiRemove(['first', 'missing']);

    expect(await store.getAllKeys()).toEqual(['second']);
  });
});

test('AsyncStorage rejects a write when the database is full', async () => {
  installFakePhone('android').storage.isFull = true;

  await expect(AsyncStorage.setItem('key', 'value')).rejects.toThrow('full');
});

describe.each(PLATFORMS)('on %s', platform => {
  test.each([true, false])('keepAwake sets the flag to %s', isEnabled => {
    const phone = installFakePhone(platform);
    phone.isKeptAwake = !isEnabled;

    keepAwake.setEnabled(isEnabled);

    expect(phone.isKeptAwake).toBe(isEnabled);
  });

  test('haptics plays the selection effect', () => {
    const phone = installFakePhone(platform);

    haptics.playTick();

    expect(phone.hapticEffects).toEqual(['selection']);
  });

  test('locale lists the language tags in order of preference', () => {
    installFakePhone(platform).languageTags = ['de-AT', 'en-US'];

    expect(locale.getLanguageTags()).toEqual(['de-AT', 'en-US']);
  });
});

test('links rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(links.openUrl('tel:112')).rejects.toThrow('Could not open URL');
});
