import {
  getForwardDistance,
  getSectionAt,
  track,
  wrapDistance,
} from '../../track';
import { interpolate } from '../../utils/math';
import { LAYOUTS } from '../layouts';
import {
  createLapProfile,
  getMinSpeed,
  getSpeedAt,
  sampleProfile,
} from './lapProfile';

const LARGEST_LOSS_COUNT = 3;
const SECTION_INTERVAL_COUNT = 40;
// A smaller difference is within the error of a phone's GPS.
export const MIN_SIGNIFICANT_DELTA_MS = 250;

/**
 * Compares two laps at progressM. deltaMs is how far `profile` is behind; it is
 * only interpolated where isMeasured is false, in a gap of either recording.
 */
export function compareAt(profile, reference, progressM) {
  const sample = sampleProfile(profile, progressM);
  const referenceSample = sampleProfile(reference, progressM);
  return {
    progressM,
    distM: wrapDistance(LAYOUTS[profile.layout].startDistM + progressM),
    deltaMs: Math.round(sample.elapsedMs - referenceSample.elapsedMs),
    speedKmh: sample.speedKmh,
    referenceSpeedKmh: referenceSample.speedKmh,
    isMeasured: sample.speedKmh !== null && referenceSample.speedKmh !== null,
  };
}

/** Cuts a layout at the section borders; distances are from its start line. */
function listSectionSpans(layout) {
  const { startDistM, lengthM } = LAYOUTS[layout];
  const starts = [
    { section: getSectionAt(startDistM), fromM: 0 },
    ...track.sections
      .map(section => ({
        section,
        fromM: getForwardDistance(startDistM, section.startM),
      }))
      .filter(({ fromM }) => fromM < lengthM)
      .sort((first, second) => first.fromM - second.fromM),
  ];
  return starts.map((start, index) => ({
    ...start,
    toM: starts[index + 1]?.fromM ?? lengthM,
  }));
}

/**
 * Returns `{ section, deltaMs, isMeasured }` for each track section in driving
 * order. A positive delta is a loss; the deltas sum to the lap time difference.
 */
export function compareSections(profile, reference) {
  // A full lap starts and ends in the same section.
  const resultBySection = new Map();
  for (const { section, fromM, toM } of listSectionSpans(profile.layout)) {
    const from = compareAt(profile, reference, fromM);
    const to = compareAt(profile, reference, toM);
    const { deltaMs = 0, isMeasured = true } =
      resultBySection.get(section) ?? {};
    resultBySection.set(section, {
      section,
      deltaMs: deltaMs + to.deltaMs - from.deltaMs,
      isMeasured: isMeasured && from.isMeasured && to.isMeasured,
    });
  }
  return [...resultBySection.values()];
}

/** Returns `{ section, deltaMs }` by section name for two `{ lap, fixes }`. */
export function listSectionDeltas(recording, referenceRecording) {
  const [profile, reference] = [recording, referenceRecording].map(
    ({ lap, fixes }) => createLapProfile(lap, fixes),
  );
  if (!profile || !reference) {
    return [];
  }
  return compareSections(profile, reference).map(({ section, deltaMs }) => ({
    section: section.name,
    deltaMs,
  }));
}

function getSectionSpeeds(profile, { startM, endM }) {
  const { startLine, finishLine } = LAYOUTS[profile.layout];
  const isInLayout = distM =>
    getForwardDistance(startLine.distM, distM) < profile.lengthM;
  // Bridge to Gantry starts and ends in the middle of a section.
  const fromM = isInLayout(startM) ? startM : startLine.distM;
  const toM = isInLayout(endM) ? endM : finishLine.distM;
  return {
    entryKmh: getSpeedAt(profile, fromM),
    minKmh: getMinSpeed(profile, fromM, toM),
    traceKmh: Array.from({ length: SECTION_INTERVAL_COUNT + 1 }, (_, index) =>
      getSpeedAt(
        profile,
        interpolate(fromM, toM, index / SECTION_INTERVAL_COUNT),
      ),
    ),
  };
}

/** Returns the three largest losses, with both laps' speeds in each section. */
export function findLargestLosses(profile, reference) {
  return compareSections(profile, reference)
    .filter(
      ({ deltaMs, isMeasured }) =>
        isMeasured && deltaMs >= MIN_SIGNIFICANT_DELTA_MS,
    )
    .sort((first, second) => second.deltaMs - first.deltaMs)
    .slice(0, LARGEST_LOSS_COUNT)
    .map(loss => ({
      ...loss,
      speeds: getSectionSpeeds(profile, loss.section),
      referenceSpeeds: getSectionSpeeds(reference, loss.section),
    }));
}

/** Samples both laps at `intervalCount + 1` evenly spaced distances. */
export function compareByDistance(profile, reference, intervalCount) {
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    compareAt(profile, reference, profile.lengthM * (index / intervalCount)),
  );
}
