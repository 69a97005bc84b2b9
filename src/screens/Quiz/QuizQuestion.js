import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatCall } from '../../components/corners/cornerText';
import {
  formatCallTitle,
  formatCallWithCaution,
} from '../../components/learn/callText';
import { AppText, Button, ProgressBar, Screen } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { getLapDistance } from '../../engine/learning/cornerGuide';
import { getCurrentQuestion } from '../../engine/learning/quizRound';
import { useFormat } from '../../hooks/useFormat';
import { corners } from '../../track';
import { AnswerOption } from './AnswerOption';
import { QuestionPicture } from './QuestionPicture';

function formatClue(t, formatDistance, { kind, corner, previousCorner }) {
  if (kind === 'name') {
    return t('learn.quiz.clues.name', {
      call: formatCallTitle(t, corner),
      distance: formatDistance(getLapDistance(corner)),
    });
  }
  if (kind === 'next') {
    return t('learn.quiz.clues.next', {
      name: previousCorner.name,
      call: formatCall(t, previousCorner),
    });
  }
  const sectionCorners = corners.filter(({ name }) => name === corner.name);
  return t('learn.quiz.clues.direction', {
    name: corner.name,
    number: sectionCorners.findIndex(({ id }) => id === corner.id) + 1,
    count: sectionCorners.length,
  });
}

/** The question or, once `result` is set, the verdict and the right answer. */
function Prompt({ question, result }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { kind, corner } = question;
  const title = t(
    result ? `learn.quiz.${result}` : `learn.quiz.prompts.${kind}`,
  );
  const detail = result
    ? `${corner.name}: ${formatCallWithCaution(t, corner)}`
    : formatClue(t, formatDistance, question);
  const titleColor = { correct: colors.green, wrong: colors.lightRed }[result];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${detail}`);
  }, [title, detail]);

  return (
    <View style={styles.prompt}>
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        color={titleColor}
      >
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{detail}</AppText>
    </View>
  );
}

export function QuizQuestion({ round, onSelect, onContinue }) {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const question = getCurrentQuestion(round);
  const isAnswered = round.selectedId !== null;

  function getResult(optionId) {
    if (!isAnswered) {
      return null;
    }
    if (optionId === question.answerId) {
      return 'correct';
    }
    return optionId === round.selectedId ? 'wrong' : null;
  }

  return (
    <Screen
      title={t(question.isRetry ? 'learn.quiz.secondTry' : 'learn.quiz.title')}
      hasBackButton
      actions={
        <ProgressBar
          label={t('learn.quiz.progress')}
          value={round.questionIndex + (isAnswered ? 1 : 0)}
          maxValue={round.questions.length}
          style={styles.progress}
        />
      }
    >
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={[styles.body, isLandscape && styles.column]}>
          <Prompt question={question} result={getResult(round.selectedId)} />
          <QuestionPicture question={question} isAnswered={isAnswered} />
        </View>
        <View style={[styles.answers, isLandscape && styles.column]}>
          {question.options.map(option => (
            <AnswerOption
              key={option.id}
              kind={question.kind}
              option={option}
              result={getResult(option.id)}
              onPress={isAnswered ? undefined : () => onSelect(option.id)}
            />
          ))}
          <Button
            title={t('learn.quiz.continue')}
            disabled={!isAnswered}
            onPress={onContinue}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.sm },
  landscapeBody: { flexDirection: 'row' },
  column: { flex: 1 },
  prompt: { marginHorizontal: spacing.sm },
  answers: { justifyContent: 'flex-end', gap: spacing.sm },
  progress: { width: '35%' },
});
