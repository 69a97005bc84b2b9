import { DEFAULT_SETTINGS } from '../../src/storage/settingsSchema';
import { corners } from '../../src/track';
import backupVersion1 from './fixtures/backupVersion1.json';
import { HOSTILE_NAME } from './sampleFiles';
import {
  failWrites,
  getJobState,
  importText,
  LAP_CSV,
  LAP_FIXES,
  launchRuntime,
  listSessions,
  recordSession,
  shiftFixes,
} from './support';

const CORNER_ID = corners[0].id;
const LEARN_DATA = {
  ownNotes: { [CORNER_ID]: { severity: 1 } },
  quizProgress: {
    [CORNER_ID]: { streak: 2, correctCount: 3, answeredAtMs: 1781424000000 },
  },
};
const CONSENTS = {
  baseMapConsent: true,
  hasSeenPermissionStep: true,
  disclaimerAcceptedAt: '2026-06-01T08:00:00.000Z',
  disclaimerVersion: 1,
};

let source;
let backupText;
let target;

async function createBackupText(runtime) {
  await runtime.transfer.createBackup();
  return runtime.services.share.sharedFiles.pop().text;
}

async function restoreText(text) {
  target.services.files.setNextFile({ name: 'backup.json', text });
  await target.transfer.restoreBackup();
  return getJobState(target);
}

function editBackup(applyEdit) {
  const backup = JSON.parse(backupText);
  applyEdit(backup);
  return JSON.stringify(backup);
}

async function readUserData(runtime) {
  const sessions = listSessions(runtime);
  return {
    sessions,
    fixes: await Promise.all(
      sessions.map(({ id }) => runtime.sessions.loadSessionFixes(id)),
    ),
    learn: runtime.learn.exportBackup(),
    settings: runtime.settings.store.getState(),
  };
}

beforeAll(async () => {
  source = await launchRuntime();
  const { id } = await recordSession(source, LAP_FIXES);
  await source.sessions.renameSession(id, HOSTILE_NAME);
  await recordSession(source, shiftFixes(LAP_FIXES.slice(0, 50), 700000));
  await source.learn.restoreBackup(LEARN_DATA);
  await source.settings.update({ units: 'imperial', leadSec: 6 });
  backupText = await createBackupText(source);
});

beforeEach(async () => {
  target = await launchRuntime();
});

describe('a backup', () => {
  test('holds every setting except the consents', () => {
    const { settings } = JSON.parse(backupText).data;
    const omittedNames = Object.keys(DEFAULT_SETTINGS).filter(
      name => !(name in settings),
    );
    expect(omittedNames).toEqual(Object.keys(CONSENTS));
  });

  test('is refused while a session is recording', async () => {
    await target.sessions.startSession();
    await target.transfer.createBackup();
    expect(getJobState(target).error.code).toBe('sessionRunning');
  });

  test('is not reported as created if the share sheet is dismissed', async () => {
    target.services.share.setOutcome('dismissed');
    await target.transfer.createBackup();
    expect(getJobState(target).status).toBe('idle');
  });

  test('reports an unreadable session and holds the others', async () => {
    await restoreText(backupText);
    jest
      .spyOn(target.services.keyValueStore, 'getAllKeys')
      .mockRejectedValueOnce(new Error('I/O error.'));
    await target.transfer.createBackup();
    expect(getJobState(target).result).toEqual({
      sessionCount: 1,
      isComplete: false,
    });
  });

  test('picked for import points to Settings', async () => {
    expect((await importText(target, backupText)).error.code).toBe('isBackup');
  });
});

describe('a restore', () => {
  test('onto an empty store gives back everything, also after a relaunch', async () => {
    await restoreText(backupText);
    const relaunched = await launchRuntime({
      keyValueStore: target.services.keyValueStore,
    });
    expect(await readUserData(relaunched)).toEqual(await readUserData(source));
  });

  test('opens a backup of format version 1', async () => {
    await restoreText(JSON.stringify(backupVersion1));
    const { sessions, fixes, settings } = await readUserData(target);
    expect(sessions).toMatchObject([
      { name: 'First release', laps: [{ timeMs: 480005 }] },
    ]);
    expect(fixes[0]).toHaveLength(504);
    expect(settings.leadSec).toBe(6);
  });

  test('accepts a backup that an editor saved again', async () => {
    const { status } = await restoreText(
      `\ufeff${JSON.stringify(JSON.parse(backupText), null, 2)}\r\n`,
    );
    expect(status).toBe('done');
  });

  test('adds nothing the second time', async () => {
    await restoreText(backupText);
    expect((await restoreText(backupText)).result).toEqual({
      addedSessionCount: 0,
      keptSessionCount: 2,
      noteCount: 0,
      quizCount: 0,
      settingCount: 0,
    });
  });

  test('keeps a session that was renamed since', async () => {
    await restoreText(backupText);
    await target.sessions.renameSession(listSessions(target)[0].id, 'Renamed');
    await restoreText(backupText);
    expect(listSessions(target).map(session => session.name)).toEqual([
      'Renamed',
      HOSTILE_NAME,
    ]);
  });

  test('keeps an own note', async () => {
    const ownNotes = { [CORNER_ID]: { severity: 6 } };
    await target.learn.restoreBackup({ ownNotes, quizProgress: {} });
    await restoreText(backupText);
    expect(target.learn.exportBackup().ownNotes).toEqual(ownNotes);
  });

  test('applies only the settings that the user has not changed', async () => {
    await target.settings.update({ leadSec: 3 });
    await restoreText(backupText);
    expect(target.settings.store.getState()).toMatchObject({
      leadSec: 3,
      units: 'imperial',
    });
  });

  test('grants no consent, even if the file holds one', async () => {
    await restoreText(
      editBackup(backup => Object.assign(backup.data.settings, CONSENTS)),
    );
    expect(target.settings.store.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      units: 'imperial',
      leadSec: 6,
    });
  });

  test('completes on a second attempt after a failed write', async () => {
    const failingWrite = failWrites(target, 'lap:');
    expect((await restoreText(backupText)).error.code).toBe('notSaved');
    failingWrite.mockRestore();
    await restoreText(backupText);
    expect(await readUserData(target)).toEqual(await readUserData(source));
  });

  test.each([
    ['a recording', 'notBackup', () => LAP_CSV],
    ['a truncated backup', 'damagedBackup', () => backupText.slice(0, -100)],
    [
      'a damaged last session',
      'damagedBackup',
      () => editBackup(backup => delete backup.data.sessions[1].record),
    ],
    [
      'a newer format',
      'newerBackup',
      () => editBackup(backup => Object.assign(backup, { version: 99 })),
    ],
  ])('of %s changes nothing and reports %s', async (_, code, createText) => {
    const dataBefore = await readUserData(target);
    expect((await restoreText(createText())).error.code).toBe(code);
    expect(await readUserData(target)).toEqual(dataBefore);
  });
});
