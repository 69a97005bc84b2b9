import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A pill button. `variant` is 'primary', 'secondary' or 'danger'. */
export function Button({
  title,
  icon: Icon,
  variant = 'primary',
  style,
  ...touchableProps
}) {
  const color = variant === 'danger' ? colors.lightRed : colors.text;
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, variant === 'primary' && styles.primary, style]}
    >
      {Icon ? <Icon color={color} size={sizes.icon} /> : null}
      <AppText variant="bodyStrong" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.driveControl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  primary: { backgroundColor: colors.blue, boxShadow: shadows.glow },
  title: { flexShrink: 1, textAlign: 'center' },
});
