import { act, fireEvent, screen } from '@testing-library/react-native';
import { simulateDrive, simulateRemoteDrive } from '../../dev/simulator';
import { createMapService } from '../../src/services/map';
import { PlainViewMap } from '../standIns/PlainViewMap';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { mountedMaps } from './fakeMaps';
import { layOutMaps, loadGoogleMaps, queryParts } from './renderMap';

jest.mock('react-native-maps', () => require('./fakeMaps'));
// The tab bar's timers would otherwise fire outside act().
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const QUESTION = 'Show streets from Google Maps?';
const SETTING = 'Streets from Google Maps';

async function launchApp({ hasMapKey = true, consent = null, services } = {}) {
  const map = { ...createMapService({ hasMapKey }), CircuitMap: PlainViewMap };
  const app = await renderApp({
    services: { ...services, map },
    settings: { baseMapConsent: consent },
  });
  layOutMaps();
  return app;
}

async function openDrive() {
  await openTab('Drive');
  layOutMaps();
}

test('a build without a key never mentions Google', async () => {
  await launchApp({ hasMapKey: false });
  expect(screen.queryByText(/Google/)).toBeNull();

  await openTab('Settings');
  expect(screen.queryByText(/Google/)).toBeNull();
});

test("Drive asks before it mounts Google's map", async () => {
  await launchApp();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(screen.getByText(/receives an identifier/)).toBeOnTheScreen();
  expect(mountedMaps).toHaveLength(0);
});

test.each([
  ['Load map', 1],
  ['No thanks', 0],
])('the answer "%s" holds after a relaunch', async (answer, mapCount) => {
  const { services, killApp } = await launchApp();
  await pressButton(answer);
  killApp();

  await launchApp({ services: { keyValueStore: services.keyValueStore } });

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(mountedMaps).toHaveLength(mapCount);
});

test('the question is hidden while driving on a road', async () => {
  const { playFixes } = await launchApp();

  await playFixes(simulateRemoteDrive().fixes.slice(0, 20));

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('the question is hidden while stopped on the circuit', async () => {
  const { playFixes, runtime } = await launchApp();
  const { fixes } = simulateDrive({
    seed: 1,
    startDistM: 5000,
    distanceM: 800,
    stops: [{ atM: 500, durationSec: 60 }],
  });

  await playFixes(fixes.slice(0, 50));

  expect(runtime.drive.store.getState().speedKmh).toBeLessThan(5);
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test("the circuit map shows until Google's has loaded", async () => {
  await launchApp({ consent: true });

  act(() => mountedMaps[0].emitReady());
  expect(queryParts('circuit-map')).toHaveLength(1);

  act(() => mountedMaps[0].emitTilesRendered());
  expect(queryParts('circuit-map')).toHaveLength(0);
});

test("Google's map is unmounted while another screen shows", async () => {
  await launchApp({ consent: true });

  await openTab('Settings');

  expect(mountedMaps).toHaveLength(0);
});

test('the circuit map covers a map that is loading again', async () => {
  await launchApp({ consent: true });
  loadGoogleMaps();

  await openTab('Settings');
  await openDrive();

  expect(mountedMaps).toHaveLength(1);
  expect(queryParts('circuit-map')).toHaveLength(1);
});

test.each([
  [true, 1],
  [false, 0],
])('Settings changes the answer to %s', async (answer, mapCount) => {
  await launchApp({ consent: !answer });

  await openTab('Settings');
  await act(async () =>
    fireEvent(screen.getByLabelText(SETTING), 'valueChange', answer),
  );
  await openDrive();

  expect(mountedMaps).toHaveLength(mapCount);
});
