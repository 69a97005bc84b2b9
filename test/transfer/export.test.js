import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { simulateLaps, simulateTouristLaps } from '../../dev/simulator';
import {
  EXPORT_FORMATS,
  getExportFormat,
  readRecording,
  writeRecording,
} from '../../src/formats';
import { createFileName } from '../../src/formats/fileNames';
import { APP_CSV, HOSTILE_NAME, START_TIME_MS } from './sampleFiles';
import {
  getJobState,
  importIntoEmptyApp,
  importText,
  LAP_FIXES,
  launchRuntime,
  recordSession,
} from './support';

const ROUND_TRIP_TOLERANCE_MS = 20;

async function exportFile(runtime, request) {
  await runtime.transfer.exportRecording(request);
  return runtime.services.share.sharedFiles.pop();
}

function expectSameLaps(laps, expectedLaps) {
  expect(laps).toMatchObject(
    expectedLaps.map(({ layout }) => ({ layout, valid: true })),
  );
  laps.forEach((lap, index) => {
    expect(
      Math.abs(lap.timeMs - expectedLaps[index].timeMs),
    ).toBeLessThanOrEqual(ROUND_TRIP_TOLERANCE_MS);
  });
}

describe.each([
  ['flying laps', simulateLaps],
  ['tourist laps', simulateTouristLaps],
])('a recorded session of %s', (_, simulateRoute) => {
  let runtime;
  let session;

  beforeAll(async () => {
    const { fixes } = simulateRoute({ seed: 2, lapCount: 2 });
    // A phone's fix times are not multiples of VBO's 10 ms.
    const unevenFixes = fixes.map((fix, index) => ({
      ...fix,
      t: fix.t + ((index * 7) % 10),
    }));
    runtime = await launchRuntime();
    session = await recordSession(runtime, unevenFixes);
  });

  test.each(EXPORT_FORMATS)('keeps its lap times through %s', async format => {
    const { text } = await exportFile(runtime, { session, format });
    const { laps } = await importIntoEmptyApp(text);
    expect(laps).toHaveLength(2);
    expectSameLaps(laps, session.laps);
  });

  test.each(EXPORT_FORMATS)(
    'exports each lap as a %s that is timed again',
    async format => {
      for (const lap of session.laps) {
        const { text } = await exportFile(runtime, { session, lap, format });
        expectSameLaps((await importIntoEmptyApp(text)).laps, [lap]);
      }
    },
  );

  test.each(EXPORT_FORMATS)(
    'is recognised in its own %s export',
    async format => {
      const { text } = await exportFile(runtime, {
        session,
        lap: session.laps[1],
        format,
      });
      const { result } = await importText(runtime, text);
      expect(result).toMatchObject({
        sessionId: session.id,
        isDuplicate: true,
      });
    },
  );
});

describe('the writers', () => {
  const { fixes } = readRecording(APP_CSV);
  const recording = { name: HOSTILE_NAME, fixes };

  test('write well-formed GPX for a name with markup', () => {
    expect(XMLValidator.validate(writeRecording('gpx', recording))).toBe(true);
  });

  test.each(['gpx', 'vbo'])('keep a name with markup as text in %s', format => {
    expect(readRecording(writeRecording(format, recording)).name).toBe(
      HOSTILE_NAME,
    );
  });

  test('write only the replay columns and numbers to CSV', () => {
    expect(writeRecording('csv', recording).split('\n')).toEqual([
      't,lat,lon,speedKmh,accuracyM,headingDeg',
      '1781429400250,50.35000000,6.95000000,144,4.5,90.5',
      '1781429401250,50.35010000,6.95050000,180,4.5,91',
      '',
    ]);
  });

  test("write the GPX speed in m/s in Garmin's extension", () => {
    const { gpx } = new XMLParser().parse(writeRecording('gpx', recording));
    expect(
      gpx.trk.trkseg.trkpt[0].extensions['gpxtpx:TrackPointExtension'],
    ).toEqual({
      'gpxtpx:speed': 40,
      'gpxtpx:course': 90.5,
    });
  });

  test('write VBO positions in minutes, with west positive', () => {
    expect(writeRecording('vbo', recording)).toContain(
      '[data]\r\n008 093000.25 +03021.000000 -00417.000000 144.000 090.50 004.50\r\n',
    );
  });

  test('derive a missing heading from the positions', () => {
    const westboundFixes = [
      { t: 0, lat: 50, lon: 7 },
      { t: 1000, lat: 50, lon: 6.999 },
    ];
    const text = writeRecording('csv', { fixes: westboundFixes });
    expect(readRecording(text).fixes.map(fix => fix.headingDeg)).toEqual([
      270, 270,
    ]);
  });
});

describe('file names', () => {
  const localNoonMs = new Date(2026, 5, 14, 12).getTime();

  test.each([
    [HOSTILE_NAME, '2026-06-14 1 1 b.gpx'],
    ['Grüne Hölle', '2026-06-14 Grüne Hölle.gpx'],
    ['../🏁', '2026-06-14.gpx'],
  ])('turn the title %s into %s', (title, expectedName) => {
    expect(createFileName(localNoonMs, title, 'gpx')).toBe(expectedName);
  });

  test('stay below 255 bytes', () => {
    expect(
      Buffer.byteLength(createFileName(START_TIME_MS, '北'.repeat(200), 'gpx')),
    ).toBeLessThan(255);
  });

  test('select the format by extension, in any case', () => {
    expect(getExportFormat('out/Laps.VBO')).toBe('vbo');
  });

  test('are refused with another extension', () => {
    expect(() => getExportFormat('laps.kml')).toThrow(
      'must end in .gpx, .csv or .vbo',
    );
  });
});

test('a session without fixes reports that there is nothing to export', async () => {
  const runtime = await launchRuntime();
  await exportFile(runtime, {
    session: await recordSession(runtime, []),
    format: 'gpx',
  });
  expect(getJobState(runtime).error.code).toBe('nothingToExport');
});

test('a failed share sheet is reported', async () => {
  const runtime = await launchRuntime();
  const session = await recordSession(runtime, LAP_FIXES.slice(0, 20));
  runtime.services.share.setOutcome('failed');
  await exportFile(runtime, { session, format: 'gpx' });
  expect(getJobState(runtime).error.code).toBe('shareFailed');
});
