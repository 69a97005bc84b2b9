import { replayDrive } from '../../dev/replay/replayDrive';
import {
  RUN_UP_M,
  simulateLaps,
  simulateShortcutLap,
  simulateTouristLaps,
  simulateWrongWayLap,
} from '../../dev/simulator';
import {
  addSpeedSpike,
  addStaleFixes,
  displaceFix,
  removeVelocities,
  replaceFix,
} from '../../dev/simulator/faults';
import { track } from '../../src/track';

const oneLap = simulateLaps({ driftM: 0 });
const finishTimeMs = oneLap.getTimeAt(RUN_UP_M + track.lengthM);
const trueLapTimeMs = finishTimeMs - oneLap.getTimeAt(RUN_UP_M);
const indexAfterFinish = oneLap.fixes.findIndex(fix => fix.t > finishTimeMs);
const trueTopSpeedKmh = Math.max(...oneLap.fixes.map(fix => fix.speedKmh));
const topSpeedIndex = oneLap.fixes.findIndex(
  fix => fix.speedKmh === trueTopSpeedKmh,
);

async function listLaps(fixes) {
  return (await replayDrive(fixes)).laps;
}

function removeFixes(firstIndex, count) {
  return oneLap.fixes.filter(
    (_, index) => index < firstIndex || index >= firstIndex + count,
  );
}

function expectOneAccurateLap(laps, toleranceMs) {
  expect(laps).toMatchObject([{ layout: 'full', valid: true }]);
  expect(Math.abs(laps[0].timeMs - trueLapTimeMs)).toBeLessThanOrEqual(
    toleranceMs,
  );
}

test('spec check 4: a full lap is valid, and timed within 50 ms', async () => {
  expectOneAccurateLap(await listLaps(oneLap.fixes), 50);
});

test('spec check 5: a lap that leaves the circuit halfway is invalid', async () => {
  expect(await listLaps(simulateShortcutLap().fixes)).toMatchObject([
    { valid: false, invalidReason: 'leftCircuit' },
  ]);
});

test('spec check 7: the top speed ignores a spike of 60 km/h', async () => {
  const { topSpeedKmh } = await replayDrive(
    addSpeedSpike(oneLap.fixes, topSpeedIndex - 5),
  );

  expect(topSpeedKmh).toBeCloseTo(trueTopSpeedKmh, 1);
});

test('the sector times add up to the lap time', async () => {
  const [lap] = await listLaps(oneLap.fixes);

  expect(lap.sectorMs).toHaveLength(track.sectorLines.length + 1);
  expect(lap.sectorMs.reduce((sum, timeMs) => sum + timeMs)).toBe(lap.timeMs);
});

test.each([
  [3, null],
  [4, 'signalGap'],
  [90, 'signalGap'],
])(
  'a gap of %i s gives the invalid reason %s',
  async (gapSec, invalidReason) => {
    expect(await listLaps(removeFixes(200, gapSec - 1))).toMatchObject([
      { invalidReason },
    ]);
  },
);

test('a lap still ends when the signal is lost across the line', async () => {
  expect(await listLaps(removeFixes(indexAfterFinish - 12, 14))).toMatchObject([
    { invalidReason: 'signalGap' },
  ]);
});

describe('the lap is unchanged by', () => {
  const beforeFinish = oneLap.fixes[indexAfterFinish - 2];
  const { lat, lon } = oneLap.fixes[indexAfterFinish + 1];

  test.each([
    [
      'a fix displaced past the line',
      replaceFix(oneLap.fixes, indexAfterFinish - 2, { lat, lon }),
    ],
    [
      'a weak fix past the line',
      replaceFix(oneLap.fixes, indexAfterFinish - 2, {
        lat,
        lon,
        accuracyM: 80,
      }),
    ],
    [
      'a fix stamped an hour ahead',
      replaceFix(oneLap.fixes, indexAfterFinish - 2, {
        t: beforeFinish.t + 3600000,
      }),
    ],
    ['a fix stamped in 1970', replaceFix(oneLap.fixes, 200, { t: 0 })],
    ['a fix without a position', replaceFix(oneLap.fixes, 200, { lat: NaN })],
    [
      'a cached first fix',
      [
        { ...oneLap.fixes[300], t: oneLap.fixes[0].t - 3600000 },
        ...oneLap.fixes,
      ],
    ],
    ['repeated and stale fixes', addStaleFixes(oneLap.fixes, 570)],
  ])('%s', async (_, fixes) => {
    expectOneAccurateLap(await listLaps(fixes), 50);
  });
});

