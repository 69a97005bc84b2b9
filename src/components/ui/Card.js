import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Touchable } from './Touchable';

/** A rounded surface; with `onPress` it is a button. */
export function Card({ style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container {...containerProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
});
