import { simulateDrive } from '../../dev/simulator';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { findRemovedWarning } from '../../src/engine/learning/ownNotes';
import {
  OWN_NOTES_KEY,
  QUIZ_PROGRESS_KEY,
} from '../../src/storage/learnSchema';
import { encodeVersioned } from '../../src/storage/versionedValue';
import { corners } from '../../src/track';
import {
  driveFixes,
  getToastMessage,
  launchRuntime,
  listSpokenTexts,
} from './support';

const OWN_NOTE = { severity: 2, caution: 'slippery' };
const QUIZ_ENTRY = { streak: 2, correctCount: 4, answeredAtMs: 1781424000000 };
const AREMBERG_FIXES = simulateDrive({
  startDistM: 3600,
  distanceM: 300,
  speedKmh: 80,
}).fixes;

function launchWithStoredText(key, text) {
  return launchRuntime({
    keyValueStore: createMemoryStore(new Map([[key, text]])),
  });
}

function launchWithNotes(ownNotes) {
  return launchWithStoredText(OWN_NOTES_KEY, encodeVersioned(ownNotes));
}

function launchWithFullStorage() {
  const setItem = () => Promise.reject(new Error('Storage is full.'));
  return launchRuntime({ keyValueStore: { ...createMemoryStore(), setItem } });
}

function relaunchRuntime({ services: { keyValueStore } }) {
  return launchRuntime({ keyValueStore });
}

function getCorner({ learn }, cornerId) {
  return learn.store.getState().corners.find(({ id }) => id === cornerId);
}

function readStoredNotes({ services }) {
  return JSON.parse(services.keyValueStore.values.get(OWN_NOTES_KEY)).data;
}

describe('own notes', () => {
  test('the voice calls an own note after a relaunch', async () => {
    const firstRuntime = await launchRuntime();
    await firstRuntime.learn.setOwnNote('aremberg', OWN_NOTE);
    const runtime = await relaunchRuntime(firstRuntime);

    await driveFixes(runtime, AREMBERG_FIXES);

    expect(listSpokenTexts(runtime)).toEqual([
      expect.stringMatching(/^right 2, slippery/),
    ]);
  });

  test('a reset brings back the bundled note', async () => {
    const runtime = await launchWithNotes({ aremberg: OWN_NOTE });

    await runtime.learn.resetOwnNote('aremberg');
    await driveFixes(runtime, AREMBERG_FIXES);

    expect(listSpokenTexts(runtime)[0]).toMatch(/^right 3, off camber/);
    expect(readStoredNotes(runtime)).toEqual({});
  });

  test('only the changed field is stored', async () => {
    const runtime = await launchRuntime();

    await runtime.learn.setOwnNote('aremberg', { severity: 3, caution: null });

    expect(readStoredNotes(runtime)).toEqual({ aremberg: { caution: null } });
  });

  test('the note of an unknown corner survives a save', async () => {
    const runtime = await launchWithNotes({ 'later-corner': OWN_NOTE });

    await runtime.learn.setOwnNote('aremberg', OWN_NOTE);

    expect(readStoredNotes(runtime)['later-corner']).toEqual(OWN_NOTE);
  });

  test('an unknown caution falls back to the bundled one', async () => {
    const runtime = await launchWithNotes({
      aremberg: { severity: 1, caution: 'laterCaution' },
    });

    expect(getCorner(runtime, 'aremberg')).toMatchObject({
      severity: 1,
      caution: 'offCamber',
    });
  });

  test.each([{ severity: 7 }, { caution: 4 }, 'text', null])(
    'the damaged entry %j is dropped alone',
    async damagedEntry => {
      const { learn } = await launchWithNotes({
        bergwerk: damagedEntry,
        aremberg: OWN_NOTE,
      });

      expect(learn.store.getState().ownNotes).toEqual({ aremberg: OWN_NOTE });
    },
  );

  test('a stored entry cannot change the direction', async () => {
    const runtime = await launchWithNotes({
      aremberg: { ...OWN_NOTE, direction: 'L' },
    });

    expect(getCorner(runtime, 'aremberg').direction).toBe('R');
  });

  test('unreadable notes are reported at launch', async () => {
    const runtime = await launchWithStoredText(OWN_NOTES_KEY, '{"version":');

    expect(getToastMessage(runtime)).toMatch(/own notes could not be read/);
  });

  test('notes of a newer format are not overwritten', async () => {
    const newerText = '{"version":99,"data":[]}';
    const { learn, services } = await launchWithStoredText(
      OWN_NOTES_KEY,
      newerText,
    );

    await learn.setOwnNote('aremberg', OWN_NOTE);

    expect(services.keyValueStore.values.get(OWN_NOTES_KEY)).toBe(newerText);
  });

  test('a note that fails to save is reported and still applies', async () => {
    const runtime = await launchWithFullStorage();

    await runtime.learn.setOwnNote('aremberg', OWN_NOTE);

    expect(getToastMessage(runtime)).toMatch(/note could not be saved/);
    expect(getCorner(runtime, 'aremberg')).toMatchObject(OWN_NOTE);
  });

  test('deleting all data returns the voice to the bundled corners', async () => {
    const runtime = await launchWithNotes({ aremberg: OWN_NOTE });

    await runtime.deleteAllData();

    expect(runtime.drive.getOptions().corners).toEqual(corners);
  });

  test.each([
    ['sprunghuegel', null, 'jump'],
    ['sprunghuegel', 'bumpy', 'jump'],
    ['sprunghuegel', 'jump', null],
    ['aremberg', null, null],
  ])('%s with caution %s loses the warning %s', (id, caution, expected) => {
    expect(findRemovedWarning(id, caution)).toBe(expected);
  });
});

