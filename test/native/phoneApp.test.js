import { installFakePhone, PLATFORMS } from './fakes/fakePhone';
import { AppRegistry } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { simulateLaps } from '../../dev/simulator';
import { auditCalls } from '../../dev/simulator/callAudit';
import { getAppRuntime } from '../../src/controllers/appRuntime';
import { createDeviceServices } from '../../src/services/deviceServices';
import { encodeOnboardedSettings } from '../support/onboardedSettings';
import { createTestServices } from '../support/testServices';

const LEAD_SEC = 4;
const LAP_TIME_SEC = 600;

afterEach(() => jest.restoreAllMocks());

/** Installs an offline phone whose clock backs the global time functions. */
function setUpPhone(platform) {
  const phone = installFakePhone(platform);
  const { clock, storage } = phone;
  axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  jest.spyOn(Date, 'now').mockImplementation(clock.getEpochMs);
  jest.spyOn(performance, 'now').mockImplementation(clock.getMonotonicMs);
  jest.spyOn(global, 'clearTimeout').mockImplementation(clock.clearTimeout);
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((callback, delayMs = 0) =>
      clock.setTimeout(callback, delayMs),
    );
  // No frame is drawn: the test follows speech and storage only.
  jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0);
  storage.values.set(
    'settings',
    encodeOnboardedSettings({ leadSec: LEAD_SEC, leadInMs: 1000 }),
  );
  return phone;
}

function fireButtonEvent(name, eventName) {
  return act(async () =>
    fireEvent(screen.getByRole('button', { name }), eventName),
  );
}

function playFixes(phone, fixes) {
  return act(async () => {
    for (const fix of fixes) {
      await phone.advance(fix.t - phone.clock.getEpochMs());
      phone.gps.emitFix(fix);
      await phone.advance(0);
    }
  });
}

function setLocked(phone, isLocked) {
  phone.clock.setTimersEnabled(!isLocked);
  return act(async () =>
    phone.appState.setState(isLocked ? 'background' : 'active'),
  );
}

describe.each(PLATFORMS)(
  'a lap on %s, locked and without timers for its middle half',
  platform => {
    const drive = simulateLaps({ lapTimeSec: LAP_TIME_SEC });
    const calledCornerIds = [];
    let phone;

    beforeAll(async () => {
      phone = setUpPhone(platform);
      const services = createDeviceServices({ hasMapKey: false });
      const runtime = getAppRuntime(services);
      runtime.drive.subscribeToEvents(event => {
        if (event.type === 'call') {
          calledCornerIds.push(event.call.cornerIds);
        }
      });
      const { unmount } = render(<App services={services} />);
      await act(() => runtime.loaded);

      await fireButtonEvent('Start session', 'press');
      await playFixes(phone, drive.fixes.slice(0, 150));
      await setLocked(phone, true);
      await playFixes(phone, drive.fixes.slice(150, 450));
      await setLocked(phone, false);
      await playFixes(phone, drive.fixes.slice(450));
      await fireButtonEvent('End session', 'longPress');
      await setLocked(phone, true);
      await act(() => phone.advance(5000));
      unmount();
    });

    test('speaks every corner once, before its entry', () => {
      const calls = phone.tts
        .listAudibleUtterances()
        .filter(({ text }) => /^(into )?(left|right) /.test(text))
        .map(({ text, startedAt, endedAt }, index) => ({
          text,
          cornerIds: calledCornerIds[index],
          dueAt: startedAt,
          spokenAt: startedAt,
          endedAt,
        }));

      expect(auditCalls(drive, calls, LEAD_SEC).faults).toEqual({
        missed: [],
        doubled: [],
        late: [],
        overlapping: [],
      });
    });

    test('stores one valid lap that a relaunch loads', async () => {
      const runtime = getAppRuntime(createDeviceServices({ hasMapKey: false }));
      await runtime.loaded;
      runtime.dispose();

      const [{ laps }] = runtime.sessions.store.getState().sessions;
      expect(laps).toMatchObject([{ valid: true }]);
      expect(laps[0].timeMs / 1000).toBeCloseTo(LAP_TIME_SEC, 0);
    });

    test('leaves no GPS or service running in the background afterwards', () => {
      expect(phone.gps.isRunning()).toBe(false);
      expect(phone.service.isRunning).toBe(false);
    });
  },
);

test('the phone provides the same services as the stand-ins', () => {
  setUpPhone('ios');

  const serviceNames = Object.keys(createDeviceServices({ hasMapKey: false }));

  expect(serviceNames.sort()).toEqual(Object.keys(createTestServices()).sort());
});

test('index.js restarts the service of a session after removal from Recents', async () => {
  const phone = setUpPhone('android');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const Root = new Map(registerComponent.mock.calls).get(appName)();
  const { unmount } = render(<Root hasMapKey={false} />);
  await act(() => phone.advance(1000));
  await fireButtonEvent('Start session', 'press');
  await act(() => phone.advance(1000));

  await setLocked(phone, true);
  unmount();
  phone.service.destroy();
  render(<Root hasMapKey={false} />);
  await setLocked(phone, false);
  await act(() => phone.advance(1000));

  expect(phone.service.isRunning).toBe(true);
});
