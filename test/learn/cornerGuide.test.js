import {
  getNeighbourCorner,
  searchCorners,
} from '../../src/engine/learning/cornerGuide';
import { getVocabulary } from '../../src/i18n/vocabulary';
import { corners } from '../../src/track';

function searchNames(query, language = 'en') {
  const matches = searchCorners(corners, query, getVocabulary(language));
  return [...new Set(matches.map(corner => corner.name))];
}

test.each([
  ['Fuchsröhre', 'Fuchsröhre'],
  ['fuchsrohre', 'Fuchsröhre'],
  ['FUCHSROEHRE', 'Fuchsröhre'],
  ['Fuchsro\u0308hre', 'Fuchsröhre'],
  [' brunnchen ', 'Brünnchen'],
  ['Ex-Muehle', 'Exmühle'],
  ['stefan bellof', 'Stefan-Bellof-S'],
  ['miss hit miss', 'Dreifach-Rechts'],
])('the query "%s" finds %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('a call finds its corners', () => {
  expect(searchNames('left 1')).toEqual(['Sabine-Schmitz-Kurve', 'Wehrseifen']);
});

test('a caution is searched in the language of the app', () => {
  expect(searchNames('rutschig', 'de')).toEqual(['Eiskurve']);
});

test.each(['Eau Rouge', '(', '🏁'])('the query "%s" finds nothing', query => {
  expect(searchNames(query)).toEqual([]);
});

test('an empty query lists all corners in driving order', () => {
  expect(searchCorners(corners, '', getVocabulary('en'))).toEqual(corners);
});

test('neighbours wrap around the start line', () => {
  expect(getNeighbourCorner(corners, corners[0], -1)).toBe(corners.at(-1));
  expect(getNeighbourCorner(corners, corners.at(-1), 1)).toBe(corners[0]);
});
