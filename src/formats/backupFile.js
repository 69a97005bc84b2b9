import * as v from 'valibot';
import { learnBackupSchema } from '../storage/learnSchema';
import { sessionArchiveSchema } from '../storage/sessionSchemas';
import { settingsSchema } from '../storage/settingsSchema';
import { decodeVersioned, encodeVersioned } from '../storage/versionedValue';
import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB } from './limits';
import { TransferError } from './transferError';

const BACKUP_MARKER = 'beifahrer-backup';
// Session names are the only text that takes more than one byte a character.
const MAX_BACKUP_LENGTH = 0.99 * MAX_FILE_SIZE_BYTES;

// Consents and onboarding steps are not listed: each phone asks for its own.
const backupSettingsSchema = v.pick(settingsSchema, [
  'units',
  'language',
  'voiceOn',
  'volumeBoost',
  'leadSec',
  'leadInMs',
  'detail',
  'racingLineDefault',
  'orientation',
  'keepAwake',
  'lapTimes',
]);

const backupSchema = v.object({
  format: v.literal(BACKUP_MARKER),
  settings: backupSettingsSchema,
  learn: learnBackupSchema,
  sessions: v.array(v.unknown()),
});

export function isBackup(text) {
  return /^\s*\{/.test(text) && text.includes(`"${BACKUP_MARKER}"`);
}

/** `sessions` holds session archives. */
export function writeBackup({ settings, learn, sessions }) {
  const text = encodeVersioned({
    format: BACKUP_MARKER,
    settings: v.parse(backupSettingsSchema, settings),
    learn,
    sessions,
  });
  if (text.length > MAX_BACKUP_LENGTH) {
    throw new TransferError('backupTooLarge', { limitMb: MAX_FILE_SIZE_MB });
  }
  return text;
}

/** Returns the validated content of a backup. Yields its progress, 0 to 1. */
export function* readBackupInSlices(text) {
  if (!isBackup(text)) {
    throw new TransferError('notBackup');
  }
  // Trimming removes a byte order mark, which JSON.parse rejects.
  const { status, data } = decodeVersioned(text.trimStart(), backupSchema);
  if (status !== 'ok') {
    throw new TransferError(
      status === 'newer' ? 'newerBackup' : 'damagedBackup',
    );
  }
  const sessions = [];
  for (const archive of data.sessions) {
    const result = v.safeParse(sessionArchiveSchema, archive, {
      abortEarly: true,
    });
    if (!result.success) {
      throw new TransferError('damagedBackup');
    }
    sessions.push(result.output);
    yield sessions.length / data.sessions.length;
  }
  return { settings: data.settings, learn: data.learn, sessions };
}
