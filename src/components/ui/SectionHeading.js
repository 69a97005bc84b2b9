import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';

export function SectionHeading({ title }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="heading"
      color={colors.textFaded}
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: spacing.lg,
    marginHorizontal: spacing.sm,
    textTransform: 'uppercase',
  },
});
