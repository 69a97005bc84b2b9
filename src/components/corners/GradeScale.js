import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { gradeColors, spacing } from '../../constants/theme';
import { AppText } from '../ui';
import { CornerBadge } from './CornerBadge';

const SEVERITIES = Object.keys(gradeColors).map(Number);

/** The six grades, from the tightest to the fastest. */
export function GradeScale() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('drive.gradeScale.description')}>
      <View style={styles.row}>
        {SEVERITIES.map(severity => (
          <View key={severity} style={styles.grade}>
            <CornerBadge direction="R" severity={severity} />
            <AppText variant="figureSmall">{severity}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <AppText variant="label">{t('drive.gradeScale.tightest')}</AppText>
        <AppText variant="label">{t('drive.gradeScale.fastest')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  grade: { alignItems: 'center', gap: spacing.xs },
});
