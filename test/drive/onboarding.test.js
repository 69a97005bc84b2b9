import { screen } from '@testing-library/react-native';
import { DISCLAIMER_VERSION } from '../../src/storage/settingsSchema';
import { pressButton, renderApp } from '../support/renderApp';
import {
  changeSystemPermission,
  getButton,
  renderWithLocation,
} from './helpers';

function renderPermissionStep(locationOptions) {
  return renderWithLocation(locationOptions, {
    settings: { hasSeenPermissionStep: false },
  });
}

describe('safety notice', () => {
  test('spec check 1: a fresh install shows only the safety notice until it is accepted', async () => {
    await renderWithLocation({}, { isFirstLaunch: true });

    expect(screen.getByText('For race tracks only')).toBeOnTheScreen();
    expect(screen.getByText(/accept no liability/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toHaveLength(1);
    expect(screen.queryAllByLabelText(/, tab/)).toHaveLength(0);

    await pressButton('I understand');

    expect(getButton('Allow location')).toBeOnTheScreen();
  });

  test('records the time and the version of the acceptance', async () => {
    const { runtime } = await renderApp({ isFirstLaunch: true });

    await pressButton('I understand');

    expect(runtime.settings.store.getState()).toMatchObject({
      disclaimerAcceptedAt: '2026-06-14T08:00:00.000Z',
      disclaimerVersion: DISCLAIMER_VERSION,
    });
  });

  test('shows again after its version changes', async () => {
    await renderApp({
      settings: { disclaimerVersion: DISCLAIMER_VERSION - 1 },
    });

    expect(getButton('I understand')).toBeOnTheScreen();
  });
});

describe('permission step', () => {
  test('leads to Drive once location is allowed', async () => {
    await renderPermissionStep();

    await pressButton('Allow location');

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Location is not allowed'],
    ['approximate', 'Precise location is off'],
    ['disabled', 'Location is switched off'],
  ])('explains the result %s', async (promptResult, expectedTitle) => {
    await renderPermissionStep({ promptResult });

    await pressButton('Allow location');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getButton('Open settings')).toBeOnTheScreen();
  });

  test('leads to Drive after a grant in the system settings', async () => {
    const { services } = await renderPermissionStep({ status: 'denied' });

    await changeSystemPermission(services, 'granted');

    expect(getButton('Start session')).toBeEnabled();
  });

  test('can be passed without location', async () => {
    await renderPermissionStep();

    await pressButton('Continue without location');

    expect(getButton('Start session')).toBeDisabled();
  });
});

describe('permission banner', () => {
  test('spec check 2: without permission Drive shows the circuit, "Open settings" and no arrow', async () => {
    const { services } = await renderWithLocation({ status: 'denied' });

    await pressButton('Open settings');

    expect(services.location.openSettingsCount).toBe(1);
    expect(screen.getByTestId('map-outline')).toBeOnTheScreen();
    expect(screen.queryByTestId('position-arrow')).toBeNull();
  });

  test('prompts again after a one-time permission has expired', async () => {
    const { services } = await renderWithLocation({ status: 'undetermined' });

    await pressButton('Allow location');

    expect(services.location.isWatching()).toBe(true);
  });
});
