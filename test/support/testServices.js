import { createFixtureFeeds } from '../../dev/standIns/fixtureFeeds';
import { DEFAULT_START_TIME_MS } from '../../dev/simulator/receiver';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createScriptedBackground } from '../../dev/standIns/scriptedBackground';
import { createScriptedLocation } from '../../dev/standIns/scriptedLocation';
import { createVirtualClock } from '../../dev/standIns/virtualClock';
import { PlainViewMap } from '../standIns/PlainViewMap';
import { createRecordingShare } from '../standIns/recordingShare';
import { createRecordingSpeech } from '../standIns/recordingSpeech';
import { createScriptedFiles } from '../standIns/scriptedFiles';

export function createTestServices(overrides = {}) {
  const clock =
    overrides.clock ??
    createVirtualClock({ startEpochMs: DEFAULT_START_TIME_MS });
  return {
    clock,
    location: createScriptedLocation({ status: 'granted' }),
    speech: createRecordingSpeech(),
    background: createScriptedBackground(),
    keyValueStore: createMemoryStore(),
    feeds: createFixtureFeeds({ clock }),
    map: { CircuitMap: PlainViewMap, BaseMap: null },
    share: createRecordingShare(),
    files: createScriptedFiles(),
    keepAwake: { setEnabled: jest.fn() },
    haptics: { playTick: jest.fn() },
    links: { openUrl: jest.fn(async () => {}) },
    locale: { getLanguageTags: () => ['en-GB'] },
    ...overrides,
  };
}
