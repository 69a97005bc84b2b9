import { getVocabulary } from '../../src/i18n/vocabulary';
import { corners, getPointAt, toLatLon } from '../../src/track';
import { formatLapTime } from '../../src/utils/format';

function describeCorner({
  id,
  name,
  direction,
  severity,
  caution,
  entryDistM,
  apexDistM,
}) {
  return {
    id,
    name,
    direction,
    severity,
    caution: caution && getVocabulary('en').cautions[caution],
    entry: toLatLon(getPointAt(entryDistM)),
    apex: toLatLon(getPointAt(apexDistM)),
  };
}

export function formatJson({ fixes, ...results }) {
  return JSON.stringify({
    fixes,
    corners: corners.map(describeCorner),
    ...results,
  });
}

function formatLap({ layout, timeMs, sectorMs, valid }, index) {
  const sectors = sectorMs.map(splitMs => formatLapTime(splitMs)).join(' ');
  return `Lap ${index + 1} (${layout}, ${valid ? 'valid' : 'invalid'}): ${formatLapTime(timeMs, 3)}, sectors ${sectors || 'incomplete'}`;
}

export function formatTranscript(report, filePath) {
  const startTimeMs = report.modes[0].t;
  const timeline = [
    ...report.modes.map(({ t, mode }) => ({ t, text: `[${mode} mode]` })),
    ...report.calls.map(({ spokenAt, text }) => ({ t: spokenAt, text })),
  ].sort((first, second) => first.t - second.t);
  return [
    `${filePath}: ${report.fixes} fixes`,
    ...timeline.map(
      ({ t, text }) =>
        `${formatLapTime(t - startTimeMs, 1).padStart(10)}  ${text}`,
    ),
    ...report.laps.map(formatLap),
    `Laps ${report.laps.length}, top speed ${Math.round(report.topSpeedKmh)} km/h, distance ${report.distanceM} m, stored ${report.storedBytes} bytes`,
  ].join('\n');
}