test.each([35, 215])(
  'passing 18 m beside the line, towards %i degrees, counts',
  async bearingDeg => {
    const { fixes } = simulateLaps({ speedKmh: 100, driftM: 0 });

    expect(
      await listLaps(fixes.map(fix => displaceFix(fix, 18, bearingDeg))),
    ).toMatchObject([{ valid: true }]);
  },
);

test('a fix displaced 30 m sideways at the line does not lose the lap', async () => {
  const { fixes } = simulateLaps({ speedKmh: 100, driftM: 0 });
  const lineIndex = RUN_UP_M / (100 / 3.6);
  const displacedFix = {
    ...displaceFix(fixes[lineIndex], 30, 215),
    accuracyM: 12,
  };

  expect(
    await listLaps(replaceFix(fixes, lineIndex, displacedFix)),
  ).toMatchObject([{ valid: true }]);
});

test('an outlier after a 3 s gap leaves the lap valid', async () => {
  const fixes = removeFixes(200, 2);

  expectOneAccurateLap(
    await listLaps(replaceFix(fixes, 200, displaceFix(fixes[200], 900, 0))),
    50,
  );
});

test('a route along the centreline at a steady 200 km/h is a valid lap', async () => {
  expect(await listLaps(simulateLaps({ speedKmh: 200 }).fixes)).toMatchObject([
    { valid: true },
  ]);
});

test('five minutes parked on the line add no lap', async () => {
  const stops = [{ atM: RUN_UP_M + track.lengthM, durationSec: 300 }];

  expect(
    await listLaps(simulateLaps({ seed: 571, lapCount: 2, stops }).fixes),
  ).toHaveLength(2);
});

test('driving the wrong way gives no lap', async () => {
  expect(
    await listLaps(
      simulateWrongWayLap({ distanceM: 1.2 * track.lengthM }).fixes,
    ),
  ).toEqual([]);
});

describe('the tourist gate', () => {
  test('two tourist laps give two Bridge-to-Gantry laps and nothing else', async () => {
    const validBtg = { layout: 'btg', valid: true };

    expect(
      await listLaps(simulateTouristLaps({ seed: 572, lapCount: 2 }).fixes),
    ).toMatchObject([validBtg, validBtg]);
  });

  test('a stop there under a red flag keeps the full lap and arms nothing', async () => {
    const stops = [{ atM: RUN_UP_M + 19350, durationSec: 120 }];
    const validFull = { layout: 'full', valid: true };

    expect(
      await listLaps(simulateLaps({ seed: 573, lapCount: 2, stops }).fixes),
    ).toMatchObject([validFull, validFull]);
  });

  test('a driver who joins there and does not stop again completes a full lap', async () => {
    const { fixes } = simulateTouristLaps({
      distanceM: track.lengthM + 2000,
      stops: [{ atM: 0, durationSec: 8 }],
    });

    expect(await listLaps(fixes)).toMatchObject([
      { layout: 'btg' },
      { layout: 'full' },
    ]);
  });
});

describe('totals', () => {
  test('the top speed ignores a fix less accurate than 15 m', async () => {
    const fixes = replaceFix(oneLap.fixes, topSpeedIndex - 2, {
      speedKmh: trueTopSpeedKmh + 20,
      accuracyM: 16,
    });

    expect((await replayDrive(fixes)).topSpeedKmh).toBeCloseTo(
      trueTopSpeedKmh,
      1,
    );
  });

  test.each([
    ['missing', removeVelocities],
    [
      'always 0',
      fixes => fixes.map(fix => ({ ...fix, speedKmh: 0, headingDeg: 0 })),
    ],
  ])(
    'the top speed is derived within 5 km/h when speeds are %s',
    async (_, alterFixes) => {
      const { topSpeedKmh } = await replayDrive(
        alterFixes(simulateLaps({ seed: 574 }).fixes),
      );

      expect(Math.abs(topSpeedKmh - trueTopSpeedKmh)).toBeLessThan(5);
    },
  );

  test('the distance is right to 1% with half an hour parked', async () => {
    const drive = simulateLaps({
      seed: 575,
      stops: [{ atM: 5000, durationSec: 1800 }],
    });

    const { distanceM } = await replayDrive(drive.fixes);

    expect(Math.abs(distanceM / drive.distanceM - 1)).toBeLessThan(0.01);
  });
});
