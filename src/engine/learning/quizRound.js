export function createRound(questions) {
  return { questions, questionIndex: 0, selectedId: null, missCount: 0 };
}

/** Returns the current question, or undefined once `round` is finished. */
export function getCurrentQuestion(round) {
  return round.questions[round.questionIndex];
}

/** Answers the current question. A missed one is asked again at the end. */
export function selectOption(round, optionId) {
  const question = getCurrentQuestion(round);
  if (optionId === question.answerId || question.isRetry) {
    return { ...round, selectedId: optionId };
  }
  return {
    ...round,
    selectedId: optionId,
    questions: [...round.questions, { ...question, isRetry: true }],
    missCount: round.missCount + 1,
  };
}

export function advanceRound(round) {
  return { ...round, questionIndex: round.questionIndex + 1, selectedId: null };
}
