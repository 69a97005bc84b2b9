import { readBackupInSlices, writeBackup } from '../formats/backupFile';
import { createFileName } from '../formats/fileNames';
import { mapRejection, TransferError } from '../formats/transferError';
import { toSession } from '../storage/sessionSchemas';
import { DEFAULT_SETTINGS } from '../storage/settingsSchema';
import { interpolate } from '../utils/math';
import { findSameDrive } from './transferDuplicates';
import { pickTextFile } from './transferFiles';

const VALIDATION_END_PERCENT = 30;

/** Resolves to `{ sessionCount, isComplete }`, or null if it was not shared. */
export async function createBackup(runtime, job) {
  const { services, sessions, settings, learn } = runtime;
  const {
    sessions: sessionList,
    activeSession,
    hasLoadError,
  } = sessions.store.getState();
  if (activeSession) {
    throw new TransferError('sessionRunning');
  }
  const archives = [];
  for (const [index, { id }] of sessionList.entries()) {
    // One unreadable session must not keep the others from being saved.
    const archive = await sessions.readArchive(id).catch(() => null);
    if (archive) {
      archives.push(archive);
    }
    await job.endSlice((100 * (index + 1)) / sessionList.length);
  }
  const file = {
    fileName: createFileName(
      services.clock.getEpochMs(),
      'Beifahrer Backup',
      'json',
    ),
    mimeType: 'application/json',
    text: writeBackup({
      settings: settings.store.getState(),
      learn: learn.exportBackup(),
      sessions: archives,
    }),
  };
  const isShared = await mapRejection(
    services.share.shareText(file),
    'shareFailed',
  );
  const isComplete = !hasLoadError && archives.length === sessionList.length;
  return isShared ? { sessionCount: archives.length, isComplete } : null;
}

async function restoreSessions(sessions, archives, job) {
  const existingSessions = sessions.store.getState().sessions;
  let addedCount = 0;
  for (const [index, archive] of archives.entries()) {
    const isAdded =
      !findSameDrive(existingSessions, toSession(archive)) &&
      (await job.save(() => sessions.addSession(archive)));
    addedCount += isAdded ? 1 : 0;
    await job.endSlice(
      interpolate(VALIDATION_END_PERCENT, 100, (index + 1) / archives.length),
    );
  }
  return addedCount;
}

/** Applies `backupSettings` to the settings that still have their default. */
async function restoreSettings(settings, backupSettings) {
  const current = settings.store.getState();
  const entries = Object.entries(backupSettings).filter(
    ([name, value]) =>
      current[name] === DEFAULT_SETTINGS[name] && current[name] !== value,
  );
  if (entries.length > 0) {
    await settings.update(Object.fromEntries(entries));
  }
  return entries.length;
}

/** Merges a picked backup. Resolves to its counts, or null without a file. */
export async function restoreBackup(runtime, job) {
  const { services, sessions, settings, learn } = runtime;
  const file = await pickTextFile(services.files, job);
  if (file === null) {
    return null;
  }
  const backup = await job.runSlices(
    readBackupInSlices(file.text),
    0,
    VALIDATION_END_PERCENT,
  );
  const addedSessionCount = await restoreSessions(
    sessions,
    backup.sessions,
    job,
  );
  const { noteCount, quizCount } = await job.save(() =>
    learn.restoreBackup(backup.learn),
  );
  const settingCount = await job.save(() =>
    restoreSettings(settings, backup.settings),
  );
  return {
    addedSessionCount,
    keptSessionCount: backup.sessions.length - addedSessionCount,
    noteCount,
    quizCount,
    settingCount,
  };
}
