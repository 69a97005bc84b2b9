import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';

export function NumberedList({ items }) {
  return (
    <Card role="list" style={styles.list}>
      {items.map((text, index) => (
        <View key={text} accessible role="listitem" style={styles.item}>
          <AppText variant="bodyStrong" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  number: { color: colors.lightBlue, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
