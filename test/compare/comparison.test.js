import { createReplay } from '../../dev/replay/replayDrive';
import {
  simulateLaps,
  simulateShortcutLap,
  simulateTouristLaps,
} from '../../dev/simulator';
import {
  addCorruptSpeeds,
  addDropouts,
  addPositionOutliers,
  removeVelocities,
} from '../../dev/simulator/faults';
import {
  compareSections,
  createDeltaTracker,
  createLapProfile,
  findLargestLosses,
  findOptimalLap,
  getMinSpeed,
  getSpeedAt,
  listSectionDeltas,
} from '../../src/engine/comparison';
import { simulateSlowCorner, SLOW_SPEED_KMH } from './support/simulatedLaps';

async function recordLaps(rawFixes) {
  const { drive, play } = createReplay(rawFixes, {
    voiceOn: false,
    hasTimers: false,
  });
  const fixes = [];
  drive.subscribeToEvents(
    event => event.type === 'fix' && fixes.push(event.fix),
  );
  drive.startTiming();
  const { laps } = await play();
  return laps.map(lap => ({
    lap,
    fixes,
    profile: createLapProfile(lap, fixes),
  }));
}

function sumDeltas(deltas) {
  return deltas.reduce((sumMs, { deltaMs }) => sumMs + deltaMs, 0);
}

async function measureErrors({ fixes, trueLossMs }, sectionName) {
  const [reference, slowLap] = await recordLaps(fixes);
  const deltas = listSectionDeltas(slowLap, reference);
  const loss = deltas.find(({ section }) => section === sectionName);
  const others = deltas.filter(delta => delta !== loss);
  return {
    lossErrorMs: Math.abs(loss.deltaMs - trueLossMs),
    largestOtherMs: Math.max(...others.map(({ deltaMs }) => Math.abs(deltaMs))),
  };
}

describe('two noisy laps that differ at one corner', () => {
  test.each([
    ['Aremberg', 'aremberg', { seed: 11 }],
    ['Adenauer Forst', 'adenauer-forst', { seed: 12, lapTimeSec: 780 }],
    ['Wehrseifen', 'wehrseifen', { seed: 13 }],
    ['Bergwerk', 'bergwerk', { seed: 14 }],
    ['Karussell', 'karussell', { seed: 15, rateHz: 5 }],
  ])(
    'show the loss in %s and nowhere else',
    async (name, cornerId, options) => {
      const errors = await measureErrors(
        simulateSlowCorner(cornerId, options),
        name,
      );
      expect(errors.lossErrorMs).toBeLessThan(300);
      expect(errors.largestOtherMs).toBeLessThan(500);
    },
  );

  test.each([
    ['dropouts', addDropouts],
    ['corrupt speeds', addCorruptSpeeds],
    ['position outliers', addPositionOutliers],
    ['no reported speed', removeVelocities],
  ])('show the same loss with %s', async (_, addFault) => {
    const { fixes, trueLossMs } = simulateSlowCorner('karussell', { seed: 21 });
    const errors = await measureErrors(
      { fixes: addFault(fixes, 21), trueLossMs },
      'Karussell',
    );
    expect(errors.lossErrorMs).toBeLessThan(300);
    expect(errors.largestOtherMs).toBeLessThan(500);
  });
});

