import { simulateDrive } from '../../dev/simulator';
import { createTimedSpeech } from '../../dev/standIns/timedSpeech';
import { createVirtualClock } from '../../dev/standIns/virtualClock';
import { createDriveController } from '../../src/controllers/driveController';

// Schwedenkreuz to the exit of Adenauer Forst.
const { fixes } = simulateDrive({
  speedKmh: 100,
  driftM: 0,
  startDistM: 3100,
  distanceM: 2400,
});

function createHarness({ options, speechOverrides } = {}) {
  const clock = createVirtualClock();
  const speech = { ...createTimedSpeech(clock), ...speechOverrides };
  const drive = createDriveController({ clock, speech, options });
  const calls = [];
  drive.subscribeToEvents(
    event => event.type === 'call' && calls.push(event.call),
  );

  async function playFixes({
    until = () => false,
    getLatencyMs = () => 0,
  } = {}) {
    for (const [index, fix] of fixes.entries()) {
      await clock.advance(
        index * 1000 + getLatencyMs(index) - clock.getMonotonicMs(),
      );
      drive.handleFix(fix);
      if (until(index)) {
        break;
      }
    }
    return calls;
  }

  return { clock, speech, drive, calls, playFixes };
}

async function listCallTimes(harnessOptions, playOptions) {
  const calls = await createHarness(harnessOptions).playFixes(playOptions);
  return calls.map(call => call.spokenAtMs);
}

describe('notes keep their times', () => {
  let expectedTimes;

  beforeAll(async () => {
    expectedTimes = (await listCallTimes()).map(timeMs =>
      expect.closeTo(timeMs, -2),
    );
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('no engine'))],
    ['never reports its end', () => new Promise(() => {})],
  ])('when the voice %s', async (_, speak) => {
    expect(await listCallTimes({ speechOverrides: { speak } })).toEqual(
      expectedTimes,
    );
  });

  test('when every second fix is delivered 600 ms late', async () => {
    expect(
      await listCallTimes({}, { getLatencyMs: index => (index % 2) * 600 }),
    ).toEqual(expectedTimes);
  });

  test('with a Bluetooth lead-in', async () => {
    expect(await listCallTimes({ options: { leadInMs: 1500 } })).toEqual(
      expectedTimes,
    );
  });

  test('when an aside is always waiting', async () => {
    const { drive, speech, playFixes } = createHarness();

    const calls = await playFixes({
      until: () => drive.speakAside('9 minutes 45', { expiresInMs: 5000 }),
    });

    expect(speech.utterances.length).toBeGreaterThan(calls.length);
    expect(calls.map(call => call.spokenAtMs)).toEqual(expectedTimes);
  });
});

test('the audio output is woken one lead-in before a note', async () => {
  const wakeTimesMs = [];
  const { clock, playFixes } = createHarness({
    options: { leadInMs: 1000 },
    speechOverrides: {
      wakeOutput: () => wakeTimesMs.push(clock.getMonotonicMs()),
    },
  });

  const [firstCall] = await playFixes();

  expect(
    firstCall.spokenAtMs -
      wakeTimesMs.findLast(timeMs => timeMs < firstCall.spokenAtMs),
  ).toBeCloseTo(1000, -2);
});

test('muting cuts the current note at once', async () => {
  const { clock, drive, speech, calls, playFixes } = createHarness();
  await playFixes({ until: () => calls.length > 0 });

  drive.setOptions({ voiceOn: false });

  expect(speech.utterances[0].endedAt).toBe(clock.getEpochMs());
});

test('the card steps through every called corner', async () => {
  const { drive, playFixes } = createHarness();
  const shownIds = new Set();
  drive.store.subscribe(({ card }) => card && shownIds.add(card.corner.id));

  const calls = await playFixes();

  expect([...shownIds]).toEqual(calls.flatMap(call => call.cornerIds));
});

test('the card names a linked corner that the next note will call', async () => {
  const { drive, playFixes } = createHarness();

  await playFixes({
    until: () => drive.store.getState().card?.corner.id === 'adenauer-forst',
  });

  expect(drive.store.getState().card.linkedCorners).toMatchObject([
    { id: 'adenauer-forst-exit' },
  ]);
});

test('the card appears at the lead while the voice is off', async () => {
  const { drive, playFixes } = createHarness({ options: { voiceOn: false } });

  await playFixes({ until: () => drive.store.getState().card });

  expect(drive.store.getState().card.calledAtDistanceM).toBeCloseTo(111, 0);
});

test('the pose advances between fixes', async () => {
  const { clock, drive, playFixes } = createHarness();
  await playFixes({ until: index => index === 5 });
  const { distM } = drive.getPose();

  await clock.advance(360);

  expect(drive.getPose().distM - distM).toBeCloseTo(10, 1);
});

test('a fix less accurate than 30 m sets the weak GPS flag', async () => {
  const { drive, playFixes } = createHarness();
  await playFixes({ until: index => index === 5 });

  drive.handleFix({ ...fixes[6], accuracyM: 31 });

  expect(drive.store.getState().isWeakGps).toBe(true);
});
