import { getForwardDistance, track } from '../../track';
import { composeCornerNote } from '../noteWording';

/** Returns the corner `offset` positions after `corner`, around the loop. */
export function getNeighbourCorner(corners, corner, offset) {
  const index = corners.findIndex(({ id }) => id === corner.id);
  return corners[(index + offset + corners.length) % corners.length];
}

/** Returns the metres from the start line to the entry of `corner`. */
export function getLapDistance(corner) {
  return getForwardDistance(track.startLine.distM, corner.entryDistM);
}

/** Maps "Fuchsröhre", "fuchsroehre" and "Fuchs-rohre" to the same text. */
function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([aou])e/g, '$1')
    .replace(/ß/g, 'ss')
    .replace(/[\s,.-]/g, '');
}

/** Returns the `corners` whose name, call or caution contains `query`. */
export function searchCorners(corners, query, vocabulary) {
  const normalizedQuery = normalizeSearchText(query);
  return corners.filter(corner =>
    [
      corner.name,
      composeCornerNote(corner, vocabulary, 'basic'),
      corner.spokenNames[vocabulary.language],
      vocabulary.cautions[corner.caution] ?? '',
    ].some(text => normalizeSearchText(text).includes(normalizedQuery)),
  );
}
