import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';

const ICON_SIZE = 16;
const MAX_FONT_SCALE = 1.3;

/** A status label, led by `icon` or else by a dot in `color`. */
export function Chip({ label, icon: Icon, color = colors.grey, style }) {
  return (
    <View style={[styles.chip, style]}>
      {Icon ? (
        <Icon color={color} size={ICON_SIZE} />
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
