import { setTimeout as delay } from 'timers/promises';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { getAppRuntime } from '../../src/controllers/appRuntime';
import { encodeOnboardedSettings } from './onboardedSettings';
import { createTestServices } from './testServices';

// The tab view sets state from a real timer after each transition.
const TAB_TRANSITION_MS = 80;

function waitForTabTransition() {
  return act(() => delay(TAB_TRANSITION_MS));
}

/**
 * Launches the whole app on stand-ins. Unless `isFirstLaunch` is set, a store
 * without settings starts past onboarding, with `settings` applied.
 */
export async function renderApp({
  services: overrides,
  settings,
  isFirstLaunch = false,
} = {}) {
  const services = createTestServices(overrides);
  const { keyValueStore, clock, location } = services;
  if (!isFirstLaunch && (await keyValueStore.getItem('settings')) === null) {
    await keyValueStore.setItem('settings', encodeOnboardedSettings(settings));
  }
  const runtime = getAppRuntime(services);
  const { unmount } = render(<App services={services} />);
  await act(() => runtime.loaded);
  await waitForTabTransition();

  /** Delivers `fixes` at their own pace on the virtual clock. */
  function playFixes(fixes) {
    return act(async () => {
      let previousTimeMs = fixes[0].t - 1000;
      for (const fix of fixes) {
        await clock.advance(Math.max(0, fix.t - previousTimeMs));
        previousTimeMs = fix.t;
        location.emitFix(fix);
      }
      await clock.advance(0);
    });
  }

  function killApp() {
    unmount();
    runtime.dispose();
  }

  const advanceClock = durationMs => act(() => clock.advance(durationMs));
  return { services, runtime, playFixes, advanceClock, killApp };
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function openTab(title) {
  const tab = await screen.findByLabelText(new RegExp(`^${title}, tab`));
  fireEvent.press(tab);
  await waitForTabTransition();
}
