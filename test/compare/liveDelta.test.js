import { simulateLaps, simulateTouristLaps } from '../../dev/simulator';
import { DEFAULT_START_TIME_MS } from '../../dev/simulator/receiver';
import { createTimedSpeech } from '../../dev/standIns/timedSpeech';
import { createVirtualClock } from '../../dev/standIns/virtualClock';
import { getAppRuntime } from '../../src/controllers/appRuntime';
import { formatLapTime } from '../../src/utils/format';
import { MS_PER_HOUR } from '../../src/utils/units';
import { createTestServices } from '../support/testServices';
import { simulateSlowCorner } from './support/simulatedLaps';

const { fixes: slowCornerFixes, trueLossMs } = simulateSlowCorner('bergwerk', {
  seed: 61,
});
// Ends in the second lap, after Bergwerk.
const unfinishedFixes = slowCornerFixes.slice(0, -100);
const LATER_START = { startTimeMs: DEFAULT_START_TIME_MS + MS_PER_HOUR };

async function launchRuntime(settings = {}) {
  const clock = createVirtualClock({ startEpochMs: DEFAULT_START_TIME_MS });
  const speech = createTimedSpeech(clock);
  const runtime = getAppRuntime(createTestServices({ clock, speech }));
  await runtime.loaded;
  await runtime.settings.update(settings);
  return runtime;
}

/** Plays `fixes` in a new session; returns its laps and each published delta. */
async function playSession({ services, sessions, drive, liveDelta }, fixes) {
  await sessions.endSession();
  await services.clock.advance(fixes[0].t - services.clock.getEpochMs());
  await sessions.startSession();
  const states = [];
  for (const fix of fixes) {
    await services.clock.advance(fix.t - services.clock.getEpochMs());
    drive.handleFix(fix);
    states.push(liveDelta.store.getState());
  }
  return {
    laps: sessions.store.getState().activeSession.laps,
    deltas: states.filter(state => state.deltaMs !== null),
  };
}

function isNote({ text }) {
  return /\b(left|right|links|rechts)\b/.test(text);
}

function listAnnouncements({ services }) {
  return services.speech.utterances
    .filter(utterance => !isNote(utterance))
    .map(({ text }) => text);
}

describe('live delta', () => {
  test('is absent without a personal best', async () => {
    const { deltas } = await playSession(
      await launchRuntime(),
      slowCornerFixes.slice(0, 300),
    );
    expect(deltas).toEqual([]);
  });

  test('shows the loss after the corner where it happened', async () => {
    const { deltas } = await playSession(
      await launchRuntime(),
      unfinishedFixes,
    );
    expect(Math.abs(deltas[100].deltaMs)).toBeLessThan(300);
    expect(Math.abs(deltas.at(-1).deltaMs - trueLossMs)).toBeLessThan(300);
  });

  test('predicts the lap time', async () => {
    const { laps, deltas } = await playSession(
      await launchRuntime(),
      slowCornerFixes,
    );
    expect(Math.abs(deltas[450].predictedMs - laps[1].timeMs)).toBeLessThan(
      500,
    );
  });

  test('equals the difference in lap time at the line', async () => {
    const { laps, deltas } = await playSession(
      await launchRuntime(),
      slowCornerFixes,
    );
    expect(deltas.find(delta => delta.isFinal).deltaMs).toBe(
      laps[1].timeMs - laps[0].timeMs,
    );
  });

  test('compares a tourist lap with the best tourist lap only', async () => {
    const runtime = await launchRuntime();
    await playSession(runtime, simulateLaps({ lapTimeSec: 480 }).fixes);
    const { laps, deltas } = await playSession(
      runtime,
      simulateTouristLaps({ lapCount: 2, ...LATER_START }).fixes,
    );
    const referenceTimesMs = new Set(
      deltas.map(({ predictedMs, deltaMs }) => predictedMs - deltaMs),
    );
    expect([...referenceTimesMs]).toEqual([laps[0].timeMs]);
  });

  test.each([
    ['the signal is lost', runtime => runtime.services.clock.advance(6000)],
    ['the session ends', runtime => runtime.sessions.endSession()],
    [
      'lap times are hidden',
      runtime => runtime.settings.update({ lapTimes: 'hidden' }),
    ],
  ])('clears when %s', async (_, interrupt) => {
    const runtime = await launchRuntime();
    await playSession(runtime, unfinishedFixes);
    await interrupt(runtime);
    expect(runtime.liveDelta.store.getState().deltaMs).toBeNull();
  });
});

describe('spoken lap time', () => {
  test.each([
    ['en', 'lap $1 minutes $2.$3'],
    ['de', 'Rundenzeit $1 Minuten $2,$3'],
  ])('follows the line in %s', async (language, expectedPattern) => {
    const runtime = await launchRuntime({ language });
    const { laps } = await playSession(runtime, unfinishedFixes);
    const shownTime = formatLapTime(laps[0].timeMs, 1);
    expect(listAnnouncements(runtime)).toEqual([
      shownTime.replace(/(\d+):0?(\d+)\.(\d)/, expectedPattern),
    ]);
  });

  test.each([420, 780])(
    'changes no note at a pace of %d s',
    async lapTimeSec => {
      const { fixes } = simulateLaps({ lapCount: 1.3, lapTimeSec });
      const announcing = await launchRuntime();
      const silent = await launchRuntime({ lapTimes: 'hidden' });
      await playSession(announcing, fixes);
      await playSession(silent, fixes);
      expect(listAnnouncements(announcing)).toHaveLength(1);
      expect(announcing.services.speech.utterances.filter(isNote)).toEqual(
        silent.services.speech.utterances,
      );
    },
  );

  test('names a new personal best', async () => {
    const runtime = await launchRuntime();
    await playSession(runtime, simulateTouristLaps({ lapTimeSec: 660 }).fixes);
    await playSession(
      runtime,
      simulateTouristLaps({ lapTimeSec: 600, ...LATER_START }).fixes,
    );
    expect(listAnnouncements(runtime).at(-1)).toMatch(/^best lap, 9 minutes/);
  });

  test('gives no time for an invalid lap', async () => {
    const runtime = await launchRuntime();
    const { fixes } = simulateLaps({ lapCount: 1.3 });
    await playSession(runtime, fixes.toSpliced(300, 3));
    expect(listAnnouncements(runtime).at(-1)).toBe('lap invalid');
  });
});

test.each(['hidden', 'off'])(
  'lapTimes=%s shows no delta and speaks no time',
  async lapTimes => {
    const runtime = await launchRuntime({ lapTimes });
    const { deltas } = await playSession(runtime, slowCornerFixes);
    expect(deltas).toEqual([]);
    expect(listAnnouncements(runtime)).toEqual([]);
  },
);
