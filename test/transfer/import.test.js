import { simulateLaps, simulateRemoteDrive } from '../../dev/simulator';
import { MAX_FILE_SIZE_BYTES, writeRecording } from '../../src/formats';
import {
  deliverFixes,
  failWrites,
  getJobState,
  importIntoEmptyApp,
  importText,
  LAP_CSV,
  LAP_FIXES,
  launchRuntime,
  listSessions,
  recordSession,
  runOnJobState,
  shiftFixes,
} from './support';

const LAP_GPX = writeRecording('gpx', { name: 'Track day', fixes: LAP_FIXES });
const PARTIAL_LAP_CSV = writeRecording('csv', {
  fixes: LAP_FIXES.slice(0, 100),
});
const UNDATED_CSV = writeRecording('csv', {
  fixes: shiftFixes(LAP_FIXES, -LAP_FIXES[0].t),
});
const MIDNIGHT_FIXES = shiftFixes(
  LAP_FIXES,
  Date.UTC(2026, 5, 14, 23, 55) - LAP_FIXES[0].t,
);

let recordedSession;
let runtime;

function listStoredKeys() {
  return [...runtime.services.keyValueStore.values.keys()].filter(key =>
    /^(session|lap|fixes):/.test(key),
  );
}

beforeAll(async () => {
  recordedSession = await recordSession(await launchRuntime(), LAP_FIXES);
});

beforeEach(async () => {
  runtime = await launchRuntime();
});

test.each([
  ['a clean CSV', LAP_CSV],
  [
    "a German spreadsheet's CSV",
    `\ufeff${LAP_CSV.replaceAll(',', ';').replaceAll('.', ',').replaceAll('\n', '\r\n')}`,
  ],
  ['a CSV in upper case', LAP_CSV.toUpperCase()],
  ['a CSV with a title above the header', `My laps, June\n\n${LAP_CSV}`],
  ['a CSV with blank rows', LAP_CSV.replaceAll('\n', '\n\n,,,,,\n')],
  [
    'a GPX with several segments',
    LAP_GPX.replaceAll('</trkpt>', '</trkpt></trkseg><trkseg>'),
  ],
  [
    'a VBO that passes midnight',
    writeRecording('vbo', { fixes: MIDNIGHT_FIXES }),
  ],
])('%s gives the lap time of the live recording', async (_, text) => {
  const { laps } = await importIntoEmptyApp(text);
  expect(laps).toMatchObject([
    { valid: true, timeMs: recordedSession.laps[0].timeMs },
  ]);
});

test('a file without speed or accuracy gives a lap and a top speed', async () => {
  const rows = LAP_FIXES.map(({ t, lat, lon }) => [t, lat, lon]);
  const session = await importIntoEmptyApp(['t,lat,lon', ...rows].join('\n'));
  expect(session.laps).toMatchObject([{ valid: true }]);
  expect(
    Math.abs(session.topSpeedKmh - recordedSession.topSpeedKmh),
  ).toBeLessThan(8);
});

test.each([
  ['its content', LAP_GPX, 'Track day'],
  ['its file name otherwise', LAP_CSV, 'Sunday'],
])('a session is named after %s', async (_, text, expectedName) => {
  expect((await importIntoEmptyApp(text, 'Sunday.txt')).name).toBe(
    expectedName,
  );
});

test('an imported session survives a relaunch', async () => {
  await importText(runtime, LAP_CSV);
  const relaunched = await launchRuntime({
    keyValueStore: runtime.services.keyValueStore,
  });
  expect(listSessions(relaunched)).toEqual([listSessions(runtime)[0]]);
});

test('an import is silent', async () => {
  const speak = jest.spyOn(runtime.services.speech, 'speak');
  await importText(runtime, LAP_CSV);
  expect(speak).not.toHaveBeenCalled();
});

test('a file without a date ends at the time of the import', async () => {
  await importText(runtime, UNDATED_CSV);
  expect(Date.parse(listSessions(runtime)[0].endedAt)).toBe(
    runtime.services.clock.getEpochMs(),
  );
});

