import { getNeighbourCorner } from './cornerGuide';
import { sortByPriority } from './quizProgress';

export const ROUND_LENGTH = 10;

const QUESTION_KINDS = ['next', 'name', 'direction'];
// "Lauda-Links" and "Dreifach-Rechts" would answer the question themselves.
const DIRECTION_IN_NAME = /links|rechts/i;
const OPTION_COUNT = 4;
// Distractors lie near the answer, so that the region alone does not reveal it.
const DISTRACTOR_POOL_SIZE = 7;

function shuffleItems(items, getRandom) {
  return items
    .map(item => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns one corner from each of the nearest other sections, shuffled. */
function listDistractors(corner, corners, getRandom) {
  const cornerByName = new Map([[corner.name, corner]]);
  for (let step = 1; cornerByName.size <= DISTRACTOR_POOL_SIZE; step++) {
    for (const offset of [step, -step]) {
      const neighbour = getNeighbourCorner(corners, corner, offset);
      if (!cornerByName.has(neighbour.name)) {
        cornerByName.set(neighbour.name, neighbour);
      }
    }
  }
  return shuffleItems([...cornerByName.values()].slice(1), getRandom);
}

function createOption(kind, { name, direction, severity }) {
  if (kind === 'next') {
    return { id: `${name}:${direction}`, name, direction, severity };
  }
  return kind === 'name' ? { id: name, name } : { id: direction, direction };
}

function listOptionCorners(kind, corner, corners, getRandom) {
  const listBothDirections = candidate =>
    ['L', 'R'].map(direction => ({ ...candidate, direction }));
  if (kind === 'direction') {
    return listBothDirections(corner);
  }
  const candidates = [corner, ...listDistractors(corner, corners, getRandom)];
  if (kind === 'name') {
    return shuffleItems(candidates.slice(0, OPTION_COUNT), getRandom);
  }
  // The next corner often lies in the section that the question names, so the
  // name alone must not identify the answer.
  return shuffleItems(candidates.slice(0, OPTION_COUNT / 2), getRandom).flatMap(
    listBothDirections,
  );
}

/** Returns a question of `kind` whose answer is a property of `corner`. */
export function createQuestion(kind, corner, corners, getRandom) {
  const optionCorners = listOptionCorners(kind, corner, corners, getRandom);
  return {
    kind,
    corner,
    previousCorner: getNeighbourCorner(corners, corner, -1),
    options: optionCorners.map(candidate => createOption(kind, candidate)),
    answerId: createOption(kind, corner).id,
    isRetry: false,
  };
}

/** The kind changes only after a correct answer, so a miss is asked again. */
export function selectQuestionKind(corner, progressEntry) {
  const kinds = QUESTION_KINDS.filter(
    kind => kind !== 'direction' || !DIRECTION_IN_NAME.test(corner.name),
  );
  return kinds[
    (corner.seq + (progressEntry?.correctCount ?? 0)) % kinds.length
  ];
}

/** Returns the questions of one round. `getRandom` returns 0 <= value < 1. */
export function createQuestions({ corners, quizProgress, nowMs, getRandom }) {
  const dueCorners = sortByPriority(corners, quizProgress, nowMs);
  return shuffleItems(dueCorners.slice(0, ROUND_LENGTH), getRandom).map(
    corner => {
      const kind = selectQuestionKind(corner, quizProgress[corner.id]);
      return createQuestion(kind, corner, corners, getRandom);
    },
  );
}
