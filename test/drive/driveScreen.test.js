import { act, screen, within } from '@testing-library/react-native';
import {
  simulateDrive,
  simulateRemoteDrive,
  simulateWrongWayLap,
} from '../../dev/simulator';
import { addWeakFix } from '../../dev/simulator/faults';
import { PlainViewMap } from '../standIns/PlainViewMap';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { fireAsyncEvent, getButton, getMap } from './helpers';
import {
  APPROACH_LENGTH_M,
  createStoppingFixes,
  createStraightFixes,
  simulateApproach,
} from './routes';

// At this many fixes into the approach, the corner is 131 m away.
const FIX_COUNT_BEFORE_NOTE = 15;

async function renderDriving(fixes = createStraightFixes(), appOptions = {}) {
  const app = await renderApp(appOptions);
  await app.playFixes(fixes);
  return app;
}

describe('corner card', () => {
  test('spec check 3: at 100 km/h the note and the card come once, about 111 m before the entry', async () => {
    const { fixes, getTruthAt } = simulateApproach();
    const { services, playFixes, advanceClock } = await renderDriving(
      fixes.slice(0, FIX_COUNT_BEFORE_NOTE),
    );
    const getDistanceAfter = elapsedMs =>
      APPROACH_LENGTH_M -
      getTruthAt(fixes[FIX_COUNT_BEFORE_NOTE - 1].t + elapsedMs).travelledM;

    await advanceClock(600);
    expect(getDistanceAfter(600)).toBeCloseTo(114.4, 0);
    expect(screen.queryByTestId('corner-card')).toBeNull();
    expect(services.speech.spokenTexts).toEqual([]);

    await advanceClock(200);
    expect(getDistanceAfter(800)).toBeCloseTo(108.9, 0);
    expect(screen.getByTestId('corner-card')).toHaveTextContent(
      /left 5.*110.*Schwedenkreuz.*after crest/,
    );
    expect(services.speech.spokenTexts).toHaveLength(1);

    await playFixes(fixes.slice(FIX_COUNT_BEFORE_NOTE + 1));
    expect(services.speech.spokenTexts).toEqual([
      expect.stringMatching(/^left 5, after crest/),
    ]);
  });

  test('shows the next corner on a slim line between notes', async () => {
    await renderDriving();

    expect(screen.getByTestId('next-corner')).toHaveTextContent(
      /left 5.*Schwedenkreuz.*380/,
    );
  });

  test('counts down between two fixes', async () => {
    const { advanceClock } = await renderDriving();

    await advanceClock(800);

    expect(screen.getByTestId('corner-distance')).toHaveTextContent('360');
  });

  test('steps through linked corners', async () => {
    const { fixes } = simulateDrive({
      speedKmh: 100,
      driftM: 0,
      startDistM: 6100,
      distanceM: 170,
    });
    const { playFixes } = await renderDriving(fixes.slice(0, 4));
    const getCard = () => within(screen.getByTestId('corner-card'));
    expect(getCard().getByText('left 3')).toBeOnTheScreen();
    expect(getCard().getByText('into right 3')).toBeOnTheScreen();

    await playFixes(fixes.slice(4));

    expect(getCard().getByText('right 3')).toBeOnTheScreen();
  });

  test('shows while the voice is muted', async () => {
    const { services, playFixes } = await renderApp();
    await pressButton('Mute');

    await playFixes(
      simulateApproach().fixes.slice(0, FIX_COUNT_BEFORE_NOTE + 1),
    );

    expect(screen.getByTestId('corner-card')).toBeOnTheScreen();
    expect(services.speech.spokenTexts).toEqual([]);
  });

  test('keeps metres while the speed is in mph', async () => {
    await renderDriving(createStraightFixes(), {
      settings: { units: 'imperial' },
    });

    expect(screen.getByText('Speed, mph')).toBeOnTheScreen();
    expect(screen.getByTestId('speed')).toHaveTextContent('62');
    expect(screen.getByTestId('corner-distance')).toHaveTextContent('380');
  });
});

