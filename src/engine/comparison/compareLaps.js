import {
  getForwardDistance,
  getSectionAt,
  track,
  wrapDistance,
} from '../../track';
import { LAYOUTS } from '../layouts';
import {
  createLapProfile,
  getMinSpeed,
  getSpeedAt,
  sampleProfile,
} from './lapProfile';

const LARGEST_LOSS_COUNT = 3;
// A smaller difference is within the error of a phone's GPS.
const MIN_LOSS_MS = 200;

/** Returns how far `profile` is behind `reference` at progressM, in whole ms. */
function getDeltaAt(profile, reference, progressM) {
  return Math.round(
    sampleProfile(profile, progressM).elapsedMs -
      sampleProfile(reference, progressM).elapsedMs,
  );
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
 * Returns `{ section, deltaMs }` for each track section in driving order. A
 * positive delta is a loss, and the deltas sum to the difference in lap time.
 */
export function compareSections(profile, reference) {
  // A full lap starts and ends in the same section.
  const deltaMsBySection = new Map();
  for (const { section, fromM, toM } of listSectionSpans(profile.layout)) {
    const deltaMs =
      getDeltaAt(profile, reference, toM) -
      getDeltaAt(profile, reference, fromM);
    deltaMsBySection.set(
      section,
      (deltaMsBySection.get(section) ?? 0) + deltaMs,
    );
  }
  return Array.from(deltaMsBySection, ([section, deltaMs]) => ({
    section,
    deltaMs,
  }));
}

/** Like compareSections, for two `{ lap, fixes }` and with section names. */
export function listSectionDeltas(recording, referenceRecording) {
  return compareSections(
    createLapProfile(recording.lap, recording.fixes),
    createLapProfile(referenceRecording.lap, referenceRecording.fixes),
  ).map(({ section, deltaMs }) => ({ section: section.name, deltaMs }));
}

function getSectionSpeeds(profile, { startM, endM }) {
  const { startDistM } = LAYOUTS[profile.layout];
  // Bridge to Gantry joins its first section midway.
  const isStartInLayout =
    getForwardDistance(startDistM, startM) < profile.lengthM;
  return {
    entryKmh: getSpeedAt(profile, isStartInLayout ? startM : startDistM),
    minKmh: getMinSpeed(profile, startM, endM),
  };
}

/** Returns the three largest losses, with both laps' speeds in each section. */
export function findLargestLosses(profile, reference) {
  return compareSections(profile, reference)
    .filter(({ deltaMs }) => deltaMs >= MIN_LOSS_MS)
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
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const progressM = profile.lengthM * (index / intervalCount);
    const sample = sampleProfile(profile, progressM);
    const referenceSample = sampleProfile(reference, progressM);
    return {
      progressM,
      distM: wrapDistance(LAYOUTS[profile.layout].startDistM + progressM),
      deltaMs: sample.elapsedMs - referenceSample.elapsedMs,
      speedKmh: sample.speedKmh,
      referenceSpeedKmh: referenceSample.speedKmh,
    };
  });
}
