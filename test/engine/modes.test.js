import { replayDrive } from '../../dev/replay/replayDrive';
import {
  simulateDrive,
  simulateLaps,
  simulatePath,
  simulateRemoteDrive,
  simulateRoad,
  simulateWrongWayLap,
} from '../../dev/simulator';
import { auditCalls } from '../../dev/simulator/callAudit';
import {
  displaceFix,
  removeVelocities,
  replaceFix,
} from '../../dev/simulator/faults';
import { corners, getPointAt, toLocalPoint, track } from '../../src/track';

const publicRoads = track.roads.filter(road =>
  ['road', 'gp'].includes(road.kind),
);
const aremberg = corners.find(corner => corner.id === 'aremberg');

async function listModes(fixes) {
  const { modes } = await replayDrive(fixes);
  return modes.map(({ mode }) => mode);
}

function simulateParking() {
  const stops = [{ atM: 0, durationSec: 300 }];
  return simulateDrive({
    seed: 530,
    startDistM: aremberg.entryDistM - 15,
    distanceM: 5,
    stops,
  }).fixes.slice(0, 300);
}

test('spec check 6: 2 km away, the mode is navigation and nothing is spoken', async () => {
  const { modes, utterances } = await replayDrive(simulateRemoteDrive().fixes);

  expect(modes).toMatchObject([{ mode: 'navigation' }]);
  expect(utterances).toEqual([]);
});

test.each(publicRoads)(
  'nothing is spoken on $name, in either direction, from any start',
  async road => {
    const utterances = [];
    for (let seed = 540; seed < 560; seed++) {
      const { fixes } = simulateRoad({
        road,
        seed,
        reversed: seed % 2 === 0,
        startFraction: (seed - 540) / 22,
        speedKmh: 50,
      });
      utterances.push(...(await replayDrive(fixes)).utterances);
    }

    expect(utterances).toEqual([]);
  },
);

describe('nothing is spoken', () => {
  test.each([
    [
      'the wrong way round',
      () => simulateWrongWayLap({ seed: 531, driftM: 6 }).fixes,
    ],
    [
      'the wrong way round without headings',
      () => removeVelocities(simulateWrongWayLap({ seed: 532 }).fixes),
    ],
    ['while parked before a corner', simulateParking],
    ['while parked without speeds', () => removeVelocities(simulateParking())],
    [
      'while parked with one corrupt speed',
      () => replaceFix(simulateParking(), 100, { speedKmh: 35 }),
    ],
  ])('%s', async (_, createFixes) => {
    const { utterances } = await replayDrive(createFixes());

    expect(utterances).toEqual([]);
  });
});

test('a lap with 6 m of drift stays in circuit mode beside every road', async () => {
  expect(await listModes(simulateLaps({ seed: 533, driftM: 6 }).fixes)).toEqual(
    ['navigation', 'circuit'],
  );
});

test('following the B258 after the circuit returns to navigation mode', async () => {
  const roadPoints = track.roads[0].points
    .slice(4, 7)
    .reverse()
    .map(toLocalPoint);
  const { fixes } = simulatePath({
    points: [getPointAt(18200), getPointAt(18600), ...roadPoints],
  });

  expect(await listModes(fixes)).toEqual([
    'navigation',
    'circuit',
    'navigation',
  ]);
});

test.each([
  [50, ['navigation', 'circuit']],
  [70, ['navigation']],
])(
  '%i m beside the circuit, away from roads, the modes are %j',
  async (offsetM, expectedModes) => {
    const { fixes } = simulateDrive({
      speedKmh: 60,
      driftM: 0,
      startDistM: 10100,
      distanceM: 300,
    });

    expect(
      await listModes(
        fixes.map(fix => displaceFix(fix, offsetM, fix.headingDeg + 90)),
      ),
    ).toEqual(expectedModes);
  },
);

describe('when the signal is lost at speed', () => {
  const drive = simulateDrive({ seed: 534, startDistM: 3000, distanceM: 4000 });
  const fixes = drive.fixes.filter((_, index) => index < 30 || index >= 50);

  test('the voice says so once', async () => {
    const { utterances } = await replayDrive(fixes);

    expect(utterances.filter(({ text }) => text === 'GPS lost')).toHaveLength(
      1,
    );
  });

  test('the mode becomes navigation after 5 s', async () => {
    const { modes } = await replayDrive(fixes);

    expect(modes[2]).toEqual({ t: fixes[29].t + 5001, mode: 'navigation' });
  });

  test('no corner is called late or twice after it returns', async () => {
    const { calls } = await replayDrive(fixes);

    expect(calls.at(-1).dueAt).toBeGreaterThan(fixes[30].t);
    expect(auditCalls(drive, calls, 4).faults).toMatchObject({
      late: [],
      doubled: [],
    });
  });
});

test('fixes too weak to match count as a lost signal', async () => {
  const { fixes } = simulateDrive({ startDistM: 3000, distanceM: 2000 });

  const { utterances } = await replayDrive(
    fixes.map((fix, index) => (index < 20 ? fix : { ...fix, accuracyM: 200 })),
  );

  expect(utterances.at(-1).text).toBe('GPS lost');
});

test('corners are still called through a stretch of weak fixes', async () => {
  const drive = simulateDrive({
    seed: 535,
    driftM: 6,
    startDistM: 3000,
    distanceM: 3000,
  });

  const { calls } = await replayDrive(
    drive.fixes.map((fix, index) =>
      index < 10 ? fix : { ...fix, accuracyM: 40 },
    ),
  );

  expect(auditCalls(drive, calls, 4).faults).toMatchObject({
    missed: [],
    late: [],
  });
});
