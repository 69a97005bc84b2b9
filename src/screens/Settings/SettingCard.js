import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { spacing } from '../../constants/theme';

/** A setting whose control, `children`, needs the card's whole width. */
export function SettingCard({ title, description, valueText, children }) {
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {valueText ? (
            <AppText variant="figureSmall">{valueText}</AppText>
          ) : null}
        </View>
        <AppText variant="caption">{description}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
