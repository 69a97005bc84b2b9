import { StyleSheet, View } from 'react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ListRow,
  Screen,
  SectionHeading,
} from '../components/ui';
import { colors, sizes, spacing } from '../constants/theme';
import { useOpenUrl } from '../hooks/useOpenUrl';
import {
  buildDialUrl,
  OFFICIAL_RULES_URL,
  PUBLIC_EMERGENCY_NUMBER,
  TRACK_EMERGENCY_NUMBER,
} from '../visitor/help';
import { NumberedList } from './Help/NumberedList';
import { PositionCard } from './Help/PositionCard';

// Both buttons fit side by side in landscape, where height is short.
const MIN_DIAL_BUTTON_WIDTH = 280;
const STEP_KEYS = ['warn', 'leave', 'call'];
const RULE_KEYS = ['roadLaw', 'keepRight', 'signals', 'entry', 'timing'];

function DialButton({ titleKey, phoneNumber, variant }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl('visitor.help.dialFailed', { phoneNumber });
  return (
    <Button
      icon={Phone}
      title={t(titleKey, { phoneNumber })}
      variant={variant}
      onPress={() => openUrl(buildDialUrl(phoneNumber))}
      style={styles.dialButton}
    />
  );
}

export function HelpScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Screen hasBackButton title={t('visitor.help.title')}>
      <PositionCard />
      <View style={styles.dialButtons}>
        <DialButton
          titleKey="visitor.help.callTrack"
          phoneNumber={TRACK_EMERGENCY_NUMBER}
        />
        <DialButton
          titleKey="visitor.help.callPublic"
          phoneNumber={PUBLIC_EMERGENCY_NUMBER}
          variant="danger"
        />
      </View>
      <AppText variant="caption" style={styles.note}>
        {t('visitor.help.foreignSim')}
      </AppText>
      <SectionHeading title={t('visitor.help.steps.title')} />
      <NumberedList
        items={STEP_KEYS.map(key => t(`visitor.help.steps.${key}`))}
      />
      <SectionHeading title={t('visitor.help.rules.title')} />
      <NumberedList
        items={RULE_KEYS.map(key => t(`visitor.help.rules.${key}`))}
      />
      <ListRow
        role="link"
        title={t('visitor.help.officialRules')}
        description={t('visitor.help.officialRulesNote')}
        trailing={<ExternalLink color={colors.grey} size={sizes.icon} />}
        onPress={() => openUrl(OFFICIAL_RULES_URL)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dialButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dialButton: { flexGrow: 1, flexBasis: MIN_DIAL_BUTTON_WIDTH },
  note: { paddingHorizontal: spacing.sm },
});
