import {
  simulateDrive,
  simulatePath,
  simulateRemoteDrive,
} from '../../dev/simulator';
import { WORD_DURATION_MS } from '../../dev/standIns/timedSpeech';
import { DRIVING_TIMEOUT_MS } from '../../src/controllers/learnVoice';
import { driveFixes, listSpokenTexts, openRehearsal } from './support';

const ROAD_FIXES = simulateRemoteDrive().fixes.slice(0, 3);
const CRAWL_FIXES = simulateDrive({
  startDistM: 3000,
  distanceM: 10,
  speedKmh: 10,
}).fixes;
const REMOTE_PATH = [
  { x: 20000, y: 0 },
  { x: 20000, y: 100 },
];

async function playUntilFirstNote() {
  const context = await openRehearsal();
  context.rehearsal.play();
  while (listSpokenTexts(context.runtime).length < 2) {
    expect(context.rehearsal.store.getState().status).toBe('playing');
    await context.clock.advance(100);
  }
  return context;
}

/** Delivers `fixes` in one batch, without time passing. */
function deliverFixes({ drive }, fixes) {
  fixes.forEach(fix => drive.handleFix(fix));
}

describe.each([
  ['a session starts', runtime => runtime.sessions.startSession()],
  ['the phone is driven', runtime => deliverFixes(runtime, ROAD_FIXES)],
  ['it crawls on the circuit', runtime => deliverFixes(runtime, CRAWL_FIXES)],
  [
    'the app goes to the background',
    runtime => runtime.services.background.setForeground(false),
  ],
])('when %s', (_, interruptPractice) => {
  test('a rehearsal stops in the middle of its note', async () => {
    const { runtime, rehearsal, clock } = await playUntilFirstNote();
    const interruptedAtMs = clock.getEpochMs();

    await interruptPractice(runtime);
    await clock.advance(60000);

    expect(runtime.services.speech.utterances.at(-1).endedAt).toBe(
      interruptedAtMs,
    );
    expect(rehearsal.store.getState().status).toBe('paused');
  });

  test('a rehearsal cannot start', async () => {
    const { runtime, rehearsal } = await openRehearsal();
    await interruptPractice(runtime);

    rehearsal.play();

    expect(rehearsal.store.getState().status).toBe('paused');
  });

  test('the guide cannot speak a note', async () => {
    const { runtime } = await openRehearsal();
    await interruptPractice(runtime);

    await runtime.learn.voice.speak('left 2');

    expect(listSpokenTexts(runtime)).toEqual([]);
  });
});

test('leaving the screen stops a rehearsal in the middle of its note', async () => {
  const { runtime, deactivate, clock } = await playUntilFirstNote();
  const leftAtMs = clock.getEpochMs();

  deactivate();
  await clock.advance(60000);

  expect(runtime.services.speech.utterances.at(-1).endedAt).toBe(leftAtMs);
});

test('an interruption during the intro prevents every note', async () => {
  const { runtime, rehearsal, clock } = await openRehearsal();
  rehearsal.play();

  deliverFixes(runtime, ROAD_FIXES);
  await clock.advance(60000);

  expect(listSpokenTexts(runtime)).toEqual(['Rehearsal']);
});

test('a real call on the fix that stops a rehearsal is spoken in full', async () => {
  const { runtime } = await playUntilFirstNote();
  const { fixes } = simulateDrive({
    startDistM: 6400,
    distanceM: 100,
    speedKmh: 100,
    driftM: 0,
  });

  deliverFixes(runtime, fixes.slice(0, 2));

  const { text, startedAt, endedAt } =
    runtime.services.speech.utterances.at(-1);
  expect(text).toMatch(/^right 2/);
  expect(endedAt - startedAt).toBe(text.split(' ').length * WORD_DURATION_MS);
});

test.each([
  [DRIVING_TIMEOUT_MS - 1000, 'driving'],
  [2 * DRIVING_TIMEOUT_MS, null],
])(
  '%d ms after the last moving fix, the block reason is %s',
  async (elapsedMs, expected) => {
    const { runtime, clock } = await openRehearsal();
    await driveFixes(runtime, ROAD_FIXES);

    await clock.advance(elapsedMs);

    expect(runtime.learn.voice.store.getState().blockReason).toBe(expected);
  },
);

test.each([
  ['walking', { speedKmh: 5 }],
  ['weak indoor fixes', { speedKmh: 25, driftM: 30 }],
])('a rehearsal plays on through %s', async (_, options) => {
  const { runtime, rehearsal } = await playUntilFirstNote();

  await driveFixes(
    runtime,
    simulatePath({ points: REMOTE_PATH, ...options }).fixes,
  );

  expect(rehearsal.store.getState().status).toBe('playing');
});
