import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../../constants/theme';

const FRAME_BORDER_WIDTH = 2;

/** The whole panorama, with a frame around the part visible at `scrollX`. */
export function PanoramaOverview({ webcam, scrollX, visibleFraction }) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() * visibleFraction }],
  }));
  return (
    <View
      aria-hidden
      style={[styles.strip, { aspectRatio: webcam.aspectRatio }]}
    >
      <Image
        source={{ uri: webcam.imageDataUri }}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.frame,
          { width: `${visibleFraction * 100}%` },
          offsetStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', borderRadius: radii.sm },
  frame: {
    flex: 1,
    borderWidth: FRAME_BORDER_WIDTH,
    borderColor: colors.text,
    borderRadius: radii.sm,
  },
});
