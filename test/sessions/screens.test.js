import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  RUN_UP_M,
  simulateLaps,
  simulateRemoteDrive,
  simulateShortcutLap,
} from '../../dev/simulator';
import { addSpeedSpike } from '../../dev/simulator/faults';
import { track } from '../../src/track';
import { formatLapTime } from '../../src/utils/format';
import { MS_PER_HOUR } from '../../src/utils/units';
import { createFailingStore } from '../standIns/failingStore';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { launchSessions } from './support/launchSessions';

const EMPTY_MESSAGE = 'No sessions yet — start one on the Drive screen.';
const LAP_TIME_PATTERN = /\d:\d\d\.\d/;
const steadyLap = simulateLaps({ speedKmh: 160, driftM: 0 });
const firstFixes = steadyLap.fixes.slice(0, 40);

async function endSession() {
  const button = screen.getByRole('button', { name: 'End session' });
  await act(async () => fireEvent(button, 'longPress'));
  await screen.findByRole('button', { name: 'Rename session' });
}

async function startDriving(fixes, options) {
  const app = await renderApp(options);
  await pressButton('Start session');
  await app.playFixes(fixes);
  return app;
}

async function driveSession(fixes, options) {
  const app = await startDriving(fixes, options);
  await endSession();
  return app;
}

