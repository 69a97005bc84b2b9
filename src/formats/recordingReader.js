import { isBackup } from './backupFile';
import { readCsv } from './csvReader';
import { readGpx } from './gpxReader';
import { assertFileSize, MAX_HEADER_LENGTH } from './limits';
import { toSingleLine } from './text';
import { TransferError } from './transferError';
import { readVbo } from './vboReader';

const READERS = { csv: readCsv, gpx: readGpx, vbo: readVbo };

// The extension is not used: Android's picker can return a name without one.
function detectFormat(text) {
  const header = text.slice(0, MAX_HEADER_LENGTH).trim();
  if (header === '') {
    throw new TransferError('emptyFile');
  }
  if (header.includes('\0')) {
    throw new TransferError('notText');
  }
  if (isBackup(header)) {
    throw new TransferError('isBackup');
  }
  if (header.startsWith('<') && /<(\w+:)?gpx[\s>]/i.test(header)) {
    return 'gpx';
  }
  return /^[ \t]*\[(header|column names|data)\]/im.test(header) ? 'vbo' : 'csv';
}

// A spreadsheet saves 1653983971010 as 1.65398E+12.
function hasRoundedTimes(fixes) {
  let collisionCount = 0;
  for (let index = 1; index < fixes.length; index++) {
    const fix = fixes[index];
    const previous = fixes[index - 1];
    if (
      fix.t === previous.t &&
      (fix.lat !== previous.lat || fix.lon !== previous.lon)
    ) {
      collisionCount += 1;
    }
  }
  return collisionCount > fixes.length / 2;
}

/**
 * Returns `{ format, name, fixes }`: raw fixes in file order, with null for an
 * unknown value. Yields its progress, from 0 to 1. Throws a `TransferError`.
 */
export function* readRecordingInSlices(text) {
  assertFileSize(text.length);
  const format = detectFormat(text);
  const { name = '', fixes: positions } = yield* READERS[format](text);
  const fixes = positions.filter(fix => fix.t !== null);
  if (fixes.length === 0) {
    throw new TransferError(positions.length === 0 ? 'noFixes' : 'noTimes');
  }
  if (hasRoundedTimes(fixes)) {
    throw new TransferError('roundedTimes');
  }
  return { format, name: toSingleLine(name) || null, fixes };
}
