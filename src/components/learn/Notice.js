import { StyleSheet } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText, Card } from '../ui';

export function Notice({ message }) {
  return (
    <Card role="alert" style={styles.card}>
      <TriangleAlert color={colors.amber} size={sizes.icon} />
      <AppText variant="captionStrong" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
