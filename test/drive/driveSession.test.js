import { screen } from '@testing-library/react-native';
import {
  simulateLaps,
  simulateRemoteDrive,
  simulateShortcutLap,
  simulateTouristLaps,
} from '../../dev/simulator';
import { pressButton, renderApp } from '../support/renderApp';
import { fireAsyncEvent, getButton } from './helpers';
import { createStoppingFixes, createStraightFixes } from './routes';

// The start line is crossed after 27 s, and a lap takes 12:28.
const STEADY_LAP_FIXES = simulateLaps({ speedKmh: 100, driftM: 0 }).fixes;

async function renderSession(fixes, settings) {
  const app = await renderApp({ settings });
  await pressButton('Start session');
  await app.playFixes(fixes);
  return app;
}

function getSession({ sessions }) {
  return sessions.store.getState().sessions[0];
}

describe('lap times', () => {
  test('shows an out lap before the start line', async () => {
    await renderSession(createStraightFixes());

    expect(screen.getByText('Out lap')).toBeOnTheScreen();
  });

  test('runs the lap time between two fixes', async () => {
    const { advanceClock } = await renderSession(STEADY_LAP_FIXES.slice(0, 38));

    await advanceClock(600);

    expect(screen.getByText('Lap 1')).toBeOnTheScreen();
    expect(screen.getByTestId('running-lap-time')).toHaveTextContent(
      /^0:10\.[56]$/,
    );
  });

  test('shows a finished lap as last and best', async () => {
    await renderSession(STEADY_LAP_FIXES);

    expect(screen.getByText('Lap 2')).toBeOnTheScreen();
    expect(screen.getByTestId('last-lap-time')).toHaveTextContent(
      /^12:28\.\d$/,
    );
    expect(screen.getByTestId('best-lap-time')).toHaveTextContent(
      /^12:28\.\d$/,
    );
  });

  test('marks an invalid lap and does not count it as best', async () => {
    await renderSession(simulateShortcutLap().fixes);

    expect(screen.getByText('Invalid')).toBeOnTheScreen();
    expect(screen.getByTestId('best-lap-time')).toHaveTextContent('–');
  });

  test('labels a tourist lap as Bridge to Gantry', async () => {
    await renderSession(simulateTouristLaps().fixes.slice(0, 120));

    expect(screen.getByText('Lap 1, BTG')).toBeOnTheScreen();
  });

  test.each(['hidden', 'off'])(
    'shows no time when set to %s',
    async lapTimes => {
      await renderSession(STEADY_LAP_FIXES, { lapTimes });

      expect(screen.getByText('Section')).toBeOnTheScreen();
      expect(screen.queryAllByTestId(/lap-time/)).toHaveLength(0);
    },
  );

  test('shows no timer in navigation mode', async () => {
    await renderSession(simulateRemoteDrive().fixes.slice(0, 10));

    expect(screen.getByTestId('speed')).toBeOnTheScreen();
    expect(screen.queryAllByTestId(/lap-time/)).toHaveLength(0);
  });
});

describe('End session', () => {
  test('opens the summary while the car stands', async () => {
    const { runtime } = await renderSession(createStoppingFixes());

    await pressButton('End session');

    expect(screen.getByText(getSession(runtime).name)).toBeOnTheScreen();
  });

  test('only shows a hint for a tap while the car moves', async () => {
    const { runtime } = await renderSession(createStraightFixes());

    await pressButton('End session');

    expect(getButton('Hold to end')).toBeOnTheScreen();
    expect(getSession(runtime).state).toBe('active');
  });

  test('accepts a long press while the car moves', async () => {
    const { runtime } = await renderSession(createStraightFixes());

    await fireAsyncEvent(getButton('End session'), 'longPress');

    expect(getSession(runtime).state).toBe('ended');
  });
});
