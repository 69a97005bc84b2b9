import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../utils/units';
import { findColumns, isColumnPresent } from './columns';
import { MAX_HEADER_LENGTH } from './limits';
import { convertUnlabelledSpeeds, KMH_PER_SPEED_UNIT } from './motion';
import {
  ARCMINUTES_PER_DEGREE,
  parseNumber,
  readLatitude,
  readLongitude,
  readMeasurement,
} from './numbers';
import { detectNewline, getLineSlice } from './text';
import { parseDateTime } from './times';
import { createValueError, TransferError } from './transferError';

const CREATION_DATE_PATTERN = /\b(\d\d?)[/.-](\d\d?)[/.-](\d{4})\b/;
const CREATION_TIME_PATTERN = /\b\d\d:\d\d/;
// Further apart than this, creation and first fix lie either side of midnight.
const MAX_CREATION_OFFSET_MS = 18 * MS_PER_HOUR;

/** Returns the lines of each section before [data], and where the data starts. */
function readSections(text, newline) {
  const lines = text.slice(0, MAX_HEADER_LENGTH).split(newline);
  const sections = new Map([['preamble', []]]);
  let sectionName = 'preamble';
  let offset = 0;
  for (const [index, paddedLine] of lines.entries()) {
    const line = paddedLine.trim();
    offset += paddedLine.length + newline.length;
    if (line.startsWith('[') && line.endsWith(']')) {
      sectionName = line.slice(1, -1).toLowerCase();
      sections.set(sectionName, []);
    } else if (line !== '') {
      sections.get(sectionName).push(line);
    }
    if (sectionName === 'data') {
      return { sections, offset, lineNumber: index + 2 };
    }
  }
  throw new TransferError('noFixes');
}

function findVboColumns(sections) {
  const headings = (sections.get('column names') ?? []).join(' ').split(/\s+/);
  const columns = findColumns({ headings });
  if (!isColumnPresent(columns.lat) || !isColumnPresent(columns.lon)) {
    throw new TransferError('noFixes');
  }
  if (!isColumnPresent(columns.time)) {
    throw new TransferError('noTimes');
  }
  // Only the [header] section names the unit, as in "velocity kmh".
  const { speed } = findColumns({ headings: sections.get('header') ?? [] });
  return {
    ...columns,
    speed: { index: columns.speed.index, scale: speed.scale },
  };
}

function findSessionName(sections) {
  const line = sections
    .get('session data')
    ?.find(item => /^name\s/i.test(item));
  return line?.slice('name'.length);
}

/** Reads "File created on DD/MM/YYYY at HH:MM"; returns null without a date. */
function readCreationTimeMs(sections) {
  const preamble = sections.get('preamble').join(' ');
  const [date, day, month, year] = CREATION_DATE_PATTERN.exec(preamble) ?? [];
  if (!date) {
    return null;
  }
  const [time] = CREATION_TIME_PATTERN.exec(preamble) ?? ['12:00'];
  const timeMs = parseDateTime(
    `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}T${time}:00`,
  );
  if (Number.isNaN(timeMs)) {
    throw createValueError('invalidDate', date, 1);
  }
  return timeMs;
}

/** Reads HHMMSS.SS as milliseconds since midnight. */
function readTimeOfDayMs(text, lineNumber) {
  const value = parseNumber(text);
  const hours = Math.floor(value / 10000);
  const minutes = Math.floor(value / 100) % 100;
  const seconds = value % 100;
  if (!(value >= 0 && hours <= 24 && minutes < 60 && seconds < 61)) {
    throw createValueError('invalidTimeOfDay', text, lineNumber);
  }
  return Math.round(
    hours * MS_PER_HOUR + minutes * MS_PER_MINUTE + seconds * MS_PER_SECOND,
  );
}

/** Returns the time with `timeOfDayMs` that is nearest to `referenceMs`. */
function getNearestTimeMs(timeOfDayMs, referenceMs) {
  const dayCount = Math.round((referenceMs - timeOfDayMs) / MS_PER_DAY);
  return dayCount * MS_PER_DAY + timeOfDayMs;
}

function getFirstTimeMs(timeOfDayMs, creationTimeMs) {
  if (creationTimeMs === null) {
    return timeOfDayMs;
  }
  const sameDayMs =
    Math.floor(creationTimeMs / MS_PER_DAY) * MS_PER_DAY + timeOfDayMs;
  return Math.abs(sameDayMs - creationTimeMs) <= MAX_CREATION_OFFSET_MS
    ? sameDayMs
    : getNearestTimeMs(timeOfDayMs, creationTimeMs);
}

/** Returns the fix of a data `line`, with `t` as the time of day, or null. */
function readFix(line, columns, lineNumber) {
  const { time, lat, lon, speed, accuracy, heading } = columns;
  const cells = line.trim().split(/\s+/);
  if (cells.length <= Math.max(time.index, lat.index, lon.index)) {
    return null;
  }
  const latDeg = readLatitude(
    cells[lat.index],
    lineNumber,
    ARCMINUTES_PER_DEGREE,
  );
  const westDeg = readLongitude(
    cells[lon.index],
    lineNumber,
    ARCMINUTES_PER_DEGREE,
  );
  if (latDeg === null || westDeg === null) {
    return null;
  }
  return {
    t: readTimeOfDayMs(cells[time.index], lineNumber),
    lat: latDeg,
    lon: -westDeg,
    speedKmh: readMeasurement(cells[speed.index], lineNumber, speed.scale),
    accuracyM: readMeasurement(cells[accuracy.index], lineNumber),
    headingDeg: readMeasurement(cells[heading.index], lineNumber),
  };
}

/** Reads a Racelogic VBO file. Yields its progress, from 0 to 1. */
export function* readVbo(text) {
  const newline = detectNewline(text);
  const { sections, ...dataStart } = readSections(text, newline);
  const columns = findVboColumns(sections);
  const creationTimeMs = readCreationTimeMs(sections);
  const fixes = [];
  let { offset, lineNumber } = dataStart;

  while (offset < text.length) {
    const slice = getLineSlice(text, offset, newline);
    const lines = slice.split(newline);
    for (let index = 0; index < lines.length; index++) {
      const fix = readFix(lines[index], columns, lineNumber + index);
      if (fix) {
        fix.t =
          fixes.length === 0
            ? getFirstTimeMs(fix.t, creationTimeMs)
            : getNearestTimeMs(fix.t, fixes[fixes.length - 1].t);
        fixes.push(fix);
      }
    }
    offset += slice.length;
    lineNumber += lines.length - 1;
    yield offset / text.length;
  }
  if (columns.speed.scale === undefined) {
    convertUnlabelledSpeeds(fixes, KMH_PER_SPEED_UNIT.kmh);
  }
  return { name: findSessionName(sections), fixes };
}
