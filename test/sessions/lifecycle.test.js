import {
  simulateDrive,
  simulateLaps,
  simulateRemoteDrive,
  simulateTouristLaps,
} from '../../dev/simulator';
import { selectPersonalBest } from '../../src/controllers/sessionSelectors';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/units';
import { launchSessions } from './support/launchSessions';

const { fixes: lapFixes } = simulateLaps();
const firstFixes = lapFixes.slice(0, 60);
const lastFixAt = new Date(firstFixes.at(-1).t).toISOString();

function shiftFixes(fixes, offsetMs) {
  return fixes.map(fix => ({ ...fix, t: fix.t + offsetMs }));
}

async function startRecording(fixes, settings = {}) {
  const app = await launchSessions();
  await app.settings.update(settings);
  await app.sessions.startSession();
  await app.playFixes(fixes);
  return app;
}

test('a second start keeps the one active session', async () => {
  const app = await launchSessions();

  await Promise.all([app.sessions.startSession(), app.sessions.startSession()]);

  expect(app.listSessions()).toMatchObject([{ state: 'active' }]);
});

test('sessions started in the same millisecond have different ids', async () => {
  const { sessions } = await launchSessions();
  await sessions.startSession();
  const firstId = await sessions.endSession();

  await sessions.startSession();

  expect(await sessions.endSession()).not.toBe(firstId);
});

test('a name given while recording survives the next lap and a kill', async () => {
  const app = await startRecording(firstFixes);

  await app.sessions.renameSession(app.listSessions()[0].id, '  Wet\nlaps ');
  await app.playFixes(lapFixes.slice(60));

  expect((await app.relaunch()).listSessions()).toMatchObject([
    { name: 'Wet laps', lapCount: 1 },
  ]);
});

test('a killed session keeps the totals of an ended one', async () => {
  const app = await startRecording(firstFixes);

  const [killedSession] = (await app.relaunch()).listSessions();

  await app.sessions.endSession();
  expect(killedSession.distanceM).toBeGreaterThan(1000);
  expect(killedSession).toEqual(app.listSessions()[0]);
});

test('personal bests never mix layouts', async () => {
  const app = await launchSessions();
  const touristSession = await app.recordSession(
    simulateTouristLaps({ lapTimeSec: 540 }).fixes,
  );
  const trackSession = await app.recordSession(
    shiftFixes(lapFixes, MS_PER_HOUR),
  );

  const state = app.sessions.store.getState();

  expect(selectPersonalBest(state, 'btg')).toEqual(touristSession.laps[0]);
  expect(selectPersonalBest(state, 'full')).toEqual(trackSession.laps.at(-1));
});

describe('30 minutes without a fix', () => {
  test('the session is active until then', async () => {
    const app = await startRecording(firstFixes);

    await app.advanceClock(30 * MS_PER_MINUTE - 1);

    expect(app.listSessions()[0].state).toBe('active');
  });

  test('the timer ends the session at its last fix', async () => {
    const app = await startRecording(firstFixes);

    await app.advanceClock(30 * MS_PER_MINUTE);

    expect(app.listSessions()).toMatchObject([
      { state: 'ended', endedAt: lastFixAt },
    ]);
    expect(app.toastKeys).toEqual(['sessions.timedOut']);
  });

  test('without timers, the next fix ends the session and is not recorded', async () => {
    const app = await startRecording(firstFixes);
    app.clock.setTimersEnabled(false);
    await app.advanceClock(MS_PER_HOUR);

    await app.playFixes(shiftFixes(firstFixes, MS_PER_HOUR));

    const [session] = app.listSessions();
    expect(session.endedAt).toBe(lastFixAt);
    expect(await app.sessions.loadSessionFixes(session.id)).toHaveLength(
      firstFixes.length,
    );
  });

  test('without timers, a resume ends the session', async () => {
    const app = await startRecording(firstFixes);
    app.clock.setTimersEnabled(false);
    await app.advanceClock(MS_PER_HOUR);

    app.background.setForeground(true);

    expect(app.listSessions()[0].endedAt).toBe(lastFixAt);
  });

  test('a fix clock that is hours behind the phone ends nothing', async () => {
    const app = await startRecording(shiftFixes(firstFixes, -5 * MS_PER_HOUR));

    app.background.setForeground(true);

    expect(app.listSessions()[0].state).toBe('active');
  });

  test('weak fixes keep the session active', async () => {
    const { fixes } = simulateDrive({
      distanceM: 50,
      stops: [{ atM: 0, durationSec: 1900 }],
    });

    const app = await startRecording(
      fixes.map(fix => ({ ...fix, accuracyM: 50 })),
    );

    expect(app.listSessions()[0].state).toBe('active');
  });
});

describe('the lap-times setting', () => {
  test('"hidden" withholds the laps of the active session', async () => {
    const app = await startRecording(lapFixes, { lapTimes: 'hidden' });

    const state = app.sessions.store.getState();

    expect(state.activeSession).toMatchObject({ lapCount: 1, laps: [] });
    expect(selectPersonalBest(state, 'full')).toBeNull();
  });

  test('"hidden" applies at once to laps already driven', async () => {
    const app = await startRecording(lapFixes);

    await app.settings.update({ lapTimes: 'hidden' });

    expect(app.listSessions()[0].laps).toEqual([]);
  });

  test('"hidden" reveals the laps when the session ends', async () => {
    const app = await startRecording(lapFixes, { lapTimes: 'hidden' });

    await app.sessions.endSession();

    expect(app.listSessions()[0].laps).toMatchObject([{ valid: true }]);
  });

  test('"off" stores no lap', async () => {
    const app = await startRecording(lapFixes, { lapTimes: 'off' });

    await app.sessions.endSession();

    expect(app.listSessions()[0]).toMatchObject({
      laps: [],
      noLapReason: 'timingOff',
    });
    expect([...app.keyValueStore.values].join()).not.toContain('timeMs');
  });
});

test.each([
  ['noFix', lapFixes.slice(0, 1)],
  ['offCircuit', simulateRemoteDrive().fixes],
  ['noStart', lapFixes.slice(100, 160)],
  ['unfinished', firstFixes],
])('a session without a lap has the reason %s', async (noLapReason, fixes) => {
  const app = await launchSessions();

  expect(await app.recordSession(fixes)).toMatchObject({
    laps: [],
    noLapReason,
  });
});
