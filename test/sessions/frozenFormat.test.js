import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { getAppRuntime } from '../../src/controllers/appRuntime';
import format1Values from '../fixtures/storageFormat1.json';
import { createTestServices } from '../support/testServices';

// The sample stands for data on users' phones. Never regenerate it.
const TOURIST_SESSION_ID = 'mqdhurk0';

let runtime;

beforeAll(async () => {
  const keyValueStore = createMemoryStore(
    new Map(Object.entries(format1Values)),
  );
  runtime = getAppRuntime(createTestServices({ keyValueStore }));
  await runtime.loaded;
});

afterAll(() => runtime.dispose());

test('format 1 settings open', () => {
  expect(runtime.settings.store.getState()).toMatchObject({
    units: 'imperial',
    language: 'de',
    voiceOn: false,
    volumeBoost: true,
    leadSec: 6,
    leadInMs: 500,
    detail: 'basic',
    racingLineDefault: false,
    orientation: 'north',
    keepAwake: false,
    lapTimes: 'hidden',
    baseMapConsent: false,
    hasSeenPermissionStep: true,
    disclaimerAcceptedAt: '2026-06-14T08:00:00.000Z',
    disclaimerVersion: 1,
  });
});

test('format 1 own notes and quiz progress open', () => {
  expect(runtime.learn.store.getState()).toMatchObject({
    ownNotes: { aremberg: { severity: 2 }, karussell: { caution: null } },
    quizProgress: { karussell: { streak: 2, correctCount: 3 } },
  });
});

test('format 1 sessions open: a killed one and an ended one', () => {
  expect(runtime.sessions.store.getState().sessions).toMatchObject([
    {
      name: 'Morning session',
      state: 'ended',
      startedAt: '2026-06-14T10:00:00.000Z',
      endedAt: '2026-06-14T10:10:29.000Z',
      topSpeedKmh: 212.95,
      distanceM: 21574,
      laps: [
        {
          layout: 'full',
          timeMs: 599783,
          sectorMs: [119333, 142478, 106084, 123490, 108398],
          valid: true,
        },
      ],
    },
    {
      name: 'Grüne Hölle',
      state: 'ended',
      startedAt: '2026-06-14T08:00:00.000Z',
      endedAt: '2026-06-14T08:11:30.000Z',
      topSpeedKmh: 193.72,
      distanceM: 20626,
      laps: [
        {
          layout: 'btg',
          timeMs: 625500,
          sectorMs: [159539, 156790, 116566, 136002, 56603],
          valid: true,
        },
      ],
    },
  ]);
});

test('format 1 fixes open', async () => {
  const fixes = await runtime.sessions.loadSessionFixes(TOURIST_SESSION_ID);

  expect(fixes).toHaveLength(691);
  expect(fixes[600]).toEqual({
    t: 1781424600000,
    lat: 50.358168,
    lon: 6.985963,
    speedKmh: 97.7,
    accuracyM: 4,
    distM: 16618,
  });
});
