import { replayDrive } from '../../dev/replay/replayDrive';
import { simulateDrive, simulateLaps } from '../../dev/simulator';
import { auditCalls, getPercentile } from '../../dev/simulator/callAudit';
import {
  addCorruptSpeeds,
  addDropouts,
  addPositionOutliers,
  addStaleFixes,
  removeVelocities,
} from '../../dev/simulator/faults';
import { createRandomVehicle } from '../../dev/simulator/vehicles';
import { getDeadlineSec } from '../../src/engine/noteTiming';
import { corners } from '../../src/track';

const NO_FAULTS = { missed: [], doubled: [], late: [], overlapping: [] };

async function auditLap({
  seed,
  pace,
  leadSec = 4,
  hasTimers,
  addFaults = fixes => fixes,
}) {
  const drive = simulateLaps({
    seed,
    vehicle: createRandomVehicle(seed),
    ...pace,
  });
  const { calls } = await replayDrive(addFaults(drive.fixes, seed), {
    leadSec,
    hasTimers,
  });
  return auditCalls(drive, calls, leadSec);
}

async function collectLeadErrors(pace) {
  const audits = await Promise.all(
    [501, 502, 503, 504].map(seed => auditLap({ seed, pace })),
  );
  return audits.flatMap(audit => audit.leadErrorsSec);
}

test('spec check 3: at 100 km/h with a 4 s lead, a note fires once, 111 m before the entry', async () => {
  const corner = corners.find(({ name }) => name === 'Aremberg');
  const drive = simulateDrive({
    speedKmh: 100,
    driftM: 0,
    startDistM: corner.entryDistM - 600,
    distanceM: 900,
  });

  const { calls } = await replayDrive(drive.fixes);

  const callDistancesM = calls
    .filter(call => call.cornerIds.includes(corner.id))
    .map(call =>
      Math.round(corner.entryDistM - drive.getTruthAt(call.spokenAt).distM),
    );
  expect(callDistancesM).toEqual([111]);
});

describe('lead error at the 95th percentile', () => {
  test.each([{ speedKmh: 100 }, { lapTimeSec: 780 }, { lapTimeSec: 600 }])(
    'is within 0.3 s at %j',
    async pace => {
      const errorsSec = await collectLeadErrors(pace);

      expect(getPercentile(errorsSec.map(Math.abs), 0.95)).toBeLessThan(0.3);
    },
  );

  test('is under 0.5 s late and 1 s early at a 7-minute pace', async () => {
    const errorsSec = await collectLeadErrors({ lapTimeSec: 420 });

    expect(getPercentile(errorsSec, 0.05)).toBeGreaterThan(-0.5);
    expect(getPercentile(errorsSec, 0.95)).toBeLessThan(1);
  });
});

describe.each([420, 660])(
  'every corner of a %i s lap is said once, before its entry',
  lapTimeSec => {
    test.each([2, 3, 4, 5, 6, 7, 8])('with a lead of %i s', async leadSec => {
      const { faults } = await auditLap({
        seed: lapTimeSec + leadSec,
        pace: { lapTimeSec },
        leadSec,
      });

      expect(faults).toEqual(NO_FAULTS);
    });

    test.each([
      ['at 10 Hz', { rateHz: 10 }],
      ['without timers', { hasTimers: false }],
      ['with 6 m of drift', { driftM: 6 }],
      ['with 2 s dropouts', { addFaults: addDropouts }],
      [
        'with dropouts and no timers',
        { addFaults: addDropouts, hasTimers: false },
      ],
      ['with corrupt speeds', { addFaults: addCorruptSpeeds }],
      ['with position outliers', { addFaults: addPositionOutliers }],
      ['with repeated and stale fixes', { addFaults: addStaleFixes }],
      ['without speed and heading', { addFaults: removeVelocities }],
    ])(
      '%s, at the shortest lead',
      async (_, { rateHz, driftM, ...conditions }) => {
        const { faults } = await auditLap({
          seed: lapTimeSec,
          pace: { lapTimeSec, rateHz, driftM },
          leadSec: 2,
          ...conditions,
        });

        expect(faults).toEqual(NO_FAULTS);
      },
    );
  },
);

test('an uncertain speed brings the deadline forward', () => {
  const corner = { entryDistM: 1060 };
  const motion = {
    distM: 1000,
    speedMps: 20,
    accelerationMps2: 0,
    errorRadiusM: 4,
  };

  expect(getDeadlineSec(corner, { ...motion, speedErrorMps: 7 })).toBeLessThan(
    getDeadlineSec(corner, { ...motion, speedErrorMps: 0 }) - 0.4,
  );
});

test('calls the Karussell and its neighbours correctly at 25 Hz', async () => {
  const drive = simulateDrive({
    seed: 510,
    rateHz: 25,
    driftM: 6,
    startDistM: 11000,
    distanceM: 2000,
  });

  const { calls } = await replayDrive(drive.fixes);

  expect(auditCalls(drive, calls, 4).faults).toEqual(NO_FAULTS);
});

describe('the audit detects', () => {
  const drive = simulateDrive({ startDistM: 3000, distanceM: 1100 });

  test.each([
    ['missed', () => []],
    ['doubled', call => [call, call]],
    [
      'late',
      call => [
        {
          ...call,
          spokenAt: call.spokenAt + 4000,
          endedAt: call.endedAt + 4000,
        },
      ],
    ],
  ])('a %s corner', async (fault, alterCall) => {
    const { calls } = await replayDrive(drive.fixes);

    expect(
      auditCalls(drive, calls.flatMap(alterCall), 4).faults[fault],
    ).toContain('aremberg');
  });
});
