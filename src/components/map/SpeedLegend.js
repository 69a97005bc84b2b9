import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../ui';
import { TRACE_COLORS } from './speedTrace';

/** The colour scale of `createSpeedTrace`, in the user's units. */
export function SpeedLegend({ minSpeedKmh, maxSpeedKmh, style }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnit: unit } = useFormat();
  if (!Number.isFinite(maxSpeedKmh)) {
    return null;
  }
  const min = formatSpeed(minSpeedKmh);
  const max = formatSpeed(maxSpeedKmh);
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.speedLegend', { min, max, unit })}
      style={[styles.legend, style]}
    >
      <AppText variant="label">{min}</AppText>
      <View style={styles.scale}>
        {TRACE_COLORS.map(color => (
          <View key={color} style={[styles.step, { backgroundColor: color }]} />
        ))}
      </View>
      <AppText variant="label">{`${max} ${unit}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scale: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  step: { flexGrow: 1, flexShrink: 1, width: spacing.sm, height: spacing.sm },
});
