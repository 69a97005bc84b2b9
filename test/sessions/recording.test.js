import { replayDrive } from '../../dev/replay/replayDrive';
import {
  simulateDrive,
  simulateLaps,
  simulateTouristLaps,
} from '../../dev/simulator';
import { track } from '../../src/track';
import { launchSessions } from './support/launchSessions';
import {
  createDriveEvents,
  createScriptedDrive,
  filterFixesInLap,
  listFixes,
} from './support/scriptedDrive';

const ANDROID_READ_LIMIT_BYTES = 2e6;
const { fixes: lapFixes } = simulateLaps();

function listTimes(fixes) {
  return fixes.map(fix => fix.t);
}

function countStoredBytes({ values }) {
  return Buffer.byteLength([...values].flat().join(''));
}

test.each([
  ['a flying lap', lapFixes],
  ['a tourist lap', simulateTouristLaps().fixes],
])('%s takes at most 10 bytes a fix in all', async (_, fixes) => {
  const app = await launchSessions();

  await app.recordSession(fixes);

  expect(
    countStoredBytes(app.keyValueStore) / fixes.length,
  ).toBeLessThanOrEqual(10);
});

test('a finished lap opens from one key', async () => {
  const app = await launchSessions();
  const session = await app.recordSession(lapFixes);
  app.keyValueStore.readKeys = [];

  await app.sessions.loadLapFixes(session.laps[0].id);

  expect(app.keyValueStore.readKeys).toEqual([`lap:${session.id}:1`]);
});

test.each([
  ['full', simulateLaps],
  ['btg', simulateTouristLaps],
])(
  'the stored fixes of a %s lap give its time again',
  async (layout, simulate) => {
    const app = await launchSessions();
    const { laps } = await app.recordSession(simulate({ lapCount: 2 }).fixes);

    const replay = await replayDrive(
      await app.sessions.loadLapFixes(laps[1].id),
    );

    expect(replay.laps).toMatchObject([{ layout, valid: true }]);
    expect(Math.abs(replay.laps[0].timeMs - laps[1].timeMs)).toBeLessThan(10);
  },
);

test('a session keeps each fix once, also where two laps overlap', async () => {
  const { fixes } = simulateTouristLaps({
    distanceM: track.lengthM + 2500,
    stops: [{ atM: 0, durationSec: 8 }],
  });
  const app = await launchSessions();

  const session = await app.recordSession(fixes);

  expect(session.laps.map(lap => lap.layout)).toEqual(['btg', 'full']);
  expect(listTimes(await app.sessions.loadSessionFixes(session.id))).toEqual(
    listTimes(fixes),
  );
});

test('a clock step back just before a lap leaves its fixes in time order', async () => {
  const events = createDriveEvents([
    { fixCount: 20, layout: 'full' },
    { fixCount: 20, layout: 'full' },
  ]);
  const drive = createScriptedDrive();
  const app = await launchSessions({ drive });
  await app.sessions.startSession();
  [...events.slice(0, 10), ...events].forEach(drive.emitEvent);

  const storedFixes = await app.sessions.loadLapFixes(
    app.listSessions()[0].laps[0].id,
  );

  expect(listTimes(storedFixes)).toEqual(listTimes(listFixes(events)));
});

test('no write grows with the lap in progress', async () => {
  const { fixes } = simulateLaps({ rateHz: 5 });
  const app = await launchSessions();
  const valueLengths = [];
  app.keyValueStore.onWrite = ({ value }) => valueLengths.push(value.length);

  await app.sessions.startSession();
  await app.playFixes(fixes.slice(0, 2500));

  expect(Math.max(...valueLengths)).toBeLessThan(4200);
});

test('three hours parked store and open', async () => {
  const { fixes } = simulateDrive({
    distanceM: 100,
    stops: [{ atM: 50, durationSec: 3 * 3600 }],
  });
  const app = await launchSessions();
  const session = await app.recordSession(fixes);

  const { sessions } = await app.relaunch();

  expect(await sessions.loadSessionFixes(session.id)).toHaveLength(
    fixes.length,
  );
});

test.each([
  [
    'a 94-minute red-flag lap',
    { stops: [{ atM: 9000, durationSec: 84 * 60 }] },
  ],
  ['a 25 Hz lap', { rateHz: 25 }],
])('%s stores and opens', async (_, options) => {
  const { fixes } = simulateLaps(options);
  const app = await launchSessions();
  const [lap] = (await app.recordSession(fixes)).laps;

  const { sessions } = await app.relaunch();

  const storedFixes = await sessions.loadLapFixes(lap.id);
  expect(listTimes(filterFixesInLap(storedFixes, lap))).toEqual(
    listTimes(filterFixesInLap(fixes, lap)),
  );
});

test('a lap too large for one value is stored in readable parts', async () => {
  const events = createDriveEvents([
    { fixCount: 2, layout: 'full' },
    { fixCount: 100000, layout: 'full' },
  ]);
  const drive = createScriptedDrive();
  const app = await launchSessions({ drive });
  await app.sessions.startSession();
  events.forEach(drive.emitEvent);
  await app.sessions.endSession();

  const storedFixes = await app.sessions.loadLapFixes(
    app.listSessions()[0].laps[0].id,
  );

  const valueLengths = [...app.keyValueStore.values.values()].map(
    value => value.length,
  );
  expect(countStoredBytes(app.keyValueStore)).toBeGreaterThan(
    ANDROID_READ_LIMIT_BYTES,
  );
  expect(Math.max(...valueLengths)).toBeLessThan(ANDROID_READ_LIMIT_BYTES);
  expect(listTimes(storedFixes)).toEqual(listTimes(listFixes(events)));
});

test('a fix within a lap does not change the store state', async () => {
  const app = await launchSessions();
  await app.sessions.startSession();
  await app.playFixes(lapFixes.slice(0, 100));
  const listener = jest.fn();
  app.sessions.store.subscribe(listener);

  await app.playFixes(lapFixes.slice(100, 500));

  expect(listener).not.toHaveBeenCalled();
});
