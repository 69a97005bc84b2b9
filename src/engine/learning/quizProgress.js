import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/units';

// One correct answer to each kind of question, with no miss between them.
const KNOWN_STREAK = 3;

// Indexed by streak; a longer streak takes the last interval.
const REVIEW_INTERVALS_MS = [
  0,
  2 * MS_PER_MINUTE,
  10 * MS_PER_MINUTE,
  MS_PER_DAY,
  4 * MS_PER_DAY,
  14 * MS_PER_DAY,
  60 * MS_PER_DAY,
];

/** Returns a corner's progress after an answer; `entry` may be undefined. */
export function applyAnswer(entry, isCorrect, nowMs) {
  const { streak = 0, correctCount = 0 } = entry ?? {};
  return {
    streak: isCorrect ? streak + 1 : 0,
    correctCount: isCorrect ? correctCount + 1 : correctCount,
    answeredAtMs: nowMs,
  };
}

/** Returns 'new', 'missed', 'learning' or 'known' for a progress `entry`. */
export function getMastery(entry) {
  if (!entry) {
    return 'new';
  }
  if (entry.streak === 0) {
    return 'missed';
  }
  return entry.streak >= KNOWN_STREAK ? 'known' : 'learning';
}

export function countByMastery(corners, quizProgress) {
  const counts = { known: 0, learning: 0, missed: 0, new: 0 };
  for (const corner of corners) {
    counts[getMastery(quizProgress[corner.id])] += 1;
  }
  return counts;
}

function getDueAtMs({ streak, answeredAtMs }) {
  const intervalIndex = Math.min(streak, REVIEW_INTERVALS_MS.length - 1);
  return answeredAtMs + REVIEW_INTERVALS_MS[intervalIndex];
}

/**
 * Orders `corners` for practice: missed ones, those due for review, new ones
 * in driving order, then the rest by due time.
 */
export function sortByPriority(corners, quizProgress, nowMs) {
  const getCornerDueAtMs = corner => getDueAtMs(quizProgress[corner.id]);
  const answered = corners
    .filter(corner => quizProgress[corner.id])
    .sort(
      (first, second) => getCornerDueAtMs(first) - getCornerDueAtMs(second),
    );
  const passed = answered.filter(corner => quizProgress[corner.id].streak > 0);
  return [
    ...answered.filter(corner => quizProgress[corner.id].streak === 0),
    ...passed.filter(corner => getCornerDueAtMs(corner) <= nowMs),
    ...corners.filter(corner => !quizProgress[corner.id]),
    ...passed.filter(corner => getCornerDueAtMs(corner) > nowMs),
  ];
}
