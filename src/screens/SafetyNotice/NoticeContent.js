import { StyleSheet, View } from 'react-native';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { GradeScale } from '../../components/corners/GradeScale';
import { AppText, Card, IconParagraph } from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';

// Raise DISCLAIMER_VERSION when a statement is added or its meaning changes.
const STATEMENT_ICONS = {
  trackOnly: TriangleAlert,
  liability: ShieldAlert,
  computedNotes: MessageSquareWarning,
  operatorRules: Flag,
  timing: TimerOff,
};

export function NoticeContent() {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        {Object.entries(STATEMENT_ICONS).map(([statementId, icon]) => (
          <IconParagraph
            key={statementId}
            icon={icon}
            iconColor={colors.amber}
            title={t(`onboarding.notice.${statementId}.title`)}
            text={t(`onboarding.notice.${statementId}.text`)}
          />
        ))}
      </Card>
      <Card style={styles.card}>
        <View>
          <AppText variant="bodyStrong">
            {t('onboarding.notice.grades.title')}
          </AppText>
          <AppText variant="caption">
            {t('onboarding.notice.grades.text')}
          </AppText>
        </View>
        <GradeScale />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.xl },
});
