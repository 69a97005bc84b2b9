import { RefreshControl } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { simulateLaps } from '../../dev/simulator';
import { createFixtureFeeds } from '../../dev/standIns/fixtureFeeds';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createVirtualClock } from '../../dev/standIns/virtualClock';
import { colors } from '../../src/constants/theme';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/units';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import {
  isAnonymousRequest,
  REQUEST_COUNT_PER_REFRESH,
} from './expectedRequests';

// A Sunday.
const FETCH_TIME = '2026-06-14T14:02+02:00';

function launchApp({
  at = FETCH_TIME,
  mode = 'online',
  keyValueStore = createMemoryStore(),
  ...options
} = {}) {
  const clock = createVirtualClock({ startEpochMs: Date.parse(at) });
  const feeds = createFixtureFeeds({ clock });
  feeds.setMode(mode);
  return renderApp({ ...options, services: { clock, feeds, keyValueStore } });
}

async function openTrackInfo(options) {
  const app = await launchApp(options);
  await openTab('Track info');
  return app;
}

/** Fills the cache at FETCH_TIME, then opens Track info offline at `at`. */
async function reopenOffline(at) {
  const { services, killApp } = await openTrackInfo();
  killApp();
  return openTrackInfo({
    at,
    mode: 'offline',
    keyValueStore: services.keyValueStore,
  });
}

describe('offline', () => {
  test('spec check 8: cached status, webcams and forecast show with their "as of" times', async () => {
    await reopenOffline('2026-06-14T15:00+02:00');

    expect(screen.getByText('Open until 19:00')).toBeOnTheScreen();
    expect(screen.getByText(/^Timetable as of 14:02/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Now: 20°/)).toBeOnTheScreen();
    expect(screen.getAllByText('Today 14:00')).toHaveLength(3);
    expect(screen.getAllByText('As of 14:02')).toHaveLength(3);
  });

  test('spec check 9: without a cache, each feed shows "Not available offline"', async () => {
    await openTrackInfo({ mode: 'offline' });

    expect(screen.getAllByText('Not available offline')).toHaveLength(6);
  });

  test.each([
    ['2026-06-14T20:00+02:00', 'Next opening: Tomorrow 17:15'],
    ['2026-06-15T18:00+02:00', /^Timetable as of yesterday 14:02/],
    ['2026-06-16T12:00+02:00', 'Manufacturer testing'],
    ['2026-06-19T15:00+02:00', 'Restricted'],
    ['2026-09-01T12:00+02:00', 'Status unavailable'],
  ])('at %s the cached timetable shows "%s"', async (at, expectedText) => {
    await reopenOffline(at);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an expired forecast and rain outlook are not shown as current', async () => {
    await reopenOffline('2026-06-16T12:00+02:00');

    expect(screen.getAllByText('Not available offline')).toHaveLength(2);
  });

  test('a picture from another year shows its full date', async () => {
    await reopenOffline('2027-03-01T12:00+01:00');

    expect(screen.getAllByText(/14 Jun 2026 14:00$/)).toHaveLength(3);
  });
});

describe('content', () => {
  test('a refused timetable shows "Status unavailable" in grey', async () => {
    await openTrackInfo({ mode: 'refuse' });

    expect(screen.getByText('Status unavailable')).toHaveStyle({
      color: colors.grey,
    });
  });

  test('the chip on Drive turns to closed at closing time', async () => {
    const { advanceClock } = await launchApp({
      at: '2026-06-14T18:59:30+02:00',
    });
    expect(screen.getByText('Open until 19:00')).toBeOnTheScreen();

    await advanceClock(30000);

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  test('the status card expands to 14 days', async () => {
    await openTrackInfo();

    await pressButton('Next 14 days');

    expect(screen.getAllByRole('listitem')).toHaveLength(14);
  });

  test.each([
    ['metric', 'Now: 19°, chance of rain 20%, wind 12 km/h'],
    ['imperial', 'Now: 65°, chance of rain 20%, wind 8 mph'],
  ])('the forecast uses %s units', async (units, expectedLabel) => {
    await openTrackInfo({ settings: { units } });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('the outline carries the rain at four points', async () => {
    await openTrackInfo();

    const { markers } = screen.getByTestId('circuit-map').props;

    expect(markers.map(marker => marker.label)).toEqual([
      'Rain from 15:15',
      'Rain until 15:15',
      'Rain from 14:30',
      'No rain',
    ]);
  });

  test.each([
    [/Open-Meteo/, 'https://open-meteo.com/'],
    [/Panomax/, 'https://nuerburgring.de/info/nuerburgring/webcams'],
  ])('the credit %s links to %s', async (name, expectedUrl) => {
    const { services } = await openTrackInfo();

    fireEvent.press(screen.getAllByRole('link', { name })[0]);

    expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('requests', () => {
  test('none is made on the safety notice', async () => {
    const { services, advanceClock } = await launchApp({ isFirstLaunch: true });

    await advanceClock(MS_PER_HOUR);

    expect(services.feeds.requests).toEqual([]);
  });

  test('Drive fetches the timetable only', async () => {
    const { services } = await launchApp();

    expect(services.feeds.requests.map(request => request.url)).toEqual([
      'https://nuerburgring.de/track_status',
    ]);
  });

  test.each([
    ['the button', () => pressButton('Refresh')],
    [
      'a pull',
      () =>
        act(async () =>
          fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
        ),
    ],
  ])('%s refreshes data that is still fresh', async (_, triggerRefresh) => {
    const { advanceClock } = await openTrackInfo();
    await advanceClock(MS_PER_MINUTE);

    await triggerRefresh();

    expect(screen.getAllByText('As of 14:03')).toHaveLength(3);
  });

  test.each([
    [4, 'As of 14:02'],
    [20, 'As of 14:22'],
  ])('focus after %d min shows "%s"', async (minutes, expectedText) => {
    const { advanceClock } = await openTrackInfo();
    await openTab('History');
    await advanceClock(minutes * MS_PER_MINUTE);

    await openTab('Track info');

    expect(screen.getAllByText(expectedText)).toHaveLength(3);
  });

  test('none is made in the background', async () => {
    const { services, advanceClock } = await openTrackInfo();

    await act(async () => services.background.setForeground(false));
    await advanceClock(MS_PER_HOUR);

    expect(services.feeds.requests).toHaveLength(REQUEST_COUNT_PER_REFRESH);
  });

  test('spec check 12: requests during a full session carry no identifier', async () => {
    const { services, runtime, playFixes } = await launchApp();
    await act(() => runtime.sessions.startSession());
    await playFixes(simulateLaps({ lapCount: 1 }).fixes);
    await openTab('Track info');
    await act(() => runtime.sessions.endSession());

    const { requests } = services.feeds;
    expect(requests).toHaveLength(REQUEST_COUNT_PER_REFRESH);
    expect(requests.filter(isAnonymousRequest)).toEqual(requests);
  });
});
