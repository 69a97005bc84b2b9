import { act, fireEvent, screen } from '@testing-library/react-native';
import { simulateDrive } from '../../dev/simulator';
import { createScriptedLocation } from '../../dev/standIns/scriptedLocation';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const NORTH_OF_CIRCUIT = { lat: 50.4, lon: 6.96669 };

function createStandingFixes(position, startTimeMs = 0) {
  return [1, 2, 3].map(second => ({
    ...position,
    t: Date.UTC(2026, 5, 14, 8) + startTimeMs + second * 1000,
    speedKmh: 0,
    accuracyM: 5,
    headingDeg: null,
  }));
}

async function launchNorthOfCircuit(options) {
  const app = await renderApp(options);
  await app.playFixes(createStandingFixes(NORTH_OF_CIRCUIT));
  return app;
}

describe('navigation mode', () => {
  test.each([
    ['metric', 'Entrance: 5.9 km south, Einfahrt Nordschleife'],
    ['imperial', 'Entrance: 3.7 mi south, Einfahrt Nordschleife'],
    ['metric', 'Fuel: 2.7 km south-west, Aral Breidscheid'],
  ])('in %s units offers "%s"', async (units, name) => {
    await launchNorthOfCircuit({ settings: { units } });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('does not follow fixes while Drive is hidden', async () => {
    const { playFixes } = await launchNorthOfCircuit();
    await openTab('Settings');

    await playFixes(createStandingFixes({ lat: 50.5, lon: 7 }, 60000));

    expect(
      screen.getByLabelText(/^Entrance: 5\.9 km/, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  test('lists every place of a category with its distance and bearing', async () => {
    await launchNorthOfCircuit();

    await pressButton(/^Parking: /);

    expect(screen.getAllByText(/^\d\.\d km south/)).toHaveLength(10);
  });

  test('hands the selected place to the maps app', async () => {
    const { services } = await launchNorthOfCircuit();
    await pressButton(/^Fuel: /);
    fireEvent.press(screen.getByRole('radio', { name: /ED Döttinger Höhe/ }));

    await pressButton('Directions to ED Döttinger Höhe');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://maps.apple.com/?daddr=50.3514218,6.9812836',
    );
  });
});

describe('Help', () => {
  test('names the current section', async () => {
    const { playFixes } = await renderApp();
    await playFixes(simulateDrive({ startDistM: 9600, distanceM: 800 }).fixes);

    await pressButton('Help');

    expect(screen.getByText('Kesselchen')).toBeOnTheScreen();
  });

  test('keeps the coordinates after a switch to the phone app', async () => {
    const { services } = await launchNorthOfCircuit();
    await pressButton('Help');

    await act(async () => services.background.setForeground(false));
    await act(async () => services.background.setForeground(true));

    expect(screen.getByText('50.40000° N')).toBeOnTheScreen();
    expect(screen.getByText(/last known position/)).toBeOnTheScreen();
  });

  test.each([
    ['Call the track: 0800 0302 112', 'tel:08000302112'],
    ['Emergency call: 112', 'tel:112'],
  ])('"%s" dials without location access', async (name, expectedUrl) => {
    const location = createScriptedLocation({ status: 'denied' });
    const { services } = await renderApp({ services: { location } });
    await pressButton('Help');

    await pressButton(name);

    expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('gives the number when the device cannot dial', async () => {
    const { services } = await renderApp();
    services.links.openUrl.mockRejectedValue(new Error('No handler for tel:'));
    await pressButton('Help');

    await pressButton('Emergency call: 112');

    expect(screen.getByText(/Dial 112 on a phone/)).toBeOnTheScreen();
  });

  test('links the official rules', async () => {
    const { services } = await renderApp();
    await pressButton('Help');

    fireEvent.press(screen.getByRole('link', { name: /Official safety/ }));

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://nuerburgring.de/driving/touristdrives/safety-regulations',
    );
  });
});
