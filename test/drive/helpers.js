import { act, fireEvent, screen } from '@testing-library/react-native';
import { createScriptedLocation } from '../../dev/standIns/scriptedLocation';
import { renderApp } from '../support/renderApp';

export function renderWithLocation(locationOptions, appOptions) {
  return renderApp({
    services: { location: createScriptedLocation(locationOptions) },
    ...appOptions,
  });
}

/** Changes the permission while the app is in the background. */
export function changeSystemPermission({ background, location }, status) {
  return act(async () => {
    background.setForeground(false);
    location.setStatus(status);
    background.setForeground(true);
  });
}

/** Does not await the handler, which may be waiting for the virtual clock. */
export function fireAsyncEvent(element, eventName, ...eventData) {
  return act(async () => {
    fireEvent(element, eventName, ...eventData);
  });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getMap() {
  return screen.getByTestId('circuit-map');
}