describe('a lap that is slow at Bergwerk', () => {
  let reference;
  let slowLap;

  beforeAll(async () => {
    [reference, slowLap] = await recordLaps(
      simulateSlowCorner('bergwerk', { seed: 31 }).fixes,
    );
  });

  test('has section deltas that sum to the difference in lap time', () => {
    expect(sumDeltas(listSectionDeltas(slowLap, reference))).toBe(
      slowLap.lap.timeMs - reference.lap.timeMs,
    );
  });

  test('has no delta against itself', () => {
    expect(
      listSectionDeltas(slowLap, slowLap).map(({ deltaMs }) => deltaMs),
    ).toEqual(Array(42).fill(0));
  });

  test('has the slow minimum speed in its largest loss', () => {
    const [{ speeds, referenceSpeeds }] = findLargestLosses(
      slowLap.profile,
      reference.profile,
    );
    expect(speeds.minKmh).toBeCloseTo(SLOW_SPEED_KMH, -1);
    expect(referenceSpeeds.minKmh).toBeGreaterThan(60);
  });

  test('has the entry speed of the reference in its largest loss', () => {
    const [{ speeds, referenceSpeeds }] = findLargestLosses(
      slowLap.profile,
      reference.profile,
    );
    expect(speeds.entryKmh).toBeGreaterThan(100);
    expect(speeds.entryKmh).toBeCloseTo(referenceSpeeds.entryKmh, -1);
  });

  test('has a live delta within 0.1 s of the result at its last fix', () => {
    const { lap, fixes } = slowLap;
    const deltasMs = fixes
      .filter(fix => fix.t < lap.startedAtMs + lap.timeMs)
      .map(createDeltaTracker(lap, reference.profile));
    expect(
      Math.abs(deltasMs.at(-1) - (lap.timeMs - reference.lap.timeMs)),
    ).toBeLessThan(100);
  });

  test('follows the positions when every speed is in the wrong unit', () => {
    const fixes = slowLap.fixes.map(fix => ({
      ...fix,
      speedKmh: fix.speedKmh / 1.609,
    }));
    const deltas = listSectionDeltas({ ...slowLap, fixes }, slowLap);
    expect(
      Math.max(...deltas.map(({ deltaMs }) => Math.abs(deltaMs))),
    ).toBeLessThan(1500);
  });

  test('has no profile without fixes', () => {
    expect(createLapProfile(slowLap.lap, [])).toBeNull();
  });
});

describe('interrupted laps', () => {
  let reference;

  beforeAll(async () => {
    [reference] = await recordLaps(simulateLaps({ seed: 41 }).fixes);
  });

  test('a stop counts in the section where it happened', async () => {
    const stops = [{ atM: 19000, durationSec: 120 }];
    const [stoppedLap] = await recordLaps(
      simulateLaps({ seed: 42, stops }).fixes,
    );
    const [{ section, deltaMs }] = findLargestLosses(
      stoppedLap.profile,
      reference.profile,
    );
    expect(section.name).toBe('Döttinger Höhe');
    expect(deltaMs).toBeGreaterThan(120000);
  });

  test('the sections that a shortcut skips are not measured', async () => {
    const [shortcutLap] = await recordLaps(
      simulateShortcutLap({ seed: 43 }).fixes,
    );
    const measuredNames = compareSections(
      shortcutLap.profile,
      reference.profile,
    )
      .filter(result => result.isMeasured)
      .map(result => result.section.name);
    expect(measuredNames).toEqual(
      expect.arrayContaining(['Bergwerk', 'Hohenrain']),
    );
    expect(measuredNames).not.toContain('Karussell');
  });
});

describe('Bridge-to-Gantry laps', () => {
  let first;
  let second;

  beforeAll(async () => {
    [first, second] = await recordLaps(
      simulateTouristLaps({ lapCount: 2, seed: 51 }).fixes,
    );
  });

  test('list their sections from the Bridge to the Gantry', () => {
    const names = listSectionDeltas(second, first).map(delta => delta.section);
    expect([names[0], names.at(-1)]).toEqual([
      'Antoniusbuche',
      'Döttinger Höhe',
    ]);
  });

  test('have section deltas that sum to the difference in lap time', () => {
    expect(sumDeltas(listSectionDeltas(second, first))).toBe(
      second.lap.timeMs - first.lap.timeMs,
    );
  });

  test('have no speed between the Gantry and the Bridge', () => {
    expect(getSpeedAt(first.profile, 19000)).toBeNull();
    expect(getMinSpeed(first.profile, 18500, 19500)).toBeNull();
  });
});

describe('findOptimalLap', () => {
  const lap = { layout: 'full', valid: true, sectorMs: [10, 20, 30, 40, 50] };
  const fastSectorsMs = [1, 1, 1, 1, 1];

  test('adds up the best of each sector', () => {
    const laps = [lap, { ...lap, sectorMs: [11, 19, 31, 38, 50] }];
    expect(findOptimalLap(laps, 'full')).toEqual({
      sectorMs: [10, 19, 30, 38, 50],
      timeMs: 147,
    });
  });

  test.each([
    ['an invalid lap', { valid: false, sectorMs: fastSectorsMs }],
    ['another layout', { layout: 'btg', sectorMs: fastSectorsMs }],
    ['a lap without sectors', { sectorMs: [] }],
  ])('ignores %s', (_, patch) => {
    expect(findOptimalLap([lap, { ...lap, ...patch }], 'full').timeMs).toBe(
      150,
    );
  });

  test('is null without a lap', () => {
    expect(findOptimalLap([], 'full')).toBeNull();
  });
});