async function performAction(element, actionName) {
  await act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

describe('driving a session', () => {
  test('spec check 4: a full lap is saved with its crossing time, as valid', async () => {
    const expectedTimeMs =
      steadyLap.getTimeAt(RUN_UP_M + track.lengthM) -
      steadyLap.getTimeAt(RUN_UP_M);

    const { services } = await driveSession(steadyLap.fixes);

    const stored = await launchSessions({
      values: services.keyValueStore.values,
    });
    const [lap] = stored.listSessions()[0].laps;
    expect(Math.abs(lap.timeMs - expectedTimeMs)).toBeLessThanOrEqual(50);
    expect(
      screen.getByLabelText(
        `Lap 1, ${formatLapTime(lap.timeMs)}, Best, Full lap`,
      ),
    ).toBeOnTheScreen();
  });

  test('spec check 5: a lap that leaves the circuit is invalid and not the best', async () => {
    await driveSession(simulateShortcutLap().fixes);

    expect(screen.getByText('Invalid: left the circuit')).toBeOnTheScreen();
    await pressButton('Go to History');
    expect(screen.getByText(/^1 lap · /)).toBeOnTheScreen();
    expect(screen.queryByText(LAP_TIME_PATTERN)).toBeNull();
  });

  test('spec check 7: the top speed ignores a spike', async () => {
    await driveSession(addSpeedSpike(firstFixes, 20));

    expect(screen.getByText('160')).toBeOnTheScreen();
  });

  test('a session without a lap shows its totals and the reason', async () => {
    await driveSession(simulateRemoteDrive({ driftM: 0 }).fixes);

    expect(screen.getByText(/3\.[23] km$/)).toBeOnTheScreen();
    expect(screen.getByText('50')).toBeOnTheScreen();
    expect(screen.getByText(/never reached the circuit/)).toBeOnTheScreen();
  });

  test('hidden lap times show nowhere while the session is active', async () => {
    await startDriving(steadyLap.fixes, { settings: { lapTimes: 'hidden' } });

    await openTab('History');
    await pressButton(/Recording · 1 lap/);

    expect(
      screen.getByText(/hidden until this session ends/),
    ).toBeOnTheScreen();
    expect(
      screen.queryByText(LAP_TIME_PATTERN, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('the summary warns of an unsaved session until storage recovers', async () => {
    const keyValueStore = createFailingStore();
    keyValueStore.shouldFailWrite = ({ key }) => key.startsWith('fixes');
    const app = await driveSession(firstFixes, { services: { keyValueStore } });
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

    keyValueStore.shouldFailWrite = () => false;
    await app.advanceClock(5000);

    expect(screen.queryByText('Not saved yet')).toBeNull();
  });

  test('deleting all data during a session returns to the safety notice', async () => {
    const app = await startDriving(firstFixes);

    await openTab('Settings');
    await pressButton(/^Delete all data/);
    await pressButton('Delete everything');
    await app.playFixes(steadyLap.fixes.slice(40, 50));

    expect(
      screen.getByRole('button', { name: 'I understand' }),
    ).toBeOnTheScreen();
    expect([...app.services.keyValueStore.values.keys()]).toEqual([]);
  });
});

describe('stored sessions', () => {
  let storedValues;
  let fastSession;

  beforeAll(async () => {
    const app = await launchSessions();
    fastSession = await app.recordSession(addSpeedSpike(steadyLap.fixes, 200));
    await app.sessions.renameSession(fastSession.id, 'Dry');
    const startTimeMs = steadyLap.fixes[0].t + MS_PER_HOUR;
    const slowLap = simulateLaps({ speedKmh: 150, driftM: 0, startTimeMs });
    const slowSession = await app.recordSession(slowLap.fixes);
    await app.sessions.renameSession(slowSession.id, 'Wet');
    storedValues = app.keyValueStore.values;
  });

  async function openHistory(settings) {
    const keyValueStore = createFailingStore(new Map(storedValues));
    const app = await renderApp({ services: { keyValueStore }, settings });
    await openTab('History');
    return app;
  }

  async function openBestLap(sessionName) {
    await pressButton(sessionName);
    await pressButton('Study best lap');
  }

  test('History lists the newest session first', async () => {
    await openHistory();

    const names = screen
      .getAllByText(/^(Dry|Wet)$/)
      .map(text => text.props.children);

    expect(names).toEqual(['Wet', 'Dry']);
  });

  test('History reads no fixes', async () => {
    const { services } = await openHistory();

    expect(
      services.keyValueStore.readKeys.filter(key => /^(lap|fixes):/.test(key)),
    ).toEqual([]);
  });

  test('a personal best opens its lap', async () => {
    await openHistory();

    await pressButton(/^Full lap/);

    expect(screen.getByText('Personal best')).toBeOnTheScreen();
    expect(
      screen.getByText(formatLapTime(fastSession.laps[0].timeMs)),
    ).toBeOnTheScreen();
  });

  test('cancelling the deletion keeps the session', async () => {
    await openHistory();

    await performAction(screen.getByText('Wet'), 'delete');
    await pressButton('Cancel');

    expect(screen.getByText('Wet')).toBeOnTheScreen();
  });

  test('the accessible action deletes sessions down to the empty message', async () => {
    await openHistory();

    for (const name of ['Wet', 'Dry']) {
      await performAction(screen.getByText(name), 'delete');
      await pressButton('Delete');
    }

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test('deleting from the summary returns to History', async () => {
    await openHistory();
    await pressButton(/Wet/);

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen.getByText('Dry')).toBeOnTheScreen();
    expect(screen.queryByText('Wet')).toBeNull();
  });

  test.each([
    ['shows a new name', ' New tyres ', 'New tyres'],
    ['refuses a blank name', '  ', 'Enter a name.'],
  ])('renaming %s', async (_, typedName, expectedText) => {
    await openHistory();
    await pressButton(/Wet/);

    await pressButton('Rename session');
    fireEvent.changeText(screen.getByLabelText('Name'), typedName);
    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the summary uses imperial units', async () => {
    await openHistory({ units: 'imperial' });

    await pressButton(/1 lap · 99 mph/);

    expect(screen.getByText('99')).toBeOnTheScreen();
    expect(screen.getByText(/13\.\d mi$/)).toBeOnTheScreen();
  });

  test('Lap detail shows each sector against the personal best', async () => {
    await openHistory();

    await openBestLap(/Wet/);

    // At 150 instead of 160 km/h, each kilometre takes 1.5 s longer.
    const expectedGapsSec = [6.1, 6.75, 5.7, 6, 6.55];
    const gapsSec = screen
      .getAllByText(/^\+\d\.\d\d$/)
      .map(text => Number(text.props.children));
    expect(gapsSec).toEqual(
      expectedGapsSec.map(gapSec => expect.closeTo(gapSec, 0.7)),
    );
  });

  test('the speed legend ignores a spike', async () => {
    await openHistory();

    await openBestLap(/Dry/);

    expect(screen.getByText('160 km/h')).toBeOnTheScreen();
  });

  test('a screen reader can move the chart cursor', async () => {
    await openHistory();
    await openBestLap(/Dry/);

    await performAction(screen.getByRole('slider'), 'increment');

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: 'Sabine-Schmitz-Kurve 160 km/h',
    });
    expect(screen.getByTestId('map-marker-cursor')).toBeOnTheScreen();
  });

  test('an unreadable trace can be retried', async () => {
    const { keyValueStore } = (await openHistory()).services;
    keyValueStore.shouldFailRead = () => true;
    await openBestLap(/Dry/);

    keyValueStore.shouldFailRead = () => false;
    await pressButton('Try again');

    expect(screen.getByTestId('map-trace')).toBeOnTheScreen();
  });
});
