import AsyncStorage from '@react-native-async-storage/async-storage';
import { SvgTrackMap } from '../components/map/SvgTrackMap';
import { createBackgroundService } from './background';
import { systemClock } from './clock';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { locale } from './locale';
import { createLocationService } from './location/locationService';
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
    map: { CircuitMap: SvgTrackMap, BaseMap: null, hasMapKey },
    keepAwake,
    haptics,
    links,
    locale,
  };
}
