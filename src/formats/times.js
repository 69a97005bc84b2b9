import { MS_PER_SECOND } from '../utils/units';
import { isMissingValue, parseNumber } from './numbers';
import { createValueError } from './transferError';

/** Times below this (March 1973) count from a logger's start or from midnight. */
export const MIN_EPOCH_MS = 1e11;
const MAX_EPOCH_MS = 1e14;

// The fields are bounded here, because Date.parse in Hermes checks no ranges.
const DATE_TIME_PATTERN =
  /^(\d{4})[-/](0[1-9]|1[0-2])[-/](\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-][01]\d):?([0-5]\d)?)?$/i;
const GERMAN_DATE_PATTERN = /^(\d\d)\.(\d\d)\.(\d{4})/;

/** Parses an ISO 8601 or German date and time; without an offset it is UTC. */
export function parseDateTime(text) {
  const match = DATE_TIME_PATTERN.exec(
    text.trim().replace(GERMAN_DATE_PATTERN, '$3-$2-$1'),
  );
  if (!match) {
    return NaN;
  }
  const [, year, month, day, time, fraction, offsetHours, offsetMinutes] =
    match;
  if (new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== Number(day)) {
    return NaN;
  }
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes ?? '00'}` : 'Z';
  return (
    Date.parse(`${year}-${month}-${day}T${time}${offset}`) +
    Number(`0.${fraction ?? 0}`) * MS_PER_SECOND
  );
}

function parseNumericTime(text, msPerUnit) {
  const value = parseNumber(text);
  return value * (msPerUnit ?? (value < MIN_EPOCH_MS ? MS_PER_SECOND : 1));
}

/**
 * Returns the time in `text` in integer milliseconds, or null if it is missing.
 * Without `msPerUnit`, a number is in seconds unless it is too large for that.
 */
export function readTime(text, lineNumber, msPerUnit) {
  const timeMs = text?.includes(':')
    ? parseDateTime(text)
    : parseNumericTime(text, msPerUnit);
  if (Math.abs(timeMs) < MAX_EPOCH_MS) {
    return Math.round(timeMs);
  }
  if (isMissingValue(text)) {
    return null;
  }
  throw createValueError('invalidTime', text, lineNumber);
}
