import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';

export function ColorDot({ color }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
