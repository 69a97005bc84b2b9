import { createStore } from 'zustand/vanilla';
import { assertFileSize, readRecording } from '../../src/formats';

/** The state and the actions of the control panel. */
export function createPreviewControls(preview, options) {
  const { services, runtime, player } = preview;
  const store = createStore(() => ({
    route: options.route,
    speed: options.speed || 1,
    isPaused: options.speed === 0,
    feeds: options.feeds,
    rotation: 'portrait',
    isSeeding: false,
    errorMessage: null,
  }));
  let fileFixes = [];

  function playRoute(route) {
    store.setState({ route, errorMessage: null });
    runtime.drive.reset();
    if (route === 'file') {
      player.playFixes(fileFixes);
    } else {
      player.playRoute(route);
    }
  }

  async function playFile(file) {
    try {
      assertFileSize(file.size);
      fileFixes = readRecording(await file.text()).fixes;
      playRoute('file');
    } catch (error) {
      store.setState({ errorMessage: `${file.name}: ${error.message}` });
    }
  }

  /** `patch` sets `speed`, `isPaused` or both. */
  function updatePlayback(patch) {
    store.setState(patch);
    const { isPaused, speed } = store.getState();
    services.clock.setSpeed(isPaused ? 0 : speed);
  }

  /** Acts like a visit to the phone's settings, which backgrounds the app. */
  function setPermission(status) {
    services.background.setForeground(false);
    services.location.setStatus(status);
    services.background.setForeground(true);
  }

  function setFeeds(feeds) {
    store.setState({ feeds });
    services.feeds.setMode(feeds);
  }

  async function seedSeason() {
    store.setState({ isSeeding: true, errorMessage: null });
    try {
      await preview.seedSeason();
    } catch (error) {
      store.setState({ errorMessage: error.message });
    }
    store.setState({ isSeeding: false });
  }

  return {
    store,
    playRoute,
    playFile,
    updatePlayback,
    setPermission,
    setFeeds,
    setRotation: rotation => store.setState({ rotation }),
    seedSeason,
  };
}
