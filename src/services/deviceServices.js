import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBackgroundService } from './background';
import { systemClock } from './clock';
import { createFeeds } from './feeds';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { locale } from './locale';
import { createLocationService } from './location/locationService';
import { createMapService } from './map';
import { share } from './share';
import { createSpeechService } from './speech/speechService';

export function createDeviceServices({ hasMapKey }) {
  const clock = systemClock;
  const keyValueStore = AsyncStorage;
  return {
    clock,
    keyValueStore,
    location: createLocationService({ clock, keyValueStore }),
    speech: createSpeechService({ clock }),
    background: createBackgroundService(),
    feeds: createFeeds({ clock }),
    map: createMapService({ hasMapKey }),
    share,
    files,
    keepAwake,
    haptics,
    links,
    locale,
  };
}
