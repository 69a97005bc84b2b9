import { csvWriter } from './csvWriter';
import { gpxWriter } from './gpxWriter';
import { getHeadingDeg } from './motion';
import { toSingleLine } from './text';
import { TransferError } from './transferError';
import { vboWriter } from './vboWriter';

const FIXES_PER_SLICE = 500;
const WRITERS = { gpx: gpxWriter, csv: csvWriter, vbo: vboWriter };

export const EXPORT_FORMATS = Object.keys(WRITERS);

/** Returns the export format that the extension of `fileName` names. */
export function getExportFormat(fileName) {
  const format = EXPORT_FORMATS.find(extension =>
    fileName.toLowerCase().endsWith(`.${extension}`),
  );
  if (!format) {
    throw new TransferError('unknownExtension', { fileName });
  }
  return format;
}

export function getMimeType(format) {
  return WRITERS[format].mimeType;
}

function normalizeMeasurement(value) {
  return Number.isFinite(value) && value >= 0 ? value : null;
}

function createExportFix(fixes, index) {
  const { t, lat, lon, speedKmh, accuracyM } = fixes[index];
  const headingDeg = getHeadingDeg(fixes, index);
  return {
    t: Math.round(t),
    lat,
    lon,
    speedKmh: normalizeMeasurement(speedKmh),
    accuracyM: normalizeMeasurement(accuracyM),
    // GPX requires a course below 360, also after rounding.
    headingDeg:
      headingDeg === null ? null : (Math.round(headingDeg * 100) / 100) % 360,
  };
}

/** Returns the text of a recording in `format`. Yields its progress, 0 to 1. */
export function* writeRecordingInSlices(format, { name, fixes }) {
  if (fixes.length === 0) {
    throw new TransferError('nothingToExport');
  }
  const { formatHeader, formatFix, footer } = WRITERS[format];
  const parts = [
    formatHeader({ name: toSingleLine(name ?? ''), startTimeMs: fixes[0].t }),
  ];
  for (let start = 0; start < fixes.length; start += FIXES_PER_SLICE) {
    const end = Math.min(start + FIXES_PER_SLICE, fixes.length);
    const lines = [];
    for (let index = start; index < end; index++) {
      lines.push(formatFix(createExportFix(fixes, index)));
    }
    parts.push(lines.join(''));
    yield end / fixes.length;
  }
  return [...parts, footer].join('');
}
