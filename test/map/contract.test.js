import { Platform } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { createMapService } from '../../src/services/map';
import { corners, track } from '../../src/track';
import { PlainViewMap } from '../standIns/PlainViewMap';
import {
  createLapTrace,
  createPose,
  KARUSSELL,
  KARUSSELL_STRETCH,
} from './mapFixtures';
import { queryParts, renderMap } from './renderMap';

jest.mock('react-native-maps', () => require('./fakeMaps'));
jest.useFakeTimers();

const { CircuitMap, BaseMap } = createMapService({ hasMapKey: true });
const [PLACE] = track.places;
const MARKER = { ...PLACE, id: 'cursor', color: '#ffffff', label: '191 km/h' };

describe.each([
  ['the plain-view stand-in', 'ios', PlainViewMap],
  ['the SVG map', 'ios', CircuitMap],
  ['the Google map on iOS', 'ios', BaseMap],
  ['the Google map on Android', 'android', BaseMap],
])('%s', (name, platform, MapComponent) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('draws only the circuit by default', async () => {
    await renderMap(MapComponent);

    expect(queryParts('map-outline')).not.toHaveLength(0);
    expect(
      queryParts(/position-arrow|map-(racingLine|trace|corner|place|marker)/),
    ).toHaveLength(0);
  });

  test('has the given accessibility label', async () => {
    await renderMap(MapComponent, { accessibilityLabel: 'Best lap' });

    expect(screen.getByRole('img', { name: 'Best lap' })).toBeOnTheScreen();
  });

  test.each([
    ['map-racingLine', 'showRacingLine', true],
    ['map-trace', 'trace', createLapTrace(600)],
    ['map-corner-karussell', 'corners', corners],
    ['map-place-viewing-karussell', 'places', track.places],
    ['map-marker-cursor', 'markers', [MARKER]],
    ['position-arrow', 'getPose', () => createPose(KARUSSELL.entryDistM)],
  ])('shows %s only while %s is set', async (testID, propName, value) => {
    const map = await renderMap(MapComponent, { camera: KARUSSELL_STRETCH });

    await map.setProps({ [propName]: value });
    expect(queryParts(testID)).not.toHaveLength(0);

    await map.setProps({ [propName]: undefined });
    expect(queryParts(testID)).toHaveLength(0);
  });

  test('removes a trace that becomes empty', async () => {
    const map = await renderMap(MapComponent, { trace: createLapTrace(600) });

    await map.setProps({ trace: [] });

    expect(queryParts('map-trace')).toHaveLength(0);
  });

  test('has no arrow while there is no pose', async () => {
    await renderMap(MapComponent, { camera: 'follow', getPose: () => null });

    expect(queryParts('position-arrow')).toHaveLength(0);
  });

  test('reports the pressed corner', async () => {
    const onCornerPress = jest.fn();
    const camera = KARUSSELL_STRETCH;
    await renderMap(MapComponent, { camera, corners, onCornerPress });

    fireEvent.press(queryParts('map-corner-karussell')[0]);

    expect(onCornerPress).toHaveBeenCalledWith(KARUSSELL);
  });

  test('reports the pressed place', async () => {
    const onPlacePress = jest.fn();
    await renderMap(MapComponent, { places: [PLACE], onPlacePress });

    fireEvent.press(queryParts(`map-place-${PLACE.id}`)[0]);

    expect(onPlacePress).toHaveBeenCalledWith(PLACE);
  });

  test("shows a marker's current label", async () => {
    const map = await renderMap(MapComponent, { markers: [MARKER] });

    await map.setProps({ markers: [{ ...MARKER, label: '88 km/h' }] });

    expect(screen.getByText('88 km/h')).toBeOnTheScreen();
  });
});
