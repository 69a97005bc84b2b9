import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../ui';

/** A chart's titles, with the values at its cursor as `children`. */
export function ChartHeader({ title, detail, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="label" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  titles: { flex: 1 },
});
