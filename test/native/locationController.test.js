import { simulateDrive } from '../../dev/simulator';
import { createScriptedLocation } from '../../dev/standIns/scriptedLocation';
import { getAppRuntime } from '../../src/controllers/appRuntime';
import { encodeOnboardedSettings } from '../support/onboardedSettings';
import { createTestServices } from '../support/testServices';

async function launchRuntime({ status = 'granted', isOnboarded = true } = {}) {
  const services = createTestServices({
    location: createScriptedLocation({ status }),
  });
  if (isOnboarded) {
    await services.keyValueStore.setItem('settings', encodeOnboardedSettings());
  }
  const runtime = getAppRuntime(services);
  await runtime.loaded;

  async function setForeground(isForeground) {
    services.background.setForeground(isForeground);
    await services.clock.advance(0);
  }

  async function driveOnCircuit() {
    for (const fix of simulateDrive({ speedKmh: 100, distanceM: 200 }).fixes) {
      await services.clock.advance(1000);
      services.location.emitFix(fix);
    }
  }

  const getStatus = () => runtime.location.store.getState().status;
  return { ...services, runtime, getStatus, setForeground, driveOnCircuit };
}

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { getStatus } = await launchRuntime({ status: 'undetermined' });

    expect(getStatus()).toBe('undetermined');
  });

  test('keeps its last status when a read fails', async () => {
    const { runtime, location, getStatus } = await launchRuntime();
    location.getPermission = () => Promise.reject(new Error('No activity'));

    await runtime.location.load();

    expect(getStatus()).toBe('granted');
  });

  test('ignores a read that finishes after a newer prompt result', async () => {
    const { runtime, location, clock, getStatus } = await launchRuntime({
      status: 'undetermined',
    });
    location.getPermission = () =>
      new Promise(resolve =>
        clock.setTimeout(() => resolve('undetermined'), 100),
      );
    runtime.location.load();

    await runtime.location.requestPermission();
    await clock.advance(100);

    expect(getStatus()).toBe('granted');
  });
});

describe('watch', () => {
  test('does not start before the safety notice is accepted', async () => {
    const { location } = await launchRuntime({ isOnboarded: false });

    expect(location.isWatching()).toBe(false);
  });

  test.each(['denied', 'approximate', 'disabled'])(
    'starts only once %s is changed to granted in the system settings',
    async status => {
      const { location, setForeground } = await launchRuntime({ status });
      expect(location.isWatching()).toBe(false);

      await setForeground(false);
      location.setStatus('granted');
      await setForeground(true);

      expect(location.isWatching()).toBe(true);
    },
  );

  test.each(['denied', 'approximate', 'disabled'])(
    'clears the position on a change to %s',
    async status => {
      const { runtime, location, driveOnCircuit } = await launchRuntime();
      await driveOnCircuit();

      location.setStatus(status);

      expect(runtime.drive.store.getState().position).toBeNull();
    },
  );

  test('resumes when location is enabled without leaving the app', async () => {
    const { runtime, location, driveOnCircuit } = await launchRuntime();
    location.setStatus('disabled');

    location.setStatus('granted');
    await driveOnCircuit();

    expect(runtime.drive.store.getState().position).not.toBeNull();
  });

  test('stops in the background without a session', async () => {
    const { location, setForeground } = await launchRuntime();

    await setForeground(false);

    expect(location.isWatching()).toBe(false);
  });

  test('runs in the background until the session ends', async () => {
    const { runtime, location, setForeground } = await launchRuntime();
    await runtime.sessions.startSession();

    await setForeground(false);
    expect(location.isWatching()).toBe(true);
    await runtime.sessions.endSession();
    expect(location.isWatching()).toBe(false);
  });
});

describe('foreground service', () => {
  test('runs only during a session', async () => {
    const { runtime, background } = await launchRuntime();

    expect(background.isRunning).toBe(false);
    await runtime.sessions.startSession();
    expect(background.isRunning).toBe(true);
    await runtime.sessions.endSession();
    expect(background.isRunning).toBe(false);
  });

  test('does not start without the permission', async () => {
    const { runtime, background } = await launchRuntime({ status: 'denied' });

    await runtime.sessions.startSession();

    expect(background.isRunning).toBe(false);
  });

  test('defers its start until the app is in the foreground', async () => {
    const { runtime, background, setForeground } = await launchRuntime();
    await setForeground(false);

    await runtime.sessions.startSession();
    expect(background.isRunning).toBe(false);
    await setForeground(true);
    expect(background.isRunning).toBe(true);
  });

  test('stops when all data is deleted', async () => {
    const { runtime, background } = await launchRuntime();
    await runtime.sessions.startSession();

    await runtime.deleteAllData();

    expect(background.isRunning).toBe(false);
  });

  test('shows a toast when its start fails', async () => {
    const { runtime, background, clock } = await launchRuntime();
    background.start = () => Promise.reject(new Error('Not allowed'));

    await runtime.sessions.startSession();
    await clock.advance(0);

    expect(runtime.toastStore.getState().message).toMatch('Keep the app open');
  });
});
