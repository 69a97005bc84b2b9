import { useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { createQuestions } from '../engine/learning/quizQuestions';
import {
  advanceRound,
  createRound,
  getCurrentQuestion,
  selectOption,
} from '../engine/learning/quizRound';
import { QuizOverview } from './Quiz/QuizOverview';
import { QuizQuestion } from './Quiz/QuizQuestion';

export function QuizScreen() {
  const { learn, services } = useRuntime();
  const [round, setRound] = useState(null);
  const question = round && getCurrentQuestion(round);

  function startRound() {
    const { corners, quizProgress } = learn.store.getState();
    const questions = createQuestions({
      corners,
      quizProgress,
      nowMs: services.clock.getEpochMs(),
      getRandom: Math.random,
    });
    setRound(createRound(questions));
  }

  function answerQuestion(optionId) {
    services.haptics.playTick();
    // A second try follows the shown answer, so it proves nothing.
    if (!question.isRetry) {
      learn.recordAnswer(question.corner.id, optionId === question.answerId);
    }
    setRound(selectOption(round, optionId));
  }

  return question ? (
    <QuizQuestion
      key={round.questionIndex}
      round={round}
      onSelect={answerQuestion}
      onContinue={() => setRound(advanceRound(round))}
    />
  ) : (
    <QuizOverview finishedRound={round} onStart={startRound} />
  );
}
