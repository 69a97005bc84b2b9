import { act, fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { simulateLaps } from '../../dev/simulator';
import { PlainViewMap } from '../standIns/PlainViewMap';
import { openTab, pressButton, renderApp } from '../support/renderApp';

describe('About', () => {
  async function openAbout(services) {
    const app = await renderApp({ services });
    await openTab('Settings');
    await pressButton(/^About/);
    return app;
  }

  test('shows the version', async () => {
    await openAbout();

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  test("says that the app is not the operator's", async () => {
    await openAbout();

    expect(
      screen.getByText(/not made, approved or supported by the operator/),
    ).toBeOnTheScreen();
  });

  test('discloses what Google receives in a build with a map key', async () => {
    await openAbout({
      map: { CircuitMap: PlainViewMap, BaseMap: PlainViewMap },
    });

    expect(
      screen.getByText(/^Google then receives an identifier/),
    ).toBeOnTheScreen();
  });

  test('links the OpenStreetMap credit', async () => {
    const { services } = await openAbout();

    await act(async () =>
      fireEvent.press(screen.getByRole('link', { name: /OpenStreetMap/ })),
    );

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://www.openstreetmap.org/copyright',
    );
  });

  test("opens a library's licence text", async () => {
    await openAbout();

    await pressButton(/^Licences/);
    await pressButton(/^@babel\/runtime/);

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('a Drive screen that fails to render', () => {
  let isMapBroken;

  function UnreliableMap(props) {
    if (isMapBroken) {
      throw new Error('Render failure');
    }
    return <PlainViewMap {...props} />;
  }

  function renderBrokenApp() {
    isMapBroken = true;
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    return renderApp({
      services: { map: { CircuitMap: UnreliableMap, BaseMap: null } },
    });
  }

  afterEach(() => console.error.mockRestore());

  test('does not stop the notes', async () => {
    const { services, playFixes } = await renderBrokenApp();

    await playFixes(simulateLaps().fixes.slice(0, 60));

    expect(screen.getByText(/This screen stopped working/)).toBeOnTheScreen();
    expect(services.speech.spokenTexts[0]).toMatch(/^(left|right) \d/);
  });

  test('does not stop the recording', async () => {
    const { runtime, playFixes } = await renderBrokenApp();
    await act(() => runtime.sessions.startSession());

    await playFixes(simulateLaps().fixes);
    await pressButton('End session');

    expect(runtime.sessions.store.getState().sessions).toMatchObject([
      { state: 'ended', laps: [{ valid: true }] },
    ]);
  });

  test('leaves the other tabs usable', async () => {
    await renderBrokenApp();

    await openTab('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('renders again on retry', async () => {
    await renderBrokenApp();
    isMapBroken = false;

    await pressButton('Try again');

    expect(
      screen.getByRole('button', { name: 'Start session' }),
    ).toBeOnTheScreen();
  });
});
