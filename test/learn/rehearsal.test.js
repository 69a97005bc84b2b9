import { replayDrive } from '../../dev/replay/replayDrive';
import {
  RUN_UP_M,
  simulateLaps,
  simulateTouristLaps,
} from '../../dev/simulator';
import {
  INTRO_DURATION_MS,
  PRESET_LAP_TIMES_SEC,
} from '../../src/controllers/rehearsalController';
import { selectPersonalBest } from '../../src/controllers/sessionSelectors';
import {
  getStretch,
  listStretchCorners,
  SECTOR_INDICES,
} from '../../src/engine/learning/rehearsalRoute';
import { corners } from '../../src/track';
import {
  driveFixes,
  getToastMessage,
  listSpokenTexts,
  openRehearsal,
} from './support';

/** Plays to the end, and returns the notes after the spoken intro. */
async function playToEnd({ runtime, rehearsal, clock }) {
  rehearsal.play();
  await clock.advance(
    INTRO_DURATION_MS + rehearsal.store.getState().durationMs,
  );
  return listSpokenTexts(runtime).slice(1);
}

async function listNotesOfFlyingLap(lapTimeSec, settings) {
  const { fixes, getTimeAt } = simulateLaps({ lapTimeSec, driftM: 0 });
  const { calls } = await replayDrive(fixes, settings);
  const startedAtMs = getTimeAt(RUN_UP_M);
  return calls
    .filter(
      ({ spokenAt }) =>
        spokenAt >= startedAtMs && spokenAt < startedAtMs + lapTimeSec * 1000,
    )
    .map(call => call.text);
}

function extractCalls(texts) {
  return texts.join(' ').match(/(left|right|links|rechts) \d/g);
}

async function recordBestLap(runtime, fixes, layout) {
  await runtime.sessions.startSession();
  await driveFixes(runtime, fixes);
  await runtime.sessions.endSession();
  return selectPersonalBest(runtime.sessions.store.getState(), layout);
}

describe('the notes of a rehearsal', () => {
  test.each([
    ...PRESET_LAP_TIMES_SEC.map(lapTimeSec => [lapTimeSec, {}]),
    [600, { language: 'de', leadSec: 7 }],
    [600, { detail: 'basic', leadSec: 2 }],
  ])(
    'equal those of a %d s drive with settings %j',
    async (lapTimeSec, settings) => {
      const context = await openRehearsal();
      await context.runtime.settings.update(settings);
      await context.rehearsal.selectPace({ lapTimeSec });
      const expected = await listNotesOfFlyingLap(lapTimeSec, settings);

      const notes = await playToEnd(context);

      expect(notes).toEqual(expected);
      expect(extractCalls(notes)).toHaveLength(corners.length);
    },
  );

  test.each(SECTOR_INDICES)(
    'call every corner of sector index %d',
    async sectorIndex => {
      const context = await openRehearsal();
      await context.rehearsal.selectPace({ lapTimeSec: 480 });
      context.rehearsal.selectSector(sectorIndex);
      const expected = listStretchCorners(
        corners,
        getStretch('full', sectorIndex),
      ).map(
        ({ direction, severity }) =>
          `${direction === 'L' ? 'left' : 'right'} ${severity}`,
      );

      const calls = extractCalls(await playToEnd(context));

      expect(calls.slice(0, expected.length)).toEqual(expected);
    },
  );

  test('use own notes', async () => {
    const context = await openRehearsal();
    await context.runtime.learn.setOwnNote(corners[0].id, {
      severity: 2,
      caution: 'slippery',
    });
    context.rehearsal.selectSector(0);

    const [firstNote] = await playToEnd(context);

    expect(firstNote).toMatch(/^left 2, slippery/);
  });
});

