import { StyleSheet, View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { LapStatus } from '../../components/compare/LapStatus';
import { AppText, Card } from '../../components/ui';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatLapTime } from '../../utils/format';
import { LegendEntry } from './LegendEntry';

const MIN_WIDTH = 150;

export function LapSelector({ label, color, lap, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Card
      accessibilityHint={t('compare.picker.title')}
      onPress={onPress}
      style={styles.card}
    >
      <LegendEntry color={color} label={label} />
      <View style={styles.time}>
        <AppText variant="heading" color={color}>
          {formatLapTime(lap.timeMs)}
        </AppText>
        <ChevronDown color={colors.grey} size={sizes.icon} />
      </View>
      <View style={styles.title}>
        <AppText variant="label">
          {t('sessions.lapTitle', { index: lap.index })}
        </AppText>
        <LapStatus lap={lap} />
      </View>
      <AppText variant="label">{formatDate(lap.startedAt)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minWidth: MIN_WIDTH, paddingVertical: spacing.md },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
