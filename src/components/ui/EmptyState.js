import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';

const ICON_SIZE = 40;

/** An empty or error state; `children` holds the action to take next. */
export function EmptyState({ icon: Icon, message, children }) {
  return (
    <View style={styles.container}>
      {Icon ? <Icon color={colors.grey} size={ICON_SIZE} /> : null}
      <AppText color={colors.textSecondary} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  message: { textAlign: 'center' },
});
