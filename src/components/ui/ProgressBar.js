import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export function ProgressBar({ label, value, maxValue, style }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.bar, style]}
    >
      <View style={[styles.fill, { width: `${(100 * value) / maxValue}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  fill: { height: spacing.sm, backgroundColor: colors.lightBlue },
});
