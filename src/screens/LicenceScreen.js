import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import licences from '../assets/licences.json';
import { AppText, Card, Screen } from '../components/ui';
import { spacing } from '../constants/theme';

export function LicenceScreen({ route }) {
  const { t } = useTranslation();
  const { name, licence, copyright, termsIndex } = licences.packages.find(
    entry => entry.name === route.params.name,
  );
  return (
    <Screen title={licence} hasBackButton tabIndex={0}>
      <Card style={styles.card}>
        <AppText variant="subheading">{name}</AppText>
        {copyright ? (
          <AppText variant="captionStrong">{copyright}</AppText>
        ) : null}
        <AppText variant="caption">
          {licences.terms[termsIndex] ||
            t('about.licences.noTerms', { licence })}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
