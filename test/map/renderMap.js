import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeContext } from '../../src/contexts/RuntimeContext';
import { getAppRuntime } from '../../src/controllers/appRuntime';
import { createTestServices } from '../support/testServices';
import { mountedMaps } from './fakeMaps';
import { VIEWPORT } from './mapFixtures';

/** Finds map parts, most of which are hidden from screen readers. */
export function queryParts(testID) {
  return screen.queryAllByTestId(testID, { includeHiddenElements: true });
}

export function layOutMaps() {
  const { width, height } = VIEWPORT;
  for (const map of queryParts(/^(circuit|base)-map$/)) {
    fireEvent(map, 'layout', { nativeEvent: { layout: { width, height } } });
  }
}

export function loadGoogleMaps() {
  for (const map of mountedMaps) {
    act(() => map.emitReady());
    act(() => map.emitTilesRendered());
  }
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders and lays out `MapComponent`. It needs Jest's fake timers. */
export async function mountMap(MapComponent, initialProps) {
  const runtime = getAppRuntime(createTestServices());
  await runtime.loaded;
  let props = { padding: VIEWPORT.padding, ...initialProps };

  function createTree() {
    return (
      <GestureHandlerRootView>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <MapComponent {...props} />
          </I18nextProvider>
        </RuntimeContext>
      </GestureHandlerRootView>
    );
  }

  async function setProps(patch) {
    props = { ...props, ...patch };
    screen.rerender(createTree());
    await advanceTimers(0);
  }

  render(createTree());
  layOutMaps();
  return { setProps };
}

export async function renderMap(MapComponent, initialProps) {
  const map = await mountMap(MapComponent, initialProps);
  loadGoogleMaps();
  await advanceTimers(50);
  return map;
}
