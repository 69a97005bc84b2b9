import { StyleSheet } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { CornerBadge } from '../../components/corners/CornerBadge';
import { formatCallTitle } from '../../components/learn/callText';
import { AppText, Card } from '../../components/ui';
import { colors, sizes, spacing } from '../../constants/theme';

const BADGE_SIZE = 32;
const BORDER_WIDTH = 2;
const DIRECTION_ICONS = { L: CornerUpLeft, R: CornerUpRight };
const RESULT_STYLES = {
  correct: { Icon: Check, color: colors.green },
  wrong: { Icon: X, color: colors.lightRed },
};

function formatOption(t, kind, option) {
  if (kind === 'direction') {
    return t(`learn.quiz.directions.${option.direction}`);
  }
  return kind === 'name'
    ? option.name
    : `${formatCallTitle(t, option)}, ${option.name}`;
}

function OptionIcon({ kind, option: { direction, severity } }) {
  if (kind === 'direction') {
    const Icon = DIRECTION_ICONS[direction];
    return <Icon color={colors.text} size={sizes.icon} />;
  }
  return kind === 'next' ? (
    <CornerBadge direction={direction} severity={severity} size={BADGE_SIZE} />
  ) : null;
}

/** `result` is 'correct', 'wrong' or null. Without `onPress` it is inert. */
export function AnswerOption({ kind, option, result, onPress }) {
  const { t } = useTranslation();
  const title = formatOption(t, kind, option);
  const { Icon, color } = RESULT_STYLES[result] ?? {};
  return (
    <Card
      accessible
      role="button"
      aria-disabled={!onPress}
      aria-label={
        result ? t(`learn.quiz.${result}Option`, { option: title }) : title
      }
      testID="quiz-option"
      onPress={onPress}
      style={[styles.option, result && { borderColor: color }]}
    >
      <OptionIcon kind={kind} option={option} />
      <AppText
        variant="bodyStrong"
        color={onPress || result ? colors.text : colors.grey}
        style={styles.title}
      >
        {title}
      </AppText>
      {result ? <Icon color={color} size={sizes.icon} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.card,
  },
  title: { flex: 1 },
});
