import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui';
import { radii, spacing } from '../../constants/theme';

export function LegendEntry({ color, label }) {
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.md, height: spacing.xs, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
