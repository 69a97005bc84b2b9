import { Platform } from 'react-native';
import { act } from '@testing-library/react-native';
import { createMapService } from '../../src/services/map';
import {
  fromGoogleCamera,
  toGoogleCamera,
} from '../../src/services/map/googleCamera';
import { toLatLon } from '../../src/track';
import { mountedMaps } from './fakeMaps';
import {
  createLapTrace,
  createMovingPose,
  createPose,
  KARUSSELL,
  KARUSSELL_STRETCH,
  VIEWPORT,
} from './mapFixtures';
import { advanceTimers, mountMap, queryParts, renderMap } from './renderMap';

jest.mock('react-native-maps', () => require('./fakeMaps'));
jest.useFakeTimers();

const { BaseMap } = createMapService({ hasMapKey: true });
const POSE = createPose(5000);
const PARKED_PROPS = { camera: 'follow', getPose: () => POSE };

function expectCoordinate(coordinate, point) {
  const { lat, lon } = toLatLon(point);
  expect(coordinate.latitude).toBeCloseTo(lat, 6);
  expect(coordinate.longitude).toBeCloseTo(lon, 6);
}

function moveCamera(camera, details) {
  return act(async () => mountedMaps[0].emitCameraMove(camera, details));
}

test('a build without a key has no base map', () => {
  expect(createMapService({ hasMapKey: false }).BaseMap).toBeNull();
});

describe('camera conversion', () => {
  const camera = {
    x: 0,
    y: 0,
    anchorX: 195,
    anchorY: 340,
    zoom: 0,
    headingDeg: 30,
  };

  test('one point per metre at the circuit is Google zoom 16.61', () => {
    expect(toGoogleCamera(camera, VIEWPORT).zoom).toBeCloseTo(16.61, 2);
  });

  test('wraps the heading', () => {
    const turnedCamera = { ...camera, headingDeg: -400 };

    expect(toGoogleCamera(turnedCamera, VIEWPORT).heading).toBe(320);
  });

  test('is reversible', () => {
    const googleCamera = toGoogleCamera(camera, VIEWPORT);

    expect(fromGoogleCamera(googleCamera, VIEWPORT)).toEqual(camera);
  });
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test("uses Google's provider without its location client", async () => {
    await renderMap(BaseMap);

    expect(mountedMaps[0].props.provider).toBe('google');
    expect(mountedMaps[0].props.showsUserLocation).toBeFalsy();
  });

  test('loads while the car is moving', async () => {
    const onLoad = jest.fn();
    const getPose = createMovingPose(5000, 50);
    await mountMap(BaseMap, { camera: 'follow', getPose, onLoad });

    act(() => mountedMaps[0].emitReady());
    await advanceTimers(1000);
    act(() => mountedMaps[0].emitTilesRendered());

    expect(onLoad).toHaveBeenCalled();
  });

  test('reports loading once', async () => {
    const onLoad = jest.fn();
    await renderMap(BaseMap, { onLoad });

    act(() => mountedMaps[0].emitTilesRendered());

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  test('applies a camera that changed during loading', async () => {
    const map = await mountMap(BaseMap);
    await map.setProps({ camera: toLatLon(POSE) });

    act(() => mountedMaps[0].emitReady());
    act(() => mountedMaps[0].emitTilesRendered());

    expectCoordinate(mountedMaps[0].camera.center, POSE);
  });

  test('north-up centres the car', async () => {
    await renderMap(BaseMap, { ...PARKED_PROPS, orientation: 'north' });

    expect(mountedMaps[0].camera.heading).toBe(0);
    expectCoordinate(mountedMaps[0].camera.center, POSE);
  });

  test('heading-up turns the camera with the car', async () => {
    await renderMap(BaseMap, { ...PARKED_PROPS, orientation: 'heading' });

    expect(mountedMaps[0].camera.heading).toBeCloseTo(POSE.headingDeg);
  });

  test('the camera glides after a moving car', async () => {
    const getPose = createMovingPose(5000, 50);
    await renderMap(BaseMap, { camera: 'follow', getPose });

    await advanceTimers(1000);

    const { cameraCommands } = mountedMaps[0];
    expect(cameraCommands.map(({ durationMs }) => durationMs)).toEqual(
      Array(9).fill(250),
    );
  });

  test('the arrow lies flat at the latest pose', async () => {
    const map = await renderMap(BaseMap, PARKED_PROPS);
    const pose = createPose(5040);

    await map.setProps({ getPose: () => pose });

    const { props } = queryParts('position-arrow')[0];
    expect(props).toMatchObject({ flat: true, anchor: { x: 0.5, y: 0.5 } });
    expect(props.rotation).toBeCloseTo(pose.headingDeg);
    expectCoordinate(props.coordinate, pose);
  });

  test('the arrow jumps back to where it started', async () => {
    const map = await renderMap(BaseMap, PARKED_PROPS);
    await map.setProps({ getPose: createMovingPose(5000, 80) });
    await advanceTimers(4000);

    await map.setProps(PARKED_PROPS);

    expectCoordinate(queryParts('position-arrow')[0].props.coordinate, POSE);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a move with isGesture %s reports %i pans', async (isGesture, count) => {
    const onPan = jest.fn();
    await renderMap(BaseMap, { interactive: true, onPan });

    await moveCamera({ heading: 10 }, { isGesture });

    expect(onPan).toHaveBeenCalledTimes(count);
  });

  test('a gesture stops following before the camera prop changes', async () => {
    const getPose = createMovingPose(5000, 50);
    await renderMap(BaseMap, { camera: 'follow', getPose, interactive: true });

    await moveCamera({ heading: 10 }, { isGesture: true });
    await advanceTimers(500);

    expect(mountedMaps[0].camera.heading).toBe(10);
  });

  test('the outline becomes a ribbon after a pinch', async () => {
    await renderMap(BaseMap, { interactive: true });
    expect(queryParts('map-asphalt')).toHaveLength(0);

    await moveCamera({ zoom: 17 }, { isGesture: true });

    expect(queryParts('map-asphalt')).toHaveLength(1);
  });

  test("a corner's label shows an edited grade", async () => {
    const camera = KARUSSELL_STRETCH;
    const map = await renderMap(BaseMap, { camera, corners: [KARUSSELL] });

    await map.setProps({ corners: [{ ...KARUSSELL, severity: 5 }] });

    expect(queryParts('map-corner-karussell')[0]).toHaveTextContent('L5');
  });

  test('a long trace is thinned to one colour per segment', async () => {
    await renderMap(BaseMap, { trace: createLapTrace(15000) });

    const { coordinates, strokeColors } = queryParts('map-trace')[0].props;
    expect(strokeColors).toHaveLength(coordinates.length - 1);
    expect(strokeColors.length).toBeLessThanOrEqual(2000);
  });
});
