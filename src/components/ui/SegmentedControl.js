import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText variant="captionStrong" style={styles.label}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.blue },
  label: { textAlign: 'center' },
});
