import { createRandom } from '../../dev/simulator/random';
import {
  applyOwnNotes,
  getBundledCorner,
} from '../../src/engine/learning/ownNotes';
import {
  applyAnswer,
  countByMastery,
  getMastery,
  sortByPriority,
} from '../../src/engine/learning/quizProgress';
import {
  createQuestion,
  createQuestions,
  ROUND_LENGTH,
  selectQuestionKind,
} from '../../src/engine/learning/quizQuestions';
import {
  advanceRound,
  createRound,
  getCurrentQuestion,
  selectOption,
} from '../../src/engine/learning/quizRound';
import { createApproachShape } from '../../src/screens/Quiz/stretchShape';
import { corners } from '../../src/track';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/utils/units';

const AREMBERG = getBundledCorner('aremberg');
let getRandom;

beforeEach(() => {
  getRandom = createRandom(1).nextUniform;
});

function createEntry(...results) {
  return results.reduce(
    (entry, isCorrect) => applyAnswer(entry, isCorrect, 0),
    undefined,
  );
}

function listQuestions(quizProgress = {}, nowMs = 0) {
  return createQuestions({ corners, quizProgress, nowMs, getRandom });
}

describe('progress', () => {
  test.each([
    [[], 'new'],
    [[true, true], 'learning'],
    [[true, true, true], 'known'],
    [[true, true, true, false], 'missed'],
    [[true, true, false, true], 'learning'],
  ])('the answers %j leave a corner %s', (results, expected) => {
    expect(getMastery(createEntry(...results))).toBe(expected);
  });

  test('a missed corner comes back first, and a passed one last', () => {
    const quizProgress = {
      bergwerk: createEntry(false),
      aremberg: createEntry(true),
    };

    const sorted = sortByPriority(corners, quizProgress, 1000);

    expect([sorted[0].id, sorted.at(-1).id]).toEqual(['bergwerk', 'aremberg']);
  });

  test('a known corner is reviewed before new ones after a day', () => {
    const quizProgress = { aremberg: createEntry(true, true, true) };

    expect(sortByPriority(corners, quizProgress, MS_PER_DAY)[0]).toBe(AREMBERG);
  });

  test('thirty flawless rounds make every corner known', () => {
    const quizProgress = {};
    for (let roundIndex = 0; roundIndex < 30; roundIndex++) {
      const nowMs = roundIndex * MS_PER_MINUTE;
      for (const { corner } of listQuestions(quizProgress, nowMs)) {
        quizProgress[corner.id] = applyAnswer(
          quizProgress[corner.id],
          true,
          nowMs,
        );
      }
    }

    expect(countByMastery(corners, quizProgress).known).toBe(corners.length);
  });
});

describe('questions', () => {
  test('a round asks about ten different corners', () => {
    expect(new Set(listQuestions().map(({ corner }) => corner.id)).size).toBe(
      ROUND_LENGTH,
    );
  });

  test('three correct answers cover the three kinds of question', () => {
    const kinds = [
      createEntry(),
      createEntry(true),
      createEntry(true, true),
    ].map(entry => selectQuestionKind(AREMBERG, entry));

    expect(kinds.sort()).toEqual(['direction', 'name', 'next']);
  });

  test('a miss repeats the kind of question', () => {
    expect(selectQuestionKind(AREMBERG, createEntry(true, false))).toBe(
      selectQuestionKind(AREMBERG, createEntry(true)),
    );
  });

  test.each(['lauda-links', 'dreifach-rechts'])(
    'the direction of %s is never asked',
    cornerId => {
      const kinds = [0, 1, 2].map(correctCount =>
        selectQuestionKind(getBundledCorner(cornerId), { correctCount }),
      );

      expect(kinds).not.toContain('direction');
    },
  );

  test.each([
    ['name', 4],
    ['next', 4],
    ['direction', 2],
  ])(
    'every %s question has %d distinct options with the answer',
    (kind, optionCount) => {
      for (const corner of corners) {
        const { options, answerId } = createQuestion(
          kind,
          corner,
          corners,
          getRandom,
        );
        const optionIds = new Set(options.map(option => option.id));

        expect(optionIds.size).toBe(optionCount);
        expect(optionIds).toContain(answerId);
      }
    },
  );

  test('the options of what comes next pair two names with both directions', () => {
    const { options } = createQuestion('next', AREMBERG, corners, getRandom);
    const { name: otherName } = options.find(({ name }) => name !== 'Aremberg');

    expect(new Set(options.map(option => option.id))).toEqual(
      new Set(['Aremberg:L', 'Aremberg:R', `${otherName}:L`, `${otherName}:R`]),
    );
  });

  test('the answer takes every index among the options', () => {
    const answerIndices = corners.map(corner => {
      const { options, answerId } = createQuestion(
        'name',
        corner,
        corners,
        getRandom,
      );
      return options.findIndex(option => option.id === answerId);
    });

    expect(new Set(answerIndices)).toEqual(new Set([0, 1, 2, 3]));
  });

  test('the answer to what comes next uses the own grade', () => {
    const ownCorners = applyOwnNotes({ aremberg: { severity: 1 } });
    const corner = ownCorners.find(({ id }) => id === 'aremberg');

    const { previousCorner, options, answerId } = createQuestion(
      'next',
      corner,
      ownCorners,
      getRandom,
    );

    expect(previousCorner.id).toBe('schwedenkreuz');
    expect(options.find(option => option.id === answerId)).toMatchObject({
      name: 'Aremberg',
      direction: 'R',
      severity: 1,
    });
  });

  test('the picture of an approach uses nothing of the corner but its entry', () => {
    const { entryDistM } = AREMBERG;

    expect(createApproachShape(AREMBERG)).toEqual(
      createApproachShape({ entryDistM }),
    );
  });
});

describe('a round', () => {
  function answerInOrder(optionIds) {
    const question = createQuestion('direction', AREMBERG, corners, getRandom);
    return optionIds.reduce(
      (round, optionId) => advanceRound(selectOption(round, optionId)),
      createRound([question]),
    );
  }

  test('ends after the last correct answer', () => {
    expect(getCurrentQuestion(answerInOrder(['R']))).toBeUndefined();
  });

  test('asks a missed question again', () => {
    expect(getCurrentQuestion(answerInOrder(['L']))).toMatchObject({
      corner: AREMBERG,
      isRetry: true,
    });
  });

  test('gives no third try', () => {
    expect(getCurrentQuestion(answerInOrder(['L', 'L']))).toBeUndefined();
  });

  test('counts a miss despite a correct second try', () => {
    expect(answerInOrder(['L', 'R']).missCount).toBe(1);
  });
});
