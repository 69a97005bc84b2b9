import { readRecordingInSlices, TransferError } from '../formats';
import { removeExtension } from '../formats/fileNames';
import { MIN_EPOCH_MS } from '../formats/times';
import { createSessionId } from '../storage/sessionKeys';
import { toSession } from '../storage/sessionSchemas';
import { findSameDrive } from './transferDuplicates';
import { pickTextFile } from './transferFiles';
import { timeRecordingInSlices } from './transferTiming';

const READ_END_PERCENT = 30;

function shiftFixesToEndAt(fixes, endTimeMs) {
  const offsetMs = endTimeMs - fixes[fixes.length - 1].t;
  for (const fix of fixes) {
    fix.t += offsetMs;
  }
}

// Ids derive from the start time, which two different drives can share.
async function addWithUnusedId(sessions, archive) {
  let idTimeMs = archive.record.startedAtMs;
  while (
    !(await sessions.addSession({ ...archive, id: createSessionId(idTimeMs) }))
  ) {
    idTimeMs += 1;
  }
  return createSessionId(idTimeMs);
}

/** Resolves to `{ sessionId, isDuplicate, hasDate }`, or null without a file. */
export async function importRecording({ services, sessions }, job) {
  const file = await pickTextFile(services.files, job);
  if (file === null) {
    return null;
  }
  const { name, fixes } = await job.runSlices(
    readRecordingInSlices(file.text),
    0,
    READ_END_PERCENT,
  );
  const hasDate = fixes.some(fix => fix.t >= MIN_EPOCH_MS);
  if (!hasDate) {
    shiftFixesToEndAt(fixes, services.clock.getEpochMs());
  }
  const archive = await job.runSlices(
    timeRecordingInSlices({
      name: name ?? removeExtension(file.fileName),
      fixes,
    }),
    READ_END_PERCENT,
    100,
  );
  if (archive === null) {
    throw new TransferError('tooFewFixes');
  }
  const session = toSession(archive);
  if (session.noLapReason === 'offCircuit') {
    throw new TransferError('otherCircuit');
  }
  const duplicate = findSameDrive(sessions.store.getState().sessions, session, {
    hasDate,
  });
  const sessionId =
    duplicate?.id ?? (await job.save(() => addWithUnusedId(sessions, archive)));
  return { sessionId, isDuplicate: duplicate !== undefined, hasDate };
}
