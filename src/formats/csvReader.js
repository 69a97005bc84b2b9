import Papa from 'papaparse';
import { findColumns, isColumnPresent } from './columns';
import { readCsvHeader } from './csvHeader';
import { convertUnlabelledSpeeds, KMH_PER_SPEED_UNIT } from './motion';
import {
  parseNumber,
  readLatitude,
  readLongitude,
  readMeasurement,
  readNumber,
} from './numbers';
import { getLineSlice } from './text';
import { readTime } from './times';
import { TransferError } from './transferError';

// A spreadsheet's error value, such as #DIV/0!, is not a comment.
const COMMENT_PATTERN = /^\s*#(?![A-Z/0]+[!?]$)/;

/** Parses the complete rows of the slice at `offset`; `length` is their extent. */
function parseSlice(text, offset, lineNumber, { delimiter, newline }) {
  const slice = getLineSlice(text, offset, newline);
  const { data: rows, errors } = Papa.parse(slice, { delimiter, newline });
  if (errors.length === 0) {
    if (slice.endsWith(newline)) {
      rows.pop();
    }
    return { rows, length: slice.length };
  }
  // A quoted cell may span the end of the slice, so its row starts the next one.
  const completeRowCount = errors[0].row;
  if (completeRowCount === 0) {
    throw new TransferError('unbalancedQuote', { lineNumber });
  }
  const { data, meta } = Papa.parse(slice, {
    delimiter,
    newline,
    preview: completeRowCount,
  });
  return { rows: data, length: meta.cursor };
}

/** Returns which header row `cells` is, judged by its latitude cell, or null. */
function getHeaderRowKind(cells, header, columns) {
  const cell = cells[columns.lat.index];
  if (cell === undefined || !Number.isNaN(parseNumber(cell))) {
    return null;
  }
  if (cell === header.headings[columns.lat.index]) {
    return 'headings';
  }
  if (/^\s*(deg|degrees|°)\s*$/i.test(cell)) {
    return 'units';
  }
  return /gps/i.test(cell) ? 'sources' : null;
}

function isFixRow(cells, columns, lineNumber) {
  return (
    cells.length > Math.max(columns.lat.index, columns.lon.index) &&
    // TrackAddict repeats the last position on the rows of its other sensors.
    (!isColumnPresent(columns.gpsUpdate) ||
      readNumber(cells[columns.gpsUpdate.index], lineNumber) === 1)
  );
}

// An unquoted decimal comma shifts every later value into the wrong column.
function assertCellCount(cells, columnCount, lineNumber) {
  if (
    cells.length > columnCount &&
    cells.slice(columnCount).some(cell => cell.trim() !== '')
  ) {
    throw new TransferError('tooManyValues', { lineNumber });
  }
}

function readFix(cells, columns, lineNumber) {
  const { time, lat, lon, speed, accuracy, heading } = columns;
  const latDeg = readLatitude(cells[lat.index], lineNumber);
  const lonDeg = readLongitude(cells[lon.index], lineNumber);
  if (latDeg === null || lonDeg === null) {
    return null;
  }
  return {
    t: readTime(cells[time.index], lineNumber, time.scale),
    lat: latDeg,
    lon: lonDeg,
    speedKmh: readMeasurement(cells[speed.index], lineNumber, speed.scale),
    accuracyM: readMeasurement(
      cells[accuracy.index],
      lineNumber,
      accuracy.scale,
    ),
    headingDeg: readMeasurement(cells[heading.index], lineNumber),
  };
}

/** Reads a CSV by its column names. Yields its progress, from 0 to 1. */
export function* readCsv(text) {
  const { name, headings, ...layout } = readCsvHeader(text);
  let header = { headings };
  const fixes = [];
  let columns = findColumns(header);
  let { offset, lineNumber } = layout;
  if (!isColumnPresent(columns.time)) {
    throw new TransferError('noTimeColumn');
  }

  function readHeaderRow(kind, cells) {
    // Concatenated files repeat the whole header, starting with the headings.
    if (kind === 'headings') {
      header = {};
    }
    if (!header[kind]) {
      header[kind] = cells;
      columns = findColumns(header);
    }
  }

  function readRow(cells) {
    if (COMMENT_PATTERN.test(cells[0])) {
      return;
    }
    const headerRowKind = getHeaderRowKind(cells, header, columns);
    if (headerRowKind) {
      readHeaderRow(headerRowKind, cells);
    } else if (isFixRow(cells, columns, lineNumber)) {
      assertCellCount(cells, header.headings.length, lineNumber);
      const fix = readFix(cells, columns, lineNumber);
      if (fix) {
        fixes.push(fix);
      }
    }
  }

  while (offset < text.length) {
    const { rows, length } = parseSlice(text, offset, lineNumber, layout);
    for (const cells of rows) {
      readRow(cells);
      lineNumber += 1;
    }
    offset += length;
    yield offset / text.length;
  }
  if (columns.speed.scale === undefined) {
    convertUnlabelledSpeeds(fixes, KMH_PER_SPEED_UNIT.kmh);
  }
  return { name, fixes };
}