describe('position chips', () => {
  test('spec check 6: 2 km off the circuit Drive shows "Navigation mode", with no card and no audio', async () => {
    const { services } = await renderDriving(
      simulateRemoteDrive().fixes.slice(0, 60),
    );

    expect(screen.getByText('Navigation mode')).toBeOnTheScreen();
    expect(screen.getByTestId('position-arrow')).toBeOnTheScreen();
    expect(screen.queryByTestId('corner-card')).toBeNull();
    expect(screen.queryByTestId('next-corner')).toBeNull();
    expect(services.speech.spokenTexts).toEqual([]);
  });

  test('shows "Weak GPS" until an accurate fix follows', async () => {
    const fixes = addWeakFix(createStraightFixes(), 4);
    const { playFixes } = await renderDriving(fixes.slice(0, 5));
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();

    await playFixes(fixes.slice(5));

    expect(screen.queryByText('Weak GPS')).toBeNull();
  });

  test('shows "GPS lost" and no stale speed when fixes stop', async () => {
    const { advanceClock } = await renderDriving();

    await advanceClock(4500);

    expect(screen.getByText('GPS lost')).toBeOnTheScreen();
    expect(screen.getByTestId('speed')).toHaveTextContent('–');
  });

  test('shows "Wrong way" against the driving direction', async () => {
    await renderDriving(
      simulateWrongWayLap({ startDistM: 3000, distanceM: 300 }).fixes,
    );

    expect(screen.getByText('Wrong way')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('opens Help with one press while driving', async () => {
    await renderDriving();

    await pressButton('Help');

    expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
  });

  test('ignores a press on the status chip while driving', async () => {
    await renderDriving();

    await pressButton(/^Timetable/);

    expect(getButton('Start session')).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('stops following after a pan, until Recenter', async () => {
    await renderDriving();

    await fireAsyncEvent(getMap(), 'pan');
    expect(getMap()).toHaveProp('camera', 'free');

    await pressButton('Recenter');
    expect(getMap()).toHaveProp('camera', 'follow');
  });

  test('follows again when the car joins the circuit', async () => {
    const { playFixes } = await renderApp();
    await fireAsyncEvent(getMap(), 'pan');

    await playFixes(createStraightFixes());

    expect(getMap()).toHaveProp('camera', 'follow');
  });

  test('hides the racing line without changing its default', async () => {
    const { runtime } = await renderApp();

    await pressButton('Hide racing line');

    expect(screen.queryByTestId('map-racingLine')).toBeNull();
    expect(runtime.settings.store.getState().racingLineDefault).toBe(true);
  });

  test('ignores a corner press while the car moves', async () => {
    await renderDriving();

    await fireAsyncEvent(screen.getByTestId('map-corner-aremberg'), 'press');

    expect(getButton('Start session')).toBeOnTheScreen();
  });

  test('opens a pressed corner while the car stands', async () => {
    await renderDriving(createStoppingFixes());

    await fireAsyncEvent(screen.getByTestId('map-corner-aremberg'), 'press');

    expect(screen.getByRole('heading', { name: 'Aremberg' })).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  test('does not render the map for a fix or a note', async () => {
    const CircuitMap = jest.fn(props => <PlainViewMap {...props} />);
    const { fixes } = simulateApproach();
    const { playFixes } = await renderDriving(fixes.slice(0, 5), {
      services: { map: { CircuitMap, BaseMap: null } },
    });
    await pressButton('Start session');
    CircuitMap.mockClear();

    for (const fix of fixes.slice(5)) {
      await playFixes([fix]);
    }

    expect(CircuitMap).not.toHaveBeenCalled();
  });

  test.each([
    ['another tab is open', () => openTab('Settings')],
    [
      'the app is in the background',
      ({ background }) => act(async () => background.setForeground(false)),
    ],
  ])('does not update while %s', async (_, hideScreen) => {
    const { fixes } = simulateApproach();
    const { services, playFixes } = await renderDriving(fixes.slice(0, 6));
    await pressButton('Start session');
    await hideScreen(services);

    await playFixes(fixes.slice(6, FIX_COUNT_BEFORE_NOTE + 1));

    expect(services.speech.spokenTexts).toHaveLength(1);
    expect(
      screen.getByTestId('next-corner', { includeHiddenElements: true }),
    ).toHaveTextContent(/380/);
  });
});