describe('quiz progress', () => {
  test('survives a relaunch', async () => {
    const firstRuntime = await launchRuntime();
    await firstRuntime.learn.recordAnswer('aremberg', true);

    const { learn } = await relaunchRuntime(firstRuntime);

    expect(learn.store.getState().quizProgress.aremberg.streak).toBe(1);
  });

  test('keeps an unknown corner and drops a damaged entry', async () => {
    const { learn } = await launchWithStoredText(
      QUIZ_PROGRESS_KEY,
      encodeVersioned({ 'later-corner': QUIZ_ENTRY, aremberg: { streak: -1 } }),
    );

    expect(learn.store.getState().quizProgress).toEqual({
      'later-corner': QUIZ_ENTRY,
    });
  });

  test('a failed save is reported', async () => {
    const runtime = await launchWithFullStorage();

    await runtime.learn.recordAnswer('aremberg', true);

    expect(getToastMessage(runtime)).toMatch(/progress could not be saved/);
  });
});

describe('backup', () => {
  const backup = {
    ownNotes: { aremberg: OWN_NOTE },
    quizProgress: { bergwerk: QUIZ_ENTRY },
  };

  test('a restored backup exports unchanged after a relaunch', async () => {
    const firstRuntime = await launchRuntime();
    await firstRuntime.learn.restoreBackup(backup);

    const { learn } = await relaunchRuntime(firstRuntime);

    expect(learn.exportBackup()).toEqual(backup);
  });

  test('a restore overwrites no note on the phone', async () => {
    const runtime = await launchWithNotes({ aremberg: { severity: 5 } });

    const addedCounts = await runtime.learn.restoreBackup(backup);

    expect(addedCounts).toEqual({ noteCount: 0, quizCount: 1 });
    expect(getCorner(runtime, 'aremberg').severity).toBe(5);
  });

  test.each([
    null,
    { ownNotes: backup.ownNotes },
    { ...backup, ownNotes: [OWN_NOTE] },
    { ...backup, quizProgress: { bergwerk: { streak: 'two' } } },
  ])('the invalid backup %j changes nothing', async invalidBackup => {
    const { learn } = await launchRuntime();

    await expect(learn.restoreBackup(invalidBackup)).rejects.toThrow(/Invalid/);

    expect(learn.exportBackup()).toEqual({ ownNotes: {}, quizProgress: {} });
  });

  test('a restore rejects if storage fails', async () => {
    const { learn } = await launchWithFullStorage();

    await expect(learn.restoreBackup(backup)).rejects.toThrow(
      'Storage is full',
    );
  });
});
