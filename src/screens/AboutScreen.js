import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { displayName, version } from '../../app.json';
import appIcon from '../assets/icon/icon.png';
import { AppText, Card, Screen, SectionHeading } from '../components/ui';
import { radii, spacing } from '../constants/theme';
import { CreditRows } from './About/CreditRows';
import { PrivacyCard } from './About/PrivacyCard';

const APP_ICON_SIZE = 72;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} hasBackButton>
      <Card style={styles.hero}>
        <View style={styles.identity}>
          <Image aria-hidden source={appIcon} style={styles.icon} />
          <View style={styles.name}>
            <AppText variant="title">{displayName}</AppText>
            <AppText variant="caption">
              {t('about.version', { version })}
            </AppText>
          </View>
        </View>
        <AppText variant="bodyStrong">{t('about.tagline')}</AppText>
        <AppText variant="caption">{t('about.independence')}</AppText>
      </Card>
      <SectionHeading title={t('about.privacy.title')} />
      <PrivacyCard />
      <SectionHeading title={t('about.credits.title')} />
      <CreditRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, borderRadius: radii.xl },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  icon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE },
  name: { flex: 1 },
});
