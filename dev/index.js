import { AppRegistry } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { name as appName } from '../app.json';
import { SvgTrackMap } from '../src/components/map/SvgTrackMap';
import { getAppRuntime } from '../src/controllers/appRuntime';
import { ControlPanel } from './preview/ControlPanel';
import { readPreviewOptions, savePermission } from './preview/options';
import { createPreviewControls } from './preview/previewControls';
import { reloadOnSave } from './preview/reload';
import { createRoutePlayer } from './preview/routePlayer';
import { seedSeason } from './seedSeason';
import { browserFiles } from './standIns/browserFiles';
import { browserShare } from './standIns/browserShare';
import { createBrowserSpeech } from './standIns/browserSpeech';
import { createFixtureFeeds } from './standIns/fixtureFeeds';
import { createPreviewClock } from './standIns/previewClock';
import { createScriptedBackground } from './standIns/scriptedBackground';
import { createScriptedLocation } from './standIns/scriptedLocation';

const options = readPreviewOptions();
const clock = createPreviewClock(options);
const openedUrls = [];
const services = {
  clock,
  location: createScriptedLocation({ status: options.permission }),
  speech: createBrowserSpeech(clock),
  background: createScriptedBackground(),
  keyValueStore: AsyncStorage,
  feeds: createFixtureFeeds({ clock }),
  map: { CircuitMap: SvgTrackMap, BaseMap: null },
  share: browserShare,
  files: browserFiles,
  keepAwake: { setEnabled() {} },
  haptics: { playTick() {} },
  links: { openedUrls, openUrl: async url => openedUrls.push(url) },
  locale: { getLanguageTags: () => navigator.languages },
};
services.feeds.setMode(options.feeds);

const runtime = getAppRuntime(services);
const player = createRoutePlayer(services);
player.playRoute(options.route);
runtime.location.store.subscribe(({ status }) => savePermission(status));

// The Chromium tests and the screenshot script drive the preview through this.
window.preview = {
  services,
  runtime,
  player,
  seedSeason: seasonOptions => seedSeason(runtime, seasonOptions),
};

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { services },
  rootTag: document.getElementById('root'),
});
createRoot(document.getElementById('controls')).render(
  <ControlPanel
    preview={window.preview}
    controls={createPreviewControls(window.preview, options)}
  />,
);
reloadOnSave();
