import { AppRegistry } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { App } from '../App';
import { name as appName } from '../app.json';
import { SvgTrackMap } from '../src/components/map/SvgTrackMap';
import { getAppRuntime } from '../src/controllers/appRuntime';
import { createRoutePlayer } from './preview/routePlayer';
import { seedSeason } from './seedSeason';
import { browserFiles } from './standIns/browserFiles';
import { browserShare } from './standIns/browserShare';
import { createFixtureFeeds } from './standIns/fixtureFeeds';
import { createPreviewClock } from './standIns/previewClock';
import { createScriptedBackground } from './standIns/scriptedBackground';
import { createScriptedLocation } from './standIns/scriptedLocation';
import { createTimedSpeech } from './standIns/timedSpeech';

const query = Object.fromEntries(new URLSearchParams(window.location.search));
const clock = createPreviewClock({
  startEpochMs: query.at ? Date.parse(query.at) : Date.now(),
  speed: Number(query.speed ?? 1),
});
const openedUrls = [];
const services = {
  clock,
  location: createScriptedLocation({ status: query.permission }),
  speech: createTimedSpeech(clock),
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
services.feeds.setMode(query.feeds ?? 'online');

const runtime = getAppRuntime(services);
const player = createRoutePlayer(services);
player.playRoute(query.route ?? 'flying');

// The Chromium tests and the screenshot script drive the preview through this.
window.preview = {
  services,
  runtime,
  player,
  seedSeason: options => seedSeason(runtime, options),
};

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { services },
  rootTag: document.getElementById('root'),
});
