import { Profiler } from 'react';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SpeedLegend } from '../../src/components/map/SpeedLegend';
import { SvgTrackMap } from '../../src/components/map/SvgTrackMap';
import { corners, getPointAt, toLatLon } from '../../src/track';
import {
  createLapTrace,
  createMovingPose,
  createPose,
  KARUSSELL,
} from './mapFixtures';
import { advanceTimers, queryParts, renderMap } from './renderMap';

jest.useFakeTimers();

function createMarker(distM) {
  return { id: 'cursor', color: '#ffffff', ...toLatLon(getPointAt(distM)) };
}

test('credits OpenStreetMap', async () => {
  await renderMap(SvgTrackMap);

  expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
});

test('moving a marker does not render the trace again', async () => {
  const trace = createLapTrace(600);
  const markers = [createMarker(0)];
  const map = await renderMap(SvgTrackMap, { trace, markers });
  const pathProps = queryParts('map-trace')[0].props;

  await map.setProps({ markers: [createMarker(9000)] });

  expect(queryParts('map-trace')[0].props).toBe(pathProps);
});

test.each([600, 15000])('a trace of %i fixes has few paths', async fixCount => {
  await renderMap(SvgTrackMap, { trace: createLapTrace(fixCount) });

  expect(queryParts('map-trace').length).toBeLessThanOrEqual(52);
});

test('following a straight renders less than once a second', async () => {
  const onRender = jest.fn();
  const ProfiledMap = props => (
    <Profiler id="map" onRender={onRender}>
      <SvgTrackMap {...props} />
    </Profiler>
  );
  const getPose = createMovingPose(18500, 50);
  await renderMap(ProfiledMap, { camera: 'follow', getPose, corners });
  onRender.mockClear();

  for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 50) {
    await advanceTimers(50);
  }

  expect(onRender.mock.calls.length).toBeLessThan(3);
});

test('following mounts the labels that come into view', async () => {
  const getPose = createMovingPose(KARUSSELL.entryDistM - 1500, 500);
  await renderMap(SvgTrackMap, { camera: 'follow', getPose, corners });
  expect(queryParts('map-corner-karussell')).toHaveLength(0);

  await advanceTimers(3000);

  expect(queryParts('map-corner-karussell')).toHaveLength(1);
});

test('an inactive map does not read the pose', async () => {
  const getPose = jest.fn(createMovingPose(5000, 50));
  const map = await renderMap(SvgTrackMap, { camera: 'follow', getPose });
  await map.setProps({ isActive: false });
  getPose.mockClear();

  await advanceTimers(2000);

  expect(getPose).not.toHaveBeenCalled();
});

test('dragging reports a pan', async () => {
  const onPan = jest.fn();
  const getPose = () => createPose(5000);
  await renderMap(SvgTrackMap, { interactive: true, getPose, onPan });

  act(() =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.ACTIVE, translationX: 40 },
    ]),
  );
  await advanceTimers(500);

  expect(onPan).toHaveBeenCalledTimes(1);
});

test('the legend names both ends of the scale', async () => {
  await renderMap(SpeedLegend, { minSpeedKmh: 48.2, maxSpeedKmh: 190.7 });

  expect(
    screen.getByRole('img', { name: /48 km\/h in blue to 191 km\/h/ }),
  ).toBeOnTheScreen();
});
