import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, gradeColors, spacing } from '../../constants/theme';
import { POLL_INTERVAL_MS, usePolling } from '../../hooks/usePolling';
import { getRemainingDistanceM } from './remainingDistance';

const TIMING_CONFIG = { duration: POLL_INTERVAL_MS, easing: Easing.linear };

function getRemainingFraction(drive, { corner, calledAtDistanceM }) {
  return calledAtDistanceM > 0
    ? Math.min(1, getRemainingDistanceM(drive, corner) / calledAtDistanceM)
    : 0;
}

/** Full when `card` appears, and empty at its corner's entry. */
export function CountdownBar({ drive, card }) {
  const fraction = useSharedValue(getRemainingFraction(drive, card));
  usePolling(
    useCallback(() => {
      fraction.set(
        withTiming(getRemainingFraction(drive, card), TIMING_CONFIG),
      );
    }, [drive, card, fraction]),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: fraction.get() }],
  }));
  const backgroundColor = gradeColors[card.corner.severity];

  return (
    <View style={styles.track}>
      <Animated.View
        testID="countdown-bar"
        style={[styles.fill, { backgroundColor }, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, backgroundColor: colors.hairline },
  fill: { flex: 1, transformOrigin: 'left' },
});
