import { spawnSync } from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';
import { simulateLaps } from '../../dev/simulator';
import { getExportFormat, writeRecording } from '../../src/formats';
import { corners } from '../../src/track';

const { fixes } = simulateLaps({ seed: 580, lapCount: 2 });
let temporaryDirectory;
let report;

function runReplay(...args) {
  const entryArgs = [
    path.resolve('scripts/run.js'),
    path.resolve('dev/replay/main.js'),
  ];
  return spawnSync(process.execPath, [...entryArgs, ...args], {
    cwd: temporaryDirectory,
    encoding: 'utf8',
  });
}

function writeCsv(fileName, csvFixes) {
  fs.writeFileSync(
    path.join(temporaryDirectory, fileName),
    writeRecording(getExportFormat(fileName), {
      name: 'Test',
      fixes: csvFixes,
    }),
  );
}

beforeAll(() => {
  temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'replay-'));
  writeCsv('laps.csv', fixes);
  writeCsv(
    'elsewhere.csv',
    fixes.map(fix => ({ ...fix, lat: fix.lat - 10 })),
  );
  report = JSON.parse(
    runReplay('laps.csv', '--json', '--export', 'laps.gpx').stdout,
  );
});

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

test('reports the fixes, corners, modes and laps as JSON', () => {
  expect(report).toMatchObject({
    fixes: fixes.length,
    corners: corners.map(({ id, severity }) => ({ id, severity })),
    modes: [{ mode: 'navigation' }, { mode: 'circuit' }],
    laps: [
      { layout: 'full', valid: true },
      { layout: 'full', valid: true },
    ],
  });
});

test('stores at most 16 bytes a fix', () => {
  expect(report.storedBytes / report.fixes).toBeLessThanOrEqual(16);
});

test('section deltas add up to the gap to the best lap', () => {
  const [bestLap, otherLap] = [...report.laps].sort(
    (first, second) => first.timeMs - second.timeMs,
  );

  expect(
    otherLap.againstBest.reduce((sum, { deltaMs }) => sum + deltaMs, 0),
  ).toBe(otherLap.timeMs - bestLap.timeMs);
});

test('an exported session replays to the same lap time', () => {
  const { laps } = JSON.parse(runReplay('laps.gpx', '--json').stdout);

  expect(Math.abs(laps[0].timeMs - report.laps[0].timeMs)).toBeLessThanOrEqual(
    20,
  );
});

test('a file from another circuit gives its fix count and no laps', () => {
  expect(JSON.parse(runReplay('elsewhere.csv', '--json').stdout)).toMatchObject(
    { fixes: fixes.length, calls: [], laps: [] },
  );
});

test('prints a transcript without --json', () => {
  expect(runReplay('laps.csv', '--detail', 'basic').stdout).toMatch(
    /left \d into right \d\n[^]*Lap 2 \(full, valid\)/,
  );
});

test.each([
  [['missing.csv'], /^missing.csv: ENOENT.*\n$/],
  [['laps.csv', '--lead', '9'], /^replay: --lead must be 2 to 8.*\n$/],
])('%j gives one line on stderr and exit code 1', (args, expectedMessage) => {
  expect(runReplay(...args)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(expectedMessage),
  });
});
