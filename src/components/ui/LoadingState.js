import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { colors, spacing } from '../../constants/theme';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.lightBlue}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