describe('the pace of the best lap', () => {
  test.each([
    ['full', simulateLaps],
    ['btg', simulateTouristLaps],
  ])('takes as long as the %s lap', async (layout, simulate) => {
    const { runtime, rehearsal } = await openRehearsal();
    const lap = await recordBestLap(runtime, simulate().fixes, layout);

    await rehearsal.selectPace({ lap });

    const { durationMs } = rehearsal.store.getState();
    expect(Math.abs(durationMs - lap.timeMs)).toBeLessThan(2000);
  });

  test('is slow where that lap was slow', async () => {
    const { runtime, rehearsal } = await openRehearsal();
    const { fixes } = simulateLaps({
      limitSpeed: distM => (distM > 4000 && distM < 5000 ? 15 : Infinity),
    });
    await rehearsal.selectPace({
      lap: await recordBestLap(runtime, fixes, 'full'),
    });

    rehearsal.selectSector(1);
    rehearsal.seekTo(20000);

    const { speedMps } = rehearsal.store.getState().drive.getPose();
    expect(Math.abs(speedMps - 15)).toBeLessThan(1);
  });

  test('is reported if its fixes cannot be loaded', async () => {
    const { runtime, rehearsal } = await openRehearsal();

    await rehearsal.selectPace({
      lap: { id: 'missing', layout: 'full', startedAtMs: 0, timeMs: 600000 },
    });

    expect(getToastMessage(runtime)).toBe('Your best lap could not be loaded.');
  });
});

describe('playback', () => {
  test('starts by saying that it is a rehearsal', async () => {
    const { runtime, rehearsal } = await openRehearsal();

    rehearsal.play();

    expect(listSpokenTexts(runtime)).toEqual(['Rehearsal']);
  });

  test('leaves storage and the live controller untouched', async () => {
    const context = await openRehearsal();
    const { services, drive } = context.runtime;
    const valuesBefore = new Map(services.keyValueStore.values);

    await playToEnd(context);

    expect(services.keyValueStore.values).toEqual(valuesBefore);
    expect(drive.store.getState().position).toBeNull();
  });

  test('holds the car and the voice during a pause', async () => {
    const { runtime, rehearsal, clock } = await openRehearsal();
    const getSnapshot = () => [
      rehearsal.store.getState().drive.getPose(),
      listSpokenTexts(runtime),
    ];
    rehearsal.play();
    await clock.advance(30000);
    const snapshot = getSnapshot();

    rehearsal.pause();
    await clock.advance(60000);

    expect(getSnapshot()).toEqual(snapshot);
  });

  test('resumes where it paused', async () => {
    const { rehearsal, clock } = await openRehearsal();
    rehearsal.play();
    await clock.advance(INTRO_DURATION_MS + 30500);
    rehearsal.pause();
    await clock.advance(60000);

    rehearsal.play();
    await clock.advance(INTRO_DURATION_MS + 2000);

    expect(rehearsal.store.getState().positionMs).toBe(32500);
  });

  test('calls only the corners ahead after a seek', async () => {
    const { runtime, rehearsal, clock } = await openRehearsal();
    rehearsal.play();

    rehearsal.seekTo(rehearsal.store.getState().durationMs - 50000);
    await clock.advance(50000);

    expect(extractCalls(listSpokenTexts(runtime)).join(', ')).toBe(
      'left 6, left 5, right 5, left 5, right 2, left 3, right 1',
    );
  });

  test('shows the next corner after a seek to any position', async () => {
    const { rehearsal } = await openRehearsal();
    const positionsMs = Array.from({ length: 720 }, (_, index) => index * 1000);

    const positionsWithoutCornerMs = positionsMs.filter(positionMs => {
      rehearsal.seekTo(positionMs);
      return !rehearsal.store.getState().drive.store.getState().nextCorner;
    });

    expect(positionsWithoutCornerMs).toEqual([]);
  });

  test('restarts after the end', async () => {
    const { rehearsal, clock } = await openRehearsal();
    rehearsal.play();
    rehearsal.seekTo(Infinity);
    await clock.advance(0);
    expect(rehearsal.store.getState().status).toBe('finished');

    rehearsal.play();

    expect(rehearsal.store.getState()).toMatchObject({
      status: 'playing',
      positionMs: 0,
    });
  });

  test('mutes without muting the live voice', async () => {
    const { runtime, rehearsal, clock } = await openRehearsal();

    rehearsal.setVoiceOn(false);
    rehearsal.play();
    await clock.advance(30000);

    expect(listSpokenTexts(runtime)).toEqual([]);
    expect(runtime.drive.getOptions().voiceOn).toBe(true);
  });
});