describe('a second import', () => {
  test.each([
    ['the same file', LAP_CSV, LAP_CSV],
    ['the same drive in another format', LAP_CSV, LAP_GPX],
    ['the same drive without a lap', PARTIAL_LAP_CSV, PARTIAL_LAP_CSV],
    ['the same drive without a date', UNDATED_CSV, UNDATED_CSV],
  ])('recognises %s', async (_, firstText, secondText) => {
    await importText(runtime, firstText);
    await runtime.services.clock.advance(3600000);
    const { result } = await importText(runtime, secondText);
    expect(result.isDuplicate).toBe(true);
    expect(listSessions(runtime)).toMatchObject([{ id: result.sessionId }]);
  });

  test.each([
    [
      "another car's drive with the same start time",
      simulateLaps({ seed: 3, lapTimeSec: 601 }).fixes,
    ],
    ['an equally fast lap on another day', shiftFixes(LAP_FIXES, 86400000)],
  ])('adds %s', async (_, fixes) => {
    await importText(runtime, LAP_CSV);
    await importText(runtime, writeRecording('csv', { fixes }));
    expect(listSessions(runtime)).toHaveLength(2);
  });
});

describe('nothing is stored', () => {
  test.each([
    ['otherCircuit', writeRecording('csv', simulateRemoteDrive())],
    ['tooFewFixes', writeRecording('csv', { fixes: [LAP_FIXES[0]] })],
    ['invalidNumber', `${LAP_CSV}1,north,east`],
    ['fileUnreadable', undefined],
  ])('after the error %s', async (code, text) => {
    const { error } = await importText(runtime, text);
    expect(error.code).toBe(code);
    expect(listStoredKeys()).toEqual([]);
  });

  test.each([
    ['reading', 10],
    ['timing', 60],
  ])('after a cancel during %s', async (_, percent) => {
    runOnJobState(
      runtime,
      state => state.percent >= percent,
      runtime.transfer.cancelJob,
    );
    const { status } = await importText(runtime, LAP_GPX);
    expect(status).toBe('idle');
    expect(listStoredKeys()).toEqual([]);
  });

  test('after a failed write', async () => {
    failWrites(runtime, 'lap:');
    const { error } = await importText(runtime, LAP_CSV);
    expect(error.code).toBe('notSaved');
    expect(listStoredKeys()).toEqual([]);
  });

  test('after all data is deleted during the import', async () => {
    runOnJobState(runtime, state => state.percent >= 60, runtime.deleteAllData);
    await importText(runtime, LAP_CSV);
    expect(listStoredKeys()).toEqual([]);
  });
});

test('a file past the size limit is refused without being read', async () => {
  runtime.services.files.setNextFile({
    name: 'video.mp4',
    sizeBytes: MAX_FILE_SIZE_BYTES + 1,
  });
  await runtime.transfer.importRecording();
  expect(getJobState(runtime).error.message).toContain('larger than 100 MB');
});

test('a cancelled picker is not an error', async () => {
  await runtime.transfer.importRecording();
  expect(getJobState(runtime).status).toBe('idle');
});

describe('on the circuit', () => {
  const startDriving = () => deliverFixes(runtime, LAP_FIXES.slice(100, 110));

  test.each([
    'importRecording',
    'exportRecording',
    'shareLapCard',
    'createBackup',
    'restoreBackup',
  ])('%s is refused while driving', async action => {
    startDriving();
    await runtime.transfer[action]({ session: recordedSession, format: 'gpx' });
    expect(getJobState(runtime).error.code).toBe('driving');
  });

  test('a running import stops when the car sets off', async () => {
    runOnJobState(runtime, state => state.percent >= 40, startDriving);
    expect((await importText(runtime, LAP_CSV)).error.code).toBe('driving');
  });

  test('a parked car can import', async () => {
    const parkedFixes = LAP_FIXES.slice(100, 110).map(({ t }) => ({
      ...LAP_FIXES[100],
      t,
      speedKmh: 0,
    }));
    deliverFixes(runtime, parkedFixes);
    expect(runtime.drive.store.getState().mode).toBe('circuit');
    expect((await importText(runtime, LAP_CSV)).status).toBe('done');
  });
});
