import { corners } from '../../track';
import { CAUTION_IDS, isCriticalCaution } from '../../track/cautions';

export const GRADES = [1, 2, 3, 4, 5, 6];

export function getBundledCorner(cornerId) {
  return corners.find(corner => corner.id === cornerId);
}

/**
 * Returns the fields that differ from `bundledCorner`, or null if none does.
 * A field left out follows later corrections of the bundled table.
 */
export function createOwnNote(bundledCorner, { severity, caution }) {
  const ownNote = {
    ...(severity !== bundledCorner.severity && { severity }),
    ...(caution !== bundledCorner.caution && { caution }),
  };
  return Object.keys(ownNote).length > 0 ? ownNote : null;
}

function applyOwnNote(bundledCorner, { severity, caution } = {}) {
  // A caution id of a later release has no text here, and cannot be spoken.
  const isCautionKnown = caution === null || CAUTION_IDS.includes(caution);
  const ownNote = createOwnNote(bundledCorner, {
    severity: severity ?? bundledCorner.severity,
    caution: isCautionKnown ? caution : bundledCorner.caution,
  });
  return ownNote
    ? { ...bundledCorner, ...ownNote, hasOwnNote: true }
    : bundledCorner;
}

/** Returns the bundled corners with `ownNotes` (by corner id) applied. */
export function applyOwnNotes(ownNotes) {
  return corners.map(corner => applyOwnNote(corner, ownNotes[corner.id]));
}

/** Returns the bundled jump or crest that `caution` would silence, or null. */
export function findRemovedWarning(cornerId, caution) {
  const bundledCaution = getBundledCorner(cornerId).caution;
  return isCriticalCaution(bundledCaution) && caution !== bundledCaution
    ? bundledCaution
    : null;
}
