import { createValueError } from './transferError';

export const ARCMINUTES_PER_DEGREE = 60;

const MISSING_VALUE_PATTERN = /^(-|nan|null|none|#?n\/?a)?$/i;
// Tried last, so that a single separator, as in 1,234, is a decimal mark.
const GROUPED_NUMBER_PATTERN =
  /^([+-]?\d{1,3}([.,'’\s])\d{3}(?:\2\d{3}){0,4})(?:(?!\2)[.,](\d+))?$/;

export function isMissingValue(text) {
  return text === undefined || MISSING_VALUE_PATTERN.test(text.trim());
}

function parseLocalizedNumber(text) {
  // A spreadsheet marks a number kept as text with a leading apostrophe.
  const plainText = text
    .trim()
    .replace(/^'(?=.)/, '')
    .replace('−', '-');
  const value = Number(plainText.replace(',', '.'));
  const match = Number.isNaN(value) && GROUPED_NUMBER_PATTERN.exec(plainText);
  if (!match) {
    return value;
  }
  const [, integerPart, separator, fraction = '0'] = match;
  return Number(`${integerPart.split(separator).join('')}.${fraction}`);
}

/** Parses `text` with a decimal point or comma; returns NaN if it is no number. */
export function parseNumber(text = '') {
  const value = Number(text);
  if (value === 0 && text.trim() === '') {
    return NaN;
  }
  return Number.isNaN(value) ? parseLocalizedNumber(text) : value;
}

/** Returns the number in `text`, or null if it is missing; throws otherwise. */
export function readNumber(text, lineNumber) {
  const value = parseNumber(text);
  if (Number.isFinite(value)) {
    return value;
  }
  if (isMissingValue(text)) {
    return null;
  }
  throw createValueError('invalidNumber', text, lineNumber);
}

/** Reads a speed, accuracy or heading. Loggers write -1 for unknown. */
export function readMeasurement(text, lineNumber, scale = 1) {
  const value = readNumber(text, lineNumber);
  return value === null || value < 0 ? null : value * scale;
}

function createCoordinateReader(maxDeg) {
  return function readCoordinate(text, lineNumber, unitsPerDegree = 1) {
    const value = readNumber(text, lineNumber);
    if (Math.abs(value) > maxDeg * unitsPerDegree) {
      throw createValueError('invalidPosition', text, lineNumber);
    }
    return value === null ? null : value / unitsPerDegree;
  };
}

export const readLatitude = createCoordinateReader(90);
export const readLongitude = createCoordinateReader(180);

/** Formats `value` with at most `fractionDigits` decimals. */
export function formatNumber(value, fractionDigits) {
  return String(Number(value.toFixed(fractionDigits)));
}
