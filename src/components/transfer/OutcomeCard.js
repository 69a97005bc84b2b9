import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText, Card } from '../ui';

const VARIANTS = {
  success: { Icon: CircleCheck, color: colors.green },
  info: { Icon: Info, color: colors.lightBlue },
  warning: { Icon: TriangleAlert, color: colors.amber },
};

/** The end of a transfer. `variant` is 'success', 'info' or 'warning'. */
export function OutcomeCard({ variant, title, message, children }) {
  const { Icon, color } = VARIANTS[variant];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      message ? `${title}. ${message}` : title,
    );
  }, [title, message]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon color={color} size={sizes.icon} />
        <AppText variant="bodyStrong" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
