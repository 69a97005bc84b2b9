import { getNeighbourCorner } from './cornerGuide';
import { sortByPriority } from './quizProgress';

export const ROUND_LENGTH = 10;

const QUESTION_KINDS = ['next', 'name', 'direction'];
// "Lauda-Links" and "Dreifach-Rechts" would answer the question themselves.
const DIRECTION_IN_NAME = /links|rechts/i;
const DISTRACTOR_COUNT = 3;
// Distractors lie near the answer, so that the region alone does not reveal it.
const DISTRACTOR_POOL_SIZE = 7;

function shuffleItems(items, getRandom) {
  return items
    .map(item => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

// Options with equal ids count as the same answer. A 'next' id leaves out the
// grade, so that no two options differ by the grade alone.
const OPTION_FACTORIES = {
  name: ({ name }) => ({ id: name, name }),
  direction: ({ direction }) => ({ id: direction, direction }),
  next: ({ name, direction, severity }) => ({
    id: `${name}:${direction}`,
    name,
    direction,
    severity,
  }),
};

function createOptions(kind, corner, corners, getRandom) {
  const createOption = OPTION_FACTORIES[kind];
  if (kind === 'direction') {
    return ['L', 'R'].map(direction => createOption({ direction }));
  }
  const candidates = [createOption(corner)];
  for (let step = 1; candidates.length <= DISTRACTOR_POOL_SIZE; step++) {
    for (const offset of [step, -step]) {
      const option = createOption(getNeighbourCorner(corners, corner, offset));
      if (!candidates.some(({ id }) => id === option.id)) {
        candidates.push(option);
      }
    }
  }
  const [answer, ...pool] = candidates;
  const distractors = shuffleItems(pool, getRandom).slice(0, DISTRACTOR_COUNT);
  return shuffleItems([answer, ...distractors], getRandom);
}

/** Returns a question of `kind` whose answer is a property of `corner`. */
export function createQuestion(kind, corner, corners, getRandom) {
  return {
    kind,
    corner,
    previousCorner: getNeighbourCorner(corners, corner, -1),
    options: createOptions(kind, corner, corners, getRandom),
    answerId: OPTION_FACTORIES[kind](corner).id,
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
