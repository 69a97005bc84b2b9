import { installFakePhone, PLATFORMS } from './fakes/fakePhone';
import { Linking } from 'react-native';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createScriptedLocation } from '../../dev/standIns/scriptedLocation';
import { createLocationService } from '../../src/services/location/locationService';

const FIX = {
  t: 1000,
  lat: 50.34,
  lon: 6.95,
  speedKmh: 180,
  accuracyM: 4,
  headingDeg: 90,
};

let stopWatch = null;
afterEach(() => stopWatch?.());

function setUpAdapter(platform, locationStatus) {
  const phone = installFakePhone(platform, { locationStatus });
  const dependencies = {
    clock: phone.clock,
    keyValueStore: createMemoryStore(),
  };
  return {
    phone,
    location: createLocationService(dependencies),
    relaunchService: () => createLocationService(dependencies),
    emitFix: phone.gps.emitFix,
    setPromptResult(result) {
      phone.permissions.promptResult = result;
    },
    async disableLocation() {
      phone.gps.setEnabled(false);
      await phone.advance(0);
    },
  };
}

function setUpStandIn(status) {
  const location = createScriptedLocation({ status });
  return {
    location,
    emitFix: location.emitFix,
    setPromptResult(result) {
      location.promptResult = result;
    },
    disableLocation: () => location.setStatus('disabled'),
  };
}

function startWatch(location) {
  const fixes = [];
  const statuses = [];
  stopWatch = location.watch(
    fix => fixes.push(fix),
    status => statuses.push(status),
  );
  return { fixes, statuses };
}

describe.each([
  ['iOS adapter', status => setUpAdapter('ios', status)],
  ['Android adapter', status => setUpAdapter('android', status)],
  ['stand-in', setUpStandIn],
])('location contract: %s', (name, setUp) => {
  test('reads an undetermined permission without prompting', async () => {
    const { location } = setUp('undetermined');

    expect(await location.getPermission()).toBe('undetermined');
  });

  test.each(['granted', 'approximate', 'denied'])(
    'reports the prompt result %s',
    async result => {
      const { location, setPromptResult } = setUp('undetermined');
      setPromptResult(result);

      expect(await location.requestPermission()).toBe(result);
      expect(await location.getPermission()).toBe(result);
    },
  );

  test('delivers every fix at 1 Hz, also without movement', () => {
    const { location, emitFix } = setUp('granted');
    const { fixes } = startWatch(location);
    const expectedFixes = [1000, 2000, 3000].map(t => ({ ...FIX, t }));

    expectedFixes.forEach(emitFix);

    expect(fixes).toEqual(expectedFixes);
  });

  test('delivers no fix after the watch is stopped', () => {
    const { location, emitFix } = setUp('granted');
    const { fixes } = startWatch(location);

    stopWatch();
    emitFix(FIX);

    expect(fixes).toEqual([]);
  });

  test('reports that location was disabled', async () => {
    const { location, disableLocation } = setUp('granted');
    const { statuses } = startWatch(location);

    await disableLocation();

    expect(statuses).toEqual(['disabled']);
    expect(await location.getPermission()).toBe('disabled');
  });
});

describe.each(PLATFORMS)('location adapter on %s', platform => {
  test('recovers when location is enabled after the watch started', async () => {
    const { phone, location } = setUpAdapter(platform);
    phone.gps.setEnabled(false);
    const { fixes, statuses } = startWatch(location);
    await phone.advance(5000);

    phone.gps.setEnabled(true);
    await phone.advance(2000);
    phone.gps.emitFix(FIX);

    expect(statuses).toEqual(['disabled', 'granted']);
    expect(fixes).toEqual([FIX]);
  });

  test('does not restart a stopped watch', async () => {
    const { phone, location, disableLocation } = setUpAdapter(platform);
    startWatch(location);
    await disableLocation();

    stopWatch();
    phone.gps.setEnabled(true);
    await phone.advance(5000);

    expect(phone.gps.isRunning()).toBe(false);
  });

  test('opens the app settings for a denied permission', async () => {
    const { location } = setUpAdapter(platform, 'denied');
    Linking.openSettings.mockClear();

    await location.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('location adapter on iOS only', () => {
  test('converts an unknown speed and heading to null', () => {
    const { location, emitFix } = setUpAdapter('ios');
    const { fixes } = startWatch(location);

    emitFix({ ...FIX, speedKmh: null, headingDeg: null });

    expect(fixes).toEqual([{ ...FIX, speedKmh: null, headingDeg: null }]);
  });

  test('drops a position with a negative accuracy', () => {
    const { location, emitFix } = setUpAdapter('ios');
    const { fixes } = startWatch(location);

    emitFix({ ...FIX, accuracyM: -1 });

    expect(fixes).toEqual([]);
  });

  test('keeps watching through a signal loss', async () => {
    const { phone, location } = setUpAdapter('ios');
    const { fixes, statuses } = startWatch(location);

    phone.gps.loseSignal();
    await phone.advance(1000);
    phone.gps.emitFix(FIX);

    expect({ fixes, statuses }).toEqual({ fixes: [FIX], statuses: [] });
  });

  test('reports a revoked permission', async () => {
    const { phone, location } = setUpAdapter('ios');
    const { statuses } = startWatch(location);

    phone.gps.revokeIosPermission();
    await phone.advance(0);

    expect(statuses).toEqual(['denied']);
  });
});

describe('location adapter on Android only', () => {
  test('remembers a denial across a relaunch', async () => {
    const { location, relaunchService } = setUpAdapter('android', 'denied');

    await location.requestPermission();

    expect(await relaunchService().getPermission()).toBe('denied');
  });

  test('reports an expired one-time grant as undetermined', async () => {
    const { phone, location } = setUpAdapter('android', 'undetermined');
    await location.requestPermission();

    phone.permissions.locationStatus = 'undetermined';

    expect(await location.getPermission()).toBe('undetermined');
  });

  test('shows no dialog when a watch starts with location disabled', async () => {
    const { phone, location } = setUpAdapter('android');
    phone.gps.setEnabled(false);

    startWatch(location);
    await phone.advance(5000);

    expect(phone.permissions.prompts).toEqual([]);
  });

  test('opens the system location settings while location is disabled', async () => {
    const { location, disableLocation } = setUpAdapter('android');
    startWatch(location);
    await disableLocation();

    await location.openSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});
